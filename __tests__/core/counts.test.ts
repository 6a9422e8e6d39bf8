import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

let h, repo;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  repo = h.github.addRepo('acme/app');
});

const unread = item => h.item(item).unreadCount;

test('a first sync is silent and sorts items into sections', async () => {
  const sections = {
    mine: [repo.openPull({ by: 'me' }), repo.openIssue({ assignees: ['me'] })],
    participated: [repo.openIssue(), repo.openPull()],
    mentioned: [
      repo.openIssue({ body: 'cc @ME.' }),
      repo.openPull({ reviewers: ['me'] }),
    ],
    merged: [repo.openPull({ by: 'me' })],
    closed: [repo.openIssue({ by: 'me' })],
    others: [
      repo.openIssue({ body: '`@me` and @me-too' }),
      repo.openPull({ by: null, body: '' }),
    ],
  };
  sections.participated[0].comment('me', 'Same here');
  sections.participated[1].review('me', 'APPROVED');
  sections.merged[0].merge('other');
  sections.closed[0].close('other');
  await h.connect();
  await h.sync();

  for (const [section, items] of Object.entries(sections)) {
    expect(items.map(item => h.item(item).section)).toEqual(
      items.map(() => section),
    );
  }
  expect(h.item(sections.others[1]).row.author).toBe('ghost');
  expect(h.heard()).toEqual([]);
});

test('history is read, but for recent replies on open items that involve me', async () => {
  const [mine, theirs, closed] = h.github.ago(30 * DAY, () => [
    repo.openPull({ by: 'me' }),
    repo.openIssue(),
    repo.openIssue({ by: 'me' }),
  ]);
  const silent = h.github.ago(30 * DAY, () => repo.openIssue({ by: 'me' }));
  h.github.ago(8 * DAY, () => silent.comment('other', 'too old'));
  h.github.ago(3 * DAY, () => mine.comment('other', 'answered'));
  h.github.ago(2 * DAY, () => mine.comment('me', 'answer'));
  for (const item of [mine, theirs, closed]) item.comment('other', 'waiting');
  closed.close('other');
  await h.connect();

  expect([mine, theirs, closed, silent].map(unread)).toEqual([1, 0, 0, 0]);
});

test('my own comment and approval neither count nor alert', async () => {
  const pull = repo.openPull();
  await h.connect();
  pull.comment('me', 'Mine');
  pull.review('me', 'APPROVED', { body: 'Fine' });
  pull.comment('other', 'Thanks');
  await h.sync();

  expect([unread(pull), h.badge(), h.notifier.badge]).toEqual([1, 1, 1]);
  expect(h.heard()).toEqual(['#1: comment other']);
});

test('reading offline lowers the counts with no request', async () => {
  const [a, b] = [repo.openIssue(), repo.openIssue()];
  await h.connect();
  [a, a, a, b, b].forEach(item => item.comment('other', 'Hi'));
  await h.sync();
  h.github.clearLog();
  const badges = [h.notifier.badge];

  const { key } = h.item(a);
  await h.tracker.items.markShown(
    key,
    (await h.tracker.items.conversation(key)).comments,
  );
  badges.push(h.notifier.badge);
  await h.tracker.items.markRead([h.item(b).key]);

  expect([...badges, h.notifier.badge]).toEqual([5, 2, 0]);
  expect(h.github.requests).toEqual([]);
});

test('a second comment in the same second as one that was read is unread', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('other', 'One');
  await h.tracker.sync({ trigger: 'pull' });
  await h.tracker.items.markRead([h.item(issue).key]);
  await h.tracker.sync({ trigger: 'pull' });
  issue.comment('third', 'Two');
  h.heard();
  await h.sync();

  expect(unread(issue)).toBe(1);
  expect(h.heard()).toEqual(['#1: comment third']);
});

test('a comment in the very second of the first sync is unread', async () => {
  const [a, b] = [repo.openIssue(), repo.openIssue()];
  a.comment('other', 'Before');
  const second = h.clock.now();
  await h.connect();
  h.github.at(second, () =>
    [a, b].forEach(item => item.comment('other', 'After')),
  );
  await h.sync();

  expect([a, b].map(unread)).toEqual([1, 1]);
});

test.each([-3 * DAY, 3 * DAY])(
  'a device clock that is off by %i ms changes no count',
  async skew => {
    h.clock.skew = skew;
    const issue = repo.openIssue();
    await h.connect();
    issue.comment('other', 'One');
    await h.sync();
    await h.tracker.items.markRead([h.item(issue).key]);
    issue.comment('other', 'Two');
    await h.sync();

    expect(unread(issue)).toBe(1);
  },
);

test('inline comments and review text count once the review is submitted', async () => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  const review = pull.review('other', 'PENDING', { body: 'Overall' });
  review.inline('Here', 'a.ts');
  h.clock.advance(HOUR);
  pull.comment('third', 'Meanwhile');
  await h.sync();
  expect(unread(pull)).toBe(1);
  await h.tracker.items.markRead([h.item(pull).key]);

  review.submit('COMMENTED');
  pull.review('third', 'APPROVED', { body: '' });
  await h.sync();
  const { comments } = await h.tracker.items.conversation(h.item(pull).key);

  expect(unread(pull)).toBe(2);
  expect(comments.map(({ body, verdict }) => body || verdict)).toEqual([
    'Meanwhile',
    'Overall',
    'approved',
    'Here',
  ]);
});

test('an edit makes nothing unread, and a deleted comment stops counting within a day', async () => {
  const issue = repo.openIssue();
  await h.connect();
  const read = issue.comment('other', 'Read');
  await h.sync();
  await h.tracker.items.markRead([h.item(issue).key]);
  const spam = issue.comment('other', 'Spam');
  read.edit('Read, and edited');
  await h.sync();
  await h.sync();
  expect(unread(issue)).toBe(1);

  spam.delete();
  h.clock.advance(DAY);
  await h.sync();
  expect(unread(issue)).toBe(0);
});

test('an old closed item that turns up later is not new, and only its new comment counts', async () => {
  const old = h.github.ago(60 * DAY, () => {
    const pull = repo.openPull();
    pull.comment('other', 'Long ago');
    return pull.merge('other');
  });
  await h.connect();
  expect(h.items()).toEqual([]);
  old.comment('other', 'Did this ship?');
  await h.sync();

  expect(unread(old)).toBe(1);
  expect(h.heard()).toEqual(['#1: comment other']);
});

test('undoing Mark read brings the count back, even after a sync', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('other', 'One');
  await h.sync();
  const undo = await h.tracker.items.markRead([h.item(issue).key]);
  issue.comment('other', 'Two');
  await h.sync();
  await undo();

  expect(unread(issue)).toBe(2);
});

test('what is marked read during a sync stays read', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('other', 'One');
  await h.sync();
  issue.comment('other', 'Two');
  h.github.beforeRequest = async ({ operation }) => {
    if (operation === 'Items')
      await h.tracker.items.markRead([h.item(issue).key]);
  };
  await h.sync();

  expect(unread(issue)).toBe(1);
});

test('a snooze ends by the clock or by a new mention, and nothing else', async () => {
  const [timed, woken, muted] = [1, 2, 3].map(() =>
    repo.openIssue({ by: 'me', body: '' }),
  );
  woken.comment('other', 'Old mention of @me');
  await h.connect();
  const keys = [timed, woken, muted].map(item => h.item(item).key);
  await h.tracker.items.snooze(keys, h.clock.now() + HOUR);
  await h.tracker.items.setMuted(keys.slice(2), true);
  woken.label('bug');
  await h.sync();
  await h.restart();
  expect(h.items().map(({ section }) => section)).toEqual([
    'snoozed',
    'snoozed',
    'snoozed',
  ]);
  expect(h.badge()).toBe(0);

  [woken, muted].forEach(item => item.comment('other', 'Ping @me'));
  await h.sync();
  expect(h.items().map(({ section }) => section)).toEqual([
    'snoozed',
    'mine',
    'snoozed',
  ]);
  expect(h.heard()).toEqual([expect.stringMatching(/^#2: .*mention other/)]);

  h.clock.advance(49 * MINUTE);
  await h.tracker.tick();
  expect(h.item(timed).section).toBe('mine');
  await expect(
    h.tracker.items.snooze(keys, h.clock.now() - 1),
  ).rejects.toMatchObject({ kind: 'badValue' });
});

test('closed items leave after the retention time, unless muted, or mine and unread', async () => {
  const [plain, muted, waiting] = [
    repo.openIssue(),
    repo.openIssue(),
    repo.openIssue({ by: 'me' }),
  ];
  await h.connect();
  await h.tracker.items.setMuted([h.item(muted).key], true);
  for (const item of [plain, muted, waiting]) {
    item.comment('other', 'Closing');
    item.close('other');
  }
  await h.sync();
  h.clock.advance(8 * DAY);
  await h.sync();
  const numbers = () => h.items().map(({ row }) => row.number);
  expect(numbers()).toEqual([2, 3]);

  await h.tracker.clearCache();
  await h.sync();
  expect(numbers()).toEqual([2, 3]);
  expect(unread(waiting)).toBe(1);

  await h.tracker.updateSettings({ retentionDays: 30 });
  await h.sync();
  expect(numbers()).toEqual([1, 2, 3]);
});
