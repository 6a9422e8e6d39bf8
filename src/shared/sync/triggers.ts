import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Trigger } from '../../core/model/syncRun';
import type { Tracker } from '../../core/tracker';
import {
  canSync,
  intervalHasPassed,
  isStale,
  pausedCount,
  somethingEnded,
} from './schedule';

/** Looking at the clock, and not setting a timer for each deadline, survives sleep and a change of time. */
const CLOCK_CHECK_MS = 5_000;

/** Syncs whenever the app, while in front, has reason to. Returns the function that stops it. */
export function startTriggers(
  tracker: Tracker,
  sync: (trigger: Trigger) => unknown,
) {
  /** A reason that waits until a sync can run. */
  let owed: Trigger | null = 'launch';
  let checkedAt = tracker.now();
  let triedAt = checkedAt;
  let { syncWanted } = tracker.snapshot();
  let paused = 0;

  function settle(reason?: Trigger) {
    owed ??= reason ?? null;
    const snapshot = tracker.snapshot();
    const now = tracker.now();
    if (snapshot.syncing) triedAt = now;
    paused = Math.max(paused, pausedCount(snapshot, now));
    // A first server asks for its own sync.
    if (snapshot.phase === 'ready' && snapshot.servers.length === 0)
      owed = null;
    if (snapshot.syncWanted !== syncWanted) owed = 'change';
    syncWanted = snapshot.syncWanted;
    if (
      owed &&
      focusManager.isFocused() &&
      onlineManager.isOnline() &&
      canSync(snapshot, now)
    ) {
      const trigger = owed;
      owed = null;
      triedAt = now;
      sync(trigger);
    }
  }

  function checkClock() {
    if (!focusManager.isFocused()) return;
    const snapshot = tracker.snapshot();
    const now = tracker.now();
    if (somethingEnded(snapshot, checkedAt, now)) tracker.tick();
    checkedAt = now;
    if (snapshot.syncing) return;
    const resumed = pausedCount(snapshot, now) < paused;
    paused = 0;
    settle(
      resumed || intervalHasPassed(snapshot, triedAt, now)
        ? 'interval'
        : undefined,
    );
  }

  const timer = setInterval(checkClock, CLOCK_CHECK_MS);
  const subscriptions = [
    tracker.subscribe(() => settle()),
    onlineManager.subscribe(online => {
      if (!online) return;
      if (owed === 'interval') owed = null;
      settle(focusManager.isFocused() ? 'reconnect' : undefined);
    }),
    focusManager.subscribe(focused => {
      if (!focused) return;
      tracker.tick();
      settle(isStale(tracker.snapshot(), tracker.now()) ? 'focus' : undefined);
    }),
  ];
  settle();

  return () => {
    clearInterval(timer);
    subscriptions.forEach(stop => stop());
  };
}
