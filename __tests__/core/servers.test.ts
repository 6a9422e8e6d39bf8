import { GITHUB_COM, parseHost } from '../../src/core/github/hosts';
import { createHarness, HOUR } from '../support/harness';

const COMPANY = 'git.acme.test';

let h, issue;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  issue = h.github.addRepo('acme/app').openIssue();
});

const add = token =>
  h.tracker.servers.add({ bases: GITHUB_COM, token, label: '', enabled: true });
const edit = (server, changes, options) =>
  h.tracker.servers.update(
    server.id,
    { bases: server, label: server.label, enabled: true, ...changes },
    options,
  );

async function connectBoth() {
  const company = h.addWorld(COMPANY, { token: 'ghp_company' });
  const twin = company.addRepo('acme/app').openIssue();
  const servers = [
    await h.connect(),
    await h.connect({ host: COMPANY, token: 'ghp_company' }),
  ];
  return { company, twin, servers };
}

test.each([
  [401, 'tokenRejected'],
  ['offline', 'unreachable'],
  ['loginPage', 'notGitHub'],
  [404, 'notGitHub'],
])('%s at Connect saves nothing', async (fault, kind) => {
  h.github.fail(fault);

  await expect(add('ghp_fake')).rejects.toMatchObject({ kind });
  expect([h.tracker.snapshot().servers, h.secrets.values.size]).toEqual([
    [],
    0,
  ]);
});

test('the same account cannot be added twice', async () => {
  h.github.addToken('ghp_second');
  await h.connect();

  await expect(add('ghp_second')).rejects.toMatchObject({
    kind: 'duplicateAccount',
  });
  expect(h.secrets.values.size).toBe(1);
});

test('GHE.com is reached at its own API host', async () => {
  h.addWorld('api.acme.ghe.com').addRepo('acme/inner').openIssue();
  await h.connect({ host: 'acme.ghe.com' });

  expect(h.items().map(({ repo }) => repo.fullName)).toEqual(['acme/inner']);
});

test('an alert does not wait for a server that hangs', async () => {
  const { company, servers } = await connectBoth();
  issue.comment('other', 'Hi');
  company.fail('timeout');
  company.beforeRequest = () =>
    new Promise(resolve => (h.notifier.afterPost = resolve));
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
  expect(servers.map(server => h.status(server).lastError?.kind)).toEqual([
    undefined,
    'timeout',
  ]);
});

test('two servers with the same ids share nothing', async () => {
  const { company, twin, servers } = await connectBoth();
  await h.tracker.items.setMuted([h.item(issue, servers[0]).key], true);

  expect(twin.id).toBe(issue.id);
  expect(servers.map(server => h.item(issue, server).muted)).toEqual([
    true,
    false,
  ]);
  expect(
    [h.github, company].map(({ requests }) => [
      ...new Set(requests.map(({ token }) => token)),
    ]),
  ).toEqual([['ghp_fake'], ['ghp_company']]);
});

test('deleting a server during a sync removes its token, data, alerts and badge share', async () => {
  const { company, twin, servers } = await connectBoth();
  [issue, twin].forEach(item => item.comment('other', 'One'));
  await h.sync();
  twin.comment('other', 'Two');
  company.beforeRequest = async ({ operation }) => {
    if (operation === 'Items') await h.tracker.servers.remove(servers[1].id);
  };
  await h.sync();

  expect([h.items().length, h.notifier.badge, h.notifier.tray.size]).toEqual([
    1, 1, 1,
  ]);
  expect([...h.secrets.values.values()]).toEqual(['ghp_fake']);
  expect(JSON.stringify([...h.storage.values])).not.toContain(servers[1].id);
});

test('a disabled server neither syncs nor counts', async () => {
  const server = await h.connect();
  issue.comment('other', 'Hi');
  await h.sync();
  await edit(server, { enabled: false });

  expect(await h.sync()).toMatchObject({ requests: 0 });
  expect([h.items(), h.notifier.badge]).toEqual([[], 0]);
  await edit(server, { enabled: true });
  expect(h.notifier.badge).toBe(1);
});

test('an expired token alerts once, and a new one resumes with every choice', async () => {
  h.github.addRepo('acme/noisy').openIssue();
  const server = await h.connect();
  await h.tracker.repos.setVisibility(
    [h.repo('acme/noisy')],
    'issue',
    'hidden',
  );
  await h.tracker.items.setMuted([h.item(issue).key], true);
  h.github.revokeToken('ghp_fake');
  await h.sync();
  expect(await h.sync()).toMatchObject({
    outcome: 'tokenRejected',
    requests: 0,
  });
  expect(h.heard()).toHaveLength(1);

  h.github.addToken('ghp_new');
  await edit(server, { token: 'ghp_new' });
  expect(await h.sync()).toMatchObject({ outcome: 'done' });
  expect(h.items()).toMatchObject([{ muted: true }]);
  expect([...h.secrets.values.values()]).toEqual(['ghp_new']);
});

test('a token of another account asks, then drops the old cache', async () => {
  const server = await h.connect();
  h.github.addToken('ghp_other', { login: 'other' });

  expect(await edit(server, { token: 'ghp_other' })).toEqual({
    otherLogin: 'other',
  });
  expect([h.items().length, [...h.secrets.values.values()]]).toEqual([
    1,
    ['ghp_fake'],
  ]);
  await edit(server, { token: 'ghp_other' }, { allowOtherAccount: true });
  expect(h.items()).toEqual([]);
  await h.sync();
  expect(h.item(issue).section).toBe('mine');
});

test.each([
  ['acme/app', true],
  ['acme/unrelated', false],
])(
  'after a change of host, a mute carries over to the same id in %s: %s',
  async (name, muted) => {
    const server = await h.connect();
    await h.tracker.items.setMuted([h.item(issue).key], true);
    const twin = h.addWorld(COMPANY).addRepo(name).openIssue();
    await edit(server, { bases: parseHost(COMPANY) });
    h.github.clearLog();
    await h.sync();

    expect(twin.id).toBe(issue.id);
    expect(h.items()).toMatchObject([
      { muted, repo: { fullName: name }, server: { label: COMPANY } },
    ]);
    expect([h.github.requests, h.heard()]).toEqual([[], []]);
  },
);

test('a token without a server is wiped, and a server without its token keeps its choices', async () => {
  await h.connect();
  await h.tracker.items.snooze([h.item(issue).key], h.clock.now() + HOUR);
  h.secrets.values = new Map([['orphan', 'ghp_old']]);
  await h.restart();

  expect(h.secrets.values.size).toBe(0);
  expect(await h.sync()).toMatchObject({ outcome: 'tokenMissing' });
  expect(h.item(issue).section).toBe('snoozed');
});

test('a paging link to another origin never gets the token', async () => {
  const elsewhere = h.addWorld('elsewhere.test');
  const headers = {
    link: '<https://elsewhere.test/api/v3/user/subscriptions>; rel="next"',
  };
  h.github.fail(
    { reply: { status: 200, headers, body: '[]' } },
    { path: '/user/subscriptions' },
  );
  await h.connect();

  expect([elsewhere.requests, h.status().lastError.kind]).toEqual([
    [],
    'moved',
  ]);
});
