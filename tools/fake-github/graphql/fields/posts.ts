import type { Comment, InlineComment, Review } from '../../world/comments';
import { iso } from '../../world/ids';
import { REACTIONS, type Post, type Reaction } from '../../world/post';
import { bodyHtml } from '../bodyHtml';
import { connection } from '../connection';
import type { Args, Fields } from '../resolver';
import { actor, actorConnection } from './actors';

/** Oldest first by creation, so a review that was long pending is not last. */
export function postConnection<Row extends Post>(posts: Row[], args: Args) {
  return connection(posts, args, post =>
    args.orderBy?.field === 'UPDATED_AT' ? post.updatedAt : post.createdAt,
  );
}

interface Group {
  content: Reaction;
  logins: string[];
}

export const postFields: Fields<Post> = {
  id: post => post.id,
  databaseId: post => post.serial,
  fullDatabaseId: post => String(post.serial),
  author: post => actor(post.author),
  viewerDidAuthor: (post, _, { token }) => post.author === token.login,
  body: post => post.body,
  url: (post, _, { site }) => site.web + post.path,
  resourcePath: post => post.path,
  createdAt: post => iso(post.createdAt),
  updatedAt: post => iso(post.updatedAt),
  publishedAt: post => iso(post.publishedAt),
  lastEditedAt: post => iso(post.lastEditedAt),
  reactionGroups: ({ reactions }) =>
    REACTIONS.map((content): Group => {
      const given = reactions.filter(reaction => reaction.content === content);
      return { content, logins: given.map(reaction => reaction.by) };
    }),
};

const ReactionGroup: Fields<Group> = {
  content: group => group.content,
  reactors: (group, args) => actorConnection(group.logins, args),
  viewerHasReacted: (group, _, { token }) => group.logins.includes(token.login),
};

const replyFields: Fields<Comment | Review | InlineComment> = {
  ...postFields,
  bodyHTML: ({ body, item }) => bodyHtml(body, item.repo),
  isMinimized: reply => reply.hiddenAs !== null,
  minimizedReason: reply => reply.hiddenAs,
  repository: ({ item }) => item.repo,
  pullRequest: ({ item }) => ('reviews' in item ? item : null),
};

const PullRequestReview: Fields<Review> = {
  ...replyFields,
  state: review => review.state,
  commit: review => review.commit,
  submittedAt: (review, _, { github }) =>
    github.nullSubmittedAt ? null : iso(review.submittedAt),
  comments: (review, args) => postConnection(review.comments, args),
};

const PullRequestReviewComment: Fields<InlineComment> = {
  ...replyFields,
  path: ({ thread }) => thread.path,
  line: ({ thread }) => (thread.outdated ? null : thread.line),
  originalLine: ({ thread }) => thread.line,
  outdated: ({ thread }) => thread.outdated,
  diffHunk: ({ thread }) => thread.diffHunk,
  replyTo: comment =>
    comment.thread.comments[0] === comment ? null : comment.thread.comments[0],
  state: comment => (comment.publishedAt === null ? 'PENDING' : 'SUBMITTED'),
  pullRequestReview: comment => comment.review,
};

export const postTypes = {
  IssueComment: replyFields,
  PullRequestReview,
  PullRequestReviewComment,
  ReactionGroup,
};
