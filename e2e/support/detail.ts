import type { Locator, Page } from '@playwright/test';

/** The item in front. Those beneath it stay in the page, hidden. */
export const detailOf = (page: Page) =>
  page.getByTestId('item-detail').filter({ visible: true }).last();

export const titleOf = (page: Page, name: string) =>
  detailOf(page).getByRole('link').getByRole('heading', { name, exact: true });

export const scrollTop = (scroller: Locator) =>
  scroller.evaluate(element => element.scrollTop);

/** Starts and ends on the lists. */
export async function switchOnSyncOption(page: Page, name: string) {
  const button = (label: string) =>
    page.getByRole('button', { name: label, exact: true });
  await button('Settings').click();
  await page.getByTestId('settings:SyncSettings').click();
  await page.getByRole('switch', { name }).click();
  await button('Back').click();
  await button('Back').click();
}
