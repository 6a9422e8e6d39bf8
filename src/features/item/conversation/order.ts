import { partition } from 'es-toolkit/array';
import { largest } from '../../../core/model/collections';
import type { Comment } from '../../../core/model/conversation';
import { isPolled, sourceOf } from '../../../core/model/event';
import type { TimelineEntry } from '../../../core/model/timeline';
import type { SinceLastLook } from './news';

/** A comment with any replies to it, or an entry of the timeline. */
export type ConversationPost = { at: number; isNew: boolean } & (
  | { comments: [Comment, ...Comment[]]; entry?: undefined }
  | { entry: TimelineEntry }
);

/** A thread stands where it began, or where its first new reply would, so that all that is new is together. */
function commentPosts(comments: readonly Comment[], newIds: Set<string>) {
  const posts = new Map<string, ConversationPost & { entry?: undefined }>();
  for (const comment of comments) {
    const { id, at, threadId = id } = comment;
    const isNew = newIds.has(id);
    const post = posts.get(threadId);
    if (!post) posts.set(threadId, { at, isNew, comments: [comment] });
    else {
      post.comments.push(comment);
      if (isNew && !post.isNew) Object.assign(post, { at, isNew });
    }
  }
  return [...posts.values()];
}

const earliest = (list: readonly { at: number }[]) =>
  list.reduce((least, { at }) => Math.min(least, at), Infinity);

/** The posts from before the news began, and the rest, each oldest first. */
export function splitAtNews(
  comments: readonly Comment[],
  timeline: readonly TimelineEntry[],
  { events, pushes }: SinceLastLook,
) {
  const newIds = new Set([
    ...events.map(sourceOf),
    ...pushes.map(({ id }) => id),
  ]);
  const written = commentPosts(comments, newIds);
  const firstNewComment = earliest(written.filter(post => post.isNew));
  // A new commit can be dated before comments that have been read.
  const start = largest(
    written
      .filter(({ isNew, at }) => !isNew && at <= firstNewComment)
      .map(({ at }) => at),
    earliest([...events.filter(event => !isPolled(event)), ...pushes]),
  );
  const entries = timeline.map(entry => ({
    at: entry.at,
    isNew: newIds.has(entry.id),
    entry,
  }));
  return partition<ConversationPost>(
    [...written, ...entries].sort((a, b) => a.at - b.at),
    ({ isNew, at }) => !isNew && at <= start,
  );
}
