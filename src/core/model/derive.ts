import { present } from './collections';
import { isComment, isPolled, makesUnseen } from './event';
import { itemKey, type Item, type Label, type Row } from './item';
import { activeSnooze, type Mark, type ReadLine } from './mark';
import { actorOf, isByMe, type Me } from './me';
import { visibilityOf, type Repository } from './repository';
import {
  concernsMe,
  involvesMe,
  isActive,
  isMentioned,
  partOf,
  sectionOf,
  unreadEvents,
  whoIsAsked,
} from './rules';
import { covers, scopeOf } from './scope';
import type { Server } from './server';
import type { Settings } from './settings';
import { reasonsOf, waitOf } from './turn';

export interface RepoContext {
  server: Server;
  me: Me;
  repo: Repository;
  labels: Record<string, Label>;
  settings: Settings;
  now: number;
}

/** Shared by the many items that have none, to save memory. */
const NONE: readonly never[] = [];
const orNone = <T>(list: readonly T[] = NONE) =>
  list.length > 0 ? list : NONE;

/** A row can hold more than the sync options now allow. */
function withSyncedParts(row: Row, settings: Settings): Row {
  const { syncComments, syncStatuses, syncReviews } = settings;
  if (syncComments && syncStatuses && syncReviews) return row;
  return {
    ...row,
    // A mention keeps its item in the user's sections.
    events: row.events.filter(
      event =>
        event.type === 'mention' ||
        covers(scopeOf(settings), partOf(event, row)),
    ),
    pull: row.pull && {
      ...row.pull,
      ...(!syncStatuses && { ci: undefined }),
      ...(!syncReviews && { verdicts: undefined, myReview: undefined }),
    },
  };
}

function turnOf(row: Row, me: Me, done: boolean) {
  const [reason] = reasonsOf(row, me);
  if (reason && !done) {
    const since = reason.events[0]?.at ?? row.updatedAt;
    return { turn: reason.turn, waiting: null, waitingSince: since };
  }
  // Done on someone else's item does not make it wait for them.
  const waiting = reason && !isByMe(row, me) ? null : waitOf(row, me);
  return { turn: null, waiting, waitingSince: waiting?.since ?? null };
}

const NO_TURN = { turn: null, waiting: null, waitingSince: null };

/** Joins a row with the user's choices. Null if it is not listed. */
export function deriveItem(
  stored: Row,
  mark: Mark | undefined,
  line: ReadLine,
  { server, me, repo, labels, settings, now }: RepoContext,
): Item | null {
  const involved = involvesMe(stored, me);
  const visibility = visibilityOf({ repo, kind: stored.kind }, settings);
  if (visibility === 'hidden' || (visibility === 'mine' && !involved))
    return null;

  const row = withSyncedParts(stored, settings);
  const muted = mark?.muted === true;
  const done = mark?.done === true;
  const snoozedUntil = activeSnooze(mark, now);
  const active = isActive({ muted, snoozedUntil });
  const section = sectionOf(row, me, snoozedUntil !== null);
  const counts = active && !settings.hiddenSections.includes(section);
  const unread = orNone(unreadEvents(row, line, me));
  const unreadCount =
    unread.filter(isComment).length || (mark?.flagged ? 1 : 0);
  const { turn, waiting, waitingSince } =
    involved && active && !repo.isArchived ? turnOf(row, me, done) : NO_TURN;
  const lastEvent = row.events.findLast(
    event =>
      (isByMe(row, me) || !isPolled(event)) &&
      (concernsMe(event, me) || isByMe(actorOf(event), me)),
  );
  return {
    key: itemKey(server.id, row.id),
    server,
    repo,
    row,
    labels: settings.syncLabels
      ? orNone(present(row.labelIds?.map(id => labels[id])))
      : NONE,
    ci: row.pull?.ci?.state ?? null,
    section,
    involved,
    mentioned: involved && isMentioned(row, me),
    asked: whoIsAsked(row, me) ?? null,
    turn,
    waiting,
    waitingSince,
    lastEvent: lastEvent ?? null,
    unread,
    unreadCount,
    badgeCount: counts ? unreadCount : 0,
    unseen: involved && unread.some(makesUnseen),
    done,
    starred: mark?.starred === true,
    muted,
    snoozedUntil,
  };
}
