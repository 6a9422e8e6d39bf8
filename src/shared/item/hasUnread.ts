import type { Item } from '../../core/model/item';

/** Whether Mark read would change how the item looks. */
export const hasUnread = (item: Item) => item.unreadCount > 0 || item.unseen;
