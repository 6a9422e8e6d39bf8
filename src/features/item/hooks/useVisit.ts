import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Conversation } from '../../../core/model/conversation';
import { isComment, sourceOf } from '../../../core/model/event';
import type { Item } from '../../../core/model/item';
import type { Visit } from '../../../shared/navigation';
import { useAttempt, useSnapshot, useTracker } from '../../../shared/tracker';
import {
  newPushes,
  NO_NEWS,
  withNews,
  type SinceLastLook,
} from '../conversation/news';
import { useVisitState } from './useVisitState';

/** Runs once for a visit, offline too, and leaves no text in memory after it. */
const PER_VISIT = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
} as const;

/** What a slower refresh brings is an arrival: the user may have looked away by then. */
const OPENING_MS = 5000;

const NONE: readonly string[] = [];
const newsOfVisits = new WeakMap<Visit, SinceLastLook>();

/**
 * Opening shows what is stored, marks it read and asks the server for more. The comments that this
 * brings are read only if the view `isAtStart` still, and so goes to them. Others are arrivals.
 */
export function useVisit(visit: Visit, item: Item, isAtStart: () => boolean) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const [news, setNews] = useVisitState(newsOfVisits, visit, () => NO_NEWS);
  const { data, error, isPending, refetch } = useQuery({
    ...PER_VISIT,
    queryKey: ['item', visit.id, 'conversation'],
    queryFn: () => tracker.items.conversation(visit.key),
    enabled: false,
  });
  const load = async () => (await refetch()).data ?? null;

  function read({ comments, unread }: Conversation) {
    setNews(known => withNews(known, { events: unread, pushes: [] }));
    return attempt(tracker.items.markShown(visit.key, comments));
  }

  const opening = useQuery({
    ...PER_VISIT,
    queryKey: ['item', visit.id, 'opening'],
    queryFn: async ({ signal }) => {
      const deadline = tracker.now() + OPENING_MS;
      const stored = await load();
      if (stored && isAtStart() && !signal.aborted) await read(stored);
      // Stepping quickly through a list should not cost a request an item.
      if (signal.aborted) return null;
      await tracker.items.refresh(visit.key);
      const fresh = signal.aborted ? null : await load();
      if (!fresh || signal.aborted) return null;
      const pushes = newPushes(item, stored, fresh);
      setNews(known => withNews(known, { events: [], pushes }));
      const shown =
        isAtStart() && tracker.now() <= deadline
          ? fresh
          : withoutUnreadComments(fresh);
      if (shown.unread.length > 0) await read(shown);
      return null;
    },
  });
  const isOpening = opening.isFetching;

  // Checks and linked items change in a sync without touching the row.
  const syncing = useSnapshot(snapshot => snapshot.syncing);
  const syncLinks = useSnapshot(({ settings }) => settings.syncLinks);
  const reload = useEffectEvent(() => {
    if (!isOpening) void load();
  });
  useEffect(() => reload(), [item.row, syncing, syncLinks, opening.error]);

  const readIds = new Set(news.events.map(({ id }) => id));
  const arrivals = item.unread
    .filter(event => isComment(event) && !readIds.has(event.id))
    .map(({ id }) => id);

  return {
    conversation: data ?? null,
    isPending,
    isOpening,
    error: isOpening ? null : (error ?? opening.error),
    retry: opening.refetch,
    news,
    clearNews: () => setNews(NO_NEWS),
    /** The ids of unread comments that came after the opening. */
    arrivals: isOpening || arrivals.length === 0 ? NONE : arrivals,
    readArrivals: () => data && read(data),
  };
}

function withoutUnreadComments(conversation: Conversation): Conversation {
  const { comments, unread } = conversation;
  const ids = new Set(unread.filter(isComment).map(sourceOf));
  return {
    ...conversation,
    comments: comments.filter(({ id }) => !ids.has(id)),
    unread: unread.filter(event => !ids.has(sourceOf(event))),
  };
}
