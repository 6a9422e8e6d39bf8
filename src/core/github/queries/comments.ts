import type { Query } from '../graph';
import type {
  BodyHtmlQuery,
  BodyHtmlQueryVariables,
  OlderCommentsQuery,
  OlderCommentsQueryVariables,
  OlderReviewsQuery,
  OlderReviewsQueryVariables,
} from './types.generated';

/** What every kind of comment has. */
export const writtenFragment = /* GraphQL */ `
  fragment Written on Comment {
    id
    createdAt
    lastEditedAt
    author {
      ...Person
    }
    ... on Minimizable {
      minimizedReason
    }
    ...Reactions
  }
  fragment Person on Actor {
    __typename
    login
    avatarUrl(size: 96)
  }
  fragment Reactions on Reactable {
    reactionGroups @include(if: $reactions) {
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
      ...Written
      url
      body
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
      ...Written
      url
      state
      submittedAt
      publishedAt
      body @include(if: $comments)
      commit @include(if: $timeline) {
        oid
      }
    }
  }
`;

export const olderCommentsQuery: Query<
  OlderCommentsQuery,
  OlderCommentsQueryVariables
> = /* GraphQL */ `
  query OlderComments($id: ID!, $before: String, $reactions: Boolean!) {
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
  ${writtenFragment}
`;

export const olderReviewsQuery: Query<
  OlderReviewsQuery,
  OlderReviewsQueryVariables
> = /* GraphQL */ `
  query OlderReviews(
    $id: ID!
    $before: String
    $comments: Boolean!
    $reactions: Boolean!
    $timeline: Boolean!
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
  ${writtenFragment}
`;

export const bodyHtmlQuery: Query<BodyHtmlQuery, BodyHtmlQueryVariables> =
  /* GraphQL */ `
    query BodyHtml($id: ID!) {
      node(id: $id) {
        ... on Comment {
          bodyHTML
        }
      }
    }
  `;
