import { sortBy } from 'es-toolkit/array';
import { itemKey, type Item, type ItemKey } from '../../model/item';
import { TrackerError } from '../../model/problem';
import { isFollowed, visibilityOf } from '../../model/repository';
import {
  PRIORITY,
  queue,
  type Priority,
  type Queued,
  type QueueEntry,
} from '../../store/queue';
import { reposOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { inBatches } from '../batches';
import type { Connection } from '../connection';
import { postpone, saveBatch } from '../save/batch';
import { fetchBatch, MOST_TIMELINES } from './batch';

/** The user's newest items go ahead by themselves, to be shown and announced within a second. */
const NEWEST_OF_MINE = 4;
const WEIGHTS = { pr: 1, issue: 0.25 };

const fetchAndSave = (
  connection: Connection,
  batch: readonly Queued[],
  opened = false,
) =>
  connection.exclusive(async () => {
    const current = batch.map(({ repo, entry }) => ({
      repo,
      entry: queue.get(connection.store, repo, entry) ?? entry,
    }));
    const fetched = await fetchBatch(connection, current, opened);
    await saveBatch(connection, fetched, opened);
    return fetched.results;
  });

/** Reads one item afresh with its checks, which also finds deleted comments and new reactions. */
export async function fetchOpened(connection: Connection, { repo, row }: Item) {
  const { id, number, kind } = row;
  const entry = { id, number, kind, priority: PRIORITY.backlog };
  const [result] = await fetchAndSave(connection, [{ repo, entry }], true);
  const found = result?.found ?? 'gone';
  if (found === 'gone') return 'gone';
  if (typeof found !== 'string' || found === 'needsTimeline') return 'fresh';
  throw new TrackerError(found);
}

/** Gives a function that fetches the queue down to a priority. It tries each entry once, unless that changes. */
export function queueFetcher(
  connection: Connection,
  visible: () => ReadonlySet<ItemKey>,
  afterBatch: () => Promise<void>,
) {
  const { store, serverId, settings, save, now } = connection;
  const tried = new WeakSet<QueueEntry>();
  const noteTried = ({ repo, entry }: Queued) =>
    tried.add(queue.get(store, repo, entry) ?? entry);

  /** An entry waits while its repository is hidden, and if it is not the user's, while that is not followed. */
  function isWanted({ repo, entry }: Queued) {
    const feed = { repo, kind: entry.kind };
    if (repo.missing || visibilityOf(feed, settings) === 'hidden') return false;
    return (
      isFollowed(feed) ||
      entry.priority !== PRIORITY.backlog ||
      rows.get(store, repo, entry) !== undefined
    );
  }

  const waiting = (upTo: Priority) =>
    reposOf(store, serverId)
      .flatMap(repo => queue.all(store, repo).map(entry => ({ repo, entry })))
      .filter(({ entry }) => entry.priority <= upTo && !tried.has(entry))
      .filter(isWanted);

  const fetchAll = (list: Queued[], mostEntries?: number) =>
    inBatches(connection, list, {
      name: 'items',
      weigh: ({ entry }) => WEIGHTS[entry.kind],
      mostEntries,
      async request(batch) {
        const results = await fetchAndSave(connection, batch);
        results.filter(one => one.found !== 'needsTimeline').forEach(noteTried);
      },
      afterwards: afterBatch,
      async giveUp({ repo, entry }, kind) {
        const last = { ...entry, priority: PRIORITY.housekeeping };
        await save(draft =>
          postpone(draft, { repo, entry: last }, kind, now()),
        );
        noteTried({ repo, entry });
      },
    });

  return async (upTo: Priority) => {
    for (let list = waiting(upTo); list.length > 0; list = waiting(upTo)) {
      const mine = list.filter(
        one => one.entry.priority === PRIORITY.involvesMe,
      );
      if (mine.length > 0) {
        const newestFirst = sortBy(mine, [one => -(one.entry.updatedAt ?? 0)]);
        await fetchAll(newestFirst.splice(0, NEWEST_OF_MINE));
        await fetchAll(newestFirst, MOST_TIMELINES);
      } else {
        // Otherwise they stay in order of repository and number, so that a shard is written once.
        const rank = ({ entry }: Queued) =>
          visible().has(itemKey(serverId, entry.id)) ? 0 : entry.priority;
        await fetchAll(sortBy(list, [rank]));
      }
    }
  };
}
