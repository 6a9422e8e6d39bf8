import { memoize, omit } from 'es-toolkit';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FakeGitHub } from '../../tools/fake-github';
import { App } from '../../tools/rig/app';
import { DEFAULT_ENGINE } from '../../tools/rig/engineProcess';
import { Phone, PLATFORMS, type PlatformName } from '../../tools/rig/phone';
import { startBackgroundFetch } from '../../tools/rig/systemEvents';

export const HOUR_MS = 3_600_000;
export const ROW = 'row:acme/app#1';

const ENGINE = DEFAULT_ENGINE === 'Hermes' ? 'Hermes' : 'node';

/** A phone, and a server with one pull request of its owner's. */
class Scene {
  readonly phone: Phone;
  readonly github: FakeGitHub;
  readonly pull;
  private app?: App;

  constructor(platform: PlatformName) {
    this.phone = new Phone(platform);
    this.phone.engine = ENGINE;
    this.github = new FakeGitHub({ now: () => this.phone.time });
    this.phone.server = this.github;
    this.pull = this.github.ago(HOUR_MS, () =>
      this.github
        .addRepo('acme/app')
        .openPull({ by: 'me', title: 'Fix login' }),
    );
  }

  /** The tray, less the summaries that hold Android's groups together. */
  get alerts() {
    return [...this.phone.tray.values()].filter(
      ({ android }) => !android?.groupSummary,
    );
  }

  /** Ends the last process, and lets this one come to rest. */
  async start(app = new App(this.phone)) {
    this.close();
    this.app = app;
    await app.settle();
    return app;
  }

  close() {
    this.app?.kill();
  }

  async connect() {
    const app = await this.start();
    await app.connect(this.github.token);
    return app;
  }

  /** As after `connect`, which is too slow to repeat for each scenario. */
  async restoreConnected() {
    const { phone } = await connectedOnce(this.phone.platform);
    Object.assign(this.phone, structuredClone(omit(phone, ['server'])));
  }

  /** Someone comments while the app is closed. */
  comment(body: string) {
    this.close();
    this.phone.wait(HOUR_MS / 4);
    this.pull.comment('ana', body);
    this.phone.wait(HOUR_MS / 4);
  }

  /** Fails unless the app tells the system, once, that the run is over. */
  async runInBackground() {
    const { phone } = this;
    phone.fetchesFinished = phone.headlessTasksFinished = 0;
    this.close();
    const app = (this.app = new App(phone, { headless: true }));
    await startBackgroundFetch(app);
    await app.runUntil(() => phone.fetchesFinished > 0);
    // The system may suspend the app from here on.
    const posted = this.alerts;
    await app.settle();
    assert.deepEqual(this.alerts, posted);
    assert.equal(phone.fetchesFinished, 1);
    assert.equal(
      phone.headlessTasksFinished,
      phone.platform === 'android' ? 1 : 0,
    );
    return app;
  }

  /** What the row shows after a cold start. */
  async unreadCount() {
    const { screen } = await this.start();
    const [count] = screen.all('unread-count', screen.get(ROW));
    return count ? Number(screen.text(count)) : 0;
  }
}

const connectedOnce = memoize(async (platform: PlatformName) => {
  const scene = new Scene(platform);
  await scene.connect().finally(() => scene.close());
  return scene;
});

export function onEachPlatform(
  title: string,
  run: (scene: Scene) => Promise<void>,
) {
  describe(title, { concurrency: true }, () => {
    for (const platform of PLATFORMS) {
      test(`${platform}, ${ENGINE}`, async context => {
        const scene = new Scene(platform);
        context.after(() => scene.close());
        await run(scene);
      });
    }
  });
}
