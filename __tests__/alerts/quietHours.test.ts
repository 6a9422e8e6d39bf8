import { execFileSync } from 'node:child_process';
import { isQuiet } from '../../src/core/alerts';
import { HOUR } from '../support/harness';
import { quietForAnHour, scene } from './scene';

const onlyOn = (day, from, to) => ({
  quietHours: true,
  quietWeek: Array.from({ length: 7 }, (_, each) =>
    each === day ? { from, to } : null,
  ),
});

test.each([
  ['2027-01-09T21:59', false],
  ['2027-01-09T22:00', true],
  ['2027-01-10T06:59', true],
  ['2027-01-10T07:00', false],
  ['2027-01-10T23:00', false],
  ['2027-01-09T03:00', false],
])('Saturday night’s span at %s: %s', (time, quiet) => {
  expect(isQuiet(onlyOn(6, 22 * 60, 7 * 60), new Date(time).getTime())).toBe(
    quiet,
  );
});

test('a whole day is quiet from midnight to midnight', () => {
  const times = ['09T23:59', '10T00:00', '10T23:59', '11T00:00'];
  expect(
    times.map(time =>
      isQuiet(onlyOn(0, 0, 0), new Date(`2027-01-${time}`).getTime()),
    ),
  ).toEqual([false, true, true, false]);
});

test('All day adds the day to its night, and takes nothing from the next morning', () => {
  const settings = onlyOn(0, 22 * 60, 7 * 60);
  settings.quietWeek[0].allDay = true;
  const times = ['09T23:59', '10T00:00', '10T12:00', '11T06:59', '11T07:00'];
  expect(
    times.map(time => isQuiet(settings, new Date(`2027-01-${time}`).getTime())),
  ).toEqual([false, true, true, true, false]);
});

test('a notification tells the night’s CI result, not the evening’s', async () => {
  const { h, mine } = await scene();
  mine.check('build', 'FAILURE');
  await h.sync();
  await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
  mine.check('build', 'SUCCESS');
  await h.sync();
  h.clock.advance(2 * HOUR);
  await h.sync();
  mine.comment('other', 'Good morning');
  await h.sync();

  expect(h.heard()).toEqual([
    '#1: status failure',
    'digest',
    '#1: status success, comment other',
  ]);
});

/** The instants at which quiet hours begin or end. Jest cannot change its own time zone. */
function turnsInNewYork(settings, start) {
  const script = `
    const quiet = time => (${isQuiet})(${JSON.stringify(settings)}, time);
    const start = Date.parse('${start}');
    for (let time = start; time < start + 864e5; time += 6e4) {
      if (quiet(time) !== quiet(time - 6e4)) console.log(new Date(time).toISOString().slice(11, 16));
    }`;
  const env = { TZ: 'America/New_York' };
  return execFileSync(process.execPath, ['-e', script], {
    env,
    encoding: 'utf8',
  })
    .trim()
    .split('\n');
}

test.each([
  ['go forward', '2027-03-14T00:00Z', 7 * 60, ['03:00', '11:00']],
  ['skip the end', '2027-03-14T00:00Z', 150, ['03:00', '07:30']],
  ['go back', '2027-11-07T00:00Z', 7 * 60, ['02:00', '12:00']],
  ['pass the end twice', '2027-11-07T00:00Z', 90, ['02:00', '05:30']],
])(
  'quiet hours end once, by the wall clock, when clocks %s',
  (_, start, to, turns) => {
    expect(turnsInNewYork(onlyOn(6, 22 * 60, to), start)).toEqual(turns);
  },
);

async function quietScene(settings = {}) {
  const s = await scene({ issues: 12 });
  await s.h.tracker.updateSettings({
    ...quietForAnHour(s.h.clock.now()),
    ...settings,
  });
  return s;
}

test('what quiet hours held comes as one digest, less what was read meanwhile', async () => {
  const { h, many, mine, keys, history } = await quietScene();
  many.forEach(issue => issue.comment('other', 'Hello'));
  await h.sync();
  mine.comment('other', '@me look');
  await h.sync();
  expect(h.notifier.posts).toEqual([]);
  expect(h.notifier.badge).toBe(13);
  expect((await history())[0]).toBe('mention quietHours');

  await h.tracker.items.markRead(keys(many[0]));
  h.clock.advance(HOUR);
  await h.restart();
  await h.sync();
  expect(h.heard()).toEqual(['digest']);
  const { news } = h.notifier.tray.get('digest');
  expect([news.length, news[0].item.row.number]).toEqual([12, mine.number]);
});

test('a mention can be let through, and its item is then left out of the digest', async () => {
  const { h, mine, theirs } = await quietScene({ quietAllowsUrgent: true });
  mine.comment('ana', 'Hello');
  theirs.comment('ana', 'Hello');
  await h.sync();
  mine.comment('bo', '@me look');
  await h.sync();
  expect(h.heard()).toEqual(['#1: comment ana, comment bo, mention bo']);
  h.clock.advance(HOUR);
  await h.tracker.tick();
  expect(h.heard()).toEqual(['digest']);
  expect(
    h.notifier.tray.get('digest').news.map(({ item }) => item.row.number),
  ).toEqual([2]);
});

test('an expired token waits for the end of quiet hours, and an empty night gives no digest', async () => {
  const { h } = await quietScene();
  h.github.revokeToken('ghp_fake');
  await h.sync();
  expect(h.heard()).toEqual([]);
  h.clock.advance(HOUR);
  await h.tracker.tick();
  expect(h.heard()).toEqual(['token']);
});
