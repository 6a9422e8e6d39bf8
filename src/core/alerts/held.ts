import { partition } from 'es-toolkit/array';
import type { AlertEvent } from '../model/alertState';
import type { Identity, Item } from '../model/item';
import { activeSnooze, isUnread } from '../model/mark';
import type { RepoRef } from '../model/repository';
import { isActive } from '../model/rules';
import type { Draft } from '../store/slot';
import { alertStates, marks, readLineOf } from '../store/tables';
import { joinEvents } from './events';

/** Takes out the alerts held by quiet hours that an item's new mark silences, so that only its Undo can let them sound. */
export function withdrawHeld(draft: Draft, { repo, row }: Item, now: number) {
  const all = alertStates.get(draft, repo, row)?.held;
  if (!all) return undefined;
  const mark = marks.get(draft, repo, row);
  const line = readLineOf(draft, repo, row);
  const active = isActive({
    muted: mark?.muted === true,
    snoozedUntil: activeSnooze(mark, now),
  });
  const [held, withdrawn] = partition(
    all,
    one => active && one.type !== 'view' && isUnread(one, line),
  );
  alertStates.patch(draft, repo, row, { held });
  return withdrawn;
}

/** Puts them back. The next pass drops those that have been read, or are no longer true. */
export function restoreHeld(
  draft: Draft,
  repo: RepoRef,
  item: Identity,
  withdrawn: AlertEvent[],
) {
  const held = joinEvents(withdrawn, alertStates.get(draft, repo, item)?.held);
  alertStates.patch(draft, repo, item, { held });
}
