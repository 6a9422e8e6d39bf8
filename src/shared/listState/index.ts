import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Kind } from '../../core/model/item';
import { LONGEST_QUERY, type ListState } from '../../core/model/settings/views';
import { t } from '../../i18n';
import { useAttempt, useTracker } from '../tracker';
import { useToast } from '../ui';
import { listStoresOf } from './listStore';

/** A tab's view, typed query and layout. */
export function useListState(kind: Kind) {
  const store = listStoresOf(useTracker())[kind];
  const attempt = useAttempt();

  useEffect(() => {
    const save = () => attempt(store.save());
    const leaving = AppState.addEventListener('change', save);
    return () => {
      leaving.remove();
      void save();
    };
  }, [attempt, store]);

  return useSyncExternalStore(store.subscribe, store.get);
}

/**
 * A change shows at once and is saved behind it, so slow or full storage holds nothing up.
 * It gives the state from before, or null if the change was refused.
 */
export function useUpdateList() {
  const stores = listStoresOf(useTracker());
  const attempt = useAttempt();
  const toast = useToast();

  return useCallback(
    (kind: Kind, change: (state: ListState) => ListState, saveAfterMs = 0) => {
      const store = stores[kind];
      const before = store.get();
      const next = change(before);
      if (next.query.length > LONGEST_QUERY) {
        const message = t('filter.tooLong', { limit: LONGEST_QUERY });
        toast({ message, tone: 'danger' });
        return null;
      }
      store.set(next);
      const saveIfLatest = () => store.get() === next && attempt(store.save());
      if (saveAfterMs) setTimeout(saveIfLatest, saveAfterMs);
      else void saveIfLatest();
      return before;
    },
    [attempt, stores, toast],
  );
}
