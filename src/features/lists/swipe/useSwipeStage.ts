import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SwipeRange } from './swipeRange';

/** `buttons` and `far` are to the left. */
type SwipeStage = 'right' | 'buttons' | 'far';

/** What a swiped row has uncovered. */
export function useSwipeStage(
  shift: SharedValue<number>,
  { longLeft }: SwipeRange,
) {
  const [stage, setStage] = useState<SwipeStage>('buttons');
  useAnimatedReaction(
    (): SwipeStage => {
      if (shift.get() > 0) return 'right';
      return shift.get() < longLeft ? 'far' : 'buttons';
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setStage, next);
    },
  );
  return stage;
}
