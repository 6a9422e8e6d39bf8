import { expect, test } from '../support';
import { detailOf, switchOnSyncOption, titleOf } from '../support/detail';

test('11. With closing links on, "Closes #12" opens that issue', async ({
  app,
  page,
  github,
}) => {
  const repo = github.addRepo('acme/app');
  const issue = repo.openIssue({ number: 12, title: 'Login fails' });
  repo.openPull({ number: 13, by: 'me', title: 'Fix login' }).closes(issue);
  await app.connect();
  await switchOnSyncOption(page, 'Closing links');
  await app.sync();
  await app.row('acme/app#13').getByText('Fix login').click();

  await detailOf(page).getByRole('link', { name: 'Closes #12' }).click();

  await expect(titleOf(page, 'Login fails')).toBeVisible();
  await expect(
    detailOf(page).getByRole('link', { name: 'Will be closed by #13' }),
  ).toBeVisible();
  await app.button('Back').click();
  await expect(titleOf(page, 'Fix login')).toBeVisible();
});
