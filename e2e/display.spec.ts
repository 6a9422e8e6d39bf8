import { expect, test } from './support/settings';
import { expectListed } from './support/list';

const TITLES = [
  'x'.repeat(256),
  'إصلاح خطأ تسجيل الدخول عند انقطاع الاتصال بالشبكة أثناء إرسال التعليق',
  '修复在网络连接中断时发送评论会丢失草稿的问题，并在连接恢复后自动重试',
];

test.beforeEach(async ({ app, github }) => {
  const repo = github.addRepo(
    'a-very-long-organisation-name/and-an-even-longer-repository-name',
  );
  for (const title of TITLES) {
    const pull = repo.openPull({
      by: 'a-login-as-long-as-github-will-ever-let',
      title,
      reviewers: ['me'],
      draft: true,
      labels: ['a label with fifty characters in its name, at most', 'bug'],
    });
    pull.comment('other', 'Hello');
    pull.check('build', 'FAILURE');
  }
  await app.connect();
});

test('a change shows in the sample row at once, then in the lists, and is kept', async ({
  app,
  page,
  settings,
}) => {
  await settings.open('Display');
  await app.expectAccessible();
  const sample = page.getByTestId('sample-row');
  await expect(sample.getByTestId('status-dot')).toBeVisible();
  await page.getByRole('switch', { name: 'Show status' }).click();
  await expect(sample.getByTestId('status-dot')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Branches' }).click();
  await expect(sample.getByText('keep-draft → main')).toBeInViewport();

  await app.open();
  await expect(page.locator('[data-testid^="row:"]').first()).toContainText(
    '→',
  );
  await expect(page.getByTestId('status-dot')).toHaveCount(0);
});

test('the theme and the accent recolour the app', async ({
  app,
  page,
  settings,
}) => {
  await settings.open('Display');
  const badge = page.getByTestId('sample-row').getByTestId('unread-count');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByTestId('sample-row')).toHaveCSS(
    'background-color',
    'rgb(22, 27, 34)',
  );
  await page.getByRole('radio', { name: 'Teal' }).click();
  await expect(badge).toHaveCSS('background-color', 'rgb(79, 209, 197)');
  await settings.close();
  await app.expectAccessible();
});

test('a hidden section leaves the list, which says where it went', async ({
  page,
  settings,
}) => {
  await settings.open('Display');
  await settings.switch('Mentioned').click();
  await settings.close();
  await expectListed(page, []);
  await expect(
    page.getByText('Everything is in a hidden section'),
  ).toBeVisible();
});

for (const scale of [1, 2]) {
  test(`nothing leaves a row 320 wide with text at ${scale * 100}%`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 1400 });
    const rows = page.locator('[data-testid^="row:"]');
    await expect(rows).toHaveCount(TITLES.length);
    // A browser has no font scale, so each text is enlarged where it stands.
    await rows.locator('[dir]').evaluateAll((texts, factor) => {
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }, scale);

    const strays = () =>
      rows.locator('[dir], [role="img"]').evaluateAll(parts =>
        parts
          .filter(part => {
            const { left, right, width } = part.getBoundingClientRect();
            const isSqueezed = width < 6 && part.scrollWidth > part.clientWidth;
            return left < 0 || right > 320 || width === 0 || isSqueezed;
          })
          .map(part => part.textContent),
      );
    await expect.poll(strays).toEqual([]);
  });
}
