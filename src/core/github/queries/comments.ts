import type { Query } from '../graph';
import type {
  ExistQuery,
  ExistQueryVariables,
  InlineQuery,
  InlineQueryVariables,
  OlderCommentsQuery,
  OlderCommentsQueryVariables,
  OlderReviewsQuery,
  OlderReviewsQueryVariables,
} from './types.generated';

export const personFragments = /* GraphQL */ `
  fragment Person on Actor {
    __typename
    login
    avatarUrl(size: 96)
  }
  fragment Reactions on Reactable {
    reactionGroups @include(if: $beta) {
      content
      reactors {
        totalCount
      }
    }
  }
`;

export const commentsFragment = /* GraphQL */ `
  fragment Comments on IssueCommentConnection {
    totalCount
    pageInfo {
      hasPreviousPage
      startCursor
    }
    nodes {
      id
      url
      body
      createdAt
      author {
        ...Person
      }
      ...Reactions
    }
  }
`;

export const reviewsFragment = /* GraphQL */ `
  fragment Reviews on PullRequestReviewConnection {
    totalCount
    pageInfo {
      hasPreviousPage
      startCursor
    }
    nodes {
      id
      url
      state
      submittedAt
      body @include(if: $comments)
      author {
        ...Person
      }
      ...Reactions
    }
  }
`;

export const olderCommentsQuery: Query<
  OlderCommentsQuery,
  OlderCommentsQueryVariables
> = /* GraphQL */ `
  query OlderComments($id: ID!, $before: String, $beta: Boolean!) {
    node(id: $id) {
      ... on Issue {
        comments(last: 100, before: $before) {
          ...Comments
        }
      }
      ... on PullRequest {
        comments(last: 100, before: $before) {
          ...Comments
        }
      }
    }
  }
  ${commentsFragment}
  ${personFragments}
`;

export const olderReviewsQuery: Query<
  OlderReviewsQuery,
  OlderReviewsQueryVariables
> = /* GraphQL */ `
  query OlderReviews(
    $id: ID!
    $before: String
    $comments: Boolean!
    $beta: Boolean!
  ) {
    node(id: $id) {
      ... on PullRequest {
        reviews(last: 100, before: $before) {
          ...Reviews
        }
      }
    }
  }
  ${reviewsFragment}
  ${personFragments}
`;

export const inlineQuery: Query<InlineQuery, InlineQueryVariables> =
  /* GraphQL */ `
    query Inline($ids: [ID!]!, $after: String, $beta: Boolean!) {
      nodes(ids: $ids) {
        ... on PullRequestReview {
          comments(first: 100, after: $after) {
            pageInfo {
              hasNextPage
              endCursor
            }
            nodes {
              id
              url
              body
              path
              author {
                ...Person
              }
              ...Reactions
            }
          }
        }
      }
    }
    ${personFragments}
  `;

/** A field takes 100 ids, so five of them make one request do the work of five. */
export const existQuery: Query<ExistQuery, ExistQueryVariables> =
  /* GraphQL */ `
    query Exist($a: [ID!]!, $b: [ID!]!, $c: [ID!]!, $d: [ID!]!, $e: [ID!]!) {
      a: nodes(ids: $a) {
        id
      }
      b: nodes(ids: $b) {
        id
      }
      c: nodes(ids: $c) {
        id
      }
      d: nodes(ids: $d) {
        id
      }
      e: nodes(ids: $e) {
        id
      }
    }
  `;
