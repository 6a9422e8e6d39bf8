import { useLayoutEffect } from 'react';
import { useTracker } from '../tracker';
import { startTriggers } from './triggers';
import { useAskAfterFirstSync } from './useNotificationPermission';
import { useSyncNow } from './useSync';

/** Mounted once, for as long as the app has a screen. */
export function useSyncTriggers() {
  const tracker = useTracker();
  const syncNow = useSyncNow();
  // Before the first paint, so that the lists never look settled ahead of the launch's sync.
  useLayoutEffect(() => startTriggers(tracker, syncNow), [tracker, syncNow]);
  useAskAfterFirstSync();
}
