import { expect, test } from '../support';
import { detailOf } from '../support/detail';

test('3. Opening an item with 3 unread comments makes its count 0 and drops the badge by 3', async ({
  app,
  page,
  github,
  alerts,
  clock,
}) => {
  const repo = github.addRepo('acme/app');
  const opened = repo.openPull({ by: 'me', title: 'Fix login' });
  const untouched = repo.openPull({ by: 'me', title: 'Add search' });
  await app.connect();
  await clock.advance(60_000);
  ['One', 'Two', 'Three'].forEach(text => opened.comment('other', text));
  ['Four', 'Five'].forEach(text => untouched.comment('other', text));
  await app.sync();
  const count = (ref: string) => app.row(ref).getByTestId('unread-count');
  await expect(count('acme/app#1')).toHaveText('3');
  await expect.poll(() => alerts.badge).toBe(5);

  await app.row('acme/app#1').getByText('Fix login').click();

  await expect(detailOf(page).getByTestId('unread-mark')).toHaveCount(3);
  await expect.poll(() => alerts.badge).toBe(2);
  await app.button('Back').click();
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(count('acme/app#1')).toHaveCount(0);
  await expect(count('acme/app#2')).toHaveText('2');
  await expect(page.getByTestId('tab-badge:pr')).toHaveText('2');
});
