import { createHarness, DAY } from '../support/harness';

let h, app, lib;
beforeEach(() => {
  h = createHarness();
  app = h.github.addRepo('acme/app');
  lib = h.github.addRepo('oss/lib', { watched: false });
});

test('while searches for issues are refused, a new review request still alerts', async () => {
  h.github.failAlways('forbidden', {
    when: ({ variables }) => /is:issue/.test(JSON.stringify(variables)),
  });
  await h.connect();
  lib.openPull({ reviewers: ['me'] });
  await h.sync();

  expect(h.heard()).toEqual([expect.stringContaining('reviewRequest')]);
});

test.each([false, true])(
  'a watch list that keeps failing is reported, and stops nothing else; asked for: %s',
  async watchList => {
    const [merged, added] = [app.openPull().merge(), lib.openPull()];
    const { id } = await h.connect();
    h.github.failAlways(502, { path: '/user/subscriptions' });
    h.clock.advance(8 * DAY);
    await h.tracker.repos.add(id, 'oss/lib');

    expect((await h.sync({ watchList })).outcome).toBe('serverError');
    expect([!!h.item(merged), !!h.item(added)]).toEqual([false, true]);
  },
);

test('a limit that a sync meets also holds for the item that was opened meanwhile', async () => {
  const pull = app.openPull();
  await h.connect();
  let opening;
  h.github.beforeRequest = async () => {
    opening ??= h.tracker.items.refresh(h.item(pull).key).catch(e => e.kind);
    await new Promise(setImmediate);
  };
  h.github.fail({ status: 403, retryAfter: 3000 });
  h.github.clearLog();
  await h.sync();
  expect(await opening).toBe('rateLimited');
  await h.sync();

  expect(h.github.requests).toHaveLength(1);
});
