import { present } from '../model/collections';
import type { Comment, ReviewState } from '../model/conversation';
import { LIMITS } from '../model/limits';
import { TrackerError } from '../model/problem';
import type { Client } from './client';
import { ask, optionalTime, timeOf, type Answer } from './graph';
import { avatarFilter } from './hosts';
import { textOf, toAuthor, toReactions } from './mapping';
import {
  bodyHtmlQuery,
  olderCommentsQuery,
  olderReviewsQuery,
} from './queries/comments';
import type {
  CommentsFragment,
  ReviewsFragment,
} from './queries/types.generated';

type CommentNode = NonNullable<NonNullable<CommentsFragment['nodes']>[number]>;
type Written = Omit<CommentNode, 'body'> & { body?: string };

interface BackwardPage<Node> {
  pageInfo: { hasPreviousPage: boolean; startCursor: string | null };
  nodes: (Node | null)[] | null;
}

const VERDICTS: Record<string, ReviewState> = {
  APPROVED: 'approved',
  CHANGES_REQUESTED: 'changes_requested',
  DISMISSED: 'dismissed',
};

export function whole<Data>({ data, errors }: Answer<Data>) {
  if (errors.length > 0) throw new TrackerError('badReply');
  return data;
}

export function withinLimit(count: number) {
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

export function commentMapper({ bases }: Client) {
  const safeAvatar = avatarFilter(bases);
  return (node: Written, type: Comment['type'], at: number): Comment => ({
    id: textOf(node.id),
    type,
    at,
    editedAt: optionalTime(node.lastEditedAt),
    ...toAuthor(node.author),
    avatarUrl: safeAvatar(node.author?.avatarUrl),
    body: node.body === undefined ? '' : textOf(node.body),
    webUrl: textOf(node.url),
    hidden: node.minimizedReason?.toLowerCase(),
    reactions: toReactions(node),
  });
}

/** Completes the lists of comments that came with an item. */
export function commentReader(
  client: Client,
  options: { comments: boolean; reactions: boolean; timeline: boolean },
) {
  const { reactions } = options;
  const toComment = commentMapper(client);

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
        reactions,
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
        ...toComment(
          node,
          'review',
          timeOf(node.submittedAt ?? node.publishedAt ?? node.createdAt),
        ),
        verdict: VERDICTS[node.state] ?? 'commented',
        commit: node.commit?.oid,
      }));
  }

  return { conversation, reviews };
}

/** An item's or a comment's text as GitHub draws it, where a private repository's uploads have signed addresses. */
export async function readBodyHtml(client: Client, id: string) {
  const { node } = whole(await ask(client, bodyHtmlQuery, { id }));
  return textOf(node?.bodyHTML ?? '');
}
