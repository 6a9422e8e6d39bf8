import { scrollingDrawDistance } from '../../platform/lists';

const RESTING_DRAW_DISTANCE = 60;

/**
 * How far past the screen a list draws. Until it is scrolled that is only a row or two: the rest,
 * which a keystroke or the next item throws away unseen, would add up to 35 ms to each.
 */
export const drawDistance = (scrolled: boolean) =>
  scrolled ? scrollingDrawDistance : RESTING_DRAW_DISTANCE;
