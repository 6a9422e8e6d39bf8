import * as v from 'valibot';
import { alertSettings } from './alerts';
import { displaySettings } from './display';
import { generalSettings } from './general';
import { viewSettings } from './views';

/** Every setting with its default and allowed values. Storage, validation and the screens all read this. */
export const settingsTable = {
  ...generalSettings,
  ...alertSettings,
  ...displaySettings,
  ...viewSettings,
};

export type SettingKey = keyof typeof settingsTable;
export type Settings = {
  [K in SettingKey]: (typeof settingsTable)[K]['initial'];
};

export const isAllowed = (key: SettingKey, value: unknown) =>
  v.is(settingsTable[key].schema, value);

/** Fills in the default wherever nothing allowed is stored. */
export const withDefaults = (stored: Partial<Settings>) =>
  Object.fromEntries(
    (Object.keys(settingsTable) as SettingKey[]).map(key => [
      key,
      key in stored && isAllowed(key, stored[key])
        ? stored[key]
        : settingsTable[key].initial,
    ]),
  ) as Settings;
