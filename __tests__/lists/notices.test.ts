import { parseHost } from '../../src/core/github/hosts';
import {
  messageOf,
  noticesOf,
} from '../../src/features/lists/notices/noticesOf';
import { createHarness, DAY, HOUR } from '../support/harness';
import { makeItem } from '../support/makeItem';

const now = Date.UTC(2027, 0, 6, 12);
const { server, repo } = makeItem();
const failing = kind => ({ lastError: { kind, since: now - 2 * HOUR } });

const shown = sources =>
  noticesOf(sources).map(notice => ({ ...notice, message: messageOf(notice) }));

const notices = (status, sources = {}) =>
  shown({
    servers: [server],
    statuses: {
      [server.id]: {
        lastSyncAt: now - 3 * HOUR,
        lastError: null,
        pausedUntil: null,
        watchListGap: null,
        ...status,
      },
    },
    repositories: [],
    repoProblems: [],
    now,
    online: true,
    ...sources,
  });

test('a healthy server has nothing to say', () => {
  expect(notices({})).toEqual([]);
});

test('only the failing server is named, with the age of its data or of its problem', () => {
  const servers = [{ ...server, id: 'other', label: 'Healthy' }, server];
  expect(notices(failing('timeout'), { servers })).toMatchObject([
    {
      title: 'Cannot reach server',
      message: 'github.com (me) · Last synced 3 hours ago',
      fixes: ['retry'],
    },
  ]);
  expect(notices({ ...failing('moved'), lastSyncAt: null })).toMatchObject([
    { message: 'github.com (me) · Started 2 hours ago' },
  ]);
});

test('two accounts on one host are told apart', () => {
  const expired = { ...server, tokenRejected: true };
  const servers = [expired, { ...expired, id: 'other', login: 'ada' }];
  expect(
    notices({ lastSyncAt: null }, { servers }).map(({ message }) => message),
  ).toEqual(['github.com (me)', 'github.com (ada)']);
});

test.each([
  ['notGitHub', 'github.com', 'retry'],
  ['notGitHub', 'git.acme.test', 'retry'],
  ['moved', 'github.com', 'retry'],
  ['moved', 'git.acme.test', 'server'],
  ['serverError', 'git.acme.test', 'retry'],
])('%s on %s leads to %s', (kind, host, fix) => {
  const servers = [{ ...server, ...parseHost(host) }];
  expect(notices(failing(kind), { servers })).toMatchObject([{ fixes: [fix] }]);
});

test('offline, only what a connection would not mend is said', () => {
  expect(notices(failing('unreachable'), { online: false })).toEqual([]);
  expect(
    notices(
      {},
      { online: false, servers: [{ ...server, tokenRejected: true }] },
    ),
  ).toMatchObject([{ fixes: ['token'] }]);
});

test('a server that does not sync comes before another’s failing search', () => {
  const servers = [server, { ...server, id: 'other' }];
  const statuses = {
    [server.id]: { searchProblem: { kind: 'serverError', since: now } },
    other: failing('timeout'),
  };
  expect(notices({}, { servers, statuses }).map(({ title }) => title)).toEqual([
    'Cannot reach server',
    'Cannot search for your items',
  ]);
});

test('a pause is shown until it ends', () => {
  expect(notices({ pausedUntil: now + 1000 })[0].title).toMatch(/paused until/);
  expect(notices({ pausedUntil: now - 1000 })).toEqual([]);
});

test('the four gaps in a watch list have four messages, each with a way on', () => {
  const all = ['empty', 'refused', 'missingScope', 'sso'].flatMap(
    watchListGap => notices({ watchListGap }),
  );
  expect(new Set(all.map(({ message }) => message)).size).toBe(4);
  expect(all.map(({ fixes }) => fixes)).toEqual([
    ['repositories'],
    ['tokenSettings', 'repositories'],
    ['token'],
    ['tokenSettings', 'checkAgain'],
  ]);
});

test('an empty watch list is no news to someone who adds repositories by name', () => {
  expect(notices({ watchListGap: 'empty' }, { repositories: [repo] })).toEqual(
    [],
  );
});

test('repositories that fail alike share a notice', () => {
  const repoProblems = ['sso', 'sso', 'sso', 'sso', 'sso', 'tooLarge'].map(
    (kind, index) => ({
      repo: { ...repo, fullName: `acme/r${index}` },
      problem: { kind, since: now - (index + 1) * HOUR },
    }),
  );
  expect(notices({}, { repoProblems }).map(({ message }) => message)).toEqual([
    'github.com (me) · acme/r0, acme/r1, acme/r2 +2 · Started 5 hours ago',
    'github.com (me) · acme/r5 · Started 6 hours ago',
  ]);
});

test('a disabled server’s old problem is not shown, but having none enabled is', () => {
  expect(
    notices(failing('timeout'), { servers: [{ ...server, enabled: false }] }),
  ).toMatchObject([{ fixes: ['servers'] }]);
});

describe('after a sync', () => {
  let h, app;
  beforeEach(() => {
    h = createHarness();
    app = h.github.addRepo('acme/app', { private: true });
    app.openPull({ by: 'me' });
    app.openIssue();
  });
  const current = () =>
    shown({ ...h.tracker.snapshot(), now: h.clock.now(), online: true });

  test('someone who watches nothing gets no notice', async () => {
    app.watched = false;
    await h.connect();
    expect([h.items().length, current()]).toEqual([1, []]);
  });

  test('a failing search shows its server, reason and age until it works', async () => {
    h.github.failAlways(502, { operation: 'Search' });
    await h.connect();
    h.clock.advance(2 * HOUR);
    await h.sync();
    expect(current()).toMatchObject([
      {
        title: 'Cannot search for your items',
        message: expect.stringContaining(
          'github.com (me) · The server had an error · Started 2 hours ago',
        ),
        fixes: ['retry'],
      },
    ]);

    h.github.clearFaults();
    await h.sync();
    expect(current()).toEqual([]);
  });

  test('unreadable teams keep one notice, so that it stays dismissed', async () => {
    h.github.addToken('ghp_fake', { teams: false });
    await h.connect();
    const first = current();
    expect(first).toMatchObject([
      { title: 'Cannot read your teams', dismissible: true },
    ]);
    h.clock.advance(2 * DAY);
    await h.sync();
    expect(current()).toEqual(first);

    h.github.addToken('ghp_fake', {});
    await h.sync({ watchList: true });
    expect(current()).toEqual([]);
  });

  test.each([
    [
      /IP allow list/,
      'retry',
      on => (h.github.ipAllowLists = on ? ['acme'] : []),
    ],
    [
      /Issues permission/,
      'tokenSettings',
      on => h.github.addToken('ghp_fake', { scopes: null, issues: !on }),
    ],
  ])(
    '%s leads to %s, and goes at the next refresh once mended',
    async (title, fix, refuse) => {
      refuse(true);
      await h.connect();
      expect(current()).toMatchObject([
        { title: expect.stringMatching(title), fixes: [fix, 'repositories'] },
      ]);

      refuse(false);
      await h.sync();
      expect([h.items().length, current()]).toEqual([2, []]);
    },
  );
});
