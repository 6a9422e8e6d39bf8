import { SECTIONS } from '../model/item';
import type { Grouping } from '../model/settings/views';
import { sumUnread, type Entry } from './entry';
import { compareText, fold, naturalKey } from './fold';
import { memo } from '../model/memo';

/** Never empty, and never altered. */
export interface Group {
  /** The section, or the name of the repository or label; empty for "no label". */
  name: string;
  entries: readonly Entry[];
  unread: number;
}

// Both grow only with the names of repositories and labels.
export const foldName = memo(fold);
const nameOrder = memo(naturalKey);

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

type Collect = (membersOf: (name: string) => Entry[]) => (entry: Entry) => void;

const COLLECTORS: Record<Exclude<Grouping, 'none'>, Collect> = {
  section: membersOf => entry => membersOf(entry.item.section).push(entry),
  repo: membersOf => entry => membersOf(entry.item.repo.fullName).push(entry),
  label: membersOf => entry => {
    const { labels } = entry.item;
    if (labels.length === 0) {
      membersOf('').push(entry);
    }
    labels.forEach(({ name }) => {
      const members = membersOf(name);
      // Two of its labels can differ by an accent alone.
      if (members[members.length - 1] !== entry) {
        members.push(entry);
      }
    });
  },
};

const sectionOrder = (name: string) =>
  SECTIONS.findIndex(section => section === name);

const compareNames = (a: string, b: string) =>
  Number(!a) - Number(!b) || compareText(nameOrder(a), nameOrder(b));

/** Keeps the entries' order within each group. Names that differ only by case are one group. */
export function groupBy(
  entries: readonly Entry[],
  grouping: Grouping,
): Group[] {
  if (grouping === 'none') {
    return entries.length ? [groupOf('', entries)] : [];
  }
  const byId = new Map<string, [name: string, members: Entry[]]>();
  const membersOf = memo((name: string) => {
    const found = byId.get(foldName(name)) ?? [name, []];
    byId.set(foldName(name), found);
    return found[1];
  });
  entries.forEach(COLLECTORS[grouping](membersOf));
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
