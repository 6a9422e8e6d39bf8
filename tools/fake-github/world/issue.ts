import { Item, type ItemOptions } from './item';
import type { Pull } from './pull';
import type { Repo } from './repo';
import type { Login } from './world';

export class Issue extends Item {
  readonly type = 'Issue';
  closedBy: Pull[] = [];

  constructor(repo: Repo, number: number, options: ItemOptions) {
    super(repo, 'I', number, options);
  }

  get path(): string {
    return `/${this.repo.fullName}/issues/${this.number}`;
  }

  /** Gives the issue as it is in `target`: new ids and number, old dates. */
  transfer(target: Repo, actor: Login = 'other'): Issue {
    const {
      author: by,
      title,
      body,
      assignees,
      state,
      stateReason,
      closedAt,
    } = this;
    const moved = this.world.at(this.createdAt, () =>
      target.openIssue({ by, title, body, assignees }),
    );
    for (const comment of this.comments) {
      this.world.at(comment.createdAt, () =>
        moved.comment(comment.author, comment.body),
      );
    }
    this.delete();
    Object.assign(moved, { state, stateReason, closedAt });
    return moved.record('TransferredEvent', actor, {
      fromRepository: this.repo,
    });
  }
}
