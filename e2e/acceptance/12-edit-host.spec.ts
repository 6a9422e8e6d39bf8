import { expect, test } from '../support/settings';

test('12. after a server’s host is edited, the next sync uses the new host', async ({
  app,
  page,
  network,
  settings,
}) => {
  const before = network.addServer('old.acme.test');
  const after = network.addServer('new.acme.test');
  before.addRepo('corp/old').openPull({ title: 'On the old host' });
  after.addRepo('corp/new').openPull({ title: 'On the new host' });
  await app.connect({ host: 'old.acme.test' });

  await settings.open('Servers');
  await page.getByTestId(/^server:/).click();
  await expect(app.field('API host')).toHaveValue('old.acme.test');
  await app.field('API host').fill('https://new.acme.test/api/v3');
  await app.button('Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    /old\.acme\.test.*new\.acme\.test/,
  );
  expect(after.requests).toEqual([]);
  await settings.answer('Send token');
  await expect(page.getByTestId(/^server:/)).toContainText('new.acme.test');

  await settings.close();
  await app.idle();
  before.clearLog();
  after.clearLog();
  await app.sync();

  await expect(app.row('corp/new#1')).toContainText('On the new host');
  await expect(app.row('corp/old#1')).toHaveCount(0);
  expect(after.requests).not.toEqual([]);
  expect(before.requests).toEqual([]);
});
