import type { Settings } from '../model/settings';
import { alertSettings } from '../model/settings/alerts';
import { EVENT_SETTINGS } from './events';

const KEYS = [
  ...Object.values(EVENT_SETTINGS),
  'alertCiPassed',
  'alertOwnRepos',
] as const;

type EventSettings = Pick<Settings, (typeof KEYS)[number]>;

const defaults = Object.fromEntries(
  KEYS.map(key => [key, alertSettings[key].initial]),
) as EventSettings;

export const PRESET_NAMES = ['needsMe', 'involvesMe', 'everything'] as const;

/** Each sets the whole table of events. */
export const PRESETS: Record<(typeof PRESET_NAMES)[number], EventSettings> = {
  needsMe: {
    ...defaults,
    alertNewItem: 'off',
    alertReady: 'off',
    alertComment: 'off',
    alertApproval: 'off',
    alertMerge: 'off',
    alertClose: 'off',
    alertReopen: 'off',
    alertCiPassed: false,
  },
  involvesMe: defaults,
  // Other people's CI stays out: hearing it means polling every open pull request in the background.
  everything: {
    ...defaults,
    alertNewItem: 'all',
    alertReady: 'all',
    alertComment: 'all',
    alertApproval: 'all',
    alertChangesRequested: 'all',
    alertMerge: 'all',
    alertClose: 'all',
    alertReopen: 'all',
  },
};

/** Undefined if the user has set the events some other way. */
export const presetOf = (settings: Settings) =>
  PRESET_NAMES.find(name =>
    KEYS.every(key => settings[key] === PRESETS[name][key]),
  );
