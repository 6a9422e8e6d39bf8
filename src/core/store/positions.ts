import type { Kind } from '../model/item';
import type { Problem } from '../model/problem';
import type { RepoRef } from '../model/repository';
import { isProblem } from './entryShapes';
import {
  isNumber,
  isObject,
  isOneOf,
  isString,
  objectWith,
  optional,
  recordOf,
} from './shapes';
import { merge, slot, type Draft, type Reader } from './slot';
import { cachePrefix, perRepo } from './slots';

/** A reading of a list, page by page, which can stop and resume. */
interface Walk {
  cursor?: string;
  /** Some entry could not be read, so the walk must be made again. */
  gap?: true;
}

/** How far a feed, or a search, has been read. */
export interface ListPosition {
  /** Every update up to this server time has been queued. Absent until the first page is read. */
  watermark?: number;
  /** The walk back to the watermark. `newest` becomes the watermark when it ends. */
  changes?: Walk & { newest?: number };
  /** The walk through what is older: all that is within the retention time, then all that is open. */
  backlog?: Walk & { of: 'all' | 'open' };
}

export interface FeedPosition extends ListPosition {
  /** For an item with no row, what happened up to this server time is history. Dropping a row raises it. */
  since?: number;
  /** Device time of a listing that came so soon after a change that another could hide in the same second. */
  listedAt?: number;
  /** The retention time that the backlog was read for. */
  retentionDays?: number;
  problem?: Problem;
}

interface RepoPosition extends Partial<Record<Kind, FeedPosition>> {
  /** Device time of the last housekeeping. */
  checkedAt?: number;
}

const isPosition = objectWith<FeedPosition>({
  watermark: optional(isNumber),
  since: optional(isNumber),
  changes: optional(isObject),
  backlog: optional(objectWith({ of: isOneOf(['all', 'open']) })),
  problem: optional(isProblem),
});

export const repoPositionSlot = perRepo<RepoPosition>(
  cachePrefix,
  'position',
  {},
  objectWith({ pr: optional(isPosition), issue: optional(isPosition) }),
);

type FeedRef = { repo: RepoRef; kind: Kind };

export const positionOf = (reader: Reader, { repo, kind }: FeedRef) =>
  reader.get(repoPositionSlot(repo))[kind] ?? {};

export const movePosition = (
  draft: Draft,
  feed: FeedRef,
  patch: FeedPosition,
) =>
  merge(draft, repoPositionSlot(feed.repo), {
    [feed.kind]: { ...positionOf(draft, feed), ...patch },
  });

/** Keeps what has happened up to a time from passing for news, should its item turn up again. */
export function raiseSince(draft: Draft, feed: FeedRef, time: number) {
  if (time > (positionOf(draft, feed).since ?? 0))
    movePosition(draft, feed, { since: time });
}

interface SearchProgress {
  /** By the search's terms. */
  positions?: Record<string, ListPosition>;
  /** What happened up to this server time is older than the first search. */
  since?: number;
  /** Device time at which the searches last had no changes left to read. */
  searchedAt?: number;
  /** Device time at which they last started over. */
  restartedAt?: number;
}

export const searchProgressSlot = (serverId: string) =>
  slot<SearchProgress>(
    `${cachePrefix(serverId)}search`,
    {},
    objectWith<SearchProgress>({
      positions: optional(recordOf(isPosition)),
      since: optional(isNumber),
    }),
  );

/** Where the probes go on after a run that ended early, and where the next share of polled items and of teams' searches starts. */
export const rotationSlot = (serverId: string) =>
  slot(
    `${cachePrefix(serverId)}rotation`,
    { probed: 0, polled: 0, searched: 0 },
    objectWith({ probed: isNumber, polled: isNumber, searched: isNumber }),
  );

export interface BatchSize {
  size: number;
  /** Device time of the failure that keeps it from growing. */
  failedAt?: number;
}

/** By the kind of request. */
export const batchSizesSlot = (serverId: string) =>
  slot<Record<string, BatchSize>>(
    `${cachePrefix(serverId)}batch-sizes`,
    {},
    recordOf(objectWith({ size: isNumber })),
  );

/** Names by node id, which is all that GraphQL tells of a team without the `read:org` scope. */
export const teamNamesSlot = (serverId: string) =>
  slot<Record<string, string>>(
    `${cachePrefix(serverId)}team-names`,
    {},
    recordOf(isString),
  );

export const serverSyncSlots = (serverId: string) =>
  [searchProgressSlot, rotationSlot, batchSizesSlot, teamNamesSlot].map(of =>
    of(serverId),
  );

/** Has the next sync search for all that involves the user, and not only for what has changed. */
export const restartSearches = (draft: Draft, serverId: string) =>
  merge(draft, searchProgressSlot(serverId), { restartedAt: undefined });
