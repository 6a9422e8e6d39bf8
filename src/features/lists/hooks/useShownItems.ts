import type { ViewToken } from '@shopify/flash-list';
import { useEffect } from 'react';
import type { Kind } from '../../../core/model/item';
import type { ListEntry } from '../../../core/query';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { useCountsReady } from './useCountsReady';

/** Enough to fill a tablet's screen. */
const FIRST_ROWS = 24;
/** Typing changes the first rows at each key. */
const SETTLE_MS = 800;

export const itemsOf = (entries: readonly ListEntry[]) =>
  entries.filter(entry => entry.type === 'item').map(entry => entry.item);

/** Tells the tracker what this list shows. Returns the list's `onViewableItemsChanged`. */
export function useShownItems(kind: Kind, entries: readonly ListEntry[]) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const whole = useCountsReady();

  useEffect(() => {
    if (kind === 'pr' && whole) {
      const keys = itemsOf(entries.slice(0, FIRST_ROWS)).map(item => item.key);
      const timer = setTimeout(
        () => attempt(tracker.rememberFirstRows(keys)),
        SETTLE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [kind, whole, entries, tracker, attempt]);

  // Only pull requests have CI to poll.
  return ({ viewableItems }: { viewableItems: ViewToken<ListEntry>[] }) => {
    if (kind === 'pr') {
      tracker.setVisible(
        itemsOf(viewableItems.map(token => token.item)).map(item => item.key),
      );
    }
  };
}
