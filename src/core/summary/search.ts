import { chunk } from 'es-toolkit/array';
import { linkTo } from '../model/link';
import type { Clock } from '../ports';
import type { Store } from '../store/store';
import type { Surfaces } from './ports';
import {
  toEntry,
  type PickedEntries,
  type PlannedEntry,
} from './searchEntries';
import {
  differingPages,
  IN_DOUBT,
  recordSent,
  releasePages,
  forgetSent,
  type SentEntry,
} from './sentEntries';

const BATCH = 500;
/** Actions and background runs wait for a pass, so a large first index is spread over several. */
const PASS_MS = 1500;

type Step = PlannedEntry | (SentEntry & { fingerprint: null });

/** What must go or change, which cannot wait, and what is merely missing. */
function compare(
  candidates: PlannedEntry[],
  held: ReadonlyMap<number, Record<string, number>>,
) {
  const keys = new Set(candidates.map(({ key }) => key));
  const wrong: Step[] = [...held].flatMap(([page, sent]) =>
    Object.keys(sent)
      .filter(key => !keys.has(key))
      .map(key => ({ page, key, fingerprint: null })),
  );
  const missing: Step[] = [];
  // In page order, a batch touches few pages.
  for (const entry of candidates.sort((a, b) => a.page - b.page)) {
    const fingerprint = held.get(entry.page)?.[entry.key];
    if (fingerprint === undefined) missing.push(entry);
    else if (fingerprint !== entry.fingerprint) wrong.push(entry);
  }
  return { wrong, missing };
}

async function send(store: Store, surfaces: Surfaces, steps: Step[]) {
  await recordSent(
    store,
    steps.map(({ page, key }) => ({ page, key, fingerprint: IN_DOUBT })),
  );
  await surfaces.updateSearch(
    steps.filter(step => step.fingerprint !== null).map(toEntry),
    steps
      .filter(step => step.fingerprint === null)
      .map(({ key }) => linkTo(key)),
  );
  await recordSent(store, steps);
}

/** Sends the difference between the wanted entries and the system's. False if some are left for the next pass. */
export async function updateSearch(
  { store, now }: { store: Store; now: Clock },
  surfaces: Surfaces,
  { sums, on }: PickedEntries,
) {
  const deadline = now() + PASS_MS;
  let held = await differingPages(store, sums);
  if (!held) {
    await forgetSent(store, () => surfaces.clearSearch());
    held = new Map(sums.map((_, page) => [page, {}]));
  }
  if (held.size === 0) return true;
  const { wrong, missing } = compare(on(held), held);
  const batches = chunk(wrong.concat(missing), BATCH);
  for (const [index, batch] of batches.entries()) {
    if (index * BATCH > wrong.length && now() > deadline) return false;
    await send(store, surfaces, batch);
  }
  releasePages(store, [...held.keys()]);
  return true;
}
