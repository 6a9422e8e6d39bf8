import type { SettingKey, settingsTable } from '../../core/model/settings';

/** The keys whose entry in the settings table has the given shape. */
export type KeysLike<Shape> = {
  [Key in SettingKey]: (typeof settingsTable)[Key] extends Shape ? Key : never;
}[SettingKey];
