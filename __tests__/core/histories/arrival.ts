/**
 * What a sync does to one event. It has `arrived` once the app has it, is `silent` if it must not alert on arrival,
 * and is `news` if it may end a snooze.
 */
import { historyRule } from './baseline';
import { POLLED } from './events';
import { repliesBy, roleIn, whoIsAsked } from './facts';
import { all, any, not, perhaps, when } from './maybe';

export const isOn = (model, item, option) =>
  !model.isHidden(model.feedOf(item)) && (model.settings[option] ?? true);

/** Whether an option was on when the item was last synced. */
export const wasOn = ({ options }, option) =>
  option in options ? options[option] : true;

/** Whether my part in an item comes from a team that the app has yet to learn of. */
function restsOnNewTeam(model, item) {
  const known = { login: model.login, teams: model.teamsLastRead };
  const partOf = me => [roleIn(item, me), whoIsAsked(item, me)].join();
  return partOf(known) !== partOf(model.everyTeam());
}

/** What happens while its repository is hidden or its option is off is not announced later. */
function silenceIfPassedOver({ model, item, copy, sync, seen }, event) {
  const { searchLag, searchRefused } = model.github;
  // Only a search that works can tell when a hidden item came to involve me.
  const lags = searchLag > 0 || searchRefused;
  const passedOver = model.isHidden(model.feedOf(item))
    ? all(sync.whole, copy.involved || !lags || undefined)
    : seen;
  const needsRest =
    event.team || event.at <= copy.updatedAt || restsOnNewTeam(model, item);
  event.silent = any(
    event.silent,
    all(passedOver, !isOn(model, item, event.option)),
    perhaps(Boolean(sync.lacksRest && needsRest)),
  );
}

/** To know that my reply follows an event, the app needs the times of both. */
function doubtAnswer({ model, replies }, event) {
  if (event.undatable) event.answered = event.answeredEither;
  if (event.cut) event.answered = perhaps(replies !== '');
  if (!event.at) event.answered = perhaps(event.repliesBefore !== replies);
  if (!model.settings.syncComments) event.answered = perhaps(event.answered);
}

function applyBaseline({ item, feed, copy, seen, rule }, event) {
  const { history, waits } = rule(event);
  // In the very second of a first sync or a refetch, it may have come before or after.
  const starts = [feed.firstAt, feed.startedAt];
  const tied = perhaps(starts.includes(event.at ?? item.createdAt));
  const isOld = all(seen, not(copy.known), any(history, tied));
  event.unread = when(isOld, waits, event.unread);
  event.silent = any(event.silent, isOld);
  if (event.silent && !event.arrived && tied !== false)
    event.unread = perhaps(event.unread);
}

/** A background sync polls only the items that involve me. */
function arrives({ model, item, sync, seen }, { type, option }) {
  const skipped =
    POLLED.includes(type) && sync.background && !model.involves(item);
  return all(seen, isOn(model, item, option), !skipped || undefined);
}

function isNews({ model, feed, copy }, event) {
  if (event.undatable) return undefined;
  const followsGap = any(
    all(model.isFollowed(feed), not(feed.live)),
    not(wasOn(copy, event.option)),
    POLLED.includes(event.type) && all(copy.known, not(copy.involved)),
  );
  return all(not(event.silent), not(perhaps(followsGap)), !event.untested);
}

/** Only a comment can be unread without being news. */
function receive(event, news, arrived) {
  const ifOld = POLLED.includes(event.type) ? false : perhaps(event.unread);
  if (event.type !== 'comment')
    event.unread = event.undatable
      ? undefined
      : when(any(news, event.arrived), event.unread, ifOld);
  event.news = when(event.arrived, event.news, news);
  event.due = when(event.arrived, event.due, news);
  event.arrived = arrived;
}

/** Gives the events that may have arrived. `seen` is whether the sync saw the item as it is now. */
export function seeEvents(model, item, sync, seen) {
  const [feed, copy] = [model.feedOf(item), model.copy(item)];
  const events = model.events(item);
  const replies = repliesBy(item, model)
    .map(({ id }) => id)
    .join();
  const rule = historyRule(model, item);
  const context = { model, item, feed, copy, sync, seen, replies, rule };
  const storedTexts = new Set(
    events.flatMap(one => (one.arrived && copy.kept ? one.name : [])),
  );

  const arrivals = [];
  for (const event of events) {
    if (!event.arrived) {
      silenceIfPassedOver(context, event);
      event.undatable ||= event.editedIn && !storedTexts.has(event.editedIn);
      event.repliesBefore ??= replies;
    }
    doubtAnswer(context, event);
    if (seen === false) continue;

    applyBaseline(context, event);
    const arrived = arrives(context, event);
    if (arrived !== false && !event.arrived) {
      receive(event, isNews(context, event), arrived);
      arrivals.push(event);
    }
    if (model.settings.replyMarksRead)
      event.unread = when(all(seen, event.answered), false, event.unread);
  }
  return arrivals;
}
