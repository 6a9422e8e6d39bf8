import { test as base, expect } from '@playwright/test';
import type { FakeGitHub } from '../../tools/fake-github';
import { AlertRecorder } from './alerts';
import { AppDriver } from './app';
import { TestClock } from './clock';
import { TestNetwork } from './network';

const TOKEN = 'ghp_fake';

interface Fixtures {
  /** How the user answers the request to show notifications. */
  permissionAnswer: NotificationPermission;
  clock: TestClock;
  network: TestNetwork;
  /** The world behind github.com. */
  github: FakeGitHub;
  alerts: AlertRecorder;
  app: AppDriver;
  noPageErrors: void;
}

const always = { auto: true };

export const test = base.extend<Fixtures>({
  permissionAnswer: ['granted', { option: true }],
  baseURL: process.env.E2E_URL,
  clock: async ({ context }, provide) => {
    const clock = new TestClock(context);
    await clock.install();
    await provide(clock);
  },
  network: async ({ context, baseURL, clock }, provide) => {
    const network = new TestNetwork(context, baseURL, clock.now);
    await network.install();
    await provide(network);
  },
  github: [
    ({ network }, provide) =>
      provide(
        network.addServer(['api.github.com', 'avatars.githubusercontent.com'], {
          token: TOKEN,
        }),
      ),
    always,
  ],
  alerts: [
    async ({ page, permissionAnswer }, provide) => {
      const alerts = new AlertRecorder(page);
      await alerts.install(permissionAnswer);
      await provide(alerts);
    },
    always,
  ],
  app: async ({ page }, provide) => {
    const app = new AppDriver(page, TOKEN);
    await app.install();
    await provide(app);
  },
  noPageErrors: [
    async ({ page }, provide) => {
      const errors = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      await provide();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    always,
  ],
});

export { expect };
