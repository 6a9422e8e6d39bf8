import { mapValues } from 'es-toolkit/object';
import { KINDS, type Identity, type Kind } from '../../model/item';
import { keepsItem } from '../../model/mark';
import { repoKey, type RepoRef, type Repository } from '../../model/repository';
import { withoutPart } from '../../model/scope';
import { noteDamage } from '../damage';
import { REPOSITORY_FIELDS } from '../entryShapes';
import {
  movePosition,
  positionOf,
  raiseSince,
  repoPositionSlot,
  restartSearches,
} from '../positions';
import { enqueue, PRIORITY, queue } from '../queue';
import { isObject } from '../shapes';
import { merge, type Draft } from '../slot';
import { baselinesSlot, labelsSlot, repoSlot } from '../slots';
import type { DamagedValues } from '../store';
import type { Table } from '../table';
import { alertStates, marks, rows } from '../tables';

/** Keeps the entries that are whole. True if any may have been lost. */
function salvageTable<T extends Identity>(
  draft: Draft,
  table: Table<T>,
  repo: RepoRef,
  damaged: DamagedValues,
) {
  const lost = table.unloadedRanges(draft, repo);
  if (lost.length === 0) return false;
  const index = table.index(repo);
  draft.set(
    index,
    draft.get(index).filter(range => !lost.includes(range)),
  );
  for (const { key } of lost.map(range => table.shard(repo, range))) {
    const stored = damaged.get(key);
    draft.remove(key);
    for (const entry of Array.isArray(stored) ? stored : [])
      if (table.isEntry(entry)) table.put(draft, repo, entry);
  }
  return true;
}

/** Keeps the fields that are whole. What was being synced stays shown, and housekeeping reads the name again. */
function repairRecord(draft: Draft, ref: RepoRef, stored: unknown) {
  const shown = (kind: Kind) =>
    positionOf(draft, { repo: ref, kind }).watermark === undefined
      ? 'mine'
      : 'all';
  const otherwise: Repository = {
    ...ref,
    fullName: ref.id,
    isFork: false,
    isArchived: false,
    visibility: { pr: shown('pr'), issue: shown('issue') },
    origin: KINDS.some(kind => shown(kind) === 'all') ? 'added' : 'found',
    addedAt: 0,
    missing: null,
    unconfirmed: false,
  };
  const fields = mapValues(REPOSITORY_FIELDS, (isWhole, name) =>
    isObject(stored) && isWhole(stored[name]) ? stored[name] : otherwise[name],
  );
  draft.set(repoSlot(ref), { ...(fields as Repository), ...ref });
  merge(draft, repoPositionSlot(ref), { checkedAt: 1 });
  noteDamage(draft, 'repository', repoKey(ref));
}

/** What the lost rows held is unknown, so all that the lists have covered counts as history. */
function listAgain(draft: Draft, repo: RepoRef) {
  for (const feed of KINDS.map(kind => ({ repo, kind }))) {
    const { watermark } = positionOf(draft, feed);
    if (watermark === undefined) continue;
    raiseSince(draft, feed, watermark);
    movePosition(draft, feed, { backlog: { of: 'all' } });
  }
  restartSearches(draft, repo.serverId);
  // No list reaches a closed item that the user has kept past the retention time.
  for (const mark of marks.all(draft, repo)) {
    if (keepsItem(mark) && !rows.get(draft, repo, mark))
      enqueue(draft, repo, mark, { priority: PRIORITY.backlog });
  }
}

/** Keeps what can be read of a repository. Lost choices are reported, and lost cache is set to be fetched again. */
export function repairRepository(
  draft: Draft,
  repo: RepoRef,
  damaged: DamagedValues,
) {
  const lost = <T extends Identity>(table: Table<T>) =>
    salvageTable(draft, table, repo, damaged);
  const { key: recordKey } = repoSlot(repo);

  if (damaged.has(repoPositionSlot(repo).key))
    draft.set(repoPositionSlot(repo), {});
  if (!draft.get(repoSlot(repo)))
    repairRecord(draft, repo, damaged.get(recordKey));
  if (lost(marks)) noteDamage(draft, 'marks', repoKey(repo));
  if (lost(alertStates)) noteDamage(draft, 'alerts', repoKey(repo));
  if ([lost(rows), lost(queue)].includes(true)) listAgain(draft, repo);

  if (damaged.has(baselinesSlot(repo).key)) {
    // Without a baseline, every comment ever made would be unread.
    const [pr, issue] = KINDS.map(
      kind => positionOf(draft, { repo, kind }).since,
    );
    draft.set(baselinesSlot(repo), { pr, issue });
    noteDamage(draft, 'marks', repoKey(repo));
  }
  if (damaged.has(labelsSlot(repo).key)) {
    draft.set(labelsSlot(repo), {});
    for (const row of rows.all(draft, repo))
      rows.put(draft, repo, {
        ...row,
        scope: withoutPart(row.scope, 'labels'),
      });
  }
}
