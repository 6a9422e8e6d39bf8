import { listItems, type Listed } from '../github/listing';
import {
  EXIST_BATCH,
  findGone,
  takeCensus,
  type Census,
} from '../github/repos';
import { present } from '../model/collections';
import { mentionTest } from '../model/markdown';
import type { Repository } from '../model/repository';
import { unreadOf } from '../model/rules';
import { covers } from '../model/scope';
import { DAY_MS, isWithin } from '../model/time';
import { merge, type Draft } from '../store/slot';
import {
  labelsSlot,
  patchRepo,
  readFloor,
  repoCacheSlot,
} from '../store/slots';
import { marks, rows } from '../store/tables';
import { decodeComments, pageKeys } from '../store/texts';
import { inBatches } from './batches';
import { feedsOf, owe, progressOf, rowsOf, type Feed } from './feed';
import { isAuthor } from './involvement';
import { noteAnswer } from './probing';
import type { Session } from './session';

interface Suspect {
  feed: Feed;
  itemId: string;
}

const REPOS_PER_REQUEST = 100;

/** Where the open counts disagree, lists the open items to find which. */
async function compareOpen(
  session: Session,
  feed: Feed,
  count: number,
): Promise<Suspect[]> {
  const open = rowsOf(session.store, feed).filter(
    ({ state }) => state === 'open',
  );
  if (open.length === count) return [];
  const listed: Listed[] = [];
  let cursor = null as string | null;
  do {
    const [answer] = await listItems(session.client, [feed], 'open', cursor);
    if (typeof answer?.page !== 'object') return [];
    listed.push(...answer.page.items);
    cursor = answer.page.next === cursor ? null : answer.page.next;
  } while (cursor);
  const stored = new Map(open.map(({ id, updatedAt }) => [id, updatedAt]));
  const there = new Set(listed.map(({ id }) => id));
  return [
    ...listed.filter(({ id, updatedAt }) => stored.get(id) !== updatedAt),
    ...open.filter(({ id }) => !there.has(id)),
  ].map(({ id }) => ({ feed, itemId: id }));
}

/** What the open counts do not cover and a deletion would make wrong: closed items, and unread comments. */
function uncounted({ store }: Session, feed: Feed) {
  const floor = readFloor(store, feed.repo, feed.kind);
  return rowsOf(store, feed).flatMap(row =>
    [
      ...(row.state === 'open' ? [] : [row]),
      ...(row.unread
        ? unreadOf(row, marks.get(store, feed.repo, row), floor)
        : []),
    ].map(({ id }) => ({ id, feed, itemId: row.id })),
  );
}

/** The comments that alone may involve the user: their own last one, and the last that mentions them. */
async function witnesses({ store, server }: Session, feed: Feed) {
  const isMe = isAuthor(server.login);
  const mentionsMe = mentionTest(server.login);
  const found = [];
  for (const row of rowsOf(store, feed)) {
    if (!row.participated && !row.mentioned) continue;
    const pages = await store.read(pageKeys(server.id, row));
    const latestFirst = (decodeComments(pages) ?? []).reverse();
    const decisive = present([
      latestFirst.find(isMe),
      row.mentioned &&
        latestFirst.find(one => !isMe(one) && mentionsMe(one.body)),
    ]);
    found.push(...decisive.map(({ id }) => ({ id, feed, itemId: row.id })));
  }
  return found;
}

function saveCensus(
  draft: Draft,
  session: Session,
  repo: Repository,
  { facts, labels }: Census,
) {
  patchRepo(draft, repo, facts);
  if (covers(session.scope, 'labels')) {
    const used = new Set(
      rows.all(draft, repo).flatMap(({ labelIds = [] }) => labelIds),
    );
    const kept = Object.entries(labels).filter(([id]) => used.has(id));
    draft.set(labelsSlot(repo), Object.fromEntries(kept));
  }
  merge(draft, repoCacheSlot(repo), { reconciledAt: session.now() });
}

export const needsReconciling = (
  { store, startedAt }: Session,
  repo: Repository,
) =>
  !repo.isArchived &&
  !isWithin(DAY_MS, store.get(repoCacheSlot(repo)).reconciledAt, startedAt) &&
  feedsOf(repo).every(feed => progressOf(store, feed).watermark !== undefined);

/** Looks for what moves no update time: deleted and moved items, deleted comments, and changes to labels. What differs is owed. */
export const reconcile = (session: Session, repos: readonly Repository[]) =>
  inBatches(session, repos, REPOS_PER_REQUEST, async batch => {
    const { client, scope } = session;
    const answers = await takeCensus(client, batch, covers(scope, 'labels'));
    const counted = present(
      answers.map(({ repo, found }) =>
        typeof found === 'string' ? null : { repo, found },
      ),
    );
    const suspects: Suspect[] = [];
    const nodes: (Suspect & { id: string })[] = [];
    for (const { repo, found } of counted) {
      for (const feed of feedsOf(repo)) {
        suspects.push(
          ...(await compareOpen(session, feed, found.open[feed.kind])),
        );
        uncounted(session, feed)
          .concat(await witnesses(session, feed))
          .forEach(node => nodes.push(node));
      }
    }
    await inBatches(session, nodes, EXIST_BATCH, async part => {
      suspects.push(...(await findGone(client, part)));
    });
    await session.save(draft => {
      for (const { repo, found } of answers) {
        if (typeof found === 'string') noteAnswer(draft, session, repo, found);
        else saveCensus(draft, session, repo, found);
      }
      for (const { feed, itemId } of suspects) {
        session.tried.delete(itemId);
        owe(draft, feed, itemId);
      }
    });
  });
