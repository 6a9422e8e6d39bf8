import { createContext, useContext, useSyncExternalStore } from 'react';
import type { ItemKey } from '../../core/model/item';
import type { Tracker } from '../../core/tracker';
import type { Snapshot } from '../../core/model/snapshot';

export const TrackerContext = createContext<Tracker | null>(null);

export function useTracker() {
  const tracker = useContext(TrackerContext);
  if (!tracker) throw new Error('TrackerContext has no value');
  return tracker;
}

/** Renders again only when the selected part changes, so `select` must not build a new object. */
export function useSnapshot<T>(select: (snapshot: Snapshot) => T) {
  const tracker = useTracker();
  return useSyncExternalStore(tracker.subscribe, () =>
    select(tracker.snapshot()),
  );
}

export function useItem(key: ItemKey) {
  const tracker = useTracker();
  return useSyncExternalStore(tracker.subscribe, () => tracker.item(key));
}
