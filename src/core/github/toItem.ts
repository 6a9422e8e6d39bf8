import type { AlertEvent } from '../model/change';
import { present, unlessEmpty } from '../model/collections';
import {
  flag,
  itemKey,
  type Authored,
  type ItemState,
  type Label,
  type Row,
} from '../model/item';
import { TrackerError } from '../model/problem';
import type { Server } from '../model/server';
import type { Comment, ItemLink } from '../model/thread';
import type { Opening } from '../store/texts';
import type { CiReading } from './checks';
import { timeOf } from './graph';
import { avatarFilter } from './hosts';
import { textOf, toAuthor, toConflict, toLabels, toReactions } from './mapping';
import type {
  EventFragment,
  IssueFragment,
  PullFragment,
} from './queries/types.generated';

export interface TimelineEvent extends Authored {
  id: string;
  event: AlertEvent;
  at: number;
}

/** An item as GitHub has it now. */
export interface Fetched {
  repoId: string;
  /** Lacks what is worked out from the comments and from earlier syncs. */
  row: Omit<Row, 'commentCount' | 'scope'>;
  labels: Record<string, Label>;
  opening: Opening;
  comments: Comment[];
  /** Known only while comments are not synced. */
  participant: boolean;
  /** Changes of state, and assignments and review requests that name the user. */
  events: TimelineEvent[];
  conflict?: boolean;
  ci?: CiReading;
}

const STATES: Record<string, ItemState | undefined> = {
  OPEN: 'open',
  CLOSED: 'closed',
  MERGED: 'merged',
};

const EVENTS = {
  ClosedEvent: 'close',
  MergedEvent: 'merge',
  ReopenedEvent: 'reopen',
  AssignedEvent: 'assignment',
  ReviewRequestedEvent: 'reviewRequest',
} as const;

function toEvents(node: EventFragment, login: string): TimelineEvent[] {
  if (!('id' in node) || ('target' in node && node.target?.login !== login))
    return [];
  const event = EVENTS[node.__typename];
  return [
    { id: node.id, event, at: timeOf(node.createdAt), ...toAuthor(node.actor) },
  ];
}

export const toLinks = (
  connection: PullFragment['closingIssuesReferences'],
  relation: ItemLink['relation'],
  serverId: string,
): ItemLink[] =>
  present(connection?.nodes).map(({ id, number, url, repository }) => ({
    relation,
    key: itemKey(serverId, id),
    repoName: repository.nameWithOwner,
    number,
    webUrl: url,
  }));

const toPullFacts = (node: PullFragment, login: string) => ({
  head: textOf(node.headRefName),
  base: textOf(node.baseRefName),
  additions: node.additions,
  deletions: node.deletions,
  draft: flag(node.isDraft),
  reviewRequested: flag(
    node.reviewRequests?.nodes?.some(
      request => request?.requestedReviewer?.login === login,
    ),
  ),
  closes: unlessEmpty(
    present(node.closingIssuesReferences?.nodes).map(({ id }) => id),
  ),
});

export function toItem(
  node: PullFragment | IssueFragment,
  comments: Comment[],
  server: Server,
): Fetched {
  const { login } = server;
  const pull = 'isDraft' in node ? node : undefined;
  const state = STATES[node.state];
  if (!state || !Number.isInteger(node.number))
    throw new TrackerError('badReply');
  const by = toAuthor(node.author);
  const labels = toLabels(node.labels?.nodes);
  const assignees = present(node.assignees.nodes).map(user =>
    textOf(user.login),
  );
  return {
    repoId: node.repository.id,
    row: {
      id: textOf(node.id),
      kind: pull ? 'pr' : 'issue',
      number: node.number,
      title: textOf(node.title),
      state,
      ...by,
      avatarUrl: avatarFilter(server)(node.author?.avatarUrl),
      createdAt: timeOf(node.createdAt),
      updatedAt: timeOf(node.updatedAt),
      assignees: unlessEmpty(assignees),
      labelIds: unlessEmpty(Object.keys(labels)),
      milestone: node.milestone?.title,
      mine: flag((by.author === login && !by.bot) || assignees.includes(login)),
      pull: pull && toPullFacts(pull, login),
    },
    labels,
    opening: {
      body: textOf(node.body ?? ''),
      reactions: toReactions(node) ?? [],
      links: toLinks(pull?.closingIssuesReferences, 'closes', server.id),
    },
    comments,
    participant: present(node.participants?.nodes).some(
      user => user.login === login,
    ),
    events: present<EventFragment>(node.timelineItems?.nodes).flatMap(event =>
      toEvents(event, login),
    ),
    conflict: pull && toConflict(pull.mergeable),
  };
}
