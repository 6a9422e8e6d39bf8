import { Disk } from '../../src/core/store/disk';
import { createHarness, HOUR } from '../support/harness';
import { memoryStorage } from '../support/memoryStorage';

const REPOS = 510;
let saved;

beforeAll(async () => {
  const h = createHarness();
  const issues = Array.from({ length: REPOS }, (_, n) =>
    h.github.addRepo(`acme/r${n}`).openIssue(),
  );
  h.clock.advance(HOUR);
  await h.connect();
  issues.forEach(issue => issue.comment('other', 'Hi'));
  await h.sync();
  saved = Object.fromEntries(h.storage.values);
}, 60_000);

const overview = h => [h.items().length, h.badge()];
const repos = h => h.tracker.snapshot().repositories;

describe.each([
  [
    'Mark all read',
    h => h.tracker.items.markRead(h.items().map(({ key }) => key)),
    [REPOS, 0],
  ],
  [
    'hiding all repositories',
    h => h.tracker.repos.setVisibility(repos(h), 'issue', 'hidden'),
    [0, 0],
  ],
  ['removing them', h => h.tracker.repos.remove(repos(h)), [0, 0]],
])('%s', (_, act, whole) => {
  test.each([0, 1, 2])(
    'lands whole or not at all if storage fails after %i calls',
    async allowed => {
      const h = createHarness({ storage: memoryStorage(saved) });
      await h.tracker.open();
      let calls = 0;
      h.storage.beforeWrite = () => {
        if (++calls > allowed) throw new Error('disk is full');
      };
      const [{ status }] = await Promise.allSettled([act(h)]);
      const expected = allowed > 0 ? whole : [REPOS, REPOS];
      expect(status).toBe(allowed > 0 ? 'fulfilled' : 'rejected');
      expect(overview(h)).toEqual(expected);

      await h.restart();
      expect(overview(h)).toEqual(expected);

      h.storage.beforeWrite = undefined;
      await h.tracker.updateSettings({ theme: 'dark' });
      expect([...h.storage.values.keys()].join()).not.toContain('journal');
      await h.restart();
      expect(overview(h)).toEqual(expected);
    },
  );
});

test('a journal is cut into pages between characters, and overwrites no later write', async () => {
  const storage = memoryStorage({ old: 'x' });
  const text = '😀'.repeat(500);
  const entries = Array.from({ length: 600 }, (_, n) => [`key ${n}`, text]);
  await new Disk(storage).write({ entries, removed: ['old'] }, () => {
    storage.full = true;
  });
  // A phone stores UTF-8.
  storage.values.forEach((value, key) =>
    storage.values.set(key, Buffer.from(value).toString()),
  );
  storage.full = false;
  const later = { entries: [['key 0', 'new']], removed: [] };
  await new Disk(storage).write(later, () => {});

  expect(Object.fromEntries(storage.values)).toEqual({
    ...Object.fromEntries(entries),
    'key 0': 'new',
  });
});

test('a large write that frees room needs no more than its journal takes', async () => {
  const storage = memoryStorage({ cache: 'x' });
  const entries = Array.from({ length: 600 }, (_, n) => [`key ${n}`, 'kept']);
  storage.beforeWrite = () => {
    storage.full = ['journal', 'cache'].every(key => storage.values.has(key));
  };
  const disk = new Disk(storage);
  await disk.write({ entries, removed: ['cache'] }, () => {});
  await disk.write({ entries: [['later', 'saved']], removed: [] }, () => {});

  expect(Object.fromEntries(storage.values)).toEqual({
    ...Object.fromEntries(entries),
    later: 'saved',
  });
});
