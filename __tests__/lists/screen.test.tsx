import { fireEvent, screen } from '@testing-library/react-native';
import { rowFacts } from '../../src/shared/item/rowFacts';
import { MINUTE } from '../support/harness';
import {
  pass,
  press,
  pullToRefresh,
  row,
  showLists,
  speak,
  withFourPulls,
} from './showLists';

// A row works out its facts each time that it is drawn.
jest.mock('../../src/shared/item/rowFacts', () => {
  const actual = jest.requireActual('../../src/shared/item/rowFacts');
  return { ...actual, rowFacts: jest.fn(actual.rowFacts) };
});
const takeDrawn = () =>
  rowFacts.mock.calls.splice(0).map(([item]) => item.row.number);
const find = id => screen.queryByTestId(id, { includeHiddenElements: true });

let h;
let repo;
let pulls;

beforeEach(async () => {
  ({ h, repo, pulls } = await withFourPulls());
});

test('marking one item read draws one row again', async () => {
  await showLists(h);
  takeDrawn();
  await speak(2, 'read');
  expect(screen.getAllByTestId('unread-count')).toHaveLength(3);
  expect(takeDrawn()).toEqual([2]);
});

test('neither a filter that keeps every row nor a passing minute draws any again', async () => {
  await showLists(h);
  takeDrawn();
  await fireEvent.changeText(screen.getByLabelText('Filter'), 'change');
  h.clock.advance(10 * MINUTE);
  await pass(MINUTE);
  expect(row(1)).toHaveTextContent(/other commented · 12 min/);
  expect(takeDrawn()).toEqual([]);
});

test('pulling the list syncs, and draws only what changed', async () => {
  await showLists(h);
  takeDrawn();
  await pullToRefresh(h);
  expect(takeDrawn()).toEqual([]);

  pulls[0].comment('other', 'Again');
  await pullToRefresh(h);
  expect(takeDrawn()).toEqual([1]);
  expect(find('tab-badge:pr')).toHaveTextContent('5');
  expect(find('item-list').props.refreshControl.props.refreshing).toBe(false);
});

test('a new assignment has a dot until it is read, and its tab has one until it is done', async () => {
  await showLists(h);
  expect(find('tab-turn:pr')).toBeNull();
  repo.openPull({ assignees: ['me'] });
  await pullToRefresh(h);
  expect(row(5)).toContainElement(find('unseen-dot'));

  await press(screen.getByLabelText('Mark list read'));
  expect(find('unseen-dot')).toBeNull();
  expect(find('tab-turn:pr')).not.toBeNull();
  expect(find('tab-turn:issue')).toBeNull();
  await speak(5, 'done');
  expect(find('tab-turn:pr')).toBeNull();
});

test('a header’s tick clears a group that is only unseen', async () => {
  await showLists(h);
  repo.openPull({ reviewers: ['me'] });
  await pullToRefresh(h);
  await press(screen.getByLabelText('Mark Mentioned read'));
  expect(find('unseen-dot')).toBeNull();
  expect(screen.queryByLabelText('Mark Mentioned read')).toBeNull();
});

test('in Unread, scrolled, a row that a sync has just changed goes when it is read, and Undo brings it back', async () => {
  await showLists(h);
  await press(find('view:unread'));
  await fireEvent.scroll(find('item-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 20 } },
  });
  pulls[2].comment('other', 'Again');
  pulls[3].comment('other', 'Again');
  await pullToRefresh(h);
  expect(screen.getByText('Show updates')).toBeTruthy();

  await speak(3, 'read');
  expect(find('row:acme/app#3')).toBeNull();
  await press('Undo');
  expect(find('row:acme/app#3')).not.toBeNull();
});

test('the rows on screen are reported for the CI poll and for the next start', async () => {
  const visible = jest.spyOn(h.tracker, 'setVisible');
  const first = jest.spyOn(h.tracker, 'rememberFirstRows');
  await showLists(h);
  const keys = pulls.map(pull => h.item(pull).key);
  expect(visible).toHaveBeenLastCalledWith(keys);
  expect(first).toHaveBeenLastCalledWith(keys);
});

test('while only the first rows are loaded, no sum is shown', async () => {
  const partial = { ...h.tracker.snapshot(), phase: 'firstRows' };
  jest.spyOn(h.tracker, 'snapshot').mockReturnValue(partial);
  await showLists(h);
  expect(row(1)).toBeTruthy();
  expect(screen.getByTestId('section:mine')).toHaveTextContent('Mine');
  expect(find('tab-badge:pr')).toBeNull();
});
