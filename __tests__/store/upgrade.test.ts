import { readHistory } from '../../src/core/alerts';
import { DAY } from '../support/harness';
import { overview } from './format1/stories';
import { upgraded } from './format1/upgrade';

const unseen = h =>
  h
    .items()
    .filter(item => item.unseen)
    .map(({ row }) => row.number);

describe('a device in use', () => {
  let h, w, recorded;
  beforeEach(async () => {
    ({ h, w, recorded } = await upgraded('inUse'));
  });

  test('shows the same offline, and keeps its notifications without a sound', async () => {
    expect(overview(h)).toEqual(recorded.shown);
    expect(h.badge()).toBe(recorded.badge);
    expect(h.tracker.snapshot().settings.alertComment).toBe('all');
    expect(h.repo('acme/noisy').alerts).toBe('nothing');
    expect(
      await h.tracker.items.conversation(h.item(w.mention).key),
    ).toMatchObject({ comments: [{ body: 'Over to @me' }] });
    expect([...h.notifier.tray.keys()]).toEqual(
      recorded.tray.map(([id]) => id),
    );
    expect(
      readHistory(h.tracker.store, h.tracker.snapshot().servers),
    ).not.toEqual([]);
    expect([h.heard(), h.github.clearLog().requests]).toEqual([[], 0]);
  });

  test('syncs in silence, and only what an alert still tells of is unseen', async () => {
    const told = [w.rejected, w.merged, w.asked].map(({ number }) => number);
    expect(unseen(h)).toEqual(told);
    await h.sync();
    await h.sync();

    expect(h.heard()).toEqual([]);
    expect(overview(h)).toEqual(recorded.shown);
    expect(unseen(h)).toEqual(told);
    expect([...h.notifier.tray.keys()]).toEqual(
      recorded.tray.map(([id]) => id),
    );
  });

  test('alerts for what happened since release 1 last synced', async () => {
    w.building.check('build', 'FAILURE');
    w.answered.comment('ada', 'One more thing');
    w.read.assign('me');
    w.silenced.comment('ada', 'Psst');
    w.app.openIssue({ number: 900, body: 'For @me' });
    await h.sync();

    expect(h.heard().sort()).toEqual([
      '#2: status failure',
      '#64: comment ada',
      '#800: assignment other',
      expect.stringMatching(/^#900: .*mention other/),
    ]);
  });

  test('keeps the marks of a hidden feed, and lets those of a gone item expire', async () => {
    const isMarked = ({ id }) =>
      [...h.storage.values].some(
        ([key, text]) => key.includes('/marks/') && text.includes(id),
      );
    expect(isMarked(w.expired)).toBe(true);
    h.clock.advance(31 * DAY);
    await h.sync();
    expect(isMarked(w.expired)).toBe(false);

    await h.tracker.repos.setVisibility(
      [h.repo('acme/shelved')],
      'issue',
      'all',
    );
    await h.sync();
    expect(h.item(w.hidden).muted).toBe(true);
  });
});

test('alerts that were held or not yet judged sound once', async () => {
  const { h, w } = await upgraded('alertsWaiting');
  await h.sync();
  expect(h.heard()).toEqual([]);
  await h.tracker.updateSettings({ quietHours: false });
  await h.sync();

  expect(h.heard()).toEqual(['digest']);
  const digest = JSON.stringify(h.notifier.tray.get('digest'));
  expect(digest).toContain(w.failing.id);
  expect(digest).toContain(w.building.id);
});

test('after Clear cache, the same rows, counts and notifications come back, and only news alerts', async () => {
  const { h, w, recorded } = await upgraded('cacheCleared');
  const { shown } = require('./format1/inUse.json');
  w.building.check('build', 'FAILURE');
  w.mention.comment('ada', 'Hello?');
  await h.sync();

  expect(h.heard().sort()).toEqual([
    '#2: status failure',
    expect.stringMatching(/^#63: /),
  ]);
  expect(overview(h)).toEqual({
    ...shown,
    'acme/app#2': 'mine ci 0/0 failure',
    'acme/app#63': 'mentioned mention 2/2',
  });
  expect([...h.notifier.tray.keys()]).toEqual(
    expect.arrayContaining(recorded.tray.map(([id]) => id)),
  );
});

test('after a change of host, choices find their items there in silence', async () => {
  const { h, w } = await upgraded('hostChanged');
  await h.sync();

  expect(w.moved.map(item => h.item(item))).toMatchObject([
    { muted: true },
    { section: 'snoozed' },
  ]);
  expect(h.heard()).toEqual([]);
});

test('a first sync that was cut off goes on, and its history stays silent and read', async () => {
  const { h, w, recorded } = await upgraded('firstSyncCut');
  expect(overview(h)).toEqual(recorded.shown);
  const missing = w.issues.find(issue => !h.item(issue));
  await h.hearEverything();
  missing.comment('ada', 'New');
  await h.sync();

  expect(h.items()).toHaveLength(w.issues.length + 1);
  expect(h.heard()).toEqual([`#${missing.number}: comment ada`]);
  expect([h.item(w.waiting).unreadCount, h.badge()]).toEqual([1, 2]);
});
