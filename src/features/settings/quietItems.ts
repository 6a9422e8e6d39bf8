import { KINDS, type Item } from '../../core/model/item';
import type { Snapshot } from '../../core/model/snapshot';

type Items = Snapshot['items'];

const matching = (items: Items, test: (item: Item) => boolean) =>
  KINDS.flatMap(kind => items[kind].filter(test));

/** The first to come back leads. */
export const snoozedItems = (items: Items) =>
  matching(items, item => item.snoozedUntil !== null).sort(
    (a, b) => Number(a.snoozedUntil) - Number(b.snoozedUntil),
  );

export const mutedItems = (items: Items) =>
  matching(items, item => item.muted).sort(
    (a, b) => b.row.updatedAt - a.row.updatedAt,
  );
