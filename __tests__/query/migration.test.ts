import { leftByRelease1 } from '../store/format1/upgrade';

const layout = { field: 'title', ascending: true, grouping: 'repo' };
const view = (id, query, rest) => ({
  id,
  name: '',
  query,
  layout: null,
  ...rest,
});
const [all, myTurn] = [view('all', ''), view('myTurn', 'is:my-turn')];
const own = view('1', 'repo:app crash', { name: 'Crashes', layout });
const list = (viewId, query, viewLayout = null) => ({
  query,
  viewId,
  layout,
  viewLayout,
  collapsed: ['section:others'],
});

async function upgrade(settings) {
  const { h } = await leftByRelease1('inUse');
  h.storage.values.set('settings', JSON.stringify(settings));
  await h.tracker.open();
  return h.tracker.snapshot().settings;
}

test('the user’s views, their order and deletions stay, and Waiting follows My turn', async () => {
  const { savedViews } = await upgrade({ savedViews: [own, myTurn, all] });
  expect(savedViews).toMatchObject([
    own,
    { id: 'myTurn', layout: { field: 'waiting', grouping: 'reason' } },
    { id: 'waiting', query: 'is:waiting' },
    all,
  ]);
});

test('a My turn that was deleted or replaced stays so', async () => {
  const deleted = await upgrade({ savedViews: [all] });
  expect(deleted.savedViews.map(({ id }) => id)).toEqual(['all', 'waiting']);
  const replaced = { ...own, id: 'myTurn' };
  expect((await upgrade({ savedViews: [replaced] })).savedViews[0]).toEqual(
    replaced,
  );
});

test('a supplied view’s text leaves the field, though no view was ever stored', async () => {
  const { issueList } = await upgrade({
    issueList: list('unread', 'is:unread '),
  });
  expect(issueList).toEqual(list('unread', ''));
});

test.each([
  [list('1', 'repo:app crash ', layout), list('1', '')],
  [list('myTurn', 'is:my-turn login'), list('myTurn', 'login ')],
  [list('all', 'Login  bug'), list('all', 'Login  bug')],
  [list('myTurn', 'login'), list('all', 'login')],
  [
    list('1', 'repo:app crash repo:web'),
    list('all', 'repo:app crash repo:web'),
  ],
  [list('1', 'repo:app crash in:body'), list('all', 'repo:app crash in:body')],
  [list('unread', 'is:unread '), list('all', 'is:unread ')],
])('list %# shows the same items', async (before, after) => {
  const { prList } = await upgrade({
    savedViews: [all, myTurn, own],
    prList: before,
  });
  expect(prList).toEqual(after);
});
