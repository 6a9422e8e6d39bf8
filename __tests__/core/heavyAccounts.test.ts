import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

let h, lib;
beforeEach(() => {
  h = createHarness();
  lib = h.github.addRepo('acme/lib', { watched: false });
});

const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const requestsOfIdleSync = async () => {
  await h.sync();
  await h.sync();
  return (await h.sync()).requests;
};

describe('a member of 60 teams', () => {
  let server;
  beforeEach(async () => {
    times(60, n => h.github.addTeam(`acme/t${n}`, { members: ['me'] }));
    lib.openIssue({ body: 'For @acme/t9' });
    server = await h.connect();
  });

  test('gets every team’s items in a silent first sync, and then needs two requests to search and one to poll', async () => {
    expect([h.items().length, h.heard()]).toEqual([1, []]);
    expect(await requestsOfIdleSync()).toBe(3);
  });

  test('hears a mention of any team within ten syncs', async () => {
    for (const n of [0, 30, 9]) lib.openIssue().comment('ana', `@acme/t${n}`);
    for (let sync = 0; sync < 10; sync++) await h.sync();

    expect(h.heard().sort()).toEqual(
      [2, 3, 4].map(n => expect.stringMatching(`^#${n}: .*mention ana`)),
    );
  });

  test('hears a review request at once, also with a team switched off', async () => {
    await h.tracker.servers.setTeamOn(server.id, 'acme/t0', false);
    expect(await requestsOfIdleSync()).toBe(3);
    const unwanted = lib.openPull({ reviewers: ['acme/t0'] });
    lib.openPull({ reviewers: ['acme/t9'] });
    lib.openPull({ reviewers: ['acme/t0', 'me'] });
    await h.sync();

    expect(h.heard()).toHaveLength(2);
    expect(JSON.stringify(h.github.requests)).not.toContain(unwanted.id);
  });
});

test('of 500 open items outside watched repositories, the older ones are polled in turn', async () => {
  const issues = times(500, n =>
    h.github.ago(n * 2 * HOUR, () => lib.openIssue({ by: 'me' })),
  );
  await h.connect();
  expect(await requestsOfIdleSync()).toBe(3);

  h.github.searchLag = DAY;
  [issues[0], issues[499]].forEach(issue => issue.comment('ana'));
  await h.sync();
  expect(h.item(issues[0]).unreadCount).toBe(1);
  for (let sync = 0; sync < 4; sync++) await h.sync();
  expect(h.badge()).toBe(2);
});

test('hits that single sign-on hides are not read again in every sync', async () => {
  const work = h.github.addRepo('corp/app', { ssoHidden: true });
  times(300, n =>
    h.github.ago(n * 20 * MINUTE, () => work.openPull({ by: 'me' })),
  );
  await h.connect();
  expect(await requestsOfIdleSync()).toBe(1);

  lib.openPull({ reviewers: ['me'] });
  h.clock.advance(3 * HOUR);
  times(150, () => work.openPull({ reviewers: ['me'] }));
  await h.sync();
  expect(h.heard()).toEqual([expect.stringContaining('reviewRequest')]);
});

test('a watch list of 5,000 is stored', async () => {
  await h.tracker.updateSettings({ autoAddRepos: false });
  times(5000, n => h.github.addRepo(`${'o'.repeat(39)}/${'n'.repeat(95)}${n}`));
  await h.connect();

  expect(h.status().lastError).toBeNull();
  expect(h.tracker.snapshot().repositories).toHaveLength(5000);
});
