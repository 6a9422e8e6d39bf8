import type { ItemAction } from '../../github/toItem';
import { largest, sameJson } from '../../model/collections';
import { isPolled, type EventType } from '../../model/event';
import type { Row } from '../../model/item';
import { isUnread, wasJustTouched, type ReadLine } from '../../model/mark';
import { actorOf, isByMe, meOn, type Me } from '../../model/me';
import { isFollowed, type Repository } from '../../model/repository';
import { OVERLAP_MS } from '../../model/time';
import type { Draft } from '../../store/slot';
import { baselinesSlot, serverOf } from '../../store/slots';
import { alertStates, marks, rows } from '../../store/tables';
import { writeCheckList } from '../../store/texts';
import { compareRows } from '../compare/news';
import { nextMark } from '../compare/nextMark';
import { withStatus, type PullStatus } from '../compare/polledEvents';
import type { Connection } from '../connection';
import { viewsEntered } from './views';

/** What a fetch or a poll found out about an item. */
export interface RowUpdate extends PullStatus {
  repo: Repository;
  row: Row;
  previous: Row | undefined;
  /** What happened up to this server time is history. */
  since: number;
  /** The timeline, which a poll does not read. */
  actions?: ItemAction[];
}

/** Each fetch finds these again in the text, and no rule needs them once they are read. */
const DISPENSABLE: EventType[] = ['newItem', 'comment', 'approval'];

/** The latest events stay, so that the next comparison knows them, and so do those that an Undo could need. */
export function withoutOldEvents(
  row: Row,
  line: ReadLine,
  me: Me,
  undoable?: Row,
) {
  const needed = new Set(undoable?.events.map(({ id }) => id));
  const last = row.events.findLast(event => !isPolled(event));
  const events = row.events.filter(
    event =>
      !DISPENSABLE.includes(event.type) ||
      event === last ||
      event.at > row.updatedAt - OVERLAP_MS ||
      needed.has(event.id) ||
      (isUnread(event, line) && !isByMe(actorOf(event), me)),
  );
  return { ...row, events };
}

/** Compares a row with the one before it, and saves it together with its mark and its alerts. */
export function saveRow(
  draft: Draft,
  connection: Connection,
  { repo, previous, since, actions = [], ...update }: RowUpdate,
) {
  const { settings, now, changed } = connection;
  const me = meOn(serverOf(draft, repo.serverId), settings);
  const { kind, createdAt, updatedAt, events } = update.row;
  const mark = marks.get(draft, repo, update.row);

  // A polled event must follow all before it, even if the device's clock is behind or was set back.
  const earlier = [updatedAt, mark?.read?.polled ?? 0, events.at(-1)?.at ?? 0];
  const polledAt = Math.max(now(), largest(earlier) + 1);
  const start = previous ?? (createdAt > since ? 'new' : undefined);
  const row = withStatus(update.row, start, update, me, polledAt);
  const news = compareRows(previous, row, since).filter(
    event => !isByMe(actorOf(event), me),
  );

  // An item that only search covers has no baseline, and so needs a line of its own.
  const baseline =
    previous || isFollowed({ repo, kind })
      ? draft.get(baselinesSlot(repo))[kind]
      : undefined;
  const line = mark?.read ?? {
    after: baseline ?? previous?.updatedAt ?? Math.min(since, updatedAt),
  };
  const comparison = { previous, row, news, since, actions };
  const { read, ...choices } = nextMark(mark ?? {}, line, comparison, {
    me,
    now: now(),
    replyMarksRead: settings.replyMarksRead,
  });
  const unmoved = read === line && baseline !== undefined;
  marks.patch(draft, repo, row, unmoved ? choices : { ...choices, read });

  const undoable = wasJustTouched(mark, now()) ? previous : undefined;
  rows.put(draft, repo, withoutOldEvents(row, read, me, undoable));
  writeCheckList(draft, repo.serverId, row, update.ci);
  if (!sameJson(rows.get(draft, repo, row), previous)) changed.add(row.id);
  const found = [...news, ...viewsEntered(draft, connection, repo, comparison)];
  if (found.length > 0) {
    const { pending = [] } = alertStates.get(draft, repo, row) ?? {};
    alertStates.patch(draft, repo, row, { pending: [...pending, ...found] });
  }
}
