import { sumBy } from 'es-toolkit';
import { Review, type Verdict } from './comments';
import {
  Commit,
  type CheckOptions,
  type CheckState,
  type StatusOptions,
  type StatusState,
} from './commit';
import type { CloseReason } from './events';
import type { Issue } from './issue';
import { Item, type ItemOptions } from './item';
import type { Repo } from './repo';
import type { Thread } from './thread';
import type { Login } from './world';

export interface ChangedFile {
  path: string;
  additions: number;
  deletions: number;
  /** `MODIFIED` unless given. */
  changeType?: 'ADDED' | 'DELETED' | 'MODIFIED' | 'RENAMED';
}

const AUTO_MERGE_EVENTS = {
  MERGE: 'AutoMergeEnabledEvent',
  SQUASH: 'AutoSquashEnabledEvent',
  REBASE: 'AutoRebaseEnabledEvent',
} as const;

export interface PullOptions extends ItemOptions {
  draft?: boolean;
  branch?: string;
  reviewers?: string[];
  additions?: number;
  deletions?: number;
  /** In place of `additions` and `deletions`, which make one file. */
  files?: ChangedFile[];
}

interface ReviewOptions {
  body?: string;
  /** The bodies of its inline comments. */
  inline?: string[];
}

export class Pull extends Item {
  readonly type = 'PullRequest';
  draft: boolean;
  branch: string;
  additions: number;
  deletions: number;
  mergeable: 'MERGEABLE' | 'CONFLICTING' | 'UNKNOWN' = 'MERGEABLE';
  files: ChangedFile[];
  /** When it entered the merge queue, while it is there. */
  enqueuedAt: number | null = null;
  autoMerge: { by: Login; at: number; method: string } | null = null;
  mergedAt: number | null = null;
  mergedBy: Login = null;
  head: Commit;
  commits: Commit[];
  /** Pending ones too. */
  reviews: Review[] = [];
  threads: Thread[] = [];
  reviewRequests: string[] = [];
  closingIssues: Issue[] = [];

  constructor(repo: Repo, number: number, options: PullOptions) {
    super(repo, 'PR', number, options);
    this.draft = options.draft ?? false;
    this.branch = options.branch ?? `change-${number}`;
    const { additions = 12, deletions = 3 } = options;
    this.files = options.files ?? [
      { path: 'src/index.ts', additions, deletions },
    ];
    this.additions = sumBy(this.files, file => file.additions);
    this.deletions = sumBy(this.files, file => file.deletions);
    this.head = new Commit(this, this.author, this.title);
    this.commits = [this.head];
    options.reviewers?.forEach(login => this.requestReview(login, this.author));
  }

  get path(): string {
    return `/${this.repo.fullName}/pull/${this.number}`;
  }

  override get replies(): Item['replies'] {
    const submitted = this.reviews.filter(review => review.state !== 'PENDING');
    const inline = submitted.flatMap(review => review.comments);
    return [...this.comments, ...submitted, ...inline];
  }

  /** A `PENDING` review is seen only by its author until `submit` is called. */
  review(
    by: Login = 'other',
    state: Verdict | 'PENDING' = 'APPROVED',
    { body = '', inline = [] }: ReviewOptions = {},
  ): Review {
    const review = new Review(this, 'PRR', by, body);
    this.reviews.push(review);
    this.world.nodes.set(review.id, review);
    inline.forEach(text => review.inline(text));
    return state === 'PENDING' ? review : review.submit(state);
  }

  requestReview(login: string, by: Login = 'other'): this {
    if (!this.reviewRequests.includes(login)) {
      this.reviewRequests.push(login);
    }
    return this.record('ReviewRequestedEvent', by, { subject: login });
  }

  removeReviewRequest(login: string, by: Login = 'other'): this {
    this.reviewRequests = this.reviewRequests.filter(other => other !== login);
    return this.record('ReviewRequestRemovedEvent', by, { subject: login });
  }

  /** A new head commit, which has no checks yet. */
  push(by = this.author, message = 'Address the review'): this {
    this.head = new Commit(this, by, message);
    this.commits.push(this.head);
    return this.touch();
  }

  /** Replaces the head commit. */
  forcePush(by = this.author, message = this.head.message): this {
    const beforeCommit = this.commits.pop();
    const afterCommit = this.push(by, message).head;
    return this.record('HeadRefForcePushedEvent', by, {
      beforeCommit,
      afterCommit,
    });
  }

  setDraft(draft = true, by = this.author): this {
    if (draft === this.draft) {
      return this.touch();
    }
    this.draft = draft;
    return this.record(
      draft ? 'ConvertToDraftEvent' : 'ReadyForReviewEvent',
      by,
    );
  }

  enableAutoMerge(
    by = this.author,
    method: keyof typeof AUTO_MERGE_EVENTS = 'MERGE',
  ): this {
    this.autoMerge = { by, at: this.world.time(), method };
    return this.record(AUTO_MERGE_EVENTS[method], by);
  }

  disableAutoMerge(by = this.author): this {
    this.autoMerge = null;
    return this.record('AutoMergeDisabledEvent', by);
  }

  enqueue(by = this.author): this {
    this.enqueuedAt = this.world.time();
    return this.record('AddedToMergeQueueEvent', by);
  }

  /** Does nothing unless it is in the merge queue. */
  dequeue(
    by: Login = 'github-merge-queue[bot]',
    reason = 'failed_checks',
  ): this {
    if (this.enqueuedAt === null) {
      return this;
    }
    this.enqueuedAt = null;
    return this.record('RemovedFromMergeQueueEvent', by, { reason });
  }

  /** Moves no `updatedAt`. */
  conflict(conflicting = true): this {
    this.mergeable = conflicting ? 'CONFLICTING' : 'MERGEABLE';
    return this;
  }

  /** Finishes the running check of that name, or else starts a new run beside the old ones. */
  check(name: string, state: CheckState, options?: CheckOptions): this {
    this.head.check(name, state, options);
    return this;
  }

  /** A workflow's suite that is queued until `check` gives it a run. */
  queueWorkflow(workflow = 'CI'): this {
    this.head.suite({ workflow });
    return this;
  }

  /** The suite of an installed app that never reports, and so stays queued. */
  idleApp(app = 'idle-app'): this {
    this.head.suite({ app, workflow: null });
    return this;
  }

  /** Sets a commit status, replacing the one with that context. */
  status(context: string, state: StatusState, options?: StatusOptions): this {
    this.head.status(context, state, options);
    return this;
  }

  /** A closing link. It moves the pull request's `updatedAt`, not the issue's. */
  closes(issue: Issue): this {
    this.unlink(issue).closingIssues.push(issue);
    issue.closedBy.push(this);
    return this;
  }

  unlink(issue: Issue): this {
    this.closingIssues = this.closingIssues.filter(other => other !== issue);
    issue.closedBy = issue.closedBy.filter(other => other !== this);
    return this.touch();
  }

  override close(by: Login = 'other', reason?: CloseReason): this {
    this.dequeue(by, 'manual').autoMerge = null;
    return super.close(by, reason);
  }

  override delete(): void {
    this.threads.forEach(thread => this.world.nodes.delete(thread.id));
    super.delete();
  }

  /** Also closes the linked issues. Does nothing unless it is open. */
  merge(by: Login = 'other'): this {
    if (this.state !== 'OPEN') {
      return this;
    }
    this.dequeue(by, 'merged');
    // GitHub records a close after every merge.
    this.record('MergedEvent', by).close(by);
    this.state = 'MERGED';
    this.mergedAt = this.closedAt;
    this.mergedBy = by;
    this.closingIssues.forEach(issue => issue.close(by));
    return this;
  }
}
