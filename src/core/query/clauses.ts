import type { Section } from '../model/item';
import { titleOf, type Entry } from './entry';
import {
  FILTERS,
  ME,
  PLACES,
  SINGLE_VALUED,
  subjectOf,
  type Filter,
  type Place,
} from './filters';
import { fold, hasEmoji, holds } from './fold';
import { referencesOf, refersTo } from './references';
import { isMeantAsKey } from './strayKeys';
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
  /** Of clauses that share this, any one will do. */
  oneOf?: string;
}

/** Why a term was left out, or (`noTitle`, `noComments`) cannot match. */
export type Fault =
  | { kind: 'unknownKey' | 'noTitle'; key: string }
  | { kind: 'tangled' | 'noComments' }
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
  commentsOff?: boolean;
  /** Only for a message: what a query means never rests on the items. */
  someTitleHas(text: string): boolean;
}

// Not `std::vector` or `https://`.
const KEY_LIKE = /^([a-z][a-z-]*):(?![:/])(.?)/;

const signed = (term: Term, clause: Clause): Clause =>
  term.negated ? { id: clause.id, test: entry => !clause.test(entry) } : clause;

function qualifierClause(term: Qualifier, filter: Filter, now: number) {
  const test = filter.test(term.values, now);
  if ('bad' in test) {
    return { kind: filter.expects, key: term.key, value: test.bad };
  }
  const when = filter.expects === 'date' ? now : '';
  return signed(term, {
    id: `${printTerm(term)} ${when}`,
    test: ({ item }) => test(item),
    oneOf: SINGLE_VALUED.find(key => key === subjectOf(term)),
  });
}

function titleClause({ text, negated }: Needle): Clause {
  const id = `${negated ? '-' : ''}"${text}`;
  if (hasEmoji(text)) {
    return { id, test: entry => holds(titleOf(entry), text) !== negated };
  }
  return negated
    ? { id, test: entry => !titleOf(entry).includes(text) }
    : {
        id,
        needle: text,
        // The hottest line of a keystroke, so it spares the call where it can.
        test: entry => (entry.title ?? titleOf(entry)).includes(text),
      };
}

function readWord(term: Word): Clause | Needle | Fault | null {
  const text = fold(term.text);
  const needle = { text, negated: term.negated };
  if (term.quoted) {
    return text ? needle : null;
  }
  if (term.tangled) {
    return { kind: 'tangled' };
  }
  const id = printTerm(term);
  const references = referencesOf(term);
  if (references) {
    const test: Clause['test'] = ({ item }) =>
      references.some(reference => refersTo(reference, item));
    return references.length ? signed(term, { id, test, oneOf: '#' }) : null;
  }
  if (text === ME) {
    return signed(term, { id, test: ({ item }) => item.involved });
  }
  const [, key = '', value] = KEY_LIKE.exec(text) ?? [];
  if (value && isMeantAsKey(key)) {
    return { kind: 'unknownKey', key };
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

/** Makes one clause of those that share a `oneOf`. */
function joinAlternatives(clauses: readonly Clause[]) {
  const joined = new Map<string | Clause, Clause>();
  for (const clause of clauses) {
    const slot = clause.oneOf ?? clause;
    const earlier = joined.get(slot);
    joined.set(
      slot,
      earlier
        ? {
            id: `either ${earlier.id} ${clause.id}`,
            test: entry => earlier.test(entry) || clause.test(entry),
          }
        : clause,
    );
  }
  return [...joined.values()];
}

/** A term that has no meaning yet narrows nothing. */
export function planOf(terms: readonly Term[], context: PlanContext): Plan {
  const places = placesOf(terms);
  const isDeep = places.some(place => place !== 'title');
  const plan: Plan = { clauses: [], deep: null, faults: [] };
  for (const term of terms) {
    const part = term.key ? readQualifier(term, context.now) : readWord(term);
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
      const key = KEY_LIKE.exec(part.text)?.[1];
      if (
        key &&
        !term.key &&
        !term.quoted &&
        !context.someTitleHas(part.text)
      ) {
        plan.faults.push({ kind: 'noTitle', key });
      }
    }
  }
  if (context.commentsOff && plan.deep?.places.includes('comments')) {
    plan.faults.push({ kind: 'noComments' });
  }
  return { ...plan, clauses: joinAlternatives(plan.clauses) };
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
