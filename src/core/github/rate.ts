import { TrackerError } from '../model/problem';
import {
  isPaused,
  LONGEST_PAUSE_MS,
  type Bucket,
  type ServerStatus,
} from '../model/server';
import type { Clock } from '../ports';

type RateState = Pick<
  ServerStatus,
  'quota' | 'pausedUntil' | 'restPausedUntil' | 'backoffMs'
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
    const { quota = {}, pausedUntil, restPausedUntil } = earlier ?? {};
    this.state = {
      quota,
      pausedUntil:
        pausedUntil && isPaused(pausedUntil, now()) ? pausedUntil : null,
      restPausedUntil: isPaused(restPausedUntil, now())
        ? restPausedUntil
        : undefined,
      backoffMs: earlier?.backoffMs,
    };
  }

  isPaused(bucket: Bucket) {
    const { pausedUntil, restPausedUntil } = this.state;
    return (
      isPaused(pausedUntil, this.now()) ||
      (bucket === 'rest' && isPaused(restPausedUntil, this.now()))
    );
  }

  read({ header }: Headed, bucket: Bucket) {
    const retryAfter = Number(header('retry-after'));
    if (retryAfter > 0) this.pause('pausedUntil', retryAfter * 1000);
    const remaining = Number(header('x-ratelimit-remaining'));
    const resetAt = Number(header('x-ratelimit-reset')) * 1000;
    if (!Number.isFinite(remaining + resetAt)) return;
    // An anonymous quota of 60 is what a refused token is answered with.
    if (Number(header('x-ratelimit-limit')) <= RESERVE) return;
    this.state.quota = {
      ...this.state.quota,
      [bucket]: { remaining, resetAt },
    };
    const paused = bucket === 'rest' ? 'restPausedUntil' : 'pausedUntil';
    if (remaining < RESERVE) this.pause(paused, resetAt - this.now());
  }

  /** Tells a 403 that is a rate limit from one that is a refusal. */
  isLimit({ header }: Headed, text: string) {
    return (
      header('retry-after') !== undefined ||
      header('x-ratelimit-remaining') === '0' ||
      /rate limit/i.test(text)
    );
  }

  /** Gives the error to throw for a limited reply. If the reply named no time, the wait doubles with each. */
  limited(bucket: Bucket) {
    if (!this.isPaused(bucket)) {
      this.state.backoffMs =
        (this.state.backoffMs ?? SHORTEST_PAUSE_MS / 2) * 2;
      this.pause('pausedUntil', this.state.backoffMs);
    }
    return new TrackerError('rateLimited');
  }

  /** A reset time that seems past, or days away, comes from a wrong device clock. */
  private pause(field: 'pausedUntil' | 'restPausedUntil', wait: number) {
    const bounded =
      wait > 0 ? Math.min(wait, LONGEST_PAUSE_MS) : SHORTEST_PAUSE_MS;
    this.state[field] = Math.max(this.state[field] ?? 0, this.now() + bounded);
  }
}
