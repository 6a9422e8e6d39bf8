import { FORMAT_VERSION, formatSlot } from '../store/slots';
import type { Store } from '../store/store';
import { isFormat1, toFormat2 } from './format2';
import type { Migration } from './part';
import { readerOf, runParts } from './run';

/** In order. The last one leads to `FORMAT_VERSION`. */
const MIGRATIONS: { to: number; listParts: Migration }[] = [
  { to: 2, listParts: toFormat2 },
];

/** Brings the stored data to today's format. It needs no network, and goes on where a kill stopped it. */
export async function migrate(store: Store, now: number) {
  const data = readerOf(store);
  const stored = store.get(formatSlot);
  // No version is stored on a first start, or if it was damaged.
  if (!stored && !(await isFormat1(data)))
    return store.repair(draft => draft.set(formatSlot, FORMAT_VERSION));
  for (const { to, listParts } of MIGRATIONS)
    if (to > stored) await runParts(store, await listParts(data, now), to);
}
