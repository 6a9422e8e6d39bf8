import { expect, test } from './support';
import { detailOf, scrollTop, titleOf } from './support/detail';

test.use({ viewport: { width: 1100, height: 800 } });

/** Review requests 1 to `count`, which every view lists in that order. */
function addRequests(github, count: number) {
  const repo = github.addRepo('acme/app');
  return Array.from({ length: count }, (_, index) => {
    const pull = github.ago((100 - index) * 3_600_000, () => {
      const opened = repo.openPull({ by: 'ana', title: `Change ${index + 1}` });
      opened.requestReview('me');
      return opened;
    });
    github.ago((index + 1) * 3_600_000, () => pull.comment('ana', 'Ready'));
    return pull;
  });
}

const expectOpen = (page, number: number) =>
  expect(titleOf(page, `Change ${number}`)).toBeVisible();

test('thirty items are triaged with one key each', async ({
  app,
  page,
  github,
}) => {
  addRequests(github, 30);
  await app.connect();
  const summary = page.getByTestId('turn-summary');
  await expect(summary).toContainText('30 items need you');
  await app.expectAccessible();

  await page.keyboard.press('j');
  for (let number = 1; number <= 30; number++) {
    await expectOpen(page, number);
    await expect(app.row(`acme/app#${number}`)).toBeInViewport({ ratio: 0.98 });
    await page.keyboard.press(['e', 'm', 'b'][number % 3]);
  }
  await expect(summary).toContainText('Nothing needs you');
});

test('keys pressed faster than the app draws each act on their own item', async ({
  app,
  page,
  github,
}) => {
  addRequests(github, 12);
  await app.connect();
  await page.evaluate(() => {
    for (const key of 'vjeeejmebezjj')
      document.body.dispatchEvent(new KeyboardEvent('keydown', { key }));
  });
  await expectOpen(page, 10);
  await expect(page.getByTestId(/^row:/).filter({ visible: true })).toHaveCount(
    6,
  );
  await expect(app.row('acme/app#4')).toBeVisible();
  await expect(app.row('acme/app#8')).toBeVisible();

  // Held: it stops at the end of the list, and leaves what was passed over.
  await expect(async () => {
    await page.keyboard.down('e');
    await expect(page.getByTestId('turn-summary')).toBeVisible({ timeout: 30 });
  }).toPass({ intervals: [0] });
  await page.keyboard.down('e');
  await expect(page.getByTestId('turn-summary')).toContainText(
    '3 items need you',
  );
});

test('no key fires while typing, under a sheet, on another page or with a modifier', async ({
  app,
  page,
  github,
}) => {
  addRequests(github, 3);
  await app.connect();
  await page.keyboard.press('j');
  await expectOpen(page, 1);

  await page.keyboard.press('/');
  await expect(app.field('Filter')).toBeFocused();
  await page.keyboard.type('change');
  await page.keyboard.press('Escape');
  await expect(app.field('Filter')).not.toBeFocused();
  await expect(app.field('Filter')).toHaveValue('change');

  await page.keyboard.press('?');
  const sheet = page.getByTestId('shortcuts');
  await expect(sheet).toContainText('Snooze until tomorrow');
  await app.expectAccessible();
  await page.keyboard.type('ej');
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);

  await app.button('Settings').click();
  await expect(page.getByTestId('settings:Display')).toBeVisible();
  await page.keyboard.type('ej');
  await page.keyboard.press('Escape');
  await expectOpen(page, 1);

  for (const modifier of ['Control', 'Meta', 'Alt'])
    await page.keyboard.press(`${modifier}+e`);
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('turn-summary')).toContainText(
    '3 items need you',
  );
});

test('Space scrolls the item after a click, and presses a button that was given the focus', async ({
  app,
  page,
  github,
}) => {
  const [pull] = addRequests(github, 2);
  pull.edit('A long description.\n\n'.repeat(100));
  await app.connect();
  await app.row('acme/app#1').getByText('Change 1').click();
  const conversation = page.getByTestId('conversation');
  const last = conversation.getByText('Ready', { exact: true });
  const offset = () => scrollTop(conversation);
  await expect(last).toBeInViewport();

  await page.keyboard.press('Home');
  await expect.poll(offset).toBe(0);
  await page.keyboard.press('Space');
  await expect.poll(offset).toBeGreaterThan(400);
  await page.keyboard.press('Shift+Space');
  await expect.poll(offset).toBe(0);
  await page.keyboard.press('End');
  await expect(last).toBeInViewport();

  await detailOf(page).getByRole('button', { name: 'Done' }).press('Space');
  await expectOpen(page, 2);

  await expect(app.button('Undo')).toBeVisible();
  await page.keyboard.press('Shift+B');
  await expect(page.getByRole('button', { name: /^1 hour/ })).toBeFocused();
});
