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

/** With what every pass over a list reads. There is one an item, so it holds no more than that. */
export interface Entry extends ItemEntry {
  /** Unread comments; none if the item is muted or snoozed. */
  unread: number;
  /** In whole seconds, as GitHub gives them. */
  created: number;
  /** Its position among a tab's entries, as `readAhead` last found it. */
  place: number;
  /** The folded title, once it has been needed. */
  title: string | null;
  /** Its rows in a list grouped by label, likewise. */
  labelled: Record<string, ItemEntry> | null;
}

export const toSeconds = (time: number) => Math.floor(time / 1000);

export const entryOf = (item: Item): Entry => ({
  type: 'item',
  key: item.key,
  item,
  unread: item.unreadCount && counts(item) ? item.unreadCount : 0,
  created: toSeconds(item.row.createdAt),
  place: 0,
  title: null,
  labelled: null,
});

export const titleOf = (entry: Entry) =>
  (entry.title ??= fold(entry.item.row.title));

export const sumUnread = (entries: readonly Entry[]) =>
  entries.reduce((sum, entry) => sum + entry.unread, 0);
