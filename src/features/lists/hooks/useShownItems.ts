import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import type { Kind } from '../../../core/model/item';
import type { ListEntry } from '../../../core/query';
import { useReportOrder } from '../../../shared/navigation';
import { useAttempt, useTracker } from '../../../shared/tracker';
import { useCountsReady } from './useCountsReady';

/** Enough to fill a tablet's screen. */
const FIRST_ROWS = 24;
/** Typing changes the first rows at each key. */
const SETTLE_MS = 800;

const itemsOf = (entries: readonly ListEntry[]) =>
  entries.filter(entry => entry.type === 'item').map(entry => entry.item);

/** Tells the rest of the app what this list shows. Returns the list's `onViewableItemsChanged`. */
export function useShownItems(kind: Kind, entries: readonly ListEntry[]) {
  const tracker = useTracker();
  const attempt = useAttempt();
  const whole = useCountsReady();

  // Grouped by label, an item can be listed more than once.
  const items = useMemo(() => {
    const [first] = entries;
    return first?.type === 'header' && first.by === 'label'
      ? [...new Set(itemsOf(entries))]
      : itemsOf(entries);
  }, [entries]);
  useReportOrder(items);

  useEffect(() => {
    if (kind === 'pr' && whole) {
      const keys = items.slice(0, FIRST_ROWS).map(item => item.key);
      const timer = setTimeout(
        () => attempt(tracker.rememberFirstRows(keys)),
        SETTLE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [kind, whole, items, tracker, attempt]);

  // Only pull requests have CI to poll.
  return ({ viewableItems }: { viewableItems: ViewToken<ListEntry>[] }) => {
    if (kind === 'pr') {
      tracker.setVisible(
        itemsOf(viewableItems.map(token => token.item)).map(item => item.key),
      );
    }
  };
}
