import type { RepoRef } from '../model/repository';
import { damageSlot, noteDamage } from './damage';
import { repoPositionSlot, serverSyncSlots } from './positions';
import { repairRepository } from './repair/repository';
import { repairRepoIds, repairServers } from './repair/servers';
import { repairSettings } from './repair/settings';
import {
  baselinesSlot,
  firstReposSlot,
  labelsSlot,
  leftoversSlot,
  repoIdsSlot,
  repoSlot,
  serverCopySlot,
  serversSlot,
  settingsSlot,
  statusSlot,
  type FirstRows,
} from './slots';
import type { Slot } from './slot';
import type { Store } from './store';
import { marks, rows, TABLES } from './tables';

/** Loads the settings and the servers, and repairs what is damaged. Gives the servers' repositories. */
export async function loadServers(store: Store): Promise<RepoRef[]> {
  const damaged = await store.load([
    settingsSlot,
    serversSlot,
    firstReposSlot,
    leftoversSlot,
    damageSlot,
  ]);
  if (store.takeLostWrite())
    await store.repair(draft => noteDamage(draft, 'lastChange'));
  if (damaged.has(serversSlot.key))
    await repairServers(store, damaged.get(serversSlot.key));
  if (damaged.has(settingsSlot.key))
    await store.repair(draft =>
      repairSettings(draft, damaged.get(settingsSlot.key)),
    );

  const serverIds = store.get(serversSlot).map(({ id }) => id);
  const ofServers = await store.load(
    serverIds.flatMap(id => [
      serverCopySlot(id),
      statusSlot(id),
      repoIdsSlot(id),
      ...serverSyncSlots(id),
    ]),
  );
  for (const id of serverIds)
    if (ofServers.has(repoIdsSlot(id).key)) await repairRepoIds(store, id);
  return serverIds.flatMap(serverId =>
    store.get(repoIdsSlot(serverId)).map(id => ({ serverId, id })),
  );
}

const ownSlots = (repo: RepoRef) => [
  repoSlot(repo),
  baselinesSlot(repo),
  repoPositionSlot(repo),
  labelsSlot(repo),
];

/** Loads all of some repositories but their shards. A damaged index is rebuilt from the shards that are stored. */
async function loadHeads(store: Store, repos: readonly RepoRef[]) {
  const indexes = TABLES.flatMap(table => repos.map(table.index));
  const damaged = await store.load([...repos.flatMap(ownSlots), ...indexes]);
  for (const index of indexes.filter(({ key }) => damaged.has(key))) {
    const ranges = (await store.keysUnder(`${index.key}/`)).map(Number);
    await store.repair(draft => draft.set(index, ranges));
  }
  return damaged;
}

/** Loads only the shards that the first screen shows, however large their repositories are. */
export async function loadFirstRows(store: Store, first: readonly FirstRows[]) {
  await loadHeads(store, first);
  await store.load(
    first.flatMap(repo =>
      // A kill can leave a shard on disk that its index has dropped.
      [rows, marks].flatMap(table =>
        store
          .get(table.index(repo))
          .filter(range => repo.ranges.includes(range))
          .map(range => table.shard(repo, range)),
      ),
    ),
  );
}

/** Loads all that lists and counts need of some repositories, and no text. It repairs what is damaged. */
export async function loadRepos(store: Store, repos: readonly RepoRef[]) {
  const heads = await loadHeads(store, repos);
  const shards: Slot<unknown[]>[] = [];
  for (const repo of repos)
    for (const table of TABLES)
      for (const range of store.get(table.index(repo)))
        shards.push(table.shard(repo, range));
  const damaged = new Map([...heads, ...(await store.load(shards))]);
  const lacksShard = shards.some(shard => store.get(shard).length === 0);
  const lacksRecord = repos.some(repo => !store.get(repoSlot(repo)));
  if (damaged.size > 0 || lacksShard || lacksRecord) {
    await store.repair(draft =>
      repos.forEach(repo => repairRepository(draft, repo, damaged)),
    );
  }
}
