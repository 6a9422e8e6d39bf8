import { partition } from 'es-toolkit/array';
import type { ItemAction } from '../../github/toItem';
import { isComment, isVerdict, type ItemEvent } from '../../model/event';
import type { Row } from '../../model/item';
import {
  isUnread,
  moveLine,
  ORPHAN_LIFETIME_MS,
  type Mark,
  type ReadLine,
} from '../../model/mark';
import { actorOf, isByMe, type Me } from '../../model/me';
import { concernsMe } from '../../model/rules';
import { covers } from '../../model/scope';
import { DAY_MS } from '../../model/time';
import { reasonsOf } from '../../model/turn';
import { involvedSince } from './news';

/** How far back a first sync looks for comments that still wait for the user. */
const WAITING_COMMENTS_MS = 7 * DAY_MS;

export interface Comparison {
  previous: Row | undefined;
  row: Row;
  /** What others did in between. */
  news: ItemEvent[];
  since: number;
  actions: ItemAction[];
}

interface Viewpoint {
  me: Me;
  now: number;
  replyMarksRead: boolean;
}

/** For an item that is new to this device, tells whether an event is unread. Undefined leaves that to the read line. */
function firstSight(
  line: ReadLine,
  { row, news, actions }: Comparison,
  { me, now }: Viewpoint,
) {
  const waits =
    row.state === 'open' && involvedSince(row, actions, me) <= line.after;
  // A closed item may have been here before, and read, with a mark that has gone since.
  const wasClosed =
    row.state !== 'open' || news.some(({ type }) => type === 'reopen');
  return (event: ItemEvent) => {
    const age = now - event.at;
    if (wasClosed && age > ORPHAN_LIFETIME_MS) return false;
    const isWaiting = isComment(event) && !event.answered;
    return waits && isWaiting && age < WAITING_COMMENTS_MS ? true : undefined;
  };
}

function nextLine(
  line: ReadLine,
  isOwn: boolean,
  comparison: Comparison,
  viewpoint: Viewpoint,
) {
  const { previous, row, news } = comparison;
  const overrule =
    previous || isOwn ? null : firstSight(line, comparison, viewpoint);
  const known = new Set(previous?.events.map(({ id }) => id));
  const fresh = new Set(news);

  function shouldBeUnread(event: ItemEvent) {
    if (event.answered && viewpoint.replyMarksRead) return false;
    if (fresh.has(event)) return true;
    // An old assignment or verdict that has only now been read must not light up the item.
    const filledIn =
      previous && !known.has(event.id) && event.at <= previous.updatedAt;
    if (filledIn && !isComment(event)) return false;
    return overrule?.(event) ?? isUnread(event, line);
  }

  const [unread, read] = partition(
    row.events.filter(event => !isByMe(actorOf(event), viewpoint.me)),
    shouldBeUnread,
  );
  const holds =
    unread.every(event => isUnread(event, line)) &&
    !read.some(event => isUnread(event, line));
  return holds ? line : moveLine(line, read, unread);
}

function endsSnooze(mark: Partial<Mark>, comparison: Comparison, me: Me) {
  const { previous, row } = comparison;
  const news = comparison.news.filter(event => concernsMe(event, me));
  if (!mark.muted && news.some(({ type }) => type === 'mention')) return true;
  if (typeof mark.snoozedUntil !== 'string') return false;
  if (row.state !== 'open' && row.state !== previous?.state) return true;
  if (mark.snoozedUntil === 'reply')
    return news.some(one => !one.bot && (isComment(one) || isVerdict(one)));
  const isPending = (one?: Row) => one?.pull?.ci?.state === 'pending';
  return (
    (isPending(previous) && !isPending(row)) ||
    news.some(({ type }) => type === 'status')
  );
}

/** What a sync changes in the user's mark. `line` is the item's read line so far, its own or not. */
export function nextMark(
  mark: Partial<Mark>,
  line: ReadLine,
  comparison: Comparison,
  viewpoint: Viewpoint,
) {
  const { previous, row } = comparison;
  const { me, replyMarksRead } = viewpoint;
  const read = nextLine(line, mark.read !== undefined, comparison, viewpoint);
  const replied =
    previous &&
    covers(previous.scope, 'comments') &&
    row.myReply?.id !== previous.myReply?.id &&
    (row.myReply?.at ?? 0) >= previous.updatedAt;
  const hasNewReason = () =>
    reasonsOf(row, me).some(({ events }) =>
      events.some(event => isUnread(event, read)),
    );
  return {
    read,
    flagged: replied && replyMarksRead ? undefined : mark.flagged,
    done: mark.done && (hasNewReason() ? undefined : mark.done),
    snoozedUntil:
      mark.snoozedUntil && !endsSnooze(mark, comparison, me)
        ? mark.snoozedUntil
        : undefined,
    orphanedAt: undefined,
  };
}
