import { present, unlessEmpty } from '../model/collections';
import type { Comment, Description, ItemLink } from '../model/conversation';
import type { ActionType } from '../model/event';
import {
  flag,
  itemKey,
  type Authored,
  type ItemState,
  type Label,
  type PullFacts,
  type Row,
} from '../model/item';
import { TrackerError } from '../model/problem';
import type { RepoIdentity } from '../model/repository';
import type { Server } from '../model/server';
import type { Extras } from '../model/timeline';
import type { CiResult } from './checks';
import { optionalTime, timeOf, type Having } from './graph';
import { avatarFilter } from './hosts';
import { textOf, toAuthor, toConflict, toLabels, toReactions } from './mapping';
import type {
  ActionFragment,
  ClosedByQuery,
  IssueFragment,
  NamedFragment,
  PullFragment,
} from './queries/types.generated';

/** An entry of an item's timeline. */
export interface ItemAction extends Authored {
  id: string;
  type: ActionType;
  at: number;
  /** The login or team that was assigned or asked. Absent for a team that the token may not see. */
  target?: string;
}

/** An item as GitHub has it now. */
export interface Fetched {
  repo: RepoIdentity;
  /** Lacks what is worked out from the comments and from earlier syncs. */
  row: Omit<Row, 'commentCount' | 'events' | 'scope'>;
  labels: Record<string, Label>;
  description: Description;
  editedAt?: number;
  comments: Comment[];
  /** Asked for only while comments are not synced. */
  participants: string[];
  /** Empty unless the timeline was asked for. GitHub can cut it short without saying so. */
  actions: ItemAction[];
  /** The teams that are asked to review. Null stands for one that the token may not see. */
  teamIds: (string | null)[];
  mergedBy?: Authored;
  headCommit?: string;
  conflict?: boolean;
  ci?: CiResult;
  extras?: Extras;
}

const STATES: Record<string, ItemState | undefined> = {
  OPEN: 'open',
  CLOSED: 'closed',
  MERGED: 'merged',
};

const CLOSE_REASONS: Record<string, Row['closeReason']> = {
  NOT_PLANNED: 'not_planned',
  DUPLICATE: 'duplicate',
};

export const ACTIONS = {
  ClosedEvent: 'close',
  MergedEvent: 'merge',
  ReopenedEvent: 'reopen',
  TransferredEvent: 'moved',
  ReadyForReviewEvent: 'ready',
  RemovedFromMergeQueueEvent: 'dequeued',
  AssignedEvent: 'assignment',
  ReviewRequestedEvent: 'reviewRequest',
} as const;

export const loginOf = (named: NamedFragment | null) =>
  named && 'login' in named ? named.login : undefined;

function toActions(node: ActionFragment): ItemAction[] {
  if (!('id' in node)) return [];
  const named = 'target' in node ? node.target : null;
  return [
    {
      id: node.id,
      type: ACTIONS[node.__typename],
      at: timeOf(node.createdAt),
      ...toAuthor(node.actor),
      target: loginOf(named) ?? named?.id,
    },
  ];
}

type LinkList =
  | PullFragment['closingIssuesReferences']
  | Having<ClosedByQuery['nodes'][number], 'closers'>['closers'];
type LinkNode = NonNullable<NonNullable<LinkList>['nodes']>[number];

export const toLinks = (
  connection: LinkList,
  relation: ItemLink['relation'],
  serverId: string,
): ItemLink[] =>
  present<LinkNode>(connection?.nodes).map(node => ({
    relation,
    key: itemKey(serverId, node.id),
    repoName: node.repository.nameWithOwner,
    number: node.number,
    webUrl: node.url,
    target: {
      title: textOf(node.title),
      state: STATES[node.state] ?? 'open',
      updatedAt: timeOf(node.updatedAt),
    },
  }));

const reviewersOf = (pull: PullFragment | undefined) =>
  (pull?.reviewRequests?.nodes ?? []).map(
    request => request?.requestedReviewer ?? null,
  );

const toPullFacts = (node: PullFragment): PullFacts => ({
  head: textOf(node.headRefName),
  base: textOf(node.baseRefName),
  additions: node.additions,
  deletions: node.deletions,
  draft: flag(node.isDraft),
  autoMerge: flag(node.autoMergeRequest),
  inMergeQueue: flag(node.isInMergeQueue),
  requested: unlessEmpty(present(reviewersOf(node).map(loginOf))),
  closes: unlessEmpty(
    present(node.closingIssuesReferences?.nodes).map(({ id }) => id),
  ),
});

export function toItem(
  node: PullFragment | IssueFragment,
  comments: Comment[],
  server: Server,
): Fetched {
  const pull = 'isDraft' in node ? node : undefined;
  const state = STATES[node.state];
  if (!state || !Number.isInteger(node.number))
    throw new TrackerError('badReply');
  const labels = toLabels(node.labels?.nodes);
  const { id, databaseId, fullName } = node.repository;
  const logins = (list: typeof node.participants) =>
    present(list?.nodes).map(({ login }) => textOf(login));
  return {
    repo: {
      id,
      databaseId: databaseId ?? undefined,
      fullName: textOf(fullName),
    },
    row: {
      id: textOf(node.id),
      kind: pull ? 'pr' : 'issue',
      number: node.number,
      title: textOf(node.title),
      state,
      closeReason:
        'stateReason' in node
          ? CLOSE_REASONS[node.stateReason ?? '']
          : undefined,
      ...toAuthor(node.author),
      avatarUrl: avatarFilter(server)(node.author?.avatarUrl),
      createdAt: timeOf(node.createdAt),
      updatedAt: timeOf(node.updatedAt),
      closedAt: state === 'open' ? undefined : optionalTime(node.closedAt),
      assignees: unlessEmpty(logins(node.assignees)),
      labelIds: unlessEmpty(Object.keys(labels)),
      milestone: node.milestone?.title,
      pull: pull && toPullFacts(pull),
    },
    labels,
    description: {
      body: textOf(node.body ?? ''),
      reactions: toReactions(node) ?? [],
      links: toLinks(pull?.closingIssuesReferences, 'closes', server.id),
    },
    editedAt: optionalTime(node.lastEditedAt),
    comments,
    participants: logins(node.participants),
    actions: present<ActionFragment>(node.timelineItems?.nodes).flatMap(
      toActions,
    ),
    teamIds: reviewersOf(pull)
      .filter(named => !loginOf(named))
      .map(named => named?.id ?? null),
    mergedBy: pull?.mergedBy ? toAuthor(pull.mergedBy) : undefined,
    headCommit: pull?.headRefOid,
    conflict: pull && toConflict(pull.mergeable),
  };
}
