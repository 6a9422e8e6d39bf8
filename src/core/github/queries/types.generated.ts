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

/** Properties by which issue connections can be ordered. */
export type IssueOrderField =
  /** Order issues by comment count */
  | 'COMMENTS'
  /** Order issues by creation time */
  | 'CREATED_AT'
  /** Order issues by update time */
  | 'UPDATED_AT';

/** The possible states of an issue. */
export type IssueState =
  /** An issue that has been closed */
  | 'CLOSED'
  /** An issue that is still open */
  | 'OPEN';

/** The possible state reasons of an issue. */
export type IssueStateReason =
  /** An issue that has been closed as completed */
  | 'COMPLETED'
  /** An issue that has been closed as a duplicate. */
  | 'DUPLICATE'
  /** An issue that has been closed as not planned */
  | 'NOT_PLANNED'
  /** An issue that has been reopened */
  | 'REOPENED';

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

export type CheckListFragment = { checks: { nodes: Array<{ commit: { abbreviatedOid: string, checkSuites: { nodes: Array<{ status: CheckStatusState, conclusion: CheckConclusionState | null, workflowRun: { event: string } | null } | null> | null } | null, statusCheckRollup: { contexts: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
              | (
                { name: string, status: CheckStatusState, conclusion: CheckConclusionState | null, title: string | null, permalink: string, startedAt: string | null, completedAt: string | null, checkSuite: { app: { id: string } | null, workflowRun: { event: string, workflow: { name: string } } | null } }
                & { __typename: 'CheckRun' }
              )
              | (
                { context: string, state: StatusState, description: string | null, targetUrl: string | null, createdAt: string }
                & { __typename: 'StatusContext' }
              )
             | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } };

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

export type ChecksQueryVariables = Exact<{
  ids: Array<string> | string;
  checksAfter?: string | null | undefined;
}>;


export type ChecksQuery = { nodes: Array<{ checks: { nodes: Array<{ commit: { abbreviatedOid: string, checkSuites: { nodes: Array<{ status: CheckStatusState, conclusion: CheckConclusionState | null, workflowRun: { event: string } | null } | null> | null } | null, statusCheckRollup: { contexts: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
                | (
                  { name: string, status: CheckStatusState, conclusion: CheckConclusionState | null, title: string | null, permalink: string, startedAt: string | null, completedAt: string | null, checkSuite: { app: { id: string } | null, workflowRun: { event: string, workflow: { name: string } } | null } }
                  & { __typename: 'CheckRun' }
                )
                | (
                  { context: string, state: StatusState, description: string | null, targetUrl: string | null, createdAt: string }
                  & { __typename: 'StatusContext' }
                )
               | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } } | null> };

type Written_Cj6i4a9PiAs7YgPp6b8yEwky8YprBiViVbQpSFd4_Fragment = { minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

type Written_Discussion_Issue_PullRequest_Fragment = { id: string, createdAt: string, lastEditedAt: string | null, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

type Written_GistComment_Fragment = { minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null };

export type WrittenFragment =
  | Written_Cj6i4a9PiAs7YgPp6b8yEwky8YprBiViVbQpSFd4_Fragment
  | Written_Discussion_Issue_PullRequest_Fragment
  | Written_GistComment_Fragment
;

export type PersonFragment = (
  { login: string, avatarUrl: string }
  & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
);

export type ReactionsFragment = { reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type CommentsFragment = { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null };

export type ReviewsFragment = { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, state: PullRequestReviewState, submittedAt: string | null, publishedAt: string | null, body?: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, commit?: { oid: string } | null, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null };

export type OlderCommentsQueryVariables = Exact<{
  id: string;
  before?: string | null | undefined;
  reactions: boolean;
}>;


export type OlderCommentsQuery = { node: { comments: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } } | null };

export type OlderReviewsQueryVariables = Exact<{
  id: string;
  before?: string | null | undefined;
  comments: boolean;
  reactions: boolean;
  timeline: boolean;
}>;


export type OlderReviewsQuery = { node: { reviews: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, state: PullRequestReviewState, submittedAt: string | null, publishedAt: string | null, body?: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, commit?: { oid: string } | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null } | null };

export type BodyHtmlQueryVariables = Exact<{
  id: string;
}>;


export type BodyHtmlQuery = { node: { bodyHTML: string } | null };

export type PollFragment = { viewer: { login: string }, polled: Array<
    | { updatedAt: string }
    | { updatedAt: string, mergeable: MergeableState, isInMergeQueue: boolean, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } }
   | null>, labels: Array<{ id: string, name: string, color: string, description: string | null } | null> };

export type ProbeQueryVariables = Exact<{
  prRepos: Array<string> | string;
  issueRepos: Array<string> | string;
  polled: Array<string> | string;
  labels: Array<string> | string;
  statuses: boolean;
}>;


export type ProbeQuery = { pr: Array<{ items: { nodes: Array<{ updatedAt: string } | null> | null } } | null>, issue: Array<{ items: { nodes: Array<{ updatedAt: string } | null> | null } } | null>, viewer: { login: string }, polled: Array<
    | { updatedAt: string }
    | { updatedAt: string, mergeable: MergeableState, isInMergeQueue: boolean, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } }
   | null>, labels: Array<{ id: string, name: string, color: string, description: string | null } | null> };

export type ListQueryVariables = Exact<{
  prRepos: Array<string> | string;
  issueRepos: Array<string> | string;
  prStates?: Array<PullRequestState> | PullRequestState | null | undefined;
  issueStates?: Array<IssueState> | IssueState | null | undefined;
  order: IssueOrderField;
  first: number;
  after?: string | null | undefined;
}>;


export type ListQuery = { pr: Array<{ items: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, closed: boolean, updatedAt: string } | null> | null } } | null>, issue: Array<{ items: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, closed: boolean, updatedAt: string } | null> | null } } | null> };

export type SearchQueryVariables = Exact<{
  polled: Array<string> | string;
  labels: Array<string> | string;
  statuses: boolean;
  first: number;
  query0: string;
  after0?: string | null | undefined;
}>;


export type SearchQuery = { hits0: { issueCount: number, pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
      | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
      | (
        { id: string, number: number, closed: boolean, updatedAt: string, repository: { id: string, databaseId: number | null, isFork: boolean, isArchived: boolean, fullName: string } }
        & { __typename: 'Issue' | 'PullRequest' }
      )
     | null> | null }, viewer: { login: string }, polled: Array<
    | { updatedAt: string }
    | { updatedAt: string, mergeable: MergeableState, isInMergeQueue: boolean, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null } }
   | null>, labels: Array<{ id: string, name: string, color: string, description: string | null } | null> };

export type HitsFragment = { issueCount: number, pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
    | { __typename: 'App' | 'Discussion' | 'MarketplaceListing' | 'Organization' | 'Repository' | 'User' }
    | (
      { id: string, number: number, closed: boolean, updatedAt: string, repository: { id: string, databaseId: number | null, isFork: boolean, isArchived: boolean, fullName: string } }
      & { __typename: 'Issue' | 'PullRequest' }
    )
   | null> | null };

export type IssueExtrasFragment = { entries: { pageInfo: { hasPreviousPage: boolean }, nodes: Array<
      | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
      | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' }
      | { __typename: 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string, id: string } | null }
        & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
      )
      | (
        { stateReason: IssueStateReason | null, id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, label: { name: string } }
        & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
      )
      | (
        { id: string, createdAt: string, currentTitle: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'RenamedTitleEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ReopenedEvent' | 'TransferredEvent' }
      )
     | null> | null } };

export type PullExtrasFragment = { changedFiles: number, files: { nodes: Array<{ path: string, additions: number, deletions: number } | null> | null } | null, entries: { pageInfo: { hasPreviousPage: boolean }, nodes: Array<
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'AddedToMergeQueueEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'ConvertToDraftEvent' | 'HeadRefForcePushedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'ReopenedEvent' | 'TransferredEvent' }
      )
      | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' }
      | { __typename: 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' }
      | { __typename: 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string, id: string } | null }
        & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
      )
      | (
        { stateReason: IssueStateReason | null, id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, label: { name: string } }
        & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
      )
      | (
        { commit: { oid: string, messageHeadline: string, committedDate: string, author: { name: string | null, user: { login: string } | null } | null } }
        & { __typename: 'PullRequestCommit' }
      )
      | (
        { reason: string | null, id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'RemovedFromMergeQueueEvent' }
      )
      | (
        { id: string, createdAt: string, currentTitle: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'RenamedTitleEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, review: { author: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null } | null }
        & { __typename: 'ReviewDismissedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target:
          | { login: string, id: string }
          | { id: string }
         | null }
        & { __typename: 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' }
      )
     | null> | null } };

type Entry_DPbDLnfvLzOzk0A9MzlG3FpVssDhmIai34us2Sg0_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'AddedToMergeQueueEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'ConvertToDraftEvent' | 'HeadRefForcePushedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'ReopenedEvent' | 'TransferredEvent' }
);

type Entry_JMzyazfg0hKpL3labBu9vZr3BhBbvnb9bBkz6loaFi_Fragment = { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' };

type Entry_QDjVz4weUvDaXwdZtTvhN5Caj38ZWvp4qL8LJbec_Fragment = { __typename: 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' };

type Entry_EBu0sy7LouQmZa0EjlvwamHyWRbQcvIeAfrVrmrtOq_Fragment = { __typename: 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' };

type Entry_AssignedEvent_UnassignedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, target: { login: string, id: string } | null }
  & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
);

type Entry_ClosedEvent_Fragment = (
  { stateReason: IssueStateReason | null, id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'ClosedEvent' }
);

type Entry_LabeledEvent_UnlabeledEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, label: { name: string } }
  & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
);

type Entry_PullRequestCommit_Fragment = (
  { commit: { oid: string, messageHeadline: string, committedDate: string, author: { name: string | null, user: { login: string } | null } | null } }
  & { __typename: 'PullRequestCommit' }
);

type Entry_RemovedFromMergeQueueEvent_Fragment = (
  { reason: string | null, id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'RemovedFromMergeQueueEvent' }
);

type Entry_RenamedTitleEvent_Fragment = (
  { id: string, createdAt: string, currentTitle: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'RenamedTitleEvent' }
);

type Entry_ReviewDismissedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, review: { author: (
      { login: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null } | null }
  & { __typename: 'ReviewDismissedEvent' }
);

type Entry_ReviewRequestRemovedEvent_ReviewRequestedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, target:
    | { login: string, id: string }
    | { id: string }
   | null }
  & { __typename: 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' }
);

export type EntryFragment =
  | Entry_DPbDLnfvLzOzk0A9MzlG3FpVssDhmIai34us2Sg0_Fragment
  | Entry_JMzyazfg0hKpL3labBu9vZr3BhBbvnb9bBkz6loaFi_Fragment
  | Entry_QDjVz4weUvDaXwdZtTvhN5Caj38ZWvp4qL8LJbec_Fragment
  | Entry_EBu0sy7LouQmZa0EjlvwamHyWRbQcvIeAfrVrmrtOq_Fragment
  | Entry_AssignedEvent_UnassignedEvent_Fragment
  | Entry_ClosedEvent_Fragment
  | Entry_LabeledEvent_UnlabeledEvent_Fragment
  | Entry_PullRequestCommit_Fragment
  | Entry_RemovedFromMergeQueueEvent_Fragment
  | Entry_RenamedTitleEvent_Fragment
  | Entry_ReviewDismissedEvent_Fragment
  | Entry_ReviewRequestRemovedEvent_ReviewRequestedEvent_Fragment
;

export type ItemsQueryVariables = Exact<{
  pulls: Array<string> | string;
  issues: Array<string> | string;
  comments: boolean;
  statuses: boolean;
  checks: boolean;
  checksAfter?: string | null | undefined;
  labels: boolean;
  reactions: boolean;
  reviews: boolean;
  links: boolean;
  timeline: boolean;
  opened: boolean;
}>;


export type ItemsQuery = { pr: Array<{ number: number, title: string, state: PullRequestState, isDraft: boolean, headRefName: string, headRefOid: string, baseRefName: string, additions: number, deletions: number, mergeable: MergeableState, isInMergeQueue: boolean, id: string, body: string, createdAt: string, updatedAt: string, lastEditedAt: string | null, closedAt: string | null, changedFiles?: number, autoMergeRequest: { enabledAt: string | null } | null, mergedBy: (
      { login: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, reviews?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, state: PullRequestReviewState, submittedAt: string | null, publishedAt: string | null, body?: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, commit?: { oid: string } | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null, reviewThreads?: { totalCount: number }, reviewRequests: { nodes: Array<{ requestedReviewer:
          | { login: string, id: string }
          | { id: string }
         | null } | null> | null } | null, closingIssuesReferences?: { nodes: Array<{ id: string, number: number, title: string, state: IssueState, updatedAt: string, url: string, repository: { nameWithOwner: string } } | null> | null } | null, timelineItems?: { nodes: Array<
        | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' }
        | { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' }
        | { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' }
        | { __typename: 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string, id: string } | null }
          & { __typename: 'AssignedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'RemovedFromMergeQueueEvent' | 'ReopenedEvent' | 'TransferredEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target:
            | { login: string, id: string }
            | { id: string }
           | null }
          & { __typename: 'ReviewRequestedEvent' }
        )
       | null> | null }, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, repository: { id: string, databaseId: number | null, fullName: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, commits?: { nodes: Array<{ commit: { abbreviatedOid: string, statusCheckRollup: { contexts: { nodes: Array<{ __typename: 'CheckRun' | 'StatusContext' } | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null }, checks?: { nodes: Array<{ commit: { abbreviatedOid: string, checkSuites: { nodes: Array<{ status: CheckStatusState, conclusion: CheckConclusionState | null, workflowRun: { event: string } | null } | null> | null } | null, statusCheckRollup: { contexts: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<
                | (
                  { name: string, status: CheckStatusState, conclusion: CheckConclusionState | null, title: string | null, permalink: string, startedAt: string | null, completedAt: string | null, checkSuite: { app: { id: string } | null, workflowRun: { event: string, workflow: { name: string } } | null } }
                  & { __typename: 'CheckRun' }
                )
                | (
                  { context: string, state: StatusState, description: string | null, targetUrl: string | null, createdAt: string }
                  & { __typename: 'StatusContext' }
                )
               | null> | null, checkRunCountsByState: Array<{ state: CheckRunState, count: number }> | null, statusContextCountsByState: Array<{ state: StatusState, count: number }> | null } } | null } } | null> | null }, files?: { nodes: Array<{ path: string, additions: number, deletions: number } | null> | null } | null, entries?: { pageInfo: { hasPreviousPage: boolean }, nodes: Array<
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'AddedToMergeQueueEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'ConvertToDraftEvent' | 'HeadRefForcePushedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'ReopenedEvent' | 'TransferredEvent' }
        )
        | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' }
        | { __typename: 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' }
        | { __typename: 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string, id: string } | null }
          & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
        )
        | (
          { stateReason: IssueStateReason | null, id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, label: { name: string } }
          & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
        )
        | (
          { commit: { oid: string, messageHeadline: string, committedDate: string, author: { name: string | null, user: { login: string } | null } | null } }
          & { __typename: 'PullRequestCommit' }
        )
        | (
          { reason: string | null, id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'RemovedFromMergeQueueEvent' }
        )
        | (
          { id: string, createdAt: string, currentTitle: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'RenamedTitleEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, review: { author: (
              { login: string }
              & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
            ) | null } | null }
          & { __typename: 'ReviewDismissedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target:
            | { login: string, id: string }
            | { id: string }
           | null }
          & { __typename: 'ReviewRequestRemovedEvent' | 'ReviewRequestedEvent' }
        )
       | null> | null }, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null>, issue: Array<{ number: number, title: string, state: IssueState, stateReason: IssueStateReason | null, id: string, body: string, createdAt: string, updatedAt: string, lastEditedAt: string | null, closedAt: string | null, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, timelineItems?: { nodes: Array<
        | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
        | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RenamedTitleEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' }
        | { __typename: 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string, id: string } | null }
          & { __typename: 'AssignedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' | 'ReopenedEvent' | 'TransferredEvent' }
        )
       | null> | null }, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, repository: { id: string, databaseId: number | null, fullName: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, entries?: { pageInfo: { hasPreviousPage: boolean }, nodes: Array<
        | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
        | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' }
        | { __typename: 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, target: { login: string, id: string } | null }
          & { __typename: 'AssignedEvent' | 'UnassignedEvent' }
        )
        | (
          { stateReason: IssueStateReason | null, id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ClosedEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null, label: { name: string } }
          & { __typename: 'LabeledEvent' | 'UnlabeledEvent' }
        )
        | (
          { id: string, createdAt: string, currentTitle: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'RenamedTitleEvent' }
        )
        | (
          { id: string, createdAt: string, actor: (
            { login: string }
            & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
          ) | null }
          & { __typename: 'ReopenedEvent' | 'TransferredEvent' }
        )
       | null> | null }, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> };

export type IssueFragment = { number: number, title: string, state: IssueState, stateReason: IssueStateReason | null, id: string, body: string, createdAt: string, updatedAt: string, lastEditedAt: string | null, closedAt: string | null, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, timelineItems?: { nodes: Array<
      | { __typename: 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DisconnectedEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' }
      | { __typename: 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' | 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RenamedTitleEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' }
      | { __typename: 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string, id: string } | null }
        & { __typename: 'AssignedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' | 'ReopenedEvent' | 'TransferredEvent' }
      )
     | null> | null }, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string, databaseId: number | null, fullName: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type PullFragment = { number: number, title: string, state: PullRequestState, isDraft: boolean, headRefName: string, headRefOid: string, baseRefName: string, additions: number, deletions: number, mergeable: MergeableState, isInMergeQueue: boolean, id: string, body: string, createdAt: string, updatedAt: string, lastEditedAt: string | null, closedAt: string | null, autoMergeRequest: { enabledAt: string | null } | null, mergedBy: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, milestone: { title: string } | null, comments?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null }, participants?: { nodes: Array<{ login: string } | null> | null }, reviews?: { totalCount: number, pageInfo: { hasPreviousPage: boolean, startCursor: string | null }, nodes: Array<{ url: string, state: PullRequestReviewState, submittedAt: string | null, publishedAt: string | null, body?: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, commit?: { oid: string } | null, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } | null, reviewThreads?: { totalCount: number }, reviewRequests: { nodes: Array<{ requestedReviewer:
        | { login: string, id: string }
        | { id: string }
       | null } | null> | null } | null, closingIssuesReferences?: { nodes: Array<{ id: string, number: number, title: string, state: IssueState, updatedAt: string, url: string, repository: { nameWithOwner: string } } | null> | null } | null, timelineItems?: { nodes: Array<
      | { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' }
      | { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' }
      | { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' }
      | { __typename: 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' }
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target: { login: string, id: string } | null }
        & { __typename: 'AssignedEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null }
        & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'RemovedFromMergeQueueEvent' | 'ReopenedEvent' | 'TransferredEvent' }
      )
      | (
        { id: string, createdAt: string, actor: (
          { login: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, target:
          | { login: string, id: string }
          | { id: string }
         | null }
        & { __typename: 'ReviewRequestedEvent' }
      )
     | null> | null }, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string, databaseId: number | null, fullName: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type CommonFragment = { id: string, body: string, createdAt: string, updatedAt: string, lastEditedAt: string | null, closedAt: string | null, author: (
    { login: string, avatarUrl: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, repository: { id: string, databaseId: number | null, fullName: string }, assignees: { nodes: Array<{ login: string } | null> | null }, labels?: { nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null };

export type ClosedByQueryVariables = Exact<{
  ids: Array<string> | string;
}>;


export type ClosedByQuery = { nodes: Array<{ closers: { nodes: Array<{ id: string, number: number, title: string, state: PullRequestState, updatedAt: string, url: string, repository: { nameWithOwner: string } } | null> | null } | null } | null> };

export type FactsFragment = { id: string, databaseId: number | null, isFork: boolean, isArchived: boolean, fullName: string };

export type LabelFieldsFragment = { id: string, name: string, color: string, description: string | null };

export type ReposQueryVariables = Exact<{
  ids: Array<string> | string;
  prRepos: Array<string> | string;
  issueRepos: Array<string> | string;
  labels: boolean;
  after?: string | null | undefined;
}>;


export type ReposQuery = { nodes: Array<{ id: string, databaseId: number | null, isFork: boolean, isArchived: boolean, fullName: string, labels?: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, name: string, color: string, description: string | null } | null> | null } | null } | null>, pr: Array<{ items: { totalCount: number } } | null>, issue: Array<{ items: { totalCount: number } } | null> };

export type FindRepoQueryVariables = Exact<{
  owner: string;
  name: string;
}>;


export type FindRepoQuery = { repository: { id: string, databaseId: number | null, isFork: boolean, isArchived: boolean, fullName: string } | null };

export type ExistQueryVariables = Exact<{
  a: Array<string> | string;
  b: Array<string> | string;
  c: Array<string> | string;
  d: Array<string> | string;
  e: Array<string> | string;
}>;


export type ExistQuery = { a: Array<
    | { id: string }
    | { isMinimized: boolean, id: string }
   | null>, b: Array<
    | { id: string }
    | { isMinimized: boolean, id: string }
   | null>, c: Array<
    | { id: string }
    | { isMinimized: boolean, id: string }
   | null>, d: Array<
    | { id: string }
    | { isMinimized: boolean, id: string }
   | null>, e: Array<
    | { id: string }
    | { isMinimized: boolean, id: string }
   | null> };

type Existence_08wVtsjOdC7HkhzaYlud101foOiA8Z8CxGPvsWIncc_Fragment = { id: string };

type Existence_PcF2g5UdcHsAdSiN3hr6FjFdid2m09sZlZe3rlGmEo_Fragment = { id: string };

type Existence_NJuxgCg6urgrsXtVVeoBuCOeEsGn573s9cpOkIes0Dy_Fragment = { id: string };

type Existence_TguBfMAdrRtlrI6cfo5hY4jWwjrxq94ztxX5VPu8_Fragment = { id: string };

type Existence_8n7263ApPsFj7TGvI7nmxIusKzM9kF1JaC2KTbzpto_Fragment = { id: string };

type Existence_DTj4tW2T36dabUgEtSu5VFgJxUiuXuusmBcLvnupo_Fragment = { id: string };

type Existence_Hc4TvjKjzfNgc5PyAkgQaZRbj9qQqmuCa1SdtINbA2Y_Fragment = { id: string };

type Existence_Gac76NnntiuTqT9h6KLebGBmvIaMKj6Oh2djoHg10_Fragment = { id: string };

type Existence_S0KxbtygaYyWiXrj3HeGuPnVjpo2oLGus3FopXlc58_Fragment = { id: string };

type Existence_I5z26uDgl4qcTvzRZrgtzhV9o5HByxQ4fVIqSmBwsZa_Fragment = { id: string };

type Existence_LFkfHaFmLx8hk9Vq2OroF9fH3kkvlqrut6EjvvSc3A_Fragment = { id: string };

type Existence_WL5EQv3PdZxeZez7TaCul3YvKzirJed7N0P3x9BVag_Fragment = { id: string };

type Existence_F1gJ82vibsZ2H6TnOvafluchp3BfGqyW2uN1T4a17Q_Fragment = { id: string };

type Existence_Wt51KctWgIy7gIm8i3dH8ywFdqIuFxGltsW9JEhUw_Fragment = { id: string };

type Existence_MAoOpnETwEvMebLgksUbGe7zKCuKrqHbeO0iAsv47tA_Fragment = { id: string };

type Existence_Wji2L6ZQu8ZzBwn5ypoRbCq40Ymy8z30pOvbm4H4o_Fragment = { isMinimized: boolean, id: string };

export type ExistenceFragment =
  | Existence_08wVtsjOdC7HkhzaYlud101foOiA8Z8CxGPvsWIncc_Fragment
  | Existence_PcF2g5UdcHsAdSiN3hr6FjFdid2m09sZlZe3rlGmEo_Fragment
  | Existence_NJuxgCg6urgrsXtVVeoBuCOeEsGn573s9cpOkIes0Dy_Fragment
  | Existence_TguBfMAdrRtlrI6cfo5hY4jWwjrxq94ztxX5VPu8_Fragment
  | Existence_8n7263ApPsFj7TGvI7nmxIusKzM9kF1JaC2KTbzpto_Fragment
  | Existence_DTj4tW2T36dabUgEtSu5VFgJxUiuXuusmBcLvnupo_Fragment
  | Existence_Hc4TvjKjzfNgc5PyAkgQaZRbj9qQqmuCa1SdtINbA2Y_Fragment
  | Existence_Gac76NnntiuTqT9h6KLebGBmvIaMKj6Oh2djoHg10_Fragment
  | Existence_S0KxbtygaYyWiXrj3HeGuPnVjpo2oLGus3FopXlc58_Fragment
  | Existence_I5z26uDgl4qcTvzRZrgtzhV9o5HByxQ4fVIqSmBwsZa_Fragment
  | Existence_LFkfHaFmLx8hk9Vq2OroF9fH3kkvlqrut6EjvvSc3A_Fragment
  | Existence_WL5EQv3PdZxeZez7TaCul3YvKzirJed7N0P3x9BVag_Fragment
  | Existence_F1gJ82vibsZ2H6TnOvafluchp3BfGqyW2uN1T4a17Q_Fragment
  | Existence_Wt51KctWgIy7gIm8i3dH8ywFdqIuFxGltsW9JEhUw_Fragment
  | Existence_MAoOpnETwEvMebLgksUbGe7zKCuKrqHbeO0iAsv47tA_Fragment
  | Existence_Wji2L6ZQu8ZzBwn5ypoRbCq40Ymy8z30pOvbm4H4o_Fragment
;

export type InlineFragment = { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, pullRequestReview: { id: string } | null, author: (
      { login: string, avatarUrl: string }
      & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
    ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null };

export type ThreadsQueryVariables = Exact<{
  ids: Array<string> | string;
  first: number;
  after?: string | null | undefined;
  reactions: boolean;
}>;


export type ThreadsQuery = { nodes: Array<{ reviewThreads: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, path: string, line: number | null, originalLine: number | null, originalStartLine: number | null, isResolved: boolean, isOutdated: boolean, start: { nodes: Array<{ diffHunk: string } | null> | null }, comments: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, pullRequestReview: { id: string } | null, author: (
              { login: string, avatarUrl: string }
              & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
            ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } } | null> | null } } | null> };

export type ThreadFragment = { id: string, path: string, line: number | null, originalLine: number | null, originalStartLine: number | null, isResolved: boolean, isOutdated: boolean, start: { nodes: Array<{ diffHunk: string } | null> | null }, comments: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, pullRequestReview: { id: string } | null, author: (
        { login: string, avatarUrl: string }
        & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
      ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } };

export type RepliesQueryVariables = Exact<{
  id: string;
  after?: string | null | undefined;
  reactions: boolean;
}>;


export type RepliesQuery = { node: { comments: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ url: string, body: string, minimizedReason: string | null, id: string, createdAt: string, lastEditedAt: string | null, pullRequestReview: { id: string } | null, author: (
          { login: string, avatarUrl: string }
          & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
        ) | null, reactionGroups?: Array<{ content: ReactionContent, reactors: { totalCount: number } }> | null } | null> | null } } | null };

type Action_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment = { __typename: 'AddedToMergeQueueEvent' | 'AddedToProjectEvent' | 'AddedToProjectV2Event' | 'AddedToStackEvent' | 'AutoMergeDisabledEvent' | 'AutoMergeEnabledEvent' | 'AutoRebaseEnabledEvent' | 'AutoSquashEnabledEvent' | 'AutomaticBaseChangeFailedEvent' | 'AutomaticBaseChangeSucceededEvent' | 'BaseRefChangedEvent' | 'BaseRefDeletedEvent' | 'BaseRefForcePushedEvent' | 'BlockedByAddedEvent' | 'BlockedByRemovedEvent' | 'BlockingAddedEvent' | 'BlockingRemovedEvent' | 'CommentDeletedEvent' | 'ConnectedEvent' | 'ConvertToDraftEvent' };

type Action_NNgxJXjBbCt1RqENrzBax2i5helmU3oZ5u9BqLrbA_Fragment = { __typename: 'ConvertedFromDraftEvent' | 'ConvertedNoteToIssueEvent' | 'ConvertedToDiscussionEvent' | 'CrossReferencedEvent' | 'DemilestonedEvent' | 'DeployedEvent' | 'DeploymentEnvironmentChangedEvent' | 'DisconnectedEvent' | 'HeadRefDeletedEvent' | 'HeadRefForcePushedEvent' | 'HeadRefRestoredEvent' | 'IssueComment' | 'IssueCommentPinnedEvent' | 'IssueCommentUnpinnedEvent' | 'IssueFieldAddedEvent' | 'IssueFieldChangedEvent' | 'IssueFieldRemovedEvent' | 'IssueTypeAddedEvent' | 'IssueTypeChangedEvent' | 'IssueTypeRemovedEvent' };

type Action_7qmLcY89uQGfUcUeG3Ggvdb9Ae812ALwHiVna7EuXw_Fragment = { __typename: 'LabeledEvent' | 'LockedEvent' | 'MarkedAsDuplicateEvent' | 'MentionedEvent' | 'MilestonedEvent' | 'MovedColumnsInProjectEvent' | 'ParentIssueAddedEvent' | 'ParentIssueRemovedEvent' | 'PinnedEvent' | 'ProjectV2ItemStatusChangedEvent' | 'PullRequestCommit' | 'PullRequestCommitCommentThread' | 'PullRequestReview' | 'PullRequestReviewThread' | 'PullRequestRevisionMarker' | 'ReferencedEvent' | 'RemovedFromProjectEvent' | 'RemovedFromProjectV2Event' | 'RemovedFromStackEvent' | 'RenamedTitleEvent' };

type Action_Ny7j4quyBfs6bDeSylze4i3xryUmiefYg1YukkBi_Fragment = { __typename: 'ReviewDismissedEvent' | 'ReviewRequestRemovedEvent' | 'SubIssueAddedEvent' | 'SubIssueRemovedEvent' | 'SubscribedEvent' | 'UnassignedEvent' | 'UnlabeledEvent' | 'UnlockedEvent' | 'UnmarkedAsDuplicateEvent' | 'UnpinnedEvent' | 'UnsubscribedEvent' | 'UserBlockedEvent' };

type Action_AssignedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, target: { login: string, id: string } | null }
  & { __typename: 'AssignedEvent' }
);

type Action_1pBjOsRvp3wYshQ7fKk5o6rzkW0jqXbyhMk9pTxYuo_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null }
  & { __typename: 'ClosedEvent' | 'MergedEvent' | 'ReadyForReviewEvent' | 'RemovedFromMergeQueueEvent' | 'ReopenedEvent' | 'TransferredEvent' }
);

type Action_ReviewRequestedEvent_Fragment = (
  { id: string, createdAt: string, actor: (
    { login: string }
    & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
  ) | null, target:
    | { login: string, id: string }
    | { id: string }
   | null }
  & { __typename: 'ReviewRequestedEvent' }
);

export type ActionFragment =
  | Action_GMyxbCGaRsnZrMw3K4dKknFoPeJmmgfuCahIoRgTcV4_Fragment
  | Action_NNgxJXjBbCt1RqENrzBax2i5helmU3oZ5u9BqLrbA_Fragment
  | Action_7qmLcY89uQGfUcUeG3Ggvdb9Ae812ALwHiVna7EuXw_Fragment
  | Action_Ny7j4quyBfs6bDeSylze4i3xryUmiefYg1YukkBi_Fragment
  | Action_AssignedEvent_Fragment
  | Action_1pBjOsRvp3wYshQ7fKk5o6rzkW0jqXbyhMk9pTxYuo_Fragment
  | Action_ReviewRequestedEvent_Fragment
;

export type LoginFragment = (
  { login: string }
  & { __typename: 'Bot' | 'EnterpriseUserAccount' | 'Mannequin' | 'Organization' | 'User' }
);

type Named_08wVtsjOdC7HkhzaYlud101foOiA8Z8CxGPvsWIncc_Fragment = { id: string };

type Named_ITe6bspfUSvi5cCPwKvovOb9JBpLypcPx8qXPxfBzTw_Fragment = { id: string };

type Named_CmDaec86R1Nmn9RDeb0OHxyi7bHskL2uStS1bKuhzJs_Fragment = { id: string };

type Named_Ot7Muhj0jwRj3vgYlCpb1b5chxYqhSrALok0rBe60_Fragment = { id: string };

type Named_RoJv2FbVhqLf5C4bydevAySs0wscXQwB4lkxQqqgLuc_Fragment = { id: string };

type Named_Aa4eIjPfoTCfAlFzOfGwyjaug21N1zeLydKaepp6MaU_Fragment = { id: string };

type Named_T0clbhqFPdPkjlh6btrEb9uLzcdkJHupr8dMbNjpRly_Fragment = { id: string };

type Named_5Fu67BdnUyaGx7nIxY2FkOgzCFpGzZuYafT2P8Rni_Fragment = { id: string };

type Named_S0KxbtygaYyWiXrj3HeGuPnVjpo2oLGus3FopXlc58_Fragment = { id: string };

type Named_35zKuhbLtjJ9EpVui2qZ3EDbmYl141H5BpzLuSdMp4_Fragment = { id: string };

type Named_Gz5Wnr80YZmEaa6zK57j7rjLdZlUf0InuIiw0sBs_Fragment = { id: string };

type Named_NRi8t0e9DRu3EBmOc6ifUd2Xj8cFOhnWsjNyh1Uz1yw_Fragment = { id: string };

type Named_YnnVfJshzoPiMmf8lVv9apbuPUaBq3EbNqyOknPv8r4_Fragment = { id: string };

type Named_Dcodpk0pVmlf50Fwof9nDto8Qz9kTBwtWvq6p3AvjDw_Fragment = { id: string };

type Named_IqSt3cnsLe9cGvjljh6gXs3Z4MFsTd5rqtAOi6CCsrQ_Fragment = { id: string };

type Named_ZXpYunKv3FCn0n6bvGyjlmZk2e8PctrVwnoP35sZ2K0_Fragment = { login: string, id: string };

export type NamedFragment =
  | Named_08wVtsjOdC7HkhzaYlud101foOiA8Z8CxGPvsWIncc_Fragment
  | Named_ITe6bspfUSvi5cCPwKvovOb9JBpLypcPx8qXPxfBzTw_Fragment
  | Named_CmDaec86R1Nmn9RDeb0OHxyi7bHskL2uStS1bKuhzJs_Fragment
  | Named_Ot7Muhj0jwRj3vgYlCpb1b5chxYqhSrALok0rBe60_Fragment
  | Named_RoJv2FbVhqLf5C4bydevAySs0wscXQwB4lkxQqqgLuc_Fragment
  | Named_Aa4eIjPfoTCfAlFzOfGwyjaug21N1zeLydKaepp6MaU_Fragment
  | Named_T0clbhqFPdPkjlh6btrEb9uLzcdkJHupr8dMbNjpRly_Fragment
  | Named_5Fu67BdnUyaGx7nIxY2FkOgzCFpGzZuYafT2P8Rni_Fragment
  | Named_S0KxbtygaYyWiXrj3HeGuPnVjpo2oLGus3FopXlc58_Fragment
  | Named_35zKuhbLtjJ9EpVui2qZ3EDbmYl141H5BpzLuSdMp4_Fragment
  | Named_Gz5Wnr80YZmEaa6zK57j7rjLdZlUf0InuIiw0sBs_Fragment
  | Named_NRi8t0e9DRu3EBmOc6ifUd2Xj8cFOhnWsjNyh1Uz1yw_Fragment
  | Named_YnnVfJshzoPiMmf8lVv9apbuPUaBq3EbNqyOknPv8r4_Fragment
  | Named_Dcodpk0pVmlf50Fwof9nDto8Qz9kTBwtWvq6p3AvjDw_Fragment
  | Named_IqSt3cnsLe9cGvjljh6gXs3Z4MFsTd5rqtAOi6CCsrQ_Fragment
  | Named_ZXpYunKv3FCn0n6bvGyjlmZk2e8PctrVwnoP35sZ2K0_Fragment
;
