import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../src/shared/ui';

let timestamp = 0;

const tap = (name, after, pageX, pointerType = 'touch') =>
  fireEvent.press(screen.getByText(name), {
    nativeEvent: {
      pageX,
      pageY: 0,
      pointerType,
      timestamp: (timestamp += after),
    },
  });

test.each([
  ['on one control', 'Mute', 'Mute', 380, 100, 1],
  ['on what has come under the finger', 'Mute', 'Next', 380, 110, 1],
  ['after a pause', 'Mute', 'Mute', 450, 100, 2],
  ['somewhere else', 'Mute', 'Next', 50, 160, 2],
  ['on a control that is meant to be repeated', 'Next', 'Next', 50, 100, 2],
  ['from a keyboard', 'Mute', 'Mute', 50, 0, 2],
])('a second tap %s', async (_, first, second, after, x, presses) => {
  const onPress = jest.fn();
  await render(
    <>
      <Button label="Mute" onPress={onPress} />
      <Button label="Next" repeatable onPress={onPress} />
    </>,
  );
  await tap(first, 1000, 100);
  await tap(second, after, x);
  expect(onPress).toHaveBeenCalledTimes(presses);
});

test('a mouse that has moved at all was aimed', async () => {
  const onPress = jest.fn();
  await render(<Button label="Done" onPress={onPress} />);
  await tap('Done', 1000, 100, 'mouse');
  await tap('Done', 50, 101, 'mouse');
  expect(onPress).toHaveBeenCalledTimes(1);
  await tap('Done', 50, 104, 'mouse');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a toggle is switched back at once, but the next item’s is left alone', async () => {
  const onPress = jest.fn();
  const mute = item => <Button label="Mute" toggles={item} onPress={onPress} />;
  await render(mute('first'));
  await tap('Mute', 1000, 100);
  await tap('Mute', 50, 100);
  expect(onPress).toHaveBeenCalledTimes(2);
  await screen.rerender(mute('second'));
  await tap('Mute', 50, 100);
  expect(onPress).toHaveBeenCalledTimes(2);
});
