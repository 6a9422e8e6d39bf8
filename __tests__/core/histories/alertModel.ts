import { ciOf, involvesMe, isOpen, newsOf } from './facts';

/** Which alerts must come and which must not, with the default settings and none of the app's code. */
export class AlertModel {
  /** By key: 'sought' once a sync may have found it, 'excused' if it may then have been held back, or 'barred'. */
  fates = new Map();
  /** By pull request: its result at the last clean sync, while it has been free to alert ever since. */
  results = new Map();
  /** Each result that a sync may have seen, once for each time that it came about. */
  turns = [];

  constructor(model, notifier) {
    this.model = model;
    this.notifier = notifier;
  }

  resultOf = item => `${item.head.oid.slice(0, 7)} ${ciOf(item)}`;

  /** The keys of the events in the notifications from the n-th on. */
  told = (from = 0) =>
    new Set(this.notifier.posts.slice(from).flatMap(eventsIn).map(keyOf));

  isHeldBack(item, { event, id, ifInvolved }) {
    const { model } = this;
    const wakes =
      event === 'mention' && model.awaited(item).some(one => one.id === id);
    return (
      model.mark(item).muted ||
      !model.isVisible(item) ||
      (model.isSnoozed(item) && !wakes) ||
      (ifInvolved === true && !involvesMe(item))
    );
  }

  /** The app is about to ask for these items. */
  seek(items) {
    const told = this.told();
    for (const item of items) {
      const silent = this.model.feedOf(item).phase === 'new';
      for (const { key } of newsOf(item)) {
        if (silent && !told.has(key)) this.fates.set(key, 'barred');
        else if (!this.fates.has(key)) this.fates.set(key, 'sought');
      }
      if (this.results.has(item)) this.results.get(item).sought = true;
      const result = item.head && this.resultOf(item);
      const last = this.turns.findLast(turn => turn.item === item);
      if (result && result !== last?.result)
        this.turns.push({ item, result, silent });
    }
    this.applyRules();
  }

  excuse(item, applies) {
    for (const news of newsOf(item)) {
      if (this.fates.get(news.key) === 'sought' && applies(news))
        this.fates.set(news.key, 'excused');
    }
    if (applies({ event: 'status', ifInvolved: true }))
      this.results.delete(item);
  }

  /** Reading an item reads the comments that it shows, and whatever else the app has found about it. */
  read(item, shown) {
    const has = (list, id) => list.some(comment => comment.id === id);
    const result = this.results.get(item);
    this.excuse(item, ({ id }) => has(shown, id) || !has(item.replies, id));
    if (result && !result.sought) this.results.set(item, result);
  }

  applyRules() {
    const { model } = this;
    for (const item of model.github.items) {
      const unsure =
        model.feedOf(item).phase !== 'synced' || model.isExpired(item);
      this.excuse(item, news => unsure || this.isHeldBack(item, news));
      if (!isOpen(item)) this.results.delete(item);
    }
  }

  /** Gives the alerts that are missing after a clean sync, and bars for good those that it had to hold back. */
  syncWasClean(toldBefore) {
    const told = this.told();
    const missing = [];
    for (const item of this.model.github.items) {
      for (const news of newsOf(item)) {
        const { key } = news;
        if (this.fates.get(key) === 'sought' && !told.has(key))
          missing.push(`${item.ref} ${key}`);
        if (this.isHeldBack(item, news) && !toldBefore.has(key))
          this.fates.set(key, 'barred');
      }
      if (!item.head) continue;
      const result = this.resultOf(item);
      const earlier = this.results.get(item);
      const turned =
        earlier && earlier.result !== result && /success|failure/.test(result);
      if (turned && !this.told(earlier.posts).has(`status ${result}`))
        missing.push(`${item.ref} status ${result}`);
      this.results.set(item, { result, posts: this.notifier.posts.length });
    }
    return missing;
  }
}

export const eventsIn = post =>
  (post.news ?? [post]).flatMap(({ events = [] }) => events);

export const keyOf = ({ event, id, ci }) =>
  event === 'status' ? `status ${id.split('/')[0]} ${ci}` : `${event} ${id}`;
