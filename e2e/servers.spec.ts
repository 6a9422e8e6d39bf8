import { expect, keptSecrets, test } from './support/settings';

const HOST = 'git.acme.test';

test.beforeEach(async ({ app, github, clock }) => {
  const pull = github.addRepo('acme/app').openPull({ by: 'me', title: 'Fix' });
  github.addRepo('acme/noisy').openPull({});
  await app.connect();
  await clock.advance(60_000);
  pull.comment('other', 'Hello');
  await app.sync();
});

async function edit(settings) {
  await settings.open('Servers');
  await settings.server('github.com').click();
}

test('Test uses the saved token or the typed one, and saves nothing', async ({
  app,
  page,
  settings,
}) => {
  await edit(settings);
  await app.button('Test').click();
  await expect(page.getByTestId('toast')).toContainText('Signed in as me');
  await app.field('Token').fill('ghp_wrong');
  await app.button('Test').click();
  await expect(page.getByText('Token rejected')).toBeVisible();
  await app.open();
  await app.sync();
  await settings.open('Servers');
  await expect(settings.server('github.com')).toContainText('Last synced');
  await expect(settings.server('github.com')).not.toContainText('Token');
});

test('the saved token goes to another host only after a yes', async ({
  app,
  page,
  network,
  settings,
}) => {
  const other = network.addServer(HOST);
  await edit(settings);
  await settings.setHost(HOST);
  for (const action of ['Test', 'Save']) {
    await app.button(action).click();
    await expect(page.getByRole('dialog')).toContainText(
      /github\.com.*git\.acme\.test/,
    );
    await settings.answer('Cancel');
  }
  expect(other.requests).toEqual([]);
  await expect(app.field('API host')).toHaveValue(HOST);

  await app.button('Test').click();
  await settings.answer('Send token');
  await expect(page.getByTestId('toast')).toContainText('Signed in as me');
  expect(other.requests).toHaveLength(1);
});

test('leaving with unsaved typing asks first', async ({ app, settings }) => {
  await edit(settings);
  await app.field('Label').fill('Home');
  await app.button('Back').click();
  await settings.answer('Keep editing');
  await expect(app.field('Label')).toHaveValue('Home');
  await app.button('Back').click();
  await settings.answer('Discard');

  await settings.server('github.com').click();
  await app.field('Label').fill(' Home ');
  await app.button('Save').click();
  await expect(settings.server('Home')).toBeVisible();
});

test('the same account cannot be added twice', async ({
  app,
  page,
  github,
  settings,
}) => {
  github.addToken('ghp_second', { login: 'me' });
  await settings.open('Servers');
  await settings.submitServer({ token: 'ghp_second' });
  await expect(page.getByRole('alert')).toContainText('already');
  await expect(app.field('Token')).toHaveValue('ghp_second');
  await expect(page.getByTestId(/^server:/)).toHaveCount(1);
});

test('a disabled server neither syncs nor counts, until it is enabled again', async ({
  app,
  github,
  alerts,
  settings,
}) => {
  async function toggle() {
    await edit(settings);
    await settings.switch('Enabled').click();
    await app.button('Save').click();
    await expect(settings.server('github.com')).toBeVisible();
  }
  await toggle();
  await expect(settings.server('github.com')).toContainText('Disabled');
  await expect.poll(() => alerts.badge).toBe(0);
  github.clearLog();
  await settings.close();
  await app.button('Refresh').click();
  await app.idle();
  expect(github.requests).toEqual([]);

  await toggle();
  await expect.poll(() => alerts.badge).toBe(1);
});

test('a new token after an expired one resumes with every choice', async ({
  app,
  page,
  github,
  clock,
  alerts,
  settings,
}) => {
  await settings.open('Repositories');
  await settings.hide('acme/noisy');
  await settings.close();
  await app.idle();
  const alerted = alerts.posted.length;
  github.revokeToken('ghp_fake');
  await app.sync();
  await expect.poll(() => alerts.posted).toHaveLength(alerted + 1);

  await settings.open();
  await expect(settings.link('Servers')).toContainText('Needs attention');
  await settings.link('Servers').click();
  await expect(settings.server('github.com')).toContainText(
    'Token invalid or expired',
  );
  await settings.server('github.com').click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Paste your token.');

  github.addToken('ghp_new', { login: 'me' });
  await clock.advance(60_000);
  github.findRepo('acme/app').item(1).comment('other', 'Still there?');
  await app.field('Token').fill('ghp_new');
  await app.button('Save').click();
  await expect.poll(() => alerts.badge).toBe(2);
  await expect(settings.server('github.com')).not.toContainText('Token');
  await settings.close();
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(app.row('acme/noisy#1')).toHaveCount(0);
});

test('a lost token is asked for, and nothing else is lost', async ({
  app,
  page,
  settings,
}) => {
  await page.evaluate(() => sessionStorage.clear());
  await app.open();
  await app.sync();
  await edit(settings);
  await expect(page.getByText('Paste a new token below')).toBeVisible();
  await app.field('Token').fill('ghp_fake');
  await app.button('Save').click();
  await expect(settings.server('github.com')).not.toContainText(/token/i);
  await settings.close();
  await expect(app.row('acme/app#1').getByTestId('unread-count')).toHaveText(
    '1',
  );
});

test('another account’s token asks, then starts afresh', async ({
  app,
  page,
  github,
  settings,
}) => {
  github.addToken('ghp_ada', { login: 'ada' });
  await edit(settings);
  await app.field('Token').fill('ghp_ada');
  await app.button('Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    'belongs to ada, not me',
  );
  await settings.answer('Cancel');
  await expect(settings.server('github.com')).not.toContainText('ada');

  await app.button('Save').click();
  await settings.answer('Switch account');
  await expect(settings.server('github.com')).toContainText('ada');
  await settings.close();
  await app.idle();
  await expect(app.section('others')).toBeVisible();
  await expect(app.section('mine')).toHaveCount(0);
});

test('each server shows its own error or pause', async ({
  app,
  github,
  network,
  settings,
}) => {
  const company = network.addServer(HOST);
  company.addRepo('corp/api').openPull({});
  await settings.open('Servers');
  await settings.submitServer({ label: 'Work', host: HOST });
  await expect(settings.server('Work')).toContainText('Last synced');
  await settings.close();

  company.failAlways('offline');
  github.fail('rateLimited');
  await app.sync();

  await settings.open('Servers');
  await expect(settings.server('Work')).toContainText('Cannot reach server');
  await expect(settings.server('Work')).not.toContainText('Paused');
  await expect(settings.server('github.com')).toContainText(/Paused until \d/);
  await expect(settings.server('github.com')).not.toContainText('Cannot reach');
});

test('deleting the last server during a sync returns to Quick start', async ({
  app,
  page,
  github,
  alerts,
  settings,
}) => {
  const held = Promise.withResolvers();
  github.findRepo('acme/app').item(1).comment('other', 'Too late');
  github.beforeRequest = () => held.promise;
  await app.button('Refresh').click();
  await edit(settings);
  await app.field('Label').fill('Unsaved');
  await app.button('Delete').click();
  await settings.answer('Cancel');
  await app.button('Delete').click();
  await settings.answer('Delete');
  await expect(app.button('Connect')).toBeVisible();
  held.resolve();

  await expect.poll(() => alerts.badge).toBe(0);
  await expect.poll(() => alerts.showing).toEqual([]);
  await app.open();
  await expect(app.button('Connect')).toBeVisible();
  expect(await keptSecrets(page)).not.toContain('ghp_fake');
});
