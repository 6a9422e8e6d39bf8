import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Providers } from '../../src/app/providers/Providers';
import { queryClient } from '../../src/shared/sync';

const Stack = createNativeStackNavigator();

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

/** Shows the first of `screens`, by route name, over the harness's core. */
export function show(h, screens) {
  jest.useFakeTimers();
  return render(
    <Providers tracker={h.tracker}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.keys(screens).map(name => (
            <Stack.Screen key={name} name={name} component={screens[name]} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
}

/** Lets requests end and sheets slide. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // Not awaited, since a handler may wait for an answer that the test holds back.
  await act(async () => {
    fireEvent.press(control);
  });
  await settle();
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** Holds the server's answers until the returned function is called. */
export function holdAnswers(github) {
  const { promise, resolve } = Promise.withResolvers();
  github.beforeRequest = () => promise;
  return () => {
    resolve();
    return settle();
  };
}
