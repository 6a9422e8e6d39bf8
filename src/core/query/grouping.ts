import { SECTIONS, type Item } from '../model/item';
import type { Grouping, Layout } from '../model/settings/views';
import { sumUnread, type Entry, type ItemEntry } from './entry';
import { compareText, fold, naturalKey } from './fold';
import { memo } from './memo';

export interface GroupHeader {
  type: 'header';
  key: string;
  /** Such as `section:mine`, `repo:acme/app` or `label:bug`. */
  id: string;
  by: Exclude<Grouping, 'none'>;
  /** The section, or the name of the repository or label; empty for "no label". */
  name: string;
  count: number;
  /** Unread comments, without those on muted and snoozed items. */
  unread: number;
  collapsed: boolean;
  items(): readonly Item[];
}

export type ListEntry = GroupHeader | ItemEntry;

interface Group {
  name: string;
  rows: readonly ItemEntry[];
}

// Both grow only with the names of repositories and labels.
const foldName = memo(fold);
const nameOrder = memo(naturalKey);

/** Neighbours often share a group, so it is looked up only when the name changes. */
function bucket<Row extends ItemEntry>(
  rows: readonly Row[],
  nameOf: (row: Row) => string,
): Group[] {
  const groups = new Map<string, { name: string; rows: Row[] }>();
  let lastName: string | undefined;
  let members: Row[] = [];
  rows.forEach(row => {
    const name = nameOf(row);
    if (name !== lastName) {
      lastName = name;
      const id = foldName(name);
      const group = groups.get(id) ?? { name, rows: [] };
      groups.set(id, group);
      members = group.rows;
    }
    members.push(row);
  });
  return [...groups.values()];
}

function labelledRows(entry: Entry) {
  const { key, item, unread } = entry;
  const names = item.labels.map(label => label.name);
  return (names.length ? names : [''])
    .filter(
      (name, at) =>
        at === 0 ||
        names.findIndex(other => foldName(other) === foldName(name)) === at,
    )
    .map(label => ({
      type: 'item' as const,
      key: `${key} ${label}`,
      item,
      unread,
      label,
    }));
}

const byName = (a: Group, b: Group) =>
  Number(!a.name) - Number(!b.name) ||
  compareText(nameOrder(a.name), nameOrder(b.name));

const sectionOrder = ({ name }: Group) =>
  SECTIONS.findIndex(section => section === name);

const GROUPERS: Record<
  GroupHeader['by'],
  (entries: readonly Entry[], layout: Layout) => Group[]
> = {
  section: entries =>
    bucket(entries, entry => entry.item.section).sort(
      (a, b) => sectionOrder(a) - sectionOrder(b),
    ),
  repo(entries, { field }) {
    const groups = bucket(entries, entry => entry.item.repo.fullName);
    // Sorted by repository, they already stand in the chosen direction.
    return field === 'repo' ? groups : groups.sort(byName);
  },
  label: entries =>
    bucket(
      entries.flatMap(entry => (entry.labelled ??= labelledRows(entry))),
      row => row.label,
    ).sort(byName),
};

const itemsOf = (rows: readonly ItemEntry[]) => rows.map(row => row.item);

function allItems(groups: readonly Group[], by: Grouping) {
  const items = ([] as Item[]).concat(
    ...groups.map(({ rows }) => itemsOf(rows)),
  );
  return by === 'label' ? [...new Set(items)] : items;
}

export interface Arrangement {
  /** Headers and rows. A collapsed group has only its header. */
  entries: readonly ListEntry[];
  headerIndices: number[];
  /** Every match once, in the list's order, those in collapsed groups too. */
  items(): readonly Item[];
}

export function arrange(
  matches: readonly Entry[],
  layout: Layout,
  collapsedIds: readonly string[],
): Arrangement {
  const by = layout.grouping;
  let items: readonly Item[] | undefined;
  if (by === 'none') {
    return {
      entries: matches,
      headerIndices: [],
      items: () => (items ??= itemsOf(matches)),
    };
  }
  const groups = GROUPERS[by](matches, layout);
  const collapsedSet = new Set(collapsedIds);
  const parts: (readonly ListEntry[])[] = [];
  let length = 0;
  const headerIndices = groups.map(({ name, rows }) => {
    const id = `${by}:${foldName(name)}`;
    const collapsed = collapsedSet.has(id);
    const header: GroupHeader = {
      type: 'header',
      key: id,
      id,
      by,
      name,
      count: rows.length,
      unread: sumUnread(rows),
      collapsed,
      items: () => itemsOf(rows),
    };
    const index = length;
    parts.push([header], collapsed ? [] : rows);
    length += 1 + (collapsed ? 0 : rows.length);
    return index;
  });
  return {
    entries: ([] as ListEntry[]).concat(...parts),
    headerIndices,
    items: () => (items ??= allItems(groups, by)),
  };
}
