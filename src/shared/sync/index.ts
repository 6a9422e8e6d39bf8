export { queryClient } from './queryClient';
export { useDeviceQuery } from './useDeviceQuery';
export {
  useAskPermission,
  useNotificationPermission,
} from './useNotificationPermission';
export { useSync } from './useSync';
export { useSyncTriggers } from './useSyncTriggers';
