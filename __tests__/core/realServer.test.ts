/** How GitHub is reported to behave, where that differs from a server that answers everything at once. */
import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app', { private: true });
});

const slowDown = () => (h.github.slow = h.clock.advance);
const inBackground = () =>
  h.sync({ trigger: 'background', deadline: h.clock.now() + MINUTE + 25_000 });
const cutOff = () => h.github.requests.filter(request => request.cutOff).length;
const problems = () =>
  h.tracker
    .snapshot()
    .repoProblems.map(each => [each.repo.fullName, each.problem.kind]);

describe('with 500 repositories on a slow server', () => {
  let issues;
  beforeEach(async () => {
    issues = Array.from({ length: 500 }, (_, index) =>
      h.github.ago(DAY + index * HOUR, () => {
        const each = h.github.addRepo(`acme/r${index}`);
        each.openPull().check('build', 'IN_PROGRESS');
        return each.openIssue();
      }),
    );
    slowDown();
    await h.hearEverything();
    await h.connect();
    h.github.clearLog();
  });

  test('a mention alerts in the first background run', async () => {
    issues[499].comment('other', 'Hi @me');
    await inBackground();

    expect(h.heard()).toEqual(['#2: comment other, mention other']);
  });

  test('runs that end early get round to every repository, and none is cut off', async () => {
    issues[0].comment('first', 'Hi');
    issues[499].comment('last', 'Hi');
    for (let run = 0; run < 3; run++) await inBackground();

    expect(h.heard().sort()).toEqual(['#2: comment first', '#2: comment last']);
    expect(cutOff()).toBe(0);
  });
});

test('a first sync that only ever gets background runs ends', async () => {
  for (let count = 0; count < 600; count++)
    h.github.ago(DAY + count * HOUR, () => repo.openPull());
  h.github.fail('offline', { operation: 'Search' });
  await h.connect();
  slowDown();
  const outcomes = [];
  while (outcomes.at(-1) !== 'done' && outcomes.length < 10)
    outcomes.push((await inBackground()).outcome);

  expect([outcomes[0], outcomes.at(-1)]).toEqual(['stopped', 'done']);
  expect([h.items().length, h.heard()]).toEqual([600, []]);
});

test('a batch size that failed is remembered across restarts, for a day', async () => {
  const pulls = Array.from({ length: 60 }, () => repo.openPull());
  h.github.maxPullsById = 7;
  await h.connect();
  await h.sync();
  expect(h.items()).toHaveLength(60);
  const changeAll = async () => {
    pulls.forEach(pull => pull.comment());
    h.github.clearLog();
    await h.restart();
    await h.sync();
    return h.github.requests.length;
  };

  let requests;
  for (const count of [1, 2, 3]) {
    requests = await changeAll();
    expect([cutOff(), h.badge()]).toEqual([0, 60 * count]);
  }
  h.github.maxPullsById = Infinity;
  h.clock.advance(DAY);
  await changeAll();
  expect(await changeAll()).toBeLessThan(requests / 3);
});

test('one item that always fails leaves the batch size alone', async () => {
  const issues = Array.from({ length: 60 }, () => repo.openIssue());
  const rule = h.github.failAlways(502, {
    when: ({ variables }) =>
      Boolean(variables?.issues?.includes(issues[30].id)),
  });
  await h.connect();
  rule.clear();
  h.github.clearLog();
  await h.sync();

  const fetches = h.github.requests.filter(one => one.operation === 'Items');
  expect(fetches.map(({ variables }) => variables.issues.length)).toEqual([
    59, 1,
  ]);
});

test.each([true, false])(
  'timelines that are cut short lose no alert, and repeat none; watched: %s',
  async watched => {
    repo.watched = watched;
    const [asked, assigned] = h.github.ago(9 * DAY, () => [
      repo.openPull(),
      repo.openIssue(),
    ]);
    await h.connect();
    h.github.maxTimelines = 0;
    asked.requestReview('me', 'ana');
    assigned.assign('me', 'ana');
    await h.sync();
    expect(h.heard().sort()).toEqual(['#1: reviewRequest', '#2: assignment']);

    h.github.maxTimelines = Infinity;
    await h.sync();
    expect(h.heard()).toEqual([]);
    expect(h.item(asked)).toMatchObject({
      unseen: true,
      lastEvent: { actor: 'ana' },
    });
  },
);

test('a secondary limit that comes as HTTP 200 stops all requests until it ends', async () => {
  await h.connect();
  h.github.fail({ status: 200, retryAfter: 60 });
  const syncNow = () => h.tracker.sync({ trigger: 'pull' });

  expect(await syncNow()).toMatchObject({
    outcome: 'rateLimited',
    requests: 1,
  });
  expect(await syncNow()).toMatchObject({ requests: 0 });
  h.clock.advance(MINUTE);
  expect(await syncNow()).toMatchObject({ outcome: 'done' });
});

test('a low REST quota pauses only REST calls', async () => {
  const issue = repo.openIssue({ by: 'me' });
  await h.connect();
  h.github.quota('core').remaining = 50;
  await h.sync({ watchList: true });
  issue.comment('other', 'Hi');
  h.github.addRepo('acme/new');
  h.github.clearLog();

  expect(await h.sync({ watchList: true })).toMatchObject({ outcome: 'done' });
  expect(h.heard()).toEqual(['#1: comment other']);
  expect(h.github.requests.filter(one => !one.operation)).toEqual([]);
  h.clock.advance(HOUR);
  await h.sync({ watchList: true });
  expect(h.repo('acme/new')).toBeDefined();
});

describe('"CI passed"', () => {
  test.each([
    ['all checks were skipped', pull => pull.check('build', 'SKIPPED')],
    ['only a CLA has reported', pull => pull.status('license/cla', 'SUCCESS')],
    [
      'a workflow is yet to start',
      pull => pull.status('preview', 'SUCCESS').queueWorkflow('CI'),
    ],
    [
      'a conflict keeps workflows from starting',
      pull => pull.status('preview', 'SUCCESS').conflict(),
    ],
  ])('waits while %s', async (_, arrange) => {
    const pull = repo.openPull({ by: 'me' });
    await h.connect();
    arrange(pull);
    await h.sync();
    expect(h.heard().join()).not.toMatch('status');

    pull.conflict(false).check('test', 'SUCCESS', { workflow: 'CI' });
    await h.sync();
    expect(h.heard()).toEqual(['#1: status success']);
  });

  test('does not wait for an app that never starts, and is not repeated after a conflict', async () => {
    const pull = repo.openPull({ by: 'me' });
    await h.connect();
    pull.idleApp('pages').check('test', 'SUCCESS');
    const heard = [];
    for (const conflicting of [false, true, false]) {
      pull.conflict(conflicting);
      await h.sync();
      await h.tracker.items.refresh(h.item(pull).key);
      heard.push(...h.heard());
      await h.tracker.items.markRead([h.item(pull).key]);
    }

    expect(heard).toEqual(['#1: status success', '#1: conflict']);
  });
});

describe('only the part that fails is missing, with its reason', () => {
  test('for a token that may not read issues', async () => {
    h.github.addToken('github_pat_1', { scopes: null, issues: false });
    const pull = repo.openPull({ by: 'me' });
    repo.openPull();
    repo.openIssue({ by: 'me' });
    await h.connect({ token: 'github_pat_1' });
    pull.comment('other', 'Hi');
    h.clock.advance(DAY);

    expect(await h.sync()).toMatchObject({ outcome: 'done' });
    expect([h.items().length, h.heard()]).toEqual([2, ['#1: comment other']]);
    expect(problems()).toEqual([['acme/app', 'issuesRefused']]);
  });

  test('when one repository gets a whole query refused', async () => {
    const issue = h.github.addRepo('acme/fine').openIssue();
    await h.connect();
    h.github.failAlways('forbidden', {
      when: ({ variables }) => Boolean(variables?.prRepos?.includes(repo.id)),
    });
    issue.comment();
    await h.sync();

    expect([h.badge(), problems()]).toEqual([1, [['acme/app', 'refused']]]);
  });

  test('behind an IP allow list', async () => {
    repo.openPull({ by: 'me' });
    const issue = h.github.addRepo('oss/lib').openIssue();
    await h.connect();
    h.github.ipAllowLists = ['acme'];
    issue.comment();
    await h.sync();
    expect([h.items().length, h.badge()]).toEqual([2, 1]);
    expect(problems()).toEqual([['acme/app', 'ipAllowList']]);

    h.github.ipAllowLists = [];
    await h.sync();
    expect(problems()).toEqual([]);
  });
});

test('a review without a time of submission counts from its publication', async () => {
  h.github.nullSubmittedAt = true;
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  pull.review('other', 'COMMENTED', { body: 'Nearly', inline: ['Here'] });
  await h.sync();

  expect([h.item(pull).unreadCount, problems()]).toEqual([2, []]);
});

test('two forms of a repository’s id name one repository', async () => {
  h.github.legacyRestIds = true;
  repo.openPull({ by: 'me' });
  const later = h.github.addRepo('acme/lib').openIssue();
  await h.connect();
  later.comment('other', 'Hi @me');
  h.clock.advance(DAY);
  await h.sync();

  expect(h.tracker.snapshot().repositories).toMatchObject([
    { fullName: 'acme/app', origin: 'watched' },
    { fullName: 'acme/lib', origin: 'watched' },
  ]);
  expect([h.items().length, h.badge(), problems()]).toEqual([2, 1, []]);
});
