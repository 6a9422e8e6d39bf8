import { HOUR } from '../support/harness';
import { scene } from './scene';

test('an item has one notification, which grows in place', async () => {
  const { h, mine, tray } = await scene();
  mine.comment('ana', 'One');
  await h.sync();
  mine.comment('bo', 'Two');
  h.clock.advance(1000);
  mine.check('build', 'FAILURE');
  await h.sync();
  await h.sync();
  expect(h.heard()).toEqual([
    '#1: comment ana',
    '#1: comment ana, comment bo, status failure',
  ]);
  expect(tray()).toEqual([1]);
});

describe.each([
  ['comment', pull => pull.comment('other', 'Hello')],
  ['CI result', pull => pull.check('build', 'FAILURE')],
])('the notification of a %s is withdrawn', (_, act) => {
  test.each([
    ['read', ({ h, keys, mine }) => h.tracker.items.markRead(keys(mine))],
    [
      'opened',
      async ({ h, keys, mine }) => {
        const [key] = keys(mine);
        await h.tracker.items.markShown(
          key,
          (await h.tracker.items.conversation(key)).comments,
        );
      },
    ],
    [
      'muted',
      ({ h, keys, mine }) => h.tracker.items.setMuted(keys(mine), true),
    ],
    [
      'snoozed',
      ({ h, keys, mine }) =>
        h.tracker.items.snooze(keys(mine), h.clock.now() + HOUR),
    ],
    [
      'hidden',
      ({ h }) =>
        h.tracker.repos.setVisibility([h.repo('acme/app')], 'pr', 'hidden'),
    ],
    [
      'deleted',
      ({ h, keys, mine }) => {
        mine.delete();
        return h.tracker.items.refresh(keys(mine)[0]);
      },
    ],
    [
      'on a deleted server',
      ({ h, server }) => h.tracker.servers.remove(server.id),
    ],
  ])('when the item is %s', async (__, dealWith) => {
    const s = await scene();
    act(s.mine);
    await s.h.sync();
    await s.h.restart();
    expect(s.tray()).toEqual([1]);
    await dealWith(s);
    expect(s.tray()).toEqual([]);
    expect(s.h.notifier.posts).toHaveLength(1);
  });
});

test('reading some comments leaves the rest in the notification, without sound', async () => {
  const { h, mine, keys } = await scene();
  mine.comment('ana', 'One');
  h.clock.advance(1000);
  mine.comment('bo', 'Two');
  await h.sync();
  const [key] = keys(mine);
  const { comments } = await h.tracker.items.conversation(key);
  await h.tracker.items.markShown(key, comments.slice(0, 1));
  expect(h.notifier.tray.get(key)).toMatchObject({
    audible: false,
    events: [{ actor: 'bo' }],
  });
});

test('a dismissed notification stays away, and the next tells only what is new', async () => {
  const { h, mine, tray } = await scene();
  mine.comment('ana', 'One');
  await h.sync();
  h.notifier.tray.clear();
  mine.retitle('Fix login again');
  await h.sync();
  expect(tray()).toEqual([]);
  mine.comment('bo', 'Two');
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment ana', '#1: comment bo']);
});

test('Clear cache neither withdraws nor repeats a notification', async () => {
  const { h, mine, tray } = await scene();
  mine.comment('ana', 'One');
  await h.sync();
  await h.tracker.clearCache();
  expect(tray()).toEqual([1]);
  await h.sync();
  expect(tray()).toEqual([1]);
  expect(h.notifier.posts).toHaveLength(1);
});

test('a burst gives 8 and one summary, mentions and review requests first', async () => {
  const { h, many, theirs, keys, tray } = await scene({ issues: 20 });
  many[0].comment('other', '@me look');
  theirs.requestReview('me', 'other');
  h.clock.advance(5000);
  many.slice(1).forEach(issue => issue.comment('other', 'Hello'));
  await h.sync();
  const sounds = h.notifier.takeSounds();
  expect(sounds.map(({ kind }) => kind)).toEqual([
    ...Array(8).fill('item'),
    'summary',
  ]);
  expect(
    sounds
      .slice(0, 2)
      .map(({ lead }) => lead)
      .sort(),
  ).toEqual(['mention', 'reviewRequest']);
  expect(sounds[8].news).toHaveLength(13);

  await h.tracker.items.markRead([sounds[8].news[0].item.key]);
  expect(h.notifier.tray.get('summary').news).toHaveLength(12);
  await h.tracker.items.markRead(keys(theirs, ...many));
  expect(tray()).toEqual([]);
  expect(h.heard()).toEqual([]);
});

test('two servers share one burst', async () => {
  const { h, many } = await scene({ issues: 10 });
  const repo = h.addWorld('git.acme.test').addRepo('corp/app');
  const more = Array.from({ length: 10 }, () => repo.openIssue({}));
  await h.connect({ host: 'git.acme.test' });
  [...many, ...more].forEach(issue => issue.comment('other', 'Hello'));
  await h.sync();
  expect(h.heard()).toHaveLength(9);
  expect(h.notifier.tray.get('summary').news).toHaveLength(12);
});

test('over a long day, older notifications make room and go into the summary', async () => {
  const { h, many, tray } = await scene({ issues: 40 });
  many[0].comment('other', '@me look');
  for (const issue of many) {
    issue.comment('other', 'Hello');
    await h.sync();
  }
  expect(h.heard()).toHaveLength(40);
  expect(tray()).toHaveLength(25);
  expect(tray()).toContain(many[0].number);
  expect(h.notifier.tray.get('summary').news).toHaveLength(16);
});

test('each token that expires alerts once', async () => {
  const { h, server, tray } = await scene();
  h.github.revokeToken('ghp_fake');
  await h.sync();
  await h.restart();
  await h.sync();
  expect(h.heard()).toEqual(['token']);

  h.github.addToken('ghp_next', {});
  await h.tracker.servers.update(server.id, {
    bases: server,
    token: 'ghp_next',
    label: '',
    enabled: true,
  });
  expect(tray()).toEqual([]);
  h.github.revokeToken('ghp_next');
  await h.sync();
  expect(h.heard()).toEqual(['token']);
});

test('a pass with nothing to do writes and posts nothing, and Mark read writes little', async () => {
  const { h, many, keys } = await scene({ issues: 60 });
  many.forEach(issue => issue.comment('other', 'Some words. '.repeat(30)));
  await h.sync();
  const posts = h.notifier.posts.length;
  h.storage.clearLog();
  await h.tracker.tick();
  expect(h.storage.writes).toEqual([]);
  expect(h.notifier.posts).toHaveLength(posts);
  await h.tracker.items.markRead(keys(many[0]));
  expect(h.storage.bytesWritten).toBeLessThan(16_000);
});
