import type { Stage } from '../../model/alertState';
import type { EventType } from '../../model/event';
import type {
  Authored,
  CiState,
  CiSummary,
  Identity,
  Kind,
  PullFacts,
  Row,
} from '../../model/item';
import type { Mark } from '../../model/mark';
import type { Problem } from '../../model/problem';

/** `turnedAt` is the device time at which a sync saw it turn red or green. */
type OldCi = CiSummary & { turnedAt?: number };

export interface OldRow extends Omit<Row, 'events' | 'pull'> {
  mine?: true;
  mentioned?: true;
  awaitsReply?: true;
  /** Others' comments that were unread when it was fetched. */
  unread?: (Authored & { id: string; at: number })[];
  pull?: PullFacts & {
    reviewRequested?: true;
    changesRequested?: true;
    ci?: OldCi;
  };
}

export interface OldMark extends Mark {
  readOn?: number;
  /** The CI result's `turnedAt` at the last reading. */
  ciSeen?: number;
}

/** An event in an alert. A mention or a verdict has the id of the text that holds it. */
export interface OldChange {
  id: string;
  event: EventType;
  at: number;
  actor: string | null;
  bot?: true;
  ci?: CiState;
  /** The comment's read mark says whether it is read. */
  inComment?: true;
  read?: true;
}

export interface OldNotice
  extends Identity, Partial<Record<Stage, OldChange[]>> {
  /** The times of the events after its feed's `heardThrough` that were already found. */
  heard?: Record<string, number>;
  /** Kept while the row was being fetched again. */
  ci?: OldCi;
}

/** What a feed kept through Clear cache. */
export interface OldLedger {
  /** Comments up to here are read, unless an item's mark says otherwise. */
  floor: number;
  /** The newest update when the first sync began. */
  baselineAt: number;
  baselined: boolean;
  /** The first sync's lists had gaps. */
  partial?: true;
  /** Every event up to here has been dealt with. */
  heardThrough: number;
  /** Items still to fetch, by id. */
  owed?: Record<string, boolean>;
}

export interface OldProgress {
  /** Absent until the whole feed has been listed. */
  watermark?: number;
  keptDays?: number;
  /** Items to read once more, by id, with the device time of the last reading. */
  revisit?: Record<string, number>;
}

export interface OldRepoCache extends Partial<Record<Kind, OldProgress>> {
  reconciledAt?: number;
  problem?: Problem;
}

/** All that was stored of one item, but its text. */
export interface OldItem extends Identity {
  row?: OldRow;
  mark?: OldMark;
  notice?: OldNotice;
}
