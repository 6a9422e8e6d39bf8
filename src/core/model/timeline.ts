import type { ActionType } from './event';
import type { Authored } from './item';

export type TimelineType =
  | ActionType
  | 'commit'
  | 'forcePush'
  | 'requestRemoved'
  | 'dismissal'
  | 'unassignment'
  | 'label'
  | 'unlabel'
  | 'rename'
  | 'draft'
  | 'queued'
  | 'autoMergeOn'
  | 'autoMergeOff';

/** Something that was done to an item, shown between its comments. Unlike an event, it stays when it is undone. */
export interface TimelineEntry extends Authored {
  /** For a commit, its SHA. */
  id: string;
  type: TimelineType;
  /** Server time. A commit has its own date, which can be long before it was pushed. */
  at: number;
  /** A login, a team, a label, a new title, a commit's first line or the reason for closing. */
  subject?: string;
}

export const isPush = ({ type }: TimelineEntry) =>
  type === 'commit' || type === 'forcePush';

export interface FileChange {
  path: string;
  additions: number;
  deletions: number;
}

/** What is read of an item only when the user opens it. */
export interface Extras {
  /** The item's `updatedAt` when they were read. */
  updatedAt: number;
  /** The last hundred entries, oldest first. */
  timeline: TimelineEntry[];
  hasEarlierEntries: boolean;
  /** The first hundred of `fileCount`. */
  files: FileChange[];
  fileCount: number;
  headCommit?: string;
}
