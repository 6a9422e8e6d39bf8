import { locateRepo } from '../github/repoAddress';
import { findRepo } from '../github/repos';
import { KINDS, type Kind } from '../model/item';
import { TrackerError } from '../model/problem';
import {
  isFollowed,
  visibilityOf,
  type RepoRef,
  type Repository,
  type Visibility,
} from '../model/repository';
import { dropRepo } from '../store/dropping';
import { restartSearches } from '../store/positions';
import { repoAdopter } from '../store/repos';
import { merge, type Draft } from '../store/slot';
import { findServer, patchRepo, repoSlot, statusSlot } from '../store/slots';
import type { Core } from './core';

/** A choice about a repository that has left the watch list replaces those kept for its return. */
function asShown(repo: Repository): Repository {
  if (repo.origin !== 'unwatched') return repo;
  const shown = (kind: Kind) =>
    visibilityOf({ repo, kind }, { syncInvolved: true });
  const visibility = { pr: shown('pr'), issue: shown('issue') };
  return { ...repo, origin: 'found', visibility };
}

/** True if more of the repository must now be synced. */
function show(draft: Draft, ref: RepoRef, kind: Kind, chosen: Visibility) {
  const stored = draft.get(repoSlot(ref));
  if (!stored) return false;
  const { origin, visibility } = asShown(stored);
  const repo = {
    ...stored,
    origin,
    visibility: { ...visibility, [kind]: chosen },
  };
  draft.set(repoSlot(ref), repo);
  const unhidden = visibility[kind] === 'hidden' && chosen !== 'hidden';
  if (unhidden) restartSearches(draft, ref.serverId);
  return (
    unhidden ||
    (isFollowed({ repo, kind }) && !isFollowed({ repo: stored, kind }))
  );
}

export function repoActions({ state, store, act, connections, now }: Core) {
  const forEach = <T>(
    refs: readonly RepoRef[],
    change: (draft: Draft, ref: RepoRef) => T,
  ) => act(() => store.update(draft => refs.map(ref => change(draft, ref))));

  return {
    async setVisibility(
      refs: readonly RepoRef[],
      kind: Kind,
      visibility: Visibility,
    ) {
      const shown = await forEach(refs, (draft, ref) =>
        show(draft, ref, kind, visibility),
      );
      if (shown.includes(true)) state.wantSync();
    },

    /** Takes `owner/name` or an address. Whatever of the repository was hidden is shown again. */
    add: (serverId: string, text: string, signal?: AbortSignal) =>
      act(async () => {
        const server = findServer(store, serverId);
        const place = server && locateRepo(text, [server]);
        if (!place?.servers.length) throw new TrackerError('badRepositoryName');
        const repo = await connections.open(
          serverId,
          { signal },
          async ({ client, save, settings }) => {
            const facts = await findRepo(client, place.fullName);
            return save(draft => {
              const adopt = repoAdopter(draft, serverId, settings, now());
              const known = adopt(facts, 'found');
              const added =
                known.origin === 'watched' ? known : adopt(facts, 'added');
              for (const kind of KINDS) {
                if (added.visibility[kind] === 'hidden')
                  show(draft, added, kind, 'all');
              }
              const status = statusSlot(serverId);
              if (draft.get(status).watchListGap === 'empty')
                merge(draft, status, { watchListGap: null });
              return draft.get(repoSlot(added)) ?? added;
            });
          },
        );
        state.wantSync();
        return repo;
      }),

    async setAlerts(refs: readonly RepoRef[], alerts: Repository['alerts']) {
      await forEach(refs, (draft, ref) => patchRepo(draft, ref, { alerts }));
    },

    async remove(refs: readonly RepoRef[]) {
      await forEach(refs, dropRepo);
    },

    async keepMissing(refs: readonly RepoRef[]) {
      await forEach(refs, (draft, ref) =>
        patchRepo(draft, ref, { missing: 'keep' }),
      );
    },
  };
}
