import {
  feedsOf,
  isFollowed,
  visibilityOf,
  type Feed,
} from '../model/repository';
import { scopeOf, sharedScope, withPart } from '../model/scope';
import type { Settings } from '../model/settings';
import { dropFeed } from '../store/dropping';
import {
  movePosition,
  positionOf,
  searchProgressSlot,
} from '../store/positions';
import { merge, type Draft } from '../store/slot';
import { reposOf, statusSlot } from '../store/slots';
import { narrowScopes } from './staleRows';

function applyToFeed(draft: Draft, feed: Feed, settings: Settings) {
  const { watermark, retentionDays = 0 } = positionOf(draft, feed);
  const hidden = visibilityOf(feed, settings) === 'hidden';
  const isListed = watermark !== undefined;
  if (hidden || (isListed && !isFollowed(feed))) {
    dropFeed(draft, feed, !hidden);
  } else if (isListed && retentionDays !== settings.retentionDays) {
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
