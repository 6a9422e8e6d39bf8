import {
  act,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { labelFilterPatch } from '../../src/core/query';
import { createTracker } from '../../src/core/tracker';
import { useListState } from '../../src/features/lists/filter/useListState';
import { Themed } from '../../src/shared/theme';
import { problemText, TrackerContext } from '../../src/shared/tracker';
import { ToastProvider } from '../../src/shared/ui';
import { memorySecrets } from '../support/memorySecrets';
import { memoryStorage } from '../support/memoryStorage';

async function setUp() {
  const storage = memoryStorage();
  const tracker = createTracker({
    storage,
    secrets: memorySecrets(),
    now: Date.now,
  });
  await tracker.open();
  const wrapper = ({ children }) => (
    <SafeAreaProvider>
      <Themed mode="light" accent="blue">
        <ToastProvider>
          <TrackerContext value={tracker}>{children}</TrackerContext>
        </ToastProvider>
      </Themed>
    </SafeAreaProvider>
  );
  const { result, unmount } = await renderHook(() => useListState('pr'), {
    wrapper,
  });
  return {
    storage,
    tracker,
    unmount,
    shown: () => result.current[0].query,
    stored: () => tracker.snapshot().settings.prList.query,
    type: (query, saveAfterMs) =>
      act(async () =>
        result.current[1](last => ({ ...last, query }), saveAfterMs),
      ),
  };
}

const NEVER = 3_600_000;

test('a slow save neither holds up typing nor takes it back, and leaving saves the rest', async () => {
  const { storage, type, shown, stored, unmount } = await setUp();
  let release;
  const slow = new Promise(resolve => (release = resolve));
  storage.beforeWrite = () => slow;
  await type('lo');
  await type('login', NEVER);
  expect([shown(), stored()]).toEqual(['login', '']);

  await act(async () => release());
  expect([shown(), stored()]).toEqual(['login', 'lo']);
  await unmount();
  await waitFor(() => expect(stored()).toBe('login'));
});

test('with storage full, the filter still works and the failure is shown', async () => {
  const { storage, type, shown } = await setUp();
  storage.full = true;
  await type('login');
  expect(await screen.findByText(problemText('storage'))).toBeTruthy();
  expect(shown()).toBe('login');
});

test('a label tapped elsewhere joins the query', async () => {
  const { tracker, type, shown } = await setUp();
  await type('login');
  await act(() =>
    tracker.updateSettings(settings =>
      labelFilterPatch(settings, 'pr', 'bug', 'include'),
    ),
  );
  expect(shown()).toBe('login label:bug ');
});
