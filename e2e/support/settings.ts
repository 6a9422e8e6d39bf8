import type { Page } from '@playwright/test';
import { test as base, expect } from '.';

/** Drives Settings and the pages under it. */
class SettingsDriver {
  constructor(private readonly page: Page) {}

  /** From Lists. `route` names a page under Settings. */
  async open(route?: string) {
    await this.press('Settings');
    if (route) {
      await this.link(route).click();
    }
  }

  /** Goes back to Lists from a page under Settings. */
  async close() {
    await this.press('Back');
    await expect(this.link('Servers')).toBeVisible();
    await this.press('Back');
  }

  link(route: string) {
    return this.page.getByTestId(`settings:${route}`);
  }

  server(label: string) {
    return this.page.getByTestId(`server:${label}`);
  }

  repo(fullName: string) {
    return this.page.getByTestId(`repo:${fullName}`);
  }

  switch(name: string) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  /** Presses a button of the open sheet, and waits for that sheet to go. */
  async answer(name: string | RegExp) {
    const button = this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true });
    await button.click();
    await expect(button).toHaveCount(0);
  }

  /** In the open sheet of one or many repositories. */
  async pick(kind: 'Pull Requests' | 'Issues', name: string) {
    const choice = this.page
      .getByRole('radiogroup', { name: kind })
      .getByRole('radio', { name, exact: true });
    await choice.click();
    await expect(choice).toBeChecked();
  }

  /** From Repositories. */
  async hide(fullName: string) {
    await this.repo(fullName).click();
    await this.pick('Pull Requests', 'Hidden');
    await this.pick('Issues', 'Hidden');
    await this.answer('Done');
  }

  /** From Servers: fills in the form for another server and presses Save. */
  async submitServer({ label = '', host = '', token = 'ghp_fake' }) {
    await this.press('Add server');
    await this.type('Label', label);
    if (host) {
      await this.setHost(host);
    }
    await this.type('Token', token);
    await this.press('Save');
  }

  async setHost(host: string) {
    await this.page.getByRole('radio', { name: 'Enterprise' }).click();
    await this.type('API host', host);
  }

  private press(name: string) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  private type(name: string, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export const test = base.extend<{ settings: SettingsDriver }>({
  settings: ({ page }, provide) => provide(new SettingsDriver(page)),
});

export { expect };

/** What stands in for the keychain in a browser. */
export const keptSecrets = (page: Page) =>
  page.evaluate(() => JSON.stringify(sessionStorage));

/** Every key and value in the page's IndexedDB and localStorage, as one text. */
export const storedText = (page: Page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then(state => JSON.stringify(state));
