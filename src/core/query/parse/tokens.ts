import { fold, INVISIBLE } from '../fold';
import { GITHUB_KEYS } from './strayKeys';
import {
  APOSTROPHES,
  CLOSES,
  COMMAS,
  CORNERS,
  KEYS,
  OPENS,
  printValues,
  QUOTES,
  type Qualifier,
  type WordTerm,
} from './syntax';

const OPERATORS = ['AND', 'OR', 'NOT'] as const;

export type Piece =
  Qualifier | WordTerm | (typeof OPERATORS)[number] | '(' | ')';

export interface QueryToken {
  piece: Piece;
  start: number;
  end: number;
  /** Whether it ends where a value would start, as `label:` and `label:bug,"` do. */
  awaitsValue?: boolean;
}

const TO_FULL_WIDTH = 0xfee0;

const inAnyCaseOrWidth = (names: readonly string[]) =>
  names.join('|').replace(/[a-z]/g, letter => {
    const both =
      letter + String.fromCharCode(letter.charCodeAt(0) + TO_FULL_WIDTH);
    return `[${both}${both.toUpperCase()}]`;
  });

const MINUS = '[-－–—−]';
const COMMA = `[${COMMAS}]`;
const HASH = '[#＃]';
const DIGITS = '[0-9０-９]+';
// `type::of` and `head://` are text, but the name in `label::bug:` starts with an emoji.
const KEY = `(?:${inAnyCaseOrWidth(['label', 'milestone'])}|(?:${inAnyCaseOrWidth([...KEYS, ...GITHUB_KEYS])})(?!.[:/]))[:：]`;
const UNBRACKETED = `[^\\s${OPENS}${CLOSES}]`;
const BRACKETED = `[${OPENS}]${UNBRACKETED}*[${CLOSES}]`;
// Not the bracket of a word such as `(beta)`.
const OPEN = `[${OPENS}](?:(?=[${OPENS}]*${MINUS}?(?:${KEY}|[${QUOTES}]))|(?!(?:${BRACKETED}|${UNBRACKETED})*[${CLOSES}]))`;
const DOUBLE_QUOTED = `[${QUOTES}](?:\\\\[\\\\${QUOTES}]|[^${QUOTES}])*[${QUOTES}]?`;
const QUOTED = `${DOUBLE_QUOTED}|[${CORNERS}][^」』]*[」』]?`;
// An apostrophe inside a word closes nothing.
const SINGLE_QUOTED = `[${APOSTROPHES}](?:[^${APOSTROPHES}]|[${APOSTROPHES}](?=[^\\s${COMMAS}${CLOSES}]))*`;

// As gh-dash writes a date: `>={{ nowModify "-2w" }}`.
const TEMPLATED = '(?:[<>=.*]*\\{\\{[^{}]*\\}\\})+[-.*@\\w]*';

/** `closes` holds the brackets that end a term, which is none outside a group. */
function grammar(closes: string) {
  const end = `(?![^\\s${closes}])`;
  const upTo = (stops: string) =>
    `(?:${closes && `${BRACKETED}|`}[^\\s${stops}${closes}])+`;
  const operator = `(?:${OPERATORS.join('|')})(?:${end}|(?=${OPEN}))`;
  const value = `${QUOTED}|${SINGLE_QUOTED}[${APOSTROPHES}]?|${TEMPLATED}|${upTo(COMMAS)}`;
  // A list goes on past a space after its comma, unless a term of another kind starts there.
  const comma = `\\s*${COMMA}(?:\\s+(?![\\s${OPENS}${closes}]|$|${HASH}|${MINUS}|${KEY}|${operator}))?`;
  const phrase = `${QUOTED}|${SINGLE_QUOTED}[${APOSTROPHES}](?![^\\s${COMMAS}${CLOSES}])`;
  const numbers = `${HASH}${DIGITS}(?:${COMMA}\\s*${HASH}?${DIGITS})+${COMMA}?${end}`;
  return {
    token: new RegExp(
      `(${operator}|${MINUS}(?=${OPEN}))|(${OPEN})|([${closes}])|` +
        `(${MINUS}?)(?:(${KEY})((?:${value}|${comma})*)|(${phrase})|(${numbers}|${upTo('')}))`,
      'g',
    ),
    values: new RegExp(value, 'g'),
  };
}

const [OUTSIDE, INSIDE] = [grammar(''), grammar(CLOSES)];
const QUOTING = new RegExp(`\\\\([\\\\${QUOTES}])|[${QUOTES}]`, 'g');
const OTHER_QUOTING = new RegExp(
  `^[${APOSTROPHES}]([^]*?)[${APOSTROPHES}]?$|^[${CORNERS}]([^」』]*).?$`,
);
/** Words that would join their neighbours if they were printed bare. */
const CLINGS = new RegExp(`^[${APOSTROPHES}${COMMAS}]`);

const unquote = (text: string) =>
  QUOTES.includes(text.charAt(0))
    ? text.replace(QUOTING, '$1')
    : text.replace(OTHER_QUOTING, '$1$2');

function read(
  match: RegExpExecArray,
  valuePattern: RegExp,
): Pick<QueryToken, 'piece' | 'awaitsValue'> {
  const [, operator, open, close, minus, name, list = '', phrase, word = ''] =
    match;
  if (operator) {
    return { piece: OPERATORS.find(known => known === operator) ?? 'NOT' };
  }
  if (open || close) {
    return { piece: open ? '(' : ')' };
  }
  const negated = !!minus;
  if (!name) {
    const text = phrase ? unquote(phrase) : word;
    const quoted = !!phrase || CLINGS.test(word);
    return { piece: { key: null, negated, text, quoted } };
  }
  const written = list.match(valuePattern) ?? [];
  const values = written.map(unquote).filter(Boolean);
  const key = KEYS.find(known => `${known}:` === fold(name));
  const last = written[written.length - 1] ?? '';
  return {
    piece: key
      ? { key, negated, values }
      : { key: null, negated, text: name + printValues(values), quoted: false },
    awaitsValue: !unquote(last) || !list.endsWith(last),
  };
}

/** No text is refused: an open quote runs to the end, and an unknown key is a word. */
export function tokenize(typed: string): QueryToken[] {
  const text = typed.replace(INVISIBLE, '');
  const removed = Array.from(typed.matchAll(INVISIBLE), ({ index }) => index);
  const placeOf = (at: number) =>
    removed.reduce((place, index) => (index <= place ? place + 1 : place), at);
  const tokens: QueryToken[] = [];
  for (let at = 0, depth = 0; ;) {
    const { token, values } = depth ? INSIDE : OUTSIDE;
    token.lastIndex = at;
    const match = token.exec(text);
    if (!match) {
      return tokens;
    }
    const found = read(match, values);
    at = token.lastIndex;
    depth += Number(found.piece === '(') - Number(found.piece === ')');
    tokens.push({ ...found, start: placeOf(match.index), end: placeOf(at) });
  }
}
