import { present } from '../model/collections';
import { itemKey, type Item, type ItemKey, type Row } from '../model/item';
import type { Repository } from '../model/repository';
import { queue } from '../store/queue';
import { allRepos } from '../store/slots';
import { lastKnownRow } from '../store/tables';
import { accountsBeside } from './sharedItems';
import type { State } from './state';

/** An item as it stood when the user acted. What a sync saves later is not in it, and so stays unread. */
export interface Subject {
  repo: Repository;
  row: Row;
  /** Absent after Clear cache, when the item's notification still has its buttons. */
  item?: Item;
}

/** The items that an action applies to, with their copies under other accounts. */
export function findSubjects(
  state: State,
  keys: readonly ItemKey[],
): Subject[] {
  const { store } = state;
  const { servers } = state.snapshot();
  const items = present(keys.map(key => state.item(key))).flatMap(item => [
    item,
    ...present(
      accountsBeside(item.server, servers).map(({ id }) =>
        state.copy(itemKey(id, item.row.id)),
      ),
    ),
  ]);
  const subjects = new Map<ItemKey, Subject>();
  for (const item of items) {
    const { key, repo, row } = item;
    subjects.set(key, {
      repo,
      item,
      row: lastKnownRow(store, repo, row) ?? row,
    });
  }
  const unlisted = new Set(keys.filter(key => !subjects.has(key)));
  for (const repo of unlisted.size > 0 ? allRepos(store) : []) {
    for (const { id, lastKnown: row } of queue.all(store, repo)) {
      const key = itemKey(repo.serverId, id);
      if (row && unlisted.has(key)) subjects.set(key, { repo, row });
    }
  }
  return [...subjects.values()];
}
