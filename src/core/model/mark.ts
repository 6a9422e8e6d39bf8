import type { CommentStub, Kind } from './item';
import { HOUR_MS, isWithin, OVERLAP_MS } from './time';

/** Everything up to `after` is read, and so are the later comments in `seen`. Times are the server's. */
interface ReadLine {
  after: number;
  seen: Record<string, number>;
}

/** The user's choices about one item. */
export interface Mark {
  id: string;
  number: number;
  kind: Kind;
  read?: ReadLine;
  /** Device time of the last reading or unmuting. */
  readOn?: number;
  /** Marked unread by the user. */
  flagged?: true;
  /** The CI result's `turnedAt` at the last reading. */
  ciSeen?: number;
  muted?: true;
  snoozedUntil?: number;
}

/** Without a read line of its own, an item follows its repository's floor. */
export const isUnread = (
  { id, at }: CommentStub,
  read: ReadLine | undefined,
  floor: number,
) => (read ? at > read.after && !(id in read.seen) : at > floor);

/** Stops short of the newest comment shown, so that one which syncs late is still unread. */
export function readThrough(
  shown: readonly Pick<CommentStub, 'id' | 'at'>[],
  read: ReadLine | undefined,
  floor: number,
): ReadLine {
  const after = shown.reduce(
    (latest, { at }) => Math.max(latest, at - OVERLAP_MS),
    read?.after ?? floor,
  );
  const seen = [
    ...Object.entries(read?.seen ?? {}),
    ...shown.map(({ id, at }) => [id, at] as const),
  ];
  return {
    after,
    seen: Object.fromEntries(seen.filter(([, at]) => at > after)),
  };
}

/** While this holds, the item may be open or an action on it undone, so nothing of it is pruned. */
export const wasJustRead = (mark: Mark | undefined, now: number) =>
  isWithin(HOUR_MS, mark?.readOn, now);
