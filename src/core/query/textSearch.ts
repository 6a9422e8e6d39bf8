import { chunk } from 'es-toolkit/array';
import type { ItemKey, Row } from '../model/item';
import type { Plan } from './clauses';
import { titleOf, type Entry } from './entry';
import type { Place } from './filters';
import { fold, holds } from './fold';

export type TextReader = (
  keys: ItemKey[],
  place: Exclude<Place, 'title'>,
) => Promise<string[]>;

/** Reads some more of the stored text. The next result shows what it found. */
export type Reading = (read: TextReader, signal: AbortSignal) => Promise<void>;

const CHUNK = 25;
const FIRST_READING = 500;

const breathe = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** One `in:body` or `in:comments` search. It keeps verdicts, never text, and a verdict lasts until its row is fetched again. */
export class TextSearch {
  private readonly verdicts = new WeakMap<Row, boolean>();
  private judged = 0;
  private readonly sought: NonNullable<Plan['deep']>;

  constructor(sought: NonNullable<Plan['deep']>) {
    this.sought = sought;
  }

  /** `known` passes on the matches found so far. `reading` then gives the work that is left on all that it was shown. */
  round() {
    const waiting = new Set<Entry>();
    // Each round goes through all the candidates, so each reads as much as those before it.
    const most = Math.max(FIRST_READING, this.judged);
    const known = (candidates: readonly Entry[]) =>
      candidates.filter(entry => {
        const verdict = this.verdicts.get(entry.item.row);
        if (verdict === undefined && waiting.size < most) {
          waiting.add(entry);
        }
        return verdict;
      });
    const reading: Reading = async (read, signal) => {
      for (const part of chunk([...waiting], CHUNK)) {
        if (signal.aborted) {
          return;
        }
        await this.judge(part, read);
        await breathe();
      }
    };
    return { known, reading: () => (waiting.size > 0 ? reading : null) };
  }

  private async judge(entries: readonly Entry[], read: TextReader) {
    const keys = entries.map(entry => entry.key);
    const byPlace = await Promise.all(
      this.sought.places.map(async place =>
        place === 'title'
          ? entries.map(titleOf)
          : (await read(keys, place)).map(fold),
      ),
    );
    this.judged += entries.length;
    entries.forEach(({ item }, at) =>
      this.verdicts.set(
        item.row,
        this.sought.needles.every(
          ({ text, negated }) =>
            byPlace.some(texts => holds(texts[at] ?? '', text)) !== negated,
        ),
      ),
    );
  }
}
