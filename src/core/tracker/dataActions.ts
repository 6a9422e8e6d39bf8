import { chunk } from 'es-toolkit/array';
import { damageSlot } from '../store/damage';
import { dropRepoCache } from '../store/dropping';
import { withRoom } from '../store/room';
import { allRepos, SERVERS_PREFIX, serversSlot } from '../store/slots';
import { textPrefix } from '../store/texts';
import { exportChoices } from '../transfer/export';
import type { Choices } from '../transfer/file';
import { importChoices } from '../transfer/import';
import type { Core } from './core';
import { sweep } from './opening';

/** Few enough to need little room, since Clear cache is the cure for full storage. */
const REPOS_PER_WRITE = 50;

/** What the user can do about the stored data as a whole. `reopen` loads it anew. */
export function dataActions(
  { state, store, secrets, connections, serverLock, act, whenReady, now }: Core,
  reopen: () => Promise<void>,
) {
  const serverIds = () => store.get(serversSlot).map(({ id }) => id);
  const stopSyncs = () => serverIds().forEach(connections.interrupt);

  async function dropCaches() {
    for (const repos of chunk(allRepos(store), REPOS_PER_WRITE)) {
      await store.update(draft => {
        stopSyncs();
        repos.forEach(repo => dropRepoCache(draft, repo));
      });
    }
    // No row names the texts of rows that were damaged.
    for (const id of serverIds()) await store.purge(textPrefix(id));
  }

  return {
    clearCache: () =>
      act(async () => {
        await withRoom(store, serverIds(), dropCaches);
        state.wantSync();
      }),

    /** Removes all data and tokens. It reads none and needs no room, so it works when nothing else does. */
    async reset() {
      await serverLock(async () => {
        state.report({ phase: 'opening' });
        store.sealed = true;
        stopSyncs();
        try {
          // The list of servers goes last, so that a kill leaves no data that nothing names.
          await store.purge(SERVERS_PREFIX);
          await store.purge('');
        } finally {
          await reopen();
        }
        await sweep(store, secrets);
      });
      await state.publish();
    },

    exportChoices: () => whenReady().then(() => exportChoices(store)),

    /** It is saved whole or not at all. */
    importChoices: (choices: Choices) =>
      act(async () => {
        await serverLock(() =>
          store.update(draft => importChoices(draft, choices, now())),
        );
        state.wantSync();
      }),

    dismissDamage: () => store.remove([damageSlot.key]),
  };
}
