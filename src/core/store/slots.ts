import { memoize } from 'es-toolkit/function';
import { present } from '../model/collections';
import type { Kind, Label } from '../model/item';
import { TrackerError } from '../model/problem';
import type { RepoRef, Repository } from '../model/repository';
import type { Server, ServerStatus } from '../model/server';
import type { Settings } from '../model/settings';
import {
  areSettings,
  isLabel,
  isRepository,
  isServer,
  isStatus,
} from './entryShapes';
import {
  isNumber,
  isString,
  listOf,
  objectWith,
  recordOf,
  type Shape,
} from './shapes';
import { slot, type Draft, type Reader } from './slot';

export const FORMAT_VERSION = 2;

export const SERVERS_PREFIX = 's/';
export const serverPrefix = (serverId: string) =>
  `${SERVERS_PREFIX}${serverId}/`;
/** What GitHub said, which can be dropped and fetched again. */
export const cachePrefix = (serverId: string) =>
  `${serverPrefix(serverId)}cache/`;
/** What only the user removes. */
export const keptPrefix = (serverId: string) =>
  `${serverPrefix(serverId)}kept/`;

/** Each change looks up several keys a repository, and a key that is built once is hashed once. */
export function perRepo<T>(
  prefix: (serverId: string) => string,
  name: string,
  empty: T,
  isWhole: Shape,
) {
  const keysOn = memoize((serverId: string) =>
    memoize((id: string) => `${prefix(serverId)}${name}/${id}`),
  );
  return ({ serverId, id }: RepoRef) =>
    slot(keysOn(serverId)(id), empty, isWhole);
}

export const formatSlot = slot('format', 0);
export const settingsSlot = slot<Partial<Settings>>(
  'settings',
  {},
  areSettings,
);
export const serversSlot = slot<Server[]>('servers', [], listOf(isServer));
/** Rebuilds the list if that is damaged, which would otherwise cost all of the server's choices. */
export const serverCopySlot = (serverId: string) =>
  slot<Server | null>(`${keptPrefix(serverId)}server`, null, isServer);
/** The shards that hold the rows which the app opens on. */
export type FirstRows = RepoRef & { ranges: number[] };
export const firstReposSlot = slot<FirstRows[]>(
  'first-repos',
  [],
  listOf(objectWith<FirstRows>({ ranges: listOf(isNumber) })),
);
/** Deleted servers whose data may still be on disk. */
export const leftoversSlot = slot<string[]>('leftovers', [], listOf(isString));

const NO_STATUS: ServerStatus = {
  lastSyncAt: null,
  lastError: null,
  quota: {},
  pausedUntil: null,
  watchListGap: null,
  watchListAt: null,
};

export const statusSlot = (serverId: string) =>
  slot(`${serverPrefix(serverId)}status`, NO_STATUS, isStatus);

export const repoIdsSlot = (serverId: string) =>
  slot<string[]>(`${keptPrefix(serverId)}repos`, [], listOf(isString));

export const repoSlot = perRepo<Repository | null>(
  keptPrefix,
  'repo',
  null,
  isRepository,
);

/** The newest update of each feed at its very first sync. What is older is read, unless an item's mark says otherwise. */
export const baselinesSlot = perRepo<Partial<Record<Kind, number>>>(
  keptPrefix,
  'baselines',
  {},
  recordOf(isNumber),
);

/** By node id, so that a rename or a new colour reaches every row at once. */
export const labelsSlot = perRepo<Record<string, Label>>(
  cachePrefix,
  'labels',
  {},
  recordOf(isLabel),
);

export const findServer = (reader: Reader, serverId: string) =>
  reader.get(serversSlot).find(({ id }) => id === serverId);

export function serverOf(reader: Reader, serverId: string) {
  const server = findServer(reader, serverId);
  if (!server) throw new TrackerError('notFound');
  return server;
}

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
