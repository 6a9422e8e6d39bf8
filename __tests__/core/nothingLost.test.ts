/** The shortest form of each fault that random histories have found. */
import { createHarness, DAY, HOUR } from '../support/harness';

let h, repo;
beforeEach(async () => {
  h = createHarness();
  await h.hearEverything();
  repo = h.github.addRepo('acme/app');
});

/** With no time passing, unlike `h.sync`. */
const syncNow = () => h.tracker.sync({ trigger: 'pull' });

async function connectNow() {
  const { time } = h.clock;
  await h.connect();
  h.clock.time = time;
}

async function hideAndShow(kind) {
  for (const visibility of ['hidden', 'all']) {
    await h.tracker.repos.setVisibility([h.repo('acme/app')], kind, visibility);
    await h.sync();
  }
}

test('CI that turns around Clear cache alerts, and CI that does not is silent', async () => {
  const [turning] = ['IN_PROGRESS', 'FAILURE'].map(state =>
    repo.openPull({ by: 'me' }).check('build', state),
  );
  await h.connect();
  turning.check('build', 'FAILURE');
  await h.tracker.clearCache();
  await h.sync();
  await h.sync();

  expect(h.heard()).toEqual(['#1: status failure']);
});

test('an old CI result that the first sync could not read is no news', async () => {
  const pull = repo.openPull({ by: 'me' }).check('build', 'FAILURE');
  h.github.failAlways(502, { operation: 'Checks' });
  await h.connect();
  h.github.clearFaults();
  await h.sync();

  expect([h.item(pull).ci, h.heard()]).toEqual(['failure', []]);
});

test.each([
  ['me', 'Thanks', 'participated'],
  ['other', 'Hi @me', 'mentioned'],
])(
  'an item stops involving me within a day of the deletion of %s’s "%s"',
  async (by, text, section) => {
    const issue = repo.openIssue();
    const comment = issue.comment(by, text);
    await h.connect();
    await h.tracker.items.markRead([h.item(issue).key]);
    await h.sync();
    expect(h.item(issue).section).toBe(section);
    comment.delete();
    h.clock.advance(DAY);
    await h.sync();

    expect(h.item(issue).section).toBe('others');
  },
);

test('an item that the first sync’s list could not show is still history', async () => {
  const issue = repo.openIssue();
  issue.comment('other', 'Old');
  h.github.failAlways({ node: issue.id, as: 'forbid' }, { operation: 'List' });
  await h.connect();
  h.github.clearFaults();
  expect(h.items()).toEqual([]);
  await h.sync();

  expect([h.item(issue).unreadCount, h.heard()]).toEqual([0, []]);
});

test('an item that is reopened while a first sync waits to resume shows its waiting replies', async () => {
  const issue = h.github.ago(HOUR, () =>
    repo.openIssue({ by: 'me' }).comment().item.close(),
  );
  repo.openPull();
  h.github.fail('offline', { operation: 'Items' });
  await h.connect();
  issue.reopen();
  await h.sync();

  expect([h.item(issue).unreadCount, h.heard()]).toEqual([
    1,
    ['#1: reopen other'],
  ]);
});

test('a reopening in the very second of the first sync alerts', async () => {
  const issue = repo.openIssue({ by: 'me' });
  await connectNow();
  issue.close().reopen();
  await h.sync();

  expect(h.heard()).toEqual(['#1: reopen other']);
});

describe('a comment in the second of another item’s change alerts', () => {
  let first, second;
  beforeEach(async () => {
    [first, second] = h.github.ago(HOUR, () => [
      repo.openIssue(),
      repo.openIssue(),
    ]);
    await h.connect();
    await h.sync();
    first.label('bug');
  });
  const heardNext = async () => {
    await h.sync();
    return h.heard();
  };

  test('though that item could not be read', async () => {
    h.github.fail({ node: first.id, as: 'forbid' }, { operation: 'Items' });
    await syncNow();
    second.comment();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though that item is opened before the next sync', async () => {
    await syncNow();
    second.comment();
    h.clock.advance(1000);
    await h.tracker.items.refresh(h.item(first).key);

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though that item is opened in vain', async () => {
    await syncNow();
    h.github.fail({ node: first.id, as: 'forbid' }, { times: 2 });
    await expect(h.tracker.items.refresh(h.item(first).key)).rejects.toThrow();
    await syncNow();
    second.comment();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though that item is deleted', async () => {
    await syncNow();
    first.delete();
    await syncNow();
    second.comment();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though that item is deleted before it can be read', async () => {
    h.github.beforeRequest = ({ operation }) =>
      operation === 'Items' && first.delete();
    await syncNow();
    await syncNow();
    second.comment();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though that item is of a hidden kind', async () => {
    await h.tracker.repos.setVisibility([h.repo('acme/app')], 'pr', 'hidden');
    await h.sync();
    await h.sync();
    repo.openPull();
    await syncNow();
    second.comment();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });

  test('though the next list has a gap where it is', async () => {
    await syncNow();
    second.comment();
    h.github.fail({ node: second.id, as: 'forbid' }, { operation: 'List' });
    await h.sync();

    expect(await heardNext()).toEqual(['#2: comment other']);
  });
});

test('an old closed item that is marked unread outlasts hiding its repository', async () => {
  const issue = repo.openIssue().close();
  await h.connect();
  await h.tracker.items.markUnread([h.item(issue).key]);
  h.clock.advance(8 * DAY);
  await hideAndShow('issue');

  expect(h.item(issue)?.unreadCount).toBe(1);
});

test('history that was opened stays read when its repository is hidden and shown', async () => {
  const issue = h.github.ago(HOUR, () => repo.openIssue().comment().item);
  repo.openIssue();
  await h.connect();
  await h.tracker.items.markRead([h.item(issue).key]);
  issue.assign('me');
  await hideAndShow('issue');

  expect(h.item(issue)).toMatchObject({ section: 'mine', unreadCount: 0 });
});

test('Clear cache that storage stops half-way loses no item', async () => {
  for (let index = 0; index < 300; index++)
    h.github.addRepo(`acme/r${index}`).openIssue();
  await h.connect();
  let room = 1;
  h.storage.beforeWrite = () => (h.storage.full = room-- <= 0);
  await expect(h.tracker.clearCache()).rejects.toMatchObject({
    kind: 'storage',
  });
  room = Infinity;
  h.clock.advance(DAY);
  await h.sync();
  await h.restart();

  expect(h.items().length).toBe(300);
});

test('CI that turns after the device’s clock was set back alerts with its new result', async () => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  for (const state of ['FAILURE', 'SUCCESS']) {
    pull.check('build', state);
    await h.sync();
    h.clock.skew -= HOUR;
  }

  expect(h.heard()).toEqual(['#1: status failure', '#1: status success']);
});

test('an item that is reopened between the first sync’s list and its fetch brings no history', async () => {
  const issue = repo.openIssue({ body: 'Hi @me' }).close();
  h.github.beforeRequest = ({ operation }) => {
    if (operation === 'Items' && issue.state !== 'OPEN') issue.reopen();
  };
  await h.connect();
  await h.sync();

  expect([h.item(issue).section, h.heard()]).toEqual(['mentioned', []]);
});

test('a read mark outlasts a first sync that cannot read its item', async () => {
  const issue = h.github.ago(
    HOUR,
    () => repo.openIssue({ by: 'me' }).comment().item,
  );
  repo.openIssue();
  await h.connect();
  await h.tracker.items.markRead([h.item(issue).key]);
  h.github.failAlways({ node: issue.id, as: 'forbid' }, { operation: 'Items' });
  await hideAndShow('issue');
  h.github.clearFaults();
  await h.sync();

  expect(h.item(issue).unreadCount).toBe(0);
});

test('an item that is closed and reopened in one second of a refetch comes back', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await h.tracker.clearCache();
  issue.close();
  h.github.fail('offline', { operation: 'List' });
  await syncNow();
  issue.reopen();
  await h.sync();

  expect(h.item(issue)?.section).toBe('others');
});

test('a comment from the second of the last fetch is unread after I join a team', async () => {
  const issue = repo.openIssue();
  await h.connect();
  issue.comment();
  await syncNow();
  issue.comment();
  h.github.addTeam('acme/web', { members: ['me'] });
  await h.tracker.items.markRead([h.item(issue).key]);
  await h.sync({ watchList: true });

  expect(h.item(issue).unreadCount).toBe(1);
});
