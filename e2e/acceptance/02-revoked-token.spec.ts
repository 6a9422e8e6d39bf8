import { expect, keptSecrets, storedText, test } from '../support/settings';

test('2. Quick start with a revoked token says "Token rejected" and saves no server', async ({
  app,
  page,
  github,
}) => {
  github.addToken('ghp_revoked', { login: 'me' });
  github.revokeToken('ghp_revoked');

  await app.submitQuickStart({ token: 'ghp_revoked' });

  await expect(page.getByText('Token rejected')).toBeVisible();
  await expect(app.field('Token')).toHaveValue('ghp_revoked');
  expect(await storedText(page)).not.toContain('api.github.com');
  expect(await keptSecrets(page)).not.toContain('ghp_revoked');

  await app.open();
  await expect(app.button('Connect')).toBeVisible();
});
