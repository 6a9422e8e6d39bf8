import { present } from '../model/collections';
import { SECTIONS, type Item, type Section } from '../model/item';
import { linkTo } from '../model/link';
import { counts } from '../model/rules';
import type { Snapshot } from '../tracker/snapshot';
import { referenceOf, shorten, titler } from './naming';
import type { Translate } from './ports';
import { firstOf, hasNews, mostRelevant, newest } from './ranking';
import { SUMMARY_VERSION, type Summary, type SummaryItem } from './schema';

const LATEST_ITEMS = 3;
const WATCH_ITEMS = 20;

const unreadText = (count: number, t: Translate) =>
  count > 0 ? t('glance.unreadCount', { count }) : null;

const countOpen = (items: readonly Item[]) =>
  items.filter(({ row }) => row.state === 'open').length;

function sectionsOf(items: readonly Item[], t: Translate) {
  const sums = new Map<Section, { total: number; unread: number }>();
  for (const item of items) {
    const sum = sums.get(item.section) ?? { total: 0, unread: 0 };
    sum.total += 1;
    if (counts(item)) sum.unread += item.unreadCount;
    sums.set(item.section, sum);
  }
  return SECTIONS.flatMap(section => {
    const sum = sums.get(section);
    if (!sum) return [];
    return {
      label: t(`filter.sections.${section}`),
      total: sum.total,
      status: unreadText(sum.unread, t) ?? '',
    };
  });
}

function attentionNote(count: number, t: Translate) {
  if (count === 0) return t('glance.nothingNew');
  return count > WATCH_ITEMS
    ? t('glance.more', { count: count - WATCH_ITEMS })
    : '';
}

export function summarize(
  { items, totals, settings }: Pick<Snapshot, 'items' | 'totals' | 'settings'>,
  t: Translate,
): Summary {
  const titleOf = titler(settings.privateServers, t);
  const brief = (item: Item): SummaryItem => ({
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
  const all = items.pr.concat(items.issue);
  const news = all.filter(hasNews);
  return {
    version: SUMMARY_VERSION,
    locale: t('glance.locale'),
    synced: t('glance.synced'),
    ago: t('glance.ago'),
    unread: {
      label: t('glance.unread'),
      value: totals.unread.pr + totals.unread.issue,
    },
    pulls: { label: t('glance.pulls'), value: countOpen(items.pr) },
    issues: { label: t('glance.issues'), value: countOpen(items.issue) },
    latest: firstOf(all.filter(counts), LATEST_ITEMS, newest).map(brief),
    sections: sectionsOf(all, t),
    attention: firstOf(news, WATCH_ITEMS, mostRelevant).map(brief),
    attentionNote: attentionNote(news.length, t),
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
