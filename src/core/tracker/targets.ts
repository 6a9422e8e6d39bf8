import { openNotices } from '../alerts/notices';
import type { Notice } from '../model/change';
import { itemKey, type Identity, type ItemKey, type Row } from '../model/item';
import type { RepoRef } from '../model/repository';
import { ledgerOf } from '../sync/feed';
import { notices } from '../store/tables';
import type { State } from './state';

/** An item as it stood when the user acted. What a sync saves later is not in it, and so stays unread. */
export interface Target {
  key: ItemKey;
  repo: RepoRef;
  which: Identity;
  /** Absent after Clear cache, when the item's notification still has its buttons. */
  row?: Row;
  notice?: Notice;
  /** Without a row, the time up to which its comments had been found. The notice has heard the later ones. */
  heardThrough?: number;
}

export function findTargets(state: State, keys: readonly ItemKey[]) {
  const { store } = state;
  const targets: Target[] = [];
  const unlisted = new Set<ItemKey>();
  for (const key of keys) {
    const item = state.item(key);
    if (item) {
      const { repo, row } = item;
      const notice = notices.get(store, repo, row);
      targets.push({ key, repo, which: row, row, notice });
    } else unlisted.add(key);
  }
  for (const { repo, notice } of unlisted.size > 0 ? openNotices(store) : []) {
    const key = itemKey(repo.serverId, notice.id);
    if (!unlisted.has(key)) continue;
    const { heardThrough } = ledgerOf(store, { repo, kind: notice.kind }) ?? {};
    targets.push({ key, repo, which: notice, notice, heardThrough });
  }
  return targets;
}
