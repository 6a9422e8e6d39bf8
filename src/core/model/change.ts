import type { CiState, CiSummary, Kind } from './item';

export type AlertEvent =
  | 'newItem'
  | 'comment'
  | 'mention'
  | 'assignment'
  | 'merge'
  | 'close'
  | 'status'
  | 'reviewRequest'
  | 'reopen'
  | 'approval'
  | 'changesRequested';

/** Something that a sync found, which the user did not do. */
export interface Change {
  /** For a comment, the comment's id. One that mentions the user gives a `comment` and a `mention` with the same id. */
  id: string;
  event: AlertEvent;
  /** Server time; device time for `status`. */
  at: number;
  /** Null for `status`. */
  actor: string | null;
  bot?: true;
  /** The start of the text, without Markdown. Only the latest few changes have one. */
  excerpt?: string;
  ci?: CiState;
}

/** An item's alert state. It is saved with the data that caused it, and outlives the cache. */
export interface Notice {
  id: string;
  number: number;
  kind: Kind;
  /** Times of the events already found, by id, so that a second read finds none again. Only the sync changes this. */
  heard?: Record<string, number>;
  /** The CI result while the row is being fetched again, so that a turn meanwhile still alerts. */
  ci?: CiSummary;
  /** Found by a sync and not yet judged. */
  pending?: Change[];
  /** Held back by quiet hours. */
  held?: Change[];
  /** Possibly already sounded. */
  posting?: Change[];
  /** In the notification that is showing. */
  shown?: Change[];
}
