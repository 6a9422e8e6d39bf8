import { iso, nodeId } from '../../world/ids';
import type { Item, TimelineEvent } from '../../world/item';
import { connection, connectionFields, type Connection } from '../connection';
import { unsupported } from '../errors';
import type { Args, Fields } from '../resolver';
import { actor } from './actors';

const TYPE_NAMES: Record<string, string | undefined> = {
  ASSIGNED_EVENT: 'AssignedEvent',
  UNASSIGNED_EVENT: 'UnassignedEvent',
  CLOSED_EVENT: 'ClosedEvent',
  MERGED_EVENT: 'MergedEvent',
  REOPENED_EVENT: 'ReopenedEvent',
  REVIEW_REQUESTED_EVENT: 'ReviewRequestedEvent',
  REVIEW_REQUEST_REMOVED_EVENT: 'ReviewRequestRemovedEvent',
  ISSUE_COMMENT: 'IssueComment',
  PULL_REQUEST_REVIEW: 'PullRequestReview',
};

export function timelineConnection(item: Item, args: Args) {
  const wanted = (args.itemTypes ?? Object.keys(TYPE_NAMES)).map(
    name => TYPE_NAMES[name] ?? unsupported(`timeline items of type ${name}`),
  );
  const since = args.since ? Date.parse(args.since) : 0;
  const rows = [...item.events, ...item.replies].filter(
    row => wanted.includes(row.type) && row.createdAt >= since,
  );
  return connection(rows, args, row => row.createdAt);
}

const timelineFields: Fields<Connection> = {
  ...connectionFields,
  filteredCount: ({ all }) => all.length,
};

const eventFields: Fields<TimelineEvent> = {
  id: event => nodeId('E', event.serial),
  actor: event => actor(event.actor),
  createdAt: event => iso(event.createdAt),
  assignee: event => actor(event.subject),
  requestedReviewer: event => actor(event.subject),
};

export const timelineTypes = {
  IssueTimelineItemsConnection: timelineFields,
  PullRequestTimelineItemsConnection: timelineFields,
  AssignedEvent: eventFields,
  UnassignedEvent: eventFields,
  ClosedEvent: eventFields,
  MergedEvent: eventFields,
  ReopenedEvent: eventFields,
  ReviewRequestedEvent: eventFields,
  ReviewRequestRemovedEvent: eventFields,
};
