import { changeWorkload, workloadS } from '../../tools/fake-github';
import { createHarness, DAY } from '../support/harness';

function expectWithin({ requests, points }, mostRequests, mostPoints) {
  expect(requests).toBeLessThanOrEqual(mostRequests);
  expect(points).toBeLessThanOrEqual(mostPoints);
}

test('workload S stays within its budgets of requests and points', async () => {
  const h = createHarness();
  workloadS(h.github);
  await h.connect();
  const first = h.github.clearLog();
  expect(h.items()).toHaveLength(2000);
  expectWithin(first, 54, 150);

  const idleSync = async () => {
    h.github.clearLog();
    h.storage.clearLog();
    await h.sync();
    expect(
      h.storage.writes.filter(key => /\/(rows|text|marks)\//.test(key)),
    ).toEqual([]);
    return h.github.clearLog();
  };
  await h.sync();
  expectWithin(await idleSync(), 2, 6);
  expect(h.storage.reads.filter(key => key.includes('/text/'))).toEqual([]);

  const badge = h.badge();
  changeWorkload(h.github);
  await h.sync();
  expectWithin(h.github.clearLog(), 5, 10);
  expect(h.badge()).toBe(badge + 10);

  await h.sync();
  h.github.clearLog();
  h.clock.advance(DAY);
  await h.sync();
  // The daily work may add a tenth of a first sync's budget.
  expectWithin(h.github.clearLog(), 2 + 5, 6 + 15);
}, 120_000);
