import { referenceOf, itemKey, type Item } from '../model/item';
import { linkTo } from '../model/link';
import { memoize } from 'es-toolkit/function';
import type { Snapshot } from '../model/snapshot';
import { itemChanges } from './itemChanges';
import { titler, type Titler } from './naming';
import type { SearchEntry, Translate } from './ports';
import { topItems, mostRelevant } from './ranking';
import { emptySums, PAGES, type SentEntry } from './sentEntries';

/** An entry that system search should hold. */
export interface PlannedEntry extends SentEntry {
  fingerprint: number;
  item: Item;
  title: string;
  rank: number;
}

/** All that system search should hold. */
export interface PickedEntries {
  /** Of the fingerprints on each stored page. */
  sums: readonly number[];
  /** Makes the entries of some pages. None is kept, since there can be one for every item. */
  on(pages: { has(page: number): boolean }): PlannedEntry[];
}

/* eslint-disable no-bitwise -- FNV-1a, which takes whole UTF-16 units here */
function hash(text: string, seed = 0x811c9dc5) {
  const { imul } = Math;
  const { length } = text;
  let value = seed;
  for (let index = 0; index < length; index += 1) {
    value = imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return value >>> 0;
}
/* eslint-enable no-bitwise */

const pageOf = (keyHash: number) => Math.floor((keyHash / 2 ** 32) * PAGES);

// Each start hashes every item, so what many have in common is hashed once.
const hashServer = memoize((id: string) => hash(itemKey(id, '')));
const hashName = memoize((name: string) => hash(name));
const hashKey = ({ server, row }: Item) => hash(row.id, hashServer(server.id));

function want(item: Item, title: string, rank: number): PlannedEntry {
  const { key, repo, row } = item;
  const keyHash = hashKey(item);
  const seed = keyHash + hashName(repo.fullName);
  return {
    key,
    page: pageOf(keyHash),
    fingerprint: hash(title, hash(`${rank} ${row.number} `, seed)),
    item,
    title,
    rank,
  };
}

function add(
  sums: number[],
  { page, fingerprint }: PlannedEntry,
  sign: 1 | -1,
) {
  sums[page] = (sums[page] ?? 0) + sign * fingerprint;
}

type Picker = (items: Snapshot['items'], titleOf: Titler) => PickedEntries;

function mostRelevantItems(limit: number): Picker {
  const changesIn = itemChanges();
  const first = topItems(limit, mostRelevant);
  return (items, titleOf) => {
    const wanted = first(changesIn(items)).map((item, rank) =>
      want(item, titleOf(item), rank),
    );
    const sums = emptySums();
    wanted.forEach(entry => add(sums, entry, 1));
    return { sums, on: pages => wanted.filter(({ page }) => pages.has(page)) };
  };
}

/** An index that takes everything does its own ranking. */
function everyItem(): Picker {
  const changesIn = itemChanges();
  const sums = emptySums();
  return (items, titleOf) => {
    const { gone, come, all } = changesIn(items);
    const wanted = (item: Item) => want(item, titleOf(item), 0);
    gone.forEach(item => add(sums, wanted(item), -1));
    come.forEach(item => add(sums, wanted(item), 1));
    return {
      sums,
      on: pages =>
        all()
          .filter(item => pages.has(pageOf(hashKey(item))))
          .map(wanted),
    };
  };
}

/** Gives the entries for each snapshot in turn, and hashes only the items that changed. */
export function entryPicker(limit: number, t: Translate) {
  let current: { wording: string; pick: Picker } | undefined;
  return ({ items, settings: { privateServers } }: Snapshot) => {
    const wording = [t('summary.locale'), ...privateServers].join();
    if (current?.wording !== wording) {
      const pick = limit === Infinity ? everyItem() : mostRelevantItems(limit);
      current = { wording, pick };
    }
    return current.pick(items, titler(privateServers, t));
  };
}

export const toEntry = ({
  item,
  title,
  rank,
}: Pick<PlannedEntry, 'item' | 'title' | 'rank'>): SearchEntry => ({
  link: linkTo(item.key),
  title,
  reference: referenceOf(item),
  rank,
});
