import { present } from '../model/collections';
import { referenceOf, SECTIONS, type Item } from '../model/item';
import { linkTo } from '../model/link';
import { isActive } from '../model/rules';
import type { Snapshot } from '../model/snapshot';
import { shorten, titler, type Titler } from './naming';
import type { Translate } from './ports';
import { firstOf, hasNews, mostRelevant, newest } from './ranking';
import { SUMMARY_VERSION, type Summary, type SummaryItem } from './schema';

const LATEST_ITEMS = 3;
const WATCH_ITEMS = 20;

const unreadText = (count: number, t: Translate) =>
  count > 0 ? t('summary.unreadCount', { count }) : null;

function countItems(items: readonly Item[]) {
  const open = { pr: 0, issue: 0 };
  const sections = new Map(
    SECTIONS.map(section => [section, { total: 0, unread: 0 }]),
  );
  for (const { section, badgeCount, row } of items) {
    const counts = sections.get(section)!;
    counts.total += 1;
    counts.unread += badgeCount;
    if (row.state === 'open') open[row.kind] += 1;
  }
  return { open, sections };
}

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

export function summarize(
  { items, totals, settings }: Listed,
  t: Translate,
): Summary {
  const all = items.pr.concat(items.issue);
  const { open, sections } = countItems(all);
  const active = all.filter(isActive);
  const withNews = active.filter(hasNews);
  const titleOf = titler(settings.privateServers, t);
  const briefs = (first: Item[]) => first.map(item => brief(item, titleOf, t));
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
    latest: briefs(firstOf(active, LATEST_ITEMS, newest)),
    sections: [...sections]
      .filter(([, { total }]) => total > 0)
      .map(([section, { total, unread }]) => ({
        label: t(`filter.sections.${section}`),
        total,
        status: unreadText(unread, t) ?? '',
      })),
    attention: briefs(firstOf(withNews, WATCH_ITEMS, mostRelevant)),
    attentionNote: attentionNote(withNews.length, t),
  };
}
