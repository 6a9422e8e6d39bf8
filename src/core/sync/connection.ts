import type { AxiosAdapter } from 'axios';
import { memoize } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { Client } from '../github/client';
import { RateGuard } from '../github/rate';
import { kindOf, TrackerError } from '../model/problem';
import { withDefaults, type Settings } from '../model/settings';
import type { SyncRequest } from '../model/syncRun';
import type { Clock, Secrets } from '../ports';
import { merge, type Draft } from '../store/slot';
import {
  findServer,
  patchServer,
  settingsSlot,
  statusSlot,
} from '../store/slots';
import type { Store } from '../store/store';
import { readToken } from '../store/tokens';

/** Access to one server and its stored data, for one sync or one action. */
export interface Connection {
  serverId: string;
  client: Client;
  store: Store;
  /** As they were when it opened. */
  settings: Settings;
  now: Clock;
  openedAt: number;
  /** Ids of the items that it has added or changed. */
  changed: Set<string>;
  /** Rejects once the work was interrupted or the token replaced. */
  save<T>(change: (draft: Draft) => T): Promise<T>;
  /** Held from a request to its save, so that older data never lands on newer. */
  exclusive<T>(step: () => Promise<T>): Promise<T>;
}

export function createConnections(
  store: Store,
  secrets: Secrets,
  now: Clock,
  adapter?: AxiosAdapter,
) {
  const sharedBy = memoize((_serverId: string) => ({
    oneRequest: pLimit(1),
    exclusive: pLimit(1),
    rate: new RateGuard(now),
    running: new Set<AbortController>(),
  }));

  /** Runs `work` with the server's token, and records what it learnt of the token and the rate limits. */
  async function open<T>(
    serverId: string,
    { signal: outer, deadline }: Pick<SyncRequest, 'signal' | 'deadline'>,
    work: (connection: Connection) => Promise<T>,
  ) {
    const server = findServer(store, serverId);
    if (!server || outer?.aborted) throw new TrackerError('stopped');
    if (server.tokenRejected) throw new TrackerError('tokenRejected');
    const shared = sharedBy(serverId);
    if (shared.running.size === 0)
      shared.rate = new RateGuard(now, store.get(statusSlot(serverId)));
    const { oneRequest, exclusive, rate, running } = shared;
    const controller = new AbortController();
    const { signal } = controller;
    const abort = () => controller.abort();
    running.add(controller);
    outer?.addEventListener('abort', abort);

    const save: Connection['save'] = change =>
      store.update(draft => {
        const current = findServer(draft, serverId);
        if (signal.aborted || current?.tokenRef !== server.tokenRef)
          throw new TrackerError('stopped');
        return change(draft);
      });

    let client: Client | undefined;
    try {
      client = new Client({
        bases: server,
        token: await readToken(secrets, server),
        rate,
        lock: oneRequest,
        now,
        adapter,
        signal,
        deadline,
      });
      return await work({
        serverId,
        client,
        store,
        settings: withDefaults(store.get(settingsSlot)),
        now,
        openedAt: now(),
        changed: new Set(),
        save,
        exclusive,
      });
    } catch (error) {
      if (kindOf(error) === 'tokenRejected') {
        await save(draft =>
          patchServer(draft, serverId, { tokenRejected: true }),
        );
      }
      throw error;
    } finally {
      if (client?.requests)
        await Promise.allSettled([
          save(draft => merge(draft, statusSlot(serverId), rate.state)),
        ]);
      outer?.removeEventListener('abort', abort);
      running.delete(controller);
    }
  }

  /** Stops all work with a server at once. None of it saves anything more. */
  const interrupt = (serverId: string) =>
    sharedBy(serverId).running.forEach(controller => controller.abort());

  return { open, interrupt };
}

export type Connections = ReturnType<typeof createConnections>;
