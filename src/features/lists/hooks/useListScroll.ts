import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { ItemKey } from '../../../core/model/item';
import type { ListEntry } from '../../../core/query';

interface Cues {
  entries: readonly ListEntry[];
  /** Changes with the filter, the sort or the view. */
  token: string;
  openKey: ItemKey | null;
  /** At another width the rows have other heights. */
  width: number;
}

/** Clears the header that sticks to the top, and shows that another row follows. */
const MARGIN = 56;

/** Scrolls no further than it takes to show the whole of an item's row. */
function keepInView(
  list: FlashListRef<ListEntry>,
  entries: Cues['entries'],
  key: ItemKey,
) {
  const isItem = (entry: ListEntry) =>
    entry.type === 'item' && entry.item.key === key;
  if (!list.getLayout(0)) return;
  // Grouped by label, an item can have several rows.
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const inView = entries.slice(startIndex, endIndex + 1).findIndex(isItem);
  const index = inView >= 0 ? startIndex + inView : entries.findIndex(isItem);
  const row = index >= 0 && list.getLayout(index);
  if (!row) return;

  const offset = list.getAbsoluteLastScrollOffset();
  const { height } = list.getWindowSize();
  const wanted = Math.min(
    row.y - MARGIN,
    Math.max(offset, row.y + row.height + MARGIN - height),
  );
  // The place of a row that far off is only an estimate, which `scrollToIndex` corrects.
  if (Math.abs(wanted - offset) > height)
    void list.scrollToIndex({ index, viewPosition: 0.5 });
  else if (Math.max(wanted, 0) !== offset)
    list.scrollToOffset({ offset: Math.max(wanted, 0), animated: false });
}

/** The list's ref, and the few times that it scrolls by itself. */
export function useListScroll({ entries, token, openKey, width }: Cues) {
  const list = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(list);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [token]);

  const latest = useRef({ entries, openKey });
  useEffect(() => {
    latest.current = { entries, openKey };
  });
  const revealOpenRow = useCallback(() => {
    const now = latest.current;
    if (list.current && now.openKey)
      keepInView(list.current, now.entries, now.openKey);
  }, []);
  useEffect(revealOpenRow, [revealOpenRow, openKey, width]);

  return { list, revealOpenRow };
}
