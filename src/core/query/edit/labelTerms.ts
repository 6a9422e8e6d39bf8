import { nameKey } from '../fold';
import { parse } from '../parse';
import { mapQualifiers, print, type Term } from '../parse/syntax';
import { escapeName } from '../wildcards';
import { distinct, hasValue, without } from './facets';

/** Narrows a query to a label, or rules the label out, undoing whatever it said about it before. */
export function withLabel(query: string, name: string, negated: boolean) {
  const value = escapeName(name);
  const kept = parse(query).flatMap((term): Term[] => {
    if (term.key !== 'label') return [term];
    // `label:bug,docs` holds nothing that `label:bug` does not.
    if (!negated && !term.negated && hasValue(term.values, value)) return [];
    const values = without(term.values, [value]);
    return values.length ? [{ ...term, values }] : [];
  });
  return print([...kept, { key: 'label', negated, values: [value] }]);
}

/** Puts other labels wherever a query names one. A query that does not name it stays as it was typed. */
export function replaceLabel(query: string, name: string, others: string[]) {
  const terms = parse(query);
  const replace = (value: string) =>
    nameKey(value) === nameKey(escapeName(name))
      ? others.map(escapeName)
      : value;
  const next = print(
    mapQualifiers(terms, term =>
      term.key === 'label' && hasValue(term.values, escapeName(name))
        ? { ...term, values: distinct(term.values.flatMap(replace)) }
        : term,
    ),
  );
  return next === print(terms) ? query : next.trimEnd();
}
