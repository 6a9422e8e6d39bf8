import type { Item } from '../model/item';
import type { Settings } from '../model/settings';
import type { Totals } from '../model/snapshot';

export function totalsOf(
  items: readonly Item[],
  { badgeSource }: Settings,
): Totals {
  const unread = { pr: 0, issue: 0 };
  const turns = { pr: 0, issue: 0 };
  let involved = 0;
  for (const item of items) {
    const { kind } = item.row;
    unread[kind] += item.badgeCount;
    if (item.involved) involved += item.badgeCount;
    if (item.turn) turns[kind] += 1;
  }
  const badges = {
    all: unread.pr + unread.issue,
    involved,
    myTurn: turns.pr + turns.issue,
    off: 0,
  };
  return { unread, turns, badge: badges[badgeSource] };
}
