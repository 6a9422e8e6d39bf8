import { fold } from '../fold';
import { referencesOf } from './references';
import { isCompound, type QueryKey, type Term, type WordTerm } from './syntax';
import { tokenize, type Piece } from './tokens';

/** A term or a bracketed group, as the terms that must all hold. */
type Operand = Term[];

function not(terms: Operand): Operand {
  const [only, ...more] = terms;
  if (!only) return [];
  return more.length > 0 || only.negated
    ? [{ key: null, negated: true, join: 'AND', terms }]
    : [{ ...only, negated: true }];
}

function alternativesIn(terms: Operand): Term[] {
  const [only, ...more] = terms;
  if (!only || more.length > 0)
    return [{ key: null, negated: false, join: 'AND', terms }];
  return isCompound(only) && !only.negated ? only.terms : terms;
}

function or(left: Operand, right: Operand): Operand {
  if (left.length === 0 || right.length === 0) return [...left, ...right];
  const terms = [...alternativesIn(left), ...alternativesIn(right)];
  const [a, b, ...more] = terms;
  // As one term, `label:a,b`, a picker can show and change it.
  if (a?.key && a.key === b?.key && !a.negated && !b.negated && !more.length)
    return [{ ...a, values: [...a.values, ...b.values] }];
  return [{ key: null, negated: false, join: 'OR', terms }];
}

const isText = (piece: Piece): piece is WordTerm =>
  typeof piece !== 'string' && !piece.key;

/** In brackets that hold only prose, as a title's `(closes #12)` does, a number is text too. */
function quoteRemark(rest: Piece[]) {
  const inside = rest.slice(0, Math.max(rest.indexOf(')'), 0));
  if (inside.every(isText) && inside.some(word => !referencesOf(word))) {
    inside.forEach((word, at) => {
      if (referencesOf(word)) rest[at] = { ...word, quoted: true };
    });
  }
}

function takeOperand(rest: Piece[]): Operand | null {
  const piece = rest[0];
  if (!piece || piece === ')' || piece === 'AND' || piece === 'OR') return null;
  rest.shift();
  if (piece === 'NOT') {
    const operand = takeOperand(rest);
    return operand && not(operand);
  }
  if (piece !== '(') return [piece];
  quoteRemark(rest);
  return takeGroup(rest);
}

function takeGroup(rest: Piece[]): Operand {
  const operands: Operand[] = [];
  let operator: Piece | undefined;
  while (rest.length > 0 && operator !== ')') {
    const operand = takeOperand(rest);
    const left = operand && operator === 'OR' && operands.pop();
    if (operand) operands.push(left ? or(left, operand) : operand);
    const isOperator = rest[0] === ')' || rest[0] === 'AND' || rest[0] === 'OR';
    operator = isOperator ? rest.shift() : undefined;
  }
  return operands.flat();
}

const lists = (term: Term, key: QueryKey, value: string) =>
  term.key === key && term.values.map(fold).includes(value);

/** GitHub's own list of closed pull requests, `is:pr is:closed`, holds the merged ones too. */
function withMerged(terms: Term[]): Term[] {
  const isFromGitHub = terms.some(
    term => lists(term, 'is', 'pr') || lists(term, 'type', 'pr'),
  );
  if (!isFromGitHub || terms.some(term => lists(term, 'is', 'merged')))
    return terms;
  return terms.map(term =>
    term.key && lists(term, 'is', 'closed')
      ? { ...term, values: [...term.values, 'merged'] }
      : term,
  );
}

/** An operator with nothing to work on yet is ignored. */
export const termsOf = (pieces: readonly Piece[]) =>
  withMerged(takeGroup([...pieces]));

/** The terms of a query, which must all hold. */
export const parse = (text: string) =>
  termsOf(tokenize(text).map(({ piece }) => piece));
