import {
  badCredentials,
  badGateway,
  graphqlRateLimited,
  html,
  json,
  noAnswer,
  notFound,
  problem,
  restRateLimited,
} from './replies';
import { TOKEN_REFUSED } from './tokens';
import type { FakeResponse, LoggedRequest } from './types';

type NodeFaultKind = 'forbid' | 'omit' | 'malform';

/** Spoils one node of a GraphQL answer, and is used up only by an answer that holds it. */
export interface NodeFault {
  node: string;
  as: NodeFaultKind;
}

export type Fault =
  | 401
  | 404
  | 502
  | 'rateLimited'
  | 'graphqlRateLimited'
  | 'forbidden'
  | 'timeout'
  | 'offline'
  | 'loginPage'
  | 'cutOff'
  | { status: 200 | 403 | 429; retryAfter: number }
  | { reply: FakeResponse }
  | NodeFault;

export interface FaultOptions {
  path?: string;
  operation?: string;
  when?: (request: LoggedRequest) => boolean;
  /** Strike at the n-th matching request from now; the first unless given. */
  nth?: number;
  /** How many requests it strikes; 1 unless given. */
  times?: number;
}

export class FaultRule {
  readonly fault: Fault;
  /** How many requests it has struck. */
  hits = 0;
  private readonly options: FaultOptions;
  private matches = 0;
  private cleared = false;

  constructor(fault: Fault, options: FaultOptions) {
    this.fault = fault;
    this.options = options;
  }

  get active(): boolean {
    return !this.cleared && this.hits < (this.options.times ?? 1);
  }

  clear(): void {
    this.cleared = true;
  }

  /** Counts the request towards `nth`, so call it once for each. */
  offer(request: LoggedRequest): boolean {
    const { path, operation, when, nth = 1 } = this.options;
    return (
      (path === undefined || path === request.path) &&
      (operation === undefined || operation === request.operation) &&
      (when?.(request) ?? true) &&
      ++this.matches >= nth
    );
  }
}

export function isNodeFault(fault: Fault): fault is NodeFault {
  return typeof fault === 'object' && 'node' in fault;
}

/** What a fault answers in place of the server, unless it alters the server's own answer. */
export function faultReply(fault: Fault): FakeResponse | undefined {
  switch (fault) {
    case 401:
      return badCredentials();
    case 404:
      return notFound();
    case 502:
      return badGateway();
    case 'rateLimited':
      return restRateLimited();
    case 'graphqlRateLimited':
      return graphqlRateLimited();
    case 'forbidden':
      return json(200, {
        data: null,
        errors: [{ type: 'FORBIDDEN', message: TOKEN_REFUSED }],
      });
    case 'timeout':
    case 'offline':
      return noAnswer(fault);
    case 'loginPage':
      return html(200, 'Sign in to the company network');
    case 'cutOff':
      return undefined;
  }
  if ('retryAfter' in fault) {
    const message = 'You have exceeded a secondary rate limit.';
    const headers = { 'retry-after': String(fault.retryAfter) };
    return fault.status === 200
      ? json(200, { errors: [{ message }] }, headers)
      : problem(fault.status, message, headers);
  }
  return 'reply' in fault ? fault.reply : undefined;
}
