import { AppState } from 'react-native';
import { letDraw } from '../../src/platform/drawing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['frames have passed', () => jest.advanceTimersByTime(50)],
  [
    'the app leaves the screen',
    () => AppState.addEventListener.mock.lastCall[1]('background'),
  ],
])('loading waits until %s', async (_, end) => {
  AppState.currentState = 'active';
  const goOn = jest.fn();
  const waiting = letDraw().then(goOn);
  await Promise.resolve();
  expect(goOn).not.toHaveBeenCalled();
  end();
  await waiting;
});

test('in the background, loading needs no timer', async () => {
  AppState.currentState = 'background';
  await letDraw();
  expect(jest.getTimerCount()).toBe(0);
});
