import { subjectOf } from './filters';
import type { Entry } from './entry';
import type { Finder, Scope } from './finder';
import { nameKey } from './fold';
import { parse } from './parse';
import { print, type Qualifier, type Term } from './syntax';
import { tally, type Counted } from './tally';

export const FACETS = ['repo', 'label', 'author', 'state'] as const;
export type Facet = (typeof FACETS)[number];

export type MatchMode = 'any' | 'all' | 'none';

/** What a query says about one facet. */
export interface Choice {
  mode: MatchMode;
  values: string[];
  /** Values that are ruled out besides, as in `label:bug -label:stale`. */
  excluded: string[];
}

export interface FacetOption {
  value: string;
  count: number;
  /** A label's, from the first item that has it. */
  color?: string;
}

export const hasValue = (values: readonly string[], value: string) =>
  values.map(nameKey).includes(nameKey(value));

const without = (values: readonly string[], dropped: readonly string[]) =>
  values.filter(value => !hasValue(dropped, value));

const distinct = (values: readonly string[]) => [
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

export function readChoice(query: string, facet: Facet): Choice {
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
  { mode, values, excluded }: Choice,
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
  { mode, values, excluded }: Choice,
  value: string,
): Choice => ({
  mode,
  values: hasValue(values, value)
    ? without(values, [value])
    : [...values, value],
  excluded: without(excluded, [value]),
});

/** Narrows a query to a label, or rules the label out, undoing whatever it said about it before. */
export function withLabel(
  query: string,
  name: string,
  negated: boolean,
): string {
  const kept = parse(query).flatMap((term): Term[] => {
    if (term.key !== 'label') {
      return [term];
    }
    // `label:bug,docs` holds nothing that `label:bug` does not.
    if (!negated && !term.negated && hasValue(term.values, name)) {
      return [];
    }
    const values = without(term.values, [name]);
    return values.length ? [{ ...term, values }] : [];
  });
  return print([...kept, { key: 'label', negated, values: [name] }]);
}

/** Stops once each label has one, which is usually after a few items. */
function colorsOf(labels: readonly Counted[], entries: readonly Entry[]) {
  const lacking = new Set(labels.map(({ value }) => value));
  const colors = new Map<string, string>();
  entries.some(({ item }) => {
    item.labels.forEach(
      ({ name, color }) => lacking.delete(name) && colors.set(name, color),
    );
    return lacking.size === 0;
  });
  return colors;
}

/** A facet's values, the chosen ones on top, each with the items that the rest of the query leaves it. */
export function facetOptions(
  finder: Finder,
  scope: Scope,
  query: string,
  key: Facet,
) {
  const { values, excluded } = readChoice(query, key);
  const first = [...values, ...excluded];
  const rest = split(query, key).rest;
  const { entries, reading } = finder.match(scope, rest);
  const countOf = (value: string) =>
    finder.match(scope, [...rest, { key, negated: false, values: [value] }])
      .entries.length;
  const counted = tally(entries, key);
  const colors = key === 'label' ? colorsOf(counted, entries) : undefined;
  const onTop = new Set(first.map(nameKey));
  const options: FacetOption[] = [
    ...distinct(first).map(value => ({
      value,
      count: null,
      ...counted.find(({ folded }) => folded === nameKey(value)),
    })),
    ...counted.filter(({ folded }) => !onTop.has(folded)),
  ].map(({ value, count }) => ({
    value,
    count: count ?? countOf(value),
    color: colors?.get(value),
  }));
  return { options, reading };
}
