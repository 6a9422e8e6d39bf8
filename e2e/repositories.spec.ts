import { expect, test } from './support/settings';

const shown = page => page.getByTestId(/^repo:/);

test('pull requests and issues have a visibility each', async ({
  app,
  github,
  settings,
}) => {
  const repo = github.addRepo('acme/app');
  repo.openPull({ by: 'me' });
  repo.openPull({});
  repo.openIssue({});
  await app.connect();

  await settings.open('Repositories');
  await settings.repo('acme/app').click();
  await settings.pick('Pull Requests', 'Mine & participated');
  await settings.answer('Done');
  await expect(settings.repo('acme/app')).toContainText(
    'Pull Requests: Mine & participated · Issues: All',
  );

  await app.open();
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(app.row('acme/app#2')).toHaveCount(0);
  await app.tab('Issues').click();
  await expect(app.row('acme/app#3')).toBeVisible();
});

test('among 1,000, few rows are mounted, and a search can be set at once', async ({
  app,
  page,
  github,
  settings,
}) => {
  test.slow();
  for (let number = 1000; number < 2000; number++) {
    github.addRepo(`${number % 4 ? 'acme' : 'Vendor'}/lib-${number}`);
  }
  await app.connect();
  await settings.open('Repositories');
  await expect(page.getByText('1000 repositories')).toBeVisible();
  await expect(shown(page).first()).toBeVisible();
  expect(await shown(page).count()).toBeLessThan(60);

  await app.field('Search repositories').fill(' vendor LIB ');
  await expect(page.getByText('250 repositories')).toBeVisible();
  await app.button('Set all').click();
  await settings.pick('Pull Requests', 'Hidden');
  await settings.answer('Cancel');
  await app.button('Set all').click();
  await settings.pick('Issues', 'Hidden');
  await settings.answer('Apply');

  await app.field('Search repositories').fill('lib-199');
  await expect(settings.repo('Vendor/lib-1996')).toContainText(
    'Pull Requests: All · Issues: Hidden',
  );
  await expect(settings.repo('acme/lib-1997')).toContainText(
    'Pull Requests: All · Issues: All',
  );
  await app.field('Search repositories').fill('nothing like it');
  await expect(page.getByText('No repository matches')).toBeVisible();
  await expect(app.button('Set all')).toBeDisabled();
});

test('Refresh watchlist finds new repositories, hidden while auto-add is off', async ({
  app,
  page,
  github,
  network,
  settings,
}) => {
  github.addRepo('acme/app');
  await app.connect();
  await settings.open('Repositories');
  // A press during a refresh does nothing, so each waits for its end.
  async function refresh() {
    await app.button('Refresh watchlist').click();
    await expect(page.getByTestId('toast')).toHaveText('Watchlist refreshed');
    await page.getByTestId('toast').getByRole('button').click();
  }
  github.addRepo('acme/fork', { fork: true });
  await refresh();
  await expect(settings.repo('acme/fork')).toContainText(/Fork.*Issues: All/);

  await settings.switch('Add new repositories automatically').click();
  github.addRepo('acme/old', { archived: true });
  await refresh();
  await expect(settings.repo('acme/old')).toContainText(
    /Archived.*Issues: Hidden/,
  );

  await network.setOffline(true);
  await app.button('Refresh watchlist').click();
  await expect(page.getByTestId('toast')).toContainText('Cannot reach server');
  await expect(shown(page)).toHaveCount(3);
});

test('a repository is added by name or address, and removed again', async ({
  app,
  page,
  github,
  network,
  settings,
}) => {
  github.addRepo('oss/lib', { watched: false }).openPull({});
  network
    .addServer('git.acme.test')
    .addRepo('corp/api', { watched: false })
    .openPull({});
  await app.connect();
  await settings.open('Servers');
  await settings.submitServer({ label: 'Work', host: 'git.acme.test' });
  await expect(settings.server('Work')).toBeVisible();
  await app.button('Back').click();
  await settings.link('Repositories').click();

  await app.button('Add repository').click();
  for (const [name, message] of [
    ['', 'Enter owner/name'],
    ['lib', 'Enter owner/name'],
    ['https://elsewhere.test/oss/lib', 'one of your servers'],
    ['oss/typo', 'No such repository on github.com'],
  ]) {
    await app.field('Name or address').fill(name);
    await app.button('Add').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      message,
    );
    await expect(app.field('Name or address')).toHaveValue(name);
  }
  await app.field('Name or address').fill(' OSS/lib ');
  await settings.answer('Add');
  await app.button('Add repository').click();
  await app
    .field('Name or address')
    .fill('https://git.acme.test/corp/api/pull/1#top');
  await settings.answer('Add');
  await expect(shown(page)).toHaveText([/oss\/lib.*Added by you/, /corp\/api/]);
  expect(network.blocked).toEqual([]);

  await settings.repo('oss/lib').click();
  await settings.answer('Remove repository');
  await settings.answer('Remove');
  await expect(shown(page)).toHaveText([/corp\/api/]);
  await settings.close();
  await expect(app.row('corp/api#1')).toBeVisible();
  await expect(app.row('oss/lib#1')).toHaveCount(0);
});

test('one that answers 404 is marked, and stays until it is removed', async ({
  app,
  page,
  github,
  settings,
}) => {
  const repo = github.addRepo('acme/gone');
  repo.openPull({});
  await app.connect();
  repo.delete();
  await app.sync();
  await settings.answer('Keep');
  await expect(app.row('acme/gone#1')).toBeVisible();

  await settings.open('Repositories');
  await expect(settings.repo('acme/gone')).toContainText('Not found');
  await settings.repo('acme/gone').click();
  await settings.answer('Remove repository');
  await settings.answer('Remove');
  await expect(shown(page)).toHaveCount(0);
});

test('Refresh watchlist does not claim success when the list is refused', async ({
  app,
  page,
  github,
  settings,
}) => {
  github.addToken('ghp_fake', { scopes: null, watchList: false });
  await app.connect();
  await settings.open('Repositories');
  await app.button('Refresh watchlist').click();
  await expect(page.getByTestId('toast')).toContainText('may not read');
});

const gaps = {
  'is refused': [
    github => github.addToken('ghp_fake', { scopes: null, watchList: false }),
    /Watching/,
  ],
  'lacks the repo scope': [
    github => github.addToken('ghp_fake', { scopes: [] }),
    /repo scope/,
  ],
  'is cut by single sign-on': [
    github => github.addRepo('corp/secret', { ssoHidden: true }),
    /single sign-on/i,
  ],
};
for (const [fault, [arrange, advice]] of Object.entries(gaps)) {
  test(`a watch list that ${fault} says what to do`, async ({
    app,
    page,
    github,
    settings,
  }) => {
    arrange(github);
    await app.connect();
    await settings.open('Repositories');
    await expect(
      page.getByTestId('repositories').getByRole('status'),
    ).toContainText(advice);
  });
}
