import type { Item, ItemKey } from '../model/item';
import type { Snapshot } from '../model/snapshot';
import type { Clock } from '../ports';
import type { Store } from './store';

/** The stored data and what is derived from it: all that alerts and the summary need of the tracker. */
export interface TrackerState {
  store: Store;
  now: Clock;
  snapshot(): Snapshot;
  item(key: ItemKey): Item | undefined;
  /** Whether the user is looking at the item's detail. */
  isOnScreen(key: ItemKey): boolean;
  /** Device time. Undefined while no sync runs. */
  syncStartedAt(): number | undefined;
  /** Catches up with the clock, and runs the followers. */
  tick(): Promise<void>;
  subscribe(listener: () => void): () => void;
  /** Followers run one at a time after opening, each action, each step of a sync and each tick. */
  follow(follower: () => Promise<void>): void;
}
