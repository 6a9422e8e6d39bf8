import { FORMAT_VERSION } from '../../src/core/store/slots';
import { createHarness } from '../support/harness';
import { memoryStorage } from '../support/memoryStorage';
import hostChanged from './format1/hostChanged.json';
import inUse from './format1/inUse.json';
import { overview } from './format1/stories';
import { leftByRelease1 } from './format1/upgrade';

const deviceWith = ({ storage }) =>
  createHarness({ storage: memoryStorage(storage) });

/** Without the count of parts, which a kill at the very end leaves behind. */
const storedIn = h =>
  Object.fromEntries(
    [...h.storage.values].filter(([key]) => !key.startsWith('migration/')),
  );

test.each([
  ['in use', inUse],
  ['after a change of host', hostChanged],
])('killed at any write, a migration %s ends the same', async (_, recorded) => {
  const whole = deviceWith(recorded);
  await whole.tracker.open();

  for (let allowed = 0, finished = false; !finished; allowed++) {
    const h = deviceWith(recorded);
    let writes = 0;
    h.storage.beforeWrite = () => {
      if (++writes > allowed) throw new Error('killed');
    };
    await h.tracker.open();
    finished = h.tracker.snapshot().phase === 'ready';
    h.storage.beforeWrite = undefined;
    await h.restart();
    expect(storedIn(h)).toEqual(storedIn(whole));
  }
});

test('nothing of the old format is left', async () => {
  const h = deviceWith(inUse);
  await h.tracker.open();

  expect(h.storage.values.get('format')).toBe(String(FORMAT_VERSION));
  expect([...h.storage.values].join()).not.toMatch(
    /ledger|notices|watch-list|cache\/repo\/|migration|silencedRepos|readOn|turnedAt|"unread":/,
  );
});

test('if storage has no room to spare, only text gives way, and a sync brings it back', async () => {
  const { h, w, recorded } = await leftByRelease1('firstSyncCut');
  h.storage.capacity = h.storage.size();
  await h.tracker.open();
  expect(overview(h)).toEqual(recorded.shown);

  h.storage.capacity = undefined;
  await h.sync();
  expect(h.heard()).toEqual([]);
  expect(
    await h.tracker.items.conversation(h.item(w.waiting).key),
  ).toMatchObject({
    comments: [{ body: 'Any news?' }],
  });
});

test('if no room can be made, it goes on once the user has made some', async () => {
  const h = deviceWith(inUse);
  h.storage.full = true;
  await h.tracker.open();
  expect(h.tracker.snapshot().phase).toBe('unreadable');

  h.storage.full = false;
  await h.tracker.open();
  expect([h.items().length, h.badge()]).toEqual([14, inUse.badge]);
});

test('a damaged version is told from the data', async () => {
  const h = deviceWith({ storage: { ...inUse.storage, format: '"' } });
  await h.tracker.open();
  expect(overview(h)).toEqual(inUse.shown);

  h.storage.values.set('format', '{}');
  await h.restart();
  expect(overview(h)).toEqual(inUse.shown);
});

test.each(['[]', '42', '{"cut'])(
  'old settings of %s are reported, and hide titles',
  async settings => {
    const h = deviceWith({ storage: { ...inUse.storage, settings } });
    await h.tracker.open();

    const { damage, servers, settings: now } = h.tracker.snapshot();
    expect(damage).toContainEqual({ choice: 'settings' });
    expect(now.privateServers).toEqual(servers.map(({ id }) => id));
  },
);
