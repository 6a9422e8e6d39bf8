import { unlessEmpty } from '../model/collections';
import { KINDS, type Row } from '../model/item';
import type { RepoRef } from '../model/repository';
import { covers } from '../model/scope';
import { merge, type Draft } from './slot';
import {
  labelsSlot,
  ledgersSlot,
  repoCacheSlot,
  repoIdsSlot,
  repoSlot,
} from './slots';
import { marks, notices, rows } from './tables';
import { removeTexts } from './texts';

export function dropRow(draft: Draft, repo: RepoRef, row: Row) {
  rows.remove(draft, repo, row);
  removeTexts(draft, repo.serverId, row);
}

/** Forgets what GitHub said about a repository, and keeps what brings the same counts back. */
export function dropRepoCache(draft: Draft, repo: RepoRef) {
  const stored = rows.all(draft, repo);
  for (const kind of KINDS) {
    const ledger = draft.get(ledgersSlot(repo))[kind];
    if (!ledger) continue;
    // No listing reaches a closed item that stayed past the retention time.
    const closed = stored
      .filter(row => row.kind === kind && row.state !== 'open')
      .map(({ id }) => [id, false] as const);
    const owed = unlessEmpty({ ...Object.fromEntries(closed), ...ledger.owed });
    merge(draft, ledgersSlot(repo), { [kind]: { ...ledger, owed } });
  }
  for (const { id, number, kind, state, pull, scope } of stored) {
    if (state !== 'open' || !pull?.ci || !covers(scope, 'statuses')) continue;
    const notice = notices.get(draft, repo, { id, number });
    notices.put(draft, repo, { id, number, kind, ...notice, ci: pull.ci });
  }
  stored.forEach(row => removeTexts(draft, repo.serverId, row));
  rows.clear(draft, repo);
  draft.set(repoCacheSlot(repo), {});
  draft.set(labelsSlot(repo), {});
}

/** Removes a repository with the choices made in it. */
export function dropRepo(draft: Draft, repo: RepoRef) {
  dropRepoCache(draft, repo);
  marks.clear(draft, repo);
  notices.clear(draft, repo);
  draft.set(ledgersSlot(repo), {});
  draft.remove(repoSlot(repo).key);
  const ids = repoIdsSlot(repo.serverId);
  draft.set(
    ids,
    draft.get(ids).filter(id => id !== repo.id),
  );
}
