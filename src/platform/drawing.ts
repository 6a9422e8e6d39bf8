import { AppState } from 'react-native';

/** A list is drawn in two frames: it measures itself in the first. */
const TWO_FRAMES_MS = 34;

/** Lets the screen be drawn before long work. It does not wait in the background, where timers may not fire. */
export const letDraw = () =>
  new Promise<void>(resolve => {
    if (AppState.currentState === 'background') return resolve();
    const leaving = AppState.addEventListener('change', state => {
      if (state === 'background') resolve();
    });
    setTimeout(() => {
      leaving.remove();
      resolve();
    }, TWO_FRAMES_MS);
  });
