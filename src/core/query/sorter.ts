import { difference } from '../model/difference';
import type { Item } from '../model/item';
import { placeAmong, sortItems, type Sort } from './sort';

/** Past this many changed items, sorting afresh is quicker than placing each. */
const MOST_TO_PLACE = 200;

/**
 * Sorts a list again and again, moving only the items that changed. Sorting 10,000 afresh would add
 * 20 ms, or 60 ms by title, to each mark, each batch of a sync and each return to a view.
 */
export function createSorter() {
  let last: (Sort & Record<'items' | 'sorted', readonly Item[]>) | undefined;

  function patched(items: readonly Item[], sort: Sort) {
    if (last?.field !== sort.field || last.ascending !== sort.ascending)
      return null;
    const { gone, come } = difference(last.items, items);
    if (gone.size + come.length === 0) return last.sorted;
    if (come.length > MOST_TO_PLACE) return null;
    const sorted = last.sorted.filter(item => !gone.has(item));
    come.forEach(item =>
      sorted.splice(placeAmong(sorted, item, sort), 0, item),
    );
    return sorted;
  }

  return (items: readonly Item[], sort: Sort) => {
    const sorted = patched(items, sort) ?? sortItems(items, sort);
    last = { ...sort, items, sorted };
    return sorted;
  };
}
