import * as v from 'valibot';
import { between, oneOf, setting, toggle } from './setting';

export const generalSettings = {
  language: oneOf(['system', 'en', 'zh'], 'system'),
  /** The share of a wide window that the lists take. */
  splitRatio: setting(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.42),
  /** After Done, Mute or Snooze. `auto` is in two panes, or by key. */
  goToNext: oneOf(['auto', 'always', 'never'], 'auto'),
  keyboardShortcuts: toggle(true),
  syncIntervalMin: between(5, 60, 15),
  backgroundSync: toggle(true),
  backgroundWifiOnly: toggle(false),
  autoAddRepos: toggle(true),
  retentionDays: between(1, 90, 7),
  syncInvolved: toggle(true),
  syncComments: toggle(true),
  syncStatuses: toggle(true),
  syncLabels: toggle(true),
  syncReviews: toggle(true),
  syncLinks: toggle(false),
};
