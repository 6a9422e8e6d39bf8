import { Client } from '../github/client';
import { KINDS } from '../model/item';
import { kindOf, TrackerError, type ProblemKind } from '../model/problem';
import { scopeOf } from '../model/scope';
import type { Server } from '../model/server';
import type { Settings } from '../model/settings';
import type { SyncRequest } from '../model/syncRun';
import type { Clock, Secrets } from '../ports';
import { merge, type Draft } from '../store/slot';
import { findServer, patchServer, reposOf, statusSlot } from '../store/slots';
import type { Store } from '../store/store';
import type { Core } from '../tracker/core';
import { progressOf } from './feed';

/** One stretch of work with one server: a sync, or the refresh of one item. */
export interface Session {
  store: Store;
  client: Client;
  server: Server;
  settings: Settings;
  scope: number;
  now: Clock;
  startedAt: number;
  /** The server's clock shows at least this. */
  serverTime: number;
  /** Ids of the items that it has tried to fetch. */
  tried: Set<string>;
  /** By repository id. */
  problems: Map<string, ProblemKind>;
  changes: number;
  /** Grows with each request that fails in a row. */
  strikes: number;
  save<T>(change: (draft: Draft) => T): Promise<T>;
  exclusive<T>(step: () => Promise<T>): Promise<T>;
}

export async function withKeychain<T>(call: () => Promise<T>) {
  try {
    return await call();
  } catch {
    throw new TrackerError('keychain');
  }
}

export async function readToken(secrets: Secrets, { tokenRef }: Server) {
  const token = await withKeychain(() => secrets.get(tokenRef));
  if (!token) throw new TrackerError('tokenMissing');
  return token;
}

const latestWatermark = (store: Store, serverId: string) =>
  reposOf(store, serverId)
    .flatMap(repo =>
      KINDS.map(kind => progressOf(store, { repo, kind }).watermark ?? 0),
    )
    .reduce((a, b) => Math.max(a, b), 0);

/** Runs `work` with the server's token, and records what it learnt of the token and the rate limits. */
export async function withSession<T>(
  { state, store, secrets, now, adapter, lanes }: Core,
  serverId: string,
  { signal: outer, deadline }: Pick<SyncRequest, 'signal' | 'deadline'>,
  work: (session: Session) => Promise<T>,
) {
  const server = findServer(store, serverId);
  if (!server || outer?.aborted) throw new TrackerError('stopped');
  if (server.tokenRejected) throw new TrackerError('tokenRejected');
  const lane = lanes.of(serverId);
  const controller = new AbortController();
  const { signal } = controller;
  const abort = () => controller.abort();
  lane.running.add(controller);
  outer?.addEventListener('abort', abort);

  const save = <R>(change: (draft: Draft) => R) =>
    store.update(draft => {
      const current = findServer(draft, serverId);
      if (signal.aborted || current?.tokenRef !== server.tokenRef) {
        throw new TrackerError('stopped');
      }
      return change(draft);
    });

  let client: Client | undefined;
  try {
    client = new Client({
      bases: server,
      token: await readToken(secrets, server),
      rate: store.get(statusSlot(serverId)),
      lock: lane.requests,
      now,
      adapter,
      signal,
      deadline,
    });
    const settings = state.settings();
    return await work({
      store,
      client,
      server,
      settings,
      scope: scopeOf(settings),
      now,
      startedAt: now(),
      serverTime: latestWatermark(store, serverId),
      tried: new Set(),
      problems: new Map(),
      changes: 0,
      strikes: 0,
      save,
      exclusive: lane.steps,
    });
  } catch (error) {
    if (kindOf(error) === 'tokenRejected') {
      await save(draft =>
        patchServer(draft, serverId, { tokenRejected: true }),
      );
    }
    throw error;
  } finally {
    outer?.removeEventListener('abort', abort);
    lane.running.delete(controller);
    const rate = client?.requests ? client.rate.state : undefined;
    if (rate && !signal.aborted) {
      await save(draft => merge(draft, statusSlot(serverId), rate));
    }
  }
}
