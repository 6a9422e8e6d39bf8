import type { Entry } from './entry';
import { compareText } from './fold';

/** A whole number under 2^33. */
export type NumberOf = (entry: Entry) => number;

export const created: NumberOf = entry => entry.created;

/** Ties go to the newer item, in either direction. Nothing here changes with a sync. */
const compareTies = (a: Entry, b: Entry) =>
  b.created - a.created ||
  b.item.row.number - a.item.row.number ||
  compareText(a.key, b.key);

/** Tells which entries a sort would put before one. */
export function precedes(
  entry: Entry,
  keyOf: (entry: Entry) => number | string,
  ascending: boolean,
) {
  const key = keyOf(entry);
  return (other: Entry) => {
    const its = keyOf(other);
    return its === key
      ? compareTies(other, entry) < 0
      : its < key === ascending;
  };
}

const PLACES = 2 ** 20;
/** With fewer ties than this, comparing them one by one is quicker. */
const MANY_TIES = 12;

/** Packs each key with its entry's place into one number. An engine sorts those natively, with no call for each comparison. */
export function sortByNumber(
  entries: readonly Entry[],
  keyOf: NumberOf,
  ascending: boolean,
): Entry[] {
  const scale = ascending ? PLACES : -PLACES;
  const weights = new Float64Array(entries.length);
  entries.forEach((entry, at) => (weights[at] = keyOf(entry) * scale + at));
  weights.sort();
  // A Uint32Array keeps the low bits, of negative numbers too.
  const lowBits = new Uint32Array(weights);
  const sorted = entries.slice();
  let start = 0;
  let limit = -Infinity;
  const settleTies = (end: number) => {
    const ties = sorted.slice(start, end);
    const settled =
      keyOf === created || ties.length < MANY_TIES
        ? ties.sort(compareTies)
        : sortByNumber(ties, created, false);
    settled.forEach((entry, at) => (sorted[start + at] = entry));
  };
  for (let at = 0; at < sorted.length; at++) {
    const place = lowBits[at]! % PLACES;
    if (weights[at]! >= limit) {
      if (at - start > 1) settleTies(at);
      start = at;
      limit = weights[at]! - place + PLACES;
    }
    sorted[at] = entries[place]!;
  }
  settleTies(sorted.length);
  return sorted;
}
