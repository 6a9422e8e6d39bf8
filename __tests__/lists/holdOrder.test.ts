import { holdOrder } from '../../src/features/lists/holdOrder';
import { makeItem } from '../support/makeItem';

const [a, b, c] = ['a', 'b', 'c'].map(id =>
  makeItem({ row: { id }, unreadCount: 1 }),
);
const synced = (item, patch = {}) => ({
  ...item,
  row: { ...item.row },
  ...patch,
});
const entriesOf = list =>
  list.map(part =>
    typeof part === 'string'
      ? { type: 'header', key: part }
      : { type: 'item', key: part.key, item: part },
  );

/** `unlisted` are items that still exist but that the filter leaves out. */
function shown(held, latest, { unlisted = [], touching = false } = {}) {
  const find = key => [...latest, ...unlisted].find(item => item.key === key);
  const entries = holdOrder({
    held: entriesOf(held),
    latest: entriesOf(latest),
    actedOn: new Set(),
    find,
    touching,
  });
  return entries ? entries.map(entry => entry.item ?? entry.key) : latest;
}

test('a row that a sync moves stays, with its new content', () => {
  const newer = synced(c, { unreadCount: 2 });
  expect(shown([a, b, c], [newer, a, b])).toEqual([a, b, newer]);
});

test('new rows and new groups wait', () => {
  expect(shown(['others', b], ['mine', a, 'others', c, b])).toEqual([
    'others',
    b,
  ]);
});

test('a group that a sync empties keeps its header above its row', () => {
  const merged = synced(a, { section: 'merged' });
  expect(
    shown(['mine', a, 'others', b], ['merged', merged, 'others', b]),
  ).toEqual(['mine', merged, 'others', b]);
});

test('a row that a sync takes out of the filter stays', () => {
  const green = { ...a, ci: 'success' };
  expect(shown([a, b], [b], { unlisted: [green] })).toEqual([green, b]);
});

test('a row that the user takes out of the filter goes, with its header if it was the last', () => {
  const read = { ...a, unreadCount: 0 };
  expect(
    shown(['mine', a, 'others', b], ['others', c, b], { unlisted: [read] }),
  ).toEqual(['others', b]);
});

test('a deleted row goes, but not from under a finger', () => {
  expect(shown([a, b], [b], { touching: true })).toEqual([a, b]);
  expect(shown([a, b], [b])).toEqual([b]);
});

test('a snooze moves its row at once; a mention that ends one waits', () => {
  const snoozed = { ...a, snoozedUntil: 1 };
  expect(shown([a, b], [b, snoozed])).toEqual([b, snoozed]);
  const woken = synced(a);
  expect(shown([b, snoozed], [woken, b])).toEqual([b, woken]);
});

test('when no held row is left, the latest list shows', () => {
  expect(shown([a], [b, c])).toEqual([b, c]);
});
