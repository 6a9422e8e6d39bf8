import { useSnapshot } from '../../../shared/tracker';

/** The oldest of the enabled servers' last syncs, so that the lists never claim to be fresher than they are. */
export const useLastSync = () =>
  useSnapshot(({ servers, statuses }) => {
    const times = servers.flatMap(
      ({ id, enabled }) => (enabled && statuses[id]?.lastSyncAt) || [],
    );
    return times.length > 0 ? Math.min(...times) : null;
  });
