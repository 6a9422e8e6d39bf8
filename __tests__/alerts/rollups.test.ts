import { rollupNews } from '../../src/core/alerts';
import { DAY, HOUR, MINUTE } from '../support/harness';
import { quietForAnHour, scene } from './scene';

async function night({ h }, items) {
  await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
  items.forEach(item => item.comment('ana', 'Hello'));
  await h.sync();
  h.clock.advance(HOUR);
  await h.sync();
}

test('a digest left in the tray gives way to the next night’s, which counts what is new', async () => {
  const s = await scene({ issues: 3 });
  await night(s, [s.mine, s.many[0], s.many[1]]);
  await night(s, [s.many[2]]);
  expect(s.h.heard()).toEqual(['digest', 'digest']);
  expect(s.words('digest')).toEqual({
    title: '1 item changed during quiet hours',
    body: 'acme/app#5: 1 comment from ana\n3 earlier items are still unread',
    opens: 'digest',
  });
});

test('a summary left in the tray does so too', async () => {
  const { h, many, words } = await scene({ issues: 21 });
  for (const burst of [many.slice(0, 12), many.slice(12)]) {
    burst.forEach(issue => issue.comment('ana', 'Hello'));
    await h.sync();
  }
  expect(words('summary').title).toBe('1 more item has news');
  expect(words('summary').body).toMatch(/\n4 earlier items are still unread$/);
});

test('a tapped digest still lists its items after a cold start, and the next starts afresh', async () => {
  const s = await scene({ issues: 3 });
  const listed = () =>
    Object.values(rollupNews(s.h.tracker, 'digest'))
      .flat()
      .map(({ item }) => item.row.number);
  await night(s, [s.mine, s.many[0]]);
  s.h.notifier.tray.clear();
  await s.h.restart();
  expect([listed(), s.tray()]).toEqual([[1, 3], []]);
  await night(s, [s.many[1]]);
  expect(listed()).toEqual([4]);
});

test('the history says what became of what waited for the digest', async () => {
  const { h, mine, theirs, keys, history } = await scene();
  await h.tracker.updateSettings(quietForAnHour(h.clock.now()));
  mine.comment('ana', 'Hello');
  await h.sync();
  theirs.assign('me', 'ana');
  await h.sync();
  expect(await history()).toEqual([
    'assignment quietHours',
    'comment quietHours',
  ]);
  await h.tracker.items.markRead(keys(mine));
  h.clock.advance(HOUR);
  await h.tracker.tick();
  expect(await history()).toEqual(['assignment digest', 'comment dropped']);
});

test('three weeks caught up in short runs on a slow server are one burst, mine first, and fresh mentions are heard', async () => {
  const { h, repo, words } = await scene({ issues: 1 });
  const pulls = Array.from({ length: 400 }, (_, n) =>
    repo.openPull({ by: n < 6 ? 'me' : 'other' }),
  );
  const [during, after] = [repo.openIssue({}), repo.openIssue({})];
  await h.sync();
  await h.tracker.items.markRead(h.items().map(({ key }) => key));
  h.heard();
  for (const pull of pulls) {
    h.clock.advance((21 * DAY) / pulls.length);
    pull.comment('ana', 'Hello');
  }
  h.github.slow = ms => h.clock.advance(ms);
  async function run() {
    h.clock.advance(15 * MINUTE);
    await h.restart();
    const deadline = h.clock.now() + 25_000;
    return (await h.tracker.sync({ trigger: 'background', deadline })).outcome;
  }

  expect(await run()).toBe('stopped');
  during.comment('bo', 'Now, @me');
  let runs = 2;
  while ((await run()) === 'stopped') runs++;
  after.comment('bo', 'And now, @me');
  await run();

  expect(runs).toBeGreaterThan(2);
  const sounds = h.notifier.takeSounds();
  const mentions = sounds.filter(({ lead }) => lead === 'mention');
  expect(mentions.map(({ item }) => item.row.id)).toEqual([
    during.id,
    after.id,
  ]);
  // The first mention took the eighth place.
  expect(
    sounds
      .filter(one => !mentions.includes(one))
      .map(({ item, kind }) => item?.row.author ?? kind),
  ).toEqual([...Array(6).fill('me'), 'other', 'summary']);
  expect(words('summary').title).toBe('393 more items have news');
});

test('a mention made while a burst is being fetched sounds by itself', async () => {
  const { h, many, theirs } = await scene({ issues: 12 });
  many.forEach(issue => issue.assign('me', 'ana'));
  h.notifier.afterPost = ({ kind }) => {
    if (kind !== 'summary' || theirs.replies.length > 0) return;
    h.clock.advance(5000);
    theirs.comment('bo', 'Now, @me');
  };
  await h.sync();
  expect(h.heard().slice(8)).toEqual(['summary', '#2: comment bo, mention bo']);
});

test.each([-HOUR, HOUR])(
  'with the device’s clock %d ms off, a burst is 8 and the next is heard',
  async skew => {
    const { h, many } = await scene({ issues: 30 });
    h.clock.skew = skew;
    for (const issue of many) {
      h.clock.advance(1000);
      issue.comment('ana', issue.number % 2 ? 'Hello' : 'Hello @me');
    }
    await h.sync();
    expect(h.heard()).toHaveLength(9);
    many[0].comment('bo', 'Again');
    await h.sync();
    expect(h.heard()).toHaveLength(1);
  },
);
