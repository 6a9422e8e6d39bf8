export { EVENT_SETTINGS, EVENTS, isUrgent } from './events';
export { followAlerts } from './follow';
export { historySlot, readHistory } from './history';
export type { HistoryEntry, Outcome } from './history';
export { sendTest } from './notifier';
export type { Alert, Delivery, News, Notifier } from './notifier';
export { askPermission, askPermissionOnce, readPermission } from './permission';
export { NAMED_IN_ROLLUP } from './posts';
export { isQuiet } from './quietHours';
