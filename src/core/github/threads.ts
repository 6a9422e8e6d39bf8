import { largest, present } from '../model/collections';
import type { Comment, ReviewThread } from '../model/conversation';
import { flag } from '../model/item';
import { hunkTail } from '../text/diff';
import type { Client } from './client';
import { commentMapper, whole, withinLimit } from './comments';
import {
  ask,
  idsOf,
  IDS_PER_FIELD,
  pairNodes,
  timeOf,
  type Answer,
} from './graph';
import { repliesQuery, threadsQuery } from './queries/threads';
import type {
  InlineFragment,
  RepliesQuery,
  ThreadFragment,
} from './queries/types.generated';

const DIFF_LINES = 6;
const LONGEST_DIFF_LINE = 300;
/** GitHub charges for the threads that a request could hold, so pull requests with about as many go together. */
const THREADS_PER_REQUEST = 300;

export interface ReviewedPull {
  id: string;
  threadCount: number;
  /** Holds its submitted reviews. Its inline comments are added. */
  comments: Comment[];
}

const toThread = (node: ThreadFragment): ReviewThread => ({
  line: node.line ?? node.originalLine ?? undefined,
  lineCount:
    node.originalLine && node.originalStartLine
      ? node.originalLine - node.originalStartLine + 1
      : undefined,
  diffHunk: hunkTail(node.start.nodes?.[0]?.diffHunk ?? '', DIFF_LINES)
    .split('\n')
    .map(line => line.slice(0, LONGEST_DIFF_LINE))
    .join('\n'),
  resolved: flag(node.isResolved),
  outdated: flag(node.isOutdated),
});

/** Adds each pull request's inline comments to its others, dated from the submission of their reviews. */
export async function addInlineComments(
  client: Client,
  pulls: readonly ReviewedPull[],
  reactions: boolean,
) {
  const toComment = commentMapper(client);

  async function addThread(pull: ReviewedPull, node: ThreadFragment) {
    const { id, path } = node;
    let page: InlineFragment | undefined = node.comments;
    const nodes = present(page.nodes);
    while (page?.pageInfo.hasNextPage) {
      const after: string | null = page.pageInfo.endCursor;
      const answer: Answer<RepliesQuery> = await ask(client, repliesQuery, {
        id,
        after,
        reactions,
      });
      page = whole(answer).node?.comments;
      withinLimit(nodes.push(...present(page?.nodes)));
    }
    let thread: ReviewThread | undefined = toThread(node);
    for (const written of nodes) {
      const reviewId = written.pullRequestReview?.id;
      const review = pull.comments.find(comment => comment.id === reviewId);
      // Its review is still pending.
      if (reviewId && !review) continue;
      const at = review?.at ?? timeOf(written.createdAt);
      const comment = toComment(written, 'inline', at);
      withinLimit(
        pull.comments.push({ ...comment, path, threadId: id, thread }),
      );
      thread = undefined;
    }
  }

  async function read(group: ReviewedPull[], after?: string | null) {
    const most = largest(group.map(({ threadCount }) => threadCount));
    const answer = await ask(client, threadsQuery, {
      ids: idsOf(group),
      first: Math.min(most, IDS_PER_FIELD),
      after,
      reactions,
    });
    whole(answer);
    for (const { subject, node } of pairNodes(
      answer,
      'nodes',
      group,
      'reviewThreads',
    )) {
      const { nodes, pageInfo } = node?.reviewThreads ?? {};
      for (const thread of present(nodes)) await addThread(subject, thread);
      if (pageInfo?.hasNextPage) await read([subject], pageInfo.endCursor);
    }
  }

  const left = [...pulls].sort((a, b) => b.threadCount - a.threadCount);
  for (let first = left[0]; first; first = left[0]) {
    const size = Math.ceil(THREADS_PER_REQUEST / first.threadCount);
    await read(left.splice(0, Math.min(size, IDS_PER_FIELD)));
  }
}
