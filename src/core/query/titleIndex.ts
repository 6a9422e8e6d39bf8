import { titleOf, type Entry } from './entry';

/** Titles that are passed over at a time, on the way to a distant match. */
const STRIDE = 8;

/** Titles as one string, so that the engine skips those without a match natively. */
export class TitleIndex {
  private readonly entries: readonly Entry[];
  private readonly text: string;
  /** Where the title after each one starts. */
  private readonly ends: Uint32Array;

  constructor(entries: readonly Entry[]) {
    const titles = entries.map(titleOf);
    let end = 0;
    this.entries = entries;
    // Folding leaves no capitals in a query, so none matches across two titles.
    this.text = titles.join('X');
    this.ends = new Uint32Array(titles.map(title => (end += title.length + 1)));
  }

  holding(needle: string): Entry[] {
    const { entries, text, ends } = this;
    const found: Entry[] = [];
    let row = 0;
    for (
      let at = text.indexOf(needle);
      at >= 0;
      at = text.indexOf(needle, ends[row++])
    ) {
      if (ends[row]! <= at) {
        while (ends[row + STRIDE]! <= at) row += STRIDE;
        while (ends[row]! <= at) row++;
      }
      found.push(entries[row]!);
    }
    return found;
  }
}
