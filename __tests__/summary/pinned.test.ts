import { linkTo } from '../../src/core/model/link';
import { connected, hide } from './support';

/** Search takes one entry, so the pinned item is no longer among them. */
async function withPin() {
  const { h, surfaces, server, typo } = await connected(1);
  const link = linkTo(h.item(typo).key);
  expect(surfaces.index.has(link)).toBe(false);
  surfaces.pinned.set(link, 'Mend a typo');
  return { h, server, typo, title: () => surfaces.pinned.get(link) };
}

test('a pinned shortcut follows its item’s title, and conceals it', async () => {
  const { h, server, typo, title } = await withPin();
  typo.retitle('Mend two typos');
  await h.sync();
  expect(title()).toBe('Mend two typos');
  await h.tracker.updateSettings({ privateServers: [server.id] });
  expect(title()).toBe('Pull request');
});

test('a pinned shortcut is disabled while its repository is hidden', async () => {
  const { h, title } = await withPin();
  await hide(h, 'acme/docs');
  expect(title()).toBeNull();
  await h.tracker.repos.setVisibility([h.repo('acme/docs')], 'pr', 'all');
  await h.sync();
  expect(title()).toBe('Mend a typo');
});

test('a pinned shortcut is disabled when its server is deleted', async () => {
  const { h, server, title } = await withPin();
  await h.tracker.servers.remove(server.id);
  expect(title()).toBeNull();
});
