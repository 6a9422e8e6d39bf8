export {
  ALERT_TYPES,
  EVENT_SETTINGS,
  isCiPassed,
  isUrgent,
  rankOf,
} from './events';
export { followAlerts } from './follow';
export { readHistory } from './history';
export { historySlots, type HistoryEntry, type Outcome } from './historyPages';
export { sendTest } from './notifier';
export type { Alert, Delivery, News, Notifier } from './notifier';
export { askPermission, askPermissionOnce, readPermission } from './permission';
export { rollupNews } from './posts';
export { PRESET_NAMES, presetOf, PRESETS } from './presets';
export { isQuiet } from './quietHours';
export { isRollup, type Rollup } from './rollups';
export { NAMED_IN_ROLLUP } from './version';
