import {
  isComment,
  isVerdict,
  isWritten,
  makesUnseen,
  sourceOf,
  type ItemEvent,
} from './event';
import type { Item, Row, Section } from './item';
import {
  isUnread,
  keepsItem,
  wasJustTouched,
  type Mark,
  type ReadLine,
} from './mark';
import { actorOf, isByMe, namesOf, type Me } from './me';
import type { Part } from './scope';
import type { Settings } from './settings';
import { DAY_MS } from './time';

/** False for the user's own actions, for what an ignored author wrote, and for a team that is switched off. */
export function concernsMe(event: ItemEvent, me: Me) {
  const actor = actorOf(event);
  return (
    !isByMe(actor, me) &&
    !(isWritten(event) && me.ignores(actor)) &&
    (event.team === undefined || me.teams.includes(event.team))
  );
}

/** The part of an item that must be synced for an event to be found. */
export function partOf(event: ItemEvent, row: Row): Part {
  if (event.type === 'status') return 'statuses';
  if (isVerdict(event) || event.type === 'readyToMerge') return 'reviews';
  return isWritten(event) && sourceOf(event) !== row.id ? 'comments' : 'basics';
}

export const isAssigned = (row: Row, { login }: Me) =>
  row.assignees?.includes(login) === true;

/** Those of the user's login and teams that are asked to review. Nobody reviews their own pull request for a team. */
export function askedNames(row: Row, me: Me) {
  const requested = row.pull?.requested;
  if (!requested || isByMe(row, me)) return [];
  return namesOf(me).filter(name => requested.includes(name));
}

export const whoIsAsked = (row: Row, me: Me) => askedNames(row, me).at(0);

export const isMentioned = (row: Row, me: Me) =>
  row.events.some(event => event.type === 'mention' && concernsMe(event, me));

export const involvesMe = (row: Row, me: Me) =>
  isByMe(row, me) ||
  isAssigned(row, me) ||
  row.participated === true ||
  whoIsAsked(row, me) !== undefined ||
  isMentioned(row, me);

export function sectionOf(row: Row, me: Me, snoozed: boolean): Section {
  if (row.state !== 'open') return row.state;
  if (snoozed) return 'snoozed';
  if (isByMe(row, me) || isAssigned(row, me)) return 'mine';
  if (row.participated) return 'participated';
  return involvesMe(row, me) ? 'mentioned' : 'others';
}

export const unreadEvents = (row: Row, line: ReadLine, me: Me) =>
  row.events.filter(event => isUnread(event, line) && concernsMe(event, me));

/** A muted or snoozed item neither counts nor alerts. */
export const isActive = (item: Pick<Item, 'muted' | 'snoozedUntil'>) =>
  !item.muted && item.snoozedUntil === null;

export const retentionStart = ({ retentionDays }: Settings, now: number) =>
  now - retentionDays * DAY_MS;

/** Whether a merged or closed item stays past the retention time. */
export const outlastsRetention = (
  row: Row,
  mark: Mark | undefined,
  line: ReadLine,
  me: Me,
  now: number,
) =>
  keepsItem(mark) ||
  wasJustTouched(mark, now) ||
  (involvesMe(row, me) &&
    unreadEvents(row, line, me).some(
      event => isComment(event) || makesUnseen(event),
    ));
