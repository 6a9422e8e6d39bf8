import { expect, test } from './support';
import { detailOf, switchOnSyncOption, titleOf } from './support/detail';

const BODY = `<!-- Describe the change -->
## Why
Sessions expired **too early** for @octocat :bug: See #12 and [the guide](../wiki).

- [x] Renew the \`token\` first
- [ ] Add a test

| Case | Before | After |
|---|---|---|
| Idle for an hour on a slow connection | Signed out | Renewed |

\`\`\`ts
const session = await renew(token, { retries: 3, backoff: 'exponential', jitter: true });
\`\`\`

<details><summary>Release notes</summary>
<ul><li>Bump <a href="https://example.test/lib">lib</a></li></ul>
</details>

> Worth a backport.

![Screenshot](https://images.example.test/shot.png)`;

const openFirst = app => app.row('acme/app#1').getByText('Fix login').click();
const addPull = (github, options = {}) =>
  github
    .addRepo('acme/app')
    .openPull({ by: 'me', title: 'Fix login', ...options });

test('shows the whole item, and fetches no image unasked', async ({
  app,
  page,
  github,
  network,
}) => {
  const pull = addPull(github, {
    body: BODY,
    labels: ['bug', 'auth'],
    assignees: ['me', 'octocat'],
    milestone: '2.0',
  });
  pull.repo.label('bug', {
    color: 'd73a4a',
    description: 'Something is broken',
  });
  pull.check('build', 'SUCCESS').status('deploy', 'FAILURE', {
    description: 'Out of disk',
    url: 'https://ci.example.test/9',
  });
  await app.connect();
  await openFirst(app);

  const detail = detailOf(page);
  for (const text of [
    'Something is broken',
    'Assigned to me, octocat',
    'Milestone 2.0',
    'Out of disk',
    '🐛',
  ]) {
    await expect(detail).toContainText(text);
  }
  await expect(detail).not.toContainText('Describe the change');
  await expect(detail.getByTestId('check-dot').first()).toHaveAccessibleName(
    'CI failure',
  );
  await detail.getByRole('button', { name: 'Release notes' }).click();
  await expect(detail.getByRole('link', { name: 'lib' })).toBeVisible();
  await app.expectAccessible();
  expect(network.blocked).toEqual([]);

  await detail.getByRole('button', { name: 'Screenshot' }).click();
  await expect
    .poll(() => network.blocked)
    .toEqual(['https://images.example.test/shot.png']);
});

test('a tap opens the item, a comment or a check on the web, once', async ({
  app,
  page,
  github,
  network,
}) => {
  const pull = addPull(github).status('deploy', 'SUCCESS', {
    url: 'https://ci.example.test/9',
  });
  const comment = pull.comment(
    'other',
    'Nice work\n\n[Notes](https://example.test/notes)',
  );
  await app.connect();
  await openFirst(app);
  const detail = detailOf(page);
  const taps = [
    [titleOf(page, 'Fix login'), 'https://github.com/acme/app/pull/1'],
    [app.button('Open on the web'), 'https://github.com/acme/app/pull/1'],
    [detail.getByText('Nice work'), `https://github.com${comment.path}`],
    [detail.getByRole('link', { name: 'Notes' }), 'https://example.test/notes'],
    [detail.getByRole('link', { name: 'deploy' }), 'https://ci.example.test/9'],
  ];
  // A request leaves out the fragment, which names the comment.
  await page.evaluate(() => {
    window.opened = [];
    window.open = url => window.opened.push(url);
  });
  for (const [target] of taps) {
    await target.click();
  }
  expect(await page.evaluate(() => window.opened)).toEqual(
    taps.map(([, url]) => url),
  );
  expect(network.blocked).toEqual([]);
});

test('offline, the stored text shows and is marked read', async ({
  app,
  page,
  github,
  network,
  alerts,
}) => {
  addPull(github, { body: 'Stored body' }).comment('other', 'Stored comment');
  await app.connect();
  await expect.poll(() => alerts.badge).toBe(1);
  await network.setOffline(true);
  await openFirst(app);

  const detail = detailOf(page);
  await expect(detail).toContainText(
    /Cannot reach server.*Stored body.*Stored comment/s,
  );
  await expect.poll(() => alerts.badge).toBe(0);
  await network.setOffline(false);
  await detail.getByRole('button', { name: 'Try again' }).click();
  await expect(detail).not.toContainText('Showing the saved copy');
});

test('an item deleted on the server says so', async ({ app, page, github }) => {
  const pull = addPull(github);
  await app.connect();
  pull.delete();
  await openFirst(app);
  await expect(detailOf(page)).toContainText('This item is no longer here');
});

test('Mute and Snooze act on the item', async ({ app, page, github }) => {
  addPull(github);
  await app.connect();
  await openFirst(app);
  await app.button('Mute').click();
  await expect(detailOf(page).getByText('Muted')).toBeVisible();
  // A second tap on one spot within 400 ms is dropped.
  await app.button('Unmute').click({ delay: 450 });
  await app.button('Snooze').click();
  await page.getByRole('button', { name: '1 hour' }).click();
  await expect(detailOf(page)).toContainText('Snoozed until');
  await app.button('Back').click();
  await expect(app.section('snoozed')).toBeVisible();
});

test('a tap on a label filters the list, and a long press excludes', async ({
  app,
  page,
  github,
}) => {
  addPull(github, { labels: ['bug'] }).repo.openPull({
    by: 'me',
    title: 'Unlabelled',
  });
  await app.connect();
  const label = detailOf(page).getByTestId('label:bug');
  await openFirst(app);
  await label.click();
  await expect(app.row('acme/app#1')).toBeVisible();
  await expect(app.row('acme/app#2')).toHaveCount(0);
  await openFirst(app);
  await label.click({ delay: 900 });
  await expect(app.row('acme/app#2')).toBeVisible();
  await expect(app.row('acme/app#1')).toHaveCount(0);
});

test('reviews and reactions show only under the beta', async ({
  app,
  page,
  github,
}) => {
  const pull = addPull(github).react('other', 'ROCKET');
  pull.review('ana', 'APPROVED', { body: 'Ship it' });
  pull.comment('other', 'Agreed').react('ana');
  await app.connect();
  await openFirst(app);
  await expect(detailOf(page)).toContainText(/ana approved.*🚀 1.*👍 1/s);

  await app.button('Back').click();
  await switchOnSyncOption(page, 'Reviews and reactions');
  await app.sync();
  await openFirst(app);
  await expect(detailOf(page)).toContainText('Ship it');
  await expect(detailOf(page)).not.toContainText(/approved|🚀|👍/i);
});

test('says why CI is missing when the token may not read checks', async ({
  app,
  page,
  github,
}) => {
  addPull(github).check('build', 'SUCCESS');
  github.addToken('github_pat_narrow', {
    scopes: null,
    checks: 'rollupRefused',
  });
  await app.connect({ token: 'github_pat_narrow' });
  await openFirst(app);
  await expect(detailOf(page)).toContainText('may not read checks');
  await expect(page.getByRole('img', { name: 'CI success' })).toHaveCount(0);
});
