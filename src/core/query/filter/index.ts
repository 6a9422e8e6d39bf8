import { groupBy } from 'es-toolkit/array';
import type { Item } from '../../model/item';
import { referencesOf } from '../parse/references';
import { isCompound, type Term } from '../parse/syntax';
import type { QueryFault } from './faults';
import { EITHER_IF_REPEATED, subjectOf } from './keys';
import { allOf, anyOf, not, type ItemTest } from './logic';
import {
  readQualifier,
  readWord,
  type FilterContext,
  type Meaning,
} from './terms';
import type { Sought, TextSearch } from './textSearch';
import { placesOf } from './words';

/** A query, ready to run. */
export interface Filter {
  terms: readonly Term[];
  test: ItemTest;
  /** False if it lets every item through. */
  narrows: boolean;
  faults: QueryFault[];
  /** What must be looked for in stored text. */
  sought: Sought[];
}

function join(meanings: readonly Meaning[], combine: typeof allOf) {
  const tests = meanings.flatMap(({ test }) => test ?? []);
  return {
    test: tests.length > 0 ? combine(tests) : undefined,
    faults: meanings.flatMap(({ faults }) => faults ?? []),
    sought: meanings.flatMap(({ sought }) => sought ?? []),
  };
}

/** Terms side by side that give the same answer here mean either, as `repo:a repo:b` and `#1 #2` do. */
export function sharedSubject(term: Term) {
  if (term.negated) return undefined;
  if (term.key) return EITHER_IF_REPEATED.find(key => key === subjectOf(term));
  return referencesOf(term) ? '#' : undefined;
}

/** A term that has no meaning is left out, and named among the faults. */
export function filterOf(
  terms: readonly Term[],
  context: FilterContext,
): Filter {
  const places = placesOf(terms);

  const either = (some: readonly Term[]) => join(some.map(read), anyOf);

  function each(some: readonly Term[]) {
    const sets = groupBy(some, (term, at) => sharedSubject(term) ?? at);
    return join(Object.values(sets).map(either), allOf);
  }

  function readUnsigned(term: Term): Meaning {
    if (term.key) return readQualifier(term, places, context);
    if (!isCompound(term)) return readWord(term, places, context);
    return (term.join === 'OR' ? either : each)(term.terms);
  }

  function read(term: Term): Meaning {
    const { test, ...rest } = readUnsigned(term);
    return { ...rest, test: test && term.negated ? not(test) : test };
  }

  const { test, faults, sought } = each(terms);
  if (context.commentsOff && sought.some(({ place }) => place === 'comments'))
    faults.push({ kind: 'noComments' });
  return { terms, test: test ?? (() => true), narrows: !!test, faults, sought };
}

/** The items that match, and those whose stored text must be read before that is known. */
export function filterItems(
  items: readonly Item[],
  { test, narrows }: Filter,
  search: TextSearch,
) {
  const undecided: Item[] = [];
  const passes = (item: Item) => {
    const verdict = test(item) ?? test(item, search.foundIn(item));
    if (verdict === undefined) undecided.push(item);
    return verdict;
  };
  return { matches: narrows ? items.filter(passes) : items, undecided };
}
