import type { ItemKey } from '../model/item';
import { ongoing } from '../model/problem';
import type { Repository } from '../model/repository';
import { involvesMe } from '../model/rules';
import { merge, type Draft } from '../store/slot';
import { repoCacheSlot, reposOf } from '../store/slots';
import { rows } from '../store/tables';
import type { SyncProgress } from '../tracker/snapshot';
import { feedsOf, ledgerOf, progressOf, rowsOf, type Feed } from './feed';
import { fetchAll, type Target } from './fetchStep';
import { dropExpired, dropHidden, narrowScope } from './housekeeping';
import { startPass } from './passes';
import { choosePolled } from './polling';
import { isCaughtUp, probeRepos, saveEtag, type Probed } from './probing';
import { needsReconciling, reconcile } from './reconcile';
import type { Session } from './session';
import { walk } from './walk';
import { isWatchListDue, refreshWatchList } from './watchList';

interface Surroundings {
  forceWatchList: boolean;
  visible: ReadonlySet<ItemKey>;
  /** Lets alerts go out before the slower work begins. */
  publish(): Promise<void>;
  report(progress: SyncProgress): void;
}

/** The repositories to sync, those with items that involve the user first. */
function activeRepos(session: Session) {
  const { store, server } = session;
  const active = reposOf(store, server.id).filter(
    repo =>
      !repo.unconfirmed &&
      feedsOf(repo).length > 0 &&
      !(repo.isArchived && isCaughtUp(session, repo)),
  );
  const urgent = new Set(
    active.filter(repo => rows.all(store, repo).some(involvesMe)),
  );
  return [...urgent, ...active.filter(repo => !urgent.has(repo))];
}

/** Items to fetch though no listing shows a change. */
function leftOver(
  session: Session,
  repos: readonly Repository[],
  stale: boolean,
) {
  const { store, scope } = session;
  return repos.flatMap(feedsOf).flatMap((feed): Target[] => {
    const ids = new Set(
      Object.keys({
        ...ledgerOf(store, feed)?.owed,
        ...progressOf(store, feed).revisit,
      }),
    );
    if (ids.size === 0 && !stale) return [];
    const stored = rowsOf(store, feed).filter(
      row => ids.delete(row.id) || (stale && row.scope !== scope),
    );
    return [
      ...stored.map(({ id, number }) => ({ feed, id, number })),
      ...[...ids].map(id => ({ feed, id })),
    ];
  });
}

async function catchUp(
  session: Session,
  probed: readonly Probed[],
  around: Surroundings,
) {
  const { store } = session;
  const repos = probed.map(({ repo }) => repo);
  const feeds = repos.flatMap(feedsOf);
  const phaseOf = (feed: Feed) => progressOf(store, feed).pass?.phase;
  const isFull = (feed: Feed) =>
    phaseOf(feed) === 'open' || phaseOf(feed) === 'closed';
  const resumed = new Set(feeds.filter(phaseOf).map(({ repo }) => repo.id));
  const start = (list: readonly Probed[]) =>
    session.save(draft => {
      for (const { repo, newest } of list) {
        feedsOf(repo).forEach(feed =>
          startPass(draft, session, feed, newest[feed.kind]),
        );
      }
    });

  await start(probed);
  const filling = repos.filter(repo => feedsOf(repo).some(isFull));
  const settled = repos.filter(repo => !filling.includes(repo));
  const changed = feeds.filter(feed => phaseOf(feed) === 'changed');
  await walk(session, changed);
  await fetchAll(session, leftOver(session, settled, false));
  if (filling.length > 0) {
    const report = () => {
      const done = filling.filter(repo => !feedsOf(repo).some(isFull)).length;
      around.report({ done, total: filling.length });
    };
    await around.publish();
    report();
    await walk(session, feeds.filter(isFull), report);
  }
  // A pass that was resumed covers only what had changed when it began.
  const behind = probed.filter(({ repo }) => resumed.has(repo.id));
  await start(behind);
  await walk(
    session,
    behind
      .flatMap(({ repo }) => feedsOf(repo))
      .filter(feed => phaseOf(feed) === 'changed'),
  );
  await fetchAll(session, leftOver(session, repos, true));

  await session.save(draft =>
    probed.forEach(one => saveEtag(draft, session, one)),
  );
}

function saveProblems(draft: Draft, session: Session) {
  for (const repo of reposOf(draft, session.server.id)) {
    const kind = session.problems.get(repo.id);
    const earlier = draft.get(repoCacheSlot(repo)).problem;
    if (!kind && !earlier) continue;
    const problem = kind && ongoing(earlier ?? null, kind, session.now());
    merge(draft, repoCacheSlot(repo), { problem });
  }
}

/** Brings one server up to date, the urgent first. It can stop at any point, and the next sync goes on from there. */
export async function syncServer(session: Session, around: Surroundings) {
  const { server, scope } = session;
  await session.save(draft => {
    dropHidden(draft, server.id);
    narrowScope(draft, server.id, scope);
  });

  const repos = activeRepos(session);
  const { polled, takeTurn } = choosePolled(session, repos, around.visible);
  const probed = await probeRepos(session, repos, polled, repos.length);
  await session.save(takeTurn);
  await catchUp(session, probed, around);

  if (around.forceWatchList || isWatchListDue(session)) {
    await around.publish();
    await refreshWatchList(session);
    const known = new Set(repos.map(({ id }) => id));
    const all = activeRepos(session);
    const added = all.filter(({ id }) => !known.has(id));
    await catchUp(
      session,
      await probeRepos(session, added, [], all.length),
      around,
    );
  }

  const due = activeRepos(session).filter(
    repo => !repo.missing && needsReconciling(session, repo),
  );
  if (due.length > 0) {
    await around.publish();
    await reconcile(session, due);
    const answered = due.filter(repo => !needsReconciling(session, repo));
    await fetchAll(session, leftOver(session, answered, false));
  }
  await session.save(draft => {
    dropExpired(draft, session);
    saveProblems(draft, session);
  });
}
