/** What is asked about an opened item only. The timeline's shared types are in the `Action` fragment. */
export const extrasFragments = /* GraphQL */ `
  fragment IssueExtras on Issue {
    entries: timelineItems(
      last: 100
      itemTypes: [
        ASSIGNED_EVENT
        CLOSED_EVENT
        LABELED_EVENT
        RENAMED_TITLE_EVENT
        REOPENED_EVENT
        TRANSFERRED_EVENT
        UNASSIGNED_EVENT
        UNLABELED_EVENT
      ]
    ) {
      pageInfo {
        hasPreviousPage
      }
      nodes {
        ...Entry
      }
    }
  }
  fragment PullExtras on PullRequest {
    changedFiles
    files(first: 100) {
      nodes {
        path
        additions
        deletions
      }
    }
    entries: timelineItems(
      last: 100
      itemTypes: [
        ADDED_TO_MERGE_QUEUE_EVENT
        ASSIGNED_EVENT
        AUTO_MERGE_DISABLED_EVENT
        AUTO_MERGE_ENABLED_EVENT
        AUTO_REBASE_ENABLED_EVENT
        AUTO_SQUASH_ENABLED_EVENT
        CLOSED_EVENT
        CONVERT_TO_DRAFT_EVENT
        HEAD_REF_FORCE_PUSHED_EVENT
        LABELED_EVENT
        MERGED_EVENT
        PULL_REQUEST_COMMIT
        READY_FOR_REVIEW_EVENT
        REMOVED_FROM_MERGE_QUEUE_EVENT
        RENAMED_TITLE_EVENT
        REOPENED_EVENT
        REVIEW_DISMISSED_EVENT
        REVIEW_REQUESTED_EVENT
        REVIEW_REQUEST_REMOVED_EVENT
        UNASSIGNED_EVENT
        UNLABELED_EVENT
      ]
    ) {
      pageInfo {
        hasPreviousPage
      }
      nodes {
        ...Entry
      }
    }
  }
  fragment Entry on PullRequestTimelineItems {
    ...Action
    ... on ClosedEvent {
      stateReason
    }
    ... on RemovedFromMergeQueueEvent {
      reason
    }
    ... on PullRequestCommit {
      commit {
        oid
        messageHeadline
        committedDate
        author {
          name
          user {
            login
          }
        }
      }
    }
    ... on AddedToMergeQueueEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on AutoMergeDisabledEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on AutoMergeEnabledEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on AutoRebaseEnabledEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on AutoSquashEnabledEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on ConvertToDraftEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on HeadRefForcePushedEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on LabeledEvent {
      id
      createdAt
      actor {
        ...Login
      }
      label {
        name
      }
    }
    ... on UnlabeledEvent {
      id
      createdAt
      actor {
        ...Login
      }
      label {
        name
      }
    }
    ... on RenamedTitleEvent {
      id
      createdAt
      actor {
        ...Login
      }
      currentTitle
    }
    ... on ReviewDismissedEvent {
      id
      createdAt
      actor {
        ...Login
      }
      review {
        author {
          ...Login
        }
      }
    }
    ... on ReviewRequestRemovedEvent {
      id
      createdAt
      actor {
        ...Login
      }
      target: requestedReviewer {
        ...Named
      }
    }
    ... on UnassignedEvent {
      id
      createdAt
      actor {
        ...Login
      }
      target: assignee {
        ...Named
      }
    }
  }
`;
