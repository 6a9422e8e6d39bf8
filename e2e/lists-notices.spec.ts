import { expect, test } from './support';
import { expectListed, MINUTE } from './support/list';

test('with nothing watched, the lists say what to do, with no warning', async ({
  app,
  page,
}) => {
  await app.connect();
  await expect(
    page.getByText('Nothing here — add repositories in Settings.'),
  ).toBeVisible();
  await expect(page.getByTestId('notice')).toHaveCount(0);
  await app.expectAccessible();

  await app.button('Choose repositories').click();
  await expect(
    page.getByRole('heading', { name: 'Repositories', exact: true }),
  ).toBeVisible();
});

test('unreadable teams lead to the token’s settings, and are said once', async ({
  app,
  page,
  github,
  network,
}) => {
  github.addToken('ghp_fake', { teams: false });
  await app.connect();
  await expect(page.getByTestId('notice')).toContainText(
    'Cannot read your teams',
  );
  await app.expectAccessible();
  await app.button('Token settings').click();
  await expect
    .poll(() => network.blocked)
    .toEqual(['https://github.com/settings/tokens']);

  await app.button('Dismiss').click();
  await expect(page.getByTestId('notice')).toHaveCount(0);
  await app.open();
  await app.sync();
  await expect(page.getByTestId('notice')).toHaveCount(0);
});

test('the first sync shows its progress, not the empty state', async ({
  app,
  page,
  github,
}) => {
  github.addRepo('acme/app').openPull();
  const gate = Promise.withResolvers();
  github.beforeRequest = request =>
    request.operation === 'List' ? gate.promise : undefined;
  await app.submitQuickStart();
  await expect(page.getByText('Reading your repositories')).toBeVisible();
  await expect(page.getByTestId('sync-status')).toHaveText('Syncing 0 of 1');
  await expect(
    page.getByRole('progressbar', { name: 'Repositories synced' }),
  ).toBeAttached();

  gate.resolve();
  await expectListed(page, ['section:others', 'acme/app#1']);
  await expect(page.getByTestId('sync-status')).toHaveText('Synced just now');
});

test.describe('after a first sync', () => {
  test.beforeEach(async ({ app, github }) => {
    ['acme/app', 'acme/old', 'acme/older'].forEach(name =>
      github.addRepo(name).openPull(),
    );
    await app.connect();
  });

  test('a server that does not answer is named, and can be tried again', async ({
    app,
    page,
    github,
    clock,
  }) => {
    const fault = github.failAlways('offline');
    await clock.advance(5 * MINUTE);
    await app.sync();
    await expect(page.getByTestId('notice')).toContainText(
      'Cannot reach server',
    );
    await expect(page.getByTestId('notice')).toContainText(
      'Last synced 5 minutes ago',
    );
    await expect(app.row('acme/app#1')).toBeVisible();

    fault.clear();
    await app.button('Try again').click();
    await expect(page.getByTestId('notice')).toHaveCount(0);
  });

  test('an expired token leads to its field', async ({ app, page, github }) => {
    github.revokeToken('ghp_fake');
    await app.sync();
    await expect(page.getByTestId('notice')).toContainText(
      'Token invalid or expired',
    );
    await app.button('New token').click();
    await expect(app.field('Token')).toBeVisible();
  });

  test('a rate limit says when syncing goes on', async ({
    app,
    page,
    github,
  }) => {
    github.fail('rateLimited');
    await app.sync();
    await expect(page.getByTestId('notice')).toContainText(
      /paused until .*\d:\d\d/,
    );
  });

  for (const [answer, rowsLeft] of [
    ['Remove', 1],
    ['Keep', 3],
  ] as const) {
    test(`missing repositories get one prompt: ${answer}`, async ({
      app,
      page,
      github,
    }) => {
      github.findRepo('acme/old').delete();
      github.findRepo('acme/older').delete();
      await app.sync();
      const prompt = page.getByRole('dialog');
      await expect(prompt).toContainText('Remove 2 missing repositories?');
      await expect(prompt).toContainText('acme/older');
      await app.button(answer).click();
      await expect(prompt).toHaveCount(0);

      await app.sync();
      await expect(page.locator('[data-testid^="row:"]')).toHaveCount(rowsLeft);
      await expect(prompt).toHaveCount(0);
    });
  }
});

test('several notices share one banner', async ({ app, page, github }) => {
  github.addRepo('acme/app').openPull();
  github.addToken('ghp_public', { scopes: ['public_repo'] });
  await app.connect({ token: 'ghp_public' });
  github.failAlways('offline');
  await app.sync();

  await expect(page.getByTestId('notices')).toContainText(
    '2 things need attention',
  );
  await app.button('Details').click();
  await expect(page.getByRole('dialog').getByTestId('notice')).toHaveText([
    /Cannot reach server/,
    /repo/,
  ]);
});
