import type { BrowserContext } from '@playwright/test';

/** One running clock for the page and the fake GitHub. */
export class TestClock {
  private offset = 0;

  constructor(private readonly context: BrowserContext) {}

  now = () => Date.now() + this.offset;

  async install() {
    await this.context.clock.install({ time: this.now() });
  }

  /** Jumps ahead. Each of the page's timers that falls due fires once. */
  async advance(ms: number) {
    this.offset += ms;
    await this.context.clock.fastForward(ms);
  }

  /** Sets the time of day, firing no timer. */
  async set(time: Date | number) {
    this.offset = Number(time) - Date.now();
    await this.context.clock.setSystemTime(time);
  }
}
