import { noteRead } from '../alerts/notices';
import { sameJson } from '../model/collections';
import { flag, type CommentStub, type ItemKey } from '../model/item';
import { isUnread, readThrough, type Mark } from '../model/mark';
import { TrackerError } from '../model/problem';
import type { Draft } from '../store/slot';
import { readFloor, repoSlot } from '../store/slots';
import { markFor, marks } from '../store/tables';
import type { Core } from './core';
import { restoreHeld, withdrawHeld } from './heldAlerts';
import { findTargets, type Target } from './targets';

type Patch = Partial<Mark>;
type Edit = (target: Target, mark: Mark, draft: Draft) => Patch;

/** The mark with a patch taken back, but for the fields that something else has changed since. */
function reverted(mark: Mark, patch: Patch, before: Mark): Mark {
  const fields = (Object.keys(patch) as (keyof Mark)[]).filter(field =>
    sameJson(mark[field], patch[field]),
  );
  return {
    ...mark,
    ...Object.fromEntries(fields.map(field => [field, before[field]])),
  };
}

/** The read line after `shown`, or else after all that was known of the item. */
function lineAfter(
  { row, notice, heardThrough = 0 }: Target,
  { read }: Mark,
  floor: number,
  shown?: readonly CommentStub[],
) {
  const after = read?.after ?? floor;
  if (after === Infinity) return read;
  if (!row && !shown) {
    const heard = Object.entries(notice?.heard ?? {});
    return readThrough(
      heard.map(([id, at]) => ({ id, at })),
      { seen: {}, ...read, after: Math.max(after, heardThrough) },
      floor,
    );
  }
  const unread = (shown ?? row?.unread ?? []).filter(stub =>
    isUnread(stub, read, floor),
  );
  // With a line of its own, what the floor covered stays read through another first sync.
  return unread.length > 0 || row?.commentCount
    ? readThrough(unread, read, floor)
    : read;
}

/** Reading, muting and snoozing. Each resolves to a function that undoes it, once. */
export function markActions({ state, store, now, act }: Core) {
  /** Edits one item's mark, and gives the step that takes it back. */
  function change(draft: Draft, target: Target, edit: Edit) {
    const { key, repo, which } = target;
    const before = markFor(draft, repo, which);
    const patch = edit(target, before, draft);
    marks.put(draft, repo, { ...before, ...patch });
    const item = state.item(key);
    const held = item && withdrawHeld(draft, item, state.settings(), now());
    return (later: Draft) => {
      if (!later.get(repoSlot(repo))) return;
      const mark = markFor(later, repo, which);
      marks.put(later, repo, reverted(mark, patch, before));
      const readSince = mark.readOn !== (patch.readOn ?? before.readOn);
      if (held) restoreHeld(later, held, readSince, state.item(key));
    };
  }

  const apply = (keys: readonly ItemKey[], edit: Edit) =>
    act(async () => {
      const targets = findTargets(state, keys);
      const steps = await store.update(draft =>
        targets
          .filter(({ repo }) => draft.get(repoSlot(repo)))
          .map(target => change(draft, target, edit)),
      );
      return () =>
        act(() =>
          store.update(draft => steps.splice(0).forEach(step => step(draft))),
        );
    });

  const reading =
    (shown?: readonly CommentStub[]): Edit =>
    (target, mark, draft) => {
      const { repo, which, row, notice } = target;
      if (notice) noteRead(draft, repo, notice);
      const floor = readFloor(draft, repo, which.kind);
      return {
        read: lineAfter(target, mark, floor, shown),
        readOn: now(),
        flagged: undefined,
        ciSeen: (row?.pull ?? notice)?.ci?.turnedAt,
      };
    };

  return {
    markRead: (keys: readonly ItemKey[]) => apply(keys, reading()),

    /** Marks exactly the comments that the user was shown, so that later arrivals stay unread. */
    markShown: (key: ItemKey, comments: readonly CommentStub[]) =>
      apply([key], reading(comments)),

    /** An item marked unread counts as one. */
    markUnread: (keys: readonly ItemKey[]) =>
      apply(keys, () => ({ flagged: true })),

    setMuted: (keys: readonly ItemKey[], muted: boolean) =>
      apply(keys, () => ({
        muted: flag(muted),
        // The mute may be all that kept a closed item, which Undo needs.
        ...(!muted && { readOn: now() }),
      })),

    snooze: async (keys: readonly ItemKey[], until: number | null) => {
      if (until !== null && !(until > now()))
        throw new TrackerError('badValue');
      return apply(keys, () => ({ snoozedUntil: until ?? undefined }));
    },
  };
}
