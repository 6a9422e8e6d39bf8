import type { Item } from '../model/item';
import type { Grouping, Layout } from '../model/settings/views';
import type { Entry, ItemEntry } from './entry';
import { fold } from './fold';
import { flatten, rowCount, type Group } from './groups';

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

export interface Arrangement {
  /** Headers and rows. A collapsed group has only its header. */
  entries: readonly ListEntry[];
  headerIndices: number[];
  /** Matching items, each counted once. */
  count: number;
  /** Every match once, in the list's order, those in collapsed groups too. */
  items(): readonly Item[];
}

const itemsOf = (entries: readonly Entry[]) => entries.map(({ item }) => item);

/** An item can stand under several labels, and each of its rows needs a key of its own. */
function rowUnder(id: string, entry: Entry): ItemEntry {
  const { key, item } = entry;
  const rows = (entry.labelled ??= {});
  return (rows[id] ??= { type: 'item', key: `${key} ${id}`, item });
}

/** Lays groups out as the flat list that a screen draws. */
export function arrange(
  found: readonly Group[],
  { grouping: by, field, ascending }: Layout,
  collapsedIds: readonly string[],
): Arrangement {
  const groups =
    by === 'repo' && field === 'repo' && !ascending
      ? [...found].reverse()
      : found;
  const distinct = by === 'label' ? [...new Set(flatten(groups))] : null;
  const collapsedSet = new Set(collapsedIds);
  const parts: (readonly ListEntry[])[] = [];
  const headerIndices: number[] = [];
  let length = 0;
  for (const { name, entries, unread } of groups) {
    if (by === 'none') {
      parts.push(entries);
      continue;
    }
    const id = `${by}:${fold(name)}`;
    const collapsed = collapsedSet.has(id);
    const shown = collapsed ? [] : entries;
    const count = entries.length;
    parts.push(
      [
        {
          type: 'header',
          key: id,
          id,
          by,
          name,
          count,
          unread,
          collapsed,
          items: () => itemsOf(entries),
        },
      ],
      by === 'label' ? shown.map(entry => rowUnder(id, entry)) : shown,
    );
    headerIndices.push(length);
    length += 1 + shown.length;
  }
  let items: readonly Item[] | undefined;
  return {
    entries: ([] as ListEntry[]).concat(...parts),
    headerIndices,
    count: distinct?.length ?? rowCount(groups),
    items: () => (items ??= itemsOf(distinct ?? flatten(groups))),
  };
}
