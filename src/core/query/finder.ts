import type { Item, Section } from '../model/item';
import { SORT_FIELDS, type Layout } from '../model/settings/views';
import { planOf, sectionClauses, type Fault, type Plan } from './clauses';
import { sumUnread, titleOf, type Entry } from './entry';
import { holds } from './fold';
import { mapGroups, type Group } from './groups';
import { memoize } from 'es-toolkit/function';
import { Order } from './order';
import { parse } from './parse';
import { passing, Selections } from './selections';
import { eachInSlices, type Slices } from './slices';
import { sortedBy } from './sorts';
import { complete, type Offer } from './suggestions';
import type { Key, Term } from './syntax';
import { tally } from './tally';
import { TextSearch, type Reading } from './textSearch';

/** What a query runs against. */
export interface Scope {
  items: readonly Item[];
  hiddenSections: readonly Section[];
  now: number;
  /** Comments are not synced, so none is read. */
  commentsOff?: boolean;
}

export interface Found extends Offer {
  groups: readonly Group[];
  /** Set while stored text is still to be read, and so more may match. */
  reading: Reading | null;
  /** Whether the query narrows the list at all. */
  filtered: boolean;
  faults: Fault[];
}

const KEPT_SEARCHES = 32;

/** Runs queries on one tab's items. All that it holds is a cache. */
export class Finder {
  private readonly order = new Order();
  private readonly searches = new Map<string, TextSearch>();
  private commentsOff = false;
  /** Lasts until an item changes. */
  private derived = this.derive();

  /** `caret` is set while the user types. A half-typed term then never empties the list or counts as a fault. */
  find(
    scope: Scope,
    query: string,
    layout: Layout,
    caret: number | null = null,
  ): Found {
    this.enter(scope);
    const typed = this.run(scope, parse(query), layout);
    if (caret === null) {
      return { ...typed, suggestions: [], completing: false };
    }
    const { settled, ...offer } = complete(query, caret, this.derived.valuesOf);
    const isBlank = typed.groups.length === 0 && !typed.reading;
    // A fault that stays without the half-typed term is another term's.
    const fallsBack =
      settled &&
      (isBlank ||
        this.plan(scope, settled).faults.length < typed.faults.length);
    return {
      ...(fallsBack ? this.run(scope, settled, layout) : typed),
      ...offer,
    };
  }

  /** The matches of some terms, in no set order. */
  match(scope: Scope, terms: readonly Term[]) {
    this.enter(scope);
    return this.matchAmong(this.order.entries, scope, terms);
  }

  /** The unread comments in each view. */
  countUnread(scope: Scope, views: readonly { query: string }[]) {
    this.enter(scope);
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
  *prepareTyping(scope: Scope, layout: Layout): Slices {
    this.enter(scope);
    const { selections } = this.derived;
    // Kept sorted from here on, so that a changed item is only moved.
    this.order.all(layout);
    yield;
    const whole = selections.select(this.plan(scope, []).clauses, layout);
    yield* eachInSlices(this.order.entries, titleOf);
    yield* selections.indexTitles(whole);
  }

  /** Likewise for each sort that is one tap away. */
  *prepareSorting(scope: Scope, query: string, layout: Layout): Slices {
    this.enter(scope);
    this.find(scope, query, { ...layout, ascending: !layout.ascending });
    for (const field of SORT_FIELDS) {
      yield* this.order.keysOf(field);
      yield;
      this.find(scope, query, sortedBy(layout, field));
    }
  }

  private derive() {
    const { order } = this;
    return {
      selections: new Selections(order),
      unread: null as readonly Entry[] | null,
      valuesOf: memoize((key: Key) => tally(order.entries, key)),
      someTitleHas: memoize((text: string) =>
        order.entries.some(entry => holds(titleOf(entry), text)),
      ),
    };
  }

  private enter({ items, commentsOff = false }: Scope) {
    if (commentsOff !== this.commentsOff) {
      this.commentsOff = commentsOff;
      this.searches.clear();
    }
    if (this.order.update(items)) {
      this.derived = this.derive();
    }
  }

  private plan(
    { now, hiddenSections, commentsOff }: Scope,
    terms: readonly Term[],
  ) {
    const plan = planOf(terms, {
      now,
      commentsOff,
      someTitleHas: this.derived.someTitleHas,
    });
    return {
      ...plan,
      filtered: plan.clauses.length > 0 || plan.deep !== null,
      clauses: [...sectionClauses(hiddenSections, terms), ...plan.clauses],
    };
  }

  private run(scope: Scope, terms: readonly Term[], layout: Layout) {
    const { clauses, deep, faults, filtered } = this.plan(scope, terms);
    const candidates = this.derived.selections.select(clauses, layout).groups;
    const round = deep && this.searchFor(deep).round();
    const groups = round ? mapGroups(candidates, round.known) : candidates;
    return { groups, reading: round?.reading() ?? null, faults, filtered };
  }

  private matchAmong(
    among: readonly Entry[],
    scope: Scope,
    terms: readonly Term[],
  ) {
    const { clauses, deep } = this.plan(scope, terms);
    const candidates = passing(among, clauses);
    const round = deep && this.searchFor(deep).round();
    const entries = round?.known(candidates) ?? candidates;
    return { entries, reading: round?.reading() ?? null };
  }

  private searchFor(deep: NonNullable<Plan['deep']>) {
    const id = JSON.stringify(deep);
    const search = this.searches.get(id) ?? new TextSearch(deep);
    // A Map keeps the order of insertion, so its first key is the least recently used.
    this.searches.delete(id);
    this.searches.set(id, search);
    if (this.searches.size > KEPT_SEARCHES) {
      const [oldest = id] = this.searches.keys();
      this.searches.delete(oldest);
    }
    return search;
  }
}
