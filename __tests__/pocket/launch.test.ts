import { createPhone } from './phone';

// The first launch compiles every screen.
jest.setTimeout(300_000);
const patiently = { timeout: 120_000 };
let close = async () => {};

afterEach(async () => {
  await close();
  jest.restoreAllMocks();
});

/** Starts a process from index.js, and shows the component that it registers. */
async function launch(phone) {
  await close();
  let native, register;
  phone.start('active', ({ modules, currentState }) => {
    jest.dontMock('react-native');
    native = require('react-native');
    const events = { addListener() {}, removeListeners() {} };
    for (const [name, module] of Object.entries(modules)) {
      native.NativeModules[name] = { ...events, ...module };
    }
    Object.assign(native.Platform, { OS: phone.os });
    Object.assign(native.AppState, { currentState });
    native.Linking.getInitialURL.mockResolvedValue(null);
    register = jest.spyOn(native.AppRegistry, 'registerComponent');
  });
  const testing = require('@testing-library/react-native/pure');
  const App = register.mock.calls[0][1]();
  const view = await testing.render(require('react').createElement(App));
  const { queryClient } = require('../../src/shared/sync');
  close = async () => {
    close = async () => {};
    await view.unmount();
    queryClient.clear();
  };
  const become = state =>
    testing.act(() => {
      native.AppState.currentState = state;
      native.AppState.addEventListener.mock.calls
        .filter(([event]) => event === 'change')
        .forEach(([, listener]) => listener(state));
    });
  return {
    view,
    find: text => view.findByText(text, {}, patiently),
    until: check => testing.waitFor(check, patiently),
    press: async name =>
      testing.fireEvent.press(
        await view.findByRole('button', { name }, patiently),
      ),
    async leaveAndReturn() {
      await become('background');
      await become('active');
    },
  };
}

async function withPull() {
  const phone = createPhone('android', 33);
  const pull = phone.github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login' });
  await phone.connect();
  return { phone, pull };
}

describe('a tap that starts the app', () => {
  async function tapped() {
    const { phone, pull } = await withPull();
    pull.comment('other', 'First remark');
    await phone.wake();
    const [notification] = phone.alerts();
    return {
      phone,
      pull,
      launchedBy: { notification, pressAction: { id: 'default' } },
    };
  }

  test('opens the item, which clears its notification', async () => {
    const { phone, launchedBy } = await tapped();
    phone.launchedBy = launchedBy;
    const { find, until } = await launch(phone);
    await find('First remark');
    await until(() => expect(phone.tray.size).toBe(0));
  });

  test('gives a note if the item was deleted', async () => {
    const { phone, pull, launchedBy } = await tapped();
    pull.delete();
    phone.advance(2 * 24 * 60 * 60_000);
    await phone.start('active').sync({ trigger: 'pull' });
    expect(phone.items()).toEqual([]);

    phone.launchedBy = launchedBy;
    const { view, find } = await launch(phone);
    await find('This item is no longer here');
    expect(view.queryByTestId('item-detail')).toBeNull();
  });
});

test('Android 13 says "denied" from the start: the app asks once, and looks again on return', async () => {
  const { phone } = await withPull();
  phone.permitted = false;
  await phone.wake();
  expect(phone.questions).toBe(0);

  const first = await launch(phone);
  await first.until(() => expect(phone.questions).toBe(1));
  await first.press('Settings');
  await first.find('Notifications off');

  const { view, find, press, until, leaveAndReturn } = await launch(phone);
  await press('Settings');
  await find('Notifications off');
  phone.permitted = true;
  await leaveAndReturn();
  await until(() => expect(view.queryByText('Notifications off')).toBeNull());
  expect(phone.questions).toBe(1);
});
