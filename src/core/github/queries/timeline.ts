/** Who did what. An issue's timeline has a part of the same types. */
export const actionFragment = /* GraphQL */ `
  fragment Action on PullRequestTimelineItems {
    __typename
    ... on ClosedEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on MergedEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on ReopenedEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on TransferredEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on ReadyForReviewEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on RemovedFromMergeQueueEvent {
      id
      createdAt
      actor {
        ...Login
      }
    }
    ... on AssignedEvent {
      id
      createdAt
      actor {
        ...Login
      }
      target: assignee {
        ...Named
      }
    }
    ... on ReviewRequestedEvent {
      id
      createdAt
      actor {
        ...Login
      }
      target: requestedReviewer {
        ...Named
      }
    }
  }
  fragment Login on Actor {
    __typename
    login
  }
`;

/** A person or a team. Naming any field of `Team` without the `read:org` scope would fail the whole query. */
export const namedFragment = /* GraphQL */ `
  fragment Named on Node {
    id
    ... on Actor {
      login
    }
  }
`;
