import type { ItemAction } from '../../github/toItem';
import { present } from '../../model/collections';
import {
  isComment,
  isPolled,
  type EventType,
  type ItemEvent,
} from '../../model/event';
import type { Row } from '../../model/item';
import { actorOf, isByMe, type Me } from '../../model/me';
import { askedNames, concernsMe, partOf } from '../../model/rules';
import { covers } from '../../model/scope';
import { DAY_MS, OVERLAP_MS } from '../../model/time';
import type { QueueEntry } from '../../store/queue';
import { requestTo } from './actionEvents';

/** The searches start over daily, so whatever their index is late with turns up within this time. */
const LONGEST_SEARCH_DELAY_MS = 2 * DAY_MS;

const INVOLVING: EventType[] = ['mention', 'assignment', 'reviewRequest'];

/** When an item came to involve the user. The row must have all its events. */
export function involvedSince(row: Row, actions: ItemAction[], me: Me) {
  const events = row.events.filter(
    event =>
      isByMe(actorOf(event), me) ||
      (INVOLVING.includes(event.type) && concernsMe(event, me)),
  );
  // The last edit may be what added a mention.
  const times = events.map(({ type, at, editedAt = at }) =>
    type === 'mention' ? editedAt : at,
  );
  // A request involves the user at once, though on a draft it is no event yet.
  const requests = askedNames(row, me).map(
    name => requestTo(actions, name)?.at ?? row.pull?.requestedAt,
  );
  return Math.min(...times, ...present([row.myReply?.at, ...requests]));
}

export const earliestNews = ({
  since = Infinity,
  searchedAt = 0,
}: QueueEntry) => Math.max(since, searchedAt - LONGEST_SEARCH_DELAY_MS);

/**
 * Where history ends for an item that has no row: at the previous sync. What made it involve the user
 * is news even if search was slow to find it. What a transferred issue brings along is not.
 */
export function historyEnd(
  row: Row,
  actions: ItemAction[],
  entry: QueueEntry,
  me: Me,
) {
  const movedAt = row.events.find(({ type }) => type === 'moved')?.at ?? 0;
  return Math.max(
    earliestNews(entry),
    Math.min(entry.searchedAt ?? 0, involvedSince(row, actions, me) - 1),
    entry.lastKnown ? 0 : movedAt - 1,
  );
}

/** What has happened between two rows of an item, and after `since`. */
export function compareRows(
  previous: Row | undefined,
  row: Row,
  since: number,
): ItemEvent[] {
  if (!previous) return row.events.filter(({ at }) => at > since);
  const known = new Set(previous.events.map(({ id }) => id));
  const { scope, updatedAt } = previous;
  return row.events.filter(event => {
    // An event can turn up late. But if the previous row lacked its part, being absent from it means nothing.
    // Only comments are the same whoever the user is.
    const hadPart =
      (isComment(event) || covers(scope, 'basics')) &&
      covers(scope, partOf(event, row));
    const oldest = Math.max(since, updatedAt - (hadPart ? OVERLAP_MS : 0));
    return !known.has(event.id) && (isPolled(event) || event.at > oldest);
  });
}
