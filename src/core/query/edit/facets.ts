import { subjectOf } from '../filter/keys';
import { nameKey } from '../fold';
import { parse } from '../parse';
import { print, type Qualifier } from '../parse/syntax';

export const FACETS = ['repo', 'label', 'author', 'state'] as const;
export type Facet = (typeof FACETS)[number];

export type MatchMode = 'any' | 'all' | 'none';

/** What a query says about one facet. */
export interface FacetChoice {
  mode: MatchMode;
  values: string[];
  /** Values that are ruled out besides, as in `label:bug -label:stale`. */
  excluded: string[];
}

export const hasValue = (values: readonly string[], value: string) =>
  values.map(nameKey).includes(nameKey(value));

export const without = (
  values: readonly string[],
  dropped: readonly string[],
) => values.filter(value => !hasValue(dropped, value));

export const distinct = (values: readonly string[]) => [
  ...new Map(values.map(value => [nameKey(value), value])).values(),
];

/** Parts a query into the terms that a facet's picker stands for, and the rest. */
function split(query: string, facet: Facet) {
  const all = parse(query);
  const about = all.filter(
    (term): term is Qualifier => !!term.key && subjectOf(term) === facet,
  );
  // `label:bug,docs label:ui` is neither "any" nor "all", so the picker takes one list.
  const list =
    facet === 'label' &&
    about.filter(term => !term.negated && term.values.length > 1).pop();
  const own = about.filter(term => !list || term === list || term.negated);
  return { own, rest: all.filter(term => !own.some(one => one === term)) };
}

/** The terms that a facet's picker leaves alone. */
export const termsBeside = (query: string, facet: Facet) =>
  split(query, facet).rest;

export function readChoice(query: string, facet: Facet): FacetChoice {
  const terms = split(query, facet).own.filter(term => term.values.length > 0);
  const valuesOf = (some: Qualifier[]) =>
    distinct(some.flatMap(term => term.values));
  const wanted = terms.filter(term => !term.negated);
  const excluded = valuesOf(terms.filter(term => term.negated));
  if (wanted.length === 0 && excluded.length > 0) {
    return { mode: 'none', values: excluded, excluded: [] };
  }
  const mode = wanted.length > 1 && facet === 'label' ? 'all' : 'any';
  return { mode, values: valuesOf(wanted), excluded };
}

/** Rewrites the terms that `readChoice` read, and keeps the rest of the query. */
export function writeChoice(
  query: string,
  key: Facet,
  { mode, values, excluded }: FacetChoice,
): string {
  const wanted = { any: [values], all: values.map(value => [value]), none: [] }[
    mode
  ];
  const unwanted = [
    ...without(excluded, values),
    ...(mode === 'none' ? values : []),
  ];
  const terms = [
    ...wanted.map(some => ({ key, negated: false, values: some })),
    { key, negated: true, values: unwanted },
  ];
  return print([
    ...split(query, key).rest,
    ...terms.filter(term => term.values.length),
  ]);
}

/** A value that was ruled out becomes a chosen one. */
export const toggleValue = (
  { mode, values, excluded }: FacetChoice,
  value: string,
): FacetChoice => ({
  mode,
  values: hasValue(values, value)
    ? without(values, [value])
    : [...values, value],
  excluded: without(excluded, [value]),
});
