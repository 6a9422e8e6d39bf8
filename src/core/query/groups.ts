import { SECTIONS, type Item } from '../model/item';
import { memoize } from 'es-toolkit/function';
import type { Grouping, Layout } from '../model/settings/views';
import { sumUnread, type Entry } from './entry';
import { compareText, nameKey, naturalKey } from './fold';
import type { Order } from './order';

/** Never empty, and never altered. */
export interface Group {
  /** The section, or the name of the repository or label; empty for "no label". */
  name: string;
  entries: readonly Entry[];
  unread: number;
}

// Both grow only with the names of repositories and labels.
const keyOf = memoize(nameKey);
const nameOrder = memoize(naturalKey);

const groupOf = (name: string, entries: readonly Entry[]): Group => ({
  name,
  entries,
  unread: sumUnread(entries),
});

/** Filters or sorts each group, and drops those that end up empty. */
export function mapGroups(
  groups: readonly Group[],
  change: (entries: readonly Entry[]) => readonly Entry[],
): Group[] {
  const changed: Group[] = [];
  for (const group of groups) {
    const entries = change(group.entries);
    if (entries.length > 0) {
      changed.push(groupOf(group.name, entries));
    }
  }
  return changed;
}

/** One name, or an item's labels. */
type Names = string | Item['labels'];

const NAMES: Record<Exclude<Grouping, 'none'>, (item: Item) => Names> = {
  section: item => item.section,
  repo: item => item.repo.fullName,
  label: ({ labels }) => (labels.length ? labels : ''),
};

const sectionOrder = (name: string) =>
  SECTIONS.findIndex(section => section === name);

const compareNames = (a: string, b: string) =>
  Number(!a) - Number(!b) || compareText(nameOrder(a), nameOrder(b));

/** Every entry, sorted within its groups. Names that a filter takes as one are one group. */
export function groupBy(order: Order, layout: Layout): Group[] {
  const { grouping } = layout;
  const entries = order.all(layout);
  if (grouping === 'none') {
    return entries.length ? [groupOf('', entries)] : [];
  }
  const byId = new Map<string, [name: string, members: Entry[]]>();
  const membersOf = memoize((name: string) => {
    const [known = name, members = []] = byId.get(keyOf(name)) ?? [];
    byId.set(keyOf(name), [known < name ? known : name, members]);
    return members;
  });
  const listsUnder = memoize((names: Names) =>
    typeof names === 'string'
      ? [membersOf(names)]
      : [...new Set(names.map(({ name }) => membersOf(name)))],
  );
  const namesOf = NAMES[grouping];
  const listsOf = order.readAhead(entries.length, ({ item }) =>
    listsUnder(namesOf(item)),
  );
  entries.forEach(entry => {
    const lists = listsOf(entry);
    for (let at = 0; at < lists.length; at++) lists[at]!.push(entry);
  });
  return [...byId.values()]
    .sort(([a], [b]) =>
      grouping === 'section'
        ? sectionOrder(a) - sectionOrder(b)
        : compareNames(a, b),
    )
    .map(([name, members]) => groupOf(name, members));
}

export const rowCount = (groups: readonly Group[]) =>
  groups.reduce((sum, { entries }) => sum + entries.length, 0);

/** With repeats, where an item has several labels. */
export const flatten = (groups: readonly Group[]) =>
  ([] as Entry[]).concat(...groups.map(({ entries }) => entries));
