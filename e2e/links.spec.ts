import { expect, test } from './support';
import { detailOf, switchOnSyncOption, titleOf } from './support/detail';

test('closing links cross repositories: in the app when synced, else on the web', async ({
  app,
  page,
  github,
  network,
}) => {
  const synced = github.addRepo('acme/api').openIssue({ title: 'Slow reply' });
  const unwatched = github
    .addRepo('acme/ops', { watched: false })
    .openIssue({ title: 'Alarm' });
  github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Cache it' })
    .closes(synced)
    .closes(unwatched);
  await app.connect();
  const openPull = () => app.row('acme/app#1').getByText('Cache it').click();
  await openPull();
  await expect(detailOf(page)).toContainText('No description.');
  await expect(detailOf(page)).not.toContainText('Closes');
  await app.button('Back').click();
  await switchOnSyncOption(page, 'Closing links');
  await app.sync();
  await openPull();

  await page.getByRole('link', { name: 'Closes acme/ops#1' }).click();
  await expect
    .poll(() => network.blocked)
    .toEqual(['https://github.com/acme/ops/issues/1']);
  await page.getByRole('link', { name: 'Closes acme/api#1' }).click();
  await expect(titleOf(page, 'Slow reply')).toBeVisible();

  await page.setViewportSize({ width: 1000, height: 800 });
  await app.button('Return to the linking item').click();
  await expect(titleOf(page, 'Cache it')).toBeVisible();
});

test('a label on a linked issue shows the issues, and the tabs stay free afterwards', async ({
  app,
  page,
  github,
}) => {
  const repo = github.addRepo('acme/app');
  repo.openIssue({ title: 'Login fails', labels: ['bug'] });
  repo.openPull({ by: 'me', title: 'Fix login', body: 'For #1' });
  await app.connect();
  const openPull = () => app.row('acme/app#2').getByText('Fix login').click();
  await openPull();
  await page.getByRole('link', { name: '#1', exact: true }).click();
  await detailOf(page).getByTestId('label:bug').click();
  await expect(app.tab('Issues')).toHaveAttribute('aria-selected', 'true');
  await expect(app.field('Filter').last()).toHaveValue(/label:bug/);

  await app.tab('Pull Requests').click();
  await openPull();
  await app.button('Back').click();
  await expect(app.tab('Pull Requests')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a notification opens its item once, over the lists or any other page', async ({
  app,
  page,
  github,
  clock,
  alerts,
}) => {
  const pull = github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login' });
  await app.connect();
  for (const beneath of ['Lists', 'Settings']) {
    await clock.advance(60_000);
    pull.comment('other', `Over ${beneath}`);
    await app.sync();
    await expect.poll(() => alerts.showing).toHaveLength(1);
    if (beneath === 'Settings') {
      await app.button('Settings').click();
    }
    await alerts.tap(alerts.showing[0]);

    await expect(detailOf(page).getByText(`Over ${beneath}`)).toBeInViewport();
    await expect.poll(() => alerts.badge).toBe(0);
    await app.button('Back').click();
    await expect(page.getByTestId('item-detail')).toHaveCount(0);
  }
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an item opened from the muted list goes back to it', async ({
  app,
  page,
  github,
}) => {
  github.addRepo('acme/app').openPull({ by: 'me', title: 'Fix login' });
  await app.connect();
  const open = () => app.row('acme/app#1').getByText('Fix login').click();
  await open();
  await app.button('Mute').click();
  await app.button('Back').click();
  await app.button('Settings').click();
  await page.getByTestId('settings:Muted').click();
  await open();
  await expect(titleOf(page, 'Fix login')).toBeVisible();
  await app.button('Back').click();
  await expect(page.getByRole('heading', { name: 'Muted' })).toBeVisible();
});
