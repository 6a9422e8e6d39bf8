import { once } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { keepIfSame, sameJson } from '../model/collections';
import type { ItemKey } from '../model/item';
import { withDefaults } from '../model/settings';
import type { Overview, Snapshot } from '../model/snapshot';
import type { Clock, Storage } from '../ports';
import { damageSlot } from '../store/damage';
import {
  allRepos,
  serversSlot,
  settingsSlot,
  statusSlot,
} from '../store/slots';
import { Store } from '../store/store';
import { awaitedItems } from './awaited';
import { Catalog } from './catalog';
import { isShown } from './repositories';
import { totalsOf } from './totals';

type Activity = Pick<Snapshot, 'phase' | 'syncing' | 'progress' | 'syncWanted'>;
type Follower = () => Promise<void>;

const keepIfEqual = <T>(earlier: T | undefined, next: T) =>
  earlier !== undefined && sameJson(earlier, next) ? earlier : next;

/** The store, what is derived from it, and those who watch it. */
export class State {
  readonly store: Store;
  syncStartedAt: number | undefined;
  private readonly now: Clock;
  private readonly catalog = new Catalog();
  private readonly listeners = new Set<() => void>();
  private readonly followers: Follower[] = [];
  private readonly following = pLimit(1);
  private activity: Activity = {
    phase: 'opening',
    syncing: false,
    progress: null,
    syncWanted: 0,
  };
  private parsed = { stored: {}, settings: withDefaults({}) };
  private latest: Snapshot | undefined;
  private stale = true;
  /** The stored values that have changed since the latest snapshot. */
  private changed: string[] | 'any' = 'any';

  constructor(storage: Storage, now: Clock) {
    this.now = now;
    this.store = new Store(storage, keys => this.invalidate(keys));
  }

  settings() {
    const stored = this.store.get(settingsSlot);
    if (stored !== this.parsed.stored) {
      this.parsed = { stored, settings: withDefaults(stored) };
    }
    return this.parsed.settings;
  }

  overview(): Overview {
    const servers = this.store.get(serversSlot);
    const statuses = servers.map(
      ({ id }) => [id, this.store.get(statusSlot(id))] as const,
    );
    return {
      phase: this.activity.phase,
      settings: this.settings(),
      servers,
      statuses: Object.fromEntries(statuses),
    };
  }

  snapshot() {
    if (this.stale || !this.latest) this.latest = this.derive();
    this.stale = false;
    return this.latest;
  }

  item(key: ItemKey) {
    this.snapshot();
    return this.catalog.get(key);
  }

  /** Also finds an item that is listed under another account only. */
  copy(key: ItemKey) {
    this.snapshot();
    return this.catalog.getCopy(key);
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  report(activity: Partial<Activity>) {
    this.activity = { ...this.activity, ...activity };
    if (activity.syncing !== undefined)
      this.syncStartedAt = activity.syncing ? this.now() : undefined;
    if (activity.phase) return this.invalidate('any');
    this.latest &&= { ...this.latest, ...activity };
    this.listeners.forEach(listener => listener());
  }

  wantSync() {
    this.report({ syncWanted: this.activity.syncWanted + 1 });
  }

  /** With no keys, only time has passed. */
  invalidate(keys: string[] | 'any' = []) {
    this.changed =
      keys === 'any' || this.changed === 'any'
        ? 'any'
        : this.changed.concat(keys);
    this.stale = true;
    this.listeners.forEach(listener => listener());
  }

  follow(follower: Follower) {
    this.followers.push(follower);
  }

  /** Lets alerts, the badge and the summary catch up. Each works from saved state, so one that fails tries again next time. */
  publish() {
    return this.following(async () => {
      if (this.activity.phase !== 'ready') return;
      for (const follower of this.followers) {
        await Promise.allSettled([follower()]);
      }
    });
  }

  private derive(): Snapshot {
    const { store, catalog, latest } = this;
    const { settings, servers, statuses } = this.overview();
    const enabled = servers.filter(server => server.enabled);
    catalog.refresh(store, enabled, settings, this.now(), this.changed);
    this.changed = [];
    return {
      ...this.activity,
      damage: store.get(damageSlot),
      settings,
      servers,
      statuses: keepIfEqual(latest?.statuses, statuses),
      repositories: keepIfSame(
        latest?.repositories ?? [],
        allRepos(store).filter(repo => isShown(store, repo)),
      ),
      repoProblems: keepIfEqual(latest?.repoProblems, catalog.problems),
      items: catalog.items,
      awaited: once(() => awaitedItems(store, enabled, settings, this.now())),
      totals: keepIfEqual(latest?.totals, totalsOf(catalog.counted, settings)),
    };
  }
}
