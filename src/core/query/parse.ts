import { referencesOf } from './references';
import { printTerm, type Term, type Word } from './syntax';
import { tokenize, type Piece } from './tokens';

/** A term or a bracketed group: the terms that must all hold, and how it is written. */
interface Part {
  terms: Term[];
  text: string;
}

const tangle = (text: string): Part => ({
  text,
  terms: [{ key: null, negated: false, text, quoted: false, tangled: true }],
});

/** A part's term, if it has one only, and that one can be negated or joined. */
function soleTerm({ terms: [term, ...more] }: Part) {
  const isPlain = term && !term.negated && (term.key || !term.tangled);
  return isPlain && more.length === 0 ? term : null;
}

const isEmpty = ({ terms }: Part) => terms.length === 0;

function not(part: Part): Part {
  if (isEmpty(part)) {
    return part;
  }
  const [term, text] = [soleTerm(part), `NOT ${part.text}`];
  return term ? { text, terms: [{ ...term, negated: true }] } : tangle(text);
}

function or(left: Part, right: Part): Part {
  if (isEmpty(left) || isEmpty(right)) {
    return isEmpty(left) ? right : left;
  }
  const text = `${left.text} OR ${right.text}`;
  const [a, b] = [soleTerm(left), soleTerm(right)];
  if (a?.key && a.key === b?.key) {
    return { text, terms: [{ ...a, values: [...a.values, ...b.values] }] };
  }
  const terms = [...left.terms, ...right.terms];
  // Numbers side by side already mean any of them.
  return terms.every(term => !term.negated && referencesOf(term))
    ? { text, terms }
    : tangle(text);
}

const isWord = (piece: Piece): piece is Word =>
  typeof piece !== 'string' && !piece.key;

/** In brackets that hold only prose, as a title's `(closes #12)` does, a number is text too. */
function quoteRemark(rest: Piece[]) {
  const inside = rest.slice(0, Math.max(rest.indexOf(')'), 0));
  if (inside.every(isWord) && inside.some(word => !referencesOf(word))) {
    inside.forEach((word, at) => {
      if (referencesOf(word)) rest[at] = { ...word, quoted: true };
    });
  }
}

function takePart(rest: Piece[]): Part | null {
  const piece = rest[0];
  if (!piece || piece === ')' || piece === 'AND' || piece === 'OR') {
    return null;
  }
  rest.shift();
  if (piece === 'NOT') {
    const part = takePart(rest);
    return part && not(part);
  }
  if (piece !== '(') {
    return { terms: [piece], text: printTerm(piece) };
  }
  quoteRemark(rest);
  const group = takeGroup(rest);
  return isEmpty(group) ? group : { ...group, text: `( ${group.text} )` };
}

function takeGroup(rest: Piece[]): Part {
  const parts: Part[] = [];
  let operator: Piece | undefined;
  while (rest.length > 0 && operator !== ')') {
    const part = takePart(rest);
    const left = part && operator === 'OR' && parts.pop();
    if (part) {
      parts.push(left ? or(left, part) : part);
    }
    const isOperator = rest[0] === ')' || rest[0] === 'AND' || rest[0] === 'OR';
    operator = isOperator ? rest.shift() : undefined;
  }
  return {
    terms: parts.flatMap(({ terms }) => terms),
    text: parts.flatMap(({ text }) => text || []).join(' '),
  };
}

/** Says GitHub's `AND`, `OR`, `NOT` and brackets in plain terms. An operator with nothing to work on yet is ignored. */
export const termsOf = (pieces: readonly Piece[]) =>
  takeGroup([...pieces]).terms;

export const parse = (text: string) =>
  termsOf(tokenize(text).map(({ piece }) => piece));
