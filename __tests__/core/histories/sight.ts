/** What a sync does to the model. One that was troubled may or may not have seen each item. */
import { DAY, HOUR } from '../../support/harness';
import { eventsOf, POLLED } from './events';
import {
  isOpen,
  lastEntry,
  MENTIONS,
  namesOf,
  repliesBy,
  roleIn,
  whoIsAsked,
} from './facts';
import { followMark } from './marks';
import { all, any, either, not, perhaps, when } from './maybe';
import { WEEK } from './model';

const OPTIONS = [undefined, 'syncComments', 'syncStatuses', 'syncReviews'];

/** Search also matches hidden comments and my own, and what was true a while ago. */
export function noteFindable(model, item) {
  const names = namesOf(model.everyTeam());
  model.copy(item).findable ||= [item, ...item.replies, ...item.events].some(
    ({ author, body, subject }) =>
      [author, MENTIONS[body], subject].some(name => names.includes(name)),
  );
}

/** Whether a whole sync sees an item as it is now. */
function reaches(model, item, { daily }) {
  const { github } = model;
  const [feed, copy] = [model.feedOf(item), model.copy(item)];
  if (model.isHidden(feed)) return false;
  if (item.repo.ssoHidden) return false;
  if (daily) copy.staleAt = undefined;
  const fresh = copy.staleAt >= item.updatedAt ? undefined : true;
  if (model.isFollowed(feed) || all(copy.known, copy.involved, copy.kept))
    return fresh;
  const found =
    model.involves(item) &&
    !github.searchRefused &&
    item.updatedAt <= model.startedAt - github.searchLag &&
    (daily || github.searchLag < HOUR);
  return found ? fresh : perhaps(copy.findable);
}

/** `end` is 0 for the earliest that it can be, and 1 for the latest. */
function involvedSince(model, item, end) {
  const times = model
    .events(item)
    .filter(
      ({ type, actor }) =>
        actor === model.login || /mention|assignment/.test(type),
    )
    .map(event => event.times?.[end] ?? event.at);
  const replies = repliesBy(item, model).map(({ publishedAt }) => publishedAt);
  const requests = whoIsAsked(item, model.everyTeam()).map(
    name => lastEntry(item, 'ReviewRequested', name).createdAt,
  );
  return Math.min(...times, ...replies, ...requests);
}

/** For an item that is new to the app: gives whether an event is history, and if so whether it is unread. */
function historyRule(model, item) {
  const [feed, copy] = [model.feedOf(item), model.copy(item)];
  const followed = model.isFollowed(feed);
  const listed = all(followed, feed.live);
  const searched = all(
    model.searching,
    followed ? perhaps(copy.findable) : true,
  );
  const first = all(not(all(followed, feed.started)), not(searched));
  const [early, late] = [0, 1].map(end => involvedSince(model, item, end));
  const { from, to } = model.searched;
  const precedes = at => either(at <= from, at <= to);
  const moved = model.events(item).find(({ type }) => type === 'moved');
  // Only the timeline tells of a move, and that is read where it matters.
  const seenToMove = (model.involves(item) && !moved?.cut) || undefined;
  const isHistory = at =>
    any(
      first,
      all(at < moved?.at, seenToMove),
      all(
        not(listed),
        searched,
        any(
          at <= model.firstSearchAt
            ? at < model.firstSearchFrom || undefined
            : false,
          all(either(at < early, at < late), precedes(at)),
          perhaps(all(precedes(at), at + 2 * DAY <= Math.max(to, model.now()))),
        ),
      ),
    );
  return ({ type, at = item.createdAt, answered }) => ({
    history: isHistory(at),
    // Marks do not follow an issue to another repository.
    waits:
      at < moved?.at
        ? undefined
        : all(
            type === 'comment' && isOpen(item) && at > model.now() - WEEK,
            roleIn(item, model.me()) !== 'others',
            either(isHistory(early), isHistory(late)),
            not(answered),
          ),
  });
}

/** Brings the item's events up to date with the server's. */
function updateEvents(model, item, seen) {
  const copy = model.copy(item);
  const now = eventsOf(item, model.everyTeam(), model.settings);
  for (const [key, event] of copy.events) {
    if (now.some(one => one.key === key)) continue;
    copy.events.delete(key);
    copy.lapsed.push({ ...event, due: perhaps(event.due), missed: true });
  }
  for (const event of now) {
    const earlier = copy.lapsed.findLast(({ key }) => key === event.key);
    const isBack =
      (earlier && (earlier.missed || !POLLED.includes(event.type))) ||
      (/^(ready|dequeued|reviewRequest)$/.test(event.type) &&
        event.at <= copy.closedAt);
    const initial = isBack
      ? {
          silent: undefined,
          arrived: undefined,
          unread: undefined,
          cut: earlier?.cut || event.inTimeline,
        }
      : { silent: false, arrived: false, unread: true, due: false };
    copy.events.set(
      event.key,
      Object.assign(copy.events.get(event.key) ?? initial, event),
    );
  }
  copy.closedAt = item.closedAt ?? copy.closedAt;
  if (seen) copy.lapsed.forEach(event => (event.missed = false));
}

export function seeItem(model, item, sync) {
  const { settings } = model;
  const [feed, copy] = [model.feedOf(item), model.copy(item)];
  const seen = all(sync.whole, reaches(model, item, sync));
  updateEvents(model, item, seen);

  for (const event of model.events(item))
    event.cut ||= sync.cut && event.inTimeline && !event.arrived;
  const rule = historyRule(model, item);
  const isOn = option => !model.isHidden(feed) && (settings[option] ?? true);
  const returns = all(model.isFollowed(feed), not(feed.live));
  const lastReply = repliesBy(item, model)
    .map(({ id }) => id)
    .join();
  const hadText = new Set(
    model
      .events(item)
      .flatMap(one => (one.arrived && copy.kept ? one.name : [])),
  );
  // Only a search that works can tell when a hidden item came to involve me.
  const lags = model.github.searchLag > 0 || model.github.searchRefused;
  const passedOver = model.isHidden(feed)
    ? all(sync.whole, copy.involved || !lags || undefined)
    : seen;
  const arrivals = [];
  for (const event of model.events(item)) {
    const { option, at } = event;
    const polled = POLLED.includes(event.type);
    const skipped = polled && sync.background && !model.involves(item);
    const arrives = all(seen, isOn(option), !skipped || undefined);
    if (event.arrived !== true) {
      event.silent = any(
        event.silent,
        all(passedOver, !isOn(option)),
        perhaps(
          Boolean(sync.lacksRest && (event.team || at <= copy.updatedAt)),
        ),
      );

      event.undatable ||= event.editedIn && !hadText.has(event.editedIn);
      event.lastReply ??= lastReply;
    }
    if (event.undatable) event.answered = event.answeredEither;
    if (event.cut) event.answered = perhaps(lastReply !== '');
    if (!at) event.answered = perhaps(event.lastReply !== lastReply);
    if (!settings.syncComments) event.answered = perhaps(event.answered);
    if (seen === false) continue;

    const { history, waits } = rule(event);
    const tied = perhaps((at ?? item.createdAt) === feed.startedAt);
    const old = all(not(copy.known), any(history, tied));
    event.unread = when(all(seen, old), waits, event.unread);
    event.silent = any(event.silent, all(seen, old));
    if (event.silent && !event.arrived && tied !== false)
      event.unread = perhaps(event.unread);
    if (arrives !== false && event.arrived !== true) {
      const doubt = any(
        returns,
        not(option in copy.options ? copy.options[option] : true),
        Boolean(event.undatable),
        polled && all(copy.known, not(copy.involved)),
      );
      const news = event.undatable
        ? undefined
        : all(not(event.silent), not(perhaps(doubt)), !event.untested);
      if (event.type !== 'comment')
        event.unread = event.undatable
          ? undefined
          : when(
              any(news, event.arrived),
              event.unread,
              polled ? false : perhaps(event.unread),
            );
      for (const field of ['news', 'due'])
        event[field] = when(event.arrived, event[field], news);
      event.arrived = arrives;
      arrivals.push(event);
    }
    if (settings.replyMarksRead)
      event.unread = when(all(seen, event.answered), false, event.unread);
  }

  if (seen !== false) followMark(model, item, seen, arrivals);
  for (const option of OPTIONS) {
    const earlier = option in copy.options ? copy.options[option] : true;
    copy.options[option] = when(
      isOn(option) ? seen : sync.whole,
      isOn(option),
      earlier,
    );
  }
  copy.current = seen;
  copy.updatedAt = item.updatedAt;
  copy.kept = when(seen, model.isKept(item), copy.kept);
  copy.known = any(copy.known, all(seen, model.isKept(item)));
  copy.involved = when(seen, model.involves(item), copy.involved);
}

/** `whole` is true for a sync that ran to its end undisturbed, and else undefined. */
export function seeSync(model, sync) {
  const { github, settings, searched } = model;
  const { whole, startedAt } = sync;
  model.startedAt = startedAt;
  if (!model.searching) {
    model.firstSearchAt = github.time();
    if (model.searching === false) model.firstSearchFrom = startedAt - 1000;
  }
  for (const item of github.items) seeItem(model, item, sync);

  for (const feed of model.feeds.values()) {
    if (!feed.live) feed.startedAt = github.time();
    feed.live = when(whole, model.isFollowed(feed), feed.live);
    feed.started = any(feed.started, feed.live);
  }
  if (settings.syncInvolved && github.searchRefused) return;
  model.searching = when(whole, settings.syncInvolved, model.searching);
  // The app has only the device's clock to tell when it last searched.
  const skew = model.now() - github.now();
  const from = startedAt + Math.min(skew, 0) - 1000;
  const to = github.now() + Math.max(skew, 0);
  model.searched = whole
    ? { from, to }
    : { from: Math.min(from, searched.from), to: Math.max(to, searched.to) };
}
