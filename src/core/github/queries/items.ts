import type { Query } from '../graph';
import { ciFragment } from './checks';
import { commentsFragment, personFragments, reviewsFragment } from './comments';
import type {
  ClosedByQuery,
  ClosedByQueryVariables,
  ItemsQuery,
  ItemsQueryVariables,
} from './types.generated';

/** The two kinds are asked apart, because GitHub charges each id for every fragment in its field. */
export const itemsQuery: Query<ItemsQuery, ItemsQueryVariables> =
  /* GraphQL */ `
    query Items(
      $pulls: [ID!]!
      $issues: [ID!]!
      $comments: Boolean!
      $statuses: Boolean!
      $labels: Boolean!
      $beta: Boolean!
      $reviews: Boolean!
      $links: Boolean!
      $events: Boolean!
    ) {
      pr: nodes(ids: $pulls) {
        ...Pull
      }
      issue: nodes(ids: $issues) {
        ...Issue
      }
    }
    fragment Issue on Issue {
      ...Common
      number
      title
      state
      milestone {
        title
      }
      comments(last: 30) @include(if: $comments) {
        ...Comments
      }
      participants(first: 100) @skip(if: $comments) {
        nodes {
          login
        }
      }
      timelineItems(
        last: 30
        itemTypes: [ASSIGNED_EVENT, CLOSED_EVENT, REOPENED_EVENT]
      ) @include(if: $events) {
        nodes {
          ...Event
        }
      }
    }
    fragment Pull on PullRequest {
      ...Common
      number
      title
      state
      isDraft
      headRefName
      baseRefName
      additions
      deletions
      mergeable
      milestone {
        title
      }
      comments(last: 30) @include(if: $comments) {
        ...Comments
      }
      participants(first: 100) @skip(if: $comments) {
        nodes {
          login
        }
      }
      reviews(last: 30) @include(if: $reviews) {
        ...Reviews
      }
      reviewThreads(first: 1) @include(if: $comments) {
        totalCount
      }
      reviewRequests(first: 100) {
        nodes {
          requestedReviewer {
            ... on User {
              login
            }
          }
        }
      }
      closingIssuesReferences(first: 50) @include(if: $links) {
        nodes {
          id
          number
          url
          repository {
            nameWithOwner
          }
        }
      }
      timelineItems(
        last: 30
        itemTypes: [
          ASSIGNED_EVENT
          CLOSED_EVENT
          MERGED_EVENT
          REOPENED_EVENT
          REVIEW_REQUESTED_EVENT
        ]
      ) @include(if: $events) {
        nodes {
          ...Event
        }
      }
      ...Ci @include(if: $statuses)
    }
    fragment Common on IssueOrPullRequest {
      ... on Comment {
        id
        body
        createdAt
        updatedAt
        author {
          ...Person
        }
      }
      ... on RepositoryNode {
        repository {
          id
        }
      }
      ... on Assignable {
        assignees(first: 10) {
          nodes {
            login
          }
        }
      }
      ... on Labelable {
        labels(first: 100) @include(if: $labels) {
          nodes {
            id
            name
            color
            description
          }
        }
      }
      ...Reactions
    }
    fragment Event on PullRequestTimelineItems {
      __typename
      ... on ClosedEvent {
        id
        createdAt
        actor {
          ...Doer
        }
      }
      ... on MergedEvent {
        id
        createdAt
        actor {
          ...Doer
        }
      }
      ... on ReopenedEvent {
        id
        createdAt
        actor {
          ...Doer
        }
      }
      ... on AssignedEvent {
        id
        createdAt
        actor {
          ...Doer
        }
        target: assignee {
          ... on User {
            login
          }
        }
      }
      ... on ReviewRequestedEvent {
        id
        createdAt
        actor {
          ...Doer
        }
        target: requestedReviewer {
          ... on User {
            login
          }
        }
      }
    }
    fragment Doer on Actor {
      __typename
      login
    }
    ${commentsFragment}
    ${reviewsFragment}
    ${personFragments}
    ${ciFragment}
  `;

/** Apart from the rest, because Enterprise Server before 3.16 rejects any query that names this field. */
export const closedByQuery: Query<ClosedByQuery, ClosedByQueryVariables> =
  /* GraphQL */ `
    query ClosedBy($ids: [ID!]!) {
      nodes(ids: $ids) {
        ... on Issue {
          closers: closedByPullRequestsReferences(
            first: 50
            includeClosedPrs: true
          ) {
            nodes {
              id
              number
              url
              repository {
                nameWithOwner
              }
            }
          }
        }
      }
    }
  `;
