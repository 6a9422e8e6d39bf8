import { expect, test } from '../support';
import { chooseFromMenu, MINUTE } from '../support/list';

test('a new comment on a muted item gives no alert and leaves the badge alone', async ({
  app,
  page,
  github,
  alerts,
  clock,
}) => {
  const repo = github.addRepo('acme/app');
  const noisy = repo.openPull({ by: 'me', title: 'Noisy' });
  const wanted = repo.openPull({ by: 'me', title: 'Wanted' });
  wanted.comment('other', 'First');
  await app.connect();
  await chooseFromMenu(app.row('acme/app#1'), 'Mute');
  await expect(app.row('acme/app#1')).toContainText('Muted');

  await clock.advance(MINUTE);
  noisy.comment('other', 'Noise');
  await app.sync();

  await expect(app.row('acme/app#1').getByTestId('unread-count')).toHaveText(
    '1',
  );
  await expect(page.getByTestId('tab-badge:pr')).toHaveText('1');
  expect(alerts.badge).toBe(1);
  expect(alerts.posted).toEqual([]);

  // The same comment on an item that is not muted does both.
  await clock.advance(MINUTE);
  wanted.comment('other', 'Second');
  await app.sync();
  await expect.poll(() => alerts.badge).toBe(2);
  await expect.poll(() => alerts.posted.length).toBe(1);
});
