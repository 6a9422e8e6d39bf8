import { historySlots, readHistory } from '../../../core/alerts';
import { useDeviceQuery } from '../../../shared/sync';
import { useSnapshot, useTracker } from '../../../shared/tracker';

export function useHistory() {
  // The store changes in place, which the compiler cannot see.
  'use no memo';
  const { store } = useTracker();
  // Any save gives a new snapshot, so what a sync adds shows at once.
  const { servers } = useSnapshot(snapshot => snapshot);
  const { status, refetch } = useDeviceQuery(
    ['alert-history', servers.map(({ id }) => id)],
    () => store.load(servers.flatMap(({ id }) => historySlots(id))),
  );
  return { status, retry: refetch, entries: readHistory(store) };
}
