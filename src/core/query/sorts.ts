import type { Layout, SortField } from '../model/settings/views';
import { toSeconds, type Entry } from './entry';
import { naturalKey } from './fold';
import { created, type NumberOf } from './numberSort';
import { eachInSlices, type Slices } from './slices';

export type Sort = Pick<Layout, 'field' | 'ascending'>;

export const sameSort = (a: Sort, b: Sort) =>
  a.field === b.field && a.ascending === b.ascending;

type TextOf = (entry: Entry) => string;

const CI_URGENCY = { success: 1, pending: 2, failure: 3 };

export const SORT_KEYS: Record<
  SortField,
  { number: NumberOf } | { text: TextOf }
> = {
  updated: { number: ({ item }) => toSeconds(item.row.updatedAt) },
  created: { number: created },
  title: { text: ({ item }) => item.row.title },
  unread: { number: ({ item }) => item.unreadCount },
  comments: { number: ({ item }) => item.row.commentCount },
  number: { number: ({ item }) => item.row.number },
  repo: { text: ({ item }) => item.repo.fullName },
  ci: { number: ({ item }) => (item.ci ? CI_URGENCY[item.ci] : 0) },
};

/** Keeps the direction, except between names, which start from A, and numbers, which start from the most. */
export const sortedBy = (layout: Layout, field: SortField): Layout => {
  const isText = (some: SortField) => 'text' in SORT_KEYS[some];
  const flips = isText(field) !== isText(layout.field);
  return {
    ...layout,
    field,
    ascending: flips ? isText(field) : layout.ascending,
  };
};

/** For placing a few entries, which is not worth ranking every text for. */
export function comparableKey(field: SortField) {
  const key = SORT_KEYS[field];
  return 'number' in key
    ? key.number
    : (entry: Entry) => naturalKey(key.text(entry));
}

/** Numbers each text by its place in natural order. */
export function* rankTexts(
  entries: readonly Entry[],
  textOf: TextOf,
): Slices<Map<string, number>> {
  const keys = new Map<string, string>();
  yield* eachInSlices(entries, entry => {
    const text = textOf(entry);
    return keys.has(text) || keys.set(text, naturalKey(text));
  });
  const ranks = new Map<string, number>();
  const sorted = [...keys.values()].sort();
  yield;
  sorted.forEach((key, rank) => ranks.set(key, rank));
  yield;
  const byText = new Map<string, number>();
  keys.forEach((key, text) => byText.set(text, ranks.get(key) ?? 0));
  return byText;
}
