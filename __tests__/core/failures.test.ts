import { createHarness, HOUR, MINUTE } from '../support/harness';

let h, repo;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  repo = h.github.addRepo('acme/app');
});

const problems = () =>
  h.tracker
    .snapshot()
    .repoProblems.map(({ repo: { fullName }, problem }) => [
      fullName,
      problem.kind,
    ]);

test('a first sync pauses under 100 points, and resumes after a restart where it stopped', async () => {
  for (let index = 1; index < 300; index++)
    h.github.addRepo(`acme/r${index}`).openIssue();
  repo.openIssue();
  h.github.beforeRequest = () => {
    if (h.items().length >= 100) h.github.quota('graphql').remaining = 100;
  };
  await h.connect();
  const usable = h.items().length;
  expect(usable).toBeGreaterThanOrEqual(100);
  expect(usable).toBeLessThan(300);
  expect(h.status()).toMatchObject({
    pausedUntil: expect.any(Number),
    lastError: null,
  });

  h.github.beforeRequest = undefined;
  h.github.clearLog();
  await h.restart();
  expect(await h.sync()).toMatchObject({ outcome: 'rateLimited', requests: 0 });
  h.clock.advance(HOUR);
  await h.sync();
  const fetched = h.github.requests.flatMap(
    ({ variables }) => variables?.issues ?? [],
  );

  expect(h.items()).toHaveLength(300);
  expect(new Set(fetched).size).toBe(fetched.length);
  expect(h.heard()).toEqual([]);
});

test.each([403, 429])(
  '%i with Retry-After is obeyed and the token is not blamed',
  async status => {
    await h.connect();
    h.github.fail({ status, retryAfter: 60 });
    await h.tracker.sync({ trigger: 'pull' });
    h.clock.advance(MINUTE - 1);
    expect(await h.tracker.sync({ trigger: 'pull' })).toMatchObject({
      requests: 0,
    });
    h.clock.advance(1);

    expect(await h.tracker.sync({ trigger: 'pull' })).toMatchObject({
      outcome: 'done',
    });
    expect(h.tracker.snapshot().servers[0].tokenRejected).toBe(false);
  },
);

test.each(['rateLimited', 'graphqlRateLimited'])(
  '%s pauses until the reset',
  async fault => {
    repo.openPull({ by: 'me' });
    await h.connect();
    h.github.fail(fault, { operation: 'Probe' });

    expect(await h.sync()).toMatchObject({ outcome: 'rateLimited' });
    expect(await h.sync()).toMatchObject({ requests: 0 });
  },
);

test('a server without rate headers has no limit', async () => {
  h = createHarness({ rateLimits: false });
  h.github.addRepo('acme/app').openIssue();
  await h.connect();

  expect(h.items()).toHaveLength(1);
  expect(h.status()).toMatchObject({ quota: {}, pausedUntil: null });
});

test.each([
  ['offline', 'unreachable'],
  ['timeout', 'timeout'],
  ['loginPage', 'notGitHub'],
  [502, 'serverError'],
  ['cutOff', 'badReply'],
])('%s keeps the cache, and the next sync catches up', async (fault, kind) => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('other', 'Hi');
  const rule = h.github.failAlways(fault);
  await h.sync();
  expect([h.status().lastError?.kind, h.items().length]).toEqual([kind, 1]);

  rule.clear();
  await h.sync();
  expect([h.status().lastError, problems()]).toEqual([null, []]);
  expect(h.heard()).toEqual(['#1: comment other']);
});

test('a stray 401 is retried', async () => {
  await h.connect();
  h.github.fail(401);

  expect(await h.sync()).toMatchObject({ outcome: 'done' });
});

test('a batch that is too heavy is halved', async () => {
  for (let index = 0; index < 60; index++) repo.openIssue();
  h.github.failAlways(502, {
    when: ({ variables }) => variables?.issues?.length > 10,
  });
  await h.connect();

  expect(h.items()).toHaveLength(60);
  expect(problems()).toEqual([]);
});

test.each(['malform', 'forbid', 502])(
  'an item that fails with %s costs only itself, and its alert comes later',
  async as => {
    const issues = [1, 2, 3].map(() => repo.openIssue());
    await h.connect();
    issues.forEach(issue => issue.comment('other', 'Hi'));
    const { id } = issues[1];
    const rule = h.github.failAlways(as === 502 ? as : { node: id, as }, {
      when: ({ variables }) => Boolean(variables?.issues?.includes(id)),
    });
    await h.sync();
    h.clock.advance(HOUR);
    issues[0].label('bug');
    await h.sync();
    expect(h.heard().sort()).toEqual([
      '#1: comment other',
      '#3: comment other',
    ]);
    expect(problems()).toEqual([['acme/app', 'itemsUnreadable']]);

    rule.clear();
    await h.sync();
    expect(h.heard()).toEqual(['#2: comment other']);
    expect(problems()).toEqual([]);
  },
);

test.each([
  ['ssoHidden', 'sso'],
  ['blocked', expect.any(String)],
])('a repository that is %s stops no other', async (flag, kind) => {
  const issue = h.github.addRepo('acme/fine').openIssue();
  repo.openIssue();
  await h.connect();
  repo[flag] = true;
  issue.comment('other', 'Hi');
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
  expect(h.items()).toHaveLength(2);
  expect(problems()).toEqual([['acme/app', kind]]);
});

test('full storage gives a message, and nothing is skipped or repeated', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('other', 'Hi');
  h.github.beforeRequest = ({ operation }) => {
    if (operation === 'Items') h.storage.full = true;
  };
  await h.sync();
  expect(h.status().lastError.kind).toBe('storage');
  await expect(
    h.tracker.items.setMuted([h.item(issue).key], true),
  ).rejects.toMatchObject({ kind: 'storage' });
  expect(h.item(issue)).toMatchObject({ muted: false, unreadCount: 0 });

  h.github.beforeRequest = undefined;
  h.storage.full = false;
  await h.sync();
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment other']);
});

test('a locked keychain sends nothing and blames no token', async () => {
  await h.connect();
  h.secrets.locked = true;

  expect(await h.sync()).toMatchObject({ outcome: 'keychain', requests: 0 });
  h.secrets.locked = false;
  expect(await h.sync()).toMatchObject({ outcome: 'done' });
});

test('one sync runs at a time, and a pull during it gets one run more', async () => {
  await h.connect();
  const runs = ['interval', 'focus', 'pull', 'pull'].map(trigger =>
    h.tracker.sync({ trigger }),
  );
  expect(h.tracker.snapshot().syncing).toBe(true);

  expect(new Set(await Promise.all(runs)).size).toBe(2);
  expect(h.tracker.snapshot().syncing).toBe(false);
  expect((await h.tracker.recentRuns()).map(({ trigger }) => trigger)).toEqual([
    'pull',
    'interval',
    'change',
  ]);
});

test('a huge repository does not keep a small one waiting', async () => {
  for (let index = 0; index < 350; index++) repo.openIssue();
  const small = h.github.addRepo('acme/small').openIssue();
  let whenSmallCame;
  h.tracker.subscribe(() => {
    if (h.item(small)) whenSmallCame ??= h.items().length;
  });
  await h.connect();

  expect(whenSmallCame).toBeLessThanOrEqual(101);
  expect(h.items()).toHaveLength(351);
});

test('items that always time out do not stop the others', async () => {
  const issues = Array.from({ length: 60 }, () => repo.openIssue());
  const slow = [issues[59].id, issues[30].id];
  h.github.failAlways('timeout', {
    when: ({ variables }) => slow.some(id => variables?.issues?.includes(id)),
  });
  await h.connect();

  expect(await h.sync()).toMatchObject({ outcome: 'done' });
  expect(h.items()).toHaveLength(58);
});

test('a probe that lags hides no comment', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await h.sync();
  const stale = h.github.requests.find(
    ({ operation }) => operation === 'Probe',
  );
  issue.comment('other', 'Hi');
  h.github.fail(
    { reply: { status: 200, headers: {}, body: stale.responseBody } },
    { operation: 'Probe' },
  );
  await h.sync();
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
});
