import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. Nobody can aim at something new so soon. */
const DOUBLE_TAP_MS = 400;
/** How far the second half lands from the first. A finger lifts between them; a mouse stays put. */
const FINGER_DRIFT = 16;
const MOUSE_DRIFT = 2;

export interface Repeats {
  /** People tap it several times running on purpose, as they do Back and Next. */
  repeatable?: boolean;
  /** Names what it switches on and off. A quick second tap is meant only while that is the same thing. */
  toggles?: string;
}

let last: { x: number; y: number; time: number; toggles?: string } | undefined;

/** Two taps with typing between them are not a double tap. */
export function forgetTap() {
  last = undefined;
}

/**
 * Whether a tap should act. The second half of a double tap should not: it would take the first
 * back, or land on whatever the first has put under the finger.
 */
export function acceptTap(
  event?: GestureResponderEvent,
  { repeatable, toggles }: Repeats = {},
) {
  const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!event || (x === 0 && y === 0)) return true;
  // Not the clock, because the first tap may have kept the thread busy. A browser's click has only `timeStamp`.
  const time = timestamp ?? event.timeStamp;
  const byMouse = Reflect.get(event.nativeEvent, 'pointerType') === 'mouse';
  const drift = byMouse ? MOUSE_DRIFT : FINGER_DRIFT;
  const isSecond =
    last !== undefined &&
    (toggles === undefined || toggles !== last.toggles) &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < drift;
  if (!isSecond) last = repeatable ? undefined : { x, y, time, toggles };
  return !isSecond;
}
