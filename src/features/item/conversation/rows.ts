import type { Comment } from '../../../core/model/conversation';
import { isComment } from '../../../core/model/event';
import type { TimelineEntry } from '../../../core/model/timeline';
import type { SinceLastLook } from './news';
import { splitAtNews, type ConversationPost } from './order';
import { changesState, sharesLine } from './timeline';

/** Entries that are told in one line. */
export type SameEntries = [TimelineEntry, ...TimelineEntry[]];

/** A thread is a row and then one for each comment, so that a long one is not drawn whole. */
export type ConversationRow = { key: string } & (
  | { type: 'overview' | 'end' }
  | { type: 'rule'; isStart: boolean }
  | { type: 'thread'; first: Comment; count: number; open: boolean }
  | {
      type: 'comment';
      comment: Comment;
      unread: boolean;
      /** False for a hidden comment until it is tapped. */
      open: boolean;
      /** The first comment of its thread. */
      first?: Comment;
      endsThread?: boolean;
    }
  | { type: 'verdict'; review: Comment }
  | { type: 'entry'; entries: SameEntries }
  | { type: 'run'; entries: TimelineEntry[]; open: boolean }
);

export type RowOf<Type> = Omit<
  Extract<ConversationRow, { type: Type }>,
  'key' | 'type'
>;

export const RULE_KEY = 'rule';
const SHORTEST_FOLDED_RUN = 3;

/** What the user has opened or closed, by its row's key. */
export type Folds = Partial<Record<string, boolean>>;

interface RowSources {
  comments: readonly Comment[];
  timeline: readonly TimelineEntry[];
  news: SinceLastLook;
  /** The ids of comments that are still unread. */
  arrivals: readonly string[];
  folds: Folds;
}

function joinLines(entries: TimelineEntry[]) {
  const lines: SameEntries[] = [];
  for (const entry of entries) {
    const last = lines.at(-1);
    if (last && sharesLine(last[0], entry)) last.push(entry);
    else lines.push([entry]);
  }
  return lines;
}

export function toRows({
  comments,
  timeline,
  news,
  arrivals,
  folds,
}: RowSources) {
  const newComments = news.events.filter(isComment).map(({ id }) => id);
  const unreadIds = new Set([...newComments, ...arrivals]);
  const rows: ConversationRow[] = [{ type: 'overview', key: 'overview' }];

  function addRun(entries: TimelineEntry[]) {
    const lines = joinLines(entries);
    if (lines.length >= SHORTEST_FOLDED_RUN) {
      const key = `run ${entries[0]?.id}`;
      const open = folds[key] ?? false;
      rows.push({ type: 'run', key, entries, open });
      if (!open) return;
    }
    for (const line of lines)
      rows.push({ type: 'entry', key: line[0].id, entries: line });
  }

  function addComment(comment: Comment, first?: Comment, endsThread?: boolean) {
    const { id: key, hidden } = comment;
    const open = folds[key] ?? hidden === undefined;
    const unread = unreadIds.has(key);
    rows.push({
      type: 'comment',
      key,
      comment,
      unread,
      open,
      first,
      endsThread,
    });
  }

  function addThread(thread: [Comment, ...Comment[]]) {
    const [first] = thread;
    const key = `thread ${first.id}`;
    const open =
      folds[key] ??
      (!first.thread?.resolved || thread.some(({ id }) => unreadIds.has(id)));
    rows.push({ type: 'thread', key, first, count: thread.length, open });
    if (open)
      thread.forEach(one => addComment(one, first, one === thread.at(-1)));
  }

  function addPosts(posts: ConversationPost[]) {
    const run: TimelineEntry[] = [];
    for (const post of posts) {
      if (post.entry && !changesState(post.entry)) {
        run.push(post.entry);
        continue;
      }
      if (run.length > 0) addRun(run.splice(0));
      if (post.entry) {
        addRun([post.entry]);
        continue;
      }
      const [first] = post.comments;
      if (first.type === 'inline') addThread(post.comments);
      else if (first.type === 'comment' || first.body) addComment(first);
      else rows.push({ type: 'verdict', key: first.id, review: first });
    }
    addRun(run);
  }

  const [earlier, later] = splitAtNews(comments, timeline, news);
  addPosts(earlier);
  if (later.length > 0) {
    // An item that is new as a whole is read from its description.
    const isStart =
      newComments.length > 0 &&
      !news.events.some(({ type }) => type === 'newItem');
    rows.push({ type: 'rule', key: RULE_KEY, isStart });
    addPosts(later);
  }
  rows.push({ type: 'end', key: 'end' });
  return rows;
}
