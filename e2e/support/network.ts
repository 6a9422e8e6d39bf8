import type { BrowserContext, Route } from '@playwright/test';
import {
  FakeGitHub,
  playwrightRoute,
  type FakeGitHubOptions,
} from '../../tools/fake-github';

/** All that the page can reach: the site itself and the fake servers. */
export class TestNetwork {
  /** Addresses on any other host that the page asked for, or opened in a tab. None was contacted. */
  readonly blocked: string[] = [];
  private readonly servers = new Map<string, FakeGitHub>();
  private offline = false;

  constructor(
    private readonly context: BrowserContext,
    private readonly site: string,
    private readonly now: () => number,
  ) {}

  async install() {
    await this.context.route('**/*', route => this.answer(route));
  }

  /** A fresh world behind one or more hosts, each with its port if it has one. */
  addServer(hosts: string | string[], options: FakeGitHubOptions = {}) {
    const github = new FakeGitHub({ now: this.now, ...options });
    [hosts].flat().forEach(host => this.servers.set(host, github));
    return github;
  }

  /** Airplane mode. The site still loads, as an installed app would. */
  async setOffline(offline: boolean) {
    this.offline = offline;
    await this.context.setOffline(offline);
  }

  private async answer(route: Route) {
    const url = route.request().url();
    if (url.startsWith(this.site)) {
      return this.offline
        ? route.fulfill({ response: await route.fetch() })
        : route.continue();
    }
    const github = this.servers.get(new URL(url).host);
    if (!github) {
      this.blocked.push(url);
      return route.abort();
    }
    return this.offline
      ? route.abort('internetdisconnected')
      : playwrightRoute(github)(route);
  }
}
