import type { Item } from '../model/item';
import { isActive } from '../model/rules';
import type { ItemChanges } from './itemChanges';

type Before = (a: Item, b: Item) => boolean;

/** The key breaks ties, so that a restart, which loads items in another order, changes nothing. */
export const newest: Before = (a, b) =>
  a.row.updatedAt === b.row.updatedAt
    ? a.key < b.key
    : a.row.updatedAt > b.row.updatedAt;

export const hasNews = (item: Item) =>
  isActive(item) &&
  (item.unreadCount > 0 || item.unread.some(({ type }) => type === 'status'));

/** Each test outweighs all those after it. */
const relevance = (item: Item) =>
  (isActive(item) ? 8 : 0) +
  (item.turn !== null || hasNews(item) ? 4 : 0) +
  (item.involved ? 2 : 0) +
  (item.row.state === 'open' ? 1 : 0);

export const mostRelevant: Before = (a, b) => {
  const lead = relevance(a) - relevance(b);
  return lead === 0 ? newest(a, b) : lead > 0;
};

/** The first few in order, for about one comparison an item. */
function firstOf(items: readonly Item[], limit: number, before: Before) {
  const first: Item[] = [];
  for (const item of items) {
    const last = first[limit - 1];
    if (last && !before(item, last)) continue;
    const place = first.findIndex(other => before(item, other));
    first.splice(place < 0 ? first.length : place, 0, item);
    first.splice(limit);
  }
  return first;
}

/** Keeps the first few items, and goes through them all only when a change may have let another in. */
export function topItems(
  limit: number,
  before: Before,
  qualifies: (item: Item) => boolean = () => true,
) {
  let first: readonly Item[] = [];
  const among = (items: readonly Item[]) =>
    firstOf(items.filter(qualifies), limit, before);
  return ({ gone, come, all }: ItemChanges) => {
    // Every other item comes after this one.
    const cutoff = first[limit - 1];
    first = among(first.filter(item => !gone.has(item)).concat(come));
    const last = first[limit - 1];
    if (cutoff && (!last || before(cutoff, last))) first = among(all());
    return first;
  };
}
