import { sortBy } from 'es-toolkit/array';
import type { Item } from '../../core/model/item';
import type { Snapshot } from '../../core/model/snapshot';
import { useSnapshot } from '../../shared/tracker';

export type KnownItems = Pick<Snapshot, 'items' | 'awaited'>;

export function useKnownItems(): KnownItems {
  const items = useSnapshot(snapshot => snapshot.items);
  const awaited = useSnapshot(snapshot => snapshot.awaited);
  return { items, awaited };
}

const matching = (
  { items, awaited }: KnownItems,
  test: (item: Item) => boolean,
) => [items.pr, items.issue, awaited()].flatMap(list => list.filter(test));

/** CI ends within the hour as a rule, and a reply may never come. */
const LIKELY_END = { ci: 0, reply: Infinity };

const likelyEnd = ({ snoozedUntil: end }: Item) =>
  typeof end === 'string' ? LIKELY_END[end] : end;

/** The first to come back leads. */
export const snoozedItems = (known: KnownItems) =>
  sortBy(
    matching(known, item => item.snoozedUntil !== null),
    [likelyEnd],
  );

export const mutedItems = (known: KnownItems) =>
  sortBy(
    matching(known, item => item.muted),
    [item => -item.row.updatedAt],
  );
