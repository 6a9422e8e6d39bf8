import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativeKeys } from '../../src/platform/specs/NativeKeys';
import { SHORTCUTS } from '../../src/shared/keys';
import { createHarness } from '../support/harness';
import {
  expectChosen,
  expectOpen,
  hold,
  PHONE,
  press,
  showRequests,
  TABLET,
  until,
} from './workspace';

let mockHarness;
jest.mock('../../src/app/services/tracker', () => ({
  get tracker() {
    return mockHarness.tracker;
  },
}));

async function start(width, settings?) {
  mockHarness = createHarness();
  const pulls = await showRequests(mockHarness, width, settings);
  return number => mockHarness.item(pulls[number - 1]);
}

const tap = name =>
  fireEvent.press(
    within(screen.getByTestId('item-detail')).getByRole('button', { name }),
  );

test('no key has two jobs, and an iPad is given a title for each that it can list', async () => {
  const all = Object.values(SHORTCUTS).flatMap(({ keys }) => keys);
  expect(new Set(all).size).toBe(all.length);

  await start(TABLET);
  const [given] = NativeKeys.setKeys.mock.lastCall;
  expect(given).toContainEqual({ key: 'e', title: 'Done' });
  expect(given).toContainEqual({ key: 'g', title: '' });
  expect(given.filter(({ title }) => title).map(({ key }) => key)).toEqual(
    Object.values(SHORTCUTS)
      .map(({ keys }) => keys[0])
      .filter(key => !key.includes(' ')),
  );
});

test('with shortcuts off, only Escape is taken from the system', async () => {
  await start(TABLET, { keyboardShortcuts: false });
  expect(NativeKeys.setKeys.mock.lastCall[0]).toMatchObject([
    { key: 'escape' },
  ]);
});

test('the keys mark, star, open and refresh', async () => {
  const item = await start(TABLET);
  await press('n');
  await expectOpen(1);
  await until(() => expect(item(1).unreadCount).toBe(0));
  await press('shift+u');
  await until(() => expect(item(1).unreadCount).toBe(1));
  await press('shift+i', 'shift+s');
  await until(() =>
    expect(item(1)).toMatchObject({ unreadCount: 0, starred: true }),
  );
  await hold('shift+s');

  await press('shift+o');
  await until(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://github.com/acme/app/pull/1',
    ),
  );
  expect(item(1).starred).toBe(true);

  mockHarness.github.items[2].comment('bo', 'One more');
  await press('r');
  await until(() => expect(item(3).unreadCount).toBe(2));
});

test('the keys change tab and view, and show a folded list first', async () => {
  await start(TABLET);
  await press('f');
  await until(() => screen.getByRole('button', { name: 'Show the list' }));
  await press('g', 'i', 'j');
  await expectOpen(4);
  expect(screen.getByRole('button', { name: 'Hide the list' })).toBeTruthy();
  await press('t', 'v', 'v', 'shift+v', 'j');
  await expectOpen(1);
  expect(screen.getByTestId('view:myTurn')).toBeSelected();
});

test('in one pane the keys move along the rows, and read none until it is opened', async () => {
  const item = await start(PHONE);
  await press('j', 'j', 'e');
  await expectChosen(3);
  await until(() => expect(item(2).done).toBe(true));
  expect(item(1).unreadCount).toBe(1);
  expect(screen.queryByTestId('item-detail')).toBeNull();

  await press('k', 'k', 'enter');
  await expectOpen(1);
  await press('m');
  await expectOpen(3);
  await press('escape');
  await expectChosen(3);
  expect(screen.queryByTestId('item-detail')).toBeNull();

  await press('t', 'e', 'j');
  await expectChosen(4);
  expect(item(3).done).toBe(false);
});

test('Escape closes a sheet and leaves the item; a snooze chosen there goes on', async () => {
  const item = await start(TABLET);
  await press('j', 'shift+b');
  await until(() => screen.getByText('1 week'));
  await press('e', 'escape');
  await until(() => expect(screen.queryByText('1 week')).toBeNull());
  await expectOpen(1);

  await press('shift+b');
  await fireEvent.press(await until(() => screen.getByText('1 week')));
  await expectOpen(2);
  await until(() =>
    expect(item(1)).toMatchObject({ section: 'snoozed', done: false }),
  );
});

test.each([
  ['auto', TABLET, 2],
  ['auto', PHONE, 1],
  ['always', PHONE, 2],
  ['never', TABLET, 1],
])(
  'going on is %s: at %i the Done button leaves item %i open, and Undo returns',
  async (goToNext, width, open) => {
    const item = await start(width, { goToNext });
    await press('o');
    await expectOpen(1);
    await tap('Done');
    const undo = await until(() => screen.getByText('Undo'));
    await expectOpen(open);
    await fireEvent.press(undo);
    await until(() => expect(item(1).done).toBe(false));
    await expectOpen(1);
  },
);

test('with nothing open, the pane counts each reason and leads to its oldest item', async () => {
  await start(TABLET);
  const summary = within(screen.getByTestId('turn-summary'));
  expect(summary.getByText('4 items need you')).toBeTruthy();
  expect(summary.getByText('3 unread comments')).toBeTruthy();
  expect(summary.getByText(/^Oldest: acme\/app#1/)).toBeTruthy();
  await fireEvent.press(summary.getByText('Assigned to you'));
  await expectOpen(4);
  await expectChosen(4);
  expect(screen.getByTestId('view:myTurn')).toBeSelected();
});
