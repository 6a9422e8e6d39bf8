import { memoize } from 'es-toolkit/function';
import type { Item } from '../model/item';
import {
  SORT_FIELDS,
  type Layout,
  type SortField,
} from '../model/settings/views';
import { compareText, fold, naturalKey } from './fold';
import { qualifiersIn, type Term } from './parse/syntax';

export type Sort = Pick<Layout, 'field' | 'ascending'>;

const CI_URGENCY = { success: 1, pending: 2, failure: 3 };
const repoOrder = memoize(naturalKey);

/** An item whose key is null comes last in both directions. */
const SORT_KEYS: Record<SortField, (item: Item) => number | string | null> = {
  updated: item => item.row.updatedAt,
  created: item => item.row.createdAt,
  waiting: ({ waitingSince }) => (waitingSince === null ? null : -waitingSince),
  title: item => naturalKey(item.row.title),
  unread: item => item.unreadCount,
  comments: item => item.row.commentCount,
  size: ({ row: { pull } }) => (pull ? pull.additions + pull.deletions : null),
  number: item => item.row.number,
  repo: item => repoOrder(item.repo.fullName),
  ci: item => (item.ci ? CI_URGENCY[item.ci] : 0),
};

/** Ties go to the newer item, in either direction. */
const compareTies = (a: Item, b: Item) =>
  b.row.createdAt - a.row.createdAt ||
  b.row.number - a.row.number ||
  compareText(a.key, b.key);

const comparing = (ascending: boolean) => (a: Keyed, b: Keyed) => {
  if (a.key === b.key) return compareTies(a.item, b.item);
  if (a.key === null || b.key === null) return a.key === null ? 1 : -1;
  return a.key < b.key === ascending ? -1 : 1;
};

const keyedBy = (field: SortField) => (item: Item) => ({
  item,
  key: SORT_KEYS[field](item),
});
type Keyed = ReturnType<ReturnType<typeof keyedBy>>;

export const sortItems = (items: readonly Item[], { field, ascending }: Sort) =>
  items
    .map(keyedBy(field))
    .sort(comparing(ascending))
    .map(({ item }) => item);

/** Where an item belongs among sorted ones. */
export function placeAmong(
  sorted: readonly Item[],
  item: Item,
  { field, ascending }: Sort,
) {
  const keyed = keyedBy(field);
  const compare = comparing(ascending);
  const placed = keyed(item);
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(keyed(sorted[middle]!), placed) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

const isName = (field: SortField) => field === 'title' || field === 'repo';

/** Keeps the direction, except that names start from A, and a wait or a number after a name from the most. */
export function sortedBy(layout: Layout, field: SortField): Layout {
  const startsAfresh =
    isName(field) !== isName(layout.field) ||
    (field === 'waiting' && layout.field !== field);
  const ascending = startsAfresh ? isName(field) : layout.ascending;
  return { ...layout, field, ascending };
}

export const SORT_EXAMPLES = SORT_FIELDS.flatMap(field => [
  `${field}-desc`,
  `${field}-asc`,
]);

/** Reads a value of `sort:`, such as `updated` or `created-asc`. */
export function readSort(value: string): Sort | undefined {
  const [, name, direction] = /^(.*?)(?:-(asc|desc))?$/.exec(fold(value)) ?? [];
  const field = SORT_FIELDS.find(known => known === name);
  if (!field) return undefined;
  return { field, ascending: direction ? direction === 'asc' : isName(field) };
}

export const sortIn = (terms: readonly Term[]) =>
  qualifiersIn(terms)
    .flatMap(({ key, values }) => (key === 'sort' ? values : []))
    .map(readSort)
    .findLast(Boolean);
