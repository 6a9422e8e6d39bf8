import { sumBy } from 'es-toolkit/math';
import type { Item } from '../model/item';
import type { Grouping, Layout } from '../model/settings/views';
import { fold } from './fold';
import type { ItemGroup } from './group';

export interface GroupHeader {
  type: 'header';
  key: string;
  /** Such as `section:mine`, `repo:acme/app` or `label:bug`. */
  id: string;
  by: Exclude<Grouping, 'none'>;
  /** Set if the groups are the labels of one family. */
  family?: string;
  name: ItemGroup['name'];
  count: number;
  /** Unread comments, as the badge counts them. */
  unread: number;
  hasUnseen: boolean;
  collapsed: boolean;
  items(): readonly Item[];
}

interface ItemEntry {
  type: 'item';
  /** Unique in the list, where an item can stand under several labels. */
  key: string;
  item: Item;
}

export type ListEntry = GroupHeader | ItemEntry;

/** Lays groups out as the flat list that a screen draws. A collapsed group has only its header. */
export function toEntries(
  groups: readonly ItemGroup[],
  { grouping: by, family }: Layout,
  collapsedIds: readonly string[],
) {
  const entries: ListEntry[] = [];
  const headerIndices: number[] = [];
  for (const { name, items } of groups) {
    const id = `${by}:${fold(name)}`;
    const collapsed = collapsedIds.includes(id);
    if (by !== 'none') {
      headerIndices.push(entries.length);
      entries.push({
        type: 'header',
        key: id,
        id,
        by,
        family,
        name,
        count: items.length,
        unread: sumBy(items, item => item.badgeCount),
        hasUnseen: items.some(item => item.unseen),
        collapsed,
        items: () => items,
      });
    }
    if (collapsed) continue;
    items.forEach(item => {
      const key = by === 'label' ? `${item.key} ${id}` : item.key;
      entries.push({ type: 'item', key, item });
    });
  }
  return { entries: entries as readonly ListEntry[], headerIndices };
}
