import { sum } from 'es-toolkit';
import type { Phone } from './phone';
import { Screen } from './screen/screen';
import { ROOT_TAG } from './screen/viewTree';
import { Thread } from './thread';
import { name as appName } from '../../app.json';

/** Work that is put off by up to this long still belongs to the action. */
const DEFERRED_MS = 3000;
/** After that, work goes on for as long as more is due this soon. */
const PAUSE_MS = 120;
const GIVE_UP_MS = 20 * 60_000;

/** One process of the app. Nothing runs until `settle` or `runUntil` is awaited. */
export class App {
  readonly thread: Thread;
  readonly screen: Screen;

  constructor(
    readonly phone: Phone,
    { headless = false } = {},
  ) {
    phone.appState = headless ? 'background' : 'active';
    this.thread = new Thread(phone);
    this.screen = new Screen(this.thread);
    this.thread.post({ type: 'loadBundle' });
    if (!headless) {
      this.thread.call('AppRegistry', 'runApplication', [
        appName,
        { rootTag: ROOT_TAG, initialProps: {}, fabric: true },
      ]);
    }
  }

  async runUntil(done: () => unknown) {
    const limit = this.phone.time + GIVE_UP_MS;
    while (!done()) {
      if (!(await this.thread.step(limit))) {
        throw new Error(
          `Gave up waiting for ${done}\n${this.screen.outline()}`,
        );
      }
    }
  }

  /** Runs until the thread is idle. */
  async settle() {
    const { phone, thread } = this;
    const start = phone.time;
    while (
      await thread.step(Math.max(start + DEFERRED_MS, phone.time + PAUSE_MS))
    ) {
      if (phone.time > start + GIVE_UP_MS)
        throw new Error('The app never rests');
    }
    phone.time = Math.max(phone.time, start + DEFERRED_MS);
  }

  /** Sends some input, and lets the app finish what that starts. */
  async perform(send: () => void) {
    send();
    await this.settle();
  }

  press(name: string | RegExp) {
    return this.perform(() => this.screen.tap(name));
  }

  fill(name: string, text: string) {
    return this.perform(() => this.screen.setText(name, text));
  }

  /** Goes through Quick start and the first sync. */
  async connect(token: string) {
    await this.settle();
    await this.fill('Token', token);
    await this.press('Connect');
    await this.finishSync();
  }

  async finishSync() {
    await this.settle();
    await this.runUntil(() => !this.screen.isBusy('sync-status'));
    await this.settle();
  }

  /** The thread's processor time during `run`, and the most that it spent in one task. */
  async time(run: () => Promise<unknown>) {
    const times: number[] = (this.thread.taskTimes = []);
    await run();
    this.thread.taskTimes = undefined;
    return {
      ms: sum(times),
      longestMs: times.reduce((a, b) => Math.max(a, b), 0),
    };
  }

  kill() {
    this.thread.kill();
  }
}
