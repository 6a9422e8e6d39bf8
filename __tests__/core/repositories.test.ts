import { createHarness, DAY } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app', { private: true });
});

const names = () =>
  h.tracker.snapshot().repositories.map(({ fullName }) => fullName);
const refresh = () => h.sync({ watchList: true });

test('a watch list whose second page times out removes nothing', async () => {
  for (let index = 0; index < 120; index++)
    h.github.addRepo(`acme/r${index}`).openIssue();
  await h.connect();
  h.github.fail('timeout', { when: ({ url }) => url.includes('page=2') });

  expect(await refresh()).toMatchObject({ outcome: 'timeout' });
  expect(names()).toHaveLength(121);
  await refresh();
  expect([h.items().length, h.heard()]).toEqual([120, []]);
});

test('the hundred-and-first watched repository is found', async () => {
  for (let index = 1; index < 100; index++) h.github.addRepo(`acme/r${index}`);
  await h.connect();
  h.github.addRepo('acme/z');
  await refresh();

  expect(names()).toHaveLength(101);
});

test.each([
  ['empty', () => (repo.watched = false)],
  [
    'refused',
    () => h.github.addToken('ghp_fake', { scopes: null, watchList: false }),
  ],
  ['missingScope', () => h.github.addToken('ghp_fake', { scopes: [] })],
  ['sso', () => (repo.ssoHidden = true)],
])('a watch list that is short names the cause: %s', async (gap, arrange) => {
  arrange();
  await h.tracker.updateSettings({ syncInvolved: false });
  await h.connect();

  expect(h.status()).toMatchObject({ watchListGap: gap, lastError: null });
});

test('an archived repository is synced once and never polled', async () => {
  for (let index = 0; index < 9; index++) repo.openPull({ by: 'me' });
  repo.archived = true;
  await h.connect();

  expect([h.items().length, h.repo('acme/app').isArchived]).toEqual([9, true]);
  h.github.clearLog();
  await h.sync();
  expect(h.github.requests).toMatchObject([
    { operation: 'Search', variables: { polled: [] } },
  ]);
});

test('a renamed private repository keeps syncing', async () => {
  const issue = repo.openIssue();
  await h.connect();
  repo.rename('acme/renamed');
  issue.comment('other', 'Hi');
  await h.sync();
  expect(h.item(issue)).toMatchObject({
    unreadCount: 1,
    repo: { missing: null },
  });

  h.clock.advance(DAY);
  await h.sync();
  expect(names()).toEqual(['acme/renamed']);
});

test('a missing repository keeps its rows until the user removes it', async () => {
  repo.openIssue();
  await h.connect();
  repo.delete();
  await refresh();
  expect(h.items()).toMatchObject([{ repo: { missing: 'ask' } }]);

  await h.tracker.repos.keepMissing([h.repo('acme/app')]);
  await h.sync();
  expect(h.items()).toMatchObject([{ repo: { missing: 'keep' } }]);
  await h.tracker.repos.remove([h.repo('acme/app')]);
  await h.restart();
  expect([names(), h.items()]).toEqual([[], []]);
});

test.each([
  [
    'hidden',
    shown =>
      h.tracker.repos.setVisibility(
        [h.repo('acme/app')],
        'issue',
        shown ? 'all' : 'hidden',
      ),
  ],
  ['unwatched', shown => (repo.watched = shown)],
])(
  'a repository that was %s returns silently with its mutes and counts',
  async (_, show) => {
    const [muted, plain] = [repo.openIssue(), repo.openIssue()];
    await h.connect();
    await h.tracker.items.setMuted([h.item(muted).key], true);
    await show(false);
    await refresh();
    plain.comment('other', 'While away');
    muted.close('other');
    h.clock.advance(30 * DAY);
    await refresh();
    expect(h.items()).toEqual([]);
    expect(
      [...h.storage.values.keys()].filter(key => key.includes('/text/')),
    ).toEqual([]);

    await show(true);
    await refresh();
    expect(h.items().map(item => [item.muted, item.unreadCount])).toEqual([
      [true, 0],
      [false, 1],
    ]);
    expect(h.heard()).toEqual([]);
  },
);

test('with auto-add off, a newly watched repository starts hidden', async () => {
  await h.connect();
  await h.tracker.updateSettings({ autoAddRepos: false });
  h.github.addRepo('acme/new').openIssue();
  await refresh();

  expect(h.repo('acme/new').visibility).toEqual({
    pr: 'hidden',
    issue: 'hidden',
  });
  expect(h.items()).toEqual([]);
});

test('a repository added by address stays though it is not watched', async () => {
  h.github.addRepo('else/where', { watched: false }).openIssue();
  const { id } = await h.connect();
  await h.tracker.repos.add(id, ' https://github.com/else/where/issues/1 ');
  await refresh();

  expect(h.items()).toMatchObject([
    { repo: { fullName: 'else/where', origin: 'added' } },
  ]);
  await expect(h.tracker.repos.add(id, 'else/nothing')).rejects.toMatchObject({
    kind: 'notFound',
  });
  await expect(h.tracker.repos.add(id, 'nonsense')).rejects.toMatchObject({
    kind: 'badRepositoryName',
  });
});

test('an added repository syncs again once it is no longer archived', async () => {
  const added = h.github.addRepo('else/where', {
    watched: false,
    archived: true,
  });
  await h.tracker.repos.add((await h.connect()).id, 'else/where');
  await h.sync();
  added.archived = false;
  added.openIssue();
  await refresh();

  expect(h.items()).toHaveLength(1);
});
