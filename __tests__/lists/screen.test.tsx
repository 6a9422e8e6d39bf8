import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '../../src/app/providers/Providers';
import { ListsTabs } from '../../src/features/lists/screens/ListsTabs';
import { marksOf } from '../../src/shared/item/marks';
import { createHarness, MINUTE } from '../support/harness';

// A row works out its marks each time that it is drawn.
jest.mock('../../src/shared/item/marks', () => {
  const actual = jest.requireActual('../../src/shared/item/marks');
  return { ...actual, marksOf: jest.fn(actual.marksOf) };
});
const drawn = () => marksOf.mock.calls.map(([item]) => item.row.number);

const Stack = createNativeStackNavigator();
const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const row = number => screen.getByTestId(`row:acme/app#${number}`);
const speak = async (number, actionName) => {
  await fireEvent(row(number), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await pass();
};

let h;
let pulls;

async function showLists() {
  await render(
    <Providers tracker={h.tracker}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={ListsTabs} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await pass();
  marksOf.mockClear();
}

beforeEach(async () => {
  h = createHarness();
  const repo = h.github.addRepo('acme/app');
  pulls = [1, 2, 3, 4].map(age =>
    h.github.ago(age * MINUTE, () => {
      const pull = repo.openPull({ by: 'me', title: `Change ${age}` });
      pull.comment('other', 'Hello');
      return pull;
    }),
  );
  await h.connect();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('marking one item read draws one row again', async () => {
  await showLists();
  await speak(2, 'read');
  expect(screen.getAllByTestId('unread-count')).toHaveLength(3);
  expect(drawn()).toEqual([2]);
});

test('neither a filter that keeps every row nor a passing minute draws any again', async () => {
  await showLists();
  await fireEvent.changeText(screen.getByLabelText('Filter'), 'change');
  h.clock.advance(10 * MINUTE);
  await pass(MINUTE);
  expect(screen.getByText('12m')).toBeTruthy();
  expect(drawn()).toEqual([]);
});

test('a screen reader has the swipe’s actions, each with Undo', async () => {
  await showLists();
  const names = () =>
    row(1).props.accessibilityActions.map(({ label }) => label);
  expect(names()).toEqual(['Mark read', 'Mute', 'Snooze']);

  await speak(1, 'read');
  await speak(1, 'mute');
  expect(names()).toEqual(['Mark unread', 'Unmute', 'Snooze']);

  await fireEvent.press(screen.getByText('Undo'));
  await pass();
  expect(h.item(pulls[0])).toMatchObject({ muted: false, unreadCount: 0 });
});

test('an action that cannot be saved says so, and offers no Undo', async () => {
  await showLists();
  h.storage.full = true;
  await speak(1, 'read');
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Could not save/);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.getAllByTestId('unread-count')).toHaveLength(4);
});

test('a toast can be closed, and its action stands', async () => {
  await showLists();
  await speak(1, 'mute');
  await fireEvent.press(screen.getByLabelText('Close message'));
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(h.item(pulls[0]).muted).toBe(true);
});

test('pulling the list syncs', async () => {
  await showLists();
  h.clock.advance(MINUTE);
  pulls[0].comment('other', 'Again');
  await act(() =>
    screen.getByTestId('item-list').props.refreshControl.props.onRefresh(),
  );
  await pass();
  expect(
    screen.getByTestId('tab-badge:pr', { includeHiddenElements: true }),
  ).toHaveTextContent('5');
  expect(
    screen.getByTestId('item-list').props.refreshControl.props.refreshing,
  ).toBe(false);
});

test('the rows on screen are reported for the CI poll and for the next start', async () => {
  const visible = jest.spyOn(h.tracker, 'setVisible');
  const first = jest.spyOn(h.tracker, 'rememberFirstRows');
  await showLists();
  const keys = pulls.map(pull => h.item(pull).key);
  expect(visible).toHaveBeenLastCalledWith(keys);
  expect(first).toHaveBeenLastCalledWith(keys);
});

test('while only the first rows are loaded, no sum is shown', async () => {
  const partial = { ...h.tracker.snapshot(), phase: 'firstRows' };
  jest.spyOn(h.tracker, 'snapshot').mockReturnValue(partial);
  await showLists();
  expect(row(1)).toBeTruthy();
  expect(screen.getByTestId('section:mine')).toHaveTextContent('Mine');
  expect(
    screen.queryByTestId('tab-badge:pr', { includeHiddenElements: true }),
  ).toBeNull();
});
