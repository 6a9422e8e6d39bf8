import { groupBy } from 'es-toolkit/array';
import { isComment } from '../model/event';
import type { Item } from '../model/item';
import type { Server } from '../model/server';

/** The other accounts on a server's host. They can see the same items. */
export const accountsBeside = (server: Server, all: readonly Server[]) =>
  all.filter(
    ({ id, apiBase }) => id !== server.id && apiBase === server.apiBase,
  );

function countOnce(copies: Item[]) {
  const counted = new Set<string>();
  return copies.map(copy => {
    if (copy.badgeCount === 0) return copy;
    const before = counted.size;
    const ids = copy.unread.filter(isComment).map(({ id }) => id);
    // With no unread comment, its count comes from being marked unread.
    (ids.length > 0 ? ids : [copy.row.id]).forEach(id => counted.add(id));
    const badgeCount = counted.size - before;
    return badgeCount === copy.badgeCount ? copy : { ...copy, badgeCount };
  });
}

/** An item that several accounts see is listed for each that it involves, or else once. Its comments count once. */
export const withoutCopies = (items: readonly Item[]) =>
  Object.values(
    groupBy(items, ({ server, row }) => `${server.apiBase} ${row.id}`),
  ).flatMap(copies => {
    const involved = copies.filter(copy => copy.involved);
    return involved.length > 0 ? countOnce(involved) : copies.slice(0, 1);
  });
