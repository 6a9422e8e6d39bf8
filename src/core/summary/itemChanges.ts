import { difference, type Difference } from '../model/difference';
import type { Item } from '../model/item';
import type { Snapshot } from '../model/snapshot';

type Items = Snapshot['items'];

export interface ItemChanges extends Difference<Item> {
  /** Every listed item, for when the changes alone do not tell. */
  all(): Item[];
}

/** Gives what has changed since its last call. Summing up 20,000 items afresh would add 40 ms to every action. */
export function itemChanges() {
  let earlier: Items = { pr: [], issue: [] };
  return (items: Items): ItemChanges => {
    const pulls = difference(earlier.pr, items.pr);
    const issues = difference(earlier.issue, items.issue);
    earlier = items;
    return {
      gone: new Set([...pulls.gone, ...issues.gone]),
      come: pulls.come.concat(issues.come),
      all: () => items.pr.concat(items.issue),
    };
  };
}
