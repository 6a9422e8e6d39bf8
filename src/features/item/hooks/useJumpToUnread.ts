import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Comment } from '../../../core/model/thread';
import { space } from '../../../shared/theme';

/** A comment with this much of it on screen needs no jump. */
const GLIMPSE = 120;
const MOST_TRIES = 6;

function isOutOfView(view: FlashListRef<Comment> | null, index: number) {
  const layout = view?.getLayout(index);
  if (!view || !layout) {
    return false;
  }
  const top =
    view.getFirstItemOffset() + layout.y - view.getAbsoluteLastScrollOffset();
  return (
    top < 0 ||
    top + Math.min(GLIMPSE, layout.height) > view.getWindowSize().height
  );
}

/**
 * Brings the first unread comment into view while the item opens: at once, and again when the refresh
 * has changed what is above it. Once the user has scrolled, or the opening is over, nothing moves.
 */
export function useJumpToUnread(firstUnread: number, isOpening: boolean) {
  const list = useRef<FlashListRef<Comment>>(null);
  const [loaded, setLoaded] = useState(false);
  const placed = useRef({ offset: 0, final: false });
  const jumps = useRef(Promise.resolve());

  const jumpTo = useCallback(async (index: number) => {
    // The heights above a far comment are estimates, which each jump corrects.
    for (
      let tries = 0;
      tries < MOST_TRIES && isOutOfView(list.current, index);
      tries++
    ) {
      await list.current?.scrollToIndex({ index, viewOffset: -space.sm });
    }
  }, []);

  useEffect(() => {
    if (!loaded || placed.current.final) {
      return;
    }
    placed.current.final = !isOpening;
    const offset = () => list.current?.getAbsoluteLastScrollOffset() ?? 0;
    jumps.current = jumps.current.then(async () => {
      if (firstUnread >= 0 && offset() === placed.current.offset) {
        await jumpTo(firstUnread);
        placed.current.offset = offset();
      }
    });
  }, [loaded, firstUnread, isOpening, jumpTo]);

  return { list, jumpTo, onLoad: () => setLoaded(true) };
}
