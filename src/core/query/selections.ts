import { implies, type Clause } from './clauses';
import type { Entry } from './entry';
import { sameSort, type Order } from './order';
import type { Sort } from './sorts';

interface Selection {
  clauses: readonly Clause[];
  sort: Sort;
  entries: readonly Entry[];
}

/** Enough to backspace through a word or two. */
const KEPT = 16;

export const passing = (
  entries: readonly Entry[],
  clauses: readonly Clause[],
) => clauses.reduce((left, { test }) => left.filter(test), entries);

/** Remembers recent results, so that a query starts from the smallest one that holds all of its matches. */
export class Selections {
  private recent: Selection[] = [];
  private readonly order: Order;

  constructor(order: Order) {
    this.order = order;
  }

  clear() {
    this.recent = [];
  }

  select(clauses: readonly Clause[], sort: Sort): readonly Entry[] {
    if (clauses.length === 0) {
      return this.order.all(sort);
    }
    const source = this.smallestHolding(clauses, sort);
    const untested = clauses.filter(
      ({ id }) => !source?.clauses.some(tested => tested.id === id),
    );
    let entries = passing(source?.entries ?? this.order.all(sort), untested);
    if (source && !sameSort(source.sort, sort)) {
      entries = this.order.arrange(entries, sort);
    }
    if (entries !== source?.entries) {
      this.recent = [{ clauses, sort, entries }, ...this.recent].slice(0, KEPT);
    }
    return entries;
  }

  private smallestHolding(clauses: readonly Clause[], sort: Sort) {
    const cost = (selection: Selection) =>
      selection.entries.length * (sameSort(selection.sort, sort) ? 1 : 2);
    return this.recent
      .filter(selection =>
        selection.clauses.every(broad =>
          clauses.some(narrow => implies(narrow, broad)),
        ),
      )
      .sort(
        (a, b) => cost(a) - cost(b) || b.clauses.length - a.clauses.length,
      )[0];
  }
}
