import { expect, test } from '../support';
import { MINUTE } from '../support/list';

test('CI going from pending to failure shows the red dot and alerts once', async ({
  app,
  github,
  alerts,
  clock,
}) => {
  const pull = github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login' });
  pull.check('build', 'IN_PROGRESS');
  await app.connect();
  const dot = app.row('acme/app#1').getByTestId('status-dot');
  await expect(dot).toHaveAccessibleName('CI pending');

  await clock.advance(MINUTE);
  pull.check('build', 'FAILURE');
  await app.sync();

  await expect(dot).toHaveAccessibleName('CI failure');
  await expect(dot.locator('path')).toHaveCSS('fill', 'rgb(194, 31, 31)');
  await expect(app.row('acme/app#1')).toContainText('Fix CI');

  await app.sync();
  expect(alerts.posted).toHaveLength(1);
  expect(alerts.posted[0].body).toContain('CI failed');
});
