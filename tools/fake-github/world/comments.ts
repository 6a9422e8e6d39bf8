import type { Item } from './item';
import { Post } from './post';
import type { Pull } from './pull';
import type { Login } from './world';

export type Verdict = 'APPROVED' | 'CHANGES_REQUESTED' | 'COMMENTED';

/** A post under an item. Editing it moves the item's `updatedAt`; deleting it does not. */
abstract class Reply<Parent extends Item> extends Post {
  readonly item: Parent;

  constructor(item: Parent, idPrefix: string, author: Login, body: string) {
    super(item.world, idPrefix, author, body);
    this.item = item;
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

  get path(): string {
    return `${this.item.path}#pullrequestreview-${this.serial}`;
  }

  override get publishedAt(): number | null {
    return this.submittedAt;
  }

  inline(body: string, file = 'src/index.ts'): InlineComment {
    const comment = new InlineComment(this, body, file);
    this.comments.push(comment);
    this.world.nodes.set(comment.id, comment);
    return comment.touch();
  }

  /** Publishes a pending review, which also answers a request for it. */
  submit(verdict: Verdict = 'COMMENTED'): this {
    this.state = verdict;
    this.submittedAt = this.world.time();
    this.item.reviewRequests = this.item.reviewRequests.filter(
      login => login !== this.author,
    );
    return this.touch();
  }

  dismiss(): this {
    this.state = 'DISMISSED';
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
  readonly file: string;

  constructor(review: Review, body: string, file: string) {
    super(review.item, 'PRRC', review.author, body);
    this.review = review;
    this.file = file;
  }

  get path(): string {
    return `${this.item.path}#discussion_r${this.serial}`;
  }

  override get publishedAt(): number | null {
    const { submittedAt } = this.review;
    return submittedAt === null ? null : Math.max(submittedAt, this.createdAt);
  }

  delete(): void {
    this.review.comments = this.review.comments.filter(other => other !== this);
    this.world.nodes.delete(this.id);
  }
}
