import type { Item } from '../model/item';
import { counts } from '../model/rules';
import { fold } from './fold';

/** A row of the list. It keeps its identity while its item does. */
export interface ItemEntry {
  type: 'item';
  /** Unique in the list, where an item can stand under several labels. */
  key: string;
  item: Item;
  /** Unread comments; none if the item is muted or snoozed. */
  unread: number;
}

export interface LabelledEntry extends ItemEntry {
  label: string;
}

/** With all that is worked out once for an item. */
export interface Entry extends ItemEntry {
  /** Its position in the order that settles ties. */
  place: number;
  /** The folded title, once it has been needed. */
  title: string | null;
  /** Its rows in a list grouped by label, likewise. */
  labelled: LabelledEntry[] | null;
}

export const entryOf = (item: Item): Entry => ({
  type: 'item',
  key: item.key,
  item,
  unread: item.unreadCount && counts(item) ? item.unreadCount : 0,
  place: 0,
  title: null,
  labelled: null,
});

export const titleOf = (entry: Entry) =>
  (entry.title ??= fold(entry.item.row.title));

export function sumUnread(entries: readonly ItemEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.unread, 0);
}
