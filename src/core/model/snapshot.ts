import type { Damage } from './damage';
import type { Item, Kind } from './item';
import type { Problem } from './problem';
import type { Repository } from './repository';
import type { Server, ServerStatus } from './server';
import type { Settings } from './settings';

export type Phase =
  | 'opening'
  /** Settings, servers and the first rows are there. Counts are not yet whole, so none may be shown. */
  | 'firstRows'
  | 'ready'
  /** A newer release wrote the stored data, which is left untouched. */
  | 'newerFormat'
  | 'unreadable';

export interface Totals {
  /** Unread comments on listed items that are neither muted nor snoozed. */
  unread: Record<Kind, number>;
  /** Items that are the user's turn. */
  turns: Record<Kind, number>;
  /** What the badge source chooses, over both kinds. */
  badge: number;
}

export interface SyncProgress {
  done: number;
  total: number;
}

/** All that the screens show. Each part keeps its identity until it changes. */
export interface Snapshot {
  phase: Phase;
  /** Choices that could not be read, until the user has been told. */
  damage: readonly Damage[];
  settings: Settings;
  servers: readonly Server[];
  /** By server id. */
  statuses: Readonly<Record<string, ServerStatus>>;
  /** The repositories of all servers that the user can make choices about, hidden ones too. */
  repositories: readonly Repository[];
  repoProblems: readonly { repo: Repository; problem: Problem }[];
  /** Listed items of enabled servers, in no set order. */
  items: Readonly<Record<Kind, readonly Item[]>>;
  /** Muted and snoozed items that have not been fetched again since Clear cache. They have no titles. */
  awaited: () => readonly Item[];
  totals: Totals;
  /** True until a sync has saved and posted its alerts. */
  syncing: boolean;
  /** Repositories read so far, while some are read in full. */
  progress: SyncProgress | null;
  /** Grows when a new server, repository or option needs a sync. */
  syncWanted: number;
}

/** What is known without deriving any item. */
export type Overview = Pick<
  Snapshot,
  'phase' | 'settings' | 'servers' | 'statuses'
>;

/** The lists are as old as the enabled server that synced longest ago. Null if none has synced. */
export function oldestSyncAt({ servers, statuses }: Snapshot) {
  const times = servers.flatMap(
    ({ id, enabled }) => (enabled && statuses[id]?.lastSyncAt) || [],
  );
  return times.length > 0 ? Math.min(...times) : null;
}
