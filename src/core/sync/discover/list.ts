import { groupBy } from 'es-toolkit/array';
import {
  listItems,
  type ListPage,
  type PageRequest,
} from '../../github/listing';
import { readRepos } from '../../github/repos';
import { LIMITS } from '../../model/limits';
import { meOn } from '../../model/me';
import type { ProblemKind } from '../../model/problem';
import { feedsOf, isFollowed, type Feed } from '../../model/repository';
import { retentionStart } from '../../model/rules';
import type { SyncProgress } from '../../model/snapshot';
import { OVERLAP_MS } from '../../model/time';
import {
  movePosition,
  positionOf,
  raiseSince,
  type ListPosition,
} from '../../store/positions';
import { enqueue } from '../../store/queue';
import { merge, type Draft } from '../../store/slot';
import { baselinesSlot, repoSlot, reposOf, serverOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { inBatches } from '../batches';
import type { Connection } from '../connection';
import { rereadPlanner } from '../freshness';
import { noteFeedProblem } from '../save/problems';
import { priorityOf } from '../staleRows';
import { afterBacklog, afterChanges, isFirstPage, needsFetching } from './walk';

type Purpose = 'change' | 'backlog';

/** Many feeds share a request for their first pages. A later page takes a request of its own. */
const FIRST_PAGE = { change: 10, backlog: 30 };
const LATER_PAGE = 100;
/** The weight of one listed entry, where fetching a pull request is 1. Most lists do not fill their page. */
const ENTRY_WEIGHTS = { pr: 0.15, issue: 0.05 };

function nextPage(
  { watermark, changes, backlog }: ListPosition,
  purpose: Purpose,
): PageRequest | undefined {
  if (purpose === 'change') return changes && { ...changes, of: 'all' };
  return backlog ?? (watermark === undefined ? { of: 'all' } : undefined);
}

/** The very first page of a feed sets its baseline. All that any first page shows is history. */
function startFeed(draft: Draft, feed: Feed, newest: number) {
  const slot = baselinesSlot(feed.repo);
  merge(draft, slot, { [feed.kind]: draft.get(slot)[feed.kind] ?? newest });
  raiseSince(draft, feed, newest);
}

function pageSaver(connection: Connection, purpose: Purpose) {
  const { store, serverId, settings, now } = connection;
  const me = meOn(serverOf(store, serverId), settings);
  const kept = retentionStart(settings, now());
  const planReread = rereadPlanner(connection);

  return (draft: Draft, feed: Feed, page: ListPage) => {
    const before = positionOf(draft, feed);
    const { watermark, listedAt } = before;
    const after =
      purpose === 'change'
        ? afterChanges(before, page, (watermark ?? 0) - OVERLAP_MS)
        : afterBacklog(before, page, kept);
    const movedTo = after.watermark === watermark ? undefined : after.watermark;
    if (watermark === undefined && movedTo !== undefined)
      startFeed(draft, feed, movedTo);
    const hasStarted = (watermark ?? movedTo) !== undefined;
    const since = hasStarted ? (positionOf(draft, feed).since ?? 0) : undefined;
    for (const item of page.items) {
      const row = rows.get(draft, feed.repo, item);
      if (!needsFetching(item, row, Math.min(since ?? kept, kept))) continue;
      const { updatedAt } = item;
      const priority = priorityOf(row, me, purpose);
      enqueue(draft, feed.repo, item, { priority, updatedAt, since });
    }
    const readNewest = movedTo !== undefined || purpose === 'change';
    movePosition(draft, feed, {
      ...after,
      listedAt: readNewest ? planReread(movedTo, listedAt) : listedAt,
      retentionDays: before.retentionDays ?? settings.retentionDays,
    });
    noteFeedProblem(draft, feed, page.gap ? 'itemsUnreadable' : null, now());
  };
}

/** Counting can be slow, so a feed is counted only if its item numbers are high enough to pass the limit. */
async function isTooLarge(
  { client }: Connection,
  feed: Feed,
  { items, next }: ListPage,
  room: number,
) {
  if (items.length > room) return true;
  if (!next || items.every(({ number }) => number <= room)) return false;
  const { counts } = await readRepos(client, [], { counted: [feed] });
  return counts.some(({ open }) => open > room);
}

/** Reads one page of each feed. Gives the feeds that have another to read in this sync. */
async function readPages(
  connection: Connection,
  feeds: Feed[],
  purpose: Purpose,
  request: PageRequest,
  afterwards?: () => Promise<void>,
) {
  const { client, store, serverId, save, now } = connection;
  const size = request.cursor ? LATER_PAGE : FIRST_PAGE[purpose];
  const unfinished: Feed[] = [];

  async function refuseTooLarge(
    pages: { feed: Feed; found: ListPage | ProblemKind }[],
  ) {
    const room = reposOf(store, serverId).reduce(
      (left, repo) => left - rows.all(store, repo).length,
      LIMITS.itemsPerServer,
    );
    for (const page of pages) {
      const { feed, found } = page;
      const own = room + rows.inFeed(store, feed).length;
      if (
        typeof found !== 'string' &&
        (await isTooLarge(connection, feed, found, own))
      )
        page.found = 'tooManyItems';
    }
  }

  await inBatches(connection, feeds, {
    name: 'list',
    weigh: ({ kind }) => size * ENTRY_WEIGHTS[kind],
    async request(batch) {
      const pages = await listItems(client, batch, request, size);
      if (purpose === 'backlog' && isFirstPage(request))
        await refuseTooLarge(pages);
      const savePage = pageSaver(connection, purpose);
      await save(draft => {
        for (const { feed, found } of pages) {
          if (!draft.get(repoSlot(feed.repo))) continue;
          if (typeof found === 'string') {
            noteFeedProblem(draft, feed, found, now());
            continue;
          }
          savePage(draft, feed, found);
          const next = nextPage(positionOf(draft, feed), purpose);
          if (next && !isFirstPage(next)) unfinished.push(feed);
        }
      });
    },
    afterwards,
    giveUp: (feed, kind) =>
      save(draft => noteFeedProblem(draft, feed, kind, now())),
  });
  return unfinished;
}

const feedsToList = ({ store, serverId }: Connection, purpose: Purpose) =>
  reposOf(store, serverId)
    .filter(repo => !repo.unconfirmed)
    .flatMap(feedsOf)
    .filter(
      feed => isFollowed(feed) && nextPage(positionOf(store, feed), purpose),
    );

/** Goes round the feeds a page at a time, so that a huge one keeps no other waiting. */
async function walkFeeds(
  connection: Connection,
  purpose: Purpose,
  afterRequest?: () => Promise<void>,
) {
  let feeds = feedsToList(connection, purpose);
  while (feeds.length > 0) {
    const walks = feeds.flatMap(feed => {
      const request = nextPage(positionOf(connection.store, feed), purpose);
      return request ? [{ feed, request }] : [];
    });
    const groups = groupBy(walks, ({ feed, request }) =>
      request.cursor ? `${feed.kind} ${feed.repo.id}` : request.of,
    );
    feeds = [];
    for (const [first, ...rest] of Object.values(groups)) {
      if (!first) continue;
      const group = [first, ...rest].map(({ feed }) => feed);
      feeds.push(
        ...(await readPages(
          connection,
          group,
          purpose,
          first.request,
          afterRequest,
        )),
      );
    }
  }
}

/** Queues what has changed in the feeds that a probe pointed out. */
export const listChanges = (connection: Connection) =>
  walkFeeds(connection, 'change');

/** Queues the items of new feeds. `fetch` empties the queue after each request, which keeps it short. */
export async function listBacklog(
  connection: Connection,
  fetch: () => Promise<void>,
  report: (progress: SyncProgress) => void,
) {
  const reposLeft = () =>
    new Set(feedsToList(connection, 'backlog').map(({ repo }) => repo.id)).size;
  const total = reposLeft();
  if (total > 0) report({ done: 0, total });
  await walkFeeds(connection, 'backlog', async () => {
    await fetch();
    report({ done: Math.max(0, total - reposLeft()), total });
  });
}
