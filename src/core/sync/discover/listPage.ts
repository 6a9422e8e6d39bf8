import type { ListPage } from '../../github/listing';
import { meOn } from '../../model/me';
import type { Feed } from '../../model/repository';
import { retentionStart } from '../../model/rules';
import { OVERLAP_MS } from '../../model/time';
import { movePosition, positionOf, raiseSince } from '../../store/positions';
import { enqueue } from '../../store/queue';
import { merge, type Draft } from '../../store/slot';
import { baselinesSlot, serverOf } from '../../store/slots';
import { rows } from '../../store/tables';
import type { Connection } from '../connection';
import { rereadPlanner } from '../freshness';
import { noteFeedProblem } from '../save/problems';
import { priorityOf } from '../staleRows';
import {
  afterBacklog,
  afterChanges,
  needsFetching,
  type ListPurpose,
} from './walk';

/** The very first page of a feed sets its baseline. All that any first page shows is history. */
function startFeed(draft: Draft, feed: Feed, newest: number) {
  const slot = baselinesSlot(feed.repo);
  merge(draft, slot, { [feed.kind]: draft.get(slot)[feed.kind] ?? newest });
  raiseSince(draft, feed, newest);
}

/** Gives a function that queues what a page shows to need fetching, and moves its feed's position past it. */
export function pageSaver(connection: Connection, purpose: ListPurpose) {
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
