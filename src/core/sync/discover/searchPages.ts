import type { ListPage } from '../../github/listing';
import type { Hit, Search } from '../../github/search';
import { visibilityOf } from '../../model/repository';
import { retentionStart } from '../../model/rules';
import { covers } from '../../model/scope';
import {
  positionOf,
  raiseSince,
  searchProgressSlot,
} from '../../store/positions';
import { enqueue, PRIORITY } from '../../store/queue';
import { repoAdopter } from '../../store/repos';
import { merge, type Draft } from '../../store/slot';
import { rows } from '../../store/tables';
import type { Connection } from '../connection';
import { leastServerTime } from '../freshness';
import { afterBacklog, afterChanges, needsFetching } from './walk';

function queueHits(draft: Draft, connection: Connection, hits: Hit[]) {
  const { serverId, settings, now } = connection;
  const adopt = repoAdopter(draft, serverId, settings, now());
  const progress = draft.get(searchProgressSlot(serverId));
  for (const hit of hits) {
    const { kind, updatedAt } = hit;
    const repo = adopt(hit.repo, 'found');
    if (visibilityOf({ repo, kind }, settings) === 'hidden') {
      raiseSince(draft, { repo, kind }, updatedAt);
      continue;
    }
    const { watermark, since = 0 } = positionOf(draft, { repo, kind });
    const history =
      watermark === undefined
        ? {
            since: Math.max(since, progress.since ?? 0),
            searchedAt: progress.searchedAt,
          }
        : { since };
    const row = rows.get(draft, repo, hit);
    const after = Math.min(history.since, retentionStart(settings, now()));
    if (
      needsFetching(hit, row, after) ||
      (row && !covers(row.scope, 'timeline'))
    ) {
      const priority = PRIORITY.involvesMe;
      enqueue(draft, repo, hit, { priority, updatedAt, ...history });
    }
  }
}

/** Queues the hits that need fetching, and moves each search's position past its page. */
export function saveSearchPages(
  draft: Draft,
  connection: Connection,
  pages: { request: Search; page: ListPage<Hit> }[],
) {
  const slot = searchProgressSlot(connection.serverId);
  const kept = retentionStart(connection.settings, connection.now());
  const { searchedAt, ...progress } = draft.get(slot);
  const positions = { ...progress.positions };
  let { since = kept } = progress;
  for (const { request, page } of pages) {
    const { terms, from, cursor } = request;
    const position = positions[terms] ?? {};
    // A first page of changes is read in every sync, also while an earlier walk is unfinished.
    if (from !== undefined && cursor !== position.changes?.cursor) continue;
    let { newest = 0 } = page;
    // What came before the first search is history, even if that search missed it.
    if (!searchedAt && position.watermark === undefined)
      since = Math.max(since, newest, connection.client.serverTime - 1);
    // Hits that single sign-on hides have no times, so without the clock the same pages would be read in every sync.
    if (page.next) newest = Math.max(newest, leastServerTime(connection));
    positions[terms] = {
      ...position,
      ...(from === undefined
        ? afterBacklog(position, { ...page, newest }, kept)
        : afterChanges(position, { ...page, newest }, from)),
    };
  }
  merge(draft, slot, { positions, since });
  const hits = pages.flatMap(({ page }) => page.items);
  queueHits(draft, connection, hits);
}
