import { noticesOf } from '../../src/features/lists/notices/noticesOf';
import { makeItem } from '../support/makeItem';

const now = Date.UTC(2027, 0, 6, 12);
const HOUR = 3_600_000;
const { server, repo } = makeItem();
const failing = kind => ({ lastError: { kind, since: now - 2 * HOUR } });

const notices = (status, sources = {}) =>
  noticesOf({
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
      message: 'github.com · Last synced 3 hours ago',
      fix: 'retry',
    },
  ]);
  expect(notices({ ...failing('moved'), lastSyncAt: null })).toMatchObject([
    { message: 'github.com · Started 2 hours ago', fix: 'server' },
  ]);
});

test('offline, only what a connection would not mend is said', () => {
  expect(notices(failing('unreachable'), { online: false })).toEqual([]);
  expect(
    notices(
      {},
      { online: false, servers: [{ ...server, tokenRejected: true }] },
    ),
  ).toMatchObject([{ fix: 'token' }]);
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
  expect(all.map(({ fix }) => fix)).toEqual([
    'repositories',
    'repositories',
    'token',
    'watchList',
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
    'acme/r0, acme/r1, acme/r2 +2 · Started 5 hours ago',
    'acme/r5 · Started 6 hours ago',
  ]);
});

test('a disabled server’s old problem is not shown, but having none enabled is', () => {
  expect(
    notices(failing('timeout'), { servers: [{ ...server, enabled: false }] }),
  ).toMatchObject([{ fix: 'servers' }]);
});
