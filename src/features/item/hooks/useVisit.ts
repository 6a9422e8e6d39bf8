import { useQuery } from '@tanstack/react-query';
import type { Item } from '../../../core/model/item';
import { useItemActions } from '../../../shared/item';
import type { Visit } from '../../../shared/navigation';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { PER_VISIT, useStoredThread } from './useStoredThread';

/** What a slower refresh brings is an arrival: the user may have looked away by then. */
const OPENING_MS = 5000;

/** Opening shows what is stored, marks it read and asks the server for more. Later arrivals stay unread. */
export function useVisit(visit: Visit, item: Item) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const actions = useItemActions();
  const { thread, error, isPending, reload, marked, clearMarks } =
    useStoredThread(visit, item);

  const opening = useQuery({
    ...PER_VISIT,
    queryKey: ['item', visit.id, 'opening'],
    queryFn: async ({ signal }) => {
      const deadline = tracker.now() + OPENING_MS;
      const show = async () => {
        const shown = await reload();
        if (shown && !signal.aborted && tracker.now() <= deadline) {
          await attempt(tracker.items.markShown(visit.key, shown.comments));
        }
      };
      await show();
      // Stepping quickly through a list should not cost a request an item.
      if (!signal.aborted) {
        await tracker.items.refresh(visit.key);
        await show();
      }
      return null;
    },
  });

  const waiting = thread && item.unreadCount > 0 && !opening.isFetching;
  return {
    thread,
    isPending,
    isOpening: opening.isFetching,
    error: opening.isFetching ? null : (error ?? opening.error),
    retry: () => opening.refetch(),
    marked,
    /** Unread comments that came after the opening. */
    arrivals: waiting
      ? thread.comments.filter(({ id }) => thread.unreadIds.has(id))
      : [],
    readArrivals: () =>
      attempt(tracker.items.markShown(visit.key, thread?.comments ?? [])),
    markAllRead: async () => {
      await actions.markRead([visit.key]);
      clearMarks();
    },
  };
}

export type VisitState = ReturnType<typeof useVisit>;
