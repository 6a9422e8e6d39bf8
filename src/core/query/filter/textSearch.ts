import { chunk, uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import type { Item, ItemKey, Row } from '../../model/item';
import { fold, holds } from '../fold';

type StoredPlace = 'body' | 'comments';

/** Folded text to look for in one part of an item. */
export interface Sought {
  text: string;
  place: StoredPlace;
}

type TextReader = (keys: ItemKey[], place: StoredPlace) => Promise<string[]>;

const ITEMS_AT_ONCE = 25;
const LONGEST_ROUND = 1000;

/** One `in:body` or `in:comments` search. It keeps what it found, never the text, until a row is fetched again. */
export class TextSearch {
  private readonly found = new WeakMap<Row, readonly Sought[]>();
  private readonly sought: readonly Sought[];
  private itemsRead = 0;

  constructor(sought: readonly Sought[]) {
    this.sought = sought;
  }

  /** Undefined until the item has been read. */
  foundIn({ row }: Item) {
    return this.found.get(row);
  }

  /** Reads the first of these items, leaving the thread free in between. Early rounds are short, so the first matches show soon. */
  async readRound(
    items: readonly Item[],
    reader: TextReader,
    signal: AbortSignal,
  ) {
    const length = clamp(this.itemsRead, ITEMS_AT_ONCE, LONGEST_ROUND);
    for (const some of chunk(items.slice(0, length), ITEMS_AT_ONCE)) {
      await delay(0);
      if (signal.aborted) return;
      await this.read(some, reader);
      this.itemsRead += some.length;
    }
  }

  private async read(items: readonly Item[], reader: TextReader) {
    const keys = items.map(({ key }) => key);
    const texts = new Map<StoredPlace, string[]>();
    for (const place of uniq(this.sought.map(each => each.place))) {
      texts.set(place, (await reader(keys, place)).map(fold));
    }
    items.forEach(({ row }, at) =>
      this.found.set(
        row,
        this.sought.filter(({ text, place }) =>
          holds(text)(texts.get(place)?.[at] ?? ''),
        ),
      ),
    );
  }
}
