import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Item } from '../../../core/model/item';
import type { Visit } from '../../../shared/navigation';
import { useSnapshot, useTracker } from '../../../shared/tracker';

/** Runs once for a visit, offline too, and leaves no text in memory after it. */
export const PER_VISIT = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
} as const;

/** The item's stored text, read again whenever it may have changed. */
export function useStoredThread(visit: Visit, item: Item) {
  const tracker = useTracker();
  const [marked, setMarked] = useState<ReadonlySet<string>>(new Set());
  const { data, error, isPending, refetch } = useQuery({
    ...PER_VISIT,
    queryKey: ['item', visit.id, 'thread'],
    queryFn: async () => {
      const thread = await tracker.items.conversation(visit.key);
      const unread = [...(thread?.unreadIds ?? [])];
      setMarked(ids =>
        unread.every(id => ids.has(id)) ? ids : new Set([...ids, ...unread]),
      );
      return thread;
    },
  });

  // Checks and reactions change in a sync without touching the item.
  const syncing = useSnapshot(snapshot => snapshot.syncing);
  const options = useSnapshot(({ settings }) =>
    [
      settings.syncComments,
      settings.syncStatuses,
      settings.syncReviews,
      settings.syncLinks,
    ].join(),
  );
  useEffect(() => {
    void refetch();
  }, [refetch, item, syncing, options]);

  return {
    thread: data ?? null,
    error,
    isPending,
    reload: async () => (await refetch()).data,
    /** The comments that were unread at any time in this visit. */
    marked,
    clearMarks: () => setMarked(new Set()),
  };
}
