import { quietForAnHour, scene } from '../alerts/scene';
import { DAY, HOUR } from '../support/harness';

const SILENCING = [
  ['Mark read', (h, keys) => h.tracker.items.markRead(keys)],
  ['Mute', (h, keys) => h.tracker.items.setMuted(keys, true)],
  ['Snooze', (h, keys) => h.tracker.items.snooze(keys, h.clock.now() + DAY)],
];

test.each([
  ['merge', item => item.merge('other'), 'mine', '#1: merge other'],
  [
    'review request',
    item => item.requestReview('me', 'other'),
    'theirs',
    '#2: reviewRequest other',
  ],
])(
  'a %s that is being saved as Mark read is tapped still alerts',
  async (_, happen, whose, alert) => {
    const { h, keys, [whose]: item } = await scene();
    happen(item);
    let tap;
    h.storage.beforeWrite = async written => {
      if (tap || !written.some(key => key.includes('/alerts/'))) return;
      tap = h.tracker.items.markRead(keys(item));
      await new Promise(setImmediate);
    };
    await h.sync();

    await expect(tap).resolves.toBeInstanceOf(Function);
    expect(h.heard()).toEqual([alert]);
  },
);

describe.each(SILENCING)('%s in quiet hours', (_, silence) => {
  async function silenced() {
    const { h, mine, keys } = await scene();
    await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
    mine.comment('other', 'One');
    mine.close('other');
    await h.sync();
    const undo = await silence(h, keys(mine));
    async function morning() {
      h.clock.advance(2 * HOUR);
      await h.sync();
      return h.notifier
        .takeSounds()
        .map(({ news }) => news[0].events.map(({ type }) => type));
    }
    return { h, mine, undo, morning };
  }

  test('drops the held alerts', async () => {
    const { morning } = await silenced();
    expect(await morning()).toEqual([]);
  });

  test('and Undo lets them be heard, once', async () => {
    const { h, undo, morning } = await silenced();
    await h.sync();
    await undo();
    expect(await morning()).toEqual([['comment', 'close']]);
    await undo();
    expect(await morning()).toEqual([]);
  });
});

test('Undo brings back no held alert that has become untrue', async () => {
  const { h, mine, keys } = await scene();
  await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
  mine.close('other');
  await h.sync();
  const undo = await h.tracker.items.setMuted(keys(mine), true);
  mine.reopen('other');
  await h.sync();
  await undo();
  h.clock.advance(2 * HOUR);
  await h.sync();

  expect(h.heard()).toEqual([]);
});

test.each(SILENCING.slice(1))(
  'Undo of %s brings back no held alert that has been read since',
  async (_, silence) => {
    const { h, mine, keys } = await scene();
    await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
    mine.close('other');
    await h.sync();
    const undo = await silence(h, keys(mine));
    await h.tracker.items.markShown(h.item(mine).key, []);
    await undo();
    h.clock.advance(2 * HOUR);
    await h.sync();

    expect(h.heard()).toEqual([]);
  },
);

test.each(SILENCING)('Undo of %s repeats no alert', async (_, silence) => {
  const { h, mine, keys } = await scene();
  mine.comment('other', 'One');
  await h.sync();
  const undo = await silence(h, keys(mine));
  await undo();
  await h.sync();

  expect([h.heard(), h.badge()]).toEqual([['#1: comment other'], 1]);
});

test('an old closed item stays for an hour after Unmute, so that Undo keeps it', async () => {
  const { h, theirs, keys } = await scene();
  const key = keys(theirs);
  await h.tracker.items.setMuted(key, true);
  theirs.close('other');
  await h.sync();
  h.clock.advance(9 * DAY);
  const undo = await h.tracker.items.setMuted(key, false);
  await h.sync();
  await undo();
  h.clock.advance(DAY);
  await h.sync();
  expect(h.item(theirs)).toMatchObject({ muted: true });

  await h.tracker.items.setMuted(key, false);
  h.clock.advance(HOUR);
  await h.sync();
  expect(h.item(theirs)).toBeUndefined();
});

test('Undo of a changed snooze leaves awake an item that a mention woke', async () => {
  const { h, mine, keys } = await scene();
  await h.tracker.items.snooze(keys(mine), h.clock.now() + DAY);
  const undo = await h.tracker.items.snooze(keys(mine), h.clock.now() + HOUR);
  mine.comment('other', 'Ping @me');
  await h.sync();
  await undo();

  expect(h.item(mine).snoozedUntil).toBeNull();
});

test('Undo writes nothing once the server is gone', async () => {
  const { h, mine, keys, server } = await scene();
  await h.tracker.items.setMuted(keys(mine), true);
  const undo = await h.tracker.items.setMuted(keys(mine), false);
  await h.tracker.servers.remove(server.id);
  await undo();

  expect([...h.storage.values.keys()].join()).not.toContain(server.id);
});

describe('a notification’s button after Clear cache', () => {
  test.each(SILENCING)('%s takes effect', async (_, press) => {
    const { h, mine, keys, tray } = await scene();
    const key = keys(mine);
    mine.comment('other', 'One');
    await h.sync();
    await h.tracker.clearCache();
    await press(h, key);
    await h.sync();

    expect([h.items().length, h.badge(), tray()]).toEqual([2, 0, []]);
  });

  test('Mark read covers older comments, and none that came later', async () => {
    const { h, mine, theirs, keys } = await scene();
    const key = keys(mine);
    mine.comment('other', 'Old');
    await h.sync();
    theirs.comment('me', 'Elsewhere');
    await h.sync();
    await h.tracker.clearCache();
    mine.comment('other', 'Unseen');
    h.heard();
    await h.tracker.items.markRead(key);
    await h.sync();

    expect([h.badge(), h.heard()]).toEqual([1, ['#1: comment other']]);
  });
});
