import { DEMO_ORIGIN, DEMO_PATH, NO_WEBSITE_PATH } from '../addresses';

const isDemo = (url: string) => url.startsWith(`${DEMO_ORIGIN}/`);

/** Sends what the app asks of the demo host to the preview's server. Other hosts are untouched. */
export function rerouteDemoHost(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, address: string | URL, async = true): void {
      const url = String(address);
      if (isDemo(url)) {
        // To the app, an answer from another address means a redirect.
        Object.defineProperty(this, 'responseURL', { value: url });
      }
      const target = isDemo(url) ? url.replace(DEMO_ORIGIN, DEMO_PATH) : url;
      super.open(method, target, async);
    }
  };

  const open = window.open.bind(window);
  window.open = (url, ...rest) =>
    open(isDemo(String(url)) ? NO_WEBSITE_PATH : url, ...rest);
}
