import { act, fireEvent, screen } from '@testing-library/react-native';
import { problemText } from '../../src/shared/tracker';
import { field, fill, numbers, pass, press, showLists, tap } from './screen';

let h;
beforeEach(async () => {
  h = await showLists();
});
afterEach(() => jest.useRealTimers());

const stored = () => h.tracker.snapshot().settings.prList.query;
const options = () =>
  screen.getAllByTestId(/^option:/).map(({ props }) => props.testID.slice(7));

test('a label tapped straight after typing joins the text, and Undo leaves the text', async () => {
  await fill('Filter', 'login');
  await tap(screen.getByTestId('label:bug'));
  expect([field().props.value, stored(), numbers()]).toEqual([
    'login label:bug ',
    'login label:bug ',
    [1],
  ]);
  await press('Undo');
  expect(field().props.value).toBe('login');
});

test('a slow save neither holds up typing nor takes it back, and leaving saves the rest', async () => {
  let release;
  const slow = new Promise(resolve => (release = resolve));
  h.storage.beforeWrite = () => slow;
  await fill('Filter', 'lo');
  await pass();
  await fill('Filter', 'login');
  await act(async () => release());
  await pass(1);
  expect([field().props.value, stored()]).toEqual(['login', 'lo']);
  await screen.unmount();
  await pass(1);
  expect(stored()).toBe('login');
});

test('with storage full, the filter still works and the failure is shown', async () => {
  h.storage.full = true;
  await fill('Filter', 'login');
  await pass();
  expect(screen.getByText(problemText('storage'))).toBeTruthy();
  expect(numbers()).toEqual([1, 2]);
});

test('the chips show only while the field has the focus or holds a filter', async () => {
  const shown = () => screen.queryByTestId('facet:label') !== null;
  expect(shown()).toBe(false);
  await fireEvent(field(), 'focus');
  expect(shown()).toBe(true);
  await fill('Filter', 'login');
  await fireEvent(field(), 'blur');
  await pass();
  expect(shown()).toBe(true);
  await press('Clear');
  expect(shown()).toBe(false);
});

test.each([
  ['label', ['bug', 'kind/*']],
  ['author', ['@me', 'bo', 'ana']],
])('the %s picker ignores a half-typed term', async (facet, values) => {
  await fill('Filter', 'label:bu');
  await tap(screen.getByTestId(`facet:${facet}`));
  expect(options()).toEqual(values);
});

test('a family is chosen as one, or unfolded', async () => {
  await fireEvent(field(), 'focus');
  await tap(screen.getByTestId('facet:label'));
  await tap(screen.getByTestId('option:kind/*'));
  expect(numbers()).toEqual([2, 3]);
  await press('Labels in kind/');
  expect(options()).toEqual(['bug', 'kind/*', 'kind/docs', 'kind/fix']);
});

test('comments are searched again when their sync option changes', async () => {
  await fill('Filter', 'hello in:comments');
  await pass();
  expect(numbers()).toEqual([1, 4]);
  await act(() => h.tracker.updateSettings({ syncComments: false }));
  await pass();
  expect(numbers()).toEqual([]);
  expect(screen.getByText(/^Comments are not synced/)).toBeTruthy();
});

test('a section is moved in Settings', async () => {
  await press('Move Participated up');
  expect(h.tracker.snapshot().settings.sectionOrder.slice(0, 3)).toEqual([
    'participated',
    'mine',
    'mentioned',
  ]);
});

test('a hidden section leaves the badge, and a filter says what it hides', async () => {
  expect(h.badge()).toBe(4);
  await press('Others', 'switch');
  expect([h.badge(), numbers()]).toEqual([3, [1, 2, 3]]);
  await fill('Filter', 'author:bo');
  expect(numbers()).toEqual([3]);
  await tap(screen.getByText('1 more in a hidden section'));
  expect(numbers()).toEqual([3, 4]);
});
