import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Item } from '../../../core/model/item';
import { useSnapshot } from '../../../shared/tracker';
import { actionOn } from '../rows/rowActions';
import { useRowCommands } from '../rows/RowCommands';
import { isLongSwipe, restingShift, swipeRange } from './swipeRange';

const SLIDE = { duration: 160 };
const SLOP = 12;

interface Touched {
  id: string;
  item: Item;
}

/** One gesture for a whole list, so that a row costs nothing until it is swiped. */
export function useSwipe(width: number) {
  const { run } = useRowCommands();
  const swipeActions = useSnapshot(({ settings }) => settings.swipeActions);
  const longSwipe = useSnapshot(({ settings }) => settings.longSwipe);
  const range = swipeRange(width, { swipeActions, longSwipe });
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const shift = useSharedValue(0);
  const touched = useRef<Touched>(null);
  const dragged = useRef(false);
  const openId = useRef<string>(null);

  const show = (id: string | null) => {
    openId.current = id;
    setSwipedId(id);
  };
  const slideTo = (to: number) => {
    'worklet';
    shift.set(
      withTiming(to, SLIDE, finished => {
        'worklet';
        if (finished && to === 0) scheduleOnRN(show, null);
      }),
    );
  };
  const start = () => {
    dragged.current = true;
    show(touched.current?.id ?? null);
  };
  const act = () => {
    const item = touched.current?.item;
    if (item && longSwipe !== 'nothing')
      run(actionOn([item], longSwipe), [item]);
  };

  const gesture = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => {
      'worklet';
      scheduleOnRN(start);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      shift.set(clamp(shift.get() + changeX, range.least, range.most));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const acts = !canceled && isLongSwipe(range, shift.get());
      if (acts) scheduleOnRN(act);
      slideTo(
        acts || canceled ? 0 : restingShift(range, shift.get(), velocityX),
      );
    },
  });

  const close = () => {
    if (openId.current !== null) slideTo(0);
  };
  const swipe = {
    shift,
    range,
    swipeActions,
    longSwipe,
    close,
    /** Notes the row on which a touch began, or null for none. It never claims the touch. */
    touch: (row: Touched | null) => {
      touched.current = row;
      dragged.current = false;
      if (row && row.id !== openId.current) shift.set(0);
      return false;
    },
    /** False for the click with which a browser ends a drag, and for a tap that closes an open row. */
    allowsTap: () => {
      const wasOpen = openId.current !== null;
      if (!dragged.current) close();
      return !wasOpen;
    },
  };
  return { gesture, swipe, swipedId };
}

export type Swipe = ReturnType<typeof useSwipe>['swipe'];
