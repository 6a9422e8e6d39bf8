import { historySlot, readHistory } from '../../../core/alerts';
import { useDeviceQuery } from '../../../shared/sync';
import { useSnapshot, useTracker } from '../../../shared/tracker';

export function useHistory() {
  const { store } = useTracker();
  // Any save gives a new snapshot, so what a sync adds shows at once.
  const { servers } = useSnapshot(snapshot => snapshot);
  const { status, refetch } = useDeviceQuery(
    ['alert-history', servers.map(({ id }) => id)],
    () => store.load(servers.map(historySlot)),
  );
  return { status, retry: refetch, entries: readHistory(store, servers) };
}
