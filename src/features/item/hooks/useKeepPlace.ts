import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import type { Comment } from '../../../core/model/conversation';

/** Long enough for the comments to be measured at the new width. */
const SETTLE_MS = 150;
const OVERVIEW = -1;

type List = FlashListRef<Comment>;

function spanOf(list: List, index: number) {
  const overviewHeight = list.getFirstItemOffset();
  const layout = index === OVERVIEW ? undefined : list.getLayout(index);
  return layout
    ? { top: overviewHeight + layout.y, height: layout.height }
    : { top: 0, height: overviewHeight };
}

/** Another width wraps all text anew. This returns to the same part of the overview or of the same comment. */
export function useKeepPlace(list: RefObject<List | null>) {
  const place = useRef({ index: OVERVIEW, share: 0 });
  const width = useRef(0);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restore = () => {
    settling.current = undefined;
    if (list.current) {
      const { top, height } = spanOf(list.current, place.current.index);
      list.current.scrollToOffset({
        offset: top + place.current.share * height,
        animated: false,
      });
    }
  };

  return {
    notePlace({ contentOffset: { y }, layoutMeasurement }: NativeScrollEvent) {
      const resizing =
        settling.current !== undefined ||
        Math.abs(layoutMeasurement.width - width.current) > 1;
      if (list.current && !resizing) {
        const index =
          y < list.current.getFirstItemOffset()
            ? OVERVIEW
            : list.current.getFirstVisibleIndex();
        const { top, height } = spanOf(list.current, index);
        place.current = { index, share: (y - top) / Math.max(height, 1) };
      }
    },
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen under another can measure as nothing.
      if (layout.width > 0 && layout.width !== width.current) {
        if (width.current > 0) {
          clearTimeout(settling.current);
          settling.current = setTimeout(restore, SETTLE_MS);
        }
        width.current = layout.width;
      }
    },
  };
}
