import { takeCensus } from '../github/repos';
import { readWatchList, type WatchPage } from '../github/rest';
import { kindOf } from '../model/problem';
import type { RepoFacts, Repository } from '../model/repository';
import type { WatchListGap } from '../model/server';
import { DAY_MS, isWithin } from '../model/time';
import { dropRepo } from '../store/dropping';
import { merge, slot, type Draft } from '../store/slot';
import {
  cachePrefix,
  patchRepo,
  repoIdsSlot,
  repoSlot,
  reposOf,
  statusSlot,
} from '../store/slots';
import { inBatches } from './batches';
import { noteAnswer } from './probing';
import type { Session } from './session';

export const watchPagesSlot = (serverId: string) =>
  slot<WatchPage[]>(`${cachePrefix(serverId)}watch-list`, []);

const sameName = (a: RepoFacts, b: RepoFacts) =>
  a.fullName.toLowerCase() === b.fullName.toLowerCase();

/** Adds a repository, or brings what is known of it up to date. */
export function adoptRepo(
  draft: Draft,
  { server, settings, now }: Session,
  facts: RepoFacts,
  origin: 'watched' | 'added',
  unconfirmed: readonly Repository[] = [],
) {
  const ref = { serverId: server.id, id: facts.id };
  let known = draft.get(repoSlot(ref));
  if (known?.unconfirmed && !sameName(known, facts)) {
    dropRepo(draft, known);
    known = null;
  }
  const start = origin === 'added' || settings.autoAddRepos ? 'all' : 'hidden';
  const namesake = unconfirmed.find(other => sameName(other, facts));
  const repo: Repository = {
    ...ref,
    ...facts,
    visibility: (known ?? namesake)?.visibility ?? { pr: start, issue: start },
    origin: known?.origin === 'added' ? 'added' : origin,
    addedAt: known?.addedAt ?? now(),
    missing: known?.missing ?? null,
    unconfirmed: false,
  };
  draft.set(repoSlot(ref), repo);
  const ids = draft.get(repoIdsSlot(server.id));
  if (!known && !ids.includes(facts.id))
    draft.set(repoIdsSlot(server.id), [...ids, facts.id]);
  return repo;
}

/** A repository that left the list was either unwatched or lost, and only asking for it tells which. */
const inspectAbsent = (session: Session, absent: readonly Repository[]) =>
  inBatches(session, absent, 100, async batch => {
    const answers = await takeCensus(session.client, batch, false);
    await session.save(draft => {
      for (const { repo, found } of answers) {
        if (typeof found === 'string') {
          if (repo.unconfirmed && found === 'notFound') dropRepo(draft, repo);
          else noteAnswer(draft, session, repo, found);
        } else if (repo.unconfirmed && !sameName(repo, found.facts)) {
          dropRepo(draft, repo);
        } else {
          const origin = repo.origin === 'added' ? 'added' : 'unwatched';
          patchRepo(draft, repo, {
            ...found.facts,
            origin,
            unconfirmed: false,
          });
        }
      }
    });
  });

export function isWatchListDue({ store, server, startedAt }: Session) {
  const { watchListAt, watchListGap } = store.get(statusSlot(server.id));
  // After a message that says what to fix, the next sync should show that it is fixed.
  const mayBeFixed = watchListGap === 'empty' || watchListGap === 'refused';
  return mayBeFixed || !isWithin(DAY_MS, watchListAt ?? undefined, startedAt);
}

/** Reads the watch list. Nothing changes unless every page arrived, and nothing is removed on a partial list. */
export async function refreshWatchList(session: Session) {
  const { store, server, client } = session;
  const pagesSlot = watchPagesSlot(server.id);
  await store.load([pagesSlot]);
  const list = await readWatchList(client, store.get(pagesSlot)).catch(
    error => {
      if (['refused', 'notFound', 'sso'].includes(kindOf(error))) return null;
      throw error;
    },
  );
  const watched = list?.pages.flatMap(({ repos }) => repos) ?? [];
  await session.save(draft => {
    const unconfirmed = reposOf(draft, server.id).filter(
      repo => repo.unconfirmed,
    );
    watched.forEach(facts =>
      adoptRepo(draft, session, facts, 'watched', unconfirmed),
    );
    if (list) draft.set(pagesSlot, list.pages);
  });

  const whole =
    list !== null &&
    !list.hiddenBySso &&
    !list.pages.some(({ partial }) => partial);
  const ids = new Set(watched.map(({ id }) => id));
  const absent = reposOf(store, server.id).filter(
    repo =>
      !ids.has(repo.id) &&
      (repo.unconfirmed ||
        // Nothing else would notice that it is no longer archived.
        (repo.origin === 'added' && repo.isArchived) ||
        (whole && repo.origin === 'watched')),
  );
  await inspectAbsent(session, absent);

  const added = reposOf(store, server.id).some(
    ({ origin }) => origin === 'added',
  );
  const gaps: [WatchListGap, boolean | undefined][] = [
    ['refused', !list],
    ['missingScope', list?.lacksScope],
    ['sso', list?.hiddenBySso],
    ['empty', watched.length === 0 && !added],
  ];
  const watchListGap = gaps.find(([, applies]) => applies)?.[0] ?? null;
  await session.save(draft =>
    merge(draft, statusSlot(server.id), {
      watchListGap,
      watchListAt: session.now(),
    }),
  );
}
