import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashBoundary, Text } from '../../src/shared/ui';

test('a screen that crashed can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Screen() {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Working</Text>;
  }
  await render(<Screen />, { wrapper: CrashBoundary });
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  broken = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
