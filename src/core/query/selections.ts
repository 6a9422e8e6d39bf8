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

const allOf = (clauses: readonly Clause[]) =>
  clauses
    .map(({ test }) => test)
    .reduce((earlier, test) => entry => earlier(entry) && test(entry));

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
      const left = this.narrow(source, untested);
      const groups = isSorted
        ? left
        : mapGroups(left, this.order.sorter(layout, rowCount(left)));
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

  private narrow(
    { groups, titles, rows }: Selection,
    clauses: readonly Clause[],
  ) {
    const needle = clauses.find(clause => clause.needle)?.needle;
    if (titles && needle) {
      const rest = clauses.filter(clause => clause.needle !== needle);
      return mapGroups(groups, entries =>
        passing(titles.get(entries)!.holding(needle), rest),
      );
    }
    if (clauses.length === 0) {
      return groups;
    }
    const passes = this.order.readAhead(rows, allOf(clauses));
    return mapGroups(groups, entries => entries.filter(passes));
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
    const groups = groupBy(this.order, layout);
    return { clauses: [], layout, groups, rows: rowCount(groups) };
  }
}
