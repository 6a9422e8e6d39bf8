import { expect, test } from './support/settings';

const MINUTE = 60_000;

test.beforeEach(({ github }) => {
  const repo = github.addRepo('acme/app');
  repo.openPull({ by: 'me', title: 'Fix the login redirect on slow networks' });
  repo.openPull({ title: 'Add search to the settings page' });
  github
    .addRepo('acme/docs')
    .openIssue({ title: 'The install guide is out of date' });
});

test('a comment alerts by itself at the interval, and a tap closes a sheet and opens the item', async ({
  app,
  page,
  github,
  alerts,
  clock,
}) => {
  await app.connect();
  await expect.poll(() => alerts.permissionRequests).toBe(1);
  await clock.advance(MINUTE);
  github.findRepo('acme/app').item(1).comment('ana', 'Looks **good**');
  await clock.advance(15 * MINUTE);
  await expect
    .poll(() => alerts.posted)
    .toMatchObject([
      {
        title: 'acme/app#1 · Fix the login redirect on slow networks',
        body: '1 comment from ana\nLooks good',
        silent: false,
      },
    ]);
  await expect.poll(() => alerts.badge).toBe(1);

  await app.button('Sort').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await alerts.tap(alerts.posted[0]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('item-detail')).toContainText('Looks good');
  await expect.poll(() => [alerts.badge, alerts.showing]).toEqual([0, []]);
  await app.open();
  await app.idle();
  expect([alerts.permissionRequests, alerts.posted.length]).toEqual([1, 1]);
});

test('rules set on the page hold alerts back, and the history says which', async ({
  app,
  page,
  github,
  alerts,
  clock,
  settings,
}) => {
  await app.connect();
  await settings.open('Notifications');
  await app.screenshot('notifications');
  await app.field('Login to ignore').fill('no!way');
  await app.button('Ignore').click();
  await expect(page.getByText('“no!way” is not a GitHub login.')).toBeVisible();
  await app
    .field('Login to ignore')
    .fill(' @Renovate[bot], https://github.com/ci-helper ');
  await app.field('Login to ignore').press('Enter');
  await expect(app.button('Stop ignoring ci-helper')).toBeVisible();
  await app.button('Choose a repository').click();
  await app.button('acme/docs').click();
  await page.getByRole('radio', { name: 'Nothing' }).click();
  await app.screenshot('repository-alerts');
  await settings.answer('Done');
  await expect(
    page.getByRole('button', { name: /acme\/docs.*Nothing/ }),
  ).toBeVisible();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await app.screenshot('notifications-rules');
  await app.expectAccessible();
  await settings.close();

  await clock.advance(MINUTE);
  const repo = github.findRepo('acme/app');
  repo.item(1).comment('renovate[bot]', 'Updated');
  repo.item(1).comment('ana', '@me can you look?');
  repo.item(2).merge('bo');
  github.findRepo('acme/docs').item(1).comment('cy', 'Same here');
  await app.sync();
  await expect
    .poll(() => alerts.posted)
    .toMatchObject([{ body: 'ana mentioned you\n@me can you look?' }]);

  await settings.open('AlertHistory');
  const entry = text =>
    page.getByTestId('history-entry').filter({ hasText: text });
  await expect(entry('ana mentioned you')).toContainText('Alerted');
  await expect(entry('renovate commented')).toContainText('Author is ignored');
  await expect(entry('bo merged it')).toContainText('Does not involve you');
  await expect(entry('cy commented')).toContainText(
    'Repository is set to Nothing',
  );
  await app.screenshot('alert-history');
  await app.expectAccessible();
  await app.button('Fewer like this').click();
  await expect(app.button('Turn off “Mention”')).toBeVisible();
  await app.screenshot('fewer-like-this');
  await app.button('Mute this item').click();
  await expect.poll(() => alerts.showing).toEqual([]);
  await page.getByRole('tab', { name: /^Held back/ }).click();
  await expect(page.getByTestId('history-entry')).toHaveCount(3);
  await entry('cy commented').click();
  await expect(page.getByTestId('item-detail')).toContainText('Same here');
});

test.describe('quiet hours', () => {
  test.use({ timezoneId: 'UTC' });

  test('end in one digest, and a tap lists its items', async ({
    app,
    page,
    github,
    alerts,
    clock,
    settings,
  }) => {
    await app.connect();
    const timeIn = minutes =>
      new Date(clock.now() + minutes * MINUTE).toISOString().slice(11, 16);
    await settings.open('Notifications');
    await settings.switch('Use quiet hours').click();
    await page.getByRole('button', { name: /^Monday/ }).click();
    await page.getByLabel('From', { exact: true }).fill(timeIn(-5));
    await page.getByLabel('Until', { exact: true }).fill(timeIn(10));
    for (const day of await page.getByRole('checkbox').all()) await day.check();
    await app.screenshot('quiet-day');
    await app.expectAccessible();
    await settings.answer('Save');
    await expect(page.getByText('Quiet right now')).toBeVisible();
    await app.screenshot('quiet-hours');
    await settings.close();

    await clock.advance(MINUTE);
    [1, 2].forEach(number =>
      github.findRepo('acme/app').item(number).comment('ana', 'Hello @me'),
    );
    await app.sync();
    await expect.poll(() => alerts.badge).toBe(2);
    expect(alerts.posted).toEqual([]);
    await clock.advance(10 * MINUTE);
    await expect
      .poll(() => alerts.posted)
      .toMatchObject([{ title: '2 items changed during quiet hours' }]);
    await alerts.tap(alerts.posted[0]);
    await expect(
      page.getByTestId('page:Rollup').getByTestId(/^row:/),
    ).toHaveCount(2);
    await app.screenshot('digest');
  });
});

test('a test notification can be sent', async ({ app, alerts, settings }) => {
  await app.connect();
  await settings.open('Notifications');
  await app.button('Send a test notification').click();
  await expect
    .poll(() => alerts.posted)
    .toMatchObject([{ title: 'Test notification' }]);
});

test.describe('with permission refused', () => {
  test.use({
    permissionAnswer: 'denied',
    viewport: { width: 320, height: 640 },
  });

  test('counts go on, and Settings says that notifications are off', async ({
    app,
    page,
    github,
    clock,
    settings,
  }) => {
    await app.connect();
    await clock.advance(MINUTE);
    github.findRepo('acme/app').item(1).comment('ana', 'Hello');
    await app.sync();
    await expect(app.row('acme/app#1').getByTestId('unread-count')).toHaveText(
      '1',
    );
    await settings.open();
    await expect(settings.link('Notifications')).toContainText(
      'Notifications off',
    );
    await settings.link('Notifications').click();
    await app.screenshot('notifications-off');
    await app.button('Send a test notification').click();
    await expect(page.getByTestId('toast')).toContainText('Not sent');
  });
});

test('sync health lists each run and the quota', async ({
  app,
  page,
  github,
  settings,
}) => {
  await app.connect();
  await settings.open('SyncHealth');
  const runs = page.getByTestId('sync-run');
  await expect(runs).toHaveText([
    /Setup changed.*s · \d+ requests · 3 changes · Done/,
  ]);
  await expect(page.getByText(/GraphQL points: [\d,]+ left/)).toBeVisible();
  await expect(
    page.getByText(/Every 15 minutes is the best case/),
  ).toBeVisible();
  github.failAlways('offline');
  await app.button('Sync now').click();
  await expect(runs).toHaveText([
    /By hand.*Cannot reach server/,
    /Setup changed/,
  ]);
  await app.screenshot('sync-health');
  await app.expectAccessible();
});
