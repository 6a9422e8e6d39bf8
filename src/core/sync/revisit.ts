import { isWithin, OVERLAP_MS } from '../model/time';
import type { Draft } from '../store/slot';
import { repoSlot } from '../store/slots';
import {
  ledgerOf,
  patchProgress,
  progressOf,
  withEntry,
  type Feed,
} from './feed';
import type { Session } from './session';

/** Whether an update is so recent that another may yet come in the same second, or turn up late. */
export const isFresh = ({ serverTime }: Session, updatedAt: number) =>
  updatedAt >= serverTime - OVERLAP_MS;

interface Reading {
  /** The item's update time, if that has moved. */
  changedAt: number | undefined;
  /** It was read by itself, with no look at its feed. */
  alone: boolean;
}

/** Times are whole seconds, so an item read just after a change is read again, and its feed listed, at least a second later. */
export function planRevisit(
  draft: Draft,
  session: Session,
  { feed, id }: { feed: Feed; id: string },
  { changedAt, alone }: Reading,
) {
  if (!ledgerOf(draft, feed)) return;
  const { revisit } = progressOf(draft, feed);
  const readAt = revisit?.[id];
  let next: number | undefined;
  if (changedAt !== undefined) {
    const archived = draft.get(repoSlot(feed.repo))?.isArchived;
    if (isFresh(session, changedAt) && !archived) next = session.now();
  } else if (alone || isWithin(1000, readAt, session.startedAt)) {
    next = readAt;
  }
  if (next !== readAt)
    patchProgress(draft, feed, { revisit: withEntry(revisit, id, next) });
}
