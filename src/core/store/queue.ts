import type { Identity, Row } from '../model/item';
import type { Problem } from '../model/problem';
import type { RepoRef, Repository } from '../model/repository';
import { isProblem, isRow } from './entryShapes';
import { isNumber, objectWith, optional } from './shapes';
import type { Draft } from './slot';
import { cachePrefix } from './slots';
import { Table } from './table';

/** Lower goes first. Within each, the items on screen do. */
export const PRIORITY = {
  involvesMe: 0,
  change: 1,
  backlog: 2,
  housekeeping: 3,
} as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

/** An item to fetch. */
export interface QueueEntry extends Identity {
  priority: Priority;
  /** The update that a list showed. An older answer, or none, comes from a replica that lags. */
  updatedAt?: number;
  /** For an item with no row: only what happened after this server time is news. Without it, nothing is. */
  since?: number;
  /** For an item that only search covers: the device time of the search before the one that found it. */
  searchedAt?: number;
  /** The row that was dropped, without its words, for the new one to be compared with. */
  lastKnown?: Row;
  /** Device time of a fetch that came so soon after a change that another could hide in the same second. */
  fetchedAt?: number;
  problem?: Problem;
}

export interface Queued {
  repo: Repository;
  entry: QueueEntry;
}

export const queue = new Table<QueueEntry>(
  'queue',
  cachePrefix,
  objectWith<QueueEntry>({
    priority: isNumber,
    lastKnown: optional(isRow),
    problem: optional(isProblem),
  }),
);

type QueueRequest = Pick<
  QueueEntry,
  'priority' | 'updatedAt' | 'since' | 'searchedAt'
>;

/** Adds an item to the queue, or joins the request with the entry that is there. */
export function enqueue(
  draft: Draft,
  repo: RepoRef,
  item: Identity,
  request: QueueRequest,
) {
  const earlier = queue.get(draft, repo, item);
  if (!earlier) return queue.patch(draft, repo, item, request);
  const isNewer = (request.updatedAt ?? 0) > (earlier.updatedAt ?? 0);
  // An item that keeps failing must not hold up the others at every sync.
  const keepsPlace =
    earlier.priority <= request.priority || (earlier.problem && !isNewer);
  const { since, searchedAt } = earlier.since === undefined ? request : earlier;
  queue.patch(draft, repo, item, {
    priority: keepsPlace ? earlier.priority : request.priority,
    updatedAt: isNewer ? request.updatedAt : earlier.updatedAt,
    since,
    searchedAt,
  });
}
