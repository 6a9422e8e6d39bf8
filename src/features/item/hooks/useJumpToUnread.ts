import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Comment } from '../../../core/model/conversation';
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
  const scroll = useRef({ offset: 0, jumping: false, byUser: false });
  const opened = useRef(false);
  const jumps = useRef(Promise.resolve());

  const settleAt = useCallback(async (index: number) => {
    scroll.current.jumping = true;
    // The heights around a far comment are estimates, which each jump corrects.
    let before = NaN;
    for (let tries = 0; tries < MOST_TRIES && !scroll.current.byUser; tries++) {
      await list.current?.scrollToIndex({
        index,
        viewOffset: -space.sm,
        animated: false,
      });
      // Until the next frame the list reports where it meant to go, not where it is.
      await nextFrame();
      const top = list.current ? topOf(list.current, index) : space.sm;
      // One of the last comments cannot reach the top, and stops coming nearer.
      if (isNear(top, space.sm) || isNear(top, before)) {
        break;
      }
      before = top;
    }
    scroll.current.jumping = false;
  }, []);

  useEffect(() => {
    if (!loaded || opened.current) {
      return;
    }
    opened.current = !isOpening;
    jumps.current = jumps.current.then(async () => {
      if (!list.current || firstUnread < 0) {
        return;
      }
      const hasJumped = scroll.current.offset > 0;
      if (hasJumped || !isInView(list.current, firstUnread)) {
        await settleAt(firstUnread);
      }
    });
  }, [loaded, firstUnread, isOpening, settleAt]);

  return {
    list,
    async jumpTo(index: number) {
      scroll.current.byUser = false;
      if (list.current && !isInView(list.current, index)) {
        await settleAt(index);
      }
    },
    onLoad: () => setLoaded(true),
    onDrag() {
      scroll.current.byUser = true;
    },
    /** A wheel or a key scrolls without a drag. */
    noteOffset(offset: number) {
      const last = scroll.current;
      last.byUser ||= !last.jumping && !isNear(offset, last.offset);
      last.offset = offset;
    },
  };
}
