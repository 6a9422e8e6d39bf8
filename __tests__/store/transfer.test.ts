import { parseHost } from '../../src/core/github/hosts';
import { readChoices } from '../../src/core/transfer/file';
import { DAY } from '../support/harness';
import { usedDevice, view } from './usedDevice';

/** A file of choices, and the device wiped to stand for a new one. */
async function exported() {
  const device = await usedDevice();
  const { h, server, starred } = device;
  h.github.addRepo('oss/lib', { watched: false }).openPull();
  await h.tracker.repos.add(server.id, 'oss/lib');
  await h.tracker.repos.setAlerts([h.repo('oss/lib')], 'nothing');
  await h.tracker.updateSettings({
    privateServers: [server.id],
    pinnedLabels: ['缺陷'],
  });
  starred.close();
  h.clock.advance(60 * DAY);
  await h.sync();
  const text = await h.tracker.exportChoices();
  await h.tracker.reset();
  h.heard();
  return { ...device, text };
}

test('a new device gets the same choices once its token is entered, in silence', async () => {
  const { h, text, muted, starred } = await exported();
  expect(text).not.toMatch(/ghp_|token|Item \d/);
  await h.tracker.importChoices(readChoices(text));
  expect((await h.sync()).outcome).toBe('tokenMissing');
  h.heard();

  const [{ id, label }] = h.tracker.snapshot().servers;
  const bases = parseHost('github.com');
  await h.tracker.servers.update(id, {
    bases,
    label,
    enabled: true,
    token: 'ghp_fake',
  });
  await h.sync();
  await h.restart();

  expect(h.item(muted).muted).toBe(true);
  expect(h.item(starred)).toMatchObject({ starred: true, section: 'closed' });
  expect(h.items().map(({ repo }) => repo.fullName)).toContain('oss/lib');
  expect(h.tracker.snapshot()).toMatchObject({
    settings: { privateServers: [id] },
    damage: [],
  });
  expect(JSON.parse(await h.tracker.exportChoices())).toEqual(JSON.parse(text));
  expect(h.heard()).toEqual([]);
});

test('importing onto a device in use removes nothing, and twice is as once', async () => {
  const { h, text, muted, read } = await exported();
  await h.connect();
  await h.tracker.items.setMuted([h.item(read).key], true);
  await h.tracker.updateSettings({
    savedViews: [view('Own')],
    theme: 'light',
    compactRows: true,
  });
  await h.tracker.importChoices(readChoices(text));
  await h.tracker.importChoices(readChoices(text));

  expect(h.tracker.snapshot()).toMatchObject({
    servers: [{ login: 'me' }],
    settings: {
      savedViews: ['Bugs', 'More', 'Own'].map(view),
      theme: 'dark',
      compactRows: true,
    },
  });
  expect([h.item(muted).muted, h.item(read).muted]).toEqual([true, true]);
  expect(h.repo('acme/noisy').visibility.issue).toBe('hidden');
  expect((await h.sync()).outcome).toBe('done');
});

test('a file that is wrong, cut off or newer is refused with its reason', async () => {
  const { text } = await exported();
  const faultOf = (from, to) => readChoices(text.replace(from, to));

  for (const other of [
    '',
    '%PDF-1.7',
    '[]',
    '{"name":"pr-tracker","version":"2.0.0"}',
  ])
    expect(readChoices(other)).toEqual({ fault: 'notChoices' });
  for (let length = 30; length < text.length - 1; length += 7)
    expect(readChoices(text.slice(0, length))).toEqual({ fault: 'cutOff' });
  expect(faultOf('"version": 1', '"version": 2')).toEqual({ fault: 'newer' });
  expect(faultOf('"dark"', '"black"')).toEqual({
    fault: 'badValue',
    where: 'settings.theme',
  });
  expect(faultOf('"host": "', '"host": "http://')).toEqual({
    fault: 'badValue',
    where: 'servers.0.host',
  });
});

test('a file that a Windows editor has saved reads the same', async () => {
  const { text } = await exported();
  expect(readChoices(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(
    readChoices(text),
  );
});

test('a file whose settings or servers are too large to store is refused', async () => {
  const file = JSON.parse((await exported()).text);
  const long = 'a'.repeat(2_000_000);
  const faultWith = part => readChoices(JSON.stringify({ ...file, ...part }));

  expect([
    faultWith({ settings: { ignoredAuthors: [long] } }).where,
    faultWith({ servers: [{ ...file.servers[0], label: long }] }).where,
  ]).toEqual(['settings', 'servers']);
});
