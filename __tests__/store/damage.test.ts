import { overview } from './format1/stories';
import { leftByRelease1 } from './format1/upgrade';
import { usedDevice, view } from './usedDevice';

const told = h => h.tracker.snapshot().damage;

describe.each(['{"cut', 'null', '7', '[{}]', '[[]]', '{"pr":[],"x":null}'])(
  'with any one value replaced by %s',
  text => {
    test('the app opens and syncs, announces nothing old, and loses no choice unsaid', async () => {
      const { h, mine } = await usedDevice();
      const whole = new Map(h.storage.values);
      const tray = new Map(h.notifier.tray);
      const [{ tokenRef }] = h.tracker.snapshot().servers;
      const shown = () => [overview(h), h.tracker.snapshot().settings.theme];
      const before = shown();

      // Any object passes for settings, whose unknown keys are ignored, and any number for a format.
      const passes = { settings: '{"pr', format: '7' };
      for (const key of whole.keys()) {
        if (text.startsWith(passes[key])) continue;
        h.storage.values = new Map(whole).set(key, text);
        h.notifier.tray = new Map(tray);
        await h.secrets.set(tokenRef, 'ghp_fake');
        await h.restart();
        const { outcome } = await h.sync({ watchList: true });
        await h.tracker.recentRuns();
        await h.tracker.items.conversation(h.item(mine).key);

        expect([key, outcome, h.heard()]).toEqual([key, 'done', []]);
        const mayLose = told(h).length > 0 && !key.includes('/cache/');
        if (!mayLose)
          expect([key, shown(), told(h)]).toEqual([key, before, []]);
      }
    });
  },
);

test('one bad saved view costs one view, and the user is told until they dismiss it', async () => {
  const { h, spoil } = await usedDevice();
  await spoil(/^settings$/, settings => ({
    ...settings,
    savedViews: [{ ...view('Bugs'), query: 7 }, view('More')],
    retentionDays: 'long',
  }));
  await h.restart();

  expect(h.tracker.snapshot().settings).toMatchObject({
    theme: 'dark',
    savedViews: [view('More')],
    privateServers: [],
  });
  expect(told(h)).toEqual([
    { choice: 'setting', subject: 'retentionDays' },
    { choice: 'savedView', subject: 'Bugs' },
  ]);
  await h.tracker.dismissDamage();
  await h.restart();
  expect(told(h)).toEqual([]);
});

test.each(['{"cut', '[]', '{"privateServers":[7]}'])(
  'settings of %s hide the titles of every server, even if nothing can be saved',
  async text => {
    const { h, server, spoil } = await usedDevice();
    h.storage.full = true;
    await spoil(/^settings$/, text);

    expect(h.tracker.snapshot().settings.privateServers).toEqual([server.id]);
    expect(told(h)).toContainEqual({
      choice: 'setting',
      subject: 'privateServers',
    });
  },
);

test('one bad mark costs one mark', async () => {
  const { h, server, repo, muted, read, starred, spoil } = await usedDevice();
  await spoil(/\/marks\/.*\/0$/, marks =>
    marks.map(mark => (mark.id === read.id ? { ...mark, read: 'yes' } : mark)),
  );

  expect([h.item(muted).muted, h.item(starred).starred]).toEqual([true, true]);
  expect(told(h)).toEqual([
    { choice: 'marks', subject: `${server.id}/${repo.id}` },
  ]);
});

test('a repository keeps its rows and marks, and a sync brings back its name', async () => {
  const { h, muted, spoil } = await usedDevice();
  await spoil(/\/kept\/repo\//, '{"cut');
  expect(told(h)).toMatchObject([{ choice: 'repository' }]);
  await h.sync();

  expect(h.item(muted)).toMatchObject({
    muted: true,
    repo: { fullName: 'acme/app' },
  });
});

test('a server is lost only if its copy is too, and then nothing of it stays', async () => {
  const { h, spoil } = await usedDevice();
  h.storage.values.set('servers', '[{"id":7}]');
  await spoil(/\/kept\/server$/, '{}');

  expect(h.tracker.snapshot()).toMatchObject({
    phase: 'ready',
    servers: [],
    damage: [{ choice: 'server' }],
    settings: { theme: 'dark' },
  });
  expect([...h.storage.values.keys()].join()).not.toContain('/kept/');
  expect(await h.secrets.list()).toEqual([]);
});

test('damage to what release 1 stored is reported or refetched likewise', async () => {
  const { h, w, recorded } = await leftByRelease1('inUse');
  for (const key of h.storage.values.keys())
    if (/\/rows\/.*1\/0$|\/marks\/.*1\/12$|\/repos$/.test(key))
      h.storage.values.set(key, '[{');
  await h.tracker.open();
  expect(h.item(w.answered).section).toBe('participated');
  await h.sync();

  expect(told(h)).toMatchObject([{ choice: 'marks' }]);
  expect(Object.keys(overview(h)).sort()).toEqual(
    Object.keys(recorded.shown).sort(),
  );
  expect([h.item(w.mention).unreadCount, h.heard()]).toEqual([1, []]);
});
