export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** How far behind a newer one a change may still turn up: times are whole seconds, and replicas lag. */
export const OVERLAP_MS = 120_000;

/** Compares both ways, so that a clock that was set back cannot put work off for ever. */
export const isWithin = (span: number, time: number | undefined, now: number) =>
  time !== undefined && Math.abs(now - time) < span;
