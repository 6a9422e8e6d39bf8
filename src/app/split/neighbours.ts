import type { Item, ItemKey } from '../../core/model/item';
import { hasUnread } from '../../shared/item';

type Order = readonly Item[];

const indexIn = (order: Order, key: ItemKey | null) =>
  order.findIndex(item => item.key === key);

/**
 * The chosen item's place among the others. Reading or snoozing it can move it or take it off the list,
 * so the gap that it left counts for as long as that gap can still be found.
 */
function placeAmong(
  others: Order,
  listedAt: number,
  atOpening: Order,
  openedAt: number,
) {
  if (openedAt < 0) return Math.max(listedAt, 0);
  const hasSameNeighbours =
    others[openedAt - 1]?.key === atOpening[openedAt - 1]?.key &&
    others[openedAt]?.key === atOpening[openedAt + 1]?.key;
  if (hasSameNeighbours) return openedAt;

  const places = new Map(others.map((item, place) => [item.key, place]));
  const placesOf = (part: Order) =>
    part.flatMap(item => places.get(item.key) ?? []);
  const above = placesOf(atOpening.slice(0, openedAt)).at(-1) ?? -1;
  const below = placesOf(atOpening.slice(openedAt)).at(0);
  const gapIsWhole = (below ?? others.length) === above + 1;
  return listedAt >= 0 && !gapIsWhole ? listedAt : (below ?? above + 1);
}

const isSilenced = (item: Item) => item.muted || item.snoozedUntil !== null;
const isUnread = (item: Item) => hasUnread(item) && !isSilenced(item);

/** Where each step from an item leads. Only Next unread wraps round. With no item, Next is the first. */
export function neighbours(key: ItemKey | null, atOpening: Order, now: Order) {
  const listedAt = indexIn(now, key);
  const others = now.slice();
  if (listedAt >= 0) others.splice(listedAt, 1);
  const place = placeAmong(
    others,
    listedAt,
    atOpening,
    indexIn(atOpening, key),
  );
  const below = others.slice(place);
  return {
    listed: listedAt >= 0,
    previous: others[place - 1]?.key,
    next: others[place]?.key,
    nextUnread: (below.find(isUnread) ?? others.find(isUnread))?.key,
    /** The next that is not Done, muted or snoozed, nor among those that are about to be. */
    nextToTriage: (leaving: readonly ItemKey[]) =>
      below.find(
        item => !item.done && !isSilenced(item) && !leaving.includes(item.key),
      )?.key,
  };
}
