import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '../../src/app/providers/Providers';
import { ListsTabs } from '../../src/features/lists/screens/ListsTabs';
import { createHarness, MINUTE } from '../support/harness';

const Stack = createNativeStackNavigator();

afterEach(() => jest.useRealTimers());

export const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
export const row = number => screen.getByTestId(`row:acme/app#${number}`);

export async function press(target) {
  await fireEvent.press(
    typeof target === 'string' ? screen.getByText(target) : target,
  );
  await pass();
}

/** Chooses one of the actions that a row offers to a screen reader. */
export async function speak(number, actionName) {
  await fireEvent(row(number), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await pass();
}

/** Four pull requests of mine, listed by number, with one unread comment each. */
export async function withFourPulls() {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  const pulls = [1, 2, 3, 4].map(age =>
    h.github.ago(age * MINUTE, () => {
      const pull = repo.openPull({ by: 'me', title: `Change ${age}` });
      pull.comment('other', 'Hello');
      return pull;
    }),
  );
  await h.connect();
  return { h, repo, pulls };
}

export async function showLists({ tracker }) {
  jest.useFakeTimers();
  await render(
    <Providers tracker={tracker}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={ListsTabs} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await pass();
}

export async function pullToRefresh({ clock }) {
  clock.advance(MINUTE);
  await act(() =>
    screen.getByTestId('item-list').props.refreshControl.props.onRefresh(),
  );
  await pass();
}
