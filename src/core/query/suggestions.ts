import { examplesOf, ME } from './filters';
import { fold, nameKey } from './fold';
import { termsOf } from './parse';
import { KEYS, printTerm, type Key, type Qualifier, type Term } from './syntax';
import type { Counted } from './tally';
import { tokenize, type Piece, type Token } from './tokens';

export interface Suggestion {
  label: string;
  count: number | null;
  /** The whole query once it is taken, and where typing goes on. */
  query: string;
  caret: number;
}

export interface Offer {
  suggestions: Suggestion[];
  /** Whether they finish a term, rather than start one. */
  completing: boolean;
}

interface Completion extends Offer {
  /** The query's terms if the one being typed is left at its last whole value; null if it is whole. */
  settled: Term[] | null;
}

const MOST_SUGGESTIONS = 12;

function replace(
  query: string,
  { start, end }: Pick<Token, 'start' | 'end'>,
  text: string,
) {
  const rest = query.slice(end);
  return {
    query:
      query.slice(0, start) +
      text +
      (text.endsWith(' ') ? rest.trimStart() : rest),
    caret: start + text.length,
  };
}

function valueSuggestions(
  query: string,
  token: Token,
  term: Qualifier,
  known: readonly Counted[],
) {
  const earlier = token.awaitsValue ? term.values : term.values.slice(0, -1);
  const typed = fold(term.values[earlier.length] ?? '');
  const isLogin = examplesOf(term.key).some(example => example === ME);
  const name = nameKey(isLogin ? typed.replace(/^@/, '') : typed);
  const same = [typed, name];
  const taken = [...earlier.map(nameKey), ...same];
  // Half of a shortcode is found only in the name as it is written.
  const fitting = known.filter(
    ({ value, folded }) =>
      (folded.includes(name) || fold(value).includes(typed)) &&
      !taken.includes(folded),
  );
  const leads = ({ folded }: Counted) =>
    same.some(text => folded.startsWith(text));
  const suggestions = [
    ...fitting.filter(leads),
    ...fitting.filter(value => !leads(value)),
  ]
    .slice(0, MOST_SUGGESTIONS)
    .map(({ value, count }) => ({
      label: value,
      count,
      ...replace(
        query,
        token,
        `${printTerm({ ...term, values: [...earlier, value] })} `,
      ),
    }));
  const isWhole = known.some(({ folded }) => same.includes(folded));
  const isHalf = name === '' || (suggestions.length > 0 && !isWhole);
  return { suggestions, earlier, isHalf };
}

/** What could follow at the caret: keys for a word, values for a key. */
export function complete(
  query: string,
  caret: number,
  valuesOf: (key: Key) => readonly Counted[],
): Completion {
  const tokens = tokenize(query);
  const token = tokens.find(({ start, end }) => start < caret && caret <= end);
  const term = typeof token?.piece === 'object' ? token.piece : null;
  // Brackets hold the term's place, or its `NOT` or `OR` would pass to a neighbour.
  const withInstead = (terms: Term[]) =>
    termsOf(
      tokens.flatMap((other): Piece[] =>
        other === token ? ['(', ...terms, ')'] : [other.piece],
      ),
    );
  if (token && term?.key) {
    const { suggestions, earlier, isHalf } = valueSuggestions(
      query,
      token,
      term,
      valuesOf(term.key),
    );
    const rest = earlier.length ? [{ ...term, values: earlier }] : [];
    return {
      suggestions,
      completing: true,
      settled: isHalf ? withInstead(rest) : null,
    };
  }
  const span = token ?? { start: caret, end: caret };
  const [, sign, typed = ''] =
    /^(-?)([^]*)$/.exec(fold(query.slice(span.start, span.end))) ?? [];
  const suggestions = KEYS.filter(key => key.startsWith(typed)).map(key => ({
    label: `${sign}${key}:`,
    count: null,
    ...replace(query, span, `${sign}${key}:`),
  }));
  return {
    suggestions,
    completing: !!token,
    settled: term && suggestions.length ? withInstead([]) : null,
  };
}

/** Where the caret stands after an edit: before the part that both texts end with. */
export function caretAfterEdit(before: string, after: string): number {
  let [old, caret] = [before.length, after.length];
  // An edit at the end can repeat the last letter.
  if (after.startsWith(before) || before.startsWith(after)) {
    return caret;
  }
  while (old > 0 && caret > 0 && before[old - 1] === after[caret - 1]) {
    old--;
    caret--;
  }
  return caret;
}
