import { listItems, type ListPage } from '../github/listing';
import { flag } from '../model/item';
import { LIMITS } from '../model/limits';
import { involvesMe, retentionStart } from '../model/rules';
import type { Draft } from '../store/slot';
import { reposOf, type Pass } from '../store/slots';
import { rows } from '../store/tables';
import { inBatches } from './batches';
import {
  inFirstSync,
  isShown,
  ledgerOf,
  patchProgress,
  progressOf,
  rowsOf,
  type Feed,
} from './feed';
import { fetchAll, type Target } from './fetchStep';
import { finishPass } from './passes';
import type { Session } from './session';

interface Walk extends Feed {
  pass: Pass;
  /** Which of its items to list. */
  which: Pass['phase'];
}

const FEEDS_PER_REQUEST = 50;

/** The listed items that are not stored as they are now, those that involve the user first. */
function targetsOn(session: Session, walks: { list: Walk; page: ListPage }[]) {
  const { store } = session;
  const kept = retentionStart(session.settings, session.now());
  const urgent: Target[] = [];
  const others: Target[] = [];
  for (const { list: feed, page } of walks) {
    const { phase, since } = feed.pass;
    const first = inFirstSync(ledgerOf(store, feed));
    const { watermark = 0 } = progressOf(store, feed);
    for (const { id, number, updatedAt } of page.items) {
      if (phase !== 'open' && updatedAt < since) continue;
      const row = rows.get(store, feed.repo, { id, number });
      const expired =
        phase === 'changed' && updatedAt <= watermark && updatedAt < kept;
      if (row ? row.updatedAt >= updatedAt : expired) continue;
      session.tried.delete(id);
      (row && involvesMe(row) ? urgent : others).push({
        feed,
        id,
        number,
        listedAt: updatedAt,
        first,
      });
    }
  }
  return [...urgent, ...others];
}

function advance(
  draft: Draft,
  session: Session,
  feed: Walk,
  { items, next, partial }: ListPage,
) {
  const pass = { ...feed.pass, partial: flag(feed.pass.partial ?? partial) };
  // The watermark rests on what was listed, in case the list lags behind the probe.
  if (pass.phase === 'changed' && pass.cursor === null)
    pass.newest = items[0]?.updatedAt ?? 0;
  const reachedEnd =
    pass.phase !== 'open' &&
    items.some(({ updatedAt }) => updatedAt < pass.since);
  if (next !== null && next !== pass.cursor && !reachedEnd) {
    patchProgress(draft, feed, { pass: { ...pass, cursor: next } });
  } else if (pass.phase === 'open') {
    patchProgress(draft, feed, {
      pass: { ...pass, phase: 'closed', cursor: null },
    });
  } else {
    finishPass(draft, session, feed, pass);
  }
}

/** Gives a test of whether a feed's open items still fit under the server's limit. */
function roomTest({ store, server }: Session) {
  let room: number | undefined;
  return (feed: Walk, { total }: ListPage) => {
    if (feed.pass.phase !== 'open' || feed.pass.cursor !== null) return true;
    room ??= reposOf(store, server.id).reduce(
      (left, repo) => left - rows.all(store, repo).length,
      LIMITS.itemsPerServer,
    );
    const needed = Math.max(0, total - rowsOf(store, feed).length);
    if (needed > room && needed > 0) return false;
    room -= needed;
    return true;
  };
}

/** Reads one page of each feed and fetches what is new on it. Gives the feeds that moved on. */
async function step(
  session: Session,
  walks: Walk[],
  { which, pass: { cursor } }: Walk,
  fits: ReturnType<typeof roomTest>,
) {
  const read: { list: Walk; page: ListPage }[] = [];
  const list = async (batch: Walk[]) => {
    for (const { list: feed, page } of await listItems(
      session.client,
      batch,
      which,
      cursor,
    )) {
      if (typeof page === 'string') session.problems.set(feed.repo.id, page);
      else if (!fits(feed, page))
        session.problems.set(feed.repo.id, 'tooManyItems');
      else read.push({ list: feed, page });
    }
  };
  await inBatches(session, walks, FEEDS_PER_REQUEST, list, ({ repo }, kind) =>
    session.problems.set(repo.id, kind),
  );
  for (const { list: feed, page } of read) {
    if (page.partial) session.problems.set(feed.repo.id, 'itemsUnreadable');
  }
  await fetchAll(session, targetsOn(session, read));
  await session.save(draft => {
    for (const { list: feed, page } of read) {
      if (isShown(draft, feed)) advance(draft, session, feed, page);
    }
  });
  return read.map(({ list: feed }) => feed);
}

/** Walks the feeds' passes to their ends. A feed with more pages waits behind the others, so a huge one starves none. */
export async function walk(
  session: Session,
  feeds: readonly Feed[],
  onStep?: () => void,
) {
  const { store } = session;
  const withPass = (list: readonly Feed[]) =>
    list.flatMap(({ repo, kind }): Walk[] => {
      const { pass } = progressOf(store, { repo, kind });
      if (!pass || !isShown(store, { repo, kind })) return [];
      // An item that is reopened between the two lists is in neither, and its last minutes would pass for news.
      const { busy, baselined } = ledgerOf(store, { repo, kind }) ?? {};
      const anyState = pass.phase === 'closed' && busy && !baselined;
      return [{ repo, kind, pass, which: anyState ? 'changed' : pass.phase }];
    });
  const fits = roomTest(session);
  let queue = withPass(feeds);
  for (let head = queue[0]; head; head = queue[0]) {
    const { cursor } = head.pass;
    const { which } = head;
    const alike = queue.filter(
      feed => feed.which === which && feed.pass.cursor === null,
    );
    const group = cursor === null ? alike.slice(0, FEEDS_PER_REQUEST) : [head];
    const moved = await step(session, group, head, fits);
    const next = withPass(moved);
    queue = [
      ...next.filter(({ pass }) => pass.cursor === null),
      ...withPass(queue.filter(feed => !group.includes(feed))),
      ...next.filter(({ pass }) => pass.cursor !== null),
    ];
    onStep?.();
  }
}
