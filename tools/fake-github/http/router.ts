import { noAnswer } from './replies';
import type { FakeRequest, FakeResponse } from './types';

export interface Handler {
  handle(request: FakeRequest): Promise<FakeResponse>;
}

/** Sends each host (with its port, if any) to its own world. Other hosts cannot be reached. */
export function routeHosts(hosts: Record<string, Handler>): Handler {
  return {
    handle: async request =>
      hosts[new URL(request.url).host]?.handle(request) ?? noAnswer('offline'),
  };
}
