import { sha1 } from './ids';
import type { Pull } from './pull';

export const STATUS_STATES = [
  'EXPECTED',
  'ERROR',
  'FAILURE',
  'PENDING',
  'SUCCESS',
] as const;

const UNFINISHED = ['IN_PROGRESS', 'PENDING', 'QUEUED', 'WAITING'] as const;
const PASSED = ['NEUTRAL', 'SKIPPED', 'SUCCESS'] as const;
const FAILED = [
  'ACTION_REQUIRED',
  'CANCELLED',
  'FAILURE',
  'STALE',
  'STARTUP_FAILURE',
  'TIMED_OUT',
] as const;
export const CHECK_STATES = [...UNFINISHED, ...PASSED, ...FAILED];

export type StatusState = (typeof STATUS_STATES)[number];
/** A check run's status while it is unfinished, and then its conclusion. */
export type CheckState = (typeof CHECK_STATES)[number];

export interface CheckOptions {
  app?: string;
  /** Null for a check that is not from GitHub Actions. */
  workflow?: string | null;
  /** What started the workflow. */
  event?: string;
  title?: string;
}

export interface StatusOptions {
  description?: string;
  url?: string;
}

export interface CheckRun {
  type: 'CheckRun';
  serial: number;
  commit: Commit;
  name: string;
  state: CheckState;
  app: string;
  workflow: string | null;
  event: string;
  title: string | null;
  startedAt: number;
  completedAt: number | null;
}

export interface CommitStatus extends StatusOptions {
  type: 'StatusContext';
  serial: number;
  context: string;
  state: StatusState;
  createdAt: number;
}

const isAmong = (states: readonly string[], state: string) =>
  states.includes(state);

/** A commit and its CI. Nothing here moves the pull request's `updatedAt`. */
export class Commit {
  readonly pull: Pull;
  readonly serial: number;
  readonly createdAt: number;
  /** Oldest first, superseded runs included. */
  runs: CheckRun[] = [];
  statuses: CommitStatus[] = [];

  constructor(pull: Pull) {
    this.pull = pull;
    this.serial = pull.world.serial();
    this.createdAt = pull.world.time();
  }

  get oid(): string {
    return sha1(`commit ${this.serial}`);
  }

  get contexts(): (CheckRun | CommitStatus)[] {
    return [...this.statuses, ...this.runs];
  }

  /** As GitHub reports it: a superseded failure keeps it red. */
  get rollup(): 'FAILURE' | 'PENDING' | 'SUCCESS' | null {
    const states = this.contexts.map(context => context.state);
    if (states.length === 0) {
      return null;
    }
    if (states.some(state => state === 'ERROR' || isAmong(FAILED, state))) {
      return 'FAILURE';
    }
    return states.every(state => isAmong(PASSED, state))
      ? 'SUCCESS'
      : 'PENDING';
  }

  check(
    name: string,
    state: CheckState,
    {
      app = 'github-actions',
      workflow = 'CI',
      event = 'pull_request',
      title,
    }: CheckOptions = {},
  ): void {
    const { world } = this.pull;
    const progress = {
      state,
      title: title ?? null,
      completedAt: isAmong(UNFINISHED, state) ? null : world.time(),
    };
    const running = this.runs.find(
      run =>
        run.completedAt === null &&
        run.name === name &&
        run.app === app &&
        run.event === event &&
        run.workflow === workflow,
    );
    if (running) {
      Object.assign(running, progress);
      return;
    }
    this.runs.push({
      type: 'CheckRun',
      serial: world.serial(),
      commit: this,
      name,
      app,
      workflow,
      event,
      startedAt: world.time(),
      ...progress,
    });
  }

  status(context: string, state: StatusState, options?: StatusOptions): void {
    const { world } = this.pull;
    this.statuses = this.statuses.filter(old => old.context !== context);
    this.statuses.push({
      type: 'StatusContext',
      serial: world.serial(),
      context,
      state,
      createdAt: world.time(),
      ...options,
    });
  }
}
