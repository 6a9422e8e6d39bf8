import type { Fetched } from '../github/toItem';
import { sameJson, unlessEmpty } from '../model/collections';
import { flag, type CommentStub, type Row } from '../model/item';
import { isUnread, readThrough, wasJustRead, type Mark } from '../model/mark';
import { involvesMe } from '../model/rules';
import { covers } from '../model/scope';
import { DAY_MS } from '../model/time';
import { merge, type Draft } from '../store/slot';
import { labelsSlot, type Ledger } from '../store/slots';
import { markFor, marks, notices, rows } from '../store/tables';
import { openingKey, pageKeys, paginate } from '../store/texts';
import { announce } from './announce';
import { CI_UNREAD, judgeCi, saveCheckList } from './ci';
import { findChanges } from './events';
import { ledgerOf, progressOf, type Feed } from './feed';
import { studyThread, type Study } from './involvement';
import type { Session } from './session';

export interface Arrival {
  feed: Feed;
  item: Fetched;
  /** It belongs to its repository's first sync. */
  first: boolean;
  /** What is stored of its text, by key, so that only what differs is written. */
  storedTexts: ReadonlyMap<string, string | null | undefined>;
}

const BASELINE_UNREAD_MS = 7 * DAY_MS;

/** At a first sync history is read, but for recent replies on open items that involve the user. */
function markHistory(
  mark: Mark,
  row: Row,
  study: Study,
  ledger: Ledger,
  now: number,
): Mark {
  const waiting = new Set(
    row.state === 'open' && involvesMe(row)
      ? study.sinceMine.filter(({ at }) => at > now - BASELINE_UNREAD_MS)
      : [],
  );
  const [oldest] = waiting;
  const floor = Math.min(ledger.floor, (oldest?.at ?? Infinity) - 1);
  const history = study.others.filter(
    comment =>
      comment.at <= ledger.baselineAt &&
      !waiting.has(comment) &&
      isUnread(comment, mark.read, floor),
  );
  return history.length > 0 || floor < ledger.floor
    ? { ...mark, read: readThrough(history, mark.read, floor) }
    : mark;
}

function unreadStubs(
  study: Study,
  mark: Mark,
  floor: number,
  undoable: CommentStub[] = [],
) {
  const kept = new Set(undoable.map(({ id }) => id));
  return unlessEmpty(
    study.others
      .filter(
        comment => isUnread(comment, mark.read, floor) || kept.has(comment.id),
      )
      .map(({ id, at, author, bot }) => ({ id, at, author, bot })),
  );
}

function saveTexts(draft: Draft, { feed, item, storedTexts }: Arrival) {
  const { serverId } = feed.repo;
  const { id } = item.row;
  const pages = paginate(item.comments);
  const texts = new Map([
    [openingKey(serverId, id), JSON.stringify(item.opening)],
    ...pageKeys(serverId, { id, pages: pages.length }).map(
      (key, page) => [key, pages[page] ?? ''] as const,
    ),
  ]);
  texts.forEach(
    (text, key) => storedTexts.get(key) !== text && draft.write(key, text),
  );
  storedTexts.forEach((_, key) => !texts.has(key) && draft.remove(key));
  saveCheckList(draft, serverId, { id, ci: item.ci });
  return pages.length || undefined;
}

/** Compares a fetched item with what is stored, and saves it together with its changes. True if its row changed. */
export function saveItem(draft: Draft, session: Session, arrival: Arrival) {
  const { feed, item } = arrival;
  const { repo } = feed;
  const { scope, settings, server } = session;
  const ledger = ledgerOf(draft, feed);
  if (!ledger) return false;
  const now = session.now();
  const previous = rows.get(draft, repo, item.row);
  const first = arrival.first && !previous;
  const withComments = covers(scope, 'comments');
  const study = studyThread(item, server.login, withComments, previous);
  const row: Row = {
    ...item.row,
    ...study.facts,
    scope,
    pages: saveTexts(draft, arrival),
  };

  let mark = markFor(draft, repo, row);
  if (first) {
    mark = markHistory(mark, row, study, ledger, now);
    marks.put(draft, repo, mark);
  }
  const undoable = wasJustRead(mark, now) ? previous?.unread : undefined;
  row.unread = withComments
    ? unreadStubs(study, mark, ledger.floor, undoable)
    : previous?.unread;

  const notice = notices.get(draft, repo, row);
  const found = findChanges(item, study, notice?.heard ?? {}, {
    previous,
    ledger,
    watermark: progressOf(draft, feed).watermark ?? 0,
    login: server.login,
    scope,
  });
  if (row.pull) {
    const compared = previous
      ? covers(previous.scope, 'statuses')
      : notice?.ci !== undefined || (found.isNew && !first);
    const known = previous?.pull?.ci ?? notice?.ci;
    const earlier = compared ? known : CI_UNREAD;
    const { ci, changes } = judgeCi(
      item.ci,
      earlier,
      row.state === 'open',
      now,
    );
    const conflict = flag(item.conflict ?? previous?.pull?.conflict);
    row.pull = {
      ...row.pull,
      changesRequested: study.changesRequested,
      conflict,
      ci: covers(scope, 'statuses') ? ci : undefined,
    };
    found.changes.push(...changes);
  }
  // A first sync is silent. An item that it could not read stays silent only about its history.
  const quietThrough = ledger.baselined ? ledger.baselineAt : Infinity;
  if (first)
    found.changes = found.changes.filter(({ at }) => at > quietThrough);
  announce(draft, repo, row, found, settings);

  merge(draft, labelsSlot(repo), item.labels);
  rows.put(draft, repo, row);
  return !sameJson(row, previous);
}
