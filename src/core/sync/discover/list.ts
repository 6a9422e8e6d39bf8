import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { listItems } from '../../github/listing';
import { readRepos } from '../../github/repos';
import { LIMITS } from '../../model/limits';
import { feedsOf, isFollowed, type Feed } from '../../model/repository';
import type { SyncProgress } from '../../model/snapshot';
import { positionOf } from '../../store/positions';
import { repoSlot, reposOf } from '../../store/slots';
import { rows } from '../../store/tables';
import { inBatches } from '../batches';
import type { Connection } from '../connection';
import { noteFeedProblem } from '../save/problems';
import { pageSaver } from './listPage';
import { isFirstPage, nextPage, type ListPurpose } from './walk';

/** Many feeds share a request for their first pages. A later page takes a request of its own. */
const FIRST_PAGE = { change: 10, backlog: 30 };
const LATER_PAGE = 100;
/** The weight of one listed entry, where fetching a pull request is 1. Most lists do not fill their page. */
const ENTRY_WEIGHTS = { pr: 0.15, issue: 0.05 };

/** Counting can be slow, so a feed is counted only if its item numbers are high enough to pass the limit. */
async function refuseTooLarge(
  { client, store, serverId }: Connection,
  pages: Awaited<ReturnType<typeof listItems>>,
) {
  const stored = sumBy(
    reposOf(store, serverId),
    repo => rows.all(store, repo).length,
  );
  for (const page of pages) {
    const { feed, found } = page;
    if (typeof found === 'string') continue;
    const room =
      LIMITS.itemsPerServer - stored + rows.inFeed(store, feed).length;
    let size = found.items.length;
    if (found.next && found.items.some(({ number }) => number > room)) {
      const { counts } = await readRepos(client, [], { counted: [feed] });
      size = counts[0]?.open ?? size;
    }
    if (size > Math.max(room, 0)) page.found = 'tooManyItems';
  }
}

/** Reads the same page of each feed. Gives the feeds that have another to read in this sync. */
async function readPages(
  connection: Connection,
  feeds: Feed[],
  purpose: ListPurpose,
  afterwards?: () => Promise<void>,
) {
  const { client, store, save, now } = connection;
  const request = feeds[0] && nextPage(positionOf(store, feeds[0]), purpose);
  if (!request) return [];
  const size = request.cursor ? LATER_PAGE : FIRST_PAGE[purpose];
  const unfinished: Feed[] = [];

  await inBatches(connection, feeds, {
    name: 'list',
    weigh: ({ kind }) => size * ENTRY_WEIGHTS[kind],
    async request(batch) {
      const pages = await listItems(client, batch, request, size);
      if (purpose === 'backlog' && isFirstPage(request))
        await refuseTooLarge(connection, pages);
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

const feedsToList = ({ store, serverId }: Connection, purpose: ListPurpose) =>
  reposOf(store, serverId)
    .filter(repo => !repo.unconfirmed)
    .flatMap(feedsOf)
    .filter(
      feed => isFollowed(feed) && nextPage(positionOf(store, feed), purpose),
    );

/** Goes round the feeds a page at a time, so that a huge one keeps no other waiting. */
async function walkFeeds(
  connection: Connection,
  purpose: ListPurpose,
  afterwards?: () => Promise<void>,
) {
  let feeds = feedsToList(connection, purpose);
  while (feeds.length > 0) {
    const groups = groupBy(feeds, feed => {
      const next = nextPage(positionOf(connection.store, feed), purpose);
      return next?.cursor ? `${feed.kind} ${feed.repo.id}` : `${next?.of}`;
    });
    feeds = [];
    for (const group of Object.values(groups))
      feeds.push(...(await readPages(connection, group, purpose, afterwards)));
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
