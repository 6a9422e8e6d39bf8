import { expect, test } from './support';
import { listed, MINUTE } from './support/list';

const [LOGIN, DOCS, CRASH, BUMP] = [
  'acme/app#1',
  'acme/app#2',
  'globex/web#1',
  'globex/web#2',
];

const rows = async page => (await listed(page)).filter(id => id.includes('#'));
const expectRows = (page, ...refs) =>
  expect.poll(() => rows(page)).toEqual(refs);
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const view = (page, name) =>
  page.getByRole('tablist', { name: 'Saved views' }).getByRole('tab', { name });

async function chooseInSort(app, page, ...names) {
  await app.button('Sort').click();
  for (const name of names) {
    await radio(page, name).click();
  }
  await app.button('Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function saveView(app, page, name) {
  await app.button('Save view').click();
  await app.field('Name').fill(name);
  await app.field('Name').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test.beforeEach(async ({ app, github }) => {
  const [acme, globex] = ['acme/app', 'globex/web'].map(name =>
    github.addRepo(name),
  );
  const open = (minutesAgo, repo, options) =>
    github.ago(minutesAgo * MINUTE, () => repo.openPull(options));
  const login = open(10, acme, {
    by: 'me',
    title: 'Repair the café login',
    labels: ['bug', 'needs review'],
  });
  login.comment('ana', 'The cookie expires too early');
  open(20, acme, {
    by: 'ana',
    title: 'Document tokens',
    labels: ['docs'],
    reviewers: ['me'],
  });
  open(30, globex, {
    by: 'ana',
    title: 'fix: crash on start',
    labels: ['Bug'],
    body: 'A cookie is missing',
  });
  open(40, globex, { by: 'renovate[bot]', title: 'Bump axios' });
  acme.openIssue({ title: 'Slow search' });
  await app.connect();
});

test('typing narrows the list, and no match offers Clear filter', async ({
  app,
  page,
}) => {
  await app.screenshot('filter-default');
  await app.field('Filter').pressSequentially('CAFE');
  await expectRows(page, LOGIN);
  await app.field('Filter').fill('fix: crash');
  await expectRows(page, CRASH);
  await app.field('Filter').fill('is:bot,review-requested -org:acme');
  await expectRows(page, BUMP);

  await app.field('Filter').fill('nothing like this');
  await app.button('Clear filter').click();
  await expect(app.field('Filter')).toHaveValue('');
  await expectRows(page, LOGIN, DOCS, CRASH, BUMP);
});

test('suggestions finish keys and values, and the list stays meanwhile', async ({
  app,
  page,
}) => {
  await app.field('Filter').pressSequentially('labe');
  await page.getByTestId('suggestion:label:').click();
  await expect(app.field('Filter')).toBeFocused();
  await app.screenshot('filter-suggestions');
  await app.expectAccessible();
  await page.keyboard.type('nee');
  await expect(app.field('Filter')).toHaveValue('label:nee');
  await expectRows(page, LOGIN, DOCS, CRASH, BUMP);

  await page.getByTestId('suggestion:needs review').click();
  await expect(app.field('Filter')).toHaveValue('label:"needs review" ');
  await expectRows(page, LOGIN);
});

test('faults are named under the field, and a query past the limit is refused', async ({
  app,
  page,
}) => {
  await app.field('Filter').fill('lable:bug');
  await expect(page.getByRole('alert')).toContainText(
    '“lable:” is not a filter key',
  );
  await app.field('Filter').fill('created:2027-13-45 axios');
  await expect(page.getByRole('alert')).toContainText(
    '“2027-13-45” is not a date',
  );
  await expectRows(page, BUMP);
  await app.screenshot('filter-fault');

  await app.field('Filter').fill('a'.repeat(1001));
  await expect(page.getByTestId('toast')).toContainText(
    'up to 1000 characters',
  );
  await expect(app.field('Filter')).toHaveValue('created:2027-13-45 axios');
});

test('chips and typed text edit each other', async ({ app, page }) => {
  await app.field('Filter').fill('label:bug ');
  await expect(page.getByTestId('facet:label')).toHaveText('Label: bug');
  await page.getByTestId('facet:label').click();
  await expect(page.getByTestId(/^option:bug$/i)).toBeChecked();
  await expect(page.getByTestId(/^option:bug$/i)).toContainText('2');
  await page.getByTestId('option:docs').click();
  await expect(app.button('Show 3 items')).toBeVisible();
  await app.screenshot('filter-picker');
  await app.expectAccessible();

  await radio(page, 'All').click();
  await page.getByTestId('option:docs').click();
  await app.field('Search').fill('REV');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByTestId('option:needs review').click();
  await expectRows(page, LOGIN);
  await radio(page, 'None').click();
  await app.button('Show 2 items').click();
  await expect(app.field('Filter')).toHaveValue('-label:bug,"needs review" ');
  await expectRows(page, DOCS, BUMP);
});

for (const [facet, value, ...refs] of [
  ['repo', 'globex/web', CRASH, BUMP],
  ['author', 'ana', DOCS, CRASH],
  ['state', 'merged'],
]) {
  test(`the ${facet} chip filters`, async ({ app, page }) => {
    await app.field('Filter').click();
    await page.getByTestId(`facet:${facet}`).click({ delay: 500 });
    await page.getByTestId(`option:${value}`).click();
    await page.keyboard.press('Escape');
    await expect(app.field('Filter')).toHaveValue(`${facet}:${value} `);
    await expectRows(page, ...refs);
  });
}

test('bodies and comments are searched offline', async ({
  app,
  page,
  network,
}) => {
  await network.setOffline(true);
  await app.field('Filter').fill('cookie in:body');
  await expectRows(page, CRASH);
  await app.field('Filter').fill('cookie in:comments');
  await expectRows(page, LOGIN);
});

test('each tab keeps its own query, sort and grouping over a restart', async ({
  app,
  page,
}) => {
  await app.field('Filter').fill('-is:bot');
  await chooseInSort(app, page, 'Title', 'No groups');
  await expect.poll(() => listed(page)).toEqual([DOCS, CRASH, LOGIN]);
  await app.tab('Issues').click();
  await expect(app.field('Filter')).toHaveValue('');
  await app.field('Filter').fill('slow');
  await app.field('Filter').press('Enter');
  await app.button('Sort').click();
  await app.screenshot('filter-sort');
  await app.expectAccessible();

  await app.open();
  await expect(app.field('Filter')).toHaveValue('-is:bot');
  await expect.poll(() => listed(page)).toEqual([DOCS, CRASH, LOGIN]);
  await app.tab('Issues').click();
  await expect(app.field('Filter')).toHaveValue('slow');
});

test('the controls take at most 150 points, and a long name leaves its count in view', async ({
  app,
  page,
}) => {
  await view(page, 'My turn').click();
  await expectRows(page, DOCS);
  const { y } = await page.getByTestId('item-list').boundingBox();
  expect(y).toBeLessThanOrEqual(150);
  await app.screenshot('filter-my-turn');

  await page.setViewportSize({ width: 320, height: 568 });
  await view(page, 'Unread').click();
  await saveView(app, page, 'W'.repeat(39));
  await expect(view(page, 'WWW').getByText('1')).toBeInViewport({ ratio: 1 });
  await app.screenshot('filter-long-name');
});

test('a saved view brings back its query and sort, and its name can be reused', async ({
  app,
  page,
}) => {
  await app.field('Filter').fill('label:bug');
  await chooseInSort(app, page, 'Ascending', 'No groups');
  await app.button('Save view').click();
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give the view a name.');
  await app.screenshot('filter-save');
  await app.button('Cancel').click();
  await saveView(app, page, 'Bugs');
  await expect(view(page, 'Bugs')).toHaveAttribute('aria-selected', 'true');

  await view(page, 'All').click();
  await chooseInSort(app, page, 'Descending');
  await expectRows(page, LOGIN, DOCS, CRASH, BUMP);
  await view(page, 'Bugs').click();
  await expectRows(page, CRASH, LOGIN);

  await view(page, 'All').click();
  await app.field('Filter').fill('label:docs');
  await saveView(app, page, 'bugs');
  await expect(view(page, 'bugs')).toHaveText('bugs');
});

test('views are renamed, reordered, deleted and brought back', async ({
  app,
  page,
}) => {
  await app.field('Filter').fill('is:bot');
  await saveView(app, page, 'Bots');
  await app.button('Save view').click();
  await app.button('Manage views').click();
  await app.button('Move Bots up').click();
  await app.screenshot('filter-views');
  await app.expectAccessible();

  await app.button('Edit Bots').click();
  await app.field('Name').fill('unread');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Another view has this name.',
  );
  await app.screenshot('filter-edit');
  await app.field('Name').fill('Robots');
  await app.button('Save').click();

  await app.button('Edit Robots').click();
  await app.button('Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.button('Undo').click();
  await app.button('Edit My turn').click();
  await app.button('Delete').click();
  await app.button('Restore the supplied views').click();
  await app.button('Back').click();
  await expect(view(page, '')).toHaveText([
    /^All/,
    /^Waiting/,
    /^Robots/,
    /^Unread/,
    /^My turn/,
  ]);
});

test('the bar and its sheets hold on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.field('Filter').fill('repo:globex/web label:bug ');
  await app.screenshot('filter-narrow');
  await page.getByTestId('facet:label').click();
  await expect(app.button('Show 1 item')).toBeInViewport({ ratio: 1 });
  await app.screenshot('filter-narrow-picker');
  await app.button('Show 1 item').click();
  await chooseInSort(app, page, 'Comment count', 'By repository');
  await expect(page.getByTestId('repo:globex/web')).toBeVisible();
});
