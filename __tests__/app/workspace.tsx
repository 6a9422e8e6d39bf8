import {
  act,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { App } from '../../src/app/App';
import { NativeKeys } from '../../src/platform/specs/NativeKeys';
import { queryClient } from '../../src/shared/sync';

export const [PHONE, TABLET] = [390, 1100];
const HOUR = 3_600_000;

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

export const until = check => waitFor(check, { timeout: 5000 });

/** Shows the app with review requests 1 to 3, which every view lists in that order, and issue 4 assigned. */
export async function showRequests(h, width: number, settings = {}) {
  const repo = h.github.addRepo('acme/app');
  const pulls = [1, 2, 3].map(number => {
    const pull = h.github.ago((10 - number) * HOUR, () => {
      const opened = repo.openPull({ by: 'ana', title: `Change ${number}` });
      opened.requestReview('me');
      return opened;
    });
    h.github.ago(number * HOUR, () => pull.comment('ana', 'Ready'));
    return pull;
  });
  repo.openIssue({ by: 'ana', title: 'Change 4' }).assign('me');
  await h.connect();
  await h.tracker.updateSettings(settings);

  useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width, height: 800 });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.useFakeTimers({ doNotFake: ['Date'] });
  await render(<App />);
  await until(() => screen.getByTestId('row:acme/app#1'));
  return pulls;
}

const send = (key: string, repeated: boolean) =>
  NativeKeys.onKey.mock.lastCall[0]({ key, repeated });

/** All at once, with nothing drawn between them. */
export const press = (...keys: string[]) =>
  act(() => keys.forEach(key => send(key, false)));

export const hold = (key: string) => act(() => send(key, true));

export const expectOpen = (number: number) =>
  until(() =>
    within(screen.getByTestId('item-detail')).getByText(`Change ${number}`),
  );

export const expectChosen = (number: number) =>
  until(() =>
    expect(screen.getByTestId(`row:acme/app#${number}`)).toHaveProp(
      'aria-current',
      true,
    ),
  );
