import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { resolve } from 'node:path';
import { loadFiles } from '../tools/preview/files';
import { startPreview } from '../tools/preview/server';

let preview: Awaited<ReturnType<typeof startPreview>>;

test.beforeAll(async () => {
  const { E2E_DIR, E2E_SITE = resolve(E2E_DIR, 'site') } = process.env;
  const outfile = resolve(E2E_DIR, `preview-page-${process.pid}.js`);
  const entryPoints = [resolve(__dirname, '../tools/preview/page/index.ts')];
  await build({ entryPoints, outfile, bundle: true });
  preview = await startPreview(loadFiles(E2E_SITE, outfile), 0);
});

test.afterAll(() => preview.close());

test('the demo fills the lists in one tap, with no request leaving this computer', async ({
  page,
  context,
}) => {
  const outside = [];
  await context.route(
    url => url.hostname !== '127.0.0.1',
    route => {
      outside.push(route.request().url());
      return route.abort();
    },
  );
  const offer = page.getByRole('button', { name: 'Try the demo' });
  await page.goto(preview.url);
  await offer.click();

  const title = 'Share one session refresh between requests';
  const row = page.getByTestId(/^row:/).filter({ hasText: title });
  await expect(row.getByTestId('unread-count')).toHaveText(/^[3-9]$/);
  await page.reload();
  await row.click();
  const detail = page.getByTestId('item-detail');
  await expect(detail).toContainText('Two hours idle');
  await expect(offer).toBeHidden();

  const opened = context.waitForEvent('page');
  await detail.getByText('Two hours idle').click();
  await expect((await opened).getByRole('heading')).toHaveText(
    'The demo has no website',
  );
  expect(outside).toEqual([]);

  // The demo leaves nothing at the address where real servers are added.
  await page.goto(preview.url);
  await expect(offer).toBeVisible();
});

test.describe('on a small Chinese phone', () => {
  test.use({ locale: 'zh-CN', viewport: { width: 320, height: 568 } });

  test('the offer is in Chinese, covers nothing and works', async ({
    page,
  }) => {
    await page.goto(preview.url);
    const offer = page.getByRole('button', { name: '试用演示' });
    await expect(offer).toBeInViewport({ ratio: 1 });
    const app = await page.locator('#root').boundingBox();
    expect((await offer.boundingBox()).y).toBeGreaterThan(app.y + app.height);
    await offer.click();
    await expect(page.getByTestId(/^row:/).first()).toBeVisible();
  });
});
