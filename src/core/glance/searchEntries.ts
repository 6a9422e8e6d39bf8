import type { Item } from '../model/item';
import { linkTo } from '../model/link';
import { referenceOf, type Titler } from './naming';
import type { SearchEntry } from './ports';
import { firstOf, mostRelevant } from './ranking';
import { PAGES, type Line } from './searchLedger';

/** An entry that system search should hold. */
export interface Wanted extends Line {
  fingerprint: number;
  item: Item;
  title: string;
  rank: number;
}

/* eslint-disable no-bitwise -- FNV-1a, which takes whole UTF-16 units here */
function hash(text: string, seed = 0x811c9dc5) {
  let value = seed;
  for (let index = 0; index < text.length; index += 1) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return value >>> 0;
}
/* eslint-enable no-bitwise */

function want(item: Item, title: string, rank: number): Wanted {
  const { key } = item;
  const keyHash = hash(key);
  return {
    key,
    page: Math.floor((keyHash / 2 ** 32) * PAGES),
    fingerprint: hash(`${rank} ${referenceOf(item)} ${title}`, keyHash),
    item,
    title,
    rank,
  };
}

/** Gives the entries for a list of items, and hashes again only those that changed. */
export function entryPicker(limit: number) {
  const known = new WeakMap<Item, Wanted>();
  const cached = (item: Item, title: string, rank: number) => {
    const earlier = known.get(item);
    if (earlier?.title === title && earlier.rank === rank) return earlier;
    const wanted = want(item, title, rank);
    known.set(item, wanted);
    return wanted;
  };
  // An index that takes everything does its own ranking.
  return (items: readonly Item[], titleOf: Titler) =>
    limit === Infinity
      ? items.map(item => cached(item, titleOf(item), 0))
      : firstOf(items, limit, mostRelevant).map((item, rank) =>
          cached(item, titleOf(item), rank),
        );
}

export const toEntry = ({ item, title, rank }: Wanted): SearchEntry => ({
  link: linkTo(item.key),
  title,
  reference: referenceOf(item),
  rank,
});
