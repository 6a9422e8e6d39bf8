import { usedDevice } from './usedDevice';

const putJournal = (h, text, pages = '1') =>
  h.storage.values.set('journal', pages).set('journal/0', text);

const troubles = {
  'storage has no room left': ({ h }) =>
    (h.storage.capacity = h.storage.size()),
  'a journal is cut off': ({ h }) => putJournal(h, '{"entries":[["a"'),
  'a journal has the wrong shape': ({ h }) => putJournal(h, '{"entries":7}'),
  'a journal claims endless pages': ({ h }) => putJournal(h, '', '1e12'),
  'a journal cannot be replayed'({ h, server }) {
    const key = `s/${server.id}/cache/text/refused/body`;
    putJournal(h, JSON.stringify({ entries: [[key, '{}']], removed: [] }));
    const { setMany } = h.storage;
    h.storage.setMany = entries =>
      key in entries ? Promise.reject(new Error('too big')) : setMany(entries);
  },
};

describe.each(Object.keys(troubles))('when %s', trouble => {
  let device, h;
  const keys = () => [...h.storage.values.keys()].join();
  beforeEach(async () => {
    ({ h } = device = await usedDevice());
    troubles[trouble](device);
    await h.restart();
  });

  test('Clear cache works, and keeps the choices', async () => {
    await h.tracker.clearCache();
    await h.restart();
    expect(h.items()).toEqual([]);
    expect(keys()).not.toMatch(/journal|\/text\//);

    h.storage.capacity = undefined;
    await h.sync();
    expect([h.item(device.muted).muted, h.badge(), h.heard()]).toEqual([
      true,
      1,
      [],
    ]);
  });

  test('Delete server works', async () => {
    await h.tracker.servers.remove(device.server.id);
    await h.restart();
    expect(h.tracker.snapshot().servers).toEqual([]);
    expect(keys()).not.toMatch(new RegExp(`journal|${device.server.id}`));
  });
});

test('the user is told of a journal that was lost', async () => {
  const device = await usedDevice();
  troubles['a journal is cut off'](device);
  await device.h.restart();
  expect(device.h.tracker.snapshot().damage).toEqual([
    { choice: 'lastChange' },
  ]);
});

test.each(
  Object.entries({
    ...troubles,
    'the format is newer': ({ h }) => h.storage.values.set('format', '99'),
    'a value makes every read fail'({ h }) {
      const { getMany, values } = h.storage;
      h.storage.getMany = keys =>
        values.has('settings')
          ? Promise.reject(new Error('row too big'))
          : getMany(keys);
    },
  }),
)('Reset leaves a new app when %s', async (_, cause) => {
  const device = await usedDevice();
  const { h } = device;
  cause(device);
  await h.restart();
  await h.tracker.reset();

  expect(h.tracker.snapshot()).toMatchObject({
    phase: 'ready',
    servers: [],
    damage: [],
    settings: { theme: 'system' },
  });
  expect([...h.storage.values.keys()]).toEqual(['format']);
  expect([
    await h.secrets.list(),
    h.notifier.tray.size,
    h.notifier.badge,
  ]).toEqual([[], 0, 0]);
  h.storage.capacity = undefined;
  await h.connect();
  expect(h.item(device.muted).muted).toBe(false);
});

test('Reset stops a sync, which saves nothing more of the server', async () => {
  const { h, server, mine } = await usedDevice();
  mine.comment('other', 'News');
  h.github.beforeRequest = () => h.tracker.reset();
  await h.sync();

  expect([...h.storage.values.keys()].join()).not.toContain(server.id);
  expect(h.heard()).toEqual([]);
});
