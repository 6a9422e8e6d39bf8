import {
  isPolled,
  isWritten,
  type ActionType,
} from '../../../core/model/event';
import type { Row } from '../../../core/model/item';
import type {
  Extras,
  TimelineEntry,
  TimelineType,
} from '../../../core/model/timeline';

/** The stored timeline, followed by what syncs have learnt since the item was last opened. */
export function timelineOf(
  extras: Extras | null | undefined,
  row: Row,
  login: string,
): TimelineEntry[] {
  const later = row.events.flatMap(event => {
    const { id, at, actor, team } = event;
    if (
      !actor ||
      isWritten(event) ||
      isPolled(event) ||
      at <= (extras?.updatedAt ?? 0)
    )
      return [];
    const type = event.type as ActionType;
    const subject = type === 'close' ? row.closeReason : (team ?? login);
    return [{ id, at, type, author: actor, subject }];
  });
  return [...(extras?.timeline ?? []), ...later];
}

const JOINED: readonly TimelineType[] = [
  'label',
  'unlabel',
  'assignment',
  'unassignment',
  'reviewRequest',
  'requestRemoved',
];

/** Three labels that one person added in a row make one line. */
export const sharesLine = (a: TimelineEntry, b: TimelineEntry) =>
  a.type === b.type && a.author === b.author && JOINED.includes(a.type);

/** These are never folded away. */
export const changesState = ({ type }: TimelineEntry) =>
  type === 'merge' || type === 'close' || type === 'reopen';
