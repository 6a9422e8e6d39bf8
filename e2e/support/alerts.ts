import type { Page } from '@playwright/test';

interface Posted {
  title: string;
  body?: string;
  tag?: string;
  silent?: boolean;
}

/** Runs in the page, in place of the browser's notifications and icon badge. */
function standIn(answer: NotificationPermission) {
  const live = new Map();
  window.tapNotification = tag =>
    live.get(tag).dispatchEvent(new Event('click'));

  window.Notification = class extends EventTarget {
    static get permission() {
      return sessionStorage.getItem('test.permission') ?? 'default';
    }

    static async requestPermission() {
      sessionStorage.setItem('test.permission', answer);
      await window.recordAlert('ask');
      return answer;
    }

    constructor(title, options = {}) {
      super();
      Object.assign(this, { title, ...options });
      this.addEventListener('click', event => this.onclick?.(event));
      // As in a browser, nothing shows without permission.
      if (Notification.permission === 'granted') {
        live.set(this.tag, this);
        window.recordAlert('post', { title, ...options });
      }
    }

    close() {
      if (live.get(this.tag) === this) {
        live.delete(this.tag);
        window.recordAlert('close', this.tag);
      }
    }
  };
  navigator.setAppBadge = count => window.recordAlert('badge', count);
  navigator.clearAppBadge = () => window.recordAlert('badge', 0);
}

/** What the user would have seen and heard. The record outlives a reload. */
export class AlertRecorder {
  /** Every post, in order, including updates to one already showing. */
  readonly posted: Posted[] = [];
  /** Posted and not withdrawn, one for each tag. */
  showing: Posted[] = [];
  badge = 0;
  permissionRequests = 0;

  constructor(private readonly page: Page) {}

  async install(answer: NotificationPermission) {
    const withdraw = tag =>
      (this.showing = this.showing.filter(alert => alert.tag !== tag));
    const handlers = {
      ask: () => this.permissionRequests++,
      badge: count => (this.badge = count),
      close: withdraw,
      post: alert => {
        withdraw(alert.tag);
        this.showing.push(alert);
        this.posted.push(alert);
      },
    };
    await this.page.exposeFunction('recordAlert', (kind, value) => {
      handlers[kind](value);
    });
    await this.page.addInitScript(standIn, answer);
  }

  async tap({ tag }: Posted) {
    await this.page.evaluate(tapped => window.tapNotification(tapped), tag);
  }
}
