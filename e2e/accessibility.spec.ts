import { expect, test } from './support/settings';

const BODY = [
  '## Why',
  'See [the report](https://example.test/report) and `login()`, @me.',
  '- [x] Tests\n- [ ] Docs',
  '| Before | After |\n| --- | --- |\n| 2 s | 1 s |',
  '```ts\nconst session = await login({ remember: true, redirect: "/a/very/long/path" });\n```',
  '![chart](https://example.test/chart.png)',
].join('\n\n');

const PAGES = [
  'Servers',
  'Repositories',
  'SyncSettings',
  'SyncHealth',
  'Display',
  'Labels',
  'SavedViews',
  'Notifications',
  'AlertHistory',
  'Snoozed',
  'Muted',
  'Privacy',
];

/** Enough of everything that no screen is empty. */
async function connectToBusyWorld({ app, github, clock }) {
  const repo = github.addRepo('acme/app');
  const pull = repo.openPull({
    by: 'me',
    title: 'Fix login',
    body: BODY,
    labels: ['bug', 'auth'],
    assignees: ['me'],
  });
  pull.check('build', 'FAILURE').check('lint', 'SUCCESS');
  repo.openPull({ title: 'Add export', reviewers: ['me'], draft: true });
  repo.openPull({ title: 'Bump deps' }).merge('other');
  repo.openIssue({ title: 'Crash on start', labels: ['bug'] });
  github.addRepo('acme/old', { archived: true, fork: true });
  await app.connect();
  await clock.advance(60_000);
  pull.comment('other', 'Nearly there, @me');
  await app.sync();
}

/** Reports every screen's faults, not only the first's. */
const audit = (app, name) =>
  test.step(name, () =>
    expect.soft(app.expectAccessible(), name).resolves.toBeUndefined(),
  );

async function auditSheet(app, page, opener) {
  await opener.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await audit(app, await page.getByRole('dialog').getAttribute('aria-label'));
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const startingWith = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).first();

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 390, height: 1400 } });
    test.slow();

    test('Quick start passes axe, with its errors too', async ({
      app,
      page,
    }) => {
      await app.submitQuickStart({ token: 'ghp_wrong' });
      await expect(page.getByText('Token rejected')).toBeVisible();
      await audit(app, 'rejected token');
      await app.submitQuickStart({ host: 'http://git.acme.test', token: '' });
      await expect(page.getByRole('alert')).toHaveCount(2);
      await audit(app, 'field errors');
    });

    test('the lists, an item and their sheets pass axe', async ({
      app,
      page,
      github,
      clock,
      network,
    }) => {
      await connectToBusyWorld({ app, github, clock });
      await audit(app, 'pull requests');
      for (const name of ['Sort', 'Repo', 'Label', 'Author', 'State']) {
        await app.field('Filter').focus();
        await auditSheet(app, page, app.button(name));
      }
      await app.field('Filter').fill('is:nonsense nothing');
      await auditSheet(app, page, app.button('Save view'));
      await audit(app, 'no match');
      await app.field('Filter').fill('');

      await app.row('acme/app#1').click();
      await expect(page.getByText('Nearly there')).toBeVisible();
      await audit(app, 'item');
      await auditSheet(app, page, app.button('Snooze'));
      await page.setViewportSize({ width: 1100, height: 800 });
      await audit(app, 'side by side');

      await network.setOffline(true);
      await app.tab('Issues').click();
      await expect(page.getByText(/^Last synced/).first()).toBeAttached();
      await audit(app, 'issues, offline');
    });

    test('every page of Settings passes axe', async ({
      app,
      page,
      github,
      clock,
      settings,
    }) => {
      await connectToBusyWorld({ app, github, clock });
      await app.row('acme/app#2').click();
      await app.button('Mute').click();
      await app.button('Snooze').click();
      await settings.answer(/^1 day/);
      await app.button('Back').click();
      const sheets = {
        Repositories: ['acme/old', 'Set all', 'Add repository'],
        Display: ['Title lines'],
        SavedViews: ['Edit '],
        Notifications: ['New comment', 'Choose a repository'],
      };

      await settings.open();
      await audit(app, 'Settings');
      await auditSheet(app, page, app.button('Clear cache'));
      await expect(page.getByTestId(/^settings:/)).toHaveCount(PAGES.length);
      for (const route of PAGES) {
        await settings.link(route).click();
        await expect(settings.link(route)).toBeHidden();
        await audit(app, route);
        for (const name of sheets[route] ?? []) {
          await auditSheet(app, page, startingWith(page, name));
        }
        await app.button('Back').click();
      }
      await settings.link('Servers').click();
      await settings.server('github.com').click();
      await audit(app, 'ServerEdit');
      await auditSheet(app, page, app.button('Delete'));
    });
  });
}

test('the main job can be done with the keyboard alone', async ({
  app,
  page,
  github,
  alerts,
  settings,
}) => {
  const { keyboard } = page;
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate(node => node === document.activeElement)) {
        return;
      }
      await keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  async function use(target, key = 'Enter') {
    await tabTo(target);
    await keyboard.press(key);
  }
  github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login' })
    .comment('other', 'Please look');

  await app.open();
  await tabTo(app.field('Token'));
  await keyboard.type('ghp_fake\n');
  await expect.poll(() => alerts.badge).toBe(1);

  await tabTo(app.field('Filter'));
  await tabTo(app.button('State'));
  await keyboard.press('Tab');
  await expect(page.getByTestId('view:all')).toBeFocused();

  await use(app.button('Sort'));
  await tabTo(page.getByRole('radio', { name: 'Title' }));
  await keyboard.press('Escape');
  await expect(app.button('Sort')).toBeFocused();

  await use(app.row('acme/app#1'));
  await expect.poll(() => alerts.badge).toBe(0);
  await use(app.button('Mute'));
  await expect(app.button('Unmute')).toBeVisible();
  await use(app.button('Back'));

  await use(app.button('Settings'));
  await use(settings.link('SyncSettings'));
  await use(settings.switch('Closing links'), 'Space');
  await expect(settings.switch('Closing links')).toBeChecked();
  await use(app.button('Back'));
  await use(settings.link('Repositories'));
  await use(settings.repo('acme/app'));
  await use(page.getByRole('radio', { name: 'Hidden' }).first(), 'Space');
  await use(app.button('Done'));
  await expect(settings.repo('acme/app')).toContainText(
    'Pull Requests: Hidden',
  );
});
