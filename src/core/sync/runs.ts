import { present } from '../model/collections';
import type { SyncRun } from '../model/syncRun';
import { isNumber, isString, objectWith } from '../store/shapes';
import { slot } from '../store/slot';
import type { Store } from '../store/store';

const KEPT_RUNS = 20;

const countSlot = slot('runs', 0);

/** A ring of small values, so that logging a run writes only that run. */
const runSlot = (count: number) =>
  slot<SyncRun | null>(
    `runs/${count % KEPT_RUNS}`,
    null,
    objectWith<SyncRun>({
      trigger: isString,
      startedAt: isNumber,
      outcome: isString,
    }),
  );

export async function logRun(store: Store, run: SyncRun) {
  await store.load([countSlot]);
  await store.update(draft => {
    const count = draft.get(countSlot);
    draft.set(runSlot(count), run);
    draft.set(countSlot, count + 1);
  });
}

/** Newest first. */
export async function readRuns(store: Store) {
  await store.load([countSlot]);
  const count = store.get(countSlot);
  const slots = Array.from({ length: Math.min(count, KEPT_RUNS) }, (_, age) =>
    runSlot(count - 1 - age),
  );
  await store.load(slots);
  return present(slots.map(one => store.get(one)));
}
