import { scene } from './scene';

const viewOf = (query, alerts = true) => ({
  savedViews: [{ id: '1', name: 'Urgent', query, layout: null, alerts }],
});
const URGENT = viewOf('label:P0 repo:acme/app');

test('an item that enters a view sounds once, and is withdrawn when it leaves', async () => {
  const { h, theirs, words, tray } = await scene({ settings: URGENT });
  theirs.labelBy('ana', 'P0');
  await h.sync({ trigger: 'background' });
  expect(words(theirs).body).toBe('Now in “Urgent”');
  theirs.comment('ana', 'Still there');
  await h.restart();
  await h.sync();
  expect([h.heard(), tray()]).toEqual([['#2: view'], [2]]);
  theirs.unlabelBy('ana', 'P0');
  await h.sync();
  expect(tray()).toEqual([]);
});

test('a new item that matches sounds, unless I opened it, until it is read', async () => {
  const { h, repo, keys, tray } = await scene({ settings: URGENT });
  const issue = repo.openIssue({ labels: ['P0'] });
  repo.openIssue({ by: 'me', labels: ['P0'] });
  repo.openIssue({ labels: ['P1'] });
  await h.sync();
  expect(h.heard()).toEqual(['#3: view']);
  await h.tracker.items.markRead(keys(issue));
  expect(tray()).toEqual([]);
});

test('saving or editing a view, a first sync and Clear cache sound nothing', async () => {
  const { h, theirs } = await scene();
  theirs.label('P0', 'P1');
  await h.sync();
  for (const query of ['label:P0', 'label:none', 'label:P1']) {
    await h.tracker.updateSettings(viewOf(query));
    theirs.comment('ana', 'Hello');
    await h.sync();
  }
  h.github.addRepo('acme/new').openIssue({ labels: ['P1'] });
  await h.sync({ watchList: true });
  await h.tracker.clearCache();
  theirs.comment('ana', 'Hello');
  await h.sync();
  expect([h.items().length, h.notifier.posts]).toEqual([3, []]);
});

test.each([
  ['does not alert', viewOf('label:P0', false), pull => pull.label('P0')],
  ['has a fault', viewOf('label:P0 lable:x'), pull => pull.label('P0')],
  [
    'my own comment brings it into',
    viewOf('commenter:@me'),
    pull => pull.comment('me', 'Hello'),
  ],
])('an item is silent in a view that %s', async (_, settings, enter) => {
  const { h, theirs } = await scene({ settings });
  enter(theirs);
  await h.sync();
  expect(h.notifier.posts).toEqual([]);
});

test('mute wins over a view', async () => {
  const { h, theirs, keys, history } = await scene({ settings: URGENT });
  await h.tracker.items.setMuted(keys(theirs), true);
  theirs.label('P0');
  await h.sync();
  expect([h.notifier.posts, await history()]).toEqual([[], ['view muted']]);
});
