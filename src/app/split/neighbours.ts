import type { Item, ItemKey } from '../../core/model/item';

type Order = readonly Item[];

const indexIn = (order: Order, key: ItemKey) =>
  order.findIndex(item => item.key === key);

/**
 * The open item's place among the others. Reading or snoozing it can move it or take it off the list,
 * so the gap that it left counts for as long as that gap can still be found.
 */
function placeAmong(others: Order, key: ItemKey, atOpening: Order, now: Order) {
  const listedAt = indexIn(now, key);
  const openedAt = indexIn(atOpening, key);
  if (openedAt < 0) {
    return Math.max(listedAt, 0);
  }
  const places = new Map(others.map((item, place) => [item.key, place]));
  const placesOf = (part: Order) =>
    part.flatMap(item => places.get(item.key) ?? []);
  const above = placesOf(atOpening.slice(0, openedAt)).at(-1) ?? -1;
  const below = placesOf(atOpening.slice(openedAt)).at(0);
  const gapIsWhole = (below ?? others.length) === above + 1;
  return listedAt >= 0 && !gapIsWhole ? listedAt : (below ?? above + 1);
}

/** Where Previous, Next and Next unread lead. Only the last wraps round. */
export function neighbours(key: ItemKey, atOpening: Order, now: Order) {
  const others = now.filter(item => item.key !== key);
  const place = placeAmong(others, key, atOpening, now);
  const isUnread = (item: Item) => item.badgeCount > 0;
  return {
    previous: others[place - 1]?.key,
    next: others[place]?.key,
    nextUnread: (others.slice(place).find(isUnread) ?? others.find(isUnread))
      ?.key,
  };
}
