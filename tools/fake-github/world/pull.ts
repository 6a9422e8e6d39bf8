import { Review, type Verdict } from './comments';
import {
  Commit,
  type CheckOptions,
  type CheckState,
  type StatusOptions,
  type StatusState,
} from './commit';
import type { Issue } from './issue';
import { Item, type ItemOptions } from './item';
import type { Repo } from './repo';
import type { Login } from './world';

export interface PullOptions extends ItemOptions {
  draft?: boolean;
  branch?: string;
  reviewers?: string[];
  additions?: number;
  deletions?: number;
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
  mergedAt: number | null = null;
  mergedBy: Login = null;
  head: Commit;
  commits: Commit[];
  /** Pending ones too. */
  reviews: Review[] = [];
  reviewRequests: string[] = [];
  closingIssues: Issue[] = [];

  constructor(repo: Repo, number: number, options: PullOptions) {
    super(repo, 'PR', number, options);
    this.draft = options.draft ?? false;
    this.branch = options.branch ?? `change-${number}`;
    this.additions = options.additions ?? 12;
    this.deletions = options.deletions ?? 3;
    this.head = new Commit(this);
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
    return this.record('ReviewRequestedEvent', by, login);
  }

  removeReviewRequest(login: string, by: Login = 'other'): this {
    this.reviewRequests = this.reviewRequests.filter(other => other !== login);
    return this.record('ReviewRequestRemovedEvent', by, login);
  }

  /** A new head commit, which has no checks yet. */
  push(): this {
    this.head = new Commit(this);
    this.commits.push(this.head);
    return this.touch();
  }

  setDraft(draft = true): this {
    this.draft = draft;
    return this.touch();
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

  /** Also closes the linked issues. Does nothing unless it is open. */
  merge(by: Login = 'other'): this {
    if (this.state !== 'OPEN') {
      return this;
    }
    // GitHub records a close after every merge.
    this.record('MergedEvent', by).close(by);
    this.state = 'MERGED';
    this.mergedAt = this.closedAt;
    this.mergedBy = by;
    this.closingIssues.forEach(issue => issue.close(by));
    return this;
  }
}
