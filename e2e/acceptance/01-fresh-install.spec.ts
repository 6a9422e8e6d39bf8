import { expect, test } from '../support/settings';

test('1. a fresh install with a valid token shows the login, the watched repositories and their items', async ({
  app,
  page,
  github,
  settings,
}) => {
  const repo = github.addRepo('acme/app');
  repo.openPull({ by: 'me', title: 'Written by me' });
  repo.openPull({ title: 'Discussed by me' }).comment('me', 'Looks fine');
  repo.openPull({ title: 'Names me', body: 'What do you think, @me?' });
  repo.openPull({ title: 'Has landed' }).merge('other');
  repo.openPull({ title: 'Was dropped' }).close('other');
  repo.openPull({ title: 'Nothing to do with me' });
  github.addRepo('acme/site').openIssue({ by: 'me', title: 'Broken link' });
  github.addRepo('acme/unwatched', { watched: false }).openPull({});
  await page.setViewportSize({ width: 390, height: 1200 });

  await app.connect();

  await expect(page.getByText('me', { exact: true }).first()).toBeVisible();
  const sections = [
    'mine',
    'participated',
    'mentioned',
    'merged',
    'closed',
    'others',
  ];
  await expect
    .poll(() =>
      page
        .getByTestId(/^(section|row):/)
        .filter({ visible: true })
        .evaluateAll(entries =>
          entries
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(entry => entry.dataset.testid),
        ),
    )
    .toEqual(
      sections.flatMap((name, index) => [
        `section:${name}`,
        `row:acme/app#${index + 1}`,
      ]),
    );
  await app.tab('Issues').click();
  await expect(app.row('acme/site#1')).toContainText('Broken link');

  await settings.open('Repositories');
  await expect(page.getByTestId(/^repo:/)).toHaveText([
    /acme\/app/,
    /acme\/site/,
  ]);
});
