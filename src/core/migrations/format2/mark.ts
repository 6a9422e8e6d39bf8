import { partition } from 'es-toolkit/array';
import {
  isComment,
  isPolled,
  sourceOf,
  type ItemEvent,
} from '../../model/event';
import type { Row } from '../../model/item';
import { isUnread, type Mark, type ReadLine } from '../../model/mark';
import { changesIn, toEvent } from './changes';
import type { OldItem } from './format1';

/** `floor` is where its feed's unread comments began. */
export function convertMark(
  { id, number, kind, mark }: OldItem,
  floor: number | undefined,
): Mark {
  const { readOn, ciSeen, read, ...choices } = mark ?? {};
  const line = read ?? (ciSeen && floor ? { after: floor } : undefined);
  return {
    ...choices,
    id,
    number,
    kind,
    read: line && { ...line, polled: ciSeen },
    touchedAt: readOn,
  };
}

/** A read line was only for comments and CI. Any other event is unread only if an alert still tells of it. */
export function extendLine(
  line: ReadLine,
  { id, notice }: OldItem,
  { events }: Row,
): ReadLine {
  const told = changesIn(notice)
    .filter(change => !change.read)
    .map(toEvent);
  const isStillUnread = (event: ItemEvent) => {
    if (isComment(event) || isPolled(event)) return isUnread(event, line);
    const alert = told.find(one => one.id === event.id);
    if (event.type !== 'mention' || sourceOf(event) === id) return !!alert;
    const wasEditedIn = alert !== undefined && alert.at > event.at;
    return wasEditedIn || isUnread({ ...event, id: sourceOf(event) }, line);
  };
  if (events.every(one => isStillUnread(one) === isUnread(one, line)))
    return line;

  // The line never moves forward, which would read comments that are not stored.
  const [unread, read] = partition(
    events.filter(event => !isPolled(event)),
    isStillUnread,
  );
  const after = Math.min(line.after, (unread[0]?.at ?? Infinity) - 1);
  const seen = read.filter(({ at }) => at > after).map(one => [one.id, one.at]);
  return {
    ...line,
    after,
    seen: { ...line.seen, ...Object.fromEntries(seen) },
  };
}
