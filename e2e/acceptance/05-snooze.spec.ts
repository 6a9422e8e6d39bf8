import { expect, test } from '../support';
import { expectListed, MINUTE, swipe } from '../support/list';

const SNOOZED = ['section:snoozed', 'acme/app#1'];
const AWAKE = ['section:mine', 'acme/app#1'];

test.beforeEach(async ({ app, page, github }) => {
  github.addRepo('acme/app').openPull({ by: 'me' }).comment('other', 'Hello');
  await app.connect();
  await swipe(app.row('acme/app#1'));
  await app.button('Snooze').click();
  await page.getByRole('button', { name: '1 hour' }).click();
  await expectListed(page, SNOOZED);
});

test('an item snoozed for an hour is back in its section after 61 minutes', async ({
  app,
  page,
  clock,
}) => {
  await expect(page.getByTestId('tab-badge:pr')).toHaveCount(0);
  await clock.advance(58 * MINUTE);
  await app.sync();
  await expectListed(page, SNOOZED);

  await clock.advance(3 * MINUTE);

  await expectListed(page, AWAKE);
  await expect(page.getByTestId('tab-badge:pr')).toHaveText('1');
});

test('it is back too when the hour passed with the app closed', async ({
  app,
  page,
  clock,
}) => {
  await page.goto('about:blank');
  await clock.advance(61 * MINUTE);
  await app.open();
  await expectListed(page, AWAKE);
});
