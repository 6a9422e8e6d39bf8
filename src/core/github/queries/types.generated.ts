/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
/** The possible states for a check suite or run conclusion. */
export type CheckConclusionState =
  /** The check suite or run requires action. */
  | 'ACTION_REQUIRED'
  /** The check suite or run has been cancelled. */
  | 'CANCELLED'
  /** The check suite or run has failed. */
  | 'FAILURE'
  /** The check suite or run was neutral. */
  | 'NEUTRAL'
  /** The check suite or run was skipped. */
  | 'SKIPPED'
  /** The check suite or run was marked stale by GitHub. Only GitHub can use this conclusion. */
  | 'STALE'
  /** The check suite or run has failed at startup. */
  | 'STARTUP_FAILURE'
  /** The check suite or run has succeeded. */
  | 'SUCCESS'
  /** The check suite or run has timed out. */
  | 'TIMED_OUT';

/** The possible states of a check run in a status rollup. */
export type CheckRunState =
  /** The check run requires action. */
  | 'ACTION_REQUIRED'
  /** The check run has been cancelled. */
  | 'CANCELLED'
  /** The check run has been completed. */
  | 'COMPLETED'
  /** The check run has failed. */
  | 'FAILURE'
  /** The check run is in progress. */
  | 'IN_PROGRESS'
  /** The check run was neutral. */
  | 'NEUTRAL'
  /** The check run is in pending state. */
  | 'PENDING'
  /** The check run has been queued. */
  | 'QUEUED'
  /** The check run was skipped. */
  | 'SKIPPED'
  /** The check run was marked stale by GitHub. Only GitHub can use this conclusion. */
  | 'STALE'
  /** The check run has failed at startup. */
  | 'STARTUP_FAILURE'
  /** The check run has succeeded. */
  | 'SUCCESS'
  /** The check run has timed out. */
  | 'TIMED_OUT'
  /** The check run is in waiting state. */
  | 'WAITING';

/** The possible states for a check suite or run status. */
export type CheckStatusState =
  /** The check suite or run has been completed. */
  | 'COMPLETED'
  /** The check suite or run is in progress. */
  | 'IN_PROGRESS'
  /** The check suite or run is in pending state. */
  | 'PENDING'
  /** The check suite or run has been queued. */
  | 'QUEUED'
  /** The check suite or run has been requested. */
  | 'REQUESTED'
  /** The check suite or run is in waiting state. */
  | 'WAITING';

/** The possible states of an issue. */
export type IssueState =
  /** An issue that has been closed */
  | 'CLOSED'
  /** An issue that is still open */
  | 'OPEN';

/** Whether or not a PullRequest can be merged. */
export type MergeableState =
  /** The pull request cannot be merged due to merge conflicts. */
  | 'CONFLICTING'
  /** The pull request can be merged. */
  | 'MERGEABLE'
  /** The mergeability of the pull request is still being calculated. */
  | 'UNKNOWN';

/** The possible states of a pull request review. */
export type PullRequestReviewState =
  /** A review allowing the pull request to merge. */
  | 'APPROVED'
  /** A review blocking the pull request from merging. */
  | 'CHANGES_REQUESTED'
  /** An informational review. */
  | 'COMMENTED'
  /** A review that has been dismissed. */
  | 'DISMISSED'
  /** A review that has not yet been submitted. */
  | 'PENDING';

/** The possible states of a pull request. */
export type PullRequestState =
  /** A pull request that has been closed without being merged. */
  | 'CLOSED'
  /** A pull request that has been closed by being merged. */
  | 'MERGED'
  /** A pull request that is still open. */
  | 'OPEN';

/** Emojis that can be attached to Issues, Pull Requests and Comments. */
export type ReactionContent =
  /** Represents the `:confused:` emoji. */
  | 'CONFUSED'
  /** Represents the `:eyes:` emoji. */
  | 'EYES'
  /** Represents the `:heart:` emoji. */
  | 'HEART'
  /** Represents the `:hooray:` emoji. */
  | 'HOORAY'
  /** Represents the `:laugh:` emoji. */
  | 'LAUGH'
  /** Represents the `:rocket:` emoji. */
  | 'ROCKET'
  /** Represents the `:-1:` emoji. */
  | 'THUMBS_DOWN'
  /** Represents the `:+1:` emoji. */
  | 'THUMBS_UP';

/** The possible commit status states. */
export type StatusState =
  /** Status is errored. */
  | 'ERROR'
  /** Status is expected. */
  | 'EXPECTED'
  /** Status is failing. */
  | 'FAILURE'
  /** Status is pending. */
  | 'PENDING'
  /** Status is successful. */
  | 'SUCCESS';

export type CountsFragment = { checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null };

export type CiFragment = { commits: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } };

export type ChecksQueryVariables = Exact<{
  ids: Array<string> | string;
  after?: string | null | undefined;
}>;


export type ChecksQuery = { nodes: Array<{ commits: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
                | (
                  { name: string, status: CheckStatusState, conclusion: CheckConclusionState | null, title: string | null, permalink: string, startedAt: string | null, completedAt: string | null, checkSuite: { app: { id: string } | null, workflowRun: { event: string, workflow: { name: string } } | null } }
                  & { __typename: 'CheckRun' }
                )
                | (
                  { context: string, state: StatusState, description: string | null, targetUrl: string | null, createdAt: string }
                  & { __typename: 'StatusContext' }
                )
               | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } } | null> };

type Check_CheckRun_Fragment = (
  { name: string, status: CheckStatusState, conclusion: CheckConclusionState | null, title: string | null, permalink: string, startedAt: string | null, completedAt: string | null, checkSuite: { app: { id: string } | null, workflowRun: { event: string, workflow: { name: string } } | null } }
  & { __typename: 'CheckRun' }
);

type Check_StatusContext_Fragment = (
  { context: string, state: StatusState, description: string | null, targetUrl: string | null, createdAt: string }
  & { __typename: 'StatusContext' }
);

export type CheckFragment =
  | Check_CheckRun_Fragment
  | Check_StatusContext_Fragment
;

export type PersonFragment = (
  { login: string, avatarUrl: string }
  & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
);

export type ReactionsFragment = { reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type CommentsFragment = { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null };

export type ReviewsFragment = { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, state: PullRequestReviewState, submittedAt: string | null, body?: string, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null };

export type OlderCommentsQueryVariables = Exact<{
  id: string;
  before?: string | null | undefined;
  beta: boolean;
}>;


export type OlderCommentsQuery = { node: { comments: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } } | null };

export type OlderReviewsQueryVariables = Exact<{
  id: string;
  before?: string | null | undefined;
  comments: boolean;
  beta: boolean;
}>;


export type OlderReviewsQuery = { node: { reviews: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, state: PullRequestReviewState, submittedAt: string | null, body?: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null } | null };

export type InlineQueryVariables = Exact<{
  ids: Array<string> | string;
  after?: string | null | undefined;
  beta: boolean;
}>;


export type InlineQuery = { nodes: Array<{ comments: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, path: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } } | null> };

export type ExistQueryVariables = Exact<{
  a: Array<string> | string;
  b: Array<string> | string;
  c: Array<string> | string;
  d: Array<string> | string;
  e: Array<string> | string;
}>;


export type ExistQuery = { a: Array<{ id: string } | null>, b: Array<{ id: string } | null>, c: Array<{ id: string } | null>, d: Array<{ id: string } | null>, e: Array<{ id: string } | null> };

export type ItemsQueryVariables = Exact<{
  pulls: Array<string> | string;
  issues: Array<string> | string;
  comments: boolean;
  statuses: boolean;
  labels: boolean;
  beta: boolean;
  reviews: boolean;
  links: boolean;
  events: boolean;
}>;


export type ItemsQuery = { pr: Array<{ number: number, title: string, state: PullRequestState, isDraft: boolean, headRefName: string, baseRefName: string, additions: number, deletions: number, mergeable: MergeableState, id: string, body: string, createdAt: string, updatedAt: string, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, reviews?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, state: PullRequestReviewState, submittedAt: string | null, body?: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null, reviewThreads?: { totalCount: number }, reviewRequests: { nodes: Array<{ requestedReviewer: { login: string } | null } | null> | null } | null, closingIssuesReferences?: { nodes: Array<{ id: string, number: number, url: string, repository: { nameWithOwner: string } } | null> | null } | null, timelineItems?: { nodes: Array<
        | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' }
        | { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' }
        | { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReadyForReviewEvent' | 'ReferencedEvent' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' }
        | { __typename: 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string } | null }
          & { __typename: 'AssignedEvent' | 'ReviewRequestedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReopenedEvent' }
        )
       | null> | null }, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, repository: { id: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null }, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null>, issue: Array<{ number: number, title: string, state: IssueState, id: string, body: string, createdAt: string, updatedAt: string, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, timelineItems?: { nodes: Array<
        | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
        | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RenamedTitleEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' }
        | { __typename: 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string } | null }
          & { __typename: 'AssignedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' | 'ReopenedEvent' }
        )
       | null> | null }, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, repository: { id: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> };

export type IssueFragment = { number: number, title: string, state: IssueState, id: string, body: string, createdAt: string, updatedAt: string, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, timelineItems?: { nodes: Array<
      | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
      | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RenamedTitleEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' }
      | { __typename: 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string } | null }
        & { __typename: 'AssignedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' | 'ReopenedEvent' }
      )
     | null> | null }, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type PullFragment = { number: number, title: string, state: PullRequestState, isDraft: boolean, headRefName: string, baseRefName: string, additions: number, deletions: number, mergeable: MergeableState, id: string, body: string, createdAt: string, updatedAt: string, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, body: string, createdAt: string, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, reviews?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ id: string, url: string, state: PullRequestReviewState, submittedAt: string | null, body?: string, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null, reviewThreads?: { totalCount: number }, reviewRequests: { nodes: Array<{ requestedReviewer: { login: string } | null } | null> | null } | null, closingIssuesReferences?: { nodes: Array<{ id: string, number: number, url: string, repository: { nameWithOwner: string } } | null> | null } | null, timelineItems?: { nodes: Array<
      | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' }
      | { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' }
      | { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReadyForReviewEvent' | 'ReferencedEvent' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' }
      | { __typename: 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string } | null }
        & { __typename: 'AssignedEvent' | 'ReviewRequestedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReopenedEvent' }
      )
     | null> | null }, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type CommonFragment = { id: string, body: string, createdAt: string, updatedAt: string, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

type Event_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment = { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' };

type Event_NNgxJXjBbCt1RqENrzBax2i5helmU3oZ5u9BqLrbA_Fragment = { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' };

type Event_Nj7i85LBuPgKpg1Es3dRs6KwVyPn0gTsDidayyhvwIk_Fragment = { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReadyForReviewEvent' | 'ReferencedEvent' | 'RemovedFromMergeQueueEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' };

type Event_EDuQa5fuwxecGac73rV7iEzzgZfuR2Fv2i4Wmxw0_Fragment = { __typename: 'RemovedFromStackEvent' | 'RenamedTitleEvent' | 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'TransferredEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' };

type Event_AssignedEvent_ReviewRequestedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, target: { login: string } | null }
  & { __typename: 'AssignedEvent' | 'ReviewRequestedEvent' }
);

type Event_ClosedEvent_MergedEvent_ReopenedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReopenedEvent' }
);

export type EventFragment =
  | Event_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment
  | Event_NNgxJXjBbCt1RqENrzBax2i5helmU3oZ5u9BqLrbA_Fragment
  | Event_Nj7i85LBuPgKpg1Es3dRs6KwVyPn0gTsDidayyhvwIk_Fragment
  | Event_EDuQa5fuwxecGac73rV7iEzzgZfuR2Fv2i4Wmxw0_Fragment
  | Event_AssignedEvent_ReviewRequestedEvent_Fragment
  | Event_ClosedEvent_MergedEvent_ReopenedEvent_Fragment
;

export type DoerFragment = (
  { login: string }
  & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
);

export type ClosedByQueryVariables = Exact<{
  ids: Array<string> | string;
}>;


export type ClosedByQuery = { nodes: Array<{ closers: { nodes: Array<{ id: string, number: number, url: string, repository: { nameWithOwner: string } } | null> | null } | null } | null> };

export type ProbeQueryVariables = Exact<{
  repos: Array<string> | string;
  pulls: Array<string> | string;
  statuses: boolean;
}>;


export type ProbeQuery = { viewer: { login: string }, repos: Array<{ pr: { nodes: Array<{ updatedAt: string } | null> | null }, issue: { nodes: Array<{ updatedAt: string } | null> | null } } | null>, pulls: Array<{ mergeable: MergeableState, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } } | null> };

export type ListQueryVariables = Exact<{
  prRepos: Array<string> | string;
  issueRepos: Array<string> | string;
  prStates?: Array<PullRequestState> | PullRequestState | null | undefined;
  issueStates?: Array<IssueState> | IssueState | null | undefined;
  first: number;
  after?: string | null | undefined;
}>;


export type ListQuery = { pr: Array<{ items: { totalCount: number, pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, updatedAt: string } | null> | null } } | null>, issue: Array<{ items: { totalCount: number, pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, updatedAt: string } | null> | null } } | null> };

export type FactsFragment = { id: string, isFork: boolean, isArchived: boolean, fullName: string };

export type CensusQueryVariables = Exact<{
  ids: Array<string> | string;
  labels: boolean;
  after?: string | null | undefined;
}>;


export type CensusQuery = { nodes: Array<{ id: string, isFork: boolean, isArchived: boolean, fullName: string, pr: { totalCount: number }, issue: { totalCount: number }, labels?: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null } | null> };

export type FindRepoQueryVariables = Exact<{
  owner: string;
  name: string;
}>;


export type FindRepoQuery = { repository: { id: string, isFork: boolean, isArchived: boolean, fullName: string } | null };
