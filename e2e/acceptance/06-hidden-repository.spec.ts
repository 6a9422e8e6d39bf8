import { expect, test } from '../support/settings';

test('6. a hidden repository’s items leave the lists and the search', async ({
  app,
  github,
  clock,
  alerts,
  settings,
}) => {
  const noisy = github.addRepo('acme/noisy');
  const pull = noisy.openPull({ by: 'me', title: 'Widget rewrite' });
  noisy.openIssue({ title: 'Widget crashes' });
  const kept = github.addRepo('acme/app');
  kept.openPull({ title: 'Widget colours' });
  kept.openIssue({ title: 'Widget is slow' });
  await app.connect();
  await expect(app.row('acme/noisy#1')).toBeVisible();

  await settings.open('Repositories');
  await settings.hide('acme/noisy');
  await settings.close();
  await app.idle();
  await clock.advance(60_000);
  pull.comment('other', 'Any news?');
  github.clearLog();
  await app.sync();

  for (const [tab, number] of [
    ['Pull Requests', 1],
    ['Issues', 2],
  ]) {
    await app.tab(tab).click();
    for (const search of ['', 'widget']) {
      await app.field('Filter').fill(search);
      await expect(app.row(`acme/app#${number}`)).toBeVisible();
      await expect(app.row(`acme/noisy#${number}`)).toHaveCount(0);
    }
  }
  expect(alerts.posted).toEqual([]);
  expect(alerts.badge).toBe(0);
  const asked = JSON.stringify(
    github.requests.map(({ url, variables }) => [url, variables]),
  );
  expect(asked).toContain(kept.id);
  expect(asked).not.toContain('acme/noisy');
  expect(asked).not.toContain(noisy.id);
  expect(asked).not.toContain(pull.id);
});
