import { readFile } from 'node:fs/promises';
import { expect, test } from './support/settings';

const INTERVAL = 'Sync interval (minutes)';
const RETENTION = 'Keep merged and closed items (days)';

test.beforeEach(async ({ app, github, clock }) => {
  const repo = github.addRepo('acme/app');
  const pulls = ['Read', 'Unread', 'Muted', 'Snoozed'].map(title =>
    repo.openPull({ by: 'me', title, labels: ['bug'] }),
  );
  github.addRepo('acme/noisy').openPull({});
  await app.connect();
  await clock.advance(60_000);
  pulls.forEach(pull => pull.comment('other', 'One'));
  pulls[1].comment('other', 'Two');
  await app.sync();
});

async function silenceTwo(app, page) {
  await app.row('acme/app#3').click();
  await app.button('Mute').click();
  await app.button('Back').click();
  await app.row('acme/app#4').click();
  await app.button('Snooze').click();
  await page.getByRole('dialog').getByText('1 day').click();
  await app.button('Back').click();
}

test('a number out of range gets a message at its field and is not saved', async ({
  app,
  page,
  settings,
}) => {
  await settings.open('SyncSettings');
  for (const text of ['4', '61', '7.5', '1e1', 'soon', '']) {
    await app.field(INTERVAL).fill(text);
    await app.field(INTERVAL).press('Enter');
    await expect(page.getByRole('alert')).toHaveText(
      'Enter a whole number from 5 to 60.',
    );
    await expect(app.field(INTERVAL)).toHaveValue(text);
  }
  await app.button('Back').click();
  await expect(settings.link('SyncSettings')).toContainText('Every 15 min');
});

test('a number is saved by Save or by leaving, and outlasts a restart', async ({
  app,
  settings,
}) => {
  await settings.open('SyncSettings');
  await app.field(RETENTION).fill(' ３０ ');
  await app.button('Save').click();
  await expect(app.field(RETENTION)).toHaveValue('30');
  await app.field(INTERVAL).fill('5');
  await app.button('Back').click();
  await expect(settings.link('SyncSettings')).toContainText('Every 5 min');

  await app.open();
  await settings.open('SyncSettings');
  await expect(app.field(INTERVAL)).toHaveValue('5');
  await expect(app.field(RETENTION)).toHaveValue('30');
});

test('a sync option that is off is neither requested nor shown, and fills in silently', async ({
  app,
  github,
  clock,
  alerts,
  settings,
}) => {
  async function toggleLabels() {
    await settings.open('SyncSettings');
    await settings.switch('Labels').click();
    await settings.close();
    await app.idle();
  }
  const row = app.row('acme/app#1');
  await expect(row.getByTestId('label:bug')).toBeVisible();
  await toggleLabels();
  await expect(row.getByTestId('label:bug')).toHaveCount(0);
  await clock.advance(60_000);
  github.findRepo('acme/app').item(1).label('urgent');
  github.clearLog();
  await app.sync();
  expect(
    JSON.stringify(github.requests.filter(({ query }) => query)),
  ).not.toContain('urgent');

  const alerted = alerts.posted.length;
  await toggleLabels();
  await expect(row.getByTestId('label:urgent')).toBeVisible();
  expect(alerts.posted).toHaveLength(alerted);
});

test('Snoozed and Muted list their items, open them and undo', async ({
  app,
  page,
  settings,
}) => {
  await silenceTwo(app, page);
  await settings.open();
  for (const [route, restore, empty] of [
    ['Muted', 'Unmute', 'Nothing is muted'],
    ['Snoozed', 'End snooze', 'Nothing is snoozed'],
  ]) {
    await expect(settings.link(route)).toContainText('1');
    await settings.link(route).click();
    const rows = page.getByTestId(`page:${route}`).getByTestId(/^row:/);
    await expect(rows).toHaveCount(1);
    await rows.click();
    await expect(
      page.getByTestId('item-detail').filter({ visible: true }),
    ).toContainText(route);
    await app.button('Back').click();
    await app.button(`${restore}: ${route}`).click();
    await expect(page.getByText(empty)).toBeVisible();
    await app.button('Back').click();
  }
});

test('Clear cache keeps every choice, and the same counts come back', async ({
  app,
  page,
  github,
  alerts,
  settings,
}) => {
  await app.row('acme/app#1').click();
  await expect.poll(() => alerts.badge).toBe(4);
  await app.button('Back').click();
  await silenceTwo(app, page);
  await settings.open('Repositories');
  await settings.hide('acme/noisy');
  await app.button('Back').click();
  await settings.link('SyncSettings').click();
  await settings.switch('Wi-Fi only').click();
  await app.button('Back').click();
  const alerted = alerts.posted.length;

  github.clearLog();
  await app.button('Clear cache').click();
  await settings.answer('Cancel');
  expect(github.requests).toEqual([]);
  await app.button('Clear cache').click();
  await settings.answer('Clear cache');
  await expect(page.getByTestId('toast')).toContainText('Cache cleared');
  await expect.poll(() => JSON.stringify(github.requests)).toContain('Unread');
  await app.idle();

  await app.open();
  await app.idle();
  await expect(app.row('acme/app#2').getByTestId('unread-count')).toHaveText(
    '2',
  );
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(app.row('acme/app#1').getByTestId('unread-count')).toHaveCount(
    0,
  );
  await expect(app.row('acme/app#3')).toContainText('Muted');
  await expect(app.section('snoozed')).toBeVisible();
  await expect(app.row('acme/noisy#1')).toHaveCount(0);
  await expect.poll(() => alerts.badge).toBe(2);
  expect(alerts.posted).toHaveLength(alerted);
  await settings.open('SyncSettings');
  await expect(settings.switch('Wi-Fi only')).toBeChecked();
});

test('exported choices come back after Reset, and a cut-off file is refused', async ({
  app,
  page,
  settings,
}) => {
  await silenceTwo(app, page);
  await settings.open();
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export choices/ }).click();
  const file = await readFile(await (await downloading).path());
  await app.button('Reset PR Tracker').click();
  await settings.answer('Remove everything');

  async function choose(buffer) {
    const choosing = page.waitForEvent('filechooser');
    await page
      .getByTestId('quick-start')
      .getByRole('button', { name: 'Import choices' })
      .click();
    await (
      await choosing
    ).setFiles({ name: 'choices.json', mimeType: 'application/json', buffer });
  }
  await choose(file.subarray(0, 200));
  await expect(page.getByRole('dialog')).toContainText('cut off');
  await settings.answer('OK');
  await choose(file);
  await expect(page.getByRole('dialog')).toContainText('github.com (me)');
  await settings.answer('Import');

  await page.getByRole('button', { name: /token/i }).click();
  await app.field('Token').fill('ghp_fake');
  await app.button('Save').click();
  await expect(app.row('acme/app#3')).toContainText('Muted');
});

test('the language switches at once and is remembered', async ({
  app,
  page,
  settings,
}) => {
  await settings.open();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
  await app.open();
  await expect(app.tab('拉取请求')).toBeVisible();
});

test.describe('when notifications are refused', () => {
  test.use({ permissionAnswer: 'denied' });

  test('Settings says so, and the badge still counts', async ({
    alerts,
    settings,
  }) => {
    await settings.open();
    await expect(settings.link('Notifications')).toContainText(
      'Notifications off',
    );
    expect(alerts.badge).toBe(5);
  });
});
