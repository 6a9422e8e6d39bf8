import { USUAL_LONGEST_MS } from '../github/client';
import { IDS_PER_FIELD } from '../github/graph';
import { largest } from '../model/collections';
import { kindOf, type ProblemKind } from '../model/problem';
import { DAY_MS, isWithin } from '../model/time';
import { batchSizesSlot, type BatchSize } from '../store/positions';
import { merge } from '../store/slot';
import type { Connection } from './connection';

const FIRST_SIZE = 20;
const GROWTH = 2.5;
/** GitHub cuts a request off at 10 seconds, and charges extra for it. */
const TARGET_MS = 4500;
/** If a batch this small is still slow, the network is the cause, and shrinking it would not help. */
const LEAST_SIZE_WHEN_SLOW = 10;

/** Failures that a smaller request may avoid, each weighed by how long it keeps the user waiting. */
const FAILURE_WEIGHTS: Partial<Record<ProblemKind, number>> = {
  serverError: 1,
  badReply: 1,
  tooLarge: 1,
  refused: 1,
  timeout: 2,
};

/** Enough to halve a hundred down to one. More in a row means that the server itself is failing. */
const MOST_FAILURES = 9;

interface BatchPlan<T> {
  /** The size is remembered under this name. */
  name: string;
  /** An entry's share of the size, which is 1 unless given. */
  weigh?(entry: T): number;
  mostEntries?: number;
  request(batch: T[]): Promise<unknown>;
  /** Follows a batch that succeeded, and is not timed with it. */
  afterwards?(): Promise<unknown>;
  /** Takes an entry that fails by itself. */
  giveUp?(entry: T, kind: ProblemKind): unknown;
}

function sizeAfter(
  earlier: BatchSize,
  weight: number,
  ms: number,
  now: number,
) {
  const fits = Math.floor(weight * Math.min(GROWTH, TARGET_MS / ms));
  if (ms > USUAL_LONGEST_MS) {
    const size = Math.min(earlier.size, Math.max(fits, LEAST_SIZE_WHEN_SLOW));
    return { ...earlier, size };
  }
  const mayGrow = !isWithin(DAY_MS, earlier.failedAt, now);
  return mayGrow && fits > earlier.size ? { size: fits } : earlier;
}

/** Works through a list in batches that are sized by how long the server takes over them. */
export async function inBatches<T>(
  { client, store, serverId, now, save }: Connection,
  list: readonly T[],
  { name, weigh = () => 1, mostEntries = IDS_PER_FIELD, ...plan }: BatchPlan<T>,
) {
  const slot = batchSizesSlot(serverId);
  let current = store.get(slot)[name] ?? { size: FIRST_SIZE };
  let beforeFailures: BatchSize | undefined;
  let failures = 0;

  for (let start = 0; start < list.length;) {
    const batch: T[] = [];
    let weight = 0;
    for (const entry of list.slice(start, start + mostEntries)) {
      if (batch.length > 0 && weight + weigh(entry) > current.size) break;
      weight += weigh(entry);
      batch.push(entry);
    }
    const sent = client.durations.length;
    try {
      await plan.request(batch);
      const slowest = largest(client.durations.slice(sent), 1);
      current = sizeAfter(current, weight, slowest, now());
      failures = 0;
      start += batch.length;
    } catch (error) {
      const kind = kindOf(error);
      failures += FAILURE_WEIGHTS[kind] ?? Infinity;
      // A server that has answered nothing counts as down after a time-out, or once the last entry has failed too.
      const isLast = start === list.length - 1;
      const down = !client.answered && (kind === 'timeout' || isLast);
      if (down || failures > MOST_FAILURES) throw error;
      if (batch.length > 1) {
        beforeFailures ??= current;
        // Each time-out is a long wait, so it must find a slow entry in fewer tries.
        const size = weight / (kind === 'timeout' ? 10 : 2);
        current = { size, failedAt: now() };
      } else {
        // One entry was at fault, and not the size.
        current = beforeFailures ?? current;
        for (const entry of batch) await plan.giveUp?.(entry, kind);
        start += 1;
      }
    }
    if (client.answered)
      await save(draft => merge(draft, slot, { [name]: current }));
    if (failures === 0) await plan.afterwards?.();
  }
}
