import { onlineManager, useMutation } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import type { SyncRequest, Trigger } from '../../core/model/syncRun';
import { useSnapshot, useTracker } from '../tracker';
import { queryClient } from './queryClient';

/** A stable function that syncs, and never rejects. It tries even offline, so that a pull ends in a message. */
export function useSyncNow() {
  const tracker = useTracker();
  const { mutateAsync } = useMutation(
    {
      mutationKey: ['sync'],
      mutationFn: (request: SyncRequest) => tracker.sync(request),
      networkMode: 'always',
      gcTime: 0,
    },
    queryClient,
  );
  return useCallback(
    (trigger: Trigger, options?: Pick<SyncRequest, 'watchList'>) =>
      mutateAsync({ trigger, ...options }),
    [mutateAsync],
  );
}

export function useSync() {
  const syncNow = useSyncNow();
  // Before the rest of the rows are loaded, the launch's sync is still to come.
  const busy = useSnapshot(
    ({ syncing, phase }) => syncing || phase === 'firstRows',
  );
  const online = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  return { syncNow, busy, online };
}
