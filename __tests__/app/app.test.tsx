import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Appearance, BackHandler, Linking, Platform } from 'react-native';
import { version } from '../../package.json';
import { App } from '../../src/app/App';
import { linkTo } from '../../src/core/model/link';
import { FORMAT_VERSION, formatSlot } from '../../src/core/store/slots';
import { notifier } from '../../src/platform/notifier';
import { queryClient } from '../../src/shared/sync';
import { createHarness, MINUTE } from '../support/harness';

let mockHarness;
jest.mock('../../src/app/services/tracker', () => ({
  get tracker() {
    return mockHarness.tracker;
  },
}));

const linkListeners = new Set();
const sendLink = url =>
  act(() => linkListeners.forEach(listener => listener({ url })));
let backHandlers;
const pressBack = () => act(() => backHandlers.findLast(handler => handler()));
const patiently = { timeout: 20_000 };
const findText = text => screen.findByText(text, {}, patiently);
const until = check => waitFor(check, patiently);

beforeEach(() => {
  mockHarness = createHarness();
  backHandlers = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      backHandlers.push(handler);
      return {
        remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1),
      };
    });
});

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

/** With fake timers the app moves on only while a test waits for it, and so inside `act`. */
function showApp() {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  return render(<App />);
}

/** A pull request with one unread comment, and the app started cold by a link to it. */
async function startByLink(beforeRequest?) {
  const h = mockHarness;
  const repo = h.github.addRepo('acme/app');
  repo.openIssue({ title: 'Login fails', body: 'Issue body' });
  const pull = repo.openPull({ by: 'me', title: 'Fix login', body: 'See #1' });
  pull.comment('other', 'First remark');
  await h.connect();
  const link = linkTo(h.item(pull).key);
  h.start();
  h.github.beforeRequest = beforeRequest;
  const refresh = jest.spyOn(h.tracker.items, 'refresh');
  Linking.getInitialURL.mockResolvedValue(link);
  await showApp();
  return { h, pull, link, refresh };
}

describe('starting', () => {
  test('data from a newer version gets a message and is left alone', async () => {
    const { storage } = mockHarness;
    storage.values.set(formatSlot.key, String(FORMAT_VERSION + 1));
    await showApp();
    await findText('Update PR Tracker');
    expect(storage.writes).toEqual([]);
  });

  test('unreadable storage can be tried again', async () => {
    jest
      .spyOn(mockHarness.storage, 'getMany')
      .mockRejectedValueOnce(new Error('locked'));
    await showApp();
    await fireEvent.press(await findText('Try again'));
    expect(await findText('Connect')).toBeTruthy();
  });

  test('Reset leads from data that cannot be opened to Quick start', async () => {
    mockHarness.storage.values.set(formatSlot.key, String(FORMAT_VERSION + 1));
    await showApp();
    await fireEvent.press(await findText('Reset PR Tracker'));
    await fireEvent.press(await findText('Remove everything'));
    expect(await findText('Connect')).toBeTruthy();
  });

  test('a choice that could not be read is named', async () => {
    const settings = { savedViews: [{ name: 'Bugs' }] };
    mockHarness.storage.values.set('settings', JSON.stringify(settings));
    await showApp();
    await findText('The saved view “Bugs” is lost.');
    await fireEvent.press(await findText('OK'));
    await until(() =>
      expect(mockHarness.tracker.snapshot().damage).toEqual([]),
    );
  });

  test('deleting the last server leads to Quick start', async () => {
    const server = await mockHarness.connect();
    await showApp();
    await findText('Pull Requests');
    await act(() => mockHarness.tracker.servers.remove(server.id));
    expect(await findText('Connect')).toBeTruthy();
  });
});

test('Settings shows the package’s version, even when the permission cannot be read', async () => {
  const permission = jest
    .spyOn(notifier, 'permission')
    .mockRejectedValue(new Error('unavailable'));
  await mockHarness.connect();
  await showApp();
  await fireEvent.press(await screen.findByLabelText('Settings'));
  await findText(version);
  expect(permission).toHaveBeenCalled();
  permission.mockRestore();
});

test('the system’s own controls follow the chosen theme', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await showApp();
  await findText('Connect');
  await act(() => mockHarness.tracker.updateSettings({ theme: 'dark' }));
  expect(setScheme).toHaveBeenLastCalledWith('dark');
  await act(() => mockHarness.tracker.updateSettings({ theme: 'system' }));
  expect(setScheme).toHaveBeenLastCalledWith('auto');
});

describe('the privacy policy', () => {
  test('opens before there is a server, and makes way for the lists', async () => {
    await showApp();
    await fireEvent.press(await findText('Privacy policy'));
    await findText(
      /use “Hide titles and text” in Settings, under Notifications/,
    );
    await act(() => mockHarness.connect());
    await findText('Pull Requests');
    expect(screen.queryByText('Nothing is collected')).toBeNull();
  });

  test('opens from Settings', async () => {
    await mockHarness.connect();
    await showApp();
    await fireEvent.press(await screen.findByLabelText('Settings'));
    await fireEvent.press(await findText('Privacy policy'));
    expect(await findText('Nothing is collected')).toBeTruthy();
  });
});

describe('a link', () => {
  test('opens its item once from a cold start, though it is reported twice', async () => {
    const launch = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const { h, link, refresh } = await startByLink();
    await findText('First remark');
    await sendLink(link);
    launch.mockRestore();
    await until(() => expect(refresh).toHaveBeenCalled());
    await act(() => refresh.mock.results[0].value);
    expect(refresh).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('unread-mark')).toBeTruthy();
    expect(h.badge()).toBe(0);
  });

  test('to an item that is gone gives a note', async () => {
    const server = await mockHarness.connect();
    await showApp();
    await findText('Pull Requests');
    await sendLink(linkTo(`${server.id}/PR_gone`));
    await findText('This item is no longer here');
    expect(screen.queryByTestId('item-detail')).toBeNull();
  });
});

describe('the open item', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test("Android's Back button retraces links, then closes it", async () => {
    await startByLink();
    await fireEvent.press(
      await screen.findByRole('link', { name: '#1' }, patiently),
    );
    await findText('Issue body');
    expect(screen.queryByText('First remark')).toBeNull();

    await pressBack();
    await findText('First remark');
    await pressBack();
    await until(() => expect(screen.queryByTestId('item-detail')).toBeNull());
  });

  test('what a slow refresh brings stays unread', async () => {
    let answer;
    const held = new Promise(resolve => (answer = resolve));
    const { h, pull } = await startByLink(() => held);
    await findText('First remark');
    await until(() => expect(h.badge()).toBe(0));

    h.clock.advance(MINUTE);
    pull.comment('other', 'Late remark');
    answer();
    await findText('1 new comment');
    expect(h.badge()).toBe(1);
  });
});
