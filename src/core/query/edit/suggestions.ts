import { partition } from 'es-toolkit/array';
import { examplesOf } from '../filter/faults';
import { ME } from '../filter/valueTests';
import { fold, nameKey } from '../fold';
import { termsOf } from '../parse';
import {
  KEYS,
  printTerm,
  type QueryKey,
  type Qualifier,
  type Term,
  type WordTerm,
} from '../parse/syntax';
import { tokenize, type Piece } from '../parse/tokens';
import type { CountedValue } from './tally';

export interface Suggestion {
  label: string;
  count: number | null;
  /** The whole query once it is taken, and where typing goes on. */
  query: string;
  caret: number;
}

export interface Completion {
  suggestions: Suggestion[];
  /** Whether they finish a term, rather than start one. */
  completing: boolean;
  /** The query's terms if the one being typed is left at its last whole value; null if it is whole. */
  settled: Term[] | null;
}

type ValuesOf = (key: QueryKey) => readonly CountedValue[];

const MOST_KEYS = 8;
const MOST_VALUES = 12;
const MOST_NAMES = 4;
const NAMING_KEYS = ['author', 'assignee', 'repo', 'label'] as const;
/** A shorter word starts too many names, so it must be a whole one. */
const SHORTEST_START = 3;

function valuesFor(term: Qualifier, earlier: string[], valuesOf: ValuesOf) {
  const typed = fold(term.values[earlier.length] ?? '');
  const isLogin = examplesOf(term.key).includes(ME);
  const sought = nameKey(isLogin ? typed.replace(/^@/, '') : typed);
  const known = valuesOf(term.key).map(counted => {
    const { value, name } = counted;
    // Half of a shortcode is found only in the name as it is written.
    return { ...counted, forms: [nameKey(value), nameKey(name), fold(name)] };
  });
  const has =
    (fits: (form: string, text: string) => boolean, texts = [typed, sought]) =>
    ({ forms }: { forms: string[] }) =>
      forms.some(form => texts.some(text => fits(form, text)));
  const isTyped = has(Object.is);
  const isTaken = has(Object.is, earlier.map(nameKey));
  const fitting = known
    .filter(has((form, text) => form.includes(text)))
    .filter(each => !isTyped(each) && !isTaken(each));
  const offers = partition(
    fitting,
    has((form, text) => form.startsWith(text)),
  )
    .flat()
    .slice(0, MOST_VALUES)
    .map(({ value, count }) => ({
      label: value,
      count,
      text: `${printTerm({ ...term, values: [...earlier, value] })} `,
    }));
  const isHalf = sought === '' || (offers.length > 0 && !known.some(isTyped));
  return { offers, isHalf };
}

/** The people, repositories and labels that a plain word names. */
function namedBy({ text, negated, quoted }: WordTerm, valuesOf: ValuesOf) {
  const word = nameKey(text).replace(/^@/, '');
  if (quoted || word.length < 2) return [];
  const fits = (part: string) =>
    word.length < SHORTEST_START ? part === word : part.startsWith(word);
  const isNamed = ({ name, count }: CountedValue) => {
    const whole = nameKey(name);
    return (
      !!count &&
      whole.includes(word) &&
      [whole, ...whole.split(/[ :/]+/)].some(fits)
    );
  };
  return NAMING_KEYS.flatMap(key =>
    valuesOf(key)
      .filter(isNamed)
      .slice(0, MOST_NAMES)
      .map(({ value, count }) => {
        const label = printTerm({ key, negated, values: [value] });
        return { label, count, text: `${label} ` };
      }),
  );
}

function keysFor(written: string) {
  const [, sign, typed = ''] = /^(-?)([^]*)$/.exec(fold(written)) ?? [];
  return KEYS.filter(key => key.startsWith(typed))
    .slice(0, MOST_KEYS)
    .map(key => `${sign}${key}:`)
    .map(text => ({ label: text, count: null, text }));
}

/** What could follow at the caret: keys and names for a word, values for a key. */
export function complete(
  query: string,
  caret: number,
  valuesOf: ValuesOf,
): Completion {
  const tokens = tokenize(query);
  const token = tokens.find(each => each.start < caret && caret <= each.end);
  const term = typeof token?.piece === 'object' ? token.piece : null;
  const { start, end } = token ?? { start: caret, end: caret };
  const [before, after] = [query.slice(0, start), query.slice(end)];

  const completion = (
    offers: (Pick<Suggestion, 'label' | 'count'> & { text: string })[],
    instead: Piece[] | null,
  ): Completion => ({
    suggestions: offers.map(({ text, ...offer }) => ({
      ...offer,
      query: before + text + (text.endsWith(' ') ? after.trimStart() : after),
      caret: start + text.length,
    })),
    completing: !!token,
    // Brackets hold the term's place, or its `NOT` or `OR` would pass to a neighbour.
    settled:
      instead &&
      termsOf(
        tokens.flatMap((other): Piece[] =>
          other === token ? ['(', ...instead, ')'] : [other.piece],
        ),
      ),
  });

  if (term?.key) {
    const values = token?.awaitsValue ? term.values : term.values.slice(0, -1);
    const { offers, isHalf } = valuesFor(term, values, valuesOf);
    const whole = values.length > 0 ? [{ ...term, values }] : [];
    return completion(offers, isHalf ? whole : null);
  }
  const keys = keysFor(query.slice(start, end));
  const names = term ? namedBy(term, valuesOf) : [];
  return completion([...names, ...keys], term && keys.length > 0 ? [] : null);
}
