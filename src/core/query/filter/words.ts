import type { Item, Row } from '../../model/item';
import { fold, holds } from '../fold';
import { qualifiersIn, type Term } from '../parse/syntax';
import { anyOf, type ItemTest } from './logic';

export const PLACES = ['title', 'body', 'comments'] as const;
export type TextPlace = (typeof PLACES)[number];

/** Where the words of a query are looked for. */
export function placesOf(terms: readonly Term[]): TextPlace[] {
  const named = (negated: boolean) => {
    const values = qualifiersIn(terms)
      .filter(term => term.key === 'in' && term.negated === negated)
      .flatMap(term => term.values.map(fold));
    return PLACES.filter(place => values.includes(place));
  };
  const [wanted, unwanted] = [named(false), named(true)];
  const places = (wanted.length || !unwanted.length ? wanted : PLACES).filter(
    place => !unwanted.includes(place),
  );
  return places.length > 0 ? places : ['title'];
}

/** Folding 10,000 titles afresh would add about 30 ms to each keystroke. */
const foldedTitles = new WeakMap<Row, string>();

function titleOf({ row }: Item) {
  let title = foldedTitles.get(row);
  if (title === undefined) foldedTitles.set(row, (title = fold(row.title)));
  return title;
}

export function titleTest(text: string) {
  const holdsText = holds(text);
  return (item: Item) => holdsText(titleOf(item));
}

export const textTest = (text: string, places: readonly TextPlace[]) =>
  anyOf(
    places.map((place): ItemTest =>
      place === 'title'
        ? titleTest(text)
        : (_item, found) =>
            found?.some(each => each.place === place && each.text === text),
    ),
  );
