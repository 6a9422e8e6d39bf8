import { partition } from 'es-toolkit/array';
import { isAllowed, type SettingKey } from '../../model/settings';
import { noteDamage } from '../damage';
import { damagedSettings } from '../entryShapes';
import { isObject } from '../shapes';
import { merge, type Draft } from '../slot';
import { serversSlot, settingsSlot } from '../slots';

const nameOf = (view: unknown) =>
  isObject(view) && typeof view.name === 'string' ? view.name : undefined;

/** What can be kept of a damaged setting: of a list, the entries that are whole. */
function salvageSetting(draft: Draft, key: SettingKey, value: unknown) {
  const [whole, lost] = partition(Array.isArray(value) ? value : [], entry =>
    isAllowed(key, [entry]),
  );
  if (key === 'savedViews' && lost.length > 0)
    lost.forEach(view => noteDamage(draft, 'savedView', nameOf(view)));
  else noteDamage(draft, 'setting', key);
  return whole.length > 0 && isAllowed(key, whole) ? whole : undefined;
}

/** Keeps every setting that can be read. If Hide titles cannot, it is on for every server. */
export function repairSettings(draft: Draft, stored: unknown) {
  const settings = isObject(stored) ? { ...stored } : {};
  const damaged = damagedSettings(settings);
  for (const key of damaged)
    settings[key] = salvageSetting(draft, key, settings[key]);
  draft.set(settingsSlot, settings);

  if (!isObject(stored)) noteDamage(draft, 'settings');
  if (!isObject(stored) || damaged.includes('privateServers')) {
    const privateServers = draft.get(serversSlot).map(({ id }) => id);
    merge(draft, settingsSlot, { privateServers });
    noteDamage(draft, 'setting', 'privateServers');
  }
}
