import { difference } from '../model/difference';
import type { Item } from '../model/item';
import type { SortField } from '../model/settings/views';
import { Entry } from './entry';
import { created, precedes, sortByNumber, type NumberOf } from './numberSort';
import { finish, type Slices } from './slices';
import {
  comparableKey,
  rankTexts,
  sameSort,
  SORT_KEYS,
  type Sort,
} from './sorts';

/** Past this many changes, starting afresh is quicker than moving each one. */
const MOST_PATCHES = 200;
const LONG_PASS = 200;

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

function without(entries: readonly Entry[], left: readonly Entry[]) {
  if (left.length > MOST_PATCHES) {
    const gone = new Set(left);
    return entries.filter(entry => !gone.has(entry));
  }
  const kept = entries.slice();
  left.forEach(entry => kept.splice(kept.indexOf(entry), 1));
  return kept;
}

/** Keeps a tab's items sorted as they change. No array that it has handed out is ever altered. */
export class Order {
  /** As they came, which is the order in memory and so the quickest to go through. */
  entries: readonly Entry[] = [];
  private items: readonly Item[] = [];
  private sorted: { sort: Sort; entries: readonly Entry[] } | null = null;
  private ranks = new Map<SortField, Map<string, number>>();

  /** Returns whether anything changed. */
  update(items: readonly Item[]): boolean {
    const { gone, come } = difference(this.items, items);
    this.items = items;
    if (gone.size + come.length === 0) {
      return false;
    }
    const added = come.map(item => new Entry(item));
    const left = gone.size
      ? this.entries.filter(({ item }) => gone.has(item))
      : [];
    this.entries = without(this.entries, left).concat(added);
    this.forgetRanksLacking(added);
    this.sorted =
      left.length + added.length > MOST_PATCHES
        ? null
        : this.patched(left, added);
    return true;
  }

  /**
   * Stands in for `read` in a pass over `count` entries in a list's order. Most of such a pass is spent
   * waiting for items scattered over memory, so for a long one they are read first, as they lie.
   */
  readAhead<Value>(count: number, read: (entry: Entry) => Value) {
    if (count < LONG_PASS || count < this.entries.length / 2) {
      return read;
    }
    const values = this.entries.map((entry, place) => {
      entry.place = place;
      return read(entry);
    });
    return (entry: Entry) => values[entry.place]!;
  }

  all(sort: Sort): readonly Entry[] {
    if (!this.sorted || !sameSort(this.sorted.sort, sort)) {
      this.sorted = { sort, entries: this.sorter(sort, 0)(this.entries) };
    }
    return this.sorted.entries;
  }

  /** For lists that hold `count` entries in all. */
  sorter({ field, ascending }: Sort, count: number) {
    const read = finish(this.keysOf(field));
    const keyOf = read === created ? read : this.readAhead(count, read);
    return (entries: readonly Entry[]) =>
      sortByNumber(entries, keyOf, ascending);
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

  private forgetRanksLacking(added: readonly Entry[]) {
    this.ranks.forEach((ranks, field) => {
      const key = SORT_KEYS[field];
      if ('text' in key && added.some(entry => !ranks.has(key.text(entry)))) {
        this.ranks.delete(field);
      }
    });
  }

  private patched(left: readonly Entry[], added: readonly Entry[]) {
    if (!this.sorted) {
      return null;
    }
    const { sort } = this.sorted;
    const entries = without(this.sorted.entries, left);
    const keyOf = comparableKey(sort.field);
    for (const entry of added) {
      const place = bisect(entries, precedes(entry, keyOf, sort.ascending));
      entries.splice(place, 0, entry);
    }
    return { sort, entries };
  }
}
