import type { Review, Verdict } from './comments';
import type { Commit } from './commit';
import type { Label, Repo } from './repo';
import type { Login } from './world';

export const EVENT_TYPES = [
  'AddedToMergeQueueEvent',
  'AssignedEvent',
  'AutoMergeDisabledEvent',
  'AutoMergeEnabledEvent',
  'AutoRebaseEnabledEvent',
  'AutoSquashEnabledEvent',
  'ClosedEvent',
  'ConvertToDraftEvent',
  'HeadRefForcePushedEvent',
  'LabeledEvent',
  'MergedEvent',
  'ReadyForReviewEvent',
  'RemovedFromMergeQueueEvent',
  'RenamedTitleEvent',
  'ReopenedEvent',
  'ReviewDismissedEvent',
  'ReviewRequestedEvent',
  'ReviewRequestRemovedEvent',
  'TransferredEvent',
  'UnassignedEvent',
  'UnlabeledEvent',
] as const;

export type CloseReason = 'COMPLETED' | 'NOT_PLANNED' | 'DUPLICATE';

/** What only some types of event have. */
export interface EventDetails {
  /** Who was assigned or asked. */
  subject?: string;
  stateReason?: CloseReason | 'REOPENED';
  label?: Label;
  previousTitle?: string;
  currentTitle?: string;
  fromRepository?: Repo;
  review?: Review;
  previousReviewState?: Verdict | 'PENDING' | 'DISMISSED';
  beforeCommit?: Commit;
  afterCommit?: Commit;
  /** Why it left the merge queue, or why a review was dismissed. */
  reason?: string;
}

export interface TimelineEvent extends EventDetails {
  type: (typeof EVENT_TYPES)[number];
  serial: number;
  createdAt: number;
  actor: Login;
}
