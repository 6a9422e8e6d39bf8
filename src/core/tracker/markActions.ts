import { partition } from 'es-toolkit/array';
import { restoreHeld, withdrawHeld } from '../alerts/held';
import { sameJson } from '../model/collections';
import { isWritten, sourceOf } from '../model/event';
import { flag, type ItemKey } from '../model/item';
import { moveLine, type Mark, type SnoozeEnd } from '../model/mark';
import { TrackerError } from '../model/problem';
import type { Draft } from '../store/slot';
import { repoSlot } from '../store/slots';
import { marks, readLineOf } from '../store/tables';
import type { Core } from './core';
import { findSubjects, type Subject } from './subjects';

type MarkPatch = Partial<Mark>;
type Edit = (subject: Subject, draft: Draft) => MarkPatch;

/** The patch that takes another back, but for the fields that something else has changed since. */
function reversal(patch: MarkPatch, before: MarkPatch, current: MarkPatch) {
  const fields = (Object.keys(patch) as (keyof Mark)[]).filter(field =>
    sameJson(current[field], patch[field]),
  );
  return Object.fromEntries(fields.map(field => [field, before[field]]));
}

/** Reads all that is known of an item, but for the unread comments that are not among those `shown`. */
const reading =
  (shown?: ReadonlySet<string>): Edit =>
  ({ repo, row, item }, draft) => {
    const [unread, read] = partition(
      row.events,
      event =>
        shown !== undefined &&
        isWritten(event) &&
        sourceOf(event) !== row.id &&
        !shown.has(sourceOf(event)) &&
        item?.unread.some(({ id }) => id === event.id) === true,
    );
    const line = readLineOf(draft, repo, row);
    return { read: moveLine(line, read, unread), flagged: undefined };
  };

/** The user's choices about items. Each resolves to a function that undoes it, once. */
export function markActions({ state, store, now, act }: Core) {
  /** Edits one item's mark, and gives the step that takes it back. */
  function change(draft: Draft, subject: Subject, edit: Edit) {
    const { repo, row, item } = subject;
    const before = marks.get(draft, repo, row) ?? {};
    const patch = edit(subject, draft);
    marks.patch(draft, repo, row, { ...patch, touchedAt: now() });
    const held = item && withdrawHeld(draft, item, now());
    return (later: Draft) => {
      if (!later.get(repoSlot(repo))) return;
      const current = marks.get(later, repo, row) ?? {};
      marks.patch(later, repo, row, reversal(patch, before, current));
      if (held) restoreHeld(later, repo, row, held);
    };
  }

  const apply = (keys: readonly ItemKey[], edit: Edit) =>
    act(async () => {
      const subjects = findSubjects(state, keys);
      const steps = await store.update(draft =>
        subjects
          .filter(({ repo }) => draft.get(repoSlot(repo)))
          .map(subject => change(draft, subject, edit)),
      );
      return () =>
        act(() =>
          store.update(draft => steps.splice(0).forEach(step => step(draft))),
        );
    });

  return {
    markRead: (keys: readonly ItemKey[]) => apply(keys, reading()),

    /** Of the comments, marks exactly those that the user was shown, so that later arrivals stay unread. */
    markShown: (key: ItemKey, comments: readonly { id: string }[]) =>
      apply([key], reading(new Set(comments.map(({ id }) => id)))),

    /** An item marked unread counts as one. */
    markUnread: (keys: readonly ItemKey[]) =>
      apply(keys, () => ({ flagged: true })),

    /** Done reads an item, and takes it off My turn until a new reason arises. */
    setDone: (keys: readonly ItemKey[], done: boolean) =>
      apply(keys, (subject, draft) => ({
        ...(done && reading()(subject, draft)),
        done: flag(done),
      })),

    setStarred: (keys: readonly ItemKey[], starred: boolean) =>
      apply(keys, () => ({ starred: flag(starred) })),

    setMuted: (keys: readonly ItemKey[], muted: boolean) =>
      apply(keys, () => ({ muted: flag(muted) })),

    snooze: async (keys: readonly ItemKey[], until: SnoozeEnd | null) => {
      if (typeof until === 'number' && !(until > now()))
        throw new TrackerError('badValue');
      return apply(keys, () => ({ snoozedUntil: until ?? undefined }));
    },
  };
}
