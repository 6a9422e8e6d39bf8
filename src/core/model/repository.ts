import { KINDS, type Kind } from './item';
import type { Settings } from './settings';

export const VISIBILITIES = ['all', 'mine', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** Names a repository across servers. `id` is GitHub's node id. */
export interface RepoRef {
  serverId: string;
  id: string;
}

export interface RepoIdentity {
  id: string;
  /** REST and GraphQL can give different forms of a node id, but agree on this. */
  databaseId?: number;
  fullName: string;
}

export interface RepoFacts extends RepoIdentity {
  isFork: boolean;
  isArchived: boolean;
}

export interface Repository extends RepoRef, RepoFacts {
  visibility: Record<Kind, Visibility>;
  /**
   * A `found` repository holds an item that involves the user. An `unwatched` one has left the
   * watch list, and keeps its choices in case it returns.
   */
  origin: 'watched' | 'added' | 'found' | 'unwatched';
  /** Overrides the settings of each event. */
  alerts?: 'everything' | 'nothing';
  addedAt: number;
  /** It answers 404: 'ask' until the user removes it or chooses to keep it. */
  missing: 'ask' | 'keep' | null;
  /** It is known by name only, because its choices came from another host. */
  unconfirmed: boolean;
}

/** A repository's pull requests, or its issues. Each is synced and can be hidden by itself. */
export interface Feed {
  repo: Repository;
  kind: Kind;
}

export const repoKey = ({ serverId, id }: RepoRef) => `${serverId}/${id}`;

export const isSameRepo = (a: RepoIdentity, b: RepoIdentity) =>
  a.id === b.id ||
  (a.databaseId && b.databaseId
    ? a.databaseId === b.databaseId
    : a.fullName.toLowerCase() === b.fullName.toLowerCase());

export const feedsOf = (repo: Repository): Feed[] =>
  KINDS.map(kind => ({ repo, kind }));

export const isWatchedOrAdded = ({ origin }: Repository) =>
  origin === 'watched' || origin === 'added';

/** Search found it, and the user has made no choice about it. */
export const isMerelyFound = ({ origin, visibility, alerts }: Repository) =>
  origin === 'found' &&
  !alerts &&
  KINDS.every(kind => visibility[kind] === 'mine');

/** Whether all of a feed's items are synced, and not only those that search finds. */
export const isFollowed = ({ repo, kind }: Feed) =>
  isWatchedOrAdded(repo)
    ? repo.visibility[kind] !== 'hidden'
    : repo.origin === 'found' && repo.visibility[kind] === 'all';

export function visibilityOf(
  feed: Feed,
  { syncInvolved }: Pick<Settings, 'syncInvolved'>,
): Visibility {
  const chosen = feed.repo.visibility[feed.kind];
  if (chosen === 'hidden' || isFollowed(feed)) return chosen;
  return syncInvolved ? 'mine' : 'hidden';
}
