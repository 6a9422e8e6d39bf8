import { union } from 'es-toolkit';
import { DAY } from '../../support/harness';
import { ciOf, isOpen, kindOf, namesMe, roleIn } from './facts';
import { all, any, not, perhaps } from './maybe';

export const WEEK = 7 * DAY;

const MAKES_UNSEEN =
  /newItem|moved|assignment|reviewRequest|approval|changesRequested|merge|close|reopen/;

const lookUp = (map, key, initial) =>
  map.get(key) ?? map.set(key, initial()).get(key);

/** What one account's lists should show, by the manual's rules and with none of the app's code. */
export class Model {
  feeds = new Map();
  marks = new Map();
  copies = new Map();
  teamsOff = new Set();
  /** A team that I have left counts until the app next reads the teams. */
  teamsLastRead = [];
  /** Whether the last sync searched. */
  searching = false;
  /** The last search was between these times. */
  searched = { from: 0, to: 0 };

  constructor(github, login, settings, deviceTime) {
    Object.assign(this, { github, login, settings, now: deviceTime });
  }

  /** `started` once it has had a first sync, and `live` while the last sync listed it. */
  feed = (repo, kind) =>
    lookUp(this.feeds, `${repo.id} ${kind}`, () => ({
      visibility: repo.watched ? 'all' : 'mine',
      watched: repo.watched,
      started: false,
      live: false,
    }));
  feedOf = item => this.feed(item.repo, kindOf(item));

  mark = item =>
    lookUp(this.marks, item, () => ({
      muted: false,
      flagged: false,
      starred: false,
      done: false,
      until: null,
    }));

  /** What the app has of an item. It is `known` once fetched, and `current` if the last sync was sure to see it. */
  copy = item =>
    lookUp(this.copies, item, () => ({
      events: new Map(),
      lapsed: [],
      options: {},
      known: false,
      findable: false,
      involved: false,
    }));
  events = item => [...this.copy(item).events.values()];

  everyTeam = () => ({
    login: this.login,
    teams: union(this.github.teamsOf(this.login), this.teamsLastRead),
  });
  me = () => ({
    login: this.login,
    teams: this.everyTeam().teams.filter(team => !this.teamsOff.has(team)),
  });

  /** A timeline that was cut short does not say who acted. */
  concerns({ actor, team, cut }) {
    if (this.teamsOff.has(team)) return false;
    return cut ? undefined : actor !== this.login;
  }

  isUnread = event =>
    all(
      event.unread,
      this.concerns(event),
      event.arrived,
      event.type === 'mention' || (this.settings[event.option] ?? true),
    );

  hasUnread = (item, types) =>
    any(
      ...this.events(item)
        .filter(({ type }) => types.test(type))
        .map(this.isUnread),
    );

  /** While comments are not synced, what they told may be out of date. */
  involves(item) {
    if (this.settings.syncComments) return roleIn(item, this.me()) !== 'others';
    return any(namesMe(item, this.me()), perhaps(this.copy(item).findable));
  }

  ci = item => (this.settings.syncStatuses ? ciOf(item) : null);

  isUnseen = item =>
    all(this.involves(item), this.hasUnread(item, MAKES_UNSEEN));

  snoozedUntil(item) {
    const { until } = this.mark(item);
    return until <= this.now() ? null : until;
  }

  isActive(item) {
    const until = this.snoozedUntil(item);
    const awake = until === undefined ? undefined : until === null;
    return all(awake, not(this.mark(item).muted));
  }

  section(item) {
    if (!isOpen(item)) return item.state.toLowerCase();
    if (this.snoozedUntil(item)) return 'snoozed';
    return this.settings.syncComments ? roleIn(item, this.me()) : undefined;
  }

  /** Whether all of its items are synced, and not only those that search finds. */
  isFollowed = ({ watched, visibility }) =>
    visibility === 'all' || (watched && visibility === 'mine');

  isHidden = feed =>
    feed.visibility === 'hidden' ||
    !(this.isFollowed(feed) || this.settings.syncInvolved);

  isVisible(item) {
    const feed = this.feedOf(item);
    if (this.isHidden(feed)) return false;
    return feed.visibility === 'all' || this.involves(item);
  }

  /** An item that two accounts see is listed for each that it involves, or else for the first. */
  isListed(item) {
    const other = this.beside;
    if (!other) return this.isVisible(item);
    const yields = all(
      other.isVisible(item),
      other.isKept(item) || undefined,
      any(other.involves(item), other.login === 'me'),
    );
    return all(
      this.isVisible(item),
      any(
        this.involves(item),
        other.copy(item).current ? not(yields) : undefined,
      ),
    );
  }

  isKept(item) {
    const { muted, flagged, starred } = this.mark(item);
    return any(
      isOpen(item) || item.updatedAt >= this.now() - WEEK,
      ...[muted, flagged, starred, this.isUnseen(item)],
      all(this.involves(item), this.hasStoredComments(item)),
    );
  }

  hasStoredComments = item =>
    any(
      ...this.events(item)
        .filter(({ type }) => type === 'comment')
        .map(one => all(one.unread, one.arrived, this.concerns(one))),
    );
}
