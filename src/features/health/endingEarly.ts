import type { SyncRun } from '../../core/model/syncRun';

const RUNS_IN_A_ROW = 3;

/** Whether the latest background runs all ran out of time. `runs` are newest first. */
export function keepEndingEarly(runs: readonly SyncRun[]) {
  const stopped = runs
    .filter(({ trigger }) => trigger === 'background')
    .slice(0, RUNS_IN_A_ROW)
    .filter(({ outcome }) => outcome === 'stopped');
  return stopped.length === RUNS_IN_A_ROW;
}
