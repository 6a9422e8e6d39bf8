export const KEYS = [
  'is',
  'repo',
  'label',
  'author',
  'assignee',
  'state',
  'status',
  'section',
  'org',
  'server',
  'milestone',
  'base',
  'no',
  'created',
  'updated',
  'comments',
  'in',
] as const;
export type Key = (typeof KEYS)[number];

/** `label:bug,docs`. Any one of the values will do. */
export interface Qualifier {
  key: Key;
  negated: boolean;
  values: string[];
}

export interface Word {
  key: null;
  negated: boolean;
  text: string;
  /** A quoted word is only ever text, whatever it looks like. */
  quoted: boolean;
  /** Set if the text is an `OR` or `NOT` expression that no term can say. */
  tangled?: true;
}

export type Term = Qualifier | Word;

// Phones curl quotes, and Chinese keyboards have punctuation of their own.
export const QUOTES = '"“”„＂';
export const APOSTROPHES = "'‘’＇";
export const CORNERS = '「『';
export const COMMAS = ',，、';
export const OPENS = '(（';
export const CLOSES = ')）';

const NEEDS_ESCAPE = new RegExp(`[\\\\${QUOTES}]`, 'g');
const NEEDS_QUOTES = new RegExp(
  `^[${APOSTROPHES}${CORNERS}]|[\\s${COMMAS}${QUOTES}${OPENS}${CLOSES}]`,
);

const quote = (text: string) => `"${text.replace(NEEDS_ESCAPE, '\\$&')}"`;

export const printValues = (values: readonly string[]) =>
  values.map(value => (NEEDS_QUOTES.test(value) ? quote(value) : value)).join();

export function printTerm(term: Term): string {
  const sign = term.negated ? '-' : '';
  if (term.key) {
    return `${sign}${term.key}:${printValues(term.values)}`;
  }
  return sign + (term.quoted ? quote(term.text) : term.text);
}

/** Ends in a space, so that whatever is typed next is a new term. */
export const print = (terms: readonly Term[]) =>
  terms.map(term => `${printTerm(term)} `).join('');
