import { parseJson } from '../model/json';
import { ignoring } from '../model/problem';
import { slot } from '../store/slot';
import { FORMAT_VERSION, formatSlot } from '../store/slots';
import type { Store } from '../store/store';
import { toFormat2 } from './format2';
import type { Migration, MigrationPart, StoredData } from './part';

/** The first leads from format 1 to format 2, and so on up to `FORMAT_VERSION`. */
const migrations = (): Migration[] => [toFormat2];

/** How many parts of the migration from a format are saved. */
const progressSlot = (format: number) => slot(`migration/${format}`, 0);

const readerOf =
  (store: Store): StoredData['read'] =>
  async <T>(keys: readonly string[]) =>
    (await store.read(keys)).map(text =>
      text === null ? undefined : (parseJson(text) as T | undefined),
    );

/** New values by key, undefined where one is removed. A part that meets a damaged value leaves it for loading to report. */
async function changesOf(store: Store, part: MigrationPart) {
  const changes = new Map<string, unknown>();
  const done = part({
    read: readerOf(store),
    set: (key, value) => changes.set(key, value),
    remove: key => changes.set(key, undefined),
  });
  return done.then(() => changes, ignoring('unexpected'));
}

async function migrateFrom(store: Store, migration: Migration) {
  const format = store.get(formatSlot);
  const progress = progressSlot(format);
  await store.load([progress]);
  const parts = await migration({ read: readerOf(store) });
  for (const part of parts.slice(store.get(progress))) {
    const changes = await changesOf(store, part);
    await store.update(draft => {
      changes?.forEach((value, key) => {
        if (value === undefined) draft.remove(key);
        else draft.write(key, JSON.stringify(value));
      });
      draft.set(progress, draft.get(progress) + 1);
    });
  }
  await store.update(draft => {
    draft.set(formatSlot, format + 1);
    draft.remove(progress.key);
  });
}

/** Brings the stored data to today's format. It needs no network, and goes on where a kill stopped it. */
export async function migrate(store: Store) {
  const format = store.get(formatSlot);
  if (format === formatSlot.empty)
    return store.update(draft => draft.set(formatSlot, FORMAT_VERSION));
  for (const migration of migrations().slice(format - 1))
    await migrateFrom(store, migration);
}
