import { fold } from './fold';
import {
  KEYS,
  printTerm,
  type Key,
  type Qualifier,
  type Token,
} from './syntax';
import type { Counted } from './tally';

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
  settled: Token['term'][] | null;
}

const MOST_SUGGESTIONS = 12;

function replace(
  query: string,
  { start, end }: Omit<Token, 'term'>,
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
  const startsValue = /[:：,，]["“”„]?$/.test(
    query.slice(token.start, token.end),
  );
  const earlier = startsValue ? term.values : term.values.slice(0, -1);
  const typed = startsValue ? '' : fold(term.values[earlier.length] ?? '');
  const taken = [...earlier.map(fold), typed];
  const fitting = known.filter(
    ({ folded }) => folded.includes(typed) && !taken.includes(folded),
  );
  const suggestions = [
    ...fitting.filter(({ folded }) => folded.startsWith(typed)),
    ...fitting.filter(({ folded }) => !folded.startsWith(typed)),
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
  const isWhole = known.some(({ folded }) => folded === typed);
  const isHalf = typed === '' || (suggestions.length > 0 && !isWhole);
  return { suggestions, earlier, isHalf };
}

/** What could follow at the caret: keys for a word, values for a key. */
export function complete(
  query: string,
  tokens: readonly Token[],
  caret: number,
  valuesOf: (key: Key) => readonly Counted[],
): Completion {
  const token = tokens.find(({ start, end }) => start < caret && caret <= end);
  const term = token?.term;
  const others = tokens
    .filter(other => other !== token)
    .map(other => other.term);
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
      settled: isHalf ? [...others, ...rest] : null,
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
    settled: token && suggestions.length ? others : null,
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
