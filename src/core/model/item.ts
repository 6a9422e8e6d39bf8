import type { ItemEvent } from './event';
import type { SnoozeEnd } from './mark';
import type { Repository } from './repository';
import type { Server } from './server';
import type { Turn, Wait } from './turn';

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

export interface CiSummary {
  /** Null when there are no checks, or the token may not read them. */
  state: CiState | null;
  /** The commit that the checks ran on. */
  commit: string;
  /** The number of checks in each state. The list is fetched only when this moves. */
  counts: string;
  denied?: true;
  /** It is green, but nothing has tested the code, or more is yet to start. */
  untested?: true;
  /** The name of the first check that is red. */
  failing?: string;
  /** Every red check was cancelled. */
  cancelled?: true;
  /** Device time, kept while pending. */
  pendingSince?: number;
}

/** A reviewer's standing opinion. It is `commented` only if they have given no other. */
export interface Verdict {
  login: string;
  state: 'approved' | 'changes_requested' | 'commented';
}

export interface PullFacts {
  head: string;
  base: string;
  additions: number;
  deletions: number;
  draft?: true;
  conflict?: true;
  autoMerge?: true;
  inMergeQueue?: true;
  /** Logins, and teams as `org/team`, whose review is awaited. */
  requested?: string[];
  /** How many more teams are asked, whose names are not known. */
  unnamedTeams?: number;
  /** When the longest-standing of those requests was made. */
  requestedAt?: number;
  verdicts?: Verdict[];
  /** The review that holds the user's verdict. It is `outdated` once the head has moved. */
  myReview?: { id: string; commit?: string; outdated?: true };
  ci?: CiSummary;
  /** Node ids of the issues that it closes. */
  closes?: string[];
}

export interface Identity {
  id: string;
  number: number;
  kind: Kind;
}

/** What GitHub said about an item, without its text. False flags are left out to keep 20,000 of these small. */
export interface Row extends Identity, Authored {
  title: string;
  state: ItemState;
  /** Absent for an issue that was completed. */
  closeReason?: 'not_planned' | 'duplicate';
  avatarUrl?: string;
  createdAt: number;
  updatedAt: number;
  closedAt?: number;
  commentCount: number;
  commenters?: string[];
  assignees?: string[];
  labelIds?: string[];
  milestone?: string;
  participated?: true;
  /** The user's latest comment or review. */
  myReply?: { id: string; at: number };
  pull?: PullFacts;
  /** Oldest first. Old comments that are read are left out. */
  events: ItemEvent[];
  /** How many pages its stored comments take. */
  pages?: number;
  /** The parts of it that are up to date. */
  scope: number;
}

/** The server's id and GitHub's node id. */
export type ItemKey = string;

/** A row joined with the user's choices. It keeps its identity until something in it changes. */
export interface Item {
  key: ItemKey;
  server: Server;
  repo: Repository;
  /** Without CI or verdicts while those are not synced. */
  row: Row;
  /** Empty while labels are not synced. */
  labels: readonly Label[];
  ci: CiState | null;
  section: Section;
  involved: boolean;
  mentioned: boolean;
  /** The user's login, or their team, if it is asked to review. */
  asked: string | null;
  /** Null for an item that is muted, snoozed, Done or archived. */
  turn: Turn | null;
  waiting: Wait | null;
  /** When its turn or its wait began. */
  waitingSince: number | null;
  lastEvent: ItemEvent | null;
  /** What others did that the user has not seen, oldest first. */
  unread: readonly ItemEvent[];
  unreadCount: number;
  /** Its share of every total: none while it is muted, snoozed or in a hidden section, or of what another account has counted. */
  badgeCount: number;
  unseen: boolean;
  done: boolean;
  starred: boolean;
  muted: boolean;
  snoozedUntil: SnoozeEnd | null;
}

export const itemKey = (serverId: string, nodeId: string): ItemKey =>
  `${serverId}/${nodeId}`;

/** `owner/name#number` */
export const referenceOf = ({ repo, row }: Item) =>
  `${repo.fullName}#${row.number}`;

export const webUrlOf = ({ server, repo, row }: Item) =>
  `${server.webBase}/${repo.fullName}/${row.kind === 'pr' ? 'pull' : 'issues'}/${row.number}`;

/** A flag is stored only when set. */
export const flag = (value: unknown): true | undefined =>
  value ? true : undefined;
