import { useQuery, type QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Reads something from the device, and again on each return to the app: the user may have been in the system's settings. */
export const useDeviceQuery = <T>(
  queryKey: QueryKey,
  queryFn: () => Promise<T>,
) =>
  useQuery(
    { queryKey, queryFn, networkMode: 'always', gcTime: 0 },
    queryClient,
  );
