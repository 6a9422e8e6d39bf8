import { union } from 'es-toolkit/array';
import { SECTIONS, type Item, type Section } from '../model/item';
import { fold } from './fold';
import { qualifiersIn, type Term } from './parse/syntax';

/** Every section, even if the stored order lacks one. */
export const orderedSections = (order: readonly Section[]) =>
  union(order, SECTIONS);

/** The hidden sections that a query does not ask for. What waits for the user is shown wherever it is. */
function stillHidden(hidden: readonly Section[], terms: readonly Term[]) {
  const asking = qualifiersIn(terms).filter(term => !term.negated);
  const named = asking
    .filter(({ key }) => key === 'section' || key === 'state' || key === 'is')
    .flatMap(({ values }) => values.map(fold));
  if (named.includes('my-turn') || asking.some(({ key }) => key === 'turn'))
    return [];
  return hidden.filter(section => !named.includes(section));
}

export function withoutHidden(
  items: readonly Item[],
  hidden: readonly Section[],
  terms: readonly Term[],
) {
  const left = stillHidden(hidden, terms);
  return left.length > 0
    ? items.filter(item => !left.includes(item.section))
    : items;
}
