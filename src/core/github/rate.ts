import { TrackerError } from '../model/problem';
import {
  isPaused,
  LONGEST_PAUSE_MS,
  type Bucket,
  type ServerStatus,
} from '../model/server';
import type { Clock } from '../ports';

export type RateState = Pick<
  ServerStatus,
  'quota' | 'pausedUntil' | 'backoffMs'
>;

interface Headed {
  header(name: string): string | undefined;
}

/** Left for the user's other tools, which share the quota. */
const RESERVE = 100;
const SHORTEST_PAUSE_MS = 60_000;

/** Follows a server's rate limits. Absent headers mean no limit. */
export class RateGuard {
  state: RateState;
  private readonly now: Clock;

  constructor(now: Clock, earlier?: RateState) {
    this.now = now;
    this.state = {
      quota: earlier?.quota ?? {},
      pausedUntil:
        earlier && isPaused(earlier, now()) ? earlier.pausedUntil : null,
      backoffMs: earlier?.backoffMs,
    };
  }

  assertOpen() {
    if (isPaused(this.state, this.now())) throw new TrackerError('rateLimited');
  }

  read({ header }: Headed, bucket: Bucket) {
    const remaining = Number(header('x-ratelimit-remaining'));
    const resetAt = Number(header('x-ratelimit-reset')) * 1000;
    if (!Number.isFinite(remaining + resetAt)) return;
    // An anonymous quota of 60 is what a refused token is answered with.
    if (Number(header('x-ratelimit-limit')) <= RESERVE) return;
    this.state.quota = {
      ...this.state.quota,
      [bucket]: { remaining, resetAt },
    };
    if (remaining < RESERVE) this.pauseFor(resetAt - this.now());
  }

  /** Tells a 403 that is a rate limit from one that is a refusal. */
  isLimit({ header }: Headed, text: string) {
    return (
      header('retry-after') !== undefined ||
      header('x-ratelimit-remaining') === '0' ||
      /rate limit/i.test(text)
    );
  }

  /** Starts the pause that a limited reply asks for, and gives the error to throw. */
  limited({ header }: Headed) {
    const retryAfter = Number(header('retry-after'));
    if (retryAfter > 0) {
      this.pauseFor(retryAfter * 1000);
    } else if (!isPaused(this.state, this.now())) {
      this.state.backoffMs =
        (this.state.backoffMs ?? SHORTEST_PAUSE_MS / 2) * 2;
      this.pauseFor(this.state.backoffMs);
    }
    return new TrackerError('rateLimited');
  }

  /** A reset time that seems past, or days away, comes from a wrong device clock. */
  private pauseFor(wait: number) {
    const bounded =
      wait > 0 ? Math.min(wait, LONGEST_PAUSE_MS) : SHORTEST_PAUSE_MS;
    const until = this.now() + bounded;
    this.state.pausedUntil = Math.max(this.state.pausedUntil ?? 0, until);
  }
}
