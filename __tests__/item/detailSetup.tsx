import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ItemDetail } from '../../src/features/item';
import { visitTo } from '../../src/shared/navigation';
import { queryClient } from '../../src/shared/sync';
import { TrackerContext } from '../../src/shared/tracker';
import { ToastProvider } from '../../src/shared/ui';
import { createHarness, MINUTE } from '../support/harness';

export let h;
export let repo;
export const openURL = jest
  .spyOn(Linking, 'openURL')
  .mockResolvedValue(undefined);

// With fake timers the screen moves on only while a test waits for it.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  openURL.mockClear();
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});
afterEach(() => queryClient.clear());

const navigation = { isFocused: () => true, addListener: () => () => {} };

export const until = check => waitFor(check, { timeout: 20_000 });
export const settled = () =>
  until(() => expect(queryClient.isFetching()).toBe(0));

/** Shows the stored text, without waiting for the server. */
export async function startOpening(item) {
  await render(
    <TrackerContext value={h.tracker}>
      <QueryClientProvider client={queryClient}>
        <NavigationContext value={navigation}>
          <ToastProvider>
            <ItemDetail visit={visitTo(h.item(item).key)} exit="back" />
          </ToastProvider>
        </NavigationContext>
      </QueryClientProvider>
    </TrackerContext>,
  );
  await screen.findByTestId('conversation');
}

export async function open(item) {
  await startOpening(item);
  await settled();
}

export const press = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const textOf = node =>
  typeof node === 'string'
    ? node
    : node.children
        .map(textOf)
        .filter(Boolean)
        .join(node.type === 'Text' ? '' : '|');

/** The texts in each view with a test id, without times. */
export const textsOf = testID =>
  screen
    .queryAllByTestId(testID)
    .map(view => textOf(view).replace(/( · |\|)(just now|[\w ]+ ago)/g, ''));

/** Takes each step a minute after the last. */
export const inTurn = (...steps) =>
  steps.forEach(step => {
    h.clock.advance(MINUTE);
    step();
  });
