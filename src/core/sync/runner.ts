import type { ItemKey } from '../model/item';
import { kindOf, ongoing } from '../model/problem';
import { isPaused, type Server } from '../model/server';
import type { SyncRequest, SyncRun } from '../model/syncRun';
import { merge } from '../store/slot';
import { findServer, serversSlot, statusSlot } from '../store/slots';
import type { Core } from '../tracker/core';
import type { SyncProgress } from '../tracker/snapshot';
import { logRun } from './runs';
import { withSession, type Session } from './session';
import { syncServer } from './syncServer';

type Outcome = SyncRun['outcome'];

/** Runs one sync at a time, whoever asks, with the servers side by side. */
export class Runner {
  visible: ReadonlySet<ItemKey> = new Set();
  private readonly core: Core;
  private readonly progress = new Map<string, SyncProgress>();
  private running: Promise<SyncRun> | undefined;
  private queued: { request: SyncRequest; run: Promise<SyncRun> } | undefined;

  constructor(core: Core) {
    this.core = core;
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
      this.core.state.report({ syncing: false });
    });
    this.core.state.report({ syncing: true });
    return this.running;
  }

  private async run(request: SyncRequest): Promise<SyncRun> {
    const { state, store, now, whenReady } = this.core;
    const startedAt = now();
    const sessions: Session[] = [];
    const outcomes = await whenReady().then(
      () => {
        state.invalidate();
        const enabled = store.get(serversSlot).filter(server => server.enabled);
        return Promise.all(
          enabled.map(server => this.runServer(server, request, sessions)),
        );
      },
      (error: unknown) => [kindOf(error)],
    );
    const run: SyncRun = {
      trigger: request.trigger,
      startedAt,
      durationMs: now() - startedAt,
      requests: sessions.reduce((sum, { client }) => sum + client.requests, 0),
      changes: sessions.reduce((sum, { changes }) => sum + changes, 0),
      outcome: outcomes.find(outcome => outcome !== 'done') ?? 'done',
    };
    // A full disk is already in the outcome.
    await Promise.allSettled([logRun(store, run)]);
    return run;
  }

  private async runServer(
    { id }: Server,
    request: SyncRequest,
    sessions: Session[],
  ) {
    const { state, store, now } = this.core;
    let outcome: Outcome = 'done';
    try {
      if (isPaused(store.get(statusSlot(id)), now())) outcome = 'rateLimited';
      else {
        await withSession(this.core, id, request, session => {
          sessions.push(session);
          return syncServer(session, {
            forceWatchList: request.watchList === true,
            visible: this.visible,
            publish: () => state.publish(),
            report: progress => this.report(id, progress),
          });
        });
      }
    } catch (error) {
      outcome = kindOf(error);
    }
    await this.saveOutcome(id, outcome);
    this.report(id, null);
    await state.publish();
    return outcome;
  }

  private async saveOutcome(serverId: string, outcome: Outcome) {
    const { store, now } = this.core;
    // Neither is a fault: the pause is shown by itself, and a stopped run goes on next time.
    if (outcome === 'stopped' || outcome === 'rateLimited') return;
    const status = statusSlot(serverId);
    const failure = (kind: Exclude<Outcome, 'done'>) => ({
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
    const sum = (field: keyof SyncProgress) =>
      parts.reduce((total, part) => total + part[field], 0);
    this.core.state.report({
      progress:
        parts.length > 0 ? { done: sum('done'), total: sum('total') } : null,
    });
  }
}
