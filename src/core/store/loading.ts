import { feedsOf, type RepoRef } from '../model/repository';
import { dropRepoCache } from './dropping';
import {
  positionOf,
  raiseSince,
  repoPositionSlot,
  restartSearches,
} from './positions';
import { queue } from './queue';
import type { Draft } from './slot';
import { baselinesSlot, labelsSlot, repoSlot, type FirstRows } from './slots';
import type { Store } from './store';
import { marks, rows, TABLES } from './tables';

const CACHE_TABLES = [rows, queue];

const cacheSlots = (repo: RepoRef) => [
  repoPositionSlot(repo),
  labelsSlot(repo),
  ...CACHE_TABLES.map(table => table.index(repo)),
];

/** What the lost rows held is unknown, so all that the lists have covered counts as history. */
function dropDamagedCache(draft: Draft, ref: RepoRef) {
  const repo = draft.get(repoSlot(ref));
  if (!repo) return;
  for (const table of CACHE_TABLES) {
    const whole = (range: number) =>
      draft.get<unknown[]>(table.shard(repo, range)).length > 0;
    draft.set(table.index(repo), draft.get(table.index(repo)).filter(whole));
  }
  dropRepoCache(draft, repo);
  for (const feed of feedsOf(repo))
    raiseSince(draft, feed, positionOf(draft, feed).watermark ?? 0);
  restartSearches(draft, repo.serverId);
}

/** All of some repositories but their shards. Gives the keys that were unreadable. */
const loadHeads = (store: Store, repos: readonly RepoRef[]) =>
  store.load(
    repos.flatMap(repo => [
      repoSlot(repo),
      baselinesSlot(repo),
      repoPositionSlot(repo),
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
      CACHE_TABLES.some(table =>
        table
          .shards(store, repo)
          .some(shard => store.get<unknown[]>(shard).length === 0),
      ),
  );
  if (broken.length > 0) {
    await store.update(draft =>
      broken.forEach(repo => dropDamagedCache(draft, repo)),
    );
  }
}
