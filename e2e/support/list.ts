import { expect, type Locator, type Page } from '@playwright/test';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** The ids of the mounted headers and rows, top to bottom. Recycling leaves the page's own order mixed. */
export const listed = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[data-testid^="row:"], [data-testid^="section:"]',
      ),
    ]
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(node => node.dataset.testid.replace(/^row:/, '')),
  );

export const expectListed = (page: Page, ids: string[]) =>
  expect.poll(() => listed(page)).toEqual(ids);

export const scrollList = (page: Page, top: number) =>
  page
    .getByTestId('item-list')
    .evaluate((list, to) => (list.scrollTop = to), top);

/** Drags a row sideways. Unless told how far, it leaves the row's buttons showing. */
export async function swipe(row: Locator, from = 280, to = 30) {
  const { mouse } = row.page();
  await row.hover({ position: { x: from, y: 14 } });
  const { x, y } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + to, y + 14, { steps: 10 });
  await mouse.up();
}

export const longSwipe = (row: Locator) => swipe(row, 60, 280);

export const longPress = (target: Locator) => target.click({ delay: 800 });

export async function chooseFromMenu(row: Locator, ...names: string[]) {
  await longPress(row);
  for (const name of names) {
    await row.page().getByRole('dialog').getByRole('button', { name }).click();
  }
}
