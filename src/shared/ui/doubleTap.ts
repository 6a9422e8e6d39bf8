import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. Nobody can aim at something new so soon. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 16;

let last: { x: number; y: number; time: number } | undefined;

/** Two taps with typing between them are not a double tap. */
export function forgetTap() {
  last = undefined;
}

/**
 * Whether a tap should act. The second half of a double tap should not: it would take the first
 * back, or land on whatever the first has put under the finger.
 */
export function acceptTap(event?: GestureResponderEvent, repeatable = false) {
  const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!event || (x === 0 && y === 0)) return true;
  // Not the clock, because the first tap may have kept the thread busy. A browser's click has only `timeStamp`.
  const time = timestamp ?? event.timeStamp;
  const isSecond =
    last !== undefined &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
  if (!isSecond) last = repeatable ? undefined : { x, y, time };
  return !isSecond;
}
