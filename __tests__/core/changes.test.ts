import { createHarness, DAY } from '../support/harness';

let h, repo;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  repo = h.github.addRepo('acme/app');
});

const onlyMine = () =>
  h.tracker.repos.setVisibility([h.repo('acme/app')], 'pr', 'mine');

test.each([
  ['a new item', () => repo.openIssue(), '#2: newItem other'],
  ['a merge', pull => pull.merge('other'), '#1: merge other'],
  ['a close', pull => pull.close('other'), '#1: close other'],
  ['a reopening', pull => pull.close('me').reopen('other'), '#1: reopen other'],
  ['an assignment', pull => pull.assign('me', 'other'), '#1: assignment other'],
  [
    'an approval',
    pull => pull.review('other', 'APPROVED'),
    '#1: approval other, readyToMerge',
  ],
  [
    'requested changes',
    pull => pull.review('other', 'CHANGES_REQUESTED'),
    '#1: changesRequested other',
  ],
  ['my own merge', pull => pull.merge('me')],
  ['my own assignment', pull => pull.assign('me', 'me')],
  ['my own new item', () => repo.openIssue({ by: 'me' })],
  ['an assignment of someone else', pull => pull.assign('third', 'other')],
  [
    'an assignment taken back',
    pull => pull.assign('me', 'other').unassign('me'),
  ],
  ['a label', pull => pull.label('bug')],
])('%s is announced at most once', async (_, act, alert = null) => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  act(pull);
  await h.sync();
  await h.restart();
  await h.sync();

  expect(h.heard()).toEqual(alert ? [alert] : []);
});

test('a mention that is edited into a body alerts once', async () => {
  const issue = repo.openIssue({ body: 'Help' });
  await h.connect();
  issue.edit('Help, @me');
  await h.sync();
  await h.sync();

  expect(h.heard()).toEqual(['#1: mention other']);
});

test('an open item that is missing from one answer stays open, with no alert', async () => {
  const issue = repo.openIssue({ by: 'me' });
  await h.connect();
  h.github.fail({ node: issue.id, as: 'omit' });
  h.clock.advance(DAY);
  await h.sync();
  expect(h.item(issue).row.state).toBe('open');
  await h.sync();

  expect(h.item(issue).row.state).toBe('open');
  expect(h.heard()).toEqual([]);
});

test('a comment on an item that a listing leaves out comes with the next sync', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await h.sync();
  issue.comment('other', 'Hi');
  h.github.fail({ node: issue.id, as: 'omit' }, { operation: 'List' });
  await h.sync();
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
});

test('"Mine & participated" keeps my merged pull request and no stranger’s', async () => {
  const [mine, theirs] = [repo.openPull({ by: 'me' }), repo.openPull()];
  await h.connect();
  await onlyMine();
  [mine, theirs].forEach(pull => pull.merge('other'));
  await h.sync();

  expect(h.items().map(({ row, section }) => [row.number, section])).toEqual([
    [1, 'merged'],
  ]);
  expect(h.heard()).toEqual(['#1: merge other']);
});

test('a review request lists the item, clears when I approve and alerts when repeated', async () => {
  const pull = repo.openPull();
  await h.connect();
  await onlyMine();
  const story = [];
  for (const act of [
    () => pull.requestReview('me', 'other'),
    () => pull.review('me', 'APPROVED'),
    () => pull.requestReview('me', 'other'),
  ]) {
    act();
    await h.sync();
    story.push([h.item(pull).turn, h.heard().length]);
  }

  expect(story).toEqual([
    ['review', 1],
    [null, 0],
    ['review', 1],
  ]);
});

test('an item that jumps to the front between two pages loses no alert', async () => {
  const issues = Array.from({ length: 30 }, () => repo.openIssue());
  await h.connect();
  await h.tracker.items.setMuted(
    issues.slice(1).map(issue => h.item(issue).key),
    true,
  );
  for (const issue of issues) {
    h.clock.advance(600_000);
    issue.comment('other', 'Hi');
  }
  h.github.beforeRequest = ({ operation, variables }) => {
    if (operation === 'List' && variables.after) issues[0].label('bug');
  };
  await h.sync();
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
});

test('a daily look finds deleted and moved items and changed labels', async () => {
  const elsewhere = h.github.addRepo('acme/other', { watched: false });
  const [kept, deleted, moved] = [1, 2, 3].map(() =>
    repo.openIssue({ labels: ['bug', 'old'] }),
  );
  await h.connect();
  await h.sync();
  deleted.delete();
  moved.transfer(elsewhere);
  repo.label('bug', { name: 'defect', color: '112233' });
  repo.deleteLabel('old');
  h.clock.advance(DAY);
  await h.sync();

  expect(h.items()).toHaveLength(1);
  expect(h.item(kept).labels).toMatchObject([
    { name: 'defect', color: '112233' },
  ]);
  expect(
    [...h.storage.values.keys()].filter(key => key.includes(deleted.id)),
  ).toEqual([]);
  expect(h.heard()).toEqual([]);
});

test('opening an item finds that it is gone, but not when its repository is', async () => {
  const lost = h.github.addRepo('acme/lost');
  const [deleted, orphan] = [repo.openIssue(), lost.openIssue()];
  await h.connect();
  const keys = [deleted, orphan].map(item => h.item(item).key);
  deleted.delete();
  lost.delete();

  expect(await h.tracker.items.refresh(keys[0])).toBe('gone');
  await expect(h.tracker.items.refresh(keys[1])).rejects.toMatchObject({
    kind: 'notFound',
  });
  expect(h.items().map(({ key }) => key)).toEqual([keys[1]]);
});

test('a long thread is read whole once, and then only from its end', async () => {
  const issue = repo.openIssue();
  for (let index = 0; index < 250; index++)
    issue.comment('other', `${index} ${'长'.repeat(5000)}`);
  await h.connect();
  issue.comment('other', 'Last');
  h.github.clearLog();
  await h.sync();
  const { comments } = await h.tracker.items.conversation(h.item(issue).key);

  expect(comments.map(({ body }) => body)).toEqual(
    issue.replies.map(({ body }) => body),
  );
  expect(h.github.requests.map(({ operation }) => operation)).not.toContain(
    'OlderComments',
  );
  expect(h.item(issue).unreadCount).toBe(1);
});

test('a comment hidden in the second of a sync alerts, though another item changes later', async () => {
  const [first, second] = [repo.openIssue(), repo.openIssue()];
  await h.connect();
  first.label('bug');
  await h.tracker.sync({ trigger: 'pull' });
  first.comment('other', 'Hi');
  h.clock.advance(600_000);
  second.label('bug');
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
});
