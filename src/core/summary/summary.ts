import { present } from '../model/collections';
import { referenceOf, type Item } from '../model/item';
import { linkTo } from '../model/link';
import { isActive } from '../model/rules';
import type { Snapshot } from '../model/snapshot';
import { Census } from './census';
import { itemChanges } from './itemChanges';
import { shorten, titler, type Titler } from './naming';
import type { Translate } from './ports';
import { hasNews, leaders, mostRelevant, newest } from './ranking';
import { SUMMARY_VERSION, type Summary, type SummaryItem } from './schema';

const LATEST_ITEMS = 3;
const WATCH_ITEMS = 20;

const unreadText = (count: number, t: Translate) =>
  count > 0 ? t('summary.unreadCount', { count }) : null;

const sectionsOf = ({ sections }: Census, t: Translate) =>
  [...sections]
    .filter(([, { total }]) => total > 0)
    .map(([section, { total, unread }]) => ({
      label: t(`filter.sections.${section}`),
      total,
      status: unreadText(unread, t) ?? '',
    }));

function attentionNote(count: number, t: Translate) {
  if (count === 0) return t('summary.nothingNew');
  return count > WATCH_ITEMS
    ? t('summary.more', { count: count - WATCH_ITEMS })
    : '';
}

const brief = (item: Item, titleOf: Titler, t: Translate): SummaryItem => ({
  link: linkTo(item.key),
  title: shorten(titleOf(item)),
  reference: referenceOf(item),
  unread: item.unreadCount,
  ci: item.ci ?? 'absent',
  status: present([
    unreadText(item.unreadCount, t),
    item.ci && t(`lists.ci.${item.ci}`),
  ]).join(' · '),
});

type Listed = Pick<Snapshot, 'items' | 'totals' | 'settings'>;

/** Gives the summary of each snapshot in turn. */
export function summarizer(t: Translate) {
  const changesIn = itemChanges();
  const census = new Census();
  const latest = leaders(LATEST_ITEMS, newest, isActive);
  const attention = leaders(WATCH_ITEMS, mostRelevant, hasNews);
  return ({ items, totals, settings }: Listed): Summary => {
    const changes = changesIn(items);
    const titleOf = titler(settings.privateServers, t);
    census.update(changes);
    return {
      version: SUMMARY_VERSION,
      locale: t('summary.locale'),
      synced: t('summary.synced'),
      ago: t('summary.ago'),
      unread: {
        label: t('summary.unread'),
        value: totals.unread.pr + totals.unread.issue,
      },
      pulls: { label: t('summary.pulls'), value: census.open.pr },
      issues: { label: t('summary.issues'), value: census.open.issue },
      latest: latest(changes).map(item => brief(item, titleOf, t)),
      sections: sectionsOf(census, t),
      attention: attention(changes).map(item => brief(item, titleOf, t)),
      attentionNote: attentionNote(census.withNews, t),
    };
  };
}

/** The data is as old as its oldest part. 0 if nothing has synced. */
export function syncedAt({ servers, statuses }: Snapshot) {
  const times = present(
    servers.map(({ id, enabled }) =>
      enabled ? statuses[id]?.lastSyncAt : null,
    ),
  );
  return times.length > 0 ? Math.min(...times) : 0;
}
