import { isAllowed, withDefaults } from '../../src/core/model/settings';
import { LONGEST_QUERY } from '../../src/core/model/settings/views';
import {
  ALL_VIEW,
  chosenView,
  layoutOf,
  newViewId,
  placeView,
  putView,
  removeView,
  viewsToRestore,
  wholeQuery,
  withLayout,
  withNextView,
  withView,
} from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { LAYOUT, list } from './lists';

const { prList: start, savedViews: supplied } = withDefaults({});
const bugs = {
  id: '1',
  name: 'Bugs',
  query: 'label:bug is:unread',
  layout: LAYOUT,
};
const views = putView(supplied, bugs);
const ids = some => some.map(({ id }) => id);

test('a deleted view gives way to All', () => {
  expect(chosenView(views, '1')).toBe(bugs);
  expect(chosenView(supplied, '1')).toBe(ALL_VIEW);
});

test('stepping through the views goes round', () => {
  const last = withNextView(start, views, -1);
  expect(last.viewId).toBe(bugs.id);
  expect(withNextView(last, views, 1).viewId).toBe('all');
});

test('a view brings its own layout, and the tab gets its own back', () => {
  const own = { ...start.layout, field: 'title' };
  const inView = withView(withLayout(start, ALL_VIEW, own), bugs.id);
  expect(layoutOf(inView, bugs)).toEqual(LAYOUT);
  const changed = withLayout(inView, bugs, { ...LAYOUT, field: 'ci' });
  expect(layoutOf(changed, bugs).field).toBe('ci');
  expect(layoutOf(withView(changed, 'all'), ALL_VIEW)).toEqual(own);
  expect(layoutOf(withView(changed, bugs.id), bugs)).toEqual(LAYOUT);
});

test('the Sort sheet wins over a sort: term, typed or saved', () => {
  const typed = { ...start, query: 'crash sort:created-asc' };
  const view = { ...bugs, query: 'sort:comments', layout: null };
  expect(layoutOf(start, view).field).toBe('comments');
  expect(layoutOf(typed, view)).toMatchObject({
    field: 'created',
    ascending: true,
  });
  const chosen = withLayout(typed, view, LAYOUT);
  expect([chosen.query, layoutOf(chosen, view)]).toEqual(['crash ', LAYOUT]);
});

test.each([
  ['is:open', 'crash', ['a/a']],
  ['repo:a,b', 'repo:b,c', ['a/b']],
  ['repo:a,b', 'repo:b repo:c', ['a/b']],
])('%s narrowed by %s is saved as the same list', (query, typed, names) => {
  const items = ['a/a', 'a/b', 'a/c'].map((fullName, at) =>
    makeItem({ repo: { fullName }, row: { title: at ? 'Other' : 'Crash' } }),
  );
  const saved = wholeQuery({ ...start, query: typed }, { ...bugs, query });
  expect(
    list(items, saved)
      .items()
      .map(item => item.repo.fullName),
  ).toEqual(names);
});

test('views are replaced, moved, removed and restored', () => {
  expect(putView(views, { ...bugs, name: 'Faults' })[4].name).toBe('Faults');
  expect(ids(placeView(views, bugs, 1))).toEqual([
    'all',
    '1',
    'myTurn',
    'waiting',
    'unread',
  ]);
  const edited = putView(views, { ...supplied[1], query: 'is:bot' });
  expect(ids(viewsToRestore(removeView(edited, 'unread')))).toEqual([
    'myTurn',
    'unread',
  ]);
  expect(
    viewsToRestore(putView(views, { ...supplied[1], alerts: true })),
  ).toEqual([]);
  expect(ids(views)).not.toContain(newViewId(views));
});

test('a query past the limit is not stored', () => {
  const sized = length => ({ ...start, query: 'a'.repeat(length) });
  expect(isAllowed('prList', sized(LONGEST_QUERY))).toBe(true);
  expect(isAllowed('prList', sized(LONGEST_QUERY + 1))).toBe(false);
});
