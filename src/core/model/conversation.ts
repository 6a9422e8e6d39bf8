import type { ItemEvent } from './event';
import type { Authored, CiState, ItemKey, ItemState } from './item';
import type { Extras } from './timeline';

export interface Reaction {
  /** GitHub's name for it, such as `THUMBS_UP`. */
  content: string;
  count: number;
}

export type ReviewState =
  'approved' | 'changes_requested' | 'commented' | 'dismissed';

/** Where in the diff some inline comments are. */
export interface ReviewThread {
  line?: number;
  /** How many lines, ending at `line`, it is about. Absent for one. */
  lineCount?: number;
  /** The last lines of the diff, ending at the commented one. */
  diffHunk: string;
  resolved?: true;
  outdated?: true;
}

/** A conversation comment, an inline comment or a submitted review. */
export interface Comment extends Authored {
  id: string;
  type: 'comment' | 'inline' | 'review';
  /** Server time of publication. */
  at: number;
  editedAt?: number;
  avatarUrl?: string;
  body: string;
  webUrl: string;
  /** Why a moderator hid it, in GitHub's words, such as `spam`. */
  hidden?: string;
  reactions?: Reaction[];
  verdict?: ReviewState;
  /** The commit that was reviewed. */
  commit?: string;
  /** The file of an inline comment. */
  path?: string;
  threadId?: string;
  /** On a thread's first comment only. */
  thread?: ReviewThread;
}

/** A review without text is a verdict or a holder of inline comments, and no comment itself. */
export const countsAsComment = ({ type, body, hidden }: Comment) =>
  hidden === undefined && (type !== 'review' || body !== '');

export interface Check {
  context: string;
  state: CiState;
  /** A skipped check counts as green and a cancelled one as red, though neither gave a result. */
  outcome?: 'skipped' | 'cancelled';
  description: string;
  targetUrl: string | null;
  updatedAt: number;
}

export interface ItemLink {
  relation: 'closes' | 'closedBy';
  /** The target may not be synced. */
  key: ItemKey;
  repoName: string;
  number: number;
  webUrl: string;
  /** Absent in text that release 1 stored. */
  target?: { title: string; state: ItemState; updatedAt: number };
}

/** What stands above an item's comments. */
export interface Description {
  body: string;
  reactions: Reaction[];
  links: ItemLink[];
}

/** An item's text, holding only what the sync options allow. */
export interface Conversation extends Description {
  /** Oldest first. */
  comments: Comment[];
  /** The newest run of each check; null until the list for the current result is fetched. */
  checks: Check[] | null;
  /** Null until the item has been opened with a connection. */
  extras: Extras | null;
  /** The item's unread events as they were when this was read. */
  unread: readonly ItemEvent[];
}
