import { chunks, present } from '../model/collections';
import { LIMITS } from '../model/limits';
import { TrackerError } from '../model/problem';
import type { Comment, Verdict } from '../model/thread';
import type { Client } from './client';
import { ask, idsOf, pairNodes, timeOf, type Answer } from './graph';
import { avatarFilter } from './hosts';
import { textOf, toAuthor, toReactions } from './mapping';
import {
  inlineQuery,
  olderCommentsQuery,
  olderReviewsQuery,
} from './queries/comments';
import type {
  CommentsFragment,
  ReviewsFragment,
} from './queries/types.generated';

type CommentNode = NonNullable<NonNullable<CommentsFragment['nodes']>[number]>;
type Written = Omit<CommentNode, 'createdAt' | 'body'> & { body?: string };

interface BackwardPage<Node> {
  pageInfo: { hasPreviousPage: boolean; startCursor: string | null };
  nodes: (Node | null)[] | null;
}

const VERDICTS: Record<string, Verdict> = {
  APPROVED: 'approved',
  CHANGES_REQUESTED: 'changes_requested',
  DISMISSED: 'dismissed',
};

function whole<Data>({ data, errors }: Answer<Data>) {
  if (errors.length > 0) throw new TrackerError('badReply');
  return data;
}

function withinLimit(count: number) {
  if (count > LIMITS.commentsPerItem) throw new TrackerError('tooLarge');
}

async function toFirstPage<Node>(
  last: BackwardPage<Node>,
  older: (
    before: string | null,
  ) => Promise<BackwardPage<Node> | null | undefined>,
) {
  let page = last;
  let nodes = present(page.nodes);
  while (page.pageInfo.hasPreviousPage) {
    const previous = await older(page.pageInfo.startCursor);
    if (!previous?.nodes?.length) throw new TrackerError('badReply');
    page = previous;
    nodes = [...present(page.nodes), ...nodes];
    withinLimit(nodes.length);
  }
  return nodes;
}

/** Completes the lists of comments that came with an item. */
export function commentReader(
  client: Client,
  options: { comments: boolean; beta: boolean },
) {
  const { beta } = options;
  const safeAvatar = avatarFilter(client.bases);

  const toComment = (
    node: Written,
    type: Comment['type'],
    at: number,
  ): Comment => ({
    id: textOf(node.id),
    type,
    at,
    ...toAuthor(node.author),
    avatarUrl: safeAvatar(node.author?.avatarUrl),
    body: node.body === undefined ? '' : textOf(node.body),
    webUrl: textOf(node.url),
    reactions: toReactions(node),
  });

  const toConversation = (nodes: CommentNode[]) =>
    nodes.map(node => toComment(node, 'comment', timeOf(node.createdAt)));

  /** Where the stored comments join up with the last page and the total agrees, older pages are not read again. */
  async function conversation(
    id: string,
    last: CommentsFragment,
    stored: Comment[],
  ) {
    withinLimit(last.totalCount);
    const latest = toConversation(present(last.nodes));
    if (!last.pageInfo.hasPreviousPage) return latest;
    const known = stored.filter(({ type }) => type === 'comment');
    const joint = known.findIndex(comment => comment.id === latest[0]?.id);
    if (joint > 0 && joint + latest.length === last.totalCount) {
      return [...known.slice(0, joint), ...latest];
    }
    const nodes = await toFirstPage(last, async before => {
      const answer = await ask(client, olderCommentsQuery, {
        id,
        before,
        beta,
      });
      return whole(answer).node?.comments;
    });
    return toConversation(nodes);
  }

  async function reviews(id: string, last: ReviewsFragment) {
    withinLimit(last.totalCount);
    const nodes = await toFirstPage(last, async before => {
      const answer = await ask(client, olderReviewsQuery, {
        id,
        before,
        ...options,
      });
      return whole(answer).node?.reviews;
    });
    return nodes
      .filter(({ state }) => state !== 'PENDING')
      .map(node => ({
        ...toComment(node, 'review', timeOf(node.submittedAt)),
        verdict: VERDICTS[node.state] ?? 'commented',
      }));
  }

  /** The inline comments of each review by its id, dated from its submission. A review that could not be read is absent. */
  async function inline(submitted: readonly Comment[]) {
    const found = new Map<string, Comment[]>();
    const read = async (
      part: Comment[],
      after: string | null,
      earlier: Comment[],
    ) => {
      const answer = await ask(client, inlineQuery, {
        ids: idsOf(part),
        after,
        beta,
      });
      for (const { subject, node, errors } of pairNodes(
        answer,
        'nodes',
        part,
        'comments',
      )) {
        if (!node || errors.length > 0) continue;
        const { pageInfo, nodes } = node.comments;
        const comments = [
          ...earlier,
          ...present(nodes).map(written => ({
            ...toComment(written, 'inline', subject.at),
            path: written.path,
          })),
        ];
        withinLimit(comments.length);
        if (pageInfo.hasNextPage)
          await read([subject], pageInfo.endCursor, comments);
        else found.set(subject.id, comments);
      }
    };
    for (const part of chunks(submitted, 100)) await read(part, null, []);
    return found;
  }

  return { conversation, reviews, inline };
}
