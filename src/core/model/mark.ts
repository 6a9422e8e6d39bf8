import { isPolled, type ItemEvent } from './event';
import type { Identity } from './item';
import { DAY_MS, HOUR_MS, isWithin, OVERLAP_MS } from './time';

/** Divides an item's events into read and unread. */
export interface ReadLine {
  /** Everything up to this server time is read. */
  after: number;
  /** The later events that are read too, with their times. */
  seen?: Record<string, number>;
  /** The time of the last polled event that was read. */
  polled?: number;
}

/** A device time, or until someone replies, or until CI finishes. */
export type SnoozeEnd = number | 'reply' | 'ci';

/** The user's choices about one item. */
export interface Mark extends Identity {
  read?: ReadLine;
  /** Device time of the user's last action on it. */
  touchedAt?: number;
  /** Marked unread by the user. */
  flagged?: true;
  muted?: true;
  starred?: true;
  done?: true;
  snoozedUntil?: SnoozeEnd;
  /** Device time at which its item left the lists for good. */
  orphanedAt?: number;
}

/** How long a mark outlasts its item, in case that comes back. */
export const ORPHAN_LIFETIME_MS = 30 * DAY_MS;

export const isUnread = (event: ItemEvent, line: ReadLine) =>
  isPolled(event)
    ? event.at > (line.polled ?? 0)
    : event.at > line.after && line.seen?.[event.id] === undefined;

/** A line with these events on either side. It stops short of the newest read one, so that one which syncs late is still unread. */
export function moveLine(
  line: ReadLine,
  read: readonly ItemEvent[],
  unread: readonly ItemEvent[],
): ReadLine {
  let { after, polled } = line;
  const seen = { ...line.seen };
  for (const event of read) {
    if (isPolled(event)) {
      polled = Math.max(polled ?? 0, event.at);
    } else {
      after = Math.max(after, event.at - OVERLAP_MS);
      seen[event.id] = event.at;
    }
  }
  for (const event of unread) {
    if (isPolled(event)) continue;
    after = Math.min(after, event.at - 1);
    delete seen[event.id];
  }
  const later = Object.entries(seen).filter(([, at]) => at > after);
  return { after, seen: Object.fromEntries(later), polled };
}

/** Null once the snooze has ended. */
export function activeSnooze(mark: Mark | undefined, now: number) {
  const end = mark?.snoozedUntil ?? null;
  return typeof end === 'number' && end <= now ? null : end;
}

/** These choices keep a merged or closed item past the retention time. */
export const keepsItem = (mark: Mark | undefined) =>
  Boolean(mark?.muted ?? mark?.starred ?? mark?.flagged);

/** While this holds, the item may be open or an action on it undone, so nothing of it is pruned. */
export const wasJustTouched = (mark: Mark | undefined, now: number) =>
  isWithin(HOUR_MS, mark?.touchedAt, now);
