import { readHistory } from '../../src/core/alerts';
import { remediesFor } from '../../src/features/alerts/remedies';
import { scene } from './scene';

test('silenced events never push out those that alerted, and one more is a small write', async () => {
  const { h, mine, theirs, keys, history } = await scene();
  for (let n = 0; n < 120; n++) mine.comment('ana', 'Mine');
  await h.sync();
  for (let n = 0; n < 120; n++) theirs.comment('ana', 'Theirs');
  await h.sync();
  await h.tracker.items.markRead(keys(mine, theirs));
  const writes = jest.spyOn(h.storage, 'setMany');
  mine.merge('ana');
  await h.sync();

  expect(await history()).toEqual([
    'merge alerted',
    ...Array(100).fill('comment notInvolved'),
    ...Array(99).fill('comment alerted'),
  ]);
  const ofAlerts = writes.mock.calls
    .flatMap(([entries]) => Object.entries(entries))
    .filter(([key]) => key.includes('alert'));
  expect(ofAlerts.join('').length).toBeLessThan(4000);
});

const view = {
  id: '1',
  name: 'P0',
  query: 'label:P0',
  layout: null,
  alerts: true,
};
const using =
  settings =>
  ({ h }) =>
    h.tracker.updateSettings(settings);

test.each([
  ['Turn off “New comment”', () => {}, ({ mine }) => mine.comment('ana', 'Hi')],
  [
    'Set “New comment” to Involving me',
    using({ alertComment: 'all' }),
    ({ theirs }) => theirs.comment('ana', 'Hi'),
  ],
  [
    'Set acme/app back to Default',
    ({ h }) => h.tracker.repos.setAlerts([h.repo('acme/app')], 'everything'),
    ({ theirs }) => theirs.comment('ana', 'Hi'),
  ],
  [
    'Turn off “New items in my repositories”',
    ({ h }) => {
      h.github.addRepo('me/own');
      return h.sync({ watchList: true });
    },
    ({ h }) => h.github.findRepo('me/own').openIssue({}),
  ],
  [
    'Keep bots silent',
    using({ alertBots: true }),
    ({ mine }) => mine.comment('ci[bot]', 'Hi'),
  ],
  [
    'Alert only when CI fails',
    () => {},
    ({ mine }) => mine.push().check('build', 'SUCCESS'),
  ],
  [
    'Switch off @acme/core',
    () => {},
    ({ theirs }) => theirs.comment('ana', 'Hi @acme/core'),
  ],
  [
    'Turn off this view’s alerts',
    using({ savedViews: [view] }),
    ({ repo }) => repo.openIssue({ labels: ['P0'] }),
  ],
])('Fewer like this first offers: %s', async (label, arrange, happen) => {
  const s = await scene();
  async function sounds() {
    happen(s);
    await s.h.sync();
    return s.h.heard().length;
  }
  await arrange(s);
  expect(await sounds()).toBe(1);
  const entry = readHistory(s.h.tracker.store).find(
    ({ outcome }) => outcome === 'alerted',
  );
  const [remedy] = remediesFor(s.h.tracker, entry);
  expect(remedy.label).toBe(label);
  const undo = await remedy.apply();
  expect(await sounds()).toBe(0);
  await undo();
  expect(await sounds()).toBe(1);
});

test('Fewer like this offers no narrower reach for an event that was about me', async () => {
  const { h, mine } = await scene({ settings: { alertComment: 'all' } });
  mine.comment('ana', 'Hi');
  await h.sync();
  const [entry] = readHistory(h.tracker.store);
  expect(remediesFor(h.tracker, entry).map(({ label }) => label)).toEqual([
    'Turn off “New comment”',
    'Mute this item',
  ]);
});
