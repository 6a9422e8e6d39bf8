import type { Identity, Row } from '../model/item';
import { keepsItem } from '../model/mark';
import { unfilteredMe } from '../model/me';
import {
  feedsOf,
  type Feed,
  type RepoRef,
  type Repository,
} from '../model/repository';
import { involvesMe } from '../model/rules';
import { OVERLAP_MS } from '../model/time';
import {
  movePosition,
  positionOf,
  raiseSince,
  repoPositionSlot,
} from './positions';
import { PRIORITY, queue } from './queue';
import { merge, type Draft } from './slot';
import {
  baselinesSlot,
  labelsSlot,
  repoIdsSlot,
  repoSlot,
  serverOf,
} from './slots';
import { alertStates, marks, rows, TABLES } from './tables';
import { removeTexts } from './texts';

function removeRow(draft: Draft, repo: RepoRef, row: Row) {
  rows.remove(draft, repo, row);
  removeTexts(draft, repo.serverId, row);
}

/** Forgets an item, but not the user's choices about it. */
export function dropItem(draft: Draft, repo: RepoRef, item: Identity) {
  const row = rows.get(draft, repo, item);
  if (row) removeRow(draft, repo, row);
  queue.remove(draft, repo, item);
}

/** Forgets an item that may turn up again. */
export function dropRow(draft: Draft, repo: RepoRef, row: Row) {
  dropItem(draft, repo, row);
  raiseSince(draft, { repo, kind: row.kind }, row.updatedAt);
}

/** Starts the time after which a mark follows its item. */
export function orphanMark(
  draft: Draft,
  repo: RepoRef,
  item: Identity,
  now: number,
) {
  if (marks.get(draft, repo, item))
    marks.patch(draft, repo, item, { orphanedAt: now });
}

/** Drops a row and queues its item, keeping what tells its news from its history. */
function refetchLater(draft: Draft, repo: RepoRef, row: Row, mine: boolean) {
  removeRow(draft, repo, row);
  queue.patch(draft, repo, row, {
    priority: mine ? PRIORITY.involvesMe : PRIORITY.backlog,
    since: 0,
    searchedAt: undefined,
    lastKnown: {
      ...row,
      title: '',
      milestone: undefined,
      avatarUrl: undefined,
      labelIds: undefined,
      pages: undefined,
    },
  });
}

/** No list may reach a closed item, or one that closes meanwhile, so those that could outlast retention are queued. */
function dropRows(
  draft: Draft,
  repo: Repository,
  dropped: Row[],
  alsoQueue?: (row: Row) => unknown,
) {
  const me = unfilteredMe(serverOf(draft, repo.serverId));
  for (const row of dropped) {
    const mine = involvesMe(row, me);
    const couldStay =
      row.state !== 'open' || keepsItem(marks.get(draft, repo, row));
    if (mine || couldStay || alsoQueue?.(row))
      refetchLater(draft, repo, row, mine);
    else dropRow(draft, repo, row);
  }
}

/** Forgets what GitHub said about a repository. The same rows and counts come back, and only news alerts. */
export function dropRepoCache(draft: Draft, repo: Repository) {
  for (const feed of feedsOf(repo)) {
    const { watermark } = positionOf(draft, feed);
    dropRows(
      draft,
      repo,
      rows.inFeed(draft, feed),
      row =>
        row.updatedAt > (watermark ?? 0) - OVERLAP_MS ||
        row.pull?.ci?.state === 'pending' ||
        marks.get(draft, repo, row)?.snoozedUntil ||
        (queue.get(draft, repo, row) ?? alertStates.get(draft, repo, row)),
    );
    if (watermark !== undefined)
      movePosition(draft, feed, { backlog: { of: 'all' } });
  }
  draft.set(labelsSlot(repo), {});
}

/** Stops listing a feed and drops its rows, or all but the user's. If it is followed again, the same rows and counts come back in silence. */
export function dropFeed(draft: Draft, feed: Feed, keepMine: boolean) {
  const { repo } = feed;
  const me = unfilteredMe(serverOf(draft, repo.serverId));
  const stored = rows.inFeed(draft, feed);
  dropRows(
    draft,
    repo,
    stored.filter(row => !(keepMine && involvesMe(row, me))),
  );
  for (const { id, number, kind, priority, lastKnown } of queue.inFeed(
    draft,
    feed,
  )) {
    const mine = priority === PRIORITY.involvesMe;
    if (keepMine && mine) continue;
    queue.put(draft, repo, {
      id,
      number,
      kind,
      priority: mine ? priority : PRIORITY.backlog,
      since: mine ? Number.MAX_SAFE_INTEGER : undefined,
      lastKnown: lastKnown && { ...lastKnown, scope: 0 },
    });
  }
  const { since } = positionOf(draft, feed);
  merge(draft, repoPositionSlot(repo), { [feed.kind]: { since } });
}

/** Removes a repository with the choices made in it. */
export function dropRepo(draft: Draft, repo: RepoRef) {
  rows.all(draft, repo).forEach(row => removeTexts(draft, repo.serverId, row));
  TABLES.forEach(table => table.clear(draft, repo));
  for (const slotOf of [repoPositionSlot, labelsSlot, baselinesSlot, repoSlot])
    draft.clear(slotOf(repo));
  const ids = repoIdsSlot(repo.serverId);
  draft.set(
    ids,
    draft.get(ids).filter(id => id !== repo.id),
  );
}
