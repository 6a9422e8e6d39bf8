import { createHarness } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

const checksOf = async pull =>
  (await h.tracker.items.conversation(h.item(pull).key)).checks?.map(
    ({ context, state }) => [context, state],
  );

test('a failed check run is red and listed, and no checks give no dot', async () => {
  const failed = repo.openPull().check('build', 'FAILURE', { workflow: 'CI' });
  const bare = repo.openPull();
  await h.connect();

  expect([failed, bare].map(pull => h.item(pull).ci)).toEqual([
    'failure',
    null,
  ]);
  expect(await checksOf(failed)).toEqual([['CI / build', 'failure']]);
});

test.each([
  [
    [
      ['a', 'SUCCESS'],
      ['b', 'IN_PROGRESS'],
    ],
    'pending',
  ],
  [
    [
      ['a', 'SUCCESS'],
      ['b', 'SKIPPED'],
      ['c', 'NEUTRAL'],
    ],
    'success',
  ],
  [
    [
      ['a', 'IN_PROGRESS'],
      ['b', 'FAILURE'],
    ],
    'failure',
  ],
  [
    [
      ['a', 'FAILURE'],
      ['a', 'SUCCESS'],
    ],
    'success',
  ],
  [
    [
      ['a', 'FAILURE'],
      ['a', 'QUEUED'],
    ],
    'pending',
  ],
  [
    [
      ['a', 'SUCCESS'],
      ['a', 'CANCELLED'],
    ],
    'failure',
  ],
])('checks %j are %s', async (runs, state) => {
  const pull = repo.openPull();
  runs.forEach(run => pull.check(...run));
  await h.connect();

  expect(h.item(pull).ci).toBe(state);
});

test('commit statuses and check runs make one result, past a hundred checks too', async () => {
  const pull = repo.openPull().status('legacy', 'ERROR');
  for (let job = 0; job < 120; job++) pull.check(`job ${job}`, 'SUCCESS');
  await h.connect();

  expect(h.item(pull).ci).toBe('failure');
  expect(await checksOf(pull)).toHaveLength(121);
});

test('CI that fails without an update gives one alert', async () => {
  const pull = repo.openPull({ by: 'me' }).check('build', 'IN_PROGRESS');
  await h.connect();
  await h.sync();
  pull.check('build', 'FAILURE');
  await h.sync();
  await h.sync();

  expect(h.item(pull)).toMatchObject({
    ci: 'failure',
    unread: [{ type: 'status' }],
  });
  expect(h.heard()).toEqual(['#1: status failure']);

  await h.tracker.items.markRead([h.item(pull).key]);
  expect(h.item(pull).unread).toEqual([]);
});

test('a new commit or a new pull request that fails between two syncs alerts', async () => {
  const pull = repo.openPull({ by: 'me' }).check('build', 'FAILURE');
  await h.connect();
  pull.push();
  pull.check('build', 'FAILURE');
  repo.openPull({ by: 'me' }).check('build', 'FAILURE');
  await h.sync();

  expect(h.heard().sort()).toEqual([
    '#1: status failure',
    '#2: status failure',
  ]);
});

test('pull requests of others are polled in turn, those on screen first', async () => {
  const pulls = Array.from({ length: 250 }, () => {
    h.clock.advance(300_000);
    return repo.openPull().check('build', 'SUCCESS');
  });
  await h.connect();
  await h.sync();
  pulls.forEach(pull => pull.check('deploy', 'IN_PROGRESS'));
  const pending = () => h.items().filter(({ ci }) => ci === 'pending');

  h.tracker.setVisible([h.item(pulls[0]).key]);
  await h.sync();
  expect(pending()).toHaveLength(100);
  expect(h.item(pulls[0]).ci).toBe('pending');
  await h.sync();
  await h.sync();
  expect(pending()).toHaveLength(250);
});

test.each(['rollupRefused', 'runsRefused'])(
  'a token with checks %s syncs items and shows no dot',
  async checks => {
    h.github.addToken('github_pat_1', { scopes: null, checks });
    const pull = repo.openPull({ by: 'me' }).check('build', 'SUCCESS');
    await h.connect({ token: 'github_pat_1' });
    await h.sync();

    expect(h.item(pull)).toMatchObject({
      ci: null,
      row: { pull: { ci: { denied: true } } },
    });
    expect(h.status()).toMatchObject({ lastError: null, watchListGap: null });
  },
);

test('a token that may not read checks still follows commit statuses', async () => {
  h.github.addToken('github_pat_1', { scopes: null, checks: 'runsRefused' });
  const pull = repo.openPull({ by: 'me' }).idleApp('pages');
  await h.connect({ token: 'github_pat_1' });
  pull.status('jenkins', 'FAILURE');
  await h.sync();

  expect(h.heard()).toEqual(['#1: status failure']);
});

test('a job that fails on push is not replaced by its run on the pull request', async () => {
  const pull = repo
    .openPull()
    .check('build', 'FAILURE', { event: 'push' })
    .check('build', 'SUCCESS');
  await h.connect();

  expect(h.item(pull).ci).toBe('failure');
});
