import type { Query } from '../graph';
import { writtenFragment } from './comments';
import type {
  RepliesQuery,
  RepliesQueryVariables,
  ThreadsQuery,
  ThreadsQueryVariables,
} from './types.generated';

const inlineFragment = /* GraphQL */ `
  fragment Inline on PullRequestReviewCommentConnection {
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      ...Written
      url
      body
      pullRequestReview {
        id
      }
    }
  }
  ${writtenFragment}
`;

/** Every comment of a thread has the same piece of the diff, so only the first is asked for it. */
export const threadsQuery: Query<ThreadsQuery, ThreadsQueryVariables> =
  /* GraphQL */ `
    query Threads(
      $ids: [ID!]!
      $first: Int!
      $after: String
      $reactions: Boolean!
    ) {
      nodes(ids: $ids) {
        ... on PullRequest {
          reviewThreads(first: $first, after: $after) {
            pageInfo {
              hasNextPage
              endCursor
            }
            nodes {
              ...Thread
            }
          }
        }
      }
    }
    fragment Thread on PullRequestReviewThread {
      id
      path
      line
      originalLine
      originalStartLine
      isResolved
      isOutdated
      start: comments(first: 1) {
        nodes {
          diffHunk
        }
      }
      comments(first: 100) {
        ...Inline
      }
    }
    ${inlineFragment}
  `;

export const repliesQuery: Query<RepliesQuery, RepliesQueryVariables> =
  /* GraphQL */ `
    query Replies($id: ID!, $after: String, $reactions: Boolean!) {
      node(id: $id) {
        ... on PullRequestReviewThread {
          comments(first: 100, after: $after) {
            ...Inline
          }
        }
      }
    }
    ${inlineFragment}
  `;
