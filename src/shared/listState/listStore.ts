import { memoize } from 'es-toolkit/function';
import type { Kind } from '../../core/model/item';
import type { ListState } from '../../core/model/settings/views';
import type { Tracker } from '../../core/tracker';

function createListStore(tracker: Tracker, kind: Kind) {
  const key = `${kind}List` as const;
  const listeners = new Set<() => void>();
  let unsaved: ListState | null = null;

  function set(state: ListState | null) {
    unsaved = state;
    listeners.forEach(listener => listener());
  }

  return {
    get: () => unsaved ?? tracker.snapshot().settings[key],
    set,
    subscribe(listener: () => void) {
      const stop = tracker.subscribe(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
    async save() {
      const state = unsaved;
      if (!state) return;
      await tracker.updateSettings({ [key]: state });
      if (unsaved === state) set(null);
    },
  };
}

/** A tab's state, with what is not saved yet. The field and every label share it, so neither undoes the other. */
export const listStoresOf = memoize((tracker: Tracker) => ({
  pr: createListStore(tracker, 'pr'),
  issue: createListStore(tracker, 'issue'),
}));
