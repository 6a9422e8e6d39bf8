import type { CiState, CommentStub, ItemKey } from './item';

export interface Reaction {
  /** GitHub's name for it, such as `THUMBS_UP`. */
  content: string;
  count: number;
}

export type Verdict =
  'approved' | 'changes_requested' | 'commented' | 'dismissed';

/** A conversation comment, an inline comment or a submitted review. A review without text never counts as unread. */
export interface Comment extends CommentStub {
  type: 'comment' | 'inline' | 'review';
  avatarUrl?: string;
  body: string;
  webUrl: string;
  /** The file of an inline comment. */
  path?: string;
  verdict?: Verdict;
  reactions?: Reaction[];
}

export interface Check {
  context: string;
  state: CiState;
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
}

/** An item's text, holding only what the sync options allow. */
export interface Thread {
  body: string;
  reactions: Reaction[];
  links: ItemLink[];
  /** Oldest first. */
  comments: Comment[];
  /** The newest run of each check; null until the list for the current result is fetched. */
  checks: Check[] | null;
  unreadIds: ReadonlySet<string>;
}
