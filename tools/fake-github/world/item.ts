import { Comment, type InlineComment, type Review } from './comments';
import type { CloseReason, EventDetails, TimelineEvent } from './events';
import { Post } from './post';
import type { Label, Repo } from './repo';
import type { Login } from './world';

export interface ItemOptions {
  /** The author; `other` unless given. */
  by?: Login;
  title?: string;
  body?: string;
  /** The next free number unless given. */
  number?: number;
  labels?: string[];
  assignees?: string[];
  milestone?: string;
}

/** What issues and pull requests share. */
export abstract class Item extends Post {
  readonly repo: Repo;
  readonly number: number;
  title: string;
  state: 'OPEN' | 'CLOSED' | 'MERGED' = 'OPEN';
  stateReason: CloseReason | 'REOPENED' | null = null;
  closedAt: number | null = null;
  milestone: string | null;
  labels: Label[];
  assignees: string[] = [];
  comments: Comment[] = [];
  events: TimelineEvent[] = [];

  constructor(
    repo: Repo,
    idPrefix: string,
    number: number,
    { by = 'other', body = '', ...options }: ItemOptions,
  ) {
    super(repo.world, idPrefix, by, body);
    this.repo = repo;
    this.number = number;
    this.title = options.title ?? `Item ${number}`;
    this.milestone = options.milestone ?? null;
    this.labels = (options.labels ?? []).map(name => repo.label(name));
    options.assignees?.forEach(login => this.assign(login, by));
  }

  /** `owner/name#number` */
  get ref(): string {
    return `${this.repo.fullName}#${this.number}`;
  }

  /** Every published comment, review and inline comment. */
  get replies(): (Comment | Review | InlineComment)[] {
    return this.comments;
  }

  comment(by: Login = 'other', body = 'A comment'): Comment {
    const comment = new Comment(this, 'IC', by, body);
    this.comments.push(comment);
    this.world.nodes.set(comment.id, comment);
    return comment.touch();
  }

  override touch(): this {
    super.touch();
    this.world.index(this);
    return this;
  }

  retitle(title: string, by: Login = 'other'): this {
    const previousTitle = this.title;
    this.title = title;
    return this.record('RenamedTitleEvent', by, {
      previousTitle,
      currentTitle: title,
    });
  }

  label(...names: string[]): this {
    return this.labelBy('other', ...names);
  }

  unlabel(...names: string[]): this {
    return this.unlabelBy('other', ...names);
  }

  labelBy(by: Login, ...names: string[]): this {
    for (const label of names.map(name => this.repo.label(name))) {
      if (!this.labels.includes(label)) {
        this.labels = [...this.labels, label];
        this.record('LabeledEvent', by, { label });
      }
    }
    return this.touch();
  }

  unlabelBy(by: Login, ...names: string[]): this {
    for (const label of this.labels.filter(({ name }) =>
      names.includes(name),
    )) {
      this.labels = this.labels.filter(other => other !== label);
      this.record('UnlabeledEvent', by, { label });
    }
    return this.touch();
  }

  setMilestone(title: string | null): this {
    this.milestone = title;
    return this.touch();
  }

  assign(login: string, by: Login = 'other'): this {
    if (this.assignees.includes(login)) {
      return this;
    }
    this.assignees.push(login);
    return this.record('AssignedEvent', by, { subject: login });
  }

  unassign(login: string, by: Login = 'other'): this {
    if (!this.assignees.includes(login)) {
      return this;
    }
    this.assignees = this.assignees.filter(other => other !== login);
    return this.record('UnassignedEvent', by, { subject: login });
  }

  /** Does nothing unless the item is open. */
  close(by: Login = 'other', reason: CloseReason = 'COMPLETED'): this {
    if (this.state !== 'OPEN') {
      return this;
    }
    this.state = 'CLOSED';
    this.stateReason = reason;
    this.closedAt = this.world.time();
    return this.record('ClosedEvent', by, { stateReason: reason });
  }

  /** Does nothing unless the item is closed and not merged. */
  reopen(by: Login = 'other'): this {
    if (this.state !== 'CLOSED') {
      return this;
    }
    this.state = 'OPEN';
    this.stateReason = 'REOPENED';
    this.closedAt = null;
    return this.record('ReopenedEvent', by, { stateReason: 'REOPENED' });
  }

  /** Leaves no tombstone: the item and its comments simply stop resolving. */
  delete(): void {
    const { repo, world } = this;
    [this, ...this.replies].forEach(post => world.nodes.delete(post.id));
    repo.issues = repo.issues.filter(issue => issue.id !== this.id);
    repo.pulls = repo.pulls.filter(pull => pull.id !== this.id);
  }

  /** Adds an event to the timeline. */
  record(
    type: TimelineEvent['type'],
    actor: Login,
    details: EventDetails = {},
  ): this {
    const [serial, createdAt] = [this.world.serial(), this.world.time()];
    this.events.push({ type, serial, createdAt, actor, ...details });
    return this.touch();
  }
}
