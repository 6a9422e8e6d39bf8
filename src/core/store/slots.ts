import { present } from '../model/collections';
import type { Kind, Label } from '../model/item';
import { memo } from '../model/memo';
import type { Problem } from '../model/problem';
import type { RepoRef, Repository } from '../model/repository';
import type { Server, ServerStatus } from '../model/server';
import type { Settings } from '../model/settings';
import { slot, type Draft, type Reader } from './slot';

export const FORMAT_VERSION = 1;

export const serverPrefix = (serverId: string) => `s/${serverId}/`;
/** What GitHub said, which can be dropped and fetched again. */
export const cachePrefix = (serverId: string) => `s/${serverId}/cache/`;
/** What only the user removes. */
export const keptPrefix = (serverId: string) => `s/${serverId}/kept/`;

/** Each change looks up several keys a repository, and a key that is built once is hashed once. */
export function perRepo<T>(
  prefix: (serverId: string) => string,
  name: string,
  empty: T,
) {
  const keysOn = memo((serverId: string) =>
    memo((id: string) => `${prefix(serverId)}${name}/${id}`),
  );
  return ({ serverId, id }: RepoRef) => slot(keysOn(serverId)(id), empty);
}

export const formatSlot = slot('format', 0);
export const settingsSlot = slot<Partial<Settings>>('settings', {});
export const serversSlot = slot<Server[]>('servers', []);
/** Where the rows that the app opens on are: in these shards, or else anywhere in the repository. */
export type FirstRows = RepoRef & { ranges?: number[] };
export const firstReposSlot = slot<FirstRows[]>('first-repos', []);
/** Deleted servers whose data may still be on disk. */
export const leftoversSlot = slot<string[]>('leftovers', []);

const NO_STATUS: ServerStatus = {
  lastSyncAt: null,
  lastError: null,
  quota: {},
  pausedUntil: null,
  watchListGap: null,
  watchListAt: null,
  ciTurn: 0,
};

export const statusSlot = (serverId: string) =>
  slot(`${serverPrefix(serverId)}status`, NO_STATUS);

export const repoIdsSlot = (serverId: string) =>
  slot<string[]>(`${keptPrefix(serverId)}repos`, []);

export const repoSlot = perRepo<Repository | null>(keptPrefix, 'repo', null);

/** What a repository's pull requests, or its issues, need in order to count and alert the same after a refetch. Times are the server's. */
export interface Ledger {
  /** Comments up to here are read, unless an item's mark says otherwise. */
  floor: number;
  /** The newest update when the first sync began. */
  baselineAt: number;
  baselined: boolean;
  /** It changed just as the first sync began, so that sync read the latest items' events too. */
  busy?: true;
  /** The first sync's lists had gaps, so an item that the next pass finds still belongs to it. */
  partial?: true;
  /** Every event up to here has been dealt with. */
  heardThrough: number;
  /** Items still to fetch, by id. True for one that belongs to the first sync. */
  owed?: Record<string, boolean>;
}

export const ledgersSlot = perRepo<Partial<Record<Kind, Ledger>>>(
  keptPrefix,
  'ledger',
  {},
);

/** Before a first sync has set the floor, all is history. */
export const readFloor = (reader: Reader, repo: RepoRef, kind: Kind) =>
  reader.get(ledgersSlot(repo))[kind]?.floor ?? Infinity;

/** A walk over a list of items, newest first, which can stop and resume. */
export interface Pass {
  /** A full pass takes the open items, then the closed ones. */
  phase: 'open' | 'closed' | 'changed';
  /** Becomes the watermark at the end. */
  newest: number;
  since: number;
  cursor: string | null;
  /** Some entry could not be read, so the watermark must stay. */
  partial?: true;
}

export interface Progress {
  /** Everything updated up to here is stored. Absent until a full pass ends. */
  watermark?: number;
  /** The retention time that the last full pass served. */
  keptDays?: number;
  pass?: Pass;
  /** Items read so soon after a change that another could hide behind it, with the device time of reading. */
  revisit?: Record<string, number>;
}

export interface RepoCache extends Partial<Record<Kind, Progress>> {
  etag?: string;
  /** Device time at which the ETag was new. A change in that same second may not move it. */
  etagAt?: number;
  reconciledAt?: number;
  problem?: Problem;
}

export const repoCacheSlot = perRepo<RepoCache>(cachePrefix, 'repo', {});

/** By node id, so that a rename or a new colour reaches every row at once. */
export const labelsSlot = perRepo<Record<string, Label>>(
  cachePrefix,
  'labels',
  {},
);

export const findServer = (reader: Reader, serverId: string) =>
  reader.get(serversSlot).find(({ id }) => id === serverId);

export function patchServer(draft: Draft, id: string, patch: Partial<Server>) {
  const servers = draft.get(serversSlot);
  draft.set(
    serversSlot,
    servers.map(server =>
      server.id === id ? { ...server, ...patch } : server,
    ),
  );
}

export const reposOf = (reader: Reader, serverId: string) =>
  present(
    reader
      .get(repoIdsSlot(serverId))
      .map(id => reader.get(repoSlot({ serverId, id }))),
  );

export const allRepos = (reader: Reader) =>
  reader.get(serversSlot).flatMap(({ id }) => reposOf(reader, id));

export function patchRepo(
  draft: Draft,
  ref: RepoRef,
  patch: Partial<Repository>,
) {
  const repo = draft.get(repoSlot(ref));
  if (repo) draft.set(repoSlot(ref), { ...repo, ...patch });
}
