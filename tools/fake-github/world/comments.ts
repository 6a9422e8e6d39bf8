import type { Item } from './item';
import { Post } from './post';
import type { Pull } from './pull';
import { Thread, type ThreadOptions } from './thread';
import type { Login } from './world';

export type Verdict = 'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED';

/** A post under an item. Editing it moves the item's `updatedAt`; deleting it does not. */
abstract class Reply<Parent extends Item> extends Post {
  readonly item: Parent;
  /** Why a moderator hid it, in lower case: `spam`, `off-topic`. */
  hiddenAs: string | null = null;

  constructor(item: Parent, idPrefix: string, author: Login, body: string) {
    super(item.world, idPrefix, author, body);
    this.item = item;
  }

  /** Moves no `updatedAt`. Null shows it again. */
  hide(reason: string | null = 'spam'): this {
    this.hiddenAs = reason;
    return this;
  }

  override touch(): this {
    if (this.publishedAt !== null) {
      this.item.touch();
    }
    return super.touch();
  }
}

export class Comment extends Reply<Item> {
  readonly type = 'IssueComment';

  get path(): string {
    return `${this.item.path}#issuecomment-${this.serial}`;
  }

  delete(): void {
    this.item.comments = this.item.comments.filter(other => other !== this);
    this.world.nodes.delete(this.id);
  }
}

export class Review extends Reply<Pull> {
  readonly type = 'PullRequestReview';
  state: Verdict | 'PENDING' | 'DISMISSED' = 'PENDING';
  submittedAt: number | null = null;
  comments: InlineComment[] = [];
  /** The head when the review was begun. */
  commit = this.item.head;

  get path(): string {
    return `${this.item.path}#pullrequestreview-${this.serial}`;
  }

  override get publishedAt(): number | null {
    return this.submittedAt;
  }

  /** Starts a thread in a file, or replies in the thread that is given. */
  inline(
    body: string,
    place: string | ThreadOptions | Thread = {},
  ): InlineComment {
    const comment = new InlineComment(
      this,
      body,
      typeof place === 'string' ? { path: place } : place,
    );
    this.comments.push(comment);
    this.world.nodes.set(comment.id, comment);
    return comment.touch();
  }

  /** Publishes a pending review, which ends the requests to its author and their teams. */
  submit(verdict: Verdict = 'COMMENTED'): this {
    this.state = verdict;
    this.submittedAt = this.world.time();
    // Nobody reviews their own pull request for a team.
    const teams =
      this.author === this.item.author ? [] : this.world.teamsOf(this.author);
    this.item.reviewRequests = this.item.reviewRequests.filter(
      name => name !== this.author && !teams.includes(name),
    );
    return this.touch();
  }

  dismiss(by: Login = 'other', reason?: string): this {
    const previousReviewState = this.state;
    this.state = 'DISMISSED';
    this.item.record('ReviewDismissedEvent', by, {
      review: this,
      previousReviewState,
      reason,
    });
    return this.touch();
  }

  delete(): void {
    this.comments.forEach(comment => comment.delete());
    this.item.reviews = this.item.reviews.filter(other => other !== this);
    this.world.nodes.delete(this.id);
  }
}

export class InlineComment extends Reply<Pull> {
  readonly type = 'PullRequestReviewComment';
  readonly review: Review;
  readonly thread: Thread;

  constructor(review: Review, body: string, place: ThreadOptions | Thread) {
    super(review.item, 'PRRC', review.author, body);
    this.review = review;
    this.thread =
      place instanceof Thread
        ? place
        : new Thread(this.item, this.serial, place);
    this.thread.comments.push(this);
  }

  get path(): string {
    return `${this.item.path}#discussion_r${this.serial}`;
  }

  override get publishedAt(): number | null {
    const { submittedAt } = this.review;
    return submittedAt === null ? null : Math.max(submittedAt, this.createdAt);
  }

  delete(): void {
    this.thread.remove(this);
    this.review.comments = this.review.comments.filter(other => other !== this);
    this.world.nodes.delete(this.id);
  }
}
