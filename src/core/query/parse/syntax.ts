/** In the order that they are suggested. */
export const KEYS = [
  'is',
  'repo',
  'label',
  'author',
  'assignee',
  'review',
  'turn',
  'state',
  'status',
  'section',
  'org',
  'server',
  'milestone',
  'involves',
  'mentions',
  'commenter',
  'reviewed-by',
  'review-requested',
  'user-review-requested',
  'team-review-requested',
  'draft',
  'base',
  'head',
  'size',
  'reason',
  'no',
  'has',
  'created',
  'updated',
  'closed',
  'merged',
  'comments',
  'archived',
  'team',
  'type',
  'user',
  'in',
  'sort',
] as const;
export type QueryKey = (typeof KEYS)[number];

/** `label:bug,docs`. Any one of the values will do. */
export interface Qualifier {
  key: QueryKey;
  negated: boolean;
  values: string[];
}

export interface WordTerm {
  key: null;
  negated: boolean;
  text: string;
  /** A quoted word is only ever text, whatever it looks like. */
  quoted: boolean;
}

/** Terms in brackets, or with `OR` between them. */
export interface Compound {
  key: null;
  negated: boolean;
  join: 'AND' | 'OR';
  terms: Term[];
}

export type Term = Qualifier | WordTerm | Compound;

export const isWord = (term: Term) => 'text' in term;
export const isCompound = (term: Term) => 'terms' in term;

/** The qualifiers at any depth, each negated if its brackets make it so. */
export const qualifiersIn = (terms: readonly Term[]): Qualifier[] =>
  terms.flatMap(term => {
    if (!isCompound(term)) return term.key ? term : [];
    return qualifiersIn(term.terms).map(inner => ({
      ...inner,
      negated: inner.negated !== term.negated,
    }));
  });

/** Replaces each qualifier, at any depth, with what `change` gives. */
export const mapQualifiers = (
  terms: readonly Term[],
  change: (term: Qualifier) => Qualifier | [],
): Term[] =>
  terms.flatMap((term): Term | [] => {
    if (!isCompound(term)) return term.key ? change(term) : term;
    return { ...term, terms: mapQualifiers(term.terms, change) };
  });

// Phones curl quotes, and Chinese keyboards have punctuation of their own.
export const QUOTES = '"“”„＂';
export const APOSTROPHES = "'‘’＇";
export const CORNERS = '「『';
export const COMMAS = ',，、';
export const OPENS = '(（';
export const CLOSES = ')）';

const NEEDS_ESCAPE = new RegExp(`[\\\\${QUOTES}]`, 'g');
const NEEDS_QUOTES = new RegExp(
  `^[:/${APOSTROPHES}${CORNERS}]|[{\\s${COMMAS}${QUOTES}${OPENS}${CLOSES}]`,
);

const quote = (text: string) => `"${text.replace(NEEDS_ESCAPE, '\\$&')}"`;

export const printValues = (values: readonly string[]) =>
  values.map(value => (NEEDS_QUOTES.test(value) ? quote(value) : value)).join();

function printCompound({ negated, join, terms }: Compound) {
  // Between plain words in brackets, a number would be read as text.
  const isSpelt = join === 'OR' || terms.every(isWord);
  const inside = terms.map(printTerm).join(isSpelt ? ` ${join} ` : ' ');
  const isBare = terms.length === 1 || (join === 'OR' && !negated);
  return (negated ? 'NOT ' : '') + (isBare ? inside : `( ${inside} )`);
}

export function printTerm(term: Term): string {
  if (isCompound(term)) {
    return printCompound(term);
  }
  const sign = term.negated ? '-' : '';
  if (term.key) {
    return `${sign}${term.key}:${printValues(term.values)}`;
  }
  return sign + (term.quoted ? quote(term.text) : term.text);
}

/** Ends in a space, so that whatever is typed next is a new term. */
export const print = (terms: readonly Term[]) =>
  terms.map(term => `${printTerm(term)} `).join('');
