import type { AxiosAdapter } from 'axios';
import pLimit from 'p-limit';
import { allAlertStates } from '../alerts/states';
import { readBodyHtml } from '../github/comments';
import { present } from '../model/collections';
import type { ItemKey } from '../model/item';
import { TrackerError } from '../model/problem';
import { coversAll, scopeOf } from '../model/scope';
import { isAllowed, type SettingKey, type Settings } from '../model/settings';
import type { SyncRequest } from '../model/syncRun';
import type { Clock, Secrets, Storage } from '../ports';
import { restartSearches } from '../store/positions';
import { merge } from '../store/slot';
import { serversSlot, settingsSlot } from '../store/slots';
import { createConnections } from '../sync/connection';
import { fetchOpened } from '../sync/fetch/queue';
import { Runner } from '../sync/runner';
import { readRuns } from '../sync/runs';
import { conversationReaders } from './conversations';
import type { Core } from './core';
import { dataActions } from './dataActions';
import { markActions } from './markActions';
import { openStore, rememberFirstRows, sweep } from './opening';
import { repoActions } from './repoActions';
import { serverActions } from './serverActions';
import { State } from './state';

interface Ports {
  storage: Storage;
  secrets: Secrets;
  now: Clock;
  adapter?: AxiosAdapter;
  /** Awaited between the first rows and the rest. */
  letDraw?: () => Promise<void>;
}

type SettingsPatch = Partial<Settings>;

const needsMoreData = (before: Settings, after: Settings) =>
  after.retentionDays > before.retentionDays ||
  (after.syncInvolved && !before.syncInvolved) ||
  !coversAll(scopeOf(before), scopeOf(after));

/** The whole app without its screens. There is one, shared by the screens and the background task. */
export function createTracker({
  storage,
  secrets,
  now,
  adapter,
  letDraw,
}: Ports) {
  const state = new State(storage, now);
  const { store } = state;
  const connections = createConnections(store, secrets, now, adapter);
  const serverLock = pLimit(1);
  let visible: ReadonlySet<ItemKey> = new Set();
  const onScreen = new Set<{ key: ItemKey }>();
  let opening: Promise<void> | undefined;

  const load = () =>
    (opening ??= openStore(state, now(), letDraw).catch(() => {
      opening = undefined;
      state.report({ phase: 'unreadable' });
    }));

  const isReady = () => state.overview().phase === 'ready';

  async function whenReady() {
    await load();
    if (!isReady()) throw new TrackerError('storage');
  }

  async function act<T>(action: () => Promise<T>) {
    await whenReady();
    try {
      return await action();
    } finally {
      await state.publish();
    }
  }

  const core: Core = {
    state,
    store,
    secrets,
    now,
    adapter,
    connections,
    serverLock,
    whenReady,
    act,
  };
  const runner = new Runner({
    ...core,
    visible: () => visible,
    item: key => state.item(key),
    report: activity => state.report(activity),
    publish: () => state.publish(),
    async postAlerts() {
      const all = allAlertStates(store);
      if (all.some(each => each.state.pending)) await state.publish();
    },
  });

  return {
    store,
    now,
    snapshot: () => state.snapshot(),
    subscribe: (listener: () => void) => state.subscribe(listener),
    item: (key: ItemKey) => state.item(key),

    follow: (follower: () => Promise<void>) => state.follow(follower),

    /** Loads the stored data and derives nothing. A background run that began with `open` would take twice as long to its first request. */
    async load() {
      await load();
      return state.overview();
    },

    /** Never rejects: the snapshot's phase tells how it went. */
    async open() {
      await load();
      if (!isReady()) return;
      await serverLock(() => sweep(store, secrets));
      await state.publish();
    },

    /** Catches up with the clock, which ends the snoozes that are due. */
    tick() {
      state.invalidate();
      return state.publish();
    },

    /** Never rejects: the run's outcome tells how it went. */
    sync(request: SyncRequest) {
      // Snoozes may have ended since anything was derived.
      state.invalidate();
      return runner.sync(request);
    },
    syncStartedAt: () => state.syncStartedAt,
    recentRuns: () => readRuns(store),

    /** The rows on screen are fetched and polled before the others. */
    setVisible(keys: readonly ItemKey[]) {
      visible = new Set(keys);
    },

    /** An item's news is silent while its detail shows. Returns the function to call when it no longer does. */
    putOnScreen(key: ItemKey) {
      const detail = { key };
      onScreen.add(detail);
      return () => {
        onScreen.delete(detail);
      };
    },
    isOnScreen: (key: ItemKey) => [...onScreen].some(one => one.key === key),

    async rememberFirstRows(keys: readonly ItemKey[]) {
      await whenReady();
      await rememberFirstRows(store, present(keys.map(key => state.item(key))));
    },

    updateSettings: (
      patch: SettingsPatch | ((current: Settings) => SettingsPatch),
    ) =>
      act(async () => {
        const before = state.settings();
        await store.update(draft => {
          const values =
            typeof patch === 'function' ? patch(state.settings()) : patch;
          const keys = Object.keys(values) as SettingKey[];
          if (!keys.every(key => isAllowed(key, values[key])))
            throw new TrackerError('badValue');
          merge(draft, settingsSlot, values);
          if ((values.retentionDays ?? 0) > before.retentionDays)
            draft
              .get(serversSlot)
              .forEach(({ id }) => restartSearches(draft, id));
        });
        if (needsMoreData(before, state.settings())) state.wantSync();
      }),

    ...dataActions(core, () => {
      opening = undefined;
      return load();
    }),

    items: {
      ...markActions(core),
      ...conversationReaders(core),
      refresh: (key: ItemKey) =>
        act(async () => {
          const item = state.item(key);
          if (!item) return 'gone';
          return connections.open(item.server.id, {}, connection =>
            fetchOpened(connection, item),
          );
        }),
      /** Its addresses of private images expire within minutes, so it is never stored. */
      bodyHtml: (serverId: string, nodeId: string) =>
        act(() =>
          connections.open(serverId, {}, ({ client }) =>
            readBodyHtml(client, nodeId),
          ),
        ),
    },
    servers: serverActions(core),
    repos: repoActions(core),
  };
}

export type Tracker = ReturnType<typeof createTracker>;
