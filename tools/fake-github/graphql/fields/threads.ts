import type { Thread } from '../../world/thread';
import type { Context, Fields } from '../resolver';
import { isShownTo } from '../reveal';
import { actor } from './actors';
import { postConnection } from './posts';

export const shownComments = (thread: Thread, context: Context) =>
  thread.comments.filter(comment => isShownTo(context, comment));

const PullRequestReviewThread: Fields<Thread> = {
  id: thread => thread.id,
  path: thread => thread.path,
  line: thread => (thread.outdated ? null : thread.line),
  originalLine: thread => thread.line,
  startLine: thread => (thread.outdated ? null : thread.startLine),
  originalStartLine: thread => thread.startLine,
  isResolved: thread => thread.resolvedBy !== null,
  resolvedBy: thread => actor(thread.resolvedBy),
  isOutdated: thread => thread.outdated,
  pullRequest: thread => thread.item,
  comments: (thread, args, context) =>
    postConnection(shownComments(thread, context), args),
};

export const threadTypes = { PullRequestReviewThread };
