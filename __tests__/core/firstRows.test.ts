import { range } from 'es-toolkit';
import { marks } from '../../src/core/store/tables';
import { createHarness, HOUR } from '../support/harness';

/** 109 issues fill eleven shards. The last is muted, and is the row that the app opens on. */
async function remembered() {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  const issues = Array.from({ length: 109 }, () => repo.openIssue({}));
  h.github.addRepo('acme/docs').openIssue({});
  await h.connect();
  const { key } = h.item(issues.at(-1));
  await h.tracker.items.setMuted([key], true);
  await h.tracker.rememberFirstRows([key]);
  return h;
}

async function shownFirst(h) {
  let first;
  h.start().subscribe(() => {
    if (h.tracker.snapshot().phase === 'firstRows') first ??= h.items();
  });
  await h.tracker.open();
  return first;
}

test('a start shows the shard of the first rows, with its marks, before the rest', async () => {
  const h = await remembered();
  const first = await shownFirst(h);
  expect(first.map(({ row, muted }) => [row.number, muted])).toEqual(
    range(100, 110).map(number => [number, number === 109]),
  );
  expect(h.items()).toHaveLength(110);
});

test('a damaged first shard is fetched again', async () => {
  const h = await remembered();
  const shard = [...h.storage.values.keys()].find(key =>
    /\/rows\/.*\/10$/.test(key),
  );
  h.storage.values.set(shard, '[{"id"');
  await h.restart();
  await h.sync();
  expect(h.items()).toHaveLength(110);
  expect(h.items().filter(({ muted }) => muted)).toHaveLength(1);
});

describe('what a kill left on disk, but no index lists, stays out of a start', () => {
  /** Saves the action's values and then stops, before the keys that it removes are gone. */
  async function killedIn(h, action) {
    const { removeMany } = h.storage;
    await new Promise(resolve => {
      h.storage.removeMany = () => new Promise(() => resolve());
      action();
    });
    h.storage.removeMany = removeMany;
    await h.restart();
  }

  test('rows, after Clear cache', async () => {
    const h = await remembered();
    h.clock.advance(HOUR);
    await h.sync();
    await killedIn(h, () => h.tracker.clearCache());
    await h.sync();
    expect(h.items()).toHaveLength(110);
  });

  test('a mark', async () => {
    const h = await remembered();
    h.storage.values.set(marks.index(h.repo('acme/app')).key, '[]');
    expect((await shownFirst(h)).filter(({ muted }) => muted)).toEqual([]);
  });

  test('a repository, which can then be added again', async () => {
    const h = await remembered();
    const repo = h.repo('acme/app');
    await killedIn(h, () => h.tracker.repos.remove([repo]));
    await h.tracker.repos.add(repo.serverId, 'acme/app');
    await h.sync();
    expect(h.items()).toHaveLength(110);
  });
});
