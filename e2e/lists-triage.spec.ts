import { addBusyMorning } from '../tools/preview/demo';
import { chooseFromMenu, listed, longSwipe, swipe } from './support/list';
import { expect, test } from './support/settings';

test.use({ hasTouch: true });

test('a busy morning is worked down to nothing, and stays so after a sync and a restart', async ({
  app,
  page,
  github,
}) => {
  const { myTurn } = addBusyMorning(github);
  await app.connect();
  const rowsListed = async () =>
    (await listed(page)).filter(id => id.includes('#'));
  const openMyTurn = () => page.getByTestId('view:myTurn').click();
  const caughtUp = page.getByText('All caught up');

  await app.tab('Issues').click();
  await openMyTurn();
  await expect(page.getByTestId(/^section:/)).toHaveCount(0);
  const issues = await rowsListed();
  for (const ref of issues) {
    await longSwipe(app.row(ref));
    await expect(app.row(ref)).toHaveCount(0);
  }
  await expect(caughtUp).toBeVisible();

  const pulls = myTurn.length - issues.length;
  await app.button(`${pulls} pull requests need you`).click();
  await expect.poll(rowsListed).not.toEqual([]);
  await chooseFromMenu(app.row((await rowsListed())[0]), 'Select');
  await app.button('Select all').click();
  await app.expectAccessible();
  await app.button('Done').click();
  await expect(page.getByTestId('toast')).toContainText(`Done: ${pulls} items`);

  for (const step of [() => app.sync(), () => app.open(), () => app.sync()]) {
    await step();
    await expect(caughtUp).toBeVisible();
    await expect(page.getByTestId(/^tab-turn:/)).toHaveCount(0);
  }
});

async function connectToTwoPulls({ app, github }) {
  const repo = github.addRepo('acme/app');
  for (const title of ['Fix login', 'Refresh the session']) {
    repo.openPull({ by: 'me', title }).comment('other', 'Hello');
  }
  await app.connect();
  return app.row('acme/app#1');
}

test('a double tap is one action, with a working Undo', async ({
  app,
  page,
  github,
  settings,
}) => {
  const row = await connectToTwoPulls({ app, github });
  const toast = page.getByTestId('toast');
  async function doubleTap(target) {
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    // The page's clock stands still, so that a slow machine cannot pull the taps apart.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    for (let taps = 0; taps < 2; taps++) {
      await page.mouse.click(x + width / 2, y + height / 2);
      await page.clock.runFor(300);
    }
    await page.clock.resume();
  }
  async function expectOnce(name, message) {
    await doubleTap(app.button(name));
    await expect(toast).toContainText(message);
    await doubleTap(app.button('Undo'));
    await expect(page.getByTestId('unread-count')).toHaveCount(2);
    await expect(page.getByTestId('item-detail')).toHaveCount(0);
  }

  await expectOnce('Mark list read', 'Marked read: 2 items');
  await expectOnce('Mark Mine read', 'Marked read: 2 items');
  await swipe(row);
  await expectOnce('Mark read', 'Marked read: app #1');

  await chooseFromMenu(row, 'Snooze', '1 day');
  await chooseFromMenu(app.row('acme/app#2'), 'Snooze', '1 week');
  await settings.open('Snoozed');
  const endSnooze = page.getByRole('button', { name: /^End snooze/ });
  await doubleTap(endSnooze.first());
  await expect(toast).toContainText('Snooze ended: app #1');
  await expect(endSnooze).toHaveCount(1);
});

test('quick clicks that are each meant all act', async ({
  app,
  page,
  github,
}) => {
  const row = await connectToTwoPulls({ app, github });
  const toast = page.getByTestId('toast');
  // However slow the machine, no time passes between the clicks.
  await page.evaluate(() => {
    Object.defineProperty(MouseEvent.prototype, 'timeStamp', { value: 1 });
  });
  await row.click();
  for (const name of ['Done', 'Not done', 'Star', 'Unstar', 'Mute', 'Unmute']) {
    await app.button(name).click();
  }
  await expect(toast).toContainText('Unmuted: app #1');
  await expect(app.button('Done')).toBeVisible();
  await expect(app.button('Star')).toBeVisible();
  await app.button('Snooze').click();
  await page.getByRole('button', { name: '1 hour' }).click();
  await expect(toast).toContainText('Snoozed until');
  await app.button('Back').click();
  await app.sync();
  // A row is a link, so its title is never taken for a button's name.
  await expect(page.getByRole('button', { name: 'Refresh' })).toHaveCount(1);
});

test('the swipes hold what Display says, and a long one acts either way', async ({
  app,
  page,
  github,
  settings,
}) => {
  const row = await connectToTwoPulls({ app, github });
  await swipe(row, 380, 20);
  await expect(page.getByTestId('toast')).toContainText('Done: app #1');
  await app.button('Close message').click();

  await settings.open('Display');
  await settings.switch('Mute').click();
  await settings.switch('Star').click();
  await page.getByRole('button', { name: /^Long swipe/ }).click();
  await page.getByRole('radio', { name: 'Mute' }).click();
  await settings.close();

  await swipe(row);
  await expect(app.button('Star')).toBeVisible();
  await expect(app.button('Mute')).toHaveCount(0);
  await longSwipe(app.row('acme/app#2'));
  await expect(app.row('acme/app#2')).toContainText('Muted');
  await expect(page.getByTestId('item-detail')).toHaveCount(0);
});

test('a toast rises above a notice', async ({ app, page, github }) => {
  await connectToTwoPulls({ app, github });
  github.revokeToken();
  await app.sync();
  await app.button('Mark list read').click();
  const toast = await page.getByTestId('toast').boundingBox();
  const notice = await page.getByText(/Token invalid or expired/).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(notice.y);
  await app.button('New token').click({ trial: true, timeout: 3000 });
});
