import { DAY } from '../../support/harness';
import {
  commentsOf,
  followsMine,
  involvesMe,
  isMention,
  isOpen,
  kindOf,
  roleIn,
} from './facts';

const WEEK = 7 * DAY;

const lookUp = (map, key, initial) =>
  map.get(key) ?? map.set(key, initial).get(key);

/**
 * What the lists should show, by the manual's rules and with none of the app's code.
 *
 * A first sync that is cut short may or may not have drawn its line between history and news. Only
 * then is a comment's `unread` undefined, and the app's next clean answer must hold from there on.
 */
export class Model {
  feeds = new Map();
  marks = new Map();
  comments = new Map();

  constructor(github, deviceTime) {
    this.github = github;
    this.now = deviceTime;
  }

  /** `phase` is 'new' while its next sync is a first one, 'unsure' if that may be so, and else 'synced'. */
  feed = (repo, kind) =>
    lookUp(this.feeds, `${repo.id} ${kind}`, {
      visibility: 'all',
      phase: 'new',
    });
  feedOf = item => this.feed(item.repo, kindOf(item));
  mark = item =>
    lookUp(this.marks, item, { muted: false, flagged: false, until: 0 });
  /** `arrived` once the app has shown it, and `read` once the user has read it. */
  comment = ({ id }) => lookUp(this.comments, id, { unread: true });

  isSnoozed = item => this.mark(item).until > this.now();

  unread = item => commentsOf(item).filter(one => this.comment(one).unread);

  unreadCount = item =>
    this.unread(item).length || Number(this.mark(item).flagged);

  section(item) {
    if (!isOpen(item)) return item.state.toLowerCase();
    return this.isSnoozed(item) ? 'snoozed' : roleIn(item);
  }

  isVisible(item) {
    const { visibility } = this.feedOf(item);
    return visibility === 'all' || (visibility === 'mine' && involvesMe(item));
  }

  isExpired = item => !isOpen(item) && item.updatedAt < this.now() - WEEK;

  isListed(item) {
    const { muted, flagged } = this.mark(item);
    const held =
      muted || flagged || (involvesMe(item) && this.unread(item).length > 0);
    return this.isVisible(item) && (held || !this.isExpired(item));
  }

  /** A sync begins, and may get anywhere. */
  syncBegins() {
    for (const item of this.github.items) {
      const { visibility, phase } = this.feedOf(item);
      if (visibility !== 'hidden' && phase !== 'synced')
        this.drawLine(item, phase === 'new');
    }
    for (const feed of this.feeds.values()) {
      const settled = feed.visibility === 'hidden' ? 'new' : 'synced';
      if (feed.phase !== settled) feed.phase = 'unsure';
    }
  }

  syncWasClean() {
    for (const feed of this.feeds.values())
      feed.phase = feed.visibility === 'hidden' ? 'new' : 'synced';
  }

  /** History is read, but for the last week's replies to me on open items that involve me. */
  drawLine(item, certain) {
    for (const comment of commentsOf(item)) {
      const known = this.comment(comment);
      known.inFirstSync = true;
      if (known.read) continue;
      const waits =
        isOpen(item) &&
        involvesMe(item) &&
        comment.publishedAt > this.now() - WEEK &&
        followsMine(item, comment);
      // What an earlier first sync counted as history may stay so.
      const sure = certain && !(waits && known.history);
      known.unread = sure || known.unread === waits ? waits : undefined;
      known.history ||= waits !== true;
    }
  }

  /** Mentions that the app has yet to show. One ends a snooze when it arrives. */
  awaited = item =>
    commentsOf(item).filter(
      comment => isMention(comment) && !this.comment(comment).arrived,
    );
}
