import { expect, test } from './support/settings';

test('a phone shows six whole rows with a two-line title, a reason and two labels, or ten compact ones', async ({
  app,
  page,
  github,
  settings,
}) => {
  const repo = github.addRepo('acme/app');
  for (let age = 1; age <= 12; age++) {
    github.ago(age * 60_000, () =>
      repo
        .openPull({
          title:
            'Keep the draft of a comment when the connection drops halfway',
          reviewers: ['me'],
          labels: ['bug', 'design'],
        })
        .check('build', 'SUCCESS'),
    );
  }
  await app.connect();
  const sixth = app.row('acme/app#6');
  await expect(sixth).toContainText('Review requested');
  await expect(sixth.getByTestId(/^label:/)).toHaveCount(2);
  await expect(sixth).toBeInViewport({ ratio: 1 });

  await settings.open('Display');
  await settings.switch('Compact rows').click();
  await settings.close();
  await expect(page.getByTestId('row:acme/app#10')).toBeInViewport({
    ratio: 1,
  });
});
