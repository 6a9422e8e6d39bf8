import { expect, test } from './support';

test('each stable name finds one control, even by part of a name', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByLabel('GitHub')).toBeChecked();
  await page.getByLabel('Enterprise').click();
  await expect(page.getByLabel('API host')).toBeEditable();
  await expect(page.getByLabel('Token')).toBeEditable();
  await expect(page.getByText('Connect')).toBeVisible();
});

test('bad input gets its message at the field, is kept, and sends nothing', async ({
  app,
  page,
  github,
  network,
}) => {
  await app.submitQuickStart({ token: '   ' });
  await expect(page.getByRole('alert')).toHaveText('Paste your token.');
  await expect(app.field('Token')).toBeFocused();
  await app.field('Token').fill('ghp_one two');
  await expect(page.getByRole('alert')).toContainText('holds a space');

  await app.field('Token').fill('ghp_fake');
  await page.getByLabel('Enterprise').click();
  for (const [host, message] of [
    ['', 'Enter your server’s address'],
    ['http://git.acme.test', 'Use an https address'],
    ['me@git.acme.test', 'Leave out the user name'],
    ['git acme test', 'not a valid address'],
  ]) {
    await app.field('API host').fill(host);
    await app.button('Connect').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.field('API host')).toHaveValue(host);
    await expect(app.field('Token')).toHaveValue('ghp_fake');
  }
  expect([...github.requests, ...network.blocked]).toEqual([]);
});

test('a host and token work as people paste them', async ({ app, network }) => {
  network.addServer('git.acme.test:8443').addRepo('corp/api').openPull({});
  await app.connect({
    host: ' HTTPS://Git.Acme.test:8443/corp/api/pulls/ ',
    token: ' Bearer ghp_fake ',
  });
  await expect(app.row('corp/api#1')).toBeVisible();
});

test('with no network it says so, keeps what was typed, and works on the next try', async ({
  app,
  page,
  network,
}) => {
  network.addServer('git.acme.test').addRepo('corp/api').openPull({});
  await network.setOffline(true);
  await app.submitQuickStart({ host: 'git.acme.test' });
  await expect(page.getByText('Cannot reach server')).toBeVisible();
  await expect(app.field('API host')).toHaveValue('git.acme.test');

  await network.setOffline(false);
  await app.field('Token').press('Enter');
  await expect(app.row('corp/api#1')).toBeVisible();
});

test('a login page in place of the API gets a hint, and nothing is saved', async ({
  app,
  page,
  github,
}) => {
  github.failAlways('loginPage');
  await app.submitQuickStart();
  await expect(page.getByRole('alert')).toContainText(
    /Cannot reach server.*login page.*VPN.*certificate/,
  );
  await app.open();
  await expect(app.button('Connect')).toBeVisible();
});

test('the token link names the scope and follows the host', async ({
  app,
  page,
  network,
}) => {
  await app.open();
  await expect(page.getByText('“repo” scope')).toBeVisible();
  const link = page.getByRole('link', { name: 'Create a token' });
  await link.click();
  await expect
    .poll(() => network.blocked)
    .toEqual([
      expect.stringContaining(
        'https://github.com/settings/tokens/new?scopes=repo',
      ),
    ]);

  await page.getByLabel('Enterprise').click();
  await link.click();
  await expect(page.getByRole('alert')).toContainText(
    'Enter your server’s address',
  );
  await app.field('API host').fill('api.corp.ghe.com');
  await link.click();
  await expect
    .poll(() => network.blocked[1])
    .toContain('https://corp.ghe.com/settings/tokens/new');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('on a Chinese system', () => {
  test.use({ locale: 'zh-CN' });

  test('the form and its messages are in Chinese', async ({ app, page }) => {
    await app.open();
    await app.button('连接').click();
    await expect(page.getByRole('alert')).toHaveText('请粘贴令牌。');
  });
});
