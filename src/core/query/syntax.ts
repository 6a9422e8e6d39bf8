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
}

export type Term = Qualifier | Word;

export interface Token {
  term: Term;
  start: number;
  end: number;
}

// Phones curl quotes, and Chinese keyboards type wide colons and commas.
const QUOTES = '"“”„';
const QUOTED = `[${QUOTES}](?:\\\\[\\\\${QUOTES}]|[^${QUOTES}])*[${QUOTES}]?`;
const VALUE = `${QUOTED}|[^\\s,，]+`;
const TERM = new RegExp(
  `(-?)(?:(${KEYS.join('|')})[:：]((?:${VALUE}|[,，])*)|(${QUOTED})|(\\S+))`,
  'gi',
);
const VALUES = new RegExp(VALUE, 'g');
const OPENS_QUOTE = new RegExp(`^[${QUOTES}]`);
const QUOTING = new RegExp(`\\\\([\\\\${QUOTES}])|[${QUOTES}]`, 'g');
const NEEDS_ESCAPE = new RegExp(`[\\\\${QUOTES}]`, 'g');
const NEEDS_QUOTES = new RegExp(`[\\s,，${QUOTES}]`);

const unquote = (text: string) =>
  OPENS_QUOTE.test(text) ? text.replace(QUOTING, '$1') : text;

const quote = (text: string) => `"${text.replace(NEEDS_ESCAPE, '\\$&')}"`;

function termOf([, minus, name, values, phrase, word]: RegExpMatchArray): Term {
  const negated = minus === '-';
  const key = KEYS.find(known => known === name?.toLowerCase());
  if (key) {
    const written = values?.match(VALUES) ?? [];
    return { key, negated, values: written.map(unquote).filter(Boolean) };
  }
  return {
    key: null,
    negated,
    text: word ?? unquote(phrase ?? ''),
    quoted: word === undefined,
  };
}

/** Every text has a reading: an open quote runs to the end, and an unknown key is a word. */
export const tokenize = (text: string): Token[] =>
  Array.from(text.matchAll(TERM), match => ({
    term: termOf(match),
    start: match.index,
    end: match.index + match[0].length,
  }));

export const parse = (text: string) => tokenize(text).map(({ term }) => term);

const printValue = (value: string) =>
  NEEDS_QUOTES.test(value) ? quote(value) : value;

export function printTerm(term: Term): string {
  const sign = term.negated ? '-' : '';
  if (term.key) {
    return `${sign}${term.key}:${term.values.map(printValue).join(',')}`;
  }
  return sign + (term.quoted ? quote(term.text) : term.text);
}

/** Ends in a space, so that whatever is typed next is a new term. */
export const print = (terms: readonly Term[]) =>
  terms.map(term => `${printTerm(term)} `).join('');
