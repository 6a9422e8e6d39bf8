import type { Layout } from '../model/settings/views';
import { implies, type Clause } from './clauses';
import type { Entry } from './entry';
import { groupBy, mapGroups, rowCount, type Group } from './groups';
import type { Order } from './order';
import type { Slices } from './slices';
import { sameSort } from './sorts';
import { TitleIndex } from './titleIndex';

interface Selection {
  clauses: readonly Clause[];
  layout: Layout;
  groups: readonly Group[];
  rows: number;
  /** For each group's entries, once an idle moment has made them. */
  titles?: Map<readonly Entry[], TitleIndex>;
}

/** Enough for the choices in the Sort sheet, and to backspace through a word or two. */
const KEPT = 24;

// The cost of a row, against testing it once.
const SORTING_COST = 4;
const INDEXED_COST = 0.25;

export const passing = (
  entries: readonly Entry[],
  clauses: readonly Clause[],
) => clauses.reduce((left, { test }) => left.filter(test), entries);

const untestedIn = (source: Selection, clauses: readonly Clause[]) =>
  clauses.filter(({ id }) => !source.clauses.some(tested => tested.id === id));

function costOf(source: Selection, clauses: readonly Clause[], layout: Layout) {
  const untested = untestedIn(source, clauses);
  const testing =
    source.titles && untested.some(({ needle }) => needle)
      ? INDEXED_COST
      : Math.sign(untested.length);
  return (
    source.rows *
    (testing + (sameSort(source.layout, layout) ? 0 : SORTING_COST))
  );
}

/** Remembers recent results, so that a query starts from the cheapest one that holds all of its matches. */
export class Selections {
  /** The last used comes first. */
  private recent: Selection[] = [];
  private readonly order: Order;

  constructor(order: Order) {
    this.order = order;
  }

  select(clauses: readonly Clause[], layout: Layout): Selection {
    const source = this.cheapestSource(clauses, layout);
    const untested = untestedIn(source, clauses);
    const isSorted = sameSort(source.layout, layout);
    let result = source;
    if (untested.length > 0 || !isSorted) {
      const needle = untested.find(clause => clause.needle)?.needle;
      const rest = untested.filter(
        clause => !needle || clause.needle !== needle,
      );
      const groups = mapGroups(source.groups, entries => {
        const indexed = needle && source.titles?.get(entries)?.holding(needle);
        const left = indexed
          ? passing(indexed, rest)
          : passing(entries, untested);
        return isSorted ? left : this.order.sort(left, layout);
      });
      result = { clauses, layout, groups, rows: rowCount(groups) };
    }
    this.recent = [...new Set([result, source, ...this.recent])].slice(0, KEPT);
    return result;
  }

  /** Makes words quick to find in one selection. */
  *indexTitles(selection: Selection): Slices {
    if (selection.titles) {
      return;
    }
    const titles: Selection['titles'] = new Map();
    yield;
    selection.groups.forEach(({ entries }) =>
      titles.set(entries, new TitleIndex(entries)),
    );
    this.recent.forEach(other => (other.titles = undefined));
    selection.titles = titles;
  }

  private cheapestSource(
    clauses: readonly Clause[],
    layout: Layout,
  ): Selection {
    const [cheapest] = this.recent
      .filter(
        source =>
          source.layout.grouping === layout.grouping &&
          source.clauses.every(broad =>
            clauses.some(narrow => implies(narrow, broad)),
          ),
      )
      .map(source => ({ source, cost: costOf(source, clauses, layout) }))
      .sort((a, b) => a.cost - b.cost);
    if (cheapest) {
      return cheapest.source;
    }
    const groups = groupBy(this.order.all(layout), layout.grouping);
    return { clauses: [], layout, groups, rows: rowCount(groups) };
  }
}
