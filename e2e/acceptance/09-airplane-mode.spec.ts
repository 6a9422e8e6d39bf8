import { expect, test } from '../support';
import { expectListed, MINUTE } from '../support/list';

test('offline, the cached lists show under "Last synced" and a refresh says why it fails', async ({
  app,
  page,
  github,
  clock,
  network,
}) => {
  const repo = github.addRepo('acme/app');
  repo.openPull({ by: 'me' });
  repo.openIssue();
  await app.connect();
  await expect(page.getByText('Last synced')).toHaveCount(0);

  await network.setOffline(true);
  await clock.advance(10 * MINUTE);
  await app.open();

  await expect(page.getByText('Last synced 10 minutes ago')).toBeVisible();
  await expectListed(page, ['section:mine', 'acme/app#1']);
  await app.tab('Issues').click();
  await expectListed(page, ['section:others', 'acme/app#2']);

  await app.button('Refresh').click();
  await expect(page.getByText('Cannot reach server')).toBeVisible();
  await expectListed(page, ['section:others', 'acme/app#2']);

  await network.setOffline(false);
  await expect(page.getByText('Last synced')).toHaveCount(0);
});
