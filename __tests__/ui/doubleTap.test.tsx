import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../src/shared/ui';

let timestamp = 0;

const tap = (name, after, pageX) =>
  fireEvent.press(screen.getByText(name), {
    nativeEvent: { pageX, pageY: 0, timestamp: (timestamp += after) },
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
