import {
  mutedItems,
  snoozedItems,
} from '../../src/features/settings/quietItems';
import { createHarness, DAY, HOUR } from '../support/harness';

test('snoozes go by their likely end, and both lists stay whole through Clear cache', async () => {
  const h = createHarness();
  const repo = h.github.addRepo('acme/app');
  const pulls = [1, 2, 3, 4, 5].map(() => repo.openPull());
  h.clock.advance(HOUR);
  repo.openPull();
  await h.connect();
  const { items, snapshot } = h.tracker;
  const keys = pulls.map(pull => [h.item(pull).key]);
  const ends = ['reply', h.clock.now() + DAY, 'ci', h.clock.now() + HOUR];
  for (const [index, end] of ends.entries())
    await items.snooze(keys[index], end);
  await items.setMuted(keys[4], true);
  const listed = () =>
    [snoozedItems, mutedItems].map(select =>
      select(snapshot()).map(({ row }) => row.number),
    );
  expect(listed()).toEqual([[3, 4, 2, 1], [5]]);

  await h.tracker.clearCache();
  expect(listed()).toEqual([[3, 4, 2, 1], [5]]);
  await items.setMuted(keys[4], false);
  expect(listed()).toEqual([[3, 4, 2, 1], []]);
  await h.sync();
  expect(listed()).toEqual([[3, 4, 2, 1], []]);
});
