import type { ItemEvent } from './event';
import type { Identity } from './item';
import type { SavedView } from './settings/views';

/** A sync brought an item into a saved view that alerts. */
export interface ViewEvent {
  id: string;
  type: 'view';
  /** Device time. */
  at: number;
  view: Pick<SavedView, 'id' | 'name'>;
}

export type AlertEvent = ItemEvent | ViewEvent;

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
export type Stage = 'pending' | (typeof STAGES)[number];

/** An item's alerts. They are saved with the data that caused them, and outlive the cache. */
export interface AlertState
  extends Identity, Partial<Record<Stage, AlertEvent[]>> {
  /** How many times the summary or digest had sounded once the item had joined it. */
  round?: number;
}
