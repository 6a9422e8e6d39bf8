import type { Kind } from '../../core/model/item';
import { isFollowed, isWatchedOrAdded } from '../../core/model/repository';
import type { Snapshot } from '../../core/model/snapshot';
import type { ListView } from './filter';

type View = Pick<
  ListView,
  'kind' | 'viewId' | 'narrowed' | 'searching' | 'hiddenCount'
>;

interface SyncState {
  online: boolean;
  /** Some items have yet to be fetched, as after Clear cache. */
  incomplete: boolean;
}

/** Why items that should be listed are missing, if any are. */
function whyMissing(
  { servers, statuses, syncing }: Snapshot,
  { online, incomplete }: SyncState,
) {
  const enabled = servers.filter(server => server.enabled);
  if (enabled.length === 0) return 'serversOff';
  const neverSynced = enabled.some(({ id }) => !statuses[id]?.lastSyncAt);
  if (!neverSynced && !incomplete) return null;
  if (!online) return 'offline';
  if (syncing) return 'syncing';
  const failed = enabled.some(({ id }) => statuses[id]?.lastError);
  return neverSynced && failed ? 'firstSyncFailed' : 'notSynced';
}

function whyNoItems({ repositories }: Snapshot, kind: Kind) {
  if (repositories.some(repo => isFollowed({ repo, kind })))
    return kind === 'pr' ? 'noPulls' : 'noIssues';
  return repositories.some(isWatchedOrAdded) ? 'allHidden' : 'noRepositories';
}

/** The true reason that a list has no rows. */
export function emptyReason(snapshot: Snapshot, view: View, sync: SyncState) {
  if (snapshot.phase !== 'ready') return 'opening';
  const missing = whyMissing(snapshot, sync);
  if (snapshot.items[view.kind].length === 0)
    return missing ?? whyNoItems(snapshot, view.kind);
  if (view.searching) return 'searching';
  if (view.hiddenCount > 0) return 'hiddenSections';
  if (view.narrowed) return 'noMatch';
  if (missing === 'syncing') return missing;
  if (view.viewId === 'myTurn') return 'caughtUp';
  if (view.viewId === 'unread') return 'nothingUnread';
  return view.viewId === 'waiting' ? 'nothingWaiting' : 'noMatch';
}

export type EmptyReason = ReturnType<typeof emptyReason>;
