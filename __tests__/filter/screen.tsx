import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '../../src/app/providers/Providers';
import { SectionsCard } from '../../src/features/display/components/SectionsCard';
import { SavedViewsScreen } from '../../src/features/lists/filter/SavedViewsScreen';
import { ListsTabs } from '../../src/features/lists/screens/ListsTabs';
import { createHarness, HOUR } from '../support/harness';

const Stack = createNativeStackNavigator();

export const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
export const field = () => screen.getByLabelText('Filter');
export const fill = (name, text) =>
  fireEvent.changeText(screen.getByLabelText(name), text);

export async function tap(element) {
  await fireEvent.press(element);
  await pass();
}
export const press = (name, role = 'button') =>
  tap(screen.getByRole(role, { name }));

/** The numbers of the listed items, from the lowest. */
export const numbers = () =>
  screen
    .queryAllByTestId(/^row:/, { includeHiddenElements: true })
    .map(row => Number(row.props.testID.split('#')[1]))
    .sort();

/** Lists, with the settings that act on it on the same screen. */
const Home = props => (
  <>
    <ListsTabs />
    <SavedViewsScreen {...props} />
    <SectionsCard />
  </>
);

export async function showLists() {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  const open = (hours, options) =>
    h.github.ago(hours * HOUR, () => repo.openPull(options));
  const mine = open(1, {
    by: 'me',
    title: 'Login',
    labels: ['bug'],
    reviewers: ['ana'],
  });
  open(2, {
    by: 'ana',
    title: 'Login docs',
    labels: ['kind/docs'],
    reviewers: ['me'],
  });
  open(3, {
    by: 'bo',
    title: 'Crash',
    labels: ['bug', 'kind/fix'],
    reviewers: ['me'],
  });
  const other = open(4, { by: 'bo', title: 'Bump', body: 'A cookie' });
  await h.connect();
  [mine, mine, mine, other].forEach(pull => pull.comment('ana', 'Hello'));
  await h.sync();

  jest.useFakeTimers();
  await render(
    <Providers tracker={h.tracker}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await pass();
  return h;
}
