/** The user's choices outlive everything but the user's own say, in any order. */
import { GITHUB_COM, parseHost } from '../../src/core/github/hosts';
import { createHarness, DAY, HOUR } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

const keyOf = item => [h.item(item).key];
const syncComments = value => h.tracker.updateSettings({ syncComments: value });
const show = visibility =>
  h.tracker.repos.setVisibility([h.repo('acme/app')], 'issue', visibility);

test('an old merged pull request keeps its unread comments through Comments off and Clear cache', async () => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  pull.merge('me');
  [1, 2, 3].forEach(() => pull.comment());
  await h.sync();
  h.clock.advance(9 * DAY);
  h.heard();
  for (const step of [
    () => syncComments(false),
    () => h.tracker.clearCache(),
    () => syncComments(true),
  ]) {
    await step();
    await h.sync();
  }

  expect([h.item(pull).unreadCount, h.heard()]).toEqual([3, []]);
});

test.each(['me', 'other'])(
  'Comments on and then Clear cache announces no old comment on an item by %s',
  async by => {
    await h.hearEverything();
    await syncComments(false);
    const issue = repo.openIssue({ by });
    await h.connect();
    issue.comment();
    await h.sync();
    h.clock.advance(2 * DAY);
    await syncComments(true);
    await h.tracker.clearCache();
    await h.sync();

    expect([h.item(issue).unreadCount, h.heard()]).toEqual([1, []]);
  },
);

test('hiding a repository and showing it again keeps counts, dots, Done and stars', async () => {
  const [plain, assigned, done] = [1, 2, 3].map(() => repo.openIssue());
  await h.connect();
  [1, 2, 3, 4].forEach(() => plain.comment());
  [assigned, done].forEach(issue => issue.assign('me'));
  await h.sync();
  await h.tracker.items.setDone(keyOf(done), true);
  await h.tracker.items.setStarred(keyOf(plain), true);
  const overview = () =>
    h.items().map(one => [one.unreadCount, one.unseen, one.turn, one.starred]);
  const before = overview();
  h.heard();
  for (const visibility of ['hidden', 'all']) {
    await show(visibility);
    await h.sync();
  }

  expect([h.badge(), overview(), h.heard()]).toEqual([4, before, []]);
});

test('on a new host with other ids, choices carry over by name and history is silent', async () => {
  const company = h.addWorld('git.acme.test', { firstId: 5000 });
  const [old, moved] = [h.github, company].map(world => {
    const app = world.findRepo('acme/app') ?? world.addRepo('acme/app');
    world.addRepo('acme/noisy').openIssue();
    world.addRepo('else/where', { watched: false }).openIssue();
    return [1, 2, 3, 4].map(() => app.openIssue({ by: 'me' }));
  });
  const server = await h.connect();
  [...old, ...moved].forEach(issue => issue.comment());
  await h.tracker.repos.add(server.id, 'else/where');
  await h.tracker.repos.setVisibility(
    [h.repo('acme/noisy')],
    'issue',
    'hidden',
  );
  await h.sync();
  await h.tracker.items.setMuted(keyOf(old[0]), true);
  await h.tracker.items.snooze(keyOf(old[1]), h.clock.now() + HOUR);
  await h.tracker.items.markRead(keyOf(old[2]));
  const overview = () =>
    h
      .items()
      .map(one => [
        one.repo.fullName,
        one.row.number,
        one.muted,
        one.section,
        one.unreadCount,
      ])
      .sort();
  const before = overview();
  h.heard();

  await h.tracker.servers.update(server.id, {
    bases: parseHost('git.acme.test'),
    label: '',
    enabled: true,
  });
  await h.restart();
  await h.sync();
  expect(moved[0].id).not.toBe(old[0].id);
  expect([overview(), h.heard()]).toEqual([before, []]);
  expect(h.tracker.snapshot().repositories).toHaveLength(3);
});

test('a token of another account starts as a fresh connect', async () => {
  const issue = repo.openIssue();
  const server = await h.connect();
  issue.comment('third');
  await h.sync();
  await h.tracker.items.setMuted(keyOf(issue), true);
  await h.tracker.servers.update(
    server.id,
    {
      bases: GITHUB_COM,
      label: '',
      enabled: true,
      token: h.github.addToken('ghp_work', { login: 'work' }),
    },
    { allowOtherAccount: true },
  );
  await h.sync();

  expect(h.items()).toMatchObject([{ muted: false, unreadCount: 0 }]);
  expect([...h.storage.values.keys()].join()).not.toContain(server.id);
});

describe('with two accounts on one host', () => {
  let shared, both;
  beforeEach(async () => {
    await h.hearEverything();
    [shared, both] = [
      repo.openIssue(),
      repo.openIssue({ assignees: ['me', 'work'] }),
    ];
    await h.connect();
    await h.connect({
      token: h.github.addToken('ghp_work', { login: 'work' }),
    });
  });

  test('an item is listed, counted and heard once', async () => {
    shared.comment();
    await h.sync();

    expect(h.items().filter(({ row }) => row.id === shared.id)).toHaveLength(1);
    expect([h.badge(), h.heard()]).toEqual([1, ['#1: comment other']]);
  });

  test('one that involves both is counted once, and read for both', async () => {
    both.comment();
    await h.sync();
    expect(h.badge()).toBe(1);

    await h.tracker.items.markRead(keyOf(both));
    expect(h.items().map(({ unreadCount }) => unreadCount)).toEqual([0, 0, 0]);
  });
});

test('a year of use stores no more than its second quarter did', async () => {
  await h.connect();
  const sizes = [];
  for (let week = 0; week < 52; week++) {
    const elsewhere = h.github.addRepo(`oss/lib${week}`, { watched: false });
    const pulls = [repo, elsewhere].map(each => each.openPull({ by: 'me' }));
    pulls.forEach(pull => pull.comment().item.merge());
    await h.sync();
    await h.tracker.items.markRead(pulls.flatMap(keyOf));
    h.clock.advance(7 * DAY);
    sizes.push(
      [...h.storage.values].filter(([key]) => key.includes('/kept/')).join()
        .length,
    );
  }

  expect(sizes.at(-1)).toBeLessThan(1.1 * Math.max(...sizes.slice(13, 26)));
});

test('an item that comes back after its mark has gone counts only what is new', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment().item.close();
  await h.sync();
  await h.tracker.items.markRead(keyOf(issue));
  for (const days of [8, 31]) {
    h.clock.advance(days * DAY);
    await h.sync();
  }
  issue.comment();
  await h.sync();

  expect(h.item(issue).unreadCount).toBe(1);
});
