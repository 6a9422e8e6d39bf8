import type { ProblemKind } from './problem';

export type Trigger =
  | 'launch'
  | 'interval'
  | 'focus'
  | 'reconnect'
  | 'pull'
  | 'background'
  /** A new server, repository or option needs data. */
  | 'change';

export interface SyncRequest {
  trigger: Trigger;
  /** Device time after which no request starts. */
  deadline?: number;
  /** Stops the run at once. What it has saved stays, and the next run goes on from there. */
  signal?: AbortSignal;
  /** Reads the watch list, the teams and all that involves the user, even if they are not due. */
  watchList?: boolean;
}

export interface SyncRun {
  trigger: Trigger;
  startedAt: number;
  durationMs: number;
  requests: number;
  /** Items that were added or changed. */
  changes: number;
  /** The first server's problem, if any had one. */
  outcome: 'done' | ProblemKind;
  /** Each server's problem, by its id. */
  problems?: Record<string, ProblemKind>;
}
