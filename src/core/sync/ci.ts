import { fetchChecks, type CiReading } from '../github/checks';
import { idsOf } from '../github/graph';
import type { Change } from '../model/change';
import type { CiSummary, Row } from '../model/item';
import { involvesMe } from '../model/rules';
import { checksKey, type CheckList } from '../store/texts';
import type { Draft } from '../store/slot';
import { inBatches } from './batches';
import type { Session } from './session';

interface Observed {
  id: string;
  previous: Row | undefined;
  ci?: CiReading;
}

const CHECK_LISTS_PER_REQUEST = 25;

/** Stands for a result from before the app looked. Whatever the first reading shows is no news. */
export const CI_UNREAD: CiSummary = {
  state: null,
  commit: '',
  counts: 'unread',
};

/** A hash is abbreviated to seven digits or more. */
const sameCommit = (a: CiReading, b: CiSummary | undefined) =>
  a.commit.slice(0, 7) === b?.commit.slice(0, 7);

const sameResult = (a: CiReading, b: CiSummary | undefined) =>
  sameCommit(a, b) && a.counts === b?.counts;

/**
 * Adds the check list where the counts have moved and it matters: a red result may rest on a run
 * that has since passed, and one that involves the user should be readable offline.
 */
export async function addCheckLists(
  session: Session,
  observed: Observed[],
  always = false,
) {
  const wanted = observed.filter(({ ci, previous }) => {
    if (!ci?.state) return false;
    if (always) return true;
    if (sameResult(ci, previous?.pull?.ci)) return false;
    return (
      ci.state === 'failure' || (previous !== undefined && involvesMe(previous))
    );
  });
  await inBatches(
    session,
    wanted,
    CHECK_LISTS_PER_REQUEST,
    async batch => {
      const readings = await fetchChecks(session.client, idsOf(batch));
      batch.forEach((entry, index) => (entry.ci = readings[index]));
    },
    entry => (entry.ci = undefined),
  );
}

/** The summary to store after a reading, and the change if the result has turned red or green. */
export function judgeCi(
  reading: CiReading | undefined,
  earlier: CiSummary | undefined,
  announce: boolean,
  now: number,
): { ci: CiSummary | undefined; changes: Change[] } {
  if (!reading || (!reading.checks && sameResult(reading, earlier))) {
    return { ci: earlier, changes: [] };
  }
  const { state, commit, counts, denied } = reading;
  // A new commit has a result of its own, even if no sync saw it pending.
  const moved = state !== earlier?.state || !sameCommit(reading, earlier);
  const turned =
    announce &&
    moved &&
    !earlier?.denied &&
    earlier?.counts !== CI_UNREAD.counts &&
    (state === 'success' || state === 'failure');
  const pendingSince = moved ? now : earlier.pendingSince;
  const turnedAt = moved ? undefined : earlier.turnedAt;
  return {
    ci: {
      state,
      commit,
      counts,
      denied,
      pendingSince: state === 'pending' ? pendingSince : undefined,
      turnedAt: turned ? now : turnedAt,
    },
    changes: turned
      ? [
          {
            id: `${commit}/${counts}`,
            event: 'status',
            at: now,
            actor: null,
            ci: state,
          },
        ]
      : [],
  };
}

export function saveCheckList(
  draft: Draft,
  serverId: string,
  { id, ci }: Omit<Observed, 'previous'>,
) {
  if (!ci?.checks) return;
  const list: CheckList = {
    commit: ci.commit,
    counts: ci.counts,
    checks: ci.checks,
  };
  draft.write(checksKey(serverId, id), JSON.stringify(list));
}
