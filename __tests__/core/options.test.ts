import { createHarness } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

const conversationOf = item => h.tracker.items.conversation(h.item(item).key);
const received = () =>
  h.github.requests
    .filter(({ operation }) => operation)
    .map(({ responseBody }) => responseBody)
    .join();

test('options that are off are not requested, and fill in silently when switched on', async () => {
  const options = value => ({
    syncComments: value,
    syncStatuses: value,
    syncLabels: value,
    syncReviews: value,
    syncLinks: value,
  });
  await h.tracker.updateSettings(options(false));
  const issue = repo.openIssue();
  const pull = repo
    .openPull({ by: 'me', labels: ['secret-label'] })
    .closes(issue);
  issue.comment('me', 'secret comment');
  await h.connect();
  pull.comment('other', 'secret reply');
  pull.review('other', 'APPROVED');
  pull.react('other', 'HEART');
  pull.check('secret-check', 'FAILURE');
  await h.sync();

  expect(received()).not.toMatch(
    /secret[ -]|HEART|APPROVED|statusCheckRollup|closingIssues/,
  );
  expect(h.item(pull)).toMatchObject({ labels: [], ci: null, unreadCount: 0 });
  expect(h.item(issue).section).toBe('participated');

  await h.tracker.updateSettings(options(true));
  await h.sync();
  await h.sync();
  expect(h.item(pull)).toMatchObject({
    labels: [{ name: 'secret-label' }],
    ci: 'failure',
    unreadCount: 1,
  });
  expect(received()).not.toMatch('HEART');
  await h.tracker.items.refresh(h.item(pull).key);
  pull.label('later');
  await h.sync();
  expect(await conversationOf(pull)).toMatchObject({
    reactions: [{ content: 'HEART', count: 1 }],
    links: [{ relation: 'closes', key: h.item(issue).key, number: 1 }],
    comments: [{ body: 'secret reply' }, { verdict: 'approved' }],
  });
  expect(h.heard()).toEqual([]);

  await h.tracker.updateSettings(options(false));
  expect(h.item(pull)).toMatchObject({ labels: [], ci: null, unreadCount: 0 });
  expect(await conversationOf(pull)).toMatchObject({
    reactions: [],
    links: [],
    comments: [],
    checks: [],
  });
});

test('CI that changed while statuses were off fills in silently', async () => {
  const pull = repo.openPull({ by: 'me' }).check('build', 'IN_PROGRESS');
  await h.connect();
  await h.tracker.updateSettings({ syncStatuses: false });
  await h.sync();
  pull.check('build', 'FAILURE');
  await h.tracker.updateSettings({ syncStatuses: true });
  await h.sync();

  expect(h.item(pull).ci).toBe('failure');
  expect(h.heard()).toEqual([]);
});

test('with comments off, a known mention is kept', async () => {
  const issue = repo.openIssue();
  issue.comment('other', 'Hello @me');
  await h.connect();
  await h.tracker.updateSettings({ syncComments: false });
  issue.retitle('Renamed');
  await h.sync();

  expect(h.item(issue)).toMatchObject({
    row: { title: 'Renamed' },
    mentioned: true,
  });
});

test.each([false, true])(
  'an issue names what closes it, with an old schema: %s',
  async oldSchema => {
    h = createHarness({ oldSchema });
    await h.tracker.updateSettings({ syncLinks: true });
    const issue = h.github.addRepo('acme/app').openIssue();
    const pull = h.github.addRepo('acme/lib').openPull().closes(issue);
    await h.connect();

    expect((await conversationOf(issue)).links).toMatchObject([
      { relation: 'closedBy', key: h.item(pull).key, repoName: 'acme/lib' },
    ]);
    expect(h.status().lastError).toBeNull();
  },
);

test('a value that a setting does not allow is refused and nothing is saved', async () => {
  await expect(
    h.tracker.updateSettings({ syncIntervalMin: 61, syncLabels: false }),
  ).rejects.toMatchObject({ kind: 'badValue' });
  expect(h.tracker.snapshot().settings).toMatchObject({
    syncIntervalMin: 15,
    syncLabels: true,
  });
});
