import { parseJson } from '../model/json';
import { ignoring } from '../model/problem';
import { isNumber, isString, listOf, objectWith } from '../store/shapes';
import { slot, type Draft } from '../store/slot';
import { formatSlot } from '../store/slots';
import type { Store } from '../store/store';
import { isTextKey } from '../store/texts';
import type { MigrationPart, OldData } from './part';

/** How many stored texts give way each time that a write finds no room. */
const TEXTS_PER_TRY = 200;

/** How many parts are saved, and the keys that the last one removes, since a kill can come before that. */
const progressSlot = (format: number) =>
  slot(
    `migration/${format}`,
    { done: 0, removed: [] as string[] },
    objectWith({ done: isNumber, removed: listOf(isString) }),
  );

export const readerOf = (store: Store): OldData => ({
  keysUnder: prefix => store.keysUnder(prefix),
  read: async <T>(keys: readonly string[], damaged?: T) =>
    (await store.read(keys)).map(text =>
      text === null ? undefined : ((parseJson(text) as T) ?? damaged),
    ),
});

/** New values by key, undefined where one is removed. A part that trips on a damaged value leaves it for loading to report. */
async function changesOf(store: Store, part: MigrationPart) {
  const changes = new Map<string, unknown>();
  const done = part({
    ...readerOf(store),
    set: (key, value) => changes.set(key, value),
    remove: key => changes.set(key, undefined),
  });
  return (await done.then(() => [...changes], ignoring('unexpected'))) ?? [];
}

/** If storage is full, texts make room. No list or count needs them, and a sync brings them back. */
async function save(store: Store, change: (draft: Draft) => void) {
  try {
    await store.update(change);
  } catch (error) {
    const texts = (await store.keysUnder(''))
      .filter(isTextKey)
      .slice(-TEXTS_PER_TRY);
    if (texts.length === 0) throw error;
    await store.remove(texts);
    await save(store, change);
  }
}

/** Saves the parts that are not yet saved, and then the format that they lead to. */
export async function runParts(
  store: Store,
  parts: MigrationPart[],
  format: number,
) {
  const progress = progressSlot(format);
  await store.load([progress]);
  const earlier = store.get(progress);
  await store.remove(earlier.removed);

  for (const [index, part] of [...parts.entries()].slice(earlier.done)) {
    const changes = await changesOf(store, part);
    const removed = changes.flatMap(([key, value]) =>
      value === undefined ? key : [],
    );
    await save(store, draft => {
      // What is removed is emptied first, so that its room is free for this write.
      for (const [key, value] of changes)
        draft.write(key, value === undefined ? '' : JSON.stringify(value));
      draft.set(progress, { done: index + 1, removed });
    });
    await store.remove(removed);
  }
  await save(store, draft => {
    draft.set(formatSlot, format);
    draft.remove(progress.key);
  });
}
