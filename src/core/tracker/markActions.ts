import { noteRead } from '../alerts/notices';
import { present } from '../model/collections';
import { flag, type CommentStub, type Item, type ItemKey } from '../model/item';
import { isUnread, readThrough, type Mark } from '../model/mark';
import { TrackerError } from '../model/problem';
import { unreadOf } from '../model/rules';
import type { Draft } from '../store/slot';
import { ledgersSlot, repoSlot } from '../store/slots';
import { markFor, marks } from '../store/tables';
import type { Core } from './core';

type Patch = Partial<Mark>;
type Edit = (item: Item, mark: Mark, floor: number) => Patch | null;

/** Applies a patch, and gives the one that takes it back. */
function patchMark(draft: Draft, { repo, row }: Item, patch: Patch): Patch {
  if (!draft.get(repoSlot(repo))) return {};
  const mark = markFor(draft, repo, row);
  marks.put(draft, repo, { ...mark, ...patch });
  const fields = Object.keys(patch) as (keyof Mark)[];
  return Object.fromEntries(fields.map(field => [field, mark[field]]));
}

/** Reading, muting and snoozing. Each resolves to a function that undoes it. */
export function markActions({ state, store, now, act }: Core) {
  const apply = (keys: readonly ItemKey[], edit: Edit) =>
    act(async () => {
      // Taken before the write is queued, so that what a sync saves meanwhile stays unread.
      const items = present(keys.map(key => state.item(key)));
      const undoing = await store.update(draft =>
        items.flatMap(item => {
          const { repo, row } = item;
          const floor = draft.get(ledgersSlot(repo))[row.kind]?.floor ?? 0;
          const patch = edit(item, markFor(draft, repo, row), floor);
          if (patch?.readOn !== undefined) noteRead(draft, item);
          return patch ? [{ item, patch: patchMark(draft, item, patch) }] : [];
        }),
      );
      return () =>
        act(() =>
          store.update(draft =>
            undoing.forEach(({ item, patch }) => patchMark(draft, item, patch)),
          ),
        );
    });

  const reading = (
    { row }: Item,
    mark: Mark,
    floor: number,
    shown: readonly CommentStub[],
  ): Patch => ({
    // With a line of its own, what the floor covered stays read through another first sync.
    read:
      shown.length + row.commentCount > 0
        ? readThrough(shown, mark.read, floor)
        : mark.read,
    readOn: now(),
    flagged: undefined,
    ciSeen: row.pull?.ci?.turnedAt,
  });

  return {
    markRead: (keys: readonly ItemKey[]) =>
      apply(keys, (item, mark, floor) =>
        reading(item, mark, floor, unreadOf(item.row, mark, floor)),
      ),

    /** Marks exactly the comments that the user was shown, so that later arrivals stay unread. */
    markShown: (key: ItemKey, comments: readonly CommentStub[]) =>
      apply([key], (item, mark, floor) => {
        const shown = comments.filter(stub => isUnread(stub, mark.read, floor));
        return reading(item, mark, floor, shown);
      }),

    /** An item marked unread counts as one. */
    markUnread: (keys: readonly ItemKey[]) =>
      apply(keys, () => ({ flagged: true })),

    setMuted: (keys: readonly ItemKey[], muted: boolean) =>
      apply(keys, () => ({ muted: flag(muted) })),

    snooze: async (keys: readonly ItemKey[], until: number | null) => {
      if (until !== null && !(until > now()))
        throw new TrackerError('badValue');
      return apply(keys, () => ({ snoozedUntil: until ?? undefined }));
    },
  };
}
