import { DAY, HOUR } from '../support/harness';
import { quietForAnHour, scene } from './scene';

test('news for the item on screen is silent, and sounds again once it is left', async () => {
  const { h, mine, keys, history } = await scene();
  const [key] = keys(mine);
  mine.comment('ana', 'Not yet synced, @me');
  const leave = h.tracker.putOnScreen(key);
  await h.tracker.items.refresh(key);
  leave();
  await h.sync();
  expect([h.notifier.posts, await history()]).toEqual([
    [],
    ['mention onScreen'],
  ]);
  mine.comment('bo', 'Later');
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment bo']);
});

describe.each([
  [
    'CI fails, then a push',
    'mine',
    pull => pull.check('build', 'FAILURE'),
    pull => pull.push(),
  ],
  [
    'a request is withdrawn',
    'theirs',
    pull => pull.requestReview('me', 'ana'),
    pull => pull.removeReviewRequest('me', 'ana'),
  ],
  [
    'an assignment is withdrawn',
    'theirs',
    pull => pull.assign('me', 'ana'),
    pull => pull.unassign('me', 'ana'),
  ],
  [
    'a conflict is resolved',
    'mine',
    pull => pull.conflict(true),
    pull => pull.conflict(false),
  ],
])('when %s', (_, whose, happen, undo) => {
  test('the notification is withdrawn', async () => {
    const { h, tray, [whose]: pull } = await scene();
    happen(pull);
    await h.sync();
    expect(tray()).toEqual([pull.number]);
    undo(pull);
    await h.sync();
    expect([tray(), h.heard().length]).toEqual([[], 1]);
  });

  test('the digest is reworded without sound', async () => {
    const { h, words, [whose]: pull } = await scene();
    await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
    happen(pull);
    pull.comment('bo', 'Look, @me');
    await h.sync();
    h.clock.advance(HOUR);
    await h.sync();
    expect(words('digest').body).toContain('; ');
    undo(pull);
    await h.sync();
    expect(words('digest').body).toBe(`${pull.ref}: bo mentioned you`);
    expect(h.heard()).toEqual(['digest']);
  });
});

test.each([
  ['comment', ({ mine }, text) => [mine, mine.comment('ana', text)]],
  [
    'description',
    ({ repo }, body) =>
      Array(2).fill(repo.openIssue({ body, assignees: ['me'] })),
  ],
])(
  'a secret that is edited out of a %s leaves the notification',
  async (_, write) => {
    const s = await scene();
    const [item, text] = write(s, 'The key is hunter2');
    await s.h.sync();
    expect(s.words(item).body).toContain('hunter2');
    text.edit('The key is in the vault');
    await s.h.restart();
    await s.h.sync();
    expect(s.words(item).body).toMatch(/\nThe key is in the vault$/);
    expect(s.h.heard()).toHaveLength(1);
  },
);

test('a notification that has not changed costs no reading of text', async () => {
  const { h, mine } = await scene();
  mine.comment('ana', 'Hello');
  await h.sync();
  const reads = jest.spyOn(h.storage, 'getMany');
  await h.restart();
  await h.tracker.tick();
  expect(reads).toHaveBeenCalled();
  expect(reads.mock.calls.join()).not.toContain('/text/');
});

test('the most important event leads, each person is named once, and so is the failing check', async () => {
  const { h, repo, mine, words } = await scene();
  const pull = repo.openPull({
    by: 'gil',
    body: 'For @me',
    reviewers: ['me'],
    assignees: ['me'],
  });
  mine.comment('ana', 'First');
  h.clock.advance(1000);
  mine.review('bo', 'CHANGES_REQUESTED', { body: 'Needs a test' });
  ['cy', 'di'].forEach(by => mine.review(by, 'APPROVED'));
  h.clock.advance(1000);
  mine.comment('ana', 'Last');
  mine.status('build', 'FAILURE');
  await h.sync();
  expect([words(pull).body, words(mine).body]).toEqual([
    'gil mentioned you, asked you to review and assigned you\nFor @me',
    'bo requested changes; CI failed: build; cy and di approved; 2 comments from ana\nNeeds a test',
  ]);
});

test('a cancelled check is called that', async () => {
  const { h, mine, words } = await scene();
  mine.check('build', 'CANCELLED');
  await h.sync();
  expect(words(mine).body).toBe('CI cancelled: CI / build');
});

test('titles and comments read as the app shows them', async () => {
  const { h, mine, words } = await scene();
  mine.retitle('Ship it :tada:', 'me');
  mine.comment('ana', 'Wrap it in a &lt;div&gt;');
  await h.sync();
  expect(words(mine)).toMatchObject({
    title: 'Ship it 🎉',
    body: '1 comment from ana\nWrap it in a <div>',
  });
});

test('a transferred issue was moved, not opened', async () => {
  const { h, repo, words } = await scene();
  const docs = h.github.addRepo('acme/docs');
  const issue = repo.openIssue({ by: 'ana' });
  issue.comment('me', 'Wrong repository?');
  await h.sync({ watchList: true });
  const moved = issue.transfer(docs, 'bo');
  await h.sync();
  expect(words(moved).body).toBe('bo moved it here');
});

test.each([
  ['a comment, on an item that mentioned me before', (_, comment) => comment],
  ['the description, after I commented', pull => pull],
])('a mention edited into %s alerts, wakes and is my turn', async (_, pick) => {
  const { h, theirs, keys } = await scene();
  theirs.comment('other', 'Hello @me');
  const comment = theirs.comment('other', 'One more thing');
  h.clock.advance(HOUR);
  theirs.comment('me', 'Answered');
  await h.sync();
  await h.tracker.items.snooze(keys(theirs), h.clock.now() + DAY);
  pick(theirs, comment).edit('One more thing, @me');
  await h.sync();
  expect(h.heard()).toEqual(['#2: mention other']);
  expect(h.item(theirs)).toMatchObject({ snoozedUntil: null, turn: 'mention' });
});

test('my answer on the website takes the notification away', async () => {
  const { h, mine, tray } = await scene();
  ['ana', 'bo'].forEach(by => mine.comment(by, 'Why?'));
  await h.sync();
  mine.comment('me', 'Because');
  await h.sync();
  expect([h.badge(), tray(), h.heard().length]).toEqual([0, [], 1]);
});

test('the merge of my pull request, found 8 days later, stays until it is seen', async () => {
  const { h, mine, keys, tray } = await scene();
  mine.merge('ana');
  h.clock.advance(8 * DAY);
  await h.sync();
  await h.sync();
  expect([h.heard(), tray()]).toEqual([['#1: merge ana'], [1]]);
  await h.tracker.items.markRead(keys(mine));
  expect(tray()).toEqual([]);
});
