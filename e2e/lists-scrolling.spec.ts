import { expect, test } from './support';
import {
  chooseFromMenu,
  expectListed,
  listed,
  MINUTE,
  scrollList,
} from './support/list';

test.use({ hasTouch: true });

function openPulls(github, count: number) {
  const repo = github.addRepo('acme/app');
  // The first is the latest, so the rows are listed by number.
  return Array.from({ length: count }, (_, index) =>
    github.ago((index + 1) * MINUTE, () =>
      repo.openPull({ by: 'me', title: `Change ${index + 1}` }),
    ),
  );
}

async function scrollIntoLongList({ app, page, github }) {
  const pulls = openPulls(github, 40);
  await app.connect();
  await scrollList(page, 1000);
  await expect(app.row('acme/app#20')).toBeInViewport();
  return pulls;
}

test('a sync updates a scrolled list in place, and new order waits behind a button', async ({
  app,
  page,
  github,
  clock,
}) => {
  const pulls = await scrollIntoLongList({ app, page, github });
  const row = app.row('acme/app#20');
  const before = await row.boundingBox();

  await clock.advance(MINUTE);
  pulls[1].merge('other');
  github.repos[0].openPull({ by: 'me', title: 'Newer' });
  await clock.advance(MINUTE);
  pulls[19].comment('other', 'Hello');
  await app.sync();

  await expect(row.getByTestId('unread-count')).toHaveText('1');
  expect(await row.boundingBox()).toEqual(before);

  await app.button('Show updates').click();
  await expect
    .poll(async () => (await listed(page)).slice(0, 5))
    .toEqual([
      'section:mine',
      'acme/app#20',
      'acme/app#41',
      'acme/app#1',
      'acme/app#3',
    ]);
  await expect(app.button('Show updates')).toHaveCount(0);
});

test('at the top, rows move only once the finger lifts', async ({
  app,
  page,
  github,
  clock,
}) => {
  const pulls = openPulls(github, 2);
  await app.connect();
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 600 }],
  });

  pulls[1].comment('other', 'Hello');
  await clock.advance(16 * MINUTE);
  await expect(app.row('acme/app#2').getByTestId('unread-count')).toHaveText(
    '1',
  );
  expect(await listed(page)).toEqual([
    'section:mine',
    'acme/app#1',
    'acme/app#2',
  ]);

  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect
    .poll(() => listed(page))
    .toEqual(['section:mine', 'acme/app#2', 'acme/app#1']);
});

test('a row left open by a finger holds the list, and says when updates wait', async ({
  app,
  page,
  github,
}) => {
  openPulls(github, 2);
  await app.connect();
  const y = (await app.row('acme/app#2').boundingBox()).y + 20;
  const touch = await page.context().newCDPSession(page);
  for (let x = 330; x >= 60; x -= 30) {
    await touch.send('Input.dispatchTouchEvent', {
      type: x === 330 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  // The finger rests before it lifts: after a fling, Chromium spends the next tap on stopping it.
  await page.waitForTimeout(300);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(app.button('Mute')).toBeVisible();

  github.repos[0].openPull({ by: 'me' });
  await app.sync();
  await expect(app.row('acme/app#3')).toHaveCount(0);
  await app.button('Show updates').tap();
  await expect(app.row('acme/app#3')).toBeVisible();
  await expect(app.button('Mute')).toHaveCount(0);
});

test('the user’s own snooze and its Undo show at once in a scrolled list', async ({
  app,
  page,
  github,
}) => {
  await scrollIntoLongList({ app, page, github });
  await chooseFromMenu(app.row('acme/app#20'), 'Snooze', '1 day');
  await expect(app.row('acme/app#20')).toHaveCount(0);
  await expect(app.row('acme/app#21')).toBeInViewport();
  await app.button('Undo').click();
  await expect(app.row('acme/app#20')).toBeInViewport();
});

test('the header sticks, and each tab keeps its place', async ({
  app,
  page,
  github,
}) => {
  openPulls(github, 40);
  await app.connect();
  const header = page.getByTestId('section:mine');
  const resting = await header.boundingBox();
  await scrollList(page, 1000);
  await expect(app.row('acme/app#20')).toBeInViewport();
  await expect.poll(() => header.boundingBox()).toEqual(resting);
  const place = await app.row('acme/app#20').boundingBox();

  await app.tab('Issues').click();
  await app.tab('Pull Requests').click();
  await expect.poll(() => app.row('acme/app#20').boundingBox()).toEqual(place);

  await header.click();
  await expect.poll(() => listed(page)).toEqual(['section:mine']);
});

test('a new filter starts at the top, and typing goes on', async ({
  app,
  page,
  github,
}) => {
  await scrollIntoLongList({ app, page, github });
  await app.field('Filter').pressSequentially('change', { delay: 150 });
  await expect(app.field('Filter')).toHaveValue('change');
  await expect(app.row('acme/app#1')).toBeInViewport();
});

test('fewer than 100 rows are mounted anywhere in a list of 20,000', async ({
  app,
  page,
  github,
}) => {
  test.setTimeout(600_000);
  for (let index = 0; index < 40; index++) {
    const repo = github.addRepo(`acme/app-${index}`);
    github.ago(MINUTE, () =>
      Array.from({ length: 500 }, () => repo.openIssue()),
    );
  }
  await app.submitQuickStart();
  await app.tab('Issues').click();
  await expect(app.section('others')).toContainText('20000', {
    timeout: 540_000,
  });

  const rows = page.locator('[data-testid^="row:"]');
  for (const top of [600, 5000, 400_000, 900_000, 9_000_000, 0]) {
    const before = await listed(page);
    await scrollList(page, top);
    await expect.poll(() => listed(page)).not.toEqual(before);
    expect(await rows.count()).toBeGreaterThan(5);
    expect(await rows.count()).toBeLessThan(100);
  }
});

test('a row whose size is reported after a filter has shortened the list breaks nothing', async ({
  app,
  page,
  github,
  clock,
}) => {
  openPulls(github, 8);
  await app.connect();
  // A browser reports sizes from a timer, which waits here until the filter has run.
  await page.clock.pauseAt(clock.now() + 5000);
  await page.setViewportSize({ width: 360, height: 844 });
  await page.waitForTimeout(200);
  await app.field('Filter').fill('#8');
  await expectListed(page, ['section:mine', 'acme/app#8']);
  await page.clock.runFor(1000);
  await expectListed(page, ['section:mine', 'acme/app#8']);
});
