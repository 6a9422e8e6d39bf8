import { migrate } from '../migrations';
import type { Item } from '../model/item';
import type { Secrets } from '../ports';
import { loadFirstRows, loadRepos, loadServers } from '../store/loading';
import {
  firstReposSlot,
  FORMAT_VERSION,
  formatSlot,
  leftoversSlot,
  repoIdsSlot,
  serverCopySlot,
  serverPrefix,
  serversSlot,
} from '../store/slots';
import type { Store } from '../store/store';
import { rangeOf } from '../store/table';
import type { State } from './state';

/** Renews each server's copy, and removes the data and tokens of those that are no more. iOS keeps tokens even past an uninstall. */
export async function sweep(store: Store, secrets: Secrets) {
  const wipeData = async () => {
    for (const serverId of store.get(leftoversSlot)) {
      await store.purge(serverPrefix(serverId));
      await store.update(draft =>
        draft.set(
          leftoversSlot,
          draft.get(leftoversSlot).filter(id => id !== serverId),
        ),
      );
    }
  };
  const wipeTokens = async () => {
    const inUse = store.get(serversSlot).map(({ tokenRef }) => tokenRef);
    for (const ref of await secrets.list()) {
      if (!inUse.includes(ref)) await secrets.remove(ref);
    }
  };
  const copyServers = store.update(draft => {
    for (const server of draft.get(serversSlot))
      draft.set(serverCopySlot(server.id), server);
  });
  // What fails now is tried again at the next start.
  await Promise.allSettled([copyServers, wipeData(), wipeTokens()]);
}

/** Has the next start draw these items before it loads the rest. With 20,000 items on Hermes, rows show a second sooner. */
export function rememberFirstRows(store: Store, items: readonly Item[]) {
  const first = [...new Set(items.map(({ repo }) => repo))].map(repo => {
    const own = items.filter(item => item.repo === repo);
    const ranges = new Set(own.map(({ row }) => rangeOf(row.number)));
    return { serverId: repo.serverId, id: repo.id, ranges: [...ranges] };
  });
  return store.update(draft => draft.set(firstReposSlot, first));
}

/** Loads the stored data, the rows that the app opens on first. */
export async function openStore(
  state: State,
  now: number,
  letDraw?: () => Promise<void>,
) {
  const { store } = state;
  await store.load([formatSlot]);
  store.sealed = store.get(formatSlot) > FORMAT_VERSION;
  if (store.sealed) return state.report({ phase: 'newerFormat' });
  if (store.get(formatSlot) < FORMAT_VERSION) await migrate(store, now);

  const repos = await loadServers(store);
  // What a kill left of a removed repository must not pass for one that is known.
  const first = store
    .get(firstReposSlot)
    .filter(({ serverId, id }) =>
      store.get(repoIdsSlot(serverId)).includes(id),
    );
  if (first.length > 0) {
    await loadFirstRows(store, first);
    state.report({ phase: 'firstRows' });
    await letDraw?.();
  }
  await loadRepos(store, repos);
  state.report({ phase: 'ready' });
}
