import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient, useSyncTriggers } from '../../src/shared/sync';
import { Themed } from '../../src/shared/theme';
import { TrackerContext } from '../../src/shared/tracker';
import { ToastProvider } from '../../src/shared/ui';
import { createHarness, HOUR, MINUTE } from '../support/harness';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

async function openApp(h) {
  const wrapper = ({ children }) => (
    <TrackerContext value={h.tracker}>
      <Themed mode="light" accent="blue">
        <QueryClientProvider client={queryClient}>
          <ToastProvider>{children}</ToastProvider>
        </QueryClientProvider>
      </Themed>
    </TrackerContext>
  );
  const sync = jest.spyOn(h.tracker, 'sync');
  await h.tracker.open();
  await renderHook(useSyncTriggers, { wrapper });
  /** Does something, lets time pass, and gives the triggers of the syncs that began. */
  async function after(ms, action = () => {}) {
    await act(async () => action());
    await act(async () => {
      h.clock.advance(ms);
      await jest.advanceTimersByTimeAsync(5000);
    });
    return sync.mock.calls.splice(0).map(([{ trigger }]) => trigger);
  }
  return after;
}

async function running() {
  const h = createHarness();
  const pull = h.github.addRepo('acme/app').openPull({ by: 'me' });
  await h.connect();
  const after = await openApp(h);
  expect(await after(0)).toEqual(['launch']);
  return { h, pull, after };
}

test('it syncs at the set interval', async () => {
  const { h, after } = await running();
  expect(await after(14 * MINUTE)).toEqual([]);
  expect(await after(MINUTE)).toEqual(['interval']);
  expect(
    await after(5 * MINUTE, () =>
      h.tracker.updateSettings({ syncIntervalMin: 5 }),
    ),
  ).toEqual(['interval']);
});

test('a return to the app syncs only when one is due', async () => {
  const { after } = await running();
  const away = async ms => [
    ...(await after(ms, () => focusManager.setFocused(false))),
    ...(await after(0, () => focusManager.setFocused(true))),
  ];
  expect(await away(MINUTE)).toEqual([]);
  expect(await away(HOUR)).toEqual(['focus']);
});

test('nothing runs offline, and reconnecting syncs once', async () => {
  const { after } = await running();
  expect(await after(HOUR, () => onlineManager.setOnline(false))).toEqual([]);
  expect(await after(0, () => onlineManager.setOnline(true))).toEqual([
    'reconnect',
  ]);
});

test('nothing runs during a rate pause, and its end resumes at once', async () => {
  const { h, after } = await running();
  h.github.fail({ status: 429, retryAfter: 20 * 60 });
  await after(15 * MINUTE);
  expect(await after(16 * MINUTE)).toEqual([]);
  expect(await after(5 * MINUTE)).toEqual(['interval']);

  h.github.fail({ status: 429, retryAfter: 60 });
  await after(15 * MINUTE);
  expect(await after(2 * MINUTE)).toEqual(['interval']);
});

test('a snooze ends on time with no sync', async () => {
  const { h, pull, after } = await running();
  const snooze = () =>
    h.tracker.items.snooze([h.item(pull).key], h.clock.now() + MINUTE);
  expect(await after(2 * MINUTE, snooze)).toEqual([]);
  expect(h.item(pull).section).toBe('mine');
});
