import { ongoing, type ProblemKind } from '../../model/problem';
import type { Feed, RepoRef } from '../../model/repository';
import { movePosition, positionOf } from '../../store/positions';
import type { Draft } from '../../store/slot';
import { patchRepo, repoSlot } from '../../store/slots';

/** A repository that is not found keeps its rows until the user decides. */
export function noteMissing(
  draft: Draft,
  repo: RepoRef,
  kind: ProblemKind | null,
) {
  const missing = draft.get(repoSlot(repo))?.missing;
  if (kind === 'notFound' && !missing)
    patchRepo(draft, repo, { missing: 'ask' });
  else if (!kind && missing) patchRepo(draft, repo, { missing: null });
}

/** Records why a feed could not be read, or with null that it could. */
export function noteFeedProblem(
  draft: Draft,
  feed: Feed,
  kind: ProblemKind | null,
  now: number,
) {
  noteMissing(draft, feed.repo, kind);
  const earlier = positionOf(draft, feed).problem;
  const problem = kind ? ongoing(earlier, kind, now) : undefined;
  if (problem !== earlier && draft.get(repoSlot(feed.repo)))
    movePosition(draft, feed, { problem });
}
