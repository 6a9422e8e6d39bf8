import type { Item } from '../model/item';
import type { SortField } from '../model/settings/views';
import { entryOf, type Entry } from './entry';
import { finish, type Slices } from './slices';
import {
  compareTies,
  rankTexts,
  sameSort,
  SORT_KEYS,
  sortByWeight,
  weigher,
  type NumberOf,
  type Sort,
} from './sorts';

/** Past this many changes, sorting afresh is quicker than moving each one. */
const MOST_PATCHES = 200;

/** The first position whose value is not before the one sought. */
function bisect<Value>(
  values: readonly Value[],
  isBefore: (value: Value) => boolean,
) {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(values[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Skips what both lists start and end with, which is nearly all after one change. */
function difference(before: readonly Item[], after: readonly Item[]) {
  let [start, oldEnd, newEnd] = [0, before.length, after.length];
  while (start < oldEnd && before[start] === after[start]) {
    start++;
  }
  while (
    start < oldEnd &&
    start < newEnd &&
    before[oldEnd - 1] === after[newEnd - 1]
  ) {
    oldEnd--;
    newEnd--;
  }
  const gone = new Set(before.slice(start, oldEnd));
  const come = after.slice(start, newEnd).filter(item => !gone.delete(item));
  return { gone, come: come.map(entryOf) };
}

/** Keeps a tab's items sorted as they change. No array that it has handed out is ever altered. */
export class Order {
  /** Every entry, in the order of ties. */
  entries: readonly Entry[] = [];
  /** As they were given, which is the order in memory and so the quickest to go through. */
  items: readonly Item[] = [];
  private sorted: { sort: Sort; entries: readonly Entry[] } | null = null;
  private ranks = new Map<SortField, Map<string, number>>();

  /** Returns whether anything changed. */
  update(items: readonly Item[]): boolean {
    if (items === this.items) {
      return false;
    }
    const { gone, come } = difference(this.items, items);
    this.items = items;
    if (gone.size + come.length === 0) {
      return false;
    }
    this.forgetRanksLacking(come);
    if (gone.size + come.length > MOST_PATCHES) {
      this.rebuild(gone, come);
    } else {
      this.patch(gone, come);
    }
    return true;
  }

  all(sort: Sort): readonly Entry[] {
    if (!this.sorted || !sameSort(this.sorted.sort, sort)) {
      this.sorted = { sort, entries: this.sort(this.entries, sort) };
    }
    return this.sorted.entries;
  }

  sort(entries: readonly Entry[], sort: Sort): Entry[] {
    return sortByWeight(entries, this.weigher(sort), this.entries);
  }

  /** Gives a field's keys as numbers. For a text, the first call is the slow one. */
  *keysOf(field: SortField): Slices<NumberOf> {
    const key = SORT_KEYS[field];
    if ('number' in key) {
      return key.number;
    }
    const { entries } = this;
    const ranks =
      this.ranks.get(field) ?? (yield* rankTexts(entries, key.text));
    if (entries === this.entries) {
      this.ranks.set(field, ranks);
    }
    return entry => ranks.get(key.text(entry)) ?? 0;
  }

  private weigher({ field, ascending }: Sort) {
    return weigher(finish(this.keysOf(field)), ascending);
  }

  private forgetRanksLacking(come: readonly Entry[]) {
    this.ranks.forEach((ranks, field) => {
      const key = SORT_KEYS[field];
      if ('text' in key && come.some(entry => !ranks.has(key.text(entry)))) {
        this.ranks.delete(field);
      }
    });
  }

  private place(entries: Entry[]) {
    entries.forEach((entry, place) => (entry.place = place));
    this.entries = entries;
  }

  private rebuild(gone: ReadonlySet<Item>, come: readonly Entry[]) {
    const kept = this.entries.filter(entry => !gone.has(entry.item));
    this.place(kept.concat(come).sort(compareTies));
    this.sorted = null;
  }

  private patch(gone: ReadonlySet<Item>, come: readonly Entry[]) {
    const entries = this.entries.slice();
    const sorted = this.sorted?.entries.slice();
    const placeOf = (sought: Entry) =>
      bisect(entries, entry => compareTies(entry, sought) < 0);
    for (const item of gone) {
      const [entry] = entries.splice(placeOf(entryOf(item)), 1);
      sorted?.splice(sorted.indexOf(entry!), 1);
    }
    come.forEach(entry => entries.splice(placeOf(entry), 0, entry));
    this.place(entries);

    if (this.sorted && sorted) {
      const weigh = this.weigher(this.sorted.sort);
      for (const entry of come) {
        const weight = weigh(entry);
        sorted.splice(
          bisect(sorted, other => weigh(other) < weight),
          0,
          entry,
        );
      }
      this.sorted = { sort: this.sorted.sort, entries: sorted };
    }
  }
}
