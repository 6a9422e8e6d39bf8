import { sumBy } from 'es-toolkit/math';
import { endBurst } from '../alerts/burst';
import { unlessEmpty } from '../model/collections';
import { kindOf, ongoing } from '../model/problem';
import { isPaused, type Server } from '../model/server';
import type { Snapshot, SyncProgress } from '../model/snapshot';
import type { SyncRequest, SyncRun } from '../model/syncRun';
import type { Clock } from '../ports';
import { merge } from '../store/slot';
import { findServer, serversSlot, statusSlot } from '../store/slots';
import type { Store } from '../store/store';
import type { Connection, Connections } from './connection';
import { logRun } from './runs';
import { syncServer, type SyncObserver } from './syncServer';

type RunOutcome = SyncRun['outcome'];

interface RunnerHost extends Omit<SyncObserver, 'report'> {
  store: Store;
  now: Clock;
  connections: Connections;
  whenReady(): Promise<void>;
  /** Lets alerts, the badge and the summary catch up. */
  publish(): Promise<void>;
  report(activity: Partial<Pick<Snapshot, 'syncing' | 'progress'>>): void;
}

/** Runs one sync at a time, whoever asks, with the servers side by side. */
export class Runner {
  private readonly host: RunnerHost;
  private readonly progress = new Map<string, SyncProgress>();
  private running: Promise<SyncRun> | undefined;
  private queued: { request: SyncRequest; run: Promise<SyncRun> } | undefined;

  constructor(host: RunnerHost) {
    this.host = host;
  }

  /** A pull or a change must see what happened after the running sync began, so it waits for a run of its own. */
  sync(request: SyncRequest): Promise<SyncRun> {
    if (!this.running) return this.start(request);
    if (request.trigger !== 'pull' && request.trigger !== 'change')
      return this.running;
    if (this.queued) {
      this.queued.request.watchList ||= request.watchList;
    } else {
      const next = { ...request };
      const run = this.running.then(() => {
        this.queued = undefined;
        return this.start(next);
      });
      this.queued = { request: next, run };
    }
    return this.queued.run;
  }

  private start(request: SyncRequest) {
    this.running = this.run(request).finally(() => {
      if (this.queued) return;
      this.running = undefined;
      this.host.report({ syncing: false });
    });
    this.host.report({ syncing: true });
    return this.running;
  }

  private async run(request: SyncRequest): Promise<SyncRun> {
    const { store, now, whenReady } = this.host;
    const startedAt = now();
    const opened: Connection[] = [];
    const result = await whenReady().then(
      () => this.runServers(request, opened),
      (error: unknown) => ({ outcome: kindOf(error) }),
    );
    const run: SyncRun = {
      trigger: request.trigger,
      startedAt,
      durationMs: now() - startedAt,
      requests: sumBy(opened, ({ client }) => client.requests),
      changes: sumBy(opened, ({ changed }) => changed.size),
      ...result,
    };
    // A full disk is already in the outcome.
    await Promise.allSettled([logRun(store, run)]);
    return run;
  }

  private async runServers(
    request: SyncRequest,
    opened: Connection[],
  ): Promise<Pick<SyncRun, 'outcome' | 'problems'>> {
    const { store } = this.host;
    const enabled = store.get(serversSlot).filter(server => server.enabled);
    const outcomes = await Promise.all(
      enabled.map(server => this.runServer(server, request, opened)),
    );
    // Servers share a burst, so it lasts until the slowest has finished.
    const finished = enabled.filter((_, index) => outcomes[index] === 'done');
    await Promise.allSettled([
      store.update(draft => finished.forEach(({ id }) => endBurst(draft, id))),
    ]);
    const problems = enabled.flatMap(({ id }, index) => {
      const outcome = outcomes[index] ?? 'done';
      // A server that was deleted meanwhile leaves nothing behind.
      const failed = outcome !== 'done' && findServer(store, id);
      return failed ? [[id, outcome] as const] : [];
    });
    return {
      outcome: outcomes.find(outcome => outcome !== 'done') ?? 'done',
      problems: unlessEmpty(Object.fromEntries(problems)),
    };
  }

  private async runServer(
    { id }: Server,
    request: SyncRequest,
    opened: Connection[],
  ) {
    const { store, now, connections, publish } = this.host;
    let outcome: RunOutcome = 'done';
    try {
      if (isPaused(store.get(statusSlot(id)).pausedUntil, now()))
        outcome = 'rateLimited';
      else {
        await connections.open(id, request, connection => {
          opened.push(connection);
          return syncServer(connection, request, {
            ...this.host,
            report: progress => this.report(id, progress),
          });
        });
      }
    } catch (error) {
      outcome = kindOf(error);
    }
    await this.saveOutcome(id, outcome);
    this.report(id, null);
    await publish();
    return outcome;
  }

  private async saveOutcome(serverId: string, outcome: RunOutcome) {
    const { store, now } = this.host;
    // Neither is a fault: the pause is shown by itself, and a stopped run goes on next time.
    if (outcome === 'stopped' || outcome === 'rateLimited') return;
    const status = statusSlot(serverId);
    const failure = (kind: Exclude<RunOutcome, 'done'>) => ({
      lastError: ongoing(store.get(status).lastError, kind, now()),
    });
    try {
      await store.update(draft => {
        if (!findServer(draft, serverId)) return;
        const success = {
          lastSyncAt: now(),
          lastError: null,
          backoffMs: undefined,
        };
        merge(draft, status, outcome === 'done' ? success : failure(outcome));
      });
    } catch (error) {
      // With storage full, the message has nowhere to go but memory.
      store.hold(status, { ...store.get(status), ...failure(kindOf(error)) });
    }
  }

  private report(serverId: string, progress: SyncProgress | null) {
    if (progress) this.progress.set(serverId, progress);
    else if (!this.progress.delete(serverId)) return;
    const parts = [...this.progress.values()];
    const done = sumBy(parts, part => part.done);
    const total = sumBy(parts, part => part.total);
    this.host.report({ progress: parts.length > 0 ? { done, total } : null });
  }
}
