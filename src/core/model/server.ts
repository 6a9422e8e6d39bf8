import type { Problem } from './problem';

export interface Bases {
  apiBase: string;
  graphBase: string;
  webBase: string;
}

export interface Server extends Bases {
  id: string;
  label: string;
  tokenRef: string;
  login: string;
  /** The account's node id, which outlasts a change of login. */
  userId: string;
  /** The account's teams as `org/team`, parents included. */
  teams: string[];
  /** Those whose review requests and mentions the user does not want. */
  teamsOff: string[];
  /** A disabled server neither syncs nor counts. */
  enabled: boolean;
  /** Stops syncing until a new token is saved. What was synced stays listed. */
  tokenRejected: boolean;
}

/** How every screen and message names a server. Two accounts on one host share a label, so it holds the login. */
export const serverName = ({ label, login }: Pick<Server, 'label' | 'login'>) =>
  `${label} (${login})`;

export type Bucket = 'rest' | 'graphql';

export interface Quota {
  remaining: number;
  resetAt: number;
}

/** Why the watch list may be shorter than the user expects. */
export type WatchListGap = 'empty' | 'refused' | 'missingScope' | 'sso';

export interface ServerStatus {
  lastSyncAt: number | null;
  lastError: Problem | null;
  /** A bucket is absent where the server sets no limit. */
  quota: Partial<Record<Bucket, Quota>>;
  pausedUntil: number | null;
  /** Only REST calls wait for this, which the items do not need. */
  restPausedUntil?: number;
  /** The last wait after a limit that named no time. It doubles while the limit lasts. */
  backoffMs?: number;
  watchListGap: WatchListGap | null;
  watchListAt: number | null;
  /** Why the last search for the user's items failed. */
  searchProblem?: Problem;
  /** Why the user's teams could not be read. */
  teamsProblem?: Problem;
  teamsAt?: number;
}

export const LONGEST_PAUSE_MS = 3_600_000;

/** A pause that ends too far ahead was recorded under a wrong device clock. */
export const isPaused = (until: number | null | undefined, now: number) =>
  typeof until === 'number' && until > now && until - now <= LONGEST_PAUSE_MS;

/** For a server, or for the reference to a token. */
export const newId = (now: number) =>
  now.toString(36) + Math.random().toString(36).slice(2, 6);
