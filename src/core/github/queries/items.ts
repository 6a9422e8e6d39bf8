import type { Query } from '../graph';
import { checkListFragment, ciFragment, countsFragment } from './checks';
import { commentsFragment, reviewsFragment, writtenFragment } from './comments';
import { extrasFragments } from './extras';
import { labelFragment } from './repos';
import { actionFragment, namedFragment } from './timeline';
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
      $checks: Boolean!
      $checksAfter: String
      $labels: Boolean!
      $reactions: Boolean!
      $reviews: Boolean!
      $links: Boolean!
      $timeline: Boolean!
      $opened: Boolean!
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
      ...IssueExtras @include(if: $opened)
      number
      title
      state
      stateReason
      milestone {
        title
      }
      comments(last: 50) @include(if: $comments) {
        ...Comments
      }
      participants(first: 100) @skip(if: $comments) {
        nodes {
          login
        }
      }
      timelineItems(
        last: 30
        itemTypes: [
          ASSIGNED_EVENT
          CLOSED_EVENT
          REOPENED_EVENT
          TRANSFERRED_EVENT
        ]
      ) @include(if: $timeline) {
        nodes {
          ...Action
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
      headRefOid
      baseRefName
      additions
      deletions
      mergeable
      isInMergeQueue
      autoMergeRequest {
        enabledAt
      }
      mergedBy {
        ...Login
      }
      milestone {
        title
      }
      comments(last: 50) @include(if: $comments) {
        ...Comments
      }
      participants(first: 100) @skip(if: $comments) {
        nodes {
          login
        }
      }
      reviews(last: 100) @include(if: $reviews) {
        ...Reviews
      }
      reviewThreads(first: 1) @include(if: $comments) {
        totalCount
      }
      reviewRequests(first: 100) {
        nodes {
          requestedReviewer {
            ...Named
          }
        }
      }
      closingIssuesReferences(first: 50) @include(if: $links) {
        nodes {
          id
          number
          title
          state
          updatedAt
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
          READY_FOR_REVIEW_EVENT
          REMOVED_FROM_MERGE_QUEUE_EVENT
          REOPENED_EVENT
          REVIEW_REQUESTED_EVENT
        ]
      ) @include(if: $timeline) {
        nodes {
          ...Action
        }
      }
      ...Ci @include(if: $statuses)
      ...CheckList @include(if: $checks)
      ...PullExtras @include(if: $opened)
    }
    fragment Common on IssueOrPullRequest {
      ... on Comment {
        id
        body
        createdAt
        updatedAt
        lastEditedAt
        author {
          ...Person
        }
      }
      ... on Closable {
        closedAt
      }
      ... on RepositoryNode {
        repository {
          id
          databaseId
          fullName: nameWithOwner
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
            ...LabelFields
          }
        }
      }
      ...Reactions
    }
    ${actionFragment}
    ${extrasFragments}
    ${namedFragment}
    ${labelFragment}
    ${commentsFragment}
    ${reviewsFragment}
    ${writtenFragment}
    ${ciFragment}
    ${checkListFragment}
    ${countsFragment}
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
              title
              state
              updatedAt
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
