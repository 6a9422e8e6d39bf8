export { SHORTCUT_NAMES, SHORTCUTS, type ShortcutName } from './shortcuts';
export { handlerOf, useShortcuts, type HandlerName } from './useShortcuts';
