import { screen } from '@testing-library/react-native';
import { field, fill, numbers, press, showLists, tap } from './screen';

beforeEach(showLists);
afterEach(() => jest.useRealTimers());

const tab = id => screen.getByTestId(`view:${id}`);

test.each([
  ['all', 'All4', [1, 2, 3, 4], 'section:mine'],
  ['myTurn', 'My turn2', [2, 3], 'reason:review'],
  ['waiting', 'Waiting1', [1], 'reason:waiting-reviewers'],
  ['unread', 'Unread4', [1, 4], 'section:others'],
])(
  '%s counts, lists and groups, with nothing in the field',
  async (id, text, listed, header) => {
    await tap(tab(id));
    expect(tab(id)).toHaveTextContent(text);
    expect([numbers(), field().props.value]).toEqual([listed, '']);
    expect(screen.getByTestId(header)).toBeTruthy();
  },
);

test('typing narrows a view, and both are saved as one', async () => {
  await tap(tab('myTurn'));
  await fill('Filter', 'login');
  expect(numbers()).toEqual([2]);
  await press('Save view');
  await fill('Name', 'Logins');
  await press('Save');
  expect([
    tab('1').props.accessibilityState.selected,
    field().props.value,
    numbers(),
  ]).toEqual([true, '', [2]]);
});

test('a supplied name is refused, and the error is gone when the sheet is next opened', async () => {
  const error = () => screen.queryByText('Another view has this name.');
  await press('Save view');
  await fill('Name', 'my turn');
  await press('Save');
  expect(error()).toBeTruthy();
  await press('Cancel');
  await press('Save view');
  expect([error(), screen.getByLabelText('Name').props.value]).toEqual([
    null,
    '',
  ]);
});

test('an edit must be a good query, reaches the open list, and can be restored', async () => {
  await tap(tab('myTurn'));
  await press('Edit My turn');
  await fill('Query', 'lable:bug');
  await press('Save');
  expect(screen.getByText(/^“lable:” is not a filter key/)).toBeTruthy();
  await fill('Query', 'label:bug');
  await press('Save');
  expect(numbers()).toEqual([1, 3]);
  await press('Restore the supplied views');
  expect(numbers()).toEqual([2, 3]);
});

test('deleting the open view opens All', async () => {
  await tap(tab('waiting'));
  await press('Edit Waiting');
  await press('Delete');
  expect(numbers()).toEqual([1, 2, 3, 4]);
});

test('a view can alert, unless it searches stored text, where it still has a count', async () => {
  const alerts = () =>
    screen.getByRole('switch', { name: 'Alert when an item enters' });
  await press('Save view');
  await fill('Name', 'Cookies');
  await tap(alerts());
  await press('Save');
  await press('Edit Cookies');
  expect(alerts()).toBeChecked();
  await fill('Query', 'cookie in:body');
  expect(alerts()).toBeDisabled();
  await press('Save');
  expect(tab('1')).toHaveTextContent('Cookies1');
  expect(screen.queryByText(/· Alerts$/)).toBeNull();
});
