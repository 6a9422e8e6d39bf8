import type { Item } from '../model/item';
import { fold } from './fold';

/** A row of the list. It keeps its identity while its item does. */
export interface ItemEntry {
  type: 'item';
  /** Unique in the list, where an item can stand under several labels. */
  key: string;
  item: Item;
}

export const toSeconds = (time: number) => Math.floor(time / 1000);

/** With what every pass over a list reads. There is one an item, so it holds no more than that. */
export class Entry implements ItemEntry {
  readonly item: Item;
  /** Unread comments; none if the item is muted or snoozed. */
  readonly unread: number;
  /** In whole seconds, as GitHub gives them. */
  readonly created: number;
  /** Its position among a tab's entries, as `readAhead` last found it. */
  place = 0;
  /** The folded title, once it has been needed. */
  title: string | null = null;
  /** Its rows in a list grouped by label, once there has been one. */
  labelled: Record<string, ItemEntry> | null = null;

  constructor(item: Item) {
    this.item = item;
    this.unread = item.badgeCount;
    this.created = toSeconds(item.row.createdAt);
  }

  get type() {
    return 'item' as const;
  }

  get key() {
    return this.item.key;
  }
}

export const titleOf = (entry: Entry) =>
  (entry.title ??= fold(entry.item.row.title));

export const sumUnread = (entries: readonly Entry[]) =>
  entries.reduce((sum, entry) => sum + entry.unread, 0);
