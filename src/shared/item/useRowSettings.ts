import type { Settings } from '../../core/model/settings';
import { rowSettings } from '../../core/model/settings/display';
import type { Snapshot } from '../../core/model/snapshot';
import { useSnapshot } from '../tracker';

export type RowSettings = Pick<Settings, keyof typeof rowSettings>;

const keys = Object.keys(rowSettings) as (keyof RowSettings)[];
let latest: RowSettings | undefined;

function select({ settings }: Snapshot): RowSettings {
  const known = latest;
  latest =
    known && keys.every(key => known[key] === settings[key]) ? known : settings;
  return latest;
}

/** Ignores changes to other settings, such as the filter, so that typing redraws no row. */
export const useRowSettings = () => useSnapshot(select);
