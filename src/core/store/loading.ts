import type { RepoRef } from '../model/repository';
import { dropRepoCache } from './dropping';
import {
  labelsSlot,
  ledgersSlot,
  repoCacheSlot,
  repoSlot,
  type FirstRows,
} from './slots';
import type { Store } from './store';
import { marks, rows, TABLES } from './tables';

const cacheSlots = (repo: RepoRef) => [
  repoCacheSlot(repo),
  labelsSlot(repo),
  rows.index(repo),
];

/** All of some repositories but their shards. Gives the keys that were unreadable. */
const loadHeads = (store: Store, repos: readonly RepoRef[]) =>
  store.load(
    repos.flatMap(repo => [
      repoSlot(repo),
      ledgersSlot(repo),
      repoCacheSlot(repo),
      labelsSlot(repo),
      ...TABLES.map(table => table.index(repo)),
    ]),
  );

/** Loads only the shards that the first screen shows, however large their repositories are. */
export async function loadFirstRows(store: Store, first: readonly FirstRows[]) {
  await loadHeads(store, first);
  await store.load(
    first.flatMap(repo =>
      // A kill can leave a shard on disk that its index has dropped.
      [rows, marks].flatMap(table =>
        store
          .get(table.index(repo))
          .filter(range => repo.ranges?.includes(range) ?? true)
          .map(range => table.shard(repo, range)),
      ),
    ),
  );
}

/** Loads all that lists and counts need of some repositories, and no text. One whose cache is damaged is set to be fetched again. */
export async function loadRepos(store: Store, repos: readonly RepoRef[]) {
  const damaged = await loadHeads(store, repos);
  await store.load(
    repos.flatMap(repo =>
      TABLES.flatMap(table => [...table.shards(store, repo)]),
    ),
  );
  const broken = repos.filter(
    repo =>
      (damaged.size > 0 &&
        cacheSlots(repo).some(({ key }) => damaged.has(key))) ||
      rows.shards(store, repo).some(shard => store.get(shard).length === 0),
  );
  if (broken.length > 0) {
    await store.update(draft =>
      broken.forEach(repo => dropRepoCache(draft, repo)),
    );
  }
}
