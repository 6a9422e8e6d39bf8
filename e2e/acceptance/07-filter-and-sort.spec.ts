import { expect, test } from '../support';
import { listed, MINUTE } from '../support/list';

test('the filter "login-bug", sorted by created ascending, shows only matching titles, oldest first', async ({
  app,
  page,
  github,
}) => {
  const repo = github.addRepo('acme/app');
  const open = (minutesAgo: number, title: string) =>
    github.ago(minutesAgo * MINUTE, () => repo.openPull({ title }));
  const middle = open(20, 'Fix LOGIN-BUG on tablets');
  open(10, 'Add a test for login-bug');
  open(40, 'A login page with another bug');
  const oldest = open(30, 'login-bug: first attempt');
  // So that neither direction of "updated" gives the same order.
  github.ago(5 * MINUTE, () => middle.comment('other', 'Hello'));
  oldest.comment('other', 'Hello');
  await app.connect();
  github.clearLog();

  await app.field('Filter').fill('login-bug');
  await app.button('Sort').click();
  await page.getByRole('radio', { name: 'Created' }).click();
  await page.getByRole('radio', { name: 'Ascending' }).click();
  await app.button('Done').click();

  await expect
    .poll(() => listed(page))
    .toEqual(['section:others', 'acme/app#4', 'acme/app#1', 'acme/app#2']);
  expect(
    github.requests.filter(({ url }) => url.includes('api.github.com')),
  ).toEqual([]);
});
