import { expect, test } from './support/settings';
import { expectListed, HOUR, longPress } from './support/list';

const MANY = [
  'accessibility',
  'documentation',
  'good first issue',
  'needs triage',
  'performance',
  'security',
];

test.beforeEach(async ({ app, github }) => {
  const repo = github.addRepo('acme/app');
  repo.label('bug', { color: 'd73a4a' });
  github.ago(HOUR, () => repo.openPull({ labels: ['bug', ':rocket: launch'] }));
  github.ago(2 * HOUR, () => repo.openPull({ labels: MANY }));
  await app.connect();
});

const chips = row => row.locator('[data-testid^="label:"]');

test('a row draws shortcodes, shows what fits and counts the rest', async ({
  app,
  page,
}) => {
  await expect(app.row('acme/app#1')).toContainText('🚀 launch');
  const row = app.row('acme/app#2');
  const narrow = await chips(row).count();
  await expect(row).toContainText(`+${MANY.length - narrow}`);

  await page.setViewportSize({ width: 690, height: 800 });
  await expect.poll(() => chips(row).count()).toBeGreaterThan(narrow);
});

test('a tap on a label filters, and a long press excludes', async ({
  app,
  page,
}) => {
  await page.getByTestId('label:bug').click();
  await expect(app.field('Filter')).toHaveValue(/^label:bug/);
  await expectListed(page, ['section:others', 'acme/app#1']);

  await longPress(app.row('acme/app#1').getByTestId('label:bug'));
  await expect(app.field('Filter')).toHaveValue(/^-label:bug/);
  await expectListed(page, ['section:others', 'acme/app#2']);
});

test('the blank around a label belongs to it, and a slip can be undone', async ({
  app,
  page,
}) => {
  const chip = page.getByTestId('label:bug');
  const target = await chip.locator('..').boundingBox();
  expect(target.width).toBeGreaterThanOrEqual(44);
  expect(target.height).toBeGreaterThanOrEqual(32);

  await app.field('Filter').fill('state:open');
  const { x, y, height } = await chip.boundingBox();
  await page.mouse.click(x + 10, y + height + 6);
  await expect(app.field('Filter')).toHaveValue(/^state:open label:bug/);
  await app.button('Undo').click();
  await expect(app.field('Filter')).toHaveValue('state:open');
});

test('a tap on the words above a label, beside it or on the next row opens an item', async ({
  app,
  page,
}) => {
  const { x, y, height } = await page.getByTestId('label:bug').boundingBox();
  for (const [left, top, number] of [
    [x + 10, y - 12, 1],
    [x + 220, y + 10, 1],
    [x + 10, y + height + 15, 2],
  ]) {
    await page.mouse.click(left, top);
    await expect(page.getByText(`Pull request #${number}`)).toBeVisible();
    await app.button('Back').click();
    await expect(page.getByTestId('item-detail')).toHaveCount(0);
    await expect(app.field('Filter')).toHaveValue('');
  }
});

test('labels can be pinned, hidden and restyled', async ({
  app,
  page,
  settings,
}) => {
  await settings.open('Labels');
  await app.expectAccessible();
  await page.getByRole('radio', { name: 'Filled' }).click();
  await page.getByRole('checkbox', { name: 'Hide :rocket: launch' }).click();
  await app.field('Search labels').pressSequentially('SECU');
  await expect(page.getByRole('checkbox', { name: /^Pin/ })).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Pin security' }).click();
  await settings.close();
  await expect(chips(app.row('acme/app#1'))).toHaveText(['bug']);
  await expect(chips(app.row('acme/app#1'))).toHaveCSS(
    'background-color',
    'rgb(215, 58, 74)',
  );
  await expect(chips(app.row('acme/app#2')).first()).toHaveText('security');
});

test('renames, new colours and removals arrive at Refresh', async ({
  app,
  github,
}) => {
  const bug = app.row('acme/app#1').getByTestId('label:bug');
  const ground = await bug.evaluate(
    chip => getComputedStyle(chip).backgroundColor,
  );
  const repo = github.findRepo('acme/app');
  repo.label('bug', { name: 'defect', color: '0e8a16' });
  repo.deleteLabel(':rocket: launch');
  await app.sync();

  await expect(chips(app.row('acme/app#1'))).toHaveText(['defect']);
  await expect(chips(app.row('acme/app#1'))).not.toHaveCSS(
    'background-color',
    ground,
  );
});
