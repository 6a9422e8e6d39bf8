import type { Exchange } from './exchange';
import type { FakeResponse } from './types';

const REQUEST_MS = 300;
const LIMIT_MS = 10_000;

/** Whether the server gives up on the request and answers 502. */
export function isTooSlow({ github, work }: Exchange): boolean {
  return (
    work.pullsById > github.maxPullsById || REQUEST_MS + work.ms >= LIMIT_MS
  );
}

/** How long the slow server takes to give `reply`. */
export function replyTime(exchange: Exchange, reply: FakeResponse): number {
  if (reply.failure) {
    return reply.failure === 'timeout' ? Infinity : 0;
  }
  return isTooSlow(exchange) ? LIMIT_MS : REQUEST_MS + exchange.work.ms;
}
