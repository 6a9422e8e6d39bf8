import { HOUR } from '../support/harness';
import { scene } from './scene';

const acts = {
  newItem: ({ repo }) => repo.openIssue({}),
  comment: (_, pull) => pull.comment('other', 'Hello'),
  mention: (_, pull) => pull.comment('other', 'Hello @me'),
  assignment: (_, pull) => pull.assign('me', 'other'),
  reviewRequest: (_, pull) => pull.requestReview('me', 'other'),
  merge: (_, pull) => pull.merge('other'),
  close: (_, pull) => pull.close('other'),
  status: (_, pull) => pull.check('build', 'FAILURE'),
  approval: (_, pull) => pull.review('ana', 'APPROVED'),
  changesRequested: (_, pull) => pull.review('ana', 'CHANGES_REQUESTED'),
};

async function outcomeOf(event, whose, settings = {}) {
  const s = await scene({ settings });
  // With a review still awaited, an approval does not make it ready to merge.
  s.mine.requestReview('bo', 'me');
  acts[event](s, s[whose]);
  await s.h.sync();
  return { sounds: s.h.heard().length, history: await s.history() };
}

const settingOf = event => `alert${event[0].toUpperCase()}${event.slice(1)}`;
const alerted = event => ({ sounds: 1, history: [`${event} alerted`] });
const held = (event, rule) => ({ sounds: 0, history: [`${event} ${rule}`] });

describe.each(['merge', 'close', 'status', 'approval', 'changesRequested'])(
  '%s',
  event => {
    test('alerts by default only where I am involved', async () => {
      expect(await outcomeOf(event, 'mine')).toEqual(alerted(event));
      expect(await outcomeOf(event, 'theirs')).toEqual(
        held(event, 'notInvolved'),
      );
    });

    test('follows its own setting', async () => {
      const key = settingOf(event);
      expect(await outcomeOf(event, 'theirs', { [key]: 'all' })).toEqual(
        alerted(event),
      );
      expect(await outcomeOf(event, 'mine', { [key]: 'off' })).toEqual(
        held(event, 'eventOff'),
      );
    });
  },
);

test.each(['newItem', 'comment'])(
  '%s on a stranger’s item is silent until set to All',
  async event => {
    expect(await outcomeOf(event, 'theirs')).toEqual(
      held(event, 'notInvolved'),
    );
    expect(
      await outcomeOf(event, 'theirs', { [settingOf(event)]: 'all' }),
    ).toEqual(alerted(event));
  },
);

test.each(['mention', 'assignment', 'reviewRequest'])(
  '%s alerts until switched off',
  async event => {
    const settings = { alertComment: 'off' };
    expect(await outcomeOf(event, 'theirs', settings)).toEqual(alerted(event));
    expect(
      await outcomeOf(event, 'theirs', {
        ...settings,
        [settingOf(event)]: false,
      }),
    ).toEqual(held(event, 'eventOff'));
  },
);

test('with mentions off, the comment that holds one still alerts', async () => {
  expect(await outcomeOf('mention', 'theirs', { alertMention: false })).toEqual(
    alerted('comment'),
  );
});

test('a reopening replaces the closing in the notification', async () => {
  const { h, mine } = await scene();
  mine.close('ana');
  await h.sync();
  mine.reopen('bo');
  await h.sync();
  expect(h.heard()).toEqual(['#1: close ana', '#1: reopen bo']);
});

test.each([
  ['muted', ({ h, keys, mine }) => h.tracker.items.setMuted(keys(mine), true)],
  [
    'snoozed',
    ({ h, keys, mine }) =>
      h.tracker.items.snooze(keys(mine), h.clock.now() + HOUR),
  ],
  [
    'repoSilenced',
    ({ h }) => h.tracker.repos.setAlerts([h.repo('acme/app')], 'nothing'),
  ],
  [
    'ignoredAuthor',
    ({ h }) => h.tracker.updateSettings({ ignoredAuthors: ['@Other'] }),
  ],
  ['noPermission', ({ h }) => (h.notifier.permissionNow = 'denied')],
  ['blockedBySystem', ({ h }) => (h.notifier.blocked = ['comment'])],
])(
  'the history names %s as the rule that held a comment back',
  async (rule, arrange) => {
    const s = await scene();
    await arrange(s);
    s.mine.comment('other', 'Hello');
    await s.h.sync();
    expect(s.h.notifier.posts).toEqual([]);
    expect(await s.history()).toEqual([`comment ${rule}`]);
  },
);

test('mute wins over a mention', async () => {
  const { h, mine, keys, history } = await scene();
  await h.tracker.items.setMuted(keys(mine), true);
  mine.comment('other', '@me look');
  await h.sync();
  await h.tracker.items.setMuted(keys(mine), false);
  expect(h.notifier.posts).toEqual([]);
  expect(await history()).toEqual(['mention muted']);
});

test('an ignored bot that merges my pull request still alerts', async () => {
  const { h, mine } = await scene({ settings: { ignoreBots: true } });
  mine.comment('queue[bot]', 'Merging');
  mine.merge('queue[bot]');
  await h.sync();
  expect(h.heard()).toEqual(['#1: merge queue']);
});

test('a comment that is read before its alert goes out never sounds', async () => {
  const { h, mine, keys, history } = await scene();
  mine.comment('other', 'Hello');
  h.notifier.showing = () => Promise.reject(new Error('not now'));
  await h.sync();
  h.notifier.showing = async () => new Map();
  await h.tracker.items.markRead(keys(mine));
  expect(h.notifier.posts).toEqual([]);
  expect(await history()).toEqual(['comment read']);
});

test('the badge follows its source, with or without permission', async () => {
  const { h, mine, theirs } = await scene();
  h.notifier.permissionNow = 'denied';
  mine.comment('other', 'One');
  theirs.comment('other', 'Two');
  await h.sync();
  const badges = [h.notifier.badge];
  for (const badgeSource of ['involved', 'off']) {
    await h.tracker.updateSettings({ badgeSource });
    badges.push(h.notifier.badge);
  }
  expect(badges).toEqual([2, 1, 0]);
});

test('the history keeps the last 100 events, and nothing of a deleted server', async () => {
  const { h, mine, server, history } = await scene();
  for (let n = 0; n < 105; n++) mine.comment('other', 'Secret words');
  await h.sync();
  mine.merge('other');
  await h.sync();
  await h.restart();
  const entries = await history();
  expect(entries).toHaveLength(100);
  expect(entries[0]).toBe('merge alerted');

  await h.tracker.servers.remove(server.id);
  expect([...h.storage.values.values()].join()).not.toMatch(
    /Fix login|acme|Secret/,
  );
});
