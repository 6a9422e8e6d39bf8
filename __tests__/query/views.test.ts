import { isAllowed, withDefaults } from '../../src/core/model/settings';
import { LONGEST_QUERY } from '../../src/core/model/settings/views';
import {
  ALL_VIEW,
  currentView,
  Finder,
  layoutOf,
  missingViews,
  newViewId,
  placeView,
  putView,
  removeView,
  withLayout,
  withView,
} from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { LAYOUT, scopeOf } from './lists';

const { prList: start, savedViews: supplied } = withDefaults({});
const bugs = {
  id: '1',
  name: 'Bugs',
  query: 'label:bug is:unread',
  layout: LAYOUT,
};
const views = putView(supplied, bugs);
const ids = some => some.map(({ id }) => id);

test.each([
  ['', 'all', 'all', false],
  ['crash', 'all', 'all', true],
  ['IS:unread', 'all', 'unread', false],
  ['is:unread crash', 'all', 'unread', true],
  ['is:unread is:my-turn', 'unread', 'unread', true],
  ['is:unread label:bug', 'unread', '1', true],
  ['', 'myTurn', 'all', false],
  ['', 'deleted', 'all', false],
])('"%s" after choosing %s underlines %s', (query, viewId, id, edited) => {
  expect(currentView(views, { ...start, query, viewId })).toMatchObject({
    view: { id },
    edited,
  });
});

test('a view that differs only by its layout can be chosen', () => {
  const sorted = { ...bugs, id: '2', query: '' };
  expect(currentView([...views, sorted], withView(start, sorted))).toEqual({
    view: sorted,
    edited: false,
  });
});

test('a view brings its own layout, and the tab gets its own back', () => {
  const own = { ...start.layout, field: 'title' };
  const inView = withView(withLayout(start, own), bugs);
  expect(layoutOf(inView)).toEqual(LAYOUT);
  const changed = withLayout(inView, { ...LAYOUT, field: 'ci' });
  expect(currentView(views, changed).edited).toBe(true);
  expect(layoutOf(withView(changed, ALL_VIEW))).toEqual(own);
});

test('views are replaced, moved, removed and restored', () => {
  expect(putView(views, { ...bugs, name: 'Faults' })[3].name).toBe('Faults');
  expect(ids(placeView(views, bugs, 1))).toEqual([
    'all',
    '1',
    'myTurn',
    'unread',
  ]);
  expect(ids(missingViews(removeView(views, 'unread')))).toEqual(['unread']);
  expect(ids(views)).not.toContain(newViewId(views));
});

test('a view counts unread comments as the badge does', () => {
  const items = [
    { unreadCount: 1, turn: 'review' },
    { unreadCount: 2 },
    { unreadCount: 4, muted: true },
    { unreadCount: 8, snoozedUntil: 1 },
  ].map(makeItem);
  expect(new Finder().countUnread(scopeOf(items), supplied).counts).toEqual([
    3, 1, 3,
  ]);
});

test('a query past the limit is not stored', () => {
  const sized = length => ({ ...start, query: 'a'.repeat(length) });
  expect(isAllowed('prList', sized(LONGEST_QUERY))).toBe(true);
  expect(isAllowed('prList', sized(LONGEST_QUERY + 1))).toBe(false);
});
