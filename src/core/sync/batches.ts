import { kindOf, type ProblemKind } from '../model/problem';
import type { Session } from './session';

/** Failures that a smaller request may avoid, each weighed by how long it keeps the user waiting. */
const STRIKES: Partial<Record<ProblemKind, number>> = {
  serverError: 1,
  badReply: 1,
  tooLarge: 1,
  timeout: 2,
};

/** Enough to halve a hundred down to one. More in a row means that the server itself is failing. */
const MOST_STRIKES = 9;

/** Works through a list in batches, halving one that fails. An entry that fails by itself goes to `giveUp`. */
export async function inBatches<T>(
  session: Session,
  list: readonly T[],
  largest: number,
  run: (batch: T[]) => Promise<unknown>,
  giveUp: (entry: T, kind: ProblemKind) => unknown = () => undefined,
) {
  let size = largest;
  for (let start = 0; start < list.length;) {
    const batch = list.slice(start, start + size);
    try {
      await run(batch);
      session.strikes = 0;
      size = Math.min(largest, Math.ceil(size * 1.25));
    } catch (error) {
      const kind = kindOf(error);
      session.strikes += STRIKES[kind] ?? Infinity;
      // With no usable answer yet, neither a time-out nor the last entry's failure is an entry's fault.
      const isLast = batch.length === 1 && start === list.length - 1;
      const down = !session.client.answered && (kind === 'timeout' || isLast);
      if (down || session.strikes > MOST_STRIKES) throw error;
      // Each time-out is a long wait, so it must find a slow entry in fewer tries.
      size = Math.ceil(batch.length / (kind === 'timeout' ? 10 : 2));
      if (batch.length > 1) continue;
      for (const entry of batch) await giveUp(entry, kind);
    }
    start += batch.length;
  }
}
