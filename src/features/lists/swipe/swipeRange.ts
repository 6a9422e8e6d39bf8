import type { Settings } from '../../../core/model/settings';

export const BUTTON_WIDTH = 76;
/** How far ahead a flick is taken to carry. */
const FLICK_SECONDS = 0.1;

/** How far a row can be dragged, and what each distance means. To the left is negative. */
export function swipeRange(
  width: number,
  { swipeActions, longSwipe }: Pick<Settings, 'swipeActions' | 'longSwipe'>,
) {
  const buttons = Math.min(swipeActions.length * BUTTON_WIDTH, width * 0.72);
  const isLong = longSwipe !== 'nothing';
  return {
    least: isLong ? -width : -buttons,
    most: isLong ? width : 0,
    /** Where it rests while open. */
    openLeft: -buttons,
    openRight: isLong ? BUTTON_WIDTH : 0,
    /** Beyond these, letting go acts. */
    longLeft: -Math.max(buttons + width * 0.22, width * 0.4),
    longRight: width * 0.4,
  };
}

export type SwipeRange = ReturnType<typeof swipeRange>;

export function isLongSwipe(range: SwipeRange, shift: number) {
  'worklet';
  return shift < range.longLeft || shift > range.longRight;
}

/** Where a row that is let go comes to rest. It never crosses to the other side. */
export function restingShift(range: SwipeRange, shift: number, speed: number) {
  'worklet';
  const open = shift < 0 ? range.openLeft : range.openRight;
  return (shift + speed * FLICK_SECONDS) / open > 1 / 3 ? open : 0;
}
