import { sha1 } from './ids';
import type { Pull } from './pull';
import type { Login } from './world';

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

/** One app's or one workflow's runs on a commit. */
export interface CheckSuite {
  serial: number;
  app: string;
  workflow: string | null;
  event: string;
  createdAt: number;
  runs: CheckRun[];
}

export interface CheckRun {
  type: 'CheckRun';
  serial: number;
  commit: Commit;
  suite: CheckSuite;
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

/** From the newest run of each check; null until there are some and all have finished. */
export function conclusionOf({ runs }: CheckSuite): CheckState | null {
  const states = [...new Map(runs.map(run => [run.name, run.state])).values()];
  if (states.some(state => isAmong(UNFINISHED, state))) {
    return null;
  }
  return (
    states.find(state => isAmong(FAILED, state)) ??
    states.find(state => state === 'SUCCESS') ??
    states[0] ??
    null
  );
}

/** A commit and its CI. Nothing here moves the pull request's `updatedAt`. */
export class Commit {
  readonly type = 'PullRequestCommit';
  readonly pull: Pull;
  readonly serial: number;
  readonly createdAt: number;
  readonly author: Login;
  message: string;
  suites: CheckSuite[] = [];
  /** Oldest first, superseded runs included. */
  runs: CheckRun[] = [];
  statuses: CommitStatus[] = [];

  constructor(pull: Pull, author: Login, message: string) {
    this.author = author;
    this.message = message;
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

  /** Gives the suite of that app and workflow, making it if need be. */
  suite({
    app = 'github-actions',
    workflow = 'CI',
    event = 'pull_request',
  }: CheckOptions): CheckSuite {
    let suite = this.suites.find(
      known =>
        known.app === app &&
        known.workflow === workflow &&
        known.event === event,
    );
    if (!suite) {
      const [serial, createdAt] = [this.suites.length, this.pull.world.time()];
      suite = { serial, app, workflow, event, createdAt, runs: [] };
      this.suites.push(suite);
    }
    return suite;
  }

  check(name: string, state: CheckState, options: CheckOptions = {}): void {
    const { world } = this.pull;
    const suite = this.suite(options);
    const { app, workflow, event } = suite;
    const progress = {
      state,
      title: options.title ?? null,
      completedAt: isAmong(UNFINISHED, state) ? null : world.time(),
    };
    const running = suite.runs.find(
      run => run.completedAt === null && run.name === name,
    );
    if (running) {
      Object.assign(running, progress);
      return;
    }
    const run: CheckRun = {
      type: 'CheckRun',
      serial: world.serial(),
      commit: this,
      suite,
      name,
      app,
      workflow,
      event,
      startedAt: world.time(),
      ...progress,
    };
    this.runs.push(run);
    suite.runs.push(run);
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
