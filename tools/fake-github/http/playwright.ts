import type { Route } from '@playwright/test';
import type { Handler } from './router';

/** For `page.route('https://api.github.com/**', playwrightRoute(github))`. */
export function playwrightRoute(handler: Handler) {
  return async (route: Route): Promise<void> => {
    const request = route.request();
    const { failure, ...reply } = await handler.handle({
      method: request.method(),
      url: request.url(),
      headers: request.headers(),
      body: request.postData(),
    });
    if (failure) {
      await route.abort(failure === 'timeout' ? 'timedout' : 'failed');
    } else {
      await route.fulfill(reply);
    }
  };
}
