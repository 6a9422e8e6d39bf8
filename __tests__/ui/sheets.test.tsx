import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  ActionSheet,
  Button,
  Sheet,
  ToastProvider,
  useToast,
} from '../../src/shared/ui';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const headings = () =>
  screen.queryAllByRole('heading').map(heading => heading.props.children);

/** Lets a second pass, and returns each different set of sheets that was on screen. */
async function watch() {
  const seen = new Set<string>();
  for (let step = 0; step < 100; step++) {
    seen.add(headings().join(' + '));
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
  return [...seen];
}

const sheet = (title, visible, children?) => (
  <Sheet title={title} visible={visible} onClose={jest.fn()}>
    {children}
  </Sheet>
);
const siblings = (first, second) => (
  <>
    {sheet('First', first)}
    {sheet('Second', second)}
  </>
);

test('a sheet opened from another waits until that one has left', async () => {
  await render(siblings(true, false));
  await watch();
  await screen.rerender(siblings(false, true));
  expect(await watch()).toEqual(['First', '', 'Second']);
});

test('a sheet that gave way comes back', async () => {
  await render(siblings(true, false));
  await screen.rerender(siblings(true, true));
  expect((await watch()).at(-1)).toBe('Second');
  await screen.rerender(siblings(true, false));
  expect(await watch()).toEqual(['Second', '', 'First']);
});

test('a sheet whose screen goes away does not hold up the next', async () => {
  await render(sheet('First', true));
  await screen.unmount();
  await render(sheet('Second', true));
  expect(await watch()).toEqual(['Second']);
});

test('nested sheets close from the inside out', async () => {
  await render(sheet('Outer', true, sheet('Inner', true)));
  await watch();
  await screen.rerender(sheet('Outer', false, sheet('Inner', true)));
  expect(await watch()).toEqual(['Outer + Inner', 'Outer', '']);
});

test('a second tap on a closing action sheet does nothing', async () => {
  const onPress = jest.fn();
  const menu = visible => (
    <ActionSheet
      title="Menu"
      visible={visible}
      onClose={jest.fn()}
      actions={[{ label: 'Mute', onPress }]}
    />
  );
  await render(menu(true));
  await fireEvent.press(screen.getByText('Mute'));
  await screen.rerender(menu(false));
  await fireEvent.press(screen.getByText('Mute'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('a toast', () => {
  function Trigger({ action }) {
    const toast = useToast();
    return (
      <Button
        label="Mute"
        onPress={() => toast({ message: 'Muted', action })}
      />
    );
  }

  test('runs its action and leaves', async () => {
    const undo = jest.fn();
    await render(<Trigger action={{ label: 'Undo', onPress: undo }} />, {
      wrapper: ToastProvider,
    });
    await fireEvent.press(screen.getByText('Mute'));
    await fireEvent.press(screen.getByText('Undo'));
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Muted')).toBeNull();
  });

  test('shows once, inside an open sheet, then leaves by itself', async () => {
    await render(sheet('Menu', true, <Trigger />), { wrapper: ToastProvider });
    await fireEvent.press(screen.getByText('Mute'));
    expect(screen.getAllByLabelText('Menu')[0]).toContainElement(
      screen.getByText('Muted'),
    );
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.queryByText('Muted')).toBeNull();
  });
});
