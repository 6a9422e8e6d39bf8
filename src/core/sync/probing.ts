import { probe, type Newest } from '../github/repos';
import { peekRepo } from '../github/rest';
import { kindOf, type ProblemKind } from '../model/problem';
import type { RepoRef, Repository } from '../model/repository';
import { covers } from '../model/scope';
import { isWithin } from '../model/time';
import { merge, type Draft } from '../store/slot';
import {
  patchRepo,
  patchServer,
  repoCacheSlot,
  repoSlot,
} from '../store/slots';
import { inBatches } from './batches';
import { feedsOf, ledgerOf, progressOf, rowsOf } from './feed';
import { narrowScope } from './housekeeping';
import { savePolled, type Polled } from './polling';
import type { Session } from './session';

export interface Probed {
  repo: Repository;
  newest: Newest;
  /** To be stored once all that it stands for is. */
  etag?: string;
}

/** Up to this many, a conditional request each is quick enough, and free when nothing changed. */
const FEW_REPOS = 10;
const IDS_PER_FIELD = 100;

/** Answers to a conditional request that say nothing of the other repositories. */
const LOCAL_FAULTS: ProblemKind[] = [
  'notFound',
  'moved',
  'refused',
  'sso',
  'badReply',
  'tooLarge',
  'serverError',
];

/** Whether nothing is left over from earlier syncs. */
export const isCaughtUp = (
  { store, scope, settings }: Session,
  repo: Repository,
) =>
  feedsOf(repo).every(feed => {
    const { watermark, keptDays = 0, pass, revisit } = progressOf(store, feed);
    return (
      watermark !== undefined &&
      keptDays >= settings.retentionDays &&
      !(pass ?? revisit ?? ledgerOf(store, feed)?.owed) &&
      rowsOf(store, feed).every(row => row.scope === scope)
    );
  });

/** Asks each of a few repositories whether it changed. Gives those that may have, with their new ETags. */
async function peek(session: Session, repos: readonly Repository[]) {
  const changed = new Map<
    Repository,
    { etag?: string; updatedAt: number } | undefined
  >();
  for (const repo of repos) {
    const { etag, etagAt, problem } = session.store.get(repoCacheSlot(repo));
    try {
      const sure =
        !repo.missing && !problem && !etagAt && isCaughtUp(session, repo);
      const answer = await peekRepo(session.client, repo.fullName, etag);
      if (!answer.unchanged || !sure) changed.set(repo, answer);
    } catch (error) {
      if (!LOCAL_FAULTS.includes(kindOf(error))) throw error;
      changed.set(repo, undefined);
    }
  }
  return changed;
}

/** An ETag stands for no change only once all that it covers is stored, and a probe has followed it by a second. */
export function saveEtag(
  draft: Draft,
  session: Session,
  { repo, newest, etag }: Probed,
) {
  const stored = feedsOf(repo).every(
    feed => (progressOf(draft, feed).watermark ?? -1) >= newest[feed.kind],
  );
  if (!etag || !stored) return;
  const cache = repoCacheSlot(repo);
  const known = draft.get(cache);
  if (etag !== known.etag) merge(draft, cache, { etag, etagAt: session.now() });
  else if (!isWithin(1000, known.etagAt, session.startedAt))
    merge(draft, cache, { etagAt: undefined });
}

/** Records whether a repository could be read. One that is not found keeps its rows until the user decides. */
export function noteAnswer(
  draft: Draft,
  session: Session,
  ref: RepoRef,
  problem: ProblemKind | null,
) {
  const missing = draft.get(repoSlot(ref))?.missing ?? null;
  if (problem) session.problems.set(ref.id, problem);
  if (problem === 'notFound')
    patchRepo(draft, ref, { missing: missing ?? 'ask' });
  else if (!problem && missing) patchRepo(draft, ref, { missing: null });
}

/** Finds when each repository last changed, and polls CI in the same requests. Gives the repositories that may need work. */
export async function probeRepos(
  session: Session,
  repos: readonly Repository[],
  polled: readonly Polled[],
  total: number,
) {
  const etags = total <= FEW_REPOS ? await peek(session, repos) : undefined;
  const asked = etags ? [...etags.keys()] : repos;
  const pairs = Array.from(
    { length: Math.max(asked.length, polled.length) },
    (_, index) => ({
      repo: asked.slice(index, index + 1),
      pull: polled.slice(index, index + 1),
    }),
  );
  const probed = new Map<string, Probed>();

  const ask = async (batch: typeof pairs) => {
    const answer = await probe(
      session.client,
      batch.flatMap(({ repo }) => repo),
      batch.flatMap(({ pull }) => pull),
      covers(session.scope, 'statuses'),
    );
    await session.save(draft => {
      if (answer.login !== session.server.login) {
        // The account was renamed, so every row's idea of the user is stale.
        patchServer(draft, session.server.id, { login: answer.login });
        narrowScope(draft, session.server.id, 0);
      }
      for (const { repo, found } of answer.repos) {
        noteAnswer(
          draft,
          session,
          repo,
          typeof found === 'string' ? found : null,
        );
        if (typeof found === 'string') continue;
        session.serverTime = Math.max(
          session.serverTime,
          found.pr,
          found.issue,
        );
        // If the probe lags behind the conditional request, its ETag would hide the change for good.
        const { etag, updatedAt = 0 } = etags?.get(repo) ?? {};
        const lags = updatedAt > Math.max(found.pr, found.issue);
        probed.set(repo.id, {
          repo,
          newest: found,
          etag: lags ? undefined : etag,
        });
      }
    });
    session.server = { ...session.server, login: answer.login };
    await savePolled(session, answer.pulls);
  };
  await inBatches(
    session,
    pairs,
    IDS_PER_FIELD,
    batch => session.exclusive(() => ask(batch)),
    ({ repo }, kind) =>
      repo.forEach(({ id }) => session.problems.set(id, kind)),
  );
  return [...probed.values()];
}
