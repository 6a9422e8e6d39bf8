import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Comment } from '../../../core/model/thread';
import { space } from '../../../shared/theme';

/** A comment with this much of it on screen needs no jump. */
const GLIMPSE = 120;
const MOST_TRIES = 8;

type List = FlashListRef<Comment>;

/** How far below the list's upper edge a comment begins. */
const topOf = (list: List, index: number) =>
  list.getFirstItemOffset() +
  (list.getLayout(index)?.y ?? 0) -
  list.getAbsoluteLastScrollOffset();

function isInView(list: List, index: number) {
  const top = topOf(list, index);
  const glimpse = Math.min(GLIMPSE, list.getLayout(index)?.height ?? 0);
  return top >= 0 && top + glimpse <= list.getWindowSize().height;
}

const isNear = (a: number, b: number) => Math.abs(a - b) < 2;
const nextFrame = () => new Promise(requestAnimationFrame);

/**
 * Brings the first unread comment to the top while the item opens: at once, and again when the refresh
 * has changed what is above it. Once the user has scrolled, or the opening is over, nothing moves.
 */
export function useJumpToUnread(firstUnread: number, isOpening: boolean) {
  const list = useRef<List>(null);
  const [loaded, setLoaded] = useState(false);
  const placed = useRef({ offset: 0, top: NaN });
  const opened = useRef(false);
  const dragged = useRef(false);
  const jumps = useRef(Promise.resolve());

  const settleAt = useCallback(async (index: number) => {
    // The heights around a far comment are estimates, which each jump corrects.
    let before = NaN;
    for (let tries = 0; tries < MOST_TRIES && !dragged.current; tries++) {
      await list.current?.scrollToIndex({
        index,
        viewOffset: -space.sm,
        animated: false,
      });
      // Until the next frame the list reports where it meant to go, not where it is.
      await nextFrame();
      const top = list.current ? topOf(list.current, index) : before;
      // One of the last comments cannot reach the top, and stops coming nearer.
      if (isNear(top, space.sm) || isNear(top, before)) {
        return;
      }
      before = top;
    }
  }, []);

  useEffect(() => {
    if (!loaded || opened.current) {
      return;
    }
    opened.current = !isOpening;
    jumps.current = jumps.current.then(async () => {
      const view = list.current;
      if (!view || firstUnread < 0) {
        return;
      }
      const place = () => ({
        offset: view.getAbsoluteLastScrollOffset(),
        top: topOf(view, firstUnread),
      });
      const { offset, top } = place();
      const scrolledAway =
        !isNear(offset, placed.current.offset) &&
        !isNear(top, placed.current.top);
      const needless =
        offset === 0 ? isInView(view, firstUnread) : isNear(top, space.sm);
      if (!scrolledAway && !needless) {
        await settleAt(firstUnread);
        placed.current = place();
      }
    });
  }, [loaded, firstUnread, isOpening, settleAt]);

  return {
    list,
    async jumpTo(index: number) {
      dragged.current = false;
      if (list.current && !isInView(list.current, index)) {
        await settleAt(index);
      }
    },
    onLoad: () => setLoaded(true),
    onDrag: () => (dragged.current = true),
  };
}
