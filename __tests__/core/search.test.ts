import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

let h, lib;
beforeEach(() => {
  h = createHarness();
  lib = h.github.addRepo('oss/lib', { watched: false });
});

const numbers = () => h.items().map(({ row }) => row.number);
const show = visibility =>
  h.tracker.repos.setVisibility([h.repo('oss/lib')], 'pr', visibility);

test('someone who watches nothing follows their pull request from CI to retention, and nothing else', async () => {
  const mine = lib.openPull({ by: 'me' }).check('build', 'IN_PROGRESS');
  const theirs = lib.openPull();
  await h.connect();
  expect([numbers(), h.status().watchListGap]).toEqual([[1], null]);
  expect(h.repo('oss/lib').origin).toBe('found');

  const heard = [];
  for (const act of [
    () => mine.comment('ana', 'Nice'),
    () => mine.check('build', 'SUCCESS'),
    () => mine.merge('ana'),
  ]) {
    act();
    await h.sync();
    heard.push(...h.heard());
    await h.tracker.items.markRead([h.item(mine).key]);
  }
  expect(heard).toEqual([
    '#1: comment ana',
    '#1: status success',
    '#1: merge ana',
  ]);
  expect(JSON.stringify(h.github.requests)).not.toContain(theirs.id);

  h.clock.advance(8 * DAY);
  await h.sync();
  expect([numbers(), h.repo('oss/lib')]).toEqual([[], undefined]);
});

test('my items are listed before the watch list is asked for', async () => {
  lib.openPull({ by: 'me' });
  let listed;
  h.github.beforeRequest = ({ url }) => {
    if (url.includes('/subscriptions')) listed = numbers();
  };
  await h.connect();

  expect(listed).toEqual([1]);
});

test('of an item that turns up later, only what happened since the previous sync is news', async () => {
  const issue = lib.openIssue();
  await h.connect();
  issue.comment('ana', 'Before');
  await h.sync();
  issue.comment('bo', 'Context');
  h.clock.advance(MINUTE);
  issue.comment('bo', 'Ask @me');
  await h.sync();

  expect(h.item(issue)).toMatchObject({ unreadCount: 2, turn: 'mention' });
  expect(h.heard()).toEqual(['#1: comment bo, comment bo, mention bo']);
});

test('a repository that search found can be set to All, and hidden', async () => {
  const [mine] = [lib.openPull({ by: 'me' }), lib.openPull()];
  await h.connect();
  const listed = [];
  for (const visibility of ['all', 'mine', 'hidden', 'mine']) {
    await show(visibility);
    if (visibility === 'hidden') mine.comment();
    await h.sync();
    listed.push(numbers());
  }

  expect(listed).toEqual([[1, 2], [1], [], [1]]);
  expect([h.item(mine).unreadCount, h.heard()]).toEqual([1, []]);
});

test('with the option off nothing is searched, and switching it on is silent', async () => {
  await h.tracker.updateSettings({ syncInvolved: false });
  await h.connect();
  lib.openIssue({ assignees: ['me'] });
  await h.sync();
  expect(h.github.requests.map(one => one.operation)).not.toContain('Search');

  await h.tracker.updateSettings({ syncInvolved: true });
  await h.sync();
  expect([numbers(), h.heard()]).toEqual([[1], []]);
});

test('a longer retention time brings my older closed items at once', async () => {
  h.github.ago(20 * DAY, () => lib.openIssue({ by: 'me' }).close());
  lib.openIssue({ by: 'me' });
  await h.connect();
  await h.tracker.updateSettings({ retentionDays: 30 });
  await h.sync();

  expect([numbers(), h.heard()]).toEqual([[1, 2], []]);
});

test('my CI is polled even while search is refused', async () => {
  const pull = lib.openPull({ by: 'me' });
  await h.connect();
  await h.sync();
  h.github.searchRefused = true;
  pull.check('build', 'FAILURE');
  await h.sync();

  expect(h.heard()).toEqual(['#1: status failure']);
});

describe('an index that lags', () => {
  test('delays no alert on an item that is known', async () => {
    const issue = lib.openIssue({ by: 'me' });
    await h.connect();
    h.clock.advance(3 * HOUR);
    lib.openIssue({ by: 'me' });
    await h.sync();
    await h.sync();
    h.github.searchLag = 30 * MINUTE;
    issue.comment();
    await h.sync();

    expect(h.heard()).toEqual(['#1: comment other']);
  });

  test.each([30 * MINUTE, 5 * HOUR])('by %i ms loses no mention', async lag => {
    const [mine, issue] = [lib.openIssue({ by: 'me' }), lib.openIssue()];
    await h.connect();
    h.github.searchLag = lag;
    mine.label('bug');
    h.clock.advance(lag);
    issue.comment('ana', 'Ask @me');
    for (let hour = 0; hour < 25; hour++) {
      await h.sync();
      mine.comment('me');
      h.clock.advance(HOUR);
    }

    expect(h.heard()).toEqual(['#2: comment ana, mention ana']);
  });
});

test('more results than a search gives are all found', async () => {
  h.github.searchCap = 30;
  for (let age = 100; age > 0; age--)
    h.github.ago(age * DAY, () => lib.openIssue({ by: 'me' }));
  await h.connect();

  expect(h.items()).toHaveLength(100);
});

test.each([
  ['refused', () => (h.github.searchRefused = true)],
  ['serverError', () => h.github.failAlways(502, { operation: 'Search' })],
  ['timeout', () => h.github.failAlways('timeout', { operation: 'Search' })],
])(
  'while search fails as %s the rest goes on, and afterwards it catches up',
  async (kind, breakSearch) => {
    const watched = h.github.addRepo('acme/app').openIssue({ by: 'me' });
    const elsewhere = lib.openPull();
    await h.connect();
    breakSearch();
    watched.comment();
    elsewhere.requestReview('me', 'ana');
    await h.sync();
    h.clock.advance(5 * DAY);
    await h.sync();
    expect(h.heard()).toEqual(['#1: comment other']);
    expect(h.status()).toMatchObject({
      lastError: null,
      searchProblem: { kind },
    });

    h.github.searchRefused = false;
    h.github.clearFaults();
    await h.sync();
    expect(h.heard()).toEqual(['#1: reviewRequest ana']);
    expect(h.status().searchProblem).toBeUndefined();
  },
);

test.each(['dropped', 'forbidden'])(
  'hits that are %s behind single sign-on cost no row, and are found once it is authorised',
  async ssoSearchHits => {
    Object.assign(h.github, { ssoSearchHits });
    const open = h.github.addRepo('oss/open', { watched: false });
    lib.private = true;
    lib.openIssue({ by: 'me' });
    await h.connect();
    lib.ssoHidden = true;
    const assigned = lib.openIssue().assign('me');
    h.clock.advance(3 * HOUR);
    open.openIssue({ by: 'me', number: 9 });
    await h.sync();
    expect(numbers()).toEqual([1, 9]);

    lib.ssoHidden = false;
    await h.sync({ watchList: true });
    expect(h.item(assigned).turn).toBe('assigned');
  },
);

test('no search starts at 1970, which GitHub has been seen to answer with nothing', async () => {
  h.github.searchCap = 2;
  for (const days of [1, 2, 3])
    h.github.ago(days * DAY, () => lib.openPull({ by: 'me' }));
  await h.connect();
  await h.sync();

  expect(numbers()).toEqual([1, 2, 3]);
  expect(JSON.stringify(h.github.requests)).not.toContain('1970-');
});
