import { findRepo, readRepos } from '../../github/repos';
import { readWatchList } from '../../github/rest';
import type { RestPage } from '../../github/restList';
import { ignoring, REFUSALS } from '../../model/problem';
import {
  isWatchedOrAdded,
  type RepoFacts,
  type Repository,
} from '../../model/repository';
import type { WatchListGap } from '../../model/server';
import { DAY_MS, isWithin } from '../../model/time';
import { pagesOf } from '../../store/entryShapes';
import { repoAdopter } from '../../store/repos';
import { isString, objectWith } from '../../store/shapes';
import { merge, slot, type Draft } from '../../store/slot';
import { cachePrefix, patchRepo, reposOf, statusSlot } from '../../store/slots';
import { inBatches } from '../batches';
import type { Connection } from '../connection';
import { noteMissing } from '../save/problems';

/** Pages are stored for their ETags, in one value, which all 100 that a list can have would take past a megabyte. */
const STORED_PAGES = 30;

export const watchPagesSlot = (serverId: string) =>
  slot<RestPage<RepoFacts>[]>(
    `${cachePrefix(serverId)}watch-pages`,
    [],
    pagesOf(objectWith({ id: isString, fullName: isString })),
  );

function leaveWatchList(draft: Draft, repo: Repository, facts: RepoFacts) {
  const origin = repo.origin === 'watched' ? 'unwatched' : repo.origin;
  patchRepo(draft, repo, { ...facts, id: repo.id, origin, missing: null });
}

/** A repository that left the list was either unwatched or lost, and only asking for it tells which. */
const inspectAbsent = (connection: Connection, absent: Repository[]) =>
  inBatches(connection, absent, {
    name: 'repos',
    weigh: () => 0.2,
    async request(batch) {
      const { details } = await readRepos(connection.client, batch);
      await connection.save(draft => {
        for (const { repo, found } of details) {
          if (typeof found === 'string') noteMissing(draft, repo, found);
          else leaveWatchList(draft, repo, found.facts);
        }
      });
    },
  });

/** One that this host lacks keeps its choices: out of sight if it was only watched, and with a question if it was added. */
async function confirmByName(connection: Connection, repo: Repository) {
  const { client, serverId, settings, now } = connection;
  const facts = await findRepo(client, repo.fullName).catch(
    ignoring(...REFUSALS),
  );
  await connection.save(draft => {
    const adopt = repoAdopter(draft, serverId, settings, now());
    if (facts) leaveWatchList(draft, adopt(facts, 'found'), facts);
    else if (repo.origin === 'added') noteMissing(draft, repo, 'notFound');
    else patchRepo(draft, repo, { origin: 'unwatched' });
  });
}

export function isWatchListDue({ store, serverId, now }: Connection) {
  const { watchListAt, watchListGap } = store.get(statusSlot(serverId));
  // After a message that says what to fix, the next sync should show that it is fixed.
  const mayBeFixed = watchListGap === 'empty' || watchListGap === 'refused';
  return mayBeFixed || !isWithin(DAY_MS, watchListAt ?? undefined, now());
}

/** Nothing changes unless every page arrived, and nothing is removed on a list with gaps. */
export async function refreshWatchList(connection: Connection) {
  const { store, serverId, client, settings, save, now } = connection;
  const pagesSlot = watchPagesSlot(serverId);
  await store.load([pagesSlot]);
  const list = await readWatchList(client, store.get(pagesSlot)).catch(
    ignoring(...REFUSALS),
  );
  const watched = await save(draft => {
    if (list) draft.set(pagesSlot, list.pages.slice(0, STORED_PAGES));
    const adopt = repoAdopter(draft, serverId, settings, now());
    const entries = list?.pages.flatMap(page => page.entries) ?? [];
    return new Set(entries.map(facts => adopt(facts, 'watched').id));
  });

  const whole = list && !list.hiddenBySso && !list.pages.some(({ gap }) => gap);
  const others = reposOf(store, serverId).filter(({ id }) => !watched.has(id));
  const absent = others.filter(({ origin, isArchived, unconfirmed }) =>
    origin === 'watched'
      ? whole
      : // Nothing else would notice that it is no longer archived.
        origin !== 'unwatched' && (isArchived || unconfirmed),
  );
  await inspectAbsent(
    connection,
    absent.filter(repo => !repo.unconfirmed),
  );
  for (const repo of absent)
    if (repo.unconfirmed) await confirmByName(connection, repo);

  const followsNone = !reposOf(store, serverId).some(isWatchedOrAdded);
  const gaps: [WatchListGap, boolean | undefined][] = [
    ['refused', !list],
    ['missingScope', list?.lacksScope],
    ['sso', list?.hiddenBySso],
    ['empty', followsNone && !settings.syncInvolved],
  ];
  const watchListGap = gaps.find(([, applies]) => applies)?.[0] ?? null;
  await save(draft =>
    merge(draft, statusSlot(serverId), { watchListGap, watchListAt: now() }),
  );
}
