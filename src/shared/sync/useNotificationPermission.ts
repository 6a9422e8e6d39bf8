import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import {
  askPermission,
  askPermissionOnce,
  readPermission,
} from '../../core/alerts';
import type { Snapshot } from '../../core/model/snapshot';
import { notifier } from '../../platform/notifier';
import { useAttempt, useSnapshot, useTracker } from '../tracker';
import { queryClient } from './queryClient';
import { useDeviceQuery } from './useDeviceQuery';

const queryKey = ['notification-permission'];
const recheck = () => queryClient.invalidateQueries({ queryKey });

/** 'denied' only after a refusal, and undefined while it is read. */
export function useNotificationPermission() {
  const tracker = useTracker();
  return useDeviceQuery(queryKey, () => readPermission(tracker, notifier)).data;
}

export function useAskPermission() {
  const tracker = useTracker();
  return () => askPermission(tracker, notifier).finally(recheck);
}

const hasSynced = ({ syncing, statuses, items }: Snapshot) =>
  !syncing &&
  (items.pr.length + items.issue.length > 0 ||
    Object.values(statuses).some(({ lastSyncAt }) => lastSyncAt !== null));

/** Asks once, when the lists show what there is to be alerted about, and only with the app in front. */
export function useAskAfterFirstSync() {
  const tracker = useTracker();
  const attempt = useAttempt();
  const synced = useSnapshot(hasSynced);
  const focused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const started = useRef(false);
  useEffect(() => {
    if (!synced || !focused || started.current) return;
    started.current = true;
    attempt(askPermissionOnce(tracker, notifier).finally(recheck));
  }, [synced, focused, tracker, attempt]);
}
