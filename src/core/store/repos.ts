import { largest } from '../model/collections';
import type { Kind } from '../model/item';
import {
  isSameRepo,
  type RepoFacts,
  type Repository,
  type Visibility,
} from '../model/repository';
import type { Settings } from '../model/settings';
import { dropRepo } from './dropping';
import type { Draft } from './slot';
import { baselinesSlot, repoIdsSlot, repoSlot, reposOf } from './slots';
import { marks } from './tables';

type NewOrigin = 'watched' | 'added' | 'found';

export function putRepo(draft: Draft, repo: Repository) {
  const ids = repoIdsSlot(repo.serverId);
  if (!draft.get(ids).includes(repo.id))
    draft.set(ids, [...draft.get(ids), repo.id]);
  draft.set(repoSlot(repo), repo);
}

/** Gives a repository another id. Its choices go along, and its cache is dropped. */
function moveRepo(draft: Draft, from: Repository, to: Repository) {
  const baselines = draft.get(baselinesSlot(from));
  const marked = marks.all(draft, from);
  dropRepo(draft, from);
  putRepo(draft, to);
  draft.set(baselinesSlot(to), baselines);
  for (const { read, ...mark } of marked) {
    // Comments have other ids on another host, so only times can say what was read.
    const after = read && largest(Object.values(read.seen ?? {}), read.after);
    marks.put(draft, to, { ...mark, read: after ? { after } : undefined });
  }
}

/** Stands for the id of a repository that is `unconfirmed`. */
export const idByName = (fullName: string) => `name:${fullName}`;

/** Leaves a repository known by its name alone, until the server's new host tells its id. */
export const detachFromHost = (draft: Draft, repo: Repository) =>
  moveRepo(draft, repo, {
    ...repo,
    id: idByName(repo.fullName),
    databaseId: undefined,
    missing: null,
    unconfirmed: true,
  });

function visibilityAfter(
  known: Repository | undefined,
  kind: Kind,
  origin: NewOrigin,
  { autoAddRepos }: Settings,
): Visibility {
  const chosen = known?.visibility[kind];
  if (origin === 'found') return chosen ?? 'mine';
  // Search often finds a repository a moment before the watch list is read.
  if (chosen && !(known.origin === 'found' && chosen === 'mine')) return chosen;
  return origin === 'added' || autoAddRepos ? 'all' : (chosen ?? 'hidden');
}

/** Gives a function that adds a repository, or brings what is known of it up to date. */
export function repoAdopter(
  draft: Draft,
  serverId: string,
  settings: Settings,
  now: number,
) {
  const stored = reposOf(draft, serverId);
  return (facts: RepoFacts, origin: NewOrigin) => {
    const known =
      draft.get(repoSlot({ serverId, id: facts.id })) ??
      stored.find(
        other => isSameRepo(other, facts) && draft.get(repoSlot(other)),
      );
    const keepsOrigin = known?.origin === 'added' || origin === 'found';
    const repo: Repository = {
      serverId,
      addedAt: now,
      missing: null,
      ...known,
      ...facts,
      id: known && !known.unconfirmed ? known.id : facts.id,
      visibility: {
        pr: visibilityAfter(known, 'pr', origin, settings),
        issue: visibilityAfter(known, 'issue', origin, settings),
      },
      origin: known && keepsOrigin ? known.origin : origin,
      unconfirmed: false,
    };
    if (known?.unconfirmed) moveRepo(draft, known, repo);
    else putRepo(draft, repo);
    return repo;
  };
}
