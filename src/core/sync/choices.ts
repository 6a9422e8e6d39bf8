import { unfilteredMe } from '../model/me';
import {
  feedsOf,
  isFollowed,
  visibilityOf,
  type Feed,
} from '../model/repository';
import { involvesMe } from '../model/rules';
import { scopeOf, sharedScope, withPart } from '../model/scope';
import type { Settings } from '../model/settings';
import { dropFeed, dropRow, unfollow } from '../store/dropping';
import {
  movePosition,
  positionOf,
  searchProgressSlot,
} from '../store/positions';
import { PRIORITY, queue } from '../store/queue';
import { merge, type Draft } from '../store/slot';
import { reposOf, serverOf, statusSlot } from '../store/slots';
import { rows } from '../store/tables';
import { narrowScopes } from './staleRows';

function keepOnlyMine(draft: Draft, feed: Feed) {
  const { repo } = feed;
  const me = unfilteredMe(serverOf(draft, repo.serverId));
  for (const row of rows.inFeed(draft, feed))
    if (!involvesMe(row, me)) dropRow(draft, repo, row);
  for (const entry of queue.inFeed(draft, feed))
    if (entry.priority > PRIORITY.involvesMe) queue.remove(draft, repo, entry);
}

function applyToFeed(draft: Draft, feed: Feed, settings: Settings) {
  const { watermark, retentionDays = 0 } = positionOf(draft, feed);
  const hidden = visibilityOf(feed, settings) === 'hidden';
  if (hidden) dropFeed(draft, feed);
  if (watermark === undefined) return;
  if (!isFollowed(feed)) {
    if (!hidden) keepOnlyMine(draft, feed);
    unfollow(draft, feed);
  } else if (retentionDays !== settings.retentionDays) {
    movePosition(draft, feed, {
      retentionDays: settings.retentionDays,
      ...(retentionDays < settings.retentionDays && { backlog: { of: 'all' } }),
    });
  }
}

/** Brings the cache into line with what the user now wants synced. */
export function applyChoices(
  draft: Draft,
  serverId: string,
  settings: Settings,
) {
  for (const feed of reposOf(draft, serverId).flatMap(feedsOf))
    applyToFeed(draft, feed, settings);
  // Parts that are no longer synced go stale, and are fetched again if they return.
  const synced = withPart(scopeOf(settings), 'timeline');
  narrowScopes(draft, serverId, scope => sharedScope(scope, synced));
  if (!settings.syncInvolved) {
    draft.set(searchProgressSlot(serverId), {});
    merge(draft, statusSlot(serverId), { searchProblem: undefined });
  }
}
