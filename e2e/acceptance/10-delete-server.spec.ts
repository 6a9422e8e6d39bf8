import { expect, keptSecrets, test } from '../support/settings';

test('10. deleting a server removes its repositories and items, and no other’s', async ({
  app,
  page,
  github,
  network,
  clock,
  alerts,
  settings,
}) => {
  // Both worlds give out the same ids.
  const company = network.addServer('git.acme.test', { token: 'ghp_company' });
  const pulls = [
    github.addRepo('acme/app').openPull({ by: 'me', title: 'Public work' }),
    company.addRepo('corp/api').openPull({ by: 'me', title: 'Company work' }),
  ];
  await app.connect();
  await settings.open('Servers');
  await settings.submitServer({
    label: 'Work',
    host: 'git.acme.test',
    token: 'ghp_company',
  });
  await expect(settings.server('Work')).toContainText('Last synced');
  await settings.close();
  await clock.advance(60_000);
  pulls.forEach(pull => pull.comment('other', 'Please look'));
  await app.sync();
  await expect.poll(() => alerts.badge).toBe(2);
  expect(alerts.showing).toHaveLength(2);

  await settings.open('Servers');
  await settings.server('Work').click();
  await app.button('Delete').click();
  await settings.answer('Delete');

  await expect(page.getByTestId(/^server:/)).toHaveText([/github\.com/]);
  await expect.poll(() => alerts.badge).toBe(1);
  await expect.poll(() => alerts.showing).toHaveLength(1);
  expect(JSON.stringify(alerts.showing)).toContain('Public work');
  await app.button('Back').click();
  await settings.link('Repositories').click();
  await expect(page.getByTestId(/^repo:/)).toHaveText([/acme\/app/]);

  company.clearLog();
  await app.open();
  await app.sync();
  await expect(app.row('acme/app#1').getByTestId('unread-count')).toHaveText(
    '1',
  );
  await expect(app.row('corp/api#1')).toHaveCount(0);
  expect(company.requests).toEqual([]);
  expect(await keptSecrets(page)).not.toContain('ghp_company');
});
