import type { CiResult } from '../../github/checks';
import { present } from '../../model/collections';
import { eventId, isPolled, type ItemEvent } from '../../model/event';
import { flag, type CiSummary, type Row } from '../../model/item';
import { isByMe, type Me } from '../../model/me';
import { covers } from '../../model/scope';
import { isReadyToMerge } from '../../model/turn';

/** A pull request's CI and conflict as just read. Each is absent if GitHub did not say. */
export interface PullStatus {
  ci?: CiResult;
  conflict?: boolean;
}

const NO_CHECKS: CiSummary = { state: null, commit: '', counts: '' };

/** A hash is abbreviated to seven digits or more. */
const short = (ci: CiResult | undefined) => ci?.commit.slice(0, 7);

export const isSameResult = (a: CiResult, b: CiSummary | undefined) =>
  short(a) === short(b) && a.counts === b?.counts;

function nextCi(
  { ci: result, conflict }: PullStatus,
  earlier: CiSummary | undefined,
  now: number,
): CiSummary | undefined {
  if (!result) return earlier;
  const { checks, ...summary } = result;
  if (!checks && isSameResult(result, earlier)) return earlier;
  const same =
    result.state === earlier?.state && short(result) === short(earlier)
      ? earlier
      : undefined;
  // Workflows do not start while there is a conflict. A result that had passed stays passed.
  const untested =
    result.state === 'success' &&
    (result.untested ?? conflict) &&
    (!same || same.untested);
  return {
    ...summary,
    untested: flag(untested),
    pendingSince:
      result.state === 'pending' ? (same?.pendingSince ?? now) : undefined,
  };
}

/** The polled events that a row's state bears out, without their times. */
function statesOf(row: Row, me: Me): Omit<ItemEvent, 'at'>[] {
  const { ci, conflict } = row.pull ?? {};
  if (row.state !== 'open') return [];
  const state = ci?.untested || ci?.state === 'pending' ? null : ci?.state;
  return present<Omit<ItemEvent, 'at'>>([
    state && { id: eventId(short(ci), state), type: 'status', ci: state },
    conflict && isByMe(row, me) ? { id: 'conflict', type: 'conflict' } : null,
    isReadyToMerge(row, me) ? { id: 'mergeable', type: 'readyToMerge' } : null,
  ]);
}

/** Whether a row could have shown this type of event. If not, finding it now is no change. */
function couldShow(row: Row, { type }: Pick<ItemEvent, 'type'>, me: Me) {
  const { scope, pull } = row;
  if (type === 'status')
    return covers(scope, 'statuses') && pull?.ci && !pull.ci.denied;
  return (
    isByMe(row, me) &&
    (type === 'conflict' ? scope !== 0 : covers(scope, 'reviews'))
  );
}

/** A row with its CI and conflict brought up to date, and an event for each change. A `'new'` item started with none. */
export function withStatus(
  row: Row,
  previous: Row | 'new' | undefined,
  status: PullStatus,
  me: Me,
  now: number,
): Row {
  if (!row.pull) return row;
  const before =
    previous === 'new'
      ? { ...row, pull: { ...row.pull, ci: NO_CHECKS, verdicts: undefined } }
      : previous;
  const conflict = status.conflict ?? row.pull.conflict;
  const ci = covers(row.scope, 'statuses')
    ? nextCi({ ...status, conflict }, before?.pull?.ci, now)
    : undefined;
  const next = { ...row, pull: { ...row.pull, conflict: flag(conflict), ci } };

  const held = before ? statesOf(before, me).map(({ id }) => id) : [];
  const states = statesOf(next, me);
  const kept = row.events.filter(
    event => !isPolled(event) || states.some(({ id }) => id === event.id),
  );
  const added = states
    .filter(({ id }) => !held.includes(id) && !kept.some(one => one.id === id))
    .filter(state => before && couldShow(before, state, me))
    .map(state => ({ ...state, at: now }));
  return { ...next, events: [...kept, ...added] };
}
