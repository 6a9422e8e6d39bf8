import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { pass, press, row, showLists, speak, withFourPulls } from './showLists';

let h;
let pulls;

beforeEach(async () => {
  ({ h, pulls } = await withFourPulls());
  pulls[1].check('build', 'IN_PROGRESS');
  await h.sync();
  await showLists(h);
});

const toast = () => screen.getByTestId('toast');
const each = field => pulls.map(pull => h.item(pull)[field]);

test('a screen reader has every action, and each becomes its opposite', async () => {
  const names = () =>
    row(1).props.accessibilityActions.map(({ label }) => label);
  const rest = ['Select', 'Copy link', 'Share', 'Open on the web'];
  expect(names()).toEqual([
    'Done',
    'Mark read',
    'Mute',
    'Snooze',
    'Star',
    ...rest,
  ]);
  for (const action of ['done', 'mute', 'star']) await speak(1, action);
  expect(names()).toEqual([
    'Not done',
    'Mark unread',
    'Unmute',
    'Snooze',
    'Unstar',
    ...rest,
  ]);
});

test.each([
  ['done', 'Done', 'done', true],
  ['read', 'Marked read', 'unreadCount', 0],
  ['mute', 'Muted', 'muted', true],
  ['star', 'Starred', 'starred', true],
])(
  '%s names its item, and can be undone',
  async (action, said, field, value) => {
    const before = each(field);
    await speak(1, action);
    expect(toast()).toHaveTextContent(`${said}: app #1Undo`);
    expect(each(field)).toEqual(before.with(0, value));
    await press('Undo');
    expect(each(field)).toEqual(before);
  },
);

test('a row’s link can be copied, shared and opened', async () => {
  const url = 'https://github.com/acme/app/pull/1';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  for (const action of ['copy', 'share', 'web']) await speak(1, action);
  expect(Clipboard.setString.mock.calls).toEqual([[url]]);
  expect(share).toHaveBeenCalledWith({ title: 'Change 1', url });
  expect(open).toHaveBeenCalledWith(url);
});

test('a snooze until CI finishes is offered only while CI runs', async () => {
  await speak(1, 'snooze');
  expect(screen.queryByText('Until CI finishes')).toBeNull();
  await press('Until someone replies');
  await speak(2, 'snooze');
  await press('Until CI finishes');
  expect(each('snoozedUntil')).toEqual(['reply', 'ci', null, null]);
  expect(row(2)).toHaveTextContent(/Snoozed until CI finishes/);
});

test.each([
  [['Done'], 'done', true],
  [['Mark read'], 'unreadCount', 0],
  [['Mute'], 'muted', true],
  [['Snooze', 'Until someone replies'], 'snoozedUntil', 'reply'],
])('%j on several rows has one Undo', async (buttons, field, value) => {
  const before = each(field);
  await speak(1, 'select');
  for (const number of [2, 3, 2]) await press(row(number));
  expect(screen.getByText('2 selected')).toBeTruthy();
  expect(row(3)).toBeChecked();

  for (const name of buttons) await press(name);
  await pass();
  expect(each(field)).toEqual(before.with(0, value).with(2, value));
  expect(toast()).toHaveTextContent(/: 2 items/);
  expect(screen.queryByText(/selected/)).toBeNull();
  await press('Undo');
  expect(each(field)).toEqual(before);
});

test('Select all takes what the filter matches', async () => {
  await fireEvent.changeText(screen.getByLabelText('Filter'), '-#4');
  await pass();
  await speak(1, 'select');
  await press('Select all');
  await press('Done');
  expect(each('done')).toEqual([true, true, true, false]);
});

test('an action that cannot be saved says so, and offers no Undo', async () => {
  h.storage.full = true;
  await speak(1, 'read');
  expect(toast()).toHaveTextContent(/^Could not save/);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(screen.getAllByTestId('unread-count')).toHaveLength(4);
});

test('a toast can be closed, and its action stands', async () => {
  await speak(1, 'mute');
  await press(screen.getByLabelText('Close message'));
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(h.item(pulls[0]).muted).toBe(true);
});
