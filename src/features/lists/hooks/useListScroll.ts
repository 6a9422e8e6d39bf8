import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ItemKey } from '../../../core/model/item';
import type { ListEntry } from '../../../core/query';

interface Cues {
  entries: readonly ListEntry[];
  /** Changes with the filter, the sort or the view. */
  token: string;
  openKey: ItemKey | null;
}

/** The list's ref, and the few times that it scrolls by itself. */
export function useListScroll({ entries, token, openKey }: Cues) {
  const list = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(list);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [token]);

  const reveal = useEffectEvent((key: ItemKey) => {
    const isOpen = (entry: ListEntry) =>
      entry.type === 'item' && entry.item.key === key;
    const index = entries.findIndex(isOpen);
    if (list.current && index >= 0) {
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (!entries.slice(startIndex, endIndex + 1).some(isOpen)) {
        list.current.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }
  });
  useEffect(() => {
    if (openKey) {
      reveal(openKey);
    }
  }, [openKey]);

  return list;
}
