import type { Item } from '../model/item';
import { counts } from '../model/rules';
import { fold } from './fold';

/** A row of the list. It keeps its identity while its item does. */
export interface ItemEntry {
  type: 'item';
  /** Unique in the list, where an item can stand under several labels. */
  key: string;
  item: Item;
}

/** With all that is worked out once for an item. */
export interface Entry extends ItemEntry {
  /** Unread comments; none if the item is muted or snoozed. */
  unread: number;
  /** In whole seconds, as GitHub gives them. */
  created: number;
  updated: number;
  /** Its position in the order that settles ties. */
  place: number;
  /** The folded title, once it has been needed. */
  title: string | null;
  /** Its rows in a list grouped by label, likewise. */
  labelled: Record<string, ItemEntry> | null;
}

export const entryOf = (item: Item): Entry => ({
  type: 'item',
  key: item.key,
  item,
  unread: item.unreadCount && counts(item) ? item.unreadCount : 0,
  created: Math.floor(item.row.createdAt / 1000),
  updated: Math.floor(item.row.updatedAt / 1000),
  place: 0,
  title: null,
  labelled: null,
});

export const titleOf = (entry: Entry) =>
  (entry.title ??= fold(entry.item.row.title));

export const sumUnread = (entries: readonly Entry[]) =>
  entries.reduce((sum, entry) => sum + entry.unread, 0);
