import { parseRepoName } from '../github/hosts';
import { findRepo } from '../github/repos';
import { KINDS, type Kind } from '../model/item';
import { TrackerError } from '../model/problem';
import type { RepoRef, Visibility } from '../model/repository';
import { dropRepo } from '../store/dropping';
import { merge, type Draft } from '../store/slot';
import { findServer, patchRepo, repoSlot, statusSlot } from '../store/slots';
import { withSession } from '../sync/session';
import { adoptRepo } from '../sync/watchList';
import type { Core } from './core';

/** True if the repository was hidden and now needs a sync. */
function show(draft: Draft, ref: RepoRef, kind: Kind, visibility: Visibility) {
  const before = draft.get(repoSlot(ref))?.visibility;
  if (before)
    patchRepo(draft, ref, { visibility: { ...before, [kind]: visibility } });
  return before?.[kind] === 'hidden' && visibility !== 'hidden';
}

export function repoActions(core: Core) {
  const { state, store, act } = core;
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

    /** Takes `owner/name` or an address. A repository that was wholly hidden is shown again. */
    add: (serverId: string, text: string) =>
      act(async () => {
        const server = findServer(store, serverId);
        const name = server && parseRepoName(text, server);
        if (!name) throw new TrackerError('badRepositoryName');
        const repo = await withSession(core, serverId, {}, async session => {
          const facts = await findRepo(session.client, name);
          return session.save(draft => {
            const watched =
              draft.get(repoSlot({ serverId, id: facts.id }))?.origin ===
              'watched';
            const added = adoptRepo(
              draft,
              session,
              facts,
              watched ? 'watched' : 'added',
            );
            if (KINDS.every(kind => added.visibility[kind] === 'hidden')) {
              KINDS.forEach(kind => show(draft, added, kind, 'all'));
            }
            const status = statusSlot(serverId);
            if (draft.get(status).watchListGap === 'empty')
              merge(draft, status, { watchListGap: null });
            return draft.get(repoSlot(added)) ?? added;
          });
        });
        state.wantSync();
        return repo;
      }),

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
