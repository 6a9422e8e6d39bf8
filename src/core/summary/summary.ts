import { present } from '../model/collections';
import { referenceOf, type Item } from '../model/item';
import { linkTo } from '../model/link';
import { isActive } from '../model/rules';
import type { Snapshot } from '../model/snapshot';
import { itemCounter } from './counts';
import { itemChanges } from './itemChanges';
import { shorten, titler, type Titler } from './naming';
import type { Translate } from './ports';
import { hasNews, mostRelevant, newest, topItems } from './ranking';
import { SUMMARY_VERSION, type Summary, type SummaryItem } from './schema';

const LATEST_ITEMS = 3;
const WATCH_ITEMS = 20;

const unreadText = (count: number, t: Translate) =>
  count > 0 ? t('summary.unreadCount', { count }) : null;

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

type SummaryInput = Pick<Snapshot, 'items' | 'totals' | 'settings'>;

/** Gives the summary of each snapshot in turn. */
export function summarizer(t: Translate) {
  const changesIn = itemChanges();
  const count = itemCounter();
  const latest = topItems(LATEST_ITEMS, newest, isActive);
  const attention = topItems(WATCH_ITEMS, mostRelevant, hasNews);
  return ({ items, totals, settings }: SummaryInput): Summary => {
    const changes = changesIn(items);
    const { open, sections, withNews } = count(changes);
    const titleOf = titler(settings.privateServers, t);
    const briefs = (first: readonly Item[]) =>
      first.map(item => brief(item, titleOf, t));
    return {
      version: SUMMARY_VERSION,
      locale: t('summary.locale'),
      synced: t('summary.synced'),
      ago: t('summary.ago'),
      turns: {
        label: t('summary.turns'),
        value: totals.turns.pr + totals.turns.issue,
      },
      unread: {
        label: t('summary.unread'),
        value: totals.unread.pr + totals.unread.issue,
      },
      pulls: { label: t('summary.pulls'), value: open.pr },
      issues: { label: t('summary.issues'), value: open.issue },
      latest: briefs(latest(changes)),
      sections: [...sections]
        .filter(([, { total }]) => total > 0)
        .map(([section, { total, unread }]) => ({
          label: t(`filter.sections.${section}`),
          total,
          status: unreadText(unread, t) ?? '',
        })),
      attention: briefs(attention(changes)),
      attentionNote: attentionNote(withNews, t),
    };
  };
}
