import type { Item, ItemKey } from '../../core/model/item';
import type { ListEntry } from '../../core/query';

type Entries = readonly ListEntry[];

interface Hold {
  /** The list as it stood when the reader scrolled or touched it. */
  held: Entries;
  latest: Entries;
  /** Items that the user has acted on during the hold. */
  actedOn: ReadonlySet<ItemKey>;
  find: (key: ItemKey) => Item | undefined;
  /** While a finger is down, not even a deleted item gives up its place. */
  touching: boolean;
}

const sameOrder = (a: Entries, b: Entries) =>
  a.length === b.length &&
  a.every((entry, index) => entry.key === b[index]?.key);

/** A sync replaces an item's row, and the user's choices never do. */
const wasSynced = (before: Item, now: Item) =>
  before.row !== now.row || before.ci !== now.ci;

/** The items of these entries that have changed since, and not by a sync. */
export const changedByUser = (entries: Entries, find: Hold['find']) =>
  entries.flatMap(entry => {
    if (entry.type === 'header') return [];
    const item = find(entry.item.key);
    return item && item !== entry.item && !wasSynced(entry.item, item)
      ? item.key
      : [];
  });

/** A sync can end a snooze, with a mention, but never starts one. */
const snoozeChanged = (before: Item, now: Item) =>
  before.snoozedUntil !== now.snoozedUntil &&
  (now.snoozedUntil !== null || !wasSynced(before, now));

/**
 * The latest content in the held order. What the user does shows at once; what a sync
 * adds, moves or filters out waits. That is `latest` itself if nothing is waiting,
 * and null if the hold should start afresh from `latest`.
 */
export function holdOrder({
  held,
  latest,
  actedOn,
  find,
  touching,
}: Hold): Entries | null {
  if (sameOrder(held, latest)) {
    return null;
  }
  const byKey = new Map(latest.map(entry => [entry.key, entry]));
  const kept: ListEntry[] = [];
  for (const entry of held) {
    const current = byKey.get(entry.key);
    if (entry.type === 'header') {
      kept.push(current ?? entry);
      continue;
    }
    const item = find(entry.item.key);
    if (item && snoozeChanged(entry.item, item)) {
      return null;
    }
    if (current) {
      kept.push(current);
    } else if (
      item ? wasSynced(entry.item, item) && !actedOn.has(item.key) : touching
    ) {
      kept.push({ type: 'item', key: entry.key, item: item ?? entry.item });
    }
  }
  const shown = kept.filter(
    (entry, index) =>
      entry.type === 'item' ||
      byKey.has(entry.key) ||
      kept[index + 1]?.type === 'item',
  );
  if (shown.length === 0) {
    return null;
  }
  return sameOrder(shown, latest) ? latest : shown;
}
