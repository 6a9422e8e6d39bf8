import type { Section } from '../model/item';
import { titleOf, type Entry } from './entry';
import { FILTERS, ME, PLACES, type Filter, type Place } from './filters';
import { fold } from './fold';
import {
  printTerm,
  type Key,
  type Qualifier,
  type Term,
  type Word,
} from './syntax';

/** One condition of a query, ready to run. */
export interface Clause {
  /** Equal ids pass the same items. */
  id: string;
  test: (entry: Entry) => boolean;
  /** Set if the test is that the title holds this text. */
  needle?: string;
}

/** Why a term was left out. */
export type Fault =
  | { kind: 'unknownKey'; key: string }
  | { kind: 'noValue'; key: Key }
  | { kind: Filter['expects']; key: Key; value: string };

export interface Needle {
  text: string;
  negated: boolean;
}

export interface Plan {
  clauses: Clause[];
  /** Words that can only be judged by reading stored text. */
  deep: { needles: Needle[]; places: Place[] } | null;
  faults: Fault[];
}

export interface PlanContext {
  now: number;
  someTitleHas(text: string): boolean;
}

const NUMBERS = /^#\d*(,#?\d*)*$/;
// Not `std::vector` or `https://`.
const KEY_LIKE = /^([a-z][a-z-]*):(?![:/])/;

const signed = (term: Term, id: string, test: Clause['test']): Clause => ({
  id,
  test: term.negated ? entry => !test(entry) : test,
});

function qualifierClause(term: Qualifier, filter: Filter, now: number) {
  const test = filter.test(term.values, now);
  if ('bad' in test) {
    return { kind: filter.expects, key: term.key, value: test.bad };
  }
  const when = filter.expects === 'date' ? now : '';
  return signed(term, `${printTerm(term)} ${when}`, ({ item }) => test(item));
}

function titleClause({ text, negated }: Needle): Clause {
  return negated
    ? { id: `-"${text}`, test: entry => !titleOf(entry).includes(text) }
    : {
        id: `"${text}`,
        needle: text,
        // The hottest line of a keystroke, so it spares the call where it can.
        test: entry => (entry.title ?? titleOf(entry)).includes(text),
      };
}

function readWord(term: Word, context: PlanContext, deep: boolean) {
  const text = fold(term.text);
  const needle = { text, negated: term.negated };
  if (term.quoted) {
    return text ? needle : null;
  }
  if (NUMBERS.test(text)) {
    const numbers = text.match(/\d+/g)?.map(Number);
    return numbers
      ? signed(term, printTerm(term), ({ item }) =>
          numbers.includes(item.row.number),
        )
      : null;
  }
  if (text === ME) {
    return signed(term, printTerm(term), ({ item }) => item.involved);
  }
  const key = KEY_LIKE.exec(text)?.[1];
  if (key && !(deep && text.endsWith(':')) && !context.someTitleHas(text)) {
    return { kind: 'unknownKey', key } as const;
  }
  return text === '-' || text === '' ? null : needle;
}

function readQualifier(term: Qualifier, now: number): Clause | Fault | null {
  if (term.values.length === 0) {
    return { kind: 'noValue', key: term.key };
  }
  if (term.key !== 'in') {
    return qualifierClause(term, FILTERS[term.key], now);
  }
  const bad = term.values.find(value => !PLACES.some(p => p === fold(value)));
  return bad ? { kind: 'choice', key: 'in', value: bad } : null;
}

function placesOf(terms: readonly Term[]): Place[] {
  const named = (negated: boolean) =>
    PLACES.filter(place =>
      terms.some(
        term =>
          term.key === 'in' &&
          term.negated === negated &&
          term.values.map(fold).includes(place),
      ),
    );
  const [wanted, unwanted] = [named(false), named(true)];
  return (wanted.length || !unwanted.length ? wanted : [...PLACES]).filter(
    place => !unwanted.includes(place),
  );
}

/** A term that has no meaning yet narrows nothing. */
export function planOf(terms: readonly Term[], context: PlanContext): Plan {
  const places = placesOf(terms);
  const isDeep = places.some(place => place !== 'title');
  const plan: Plan = { clauses: [], deep: null, faults: [] };
  for (const term of terms) {
    const part = term.key
      ? readQualifier(term, context.now)
      : readWord(term, context, isDeep);
    if (!part) {
      continue;
    }
    if ('kind' in part) {
      plan.faults.push(part);
    } else if ('test' in part) {
      plan.clauses.push(part);
    } else if (isDeep) {
      (plan.deep ??= { needles: [], places }).needles.push(part);
    } else {
      plan.clauses.push(titleClause(part));
    }
  }
  return plan;
}

/** Leaves out the hidden sections, except those that the query asks for by name. */
export function sectionClauses(
  hidden: readonly Section[],
  terms: readonly Term[],
): Clause[] {
  const asked = terms.flatMap(term =>
    term.key && !term.negated && ['section', 'state', 'is'].includes(term.key)
      ? term.values.map(fold)
      : [],
  );
  const left = hidden.filter(section => !asked.includes(section));
  return left.length
    ? [{ id: left.join(), test: ({ item }) => !left.includes(item.section) }]
    : [];
}

/** Whether all that passes `narrow` also passes `broad`. */
export const implies = (narrow: Clause, broad: Clause) =>
  narrow.id === broad.id ||
  (broad.needle !== undefined && !!narrow.needle?.includes(broad.needle));
