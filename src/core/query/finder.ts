import type { Item, Section } from '../model/item';
import { SORT_FIELDS } from '../model/settings/views';
import { planOf, sectionClauses, type Fault, type Plan } from './clauses';
import { sumUnread, titleOf, type Entry } from './entry';
import { memo } from './memo';
import { Order } from './order';
import { passing, Selections } from './selections';
import { eachInSlices, type Slices } from './slices';
import type { Sort } from './sorts';
import { complete, type Suggestion } from './suggestions';
import { parse, tokenize, type Key, type Term } from './syntax';
import { tally } from './tally';
import { TextSearch, type Reading } from './textSearch';

/** What a query runs against. */
export interface Scope {
  items: readonly Item[];
  hiddenSections: readonly Section[];
  now: number;
}

export interface Matches {
  entries: readonly Entry[];
  /** Set while stored text is still to be read, and so more may match. */
  reading: Reading | null;
}

export interface Found extends Matches {
  /** Whether the query narrows the list at all. */
  filtered: boolean;
  faults: Fault[];
  suggestions: Suggestion[];
  /** Whether the suggestions finish a term, rather than offer to start one. */
  completing: boolean;
}

const KEPT_SEARCHES = 32;

/** Runs queries on one tab's items. All that it holds is a cache: equal calls give equal results. */
export class Finder {
  private readonly order = new Order();
  private readonly selections = new Selections(this.order);
  private readonly searches = new Map<string, TextSearch>();
  private derived = this.derive();

  /** `caret` is set while the user types. A half-typed term then never empties the list or counts as a fault. */
  find(
    scope: Scope,
    query: string,
    sort: Sort,
    caret: number | null = null,
  ): Found {
    this.enter(scope.items);
    const tokens = tokenize(query);
    const typed = this.run(
      scope,
      tokens.map(({ term }) => term),
      sort,
    );
    if (caret === null) {
      return { ...typed, suggestions: [], completing: false };
    }
    const { settled, ...offer } = complete(
      query,
      tokens,
      caret,
      this.derived.valuesOf,
    );
    if (!settled) {
      return { ...typed, ...offer };
    }
    const isBlank = typed.entries.length === 0 && !typed.reading;
    const shown =
      isBlank || typed.faults.length ? this.run(scope, settled, sort) : typed;
    return { ...shown, ...offer };
  }

  /** The matches of some terms, in no set order. */
  match(scope: Scope, terms: readonly Term[]): Matches {
    this.enter(scope.items);
    return this.matchAmong(this.order.entries, scope, terms);
  }

  /** The unread comments in each view. */
  countUnread(scope: Scope, views: readonly { query: string }[]) {
    this.enter(scope.items);
    const unread = (this.derived.unread ??= this.order.entries.filter(
      entry => entry.unread,
    ));
    const matches = views.map(({ query }) =>
      this.matchAmong(unread, scope, parse(query)),
    );
    return {
      counts: matches.map(({ entries }) => sumUnread(entries)),
      reading: matches.find(({ reading }) => reading)?.reading ?? null,
    };
  }

  /** Does ahead of time what the first keystroke would have to. */
  *prepareTyping(items: Scope['items']): Slices {
    this.enter(items);
    yield* eachInSlices(this.order.entries, titleOf);
  }

  /** Likewise for a change of sort. */
  *prepareSorting(items: Scope['items']): Slices {
    this.enter(items);
    for (const field of SORT_FIELDS) {
      yield* this.order.keysOf(field);
    }
  }

  private derive() {
    const { order } = this;
    return {
      unread: null as readonly Entry[] | null,
      valuesOf: memo((key: Key) => tally(order.entries, key)),
      someTitleHas: memo((text: string) =>
        order.entries.some(entry => titleOf(entry).includes(text)),
      ),
    };
  }

  private enter(items: Scope['items']) {
    if (this.order.update(items)) {
      this.selections.clear();
      this.derived = this.derive();
    }
  }

  private plan({ now, hiddenSections }: Scope, terms: readonly Term[]) {
    const plan = planOf(terms, {
      now,
      someTitleHas: this.derived.someTitleHas,
    });
    return {
      ...plan,
      filtered: plan.clauses.length > 0 || plan.deep !== null,
      clauses: [...sectionClauses(hiddenSections, terms), ...plan.clauses],
    };
  }

  private run(scope: Scope, terms: readonly Term[], sort: Sort) {
    const { clauses, deep, faults, filtered } = this.plan(scope, terms);
    const candidates = this.selections.select(clauses, sort);
    return { ...this.search(candidates, deep), faults, filtered };
  }

  private matchAmong(
    entries: readonly Entry[],
    scope: Scope,
    terms: readonly Term[],
  ) {
    const { clauses, deep } = this.plan(scope, terms);
    return this.search(passing(entries, clauses), deep);
  }

  private search(entries: readonly Entry[], deep: Plan['deep']): Matches {
    if (!deep) {
      return { entries, reading: null };
    }
    const id = JSON.stringify(deep);
    const search = this.searches.get(id) ?? new TextSearch(deep);
    // A Map keeps the order of insertion, so its first key is the least recently used.
    this.searches.delete(id);
    this.searches.set(id, search);
    if (this.searches.size > KEPT_SEARCHES) {
      const [oldest = id] = this.searches.keys();
      this.searches.delete(oldest);
    }
    return search.among(entries);
  }
}
