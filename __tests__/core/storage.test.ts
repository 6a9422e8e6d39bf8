import { FORMAT_VERSION } from '../../src/core/store/slots';
import { createHarness, HOUR } from '../support/harness';
import { memoryStorage } from '../support/memoryStorage';
// What the first release stored. Never regenerate it: every later release must open it whole.
import format1 from './format-1.json';

const overview = h =>
  h
    .items()
    .map(({ row, section, unreadCount, muted, ci }) => [
      row.title,
      section,
      unreadCount,
      muted,
      ci,
    ]);

test('data of format 1 opens whole', async () => {
  const h = createHarness({ storage: memoryStorage(format1) });
  await h.tracker.open();
  const [pull] = h.items();

  expect(overview(h)).toEqual([
    ['Fix login', 'mine', 2, false, 'failure'],
    ['Read', 'others', 0, false, null],
    ['Muted', 'others', 1, true, null],
    ['Snoozed', 'snoozed', 1, false, null],
  ]);
  expect(h.tracker.snapshot()).toMatchObject({
    settings: { syncIntervalMin: 30, theme: 'dark' },
    servers: [{ login: 'me' }],
    totals: { badge: 2 },
  });
  expect(h.repo('acme/noisy').visibility.issue).toBe('hidden');
  expect(pull.labels).toMatchObject([{ name: 'bug' }]);
  expect(await h.tracker.items.conversation(pull.key)).toMatchObject({
    body: 'Body',
    comments: [{ body: 'Hello' }, { body: 'Hello' }],
    checks: [{ state: 'failure' }],
    links: [{ number: 2 }],
  });
});

test('data of a newer format is left untouched', async () => {
  const h = createHarness({
    storage: memoryStorage({ ...format1, format: String(FORMAT_VERSION + 1) }),
  });
  await h.tracker.open();
  await h.sync();

  expect([h.tracker.snapshot().phase, h.storage.writes]).toEqual([
    'newerFormat',
    [],
  ]);
});

test.each([
  ['Clear cache', h => h.tracker.clearCache()],
  [
    'an unreadable shard',
    h => {
      const key = [...h.storage.values.keys()].find(name =>
        /\/rows\/.*\/0$/.test(name),
      );
      h.storage.values.set(key, '[{"id');
      return h.restart();
    },
  ],
])(
  'after %s, the same counts and choices come back, and only news alerts',
  async (_, lose) => {
    const h = createHarness();
    const repo = h.github.addRepo('acme/app');
    const issues = [1, 2, 3, 4].map(() => repo.openIssue());
    await h.connect();
    await h.hearEverything();
    issues.forEach(issue => issue.comment('other', 'Hi'));
    await h.sync();
    const keys = issues.map(issue => [h.item(issue).key]);
    await h.tracker.items.markRead(keys[0]);
    await h.tracker.items.setMuted(keys[1], true);
    await h.tracker.items.snooze(keys[2], h.clock.now() + HOUR);
    const before = overview(h);
    h.heard();

    await lose(h);
    expect(h.items()).toEqual([]);
    repo.openIssue();
    await h.sync();
    expect(overview(h).slice(0, 4)).toEqual(before);
    expect(h.heard()).toEqual(['#5: newItem other']);
  },
);
