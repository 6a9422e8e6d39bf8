import type { Kind } from './item';

export const VISIBILITIES = ['all', 'mine', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** Names a repository across servers. `id` is GitHub's node id. */
export interface RepoRef {
  serverId: string;
  id: string;
}

export interface RepoFacts {
  id: string;
  fullName: string;
  isFork: boolean;
  isArchived: boolean;
}

export interface Repository extends RepoRef, RepoFacts {
  visibility: Record<Kind, Visibility>;
  /** An unwatched repository is out of sight, but keeps its choices in case it returns. */
  origin: 'watched' | 'added' | 'unwatched';
  addedAt: number;
  /** It answers 404: 'ask' until the user removes it or chooses to keep it. */
  missing: 'ask' | 'keep' | null;
  /** The server's host changed, so this id may now mean another repository. */
  unconfirmed: boolean;
}

export const repoKey = ({ serverId, id }: RepoRef) => `${serverId}/${id}`;

export const visibilityOf = (repo: Repository, kind: Kind): Visibility =>
  repo.origin === 'unwatched' ? 'hidden' : repo.visibility[kind];
