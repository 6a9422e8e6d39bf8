import type { ItemEvent } from './event';
import type { Identity } from './item';

/**
 * Where an event that passed the rules can be: `held` by quiet hours, `due` to sound, `posting` and
 * so perhaps sounded, `shown` in the item's notification, or told in the `summary` or the `digest`.
 */
export const STAGES = [
  'held',
  'due',
  'posting',
  'shown',
  'summary',
  'digest',
] as const;

/** `pending` events were found by a sync, and no rule has been applied to them yet. */
export type EventsByStage = Partial<
  Record<'pending' | (typeof STAGES)[number], ItemEvent[]>
>;

/** An item's alerts. They are saved with the data that caused them, and outlive the cache. */
export type AlertState = Identity & EventsByStage;
