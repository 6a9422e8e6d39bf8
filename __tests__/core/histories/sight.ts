/** What a sync does to the model. One that was troubled may or may not have seen each item. */
import { isOn, seeEvents, wasOn } from './arrival';
import { eventsOf, POLLED } from './events';
import { followMark } from './marks';
import { all, any, perhaps, when } from './maybe';
import { reaches } from './reach';

/** `undefined` stands for what needs no option. */
const OPTIONS = [undefined, 'syncComments', 'syncStatuses', 'syncReviews'];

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
  const copy = model.copy(item);
  const seen = all(sync.whole, reaches(model, item, sync));
  updateEvents(model, item, seen);
  for (const event of model.events(item))
    event.cut ||= sync.cut && event.inTimeline && !event.arrived;
  const arrivals = seeEvents(model, item, sync, seen);
  if (seen !== false) followMark(model, item, seen, arrivals);

  for (const option of OPTIONS) {
    const on = isOn(model, item, option);
    copy.options[option] = when(
      on ? seen : sync.whole,
      on,
      wasOn(copy, option),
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
    if (!feed.started) feed.firstAt = github.time();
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
