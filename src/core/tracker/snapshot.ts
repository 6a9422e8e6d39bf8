import type { Item, Kind } from '../model/item';
import type { Problem } from '../model/problem';
import type { Repository } from '../model/repository';
import type { Server, ServerStatus } from '../model/server';
import type { Settings } from '../model/settings';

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
  /** The same sum over both kinds, narrowed by the badge source. */
  badge: number;
}

export interface SyncProgress {
  done: number;
  total: number;
}

/** All that the screens show. Each part keeps its identity until it changes. */
export interface Snapshot {
  phase: Phase;
  settings: Settings;
  servers: readonly Server[];
  /** By server id. */
  statuses: Readonly<Record<string, ServerStatus>>;
  /** Watched and added repositories of all servers, hidden ones too. */
  repositories: readonly Repository[];
  repoProblems: readonly { repo: Repository; problem: Problem }[];
  /** Listed items of enabled servers, in no set order. */
  items: Readonly<Record<Kind, readonly Item[]>>;
  totals: Totals;
  /** True until a sync has saved and posted its alerts. */
  syncing: boolean;
  /** Repositories read so far, while some are read in full. */
  progress: SyncProgress | null;
  /** Grows when a new server, repository or option needs a sync. */
  syncWanted: number;
}
