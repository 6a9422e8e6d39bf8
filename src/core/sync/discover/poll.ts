import { alertsForAll } from '../../alerts/reach';
import type { PollRequest, PollResult } from '../../github/polling';
import { flag, itemKey, type ItemKey, type Row } from '../../model/item';
import { isByMe, meOn } from '../../model/me';
import {
  isFollowed,
  visibilityOf,
  type Repository,
} from '../../model/repository';
import { involvesMe } from '../../model/rules';
import { DAY_MS, isWithin } from '../../model/time';
import { enqueue } from '../../store/queue';
import { patchServer, reposOf, serverOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { addCheckLists } from '../fetch/checkLists';
import type { Connection } from '../connection';
import { saveLabels } from '../save/labels';
import { saveRow } from '../save/row';
import { priorityOf, queueForNewMe } from '../staleRows';

export interface Polled {
  repo: Repository;
  row: Row;
}

/** Someone can have commented on thousands of open items. Search finds changes to the older ones. */
const NEWEST_INVOLVING_ME = 100;

const newestFirst = (a: Polled, b: Polled) => b.row.updatedAt - a.row.updatedAt;

/** The items whose CI, conflicts or changes no list would show, by how soon they are wanted. `visible` is null in the background. */
export function choosePolled(
  { store, serverId, settings, now }: Connection,
  visible: ReadonlySet<ItemKey> | null,
) {
  const me = meOn(serverOf(store, serverId), settings);
  const own: Polled[] = [];
  const involvingMe: Polled[] = [];
  const urgent: Polled[] = [];
  const inTurn: Polled[] = [];

  function placeOf(repo: Repository, row: Row) {
    const feed = { repo, kind: row.kind };
    const isOpenPull = row.pull && row.state === 'open';
    const hasCi = isOpenPull && settings.syncStatuses;
    if (isOpenPull && isByMe(row, me)) return own;
    const involved = involvesMe(row, me);
    const isWanted = involved
      ? hasCi || !isFollowed(feed)
      : hasCi &&
        visibilityOf(feed, settings) === 'all' &&
        (visible || alertsForAll('status', repo, settings, me.login));
    if (!isWanted) return undefined;
    const isRunning = isWithin(DAY_MS, row.pull?.ci?.pendingSince, now());
    if (isRunning || visible?.has(itemKey(serverId, row.id))) return urgent;
    return involved ? involvingMe : inTurn;
  }

  for (const repo of reposOf(store, serverId)) {
    if (repo.missing || repo.isArchived) continue;
    for (const row of rows.all(store, repo))
      placeOf(repo, row)?.push({ repo, row });
  }
  const newest = involvingMe.sort(newestFirst).splice(0, NEWEST_INVOLVING_ME);
  return {
    own: own.sort(newestFirst),
    urgent: [...newest, ...urgent],
    inTurn: [...involvingMe, ...inTurn],
  };
}

export const pollRequest = (
  { settings }: Connection,
  items: Polled[],
  labelIds: string[] = [],
): PollRequest<Polled> => ({
  items,
  labelIds,
  statuses: settings.syncStatuses,
});

/** Saves what a poll showed. An item that has changed in any other way is queued. */
export async function savePolled(
  connection: Connection,
  { login, items, labels }: PollResult<Polled>,
) {
  const { store, serverId, settings } = connection;
  const server = serverOf(store, serverId);
  const results = items.flatMap(({ item: { repo, row: asked }, ...found }) => {
    const row = rows.get(store, repo, asked);
    if (!row) return [];
    const changed =
      found.updatedAt > row.updatedAt ||
      flag(found.inMergeQueue) !== row.pull?.inMergeQueue;
    return [{ ...found, repo, row, previous: row, since: 0, changed }];
  });
  const pulls = results.filter(({ row, changed }) => row.pull && !changed);
  await addCheckLists(connection, pulls);
  await connection.save(draft => {
    pulls.forEach(result => saveRow(draft, connection, result));
    for (const { repo, row, updatedAt, changed } of results) {
      const priority = priorityOf(row, meOn(server, settings), 'change');
      if (changed) enqueue(draft, repo, row, { priority, updatedAt });
    }
    for (const repo of labels.size > 0 ? reposOf(draft, serverId) : [])
      saveLabels(draft, repo, known =>
        [...labels].filter(([id]) => id in known),
      );
    if (login !== server.login) {
      patchServer(draft, serverId, { login });
      queueForNewMe(draft, serverId);
    }
  });
}
