import { expect, test } from './support';

test('a second tab says that the app is open elsewhere, until the first one closes', async ({
  app,
  page,
  context,
  github,
}) => {
  github.addRepo('acme/app').openPull({ by: 'me', title: 'Fix login' });
  await app.connect();

  const second = await context.newPage();
  const message = second.getByText('PR Tracker is open elsewhere');
  await second.goto('/');
  await expect(message).toBeVisible();

  await page.reload();
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(message).toBeVisible();

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByTestId('row:acme/app#1')).toBeVisible();
});
