import type { Item } from '../../../core/model/item';
import {
  SWIPE_ACTIONS,
  type SwipeAction,
} from '../../../core/model/settings/display';
import { hasUnread } from '../../../shared/item';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';

/** By the name of each one's string. */
export const actionLooks = {
  done: { icon: 'check', tone: 'success' },
  notDone: { icon: 'undo', tone: 'success' },
  read: { icon: 'mark-chat-read', tone: 'accent' },
  unread: { icon: 'mark-chat-unread', tone: 'accent' },
  mute: { icon: 'notifications-off', tone: 'quiet' },
  unmute: { icon: 'notifications', tone: 'quiet' },
  snooze: { icon: 'snooze', tone: 'warning' },
  star: { icon: 'star', tone: 'merged' },
  unstar: { icon: 'star-filled', tone: 'merged' },
  select: { icon: 'checklist', tone: 'quiet' },
  web: { icon: 'open-in-new', tone: 'quiet' },
  copy: { icon: 'link', tone: 'quiet' },
  share: { icon: 'share', tone: 'quiet' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type RowAction = keyof typeof actionLooks;

/** The action itself, or its opposite if it has been done to every one of the items. */
export function actionOn(
  items: readonly Item[],
  action: SwipeAction,
): RowAction {
  switch (action) {
    case 'done':
      return items.every(item => item.done && !hasUnread(item))
        ? 'notDone'
        : action;
    case 'read':
      return items.some(hasUnread) ? action : 'unread';
    case 'mute':
      return items.every(item => item.muted) ? 'unmute' : action;
    case 'star':
      return items.every(item => item.starred) ? 'unstar' : action;
    default:
      return action;
  }
}

/** All that a long press, and a screen reader, offer. */
export const menuFor = (item: Item): RowAction[] => [
  ...SWIPE_ACTIONS.map(action => actionOn([item], action)),
  'select',
  'copy',
  'share',
  'web',
];
