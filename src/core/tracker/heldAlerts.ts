import { joinChanges } from '../alerts/events';
import { editNotice, type TrackedChange } from '../alerts/notices';
import { userRules } from '../alerts/rules';
import type { Item } from '../model/item';
import type { Settings } from '../model/settings';
import type { Draft } from '../store/slot';
import { markFor, notices } from '../store/tables';

/** Alerts that an action took out of the quiet hours' queue, so that nothing but its Undo can let them sound. */
export interface Withdrawn {
  from: Item;
  changes: TrackedChange[];
}

/** Takes out the held alerts that the item's new mark silences. */
export function withdrawHeld(
  draft: Draft,
  item: Item,
  settings: Settings,
  now: number,
): Withdrawn | undefined {
  const { repo, row } = item;
  const held = notices.get(draft, repo, row)?.held;
  if (!held) return undefined;
  const { muted = false, snoozedUntil = 0 } = markFor(draft, repo, row);
  const rulesFor = userRules(draft, settings);
  const silences = rulesFor({
    ...item,
    muted,
    snoozedUntil: snoozedUntil > now ? snoozedUntil : null,
  });
  editNotice(draft, repo, row, () => ({
    held: held.filter(change => !silences(change)),
  }));
  return { from: item, changes: held.filter(silences) };
}

/** Puts them back, but for what was read since, and a CI result or a state that has given way to another. */
export function restoreHeld(
  draft: Draft,
  { from, changes }: Withdrawn,
  readSince: boolean,
  { repo, row, ci }: Item = from,
) {
  const restored = changes
    // A comment's own read mark decides.
    .filter(change => !readSince || change.inComment)
    .filter(change => change.event !== 'status' || change.ci === ci)
    .filter(
      ({ event }) =>
        !['close', 'reopen'].includes(event) || row.state === from.row.state,
    )
    .map(change => ({ ...change, read: undefined }));
  if (restored.length === 0) return;
  const { id, number, kind } = row;
  const notice = notices.get(draft, repo, row) ?? { id, number, kind };
  notices.put(draft, repo, {
    ...notice,
    held: joinChanges(restored, notice.held),
  });
}
