import type { Repository } from './repository';
import type { Server } from './server';

export const KINDS = ['pr', 'issue'] as const;
export type Kind = (typeof KINDS)[number];

export const SECTIONS = [
  'mine',
  'participated',
  'mentioned',
  'merged',
  'closed',
  'others',
  'snoozed',
] as const;
export type Section = (typeof SECTIONS)[number];

export const ITEM_STATES = ['open', 'closed', 'merged'] as const;
export type ItemState = (typeof ITEM_STATES)[number];
export type CiState = 'success' | 'pending' | 'failure';

/** Why an open item waits for the user. */
export type Turn = 'review' | 'mention' | 'ci' | 'conflict' | 'changes';

export interface Label {
  name: string;
  /** Six hex digits, with no `#`. */
  color: string;
  description: string;
}

export interface Authored {
  /** A login without `[bot]`; `ghost` for a deleted account. */
  author: string;
  bot?: true;
}

/** Enough of a comment to count it without reading its text. */
export interface CommentStub extends Authored {
  id: string;
  /** Server time of publication. */
  at: number;
}

export interface CiSummary {
  /** Null when there are no checks, or the token may not read them. */
  state: CiState | null;
  /** The commit that the checks ran on. */
  commit: string;
  /** The number of checks in each state. The list is fetched only when this moves. */
  counts: string;
  denied?: true;
  /** Device time, kept while pending. */
  pendingSince?: number;
  /** Device time at which a sync saw it turn red or green. */
  turnedAt?: number;
}

export interface PullFacts {
  head: string;
  base: string;
  additions: number;
  deletions: number;
  draft?: true;
  conflict?: true;
  /** The user is asked by name to review. */
  reviewRequested?: true;
  changesRequested?: true;
  ci?: CiSummary;
  /** Node ids of the issues that it closes. */
  closes?: string[];
}

/** What GitHub said about an item, without its text. False flags are left out to keep 20,000 of these small. */
export interface Row extends Authored {
  id: string;
  kind: Kind;
  number: number;
  title: string;
  state: ItemState;
  avatarUrl?: string;
  createdAt: number;
  updatedAt: number;
  commentCount: number;
  assignees?: string[];
  labelIds?: string[];
  milestone?: string;
  /** The user wrote it or is assigned. */
  mine?: true;
  participated?: true;
  mentioned?: true;
  /** The latest mention of the user follows their own last comment. */
  awaitsReply?: true;
  pull?: PullFacts;
  /** Others' comments that were unread when it was fetched. */
  unread?: CommentStub[];
  /** How many pages its stored comments take. */
  pages?: number;
  /** The sync options that it was fetched with, as bits. */
  scope: number;
}

export type Identity = Pick<Row, 'id' | 'number' | 'kind'>;

/** The server's id and GitHub's node id. */
export type ItemKey = string;

/** A row joined with the user's choices. It keeps its identity until something in it changes. */
export interface Item {
  key: ItemKey;
  server: Server;
  repo: Repository;
  row: Row;
  /** Empty while labels are not synced. */
  labels: readonly Label[];
  /** Null with no checks, or while statuses are not synced. */
  ci: CiState | null;
  /** CI has turned red or green since the item was last read. */
  ciChanged: boolean;
  section: Section;
  involved: boolean;
  turn: Turn | null;
  unreadCount: number;
  muted: boolean;
  /** Null once the snooze has ended. */
  snoozedUntil: number | null;
}

export const itemKey = (serverId: string, nodeId: string): ItemKey =>
  `${serverId}/${nodeId}`;

export const webUrlOf = ({ server, repo, row }: Item) =>
  `${server.webBase}/${repo.fullName}/${row.kind === 'pr' ? 'pull' : 'issues'}/${row.number}`;

/** A flag is stored only when set. */
export const flag = (value: unknown): true | undefined =>
  value ? true : undefined;
