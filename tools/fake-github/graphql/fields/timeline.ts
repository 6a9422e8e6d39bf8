import { constantCase } from 'es-toolkit';
import { EVENT_TYPES, type TimelineEvent } from '../../world/events';
import { iso, nodeId } from '../../world/ids';
import type { Item } from '../../world/item';
import { Pull } from '../../world/pull';
import { connection, connectionFields, type Connection } from '../connection';
import { unsupported } from '../errors';
import type { Args, Context, Fields } from '../resolver';
import { actor, reviewer } from './actors';

const TYPE_NAMES = Object.fromEntries(
  [
    ...EVENT_TYPES,
    'IssueComment',
    'PullRequestReview',
    'PullRequestCommit',
  ].map(name => [constantCase(name), name]),
);

export function timelineConnection(
  item: Item,
  args: Args,
  { work, emptyTimelines }: Context,
) {
  work.timelines++;
  const wanted = (args.itemTypes ?? Object.keys(TYPE_NAMES)).map(
    name => TYPE_NAMES[name] ?? unsupported(`timeline items of type ${name}`),
  );
  const since = args.since ? Date.parse(args.since) : 0;
  const commits = item instanceof Pull ? item.commits : [];
  const rows = [...item.events, ...commits, ...item.replies].filter(
    row => wanted.includes(row.type) && row.createdAt >= since,
  );
  return connection(emptyTimelines ? [] : rows, args, row => row.createdAt);
}

const timelineFields: Fields<Connection> = {
  ...connectionFields,
  filteredCount: ({ all }) => all.length,
};

const eventFields: Fields<TimelineEvent> = {
  id: event => nodeId('E', event.serial),
  actor: event => actor(event.actor),
  createdAt: event => iso(event.createdAt),
  assignee: ({ subject = null }) => actor(subject),
  requestedReviewer: ({ subject = '' }, _, context) =>
    reviewer(subject, context),
  stateReason: event => event.stateReason,
  label: event => event.label,
  previousTitle: event => event.previousTitle,
  currentTitle: event => event.currentTitle,
  fromRepository: event => event.fromRepository,
  review: event => event.review,
  previousReviewState: event => event.previousReviewState,
  dismissalMessage: event => event.reason,
  beforeCommit: event => event.beforeCommit,
  afterCommit: event => event.afterCommit,
  reason: event => event.reason,
  mergeRefName: () => 'main',
};

export const timelineTypes = {
  IssueTimelineItemsConnection: timelineFields,
  PullRequestTimelineItemsConnection: timelineFields,
  ...Object.fromEntries(EVENT_TYPES.map(type => [type, eventFields])),
};
