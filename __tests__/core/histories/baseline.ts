/** Where history ends and news begins, for an item that is new to the app. */
import { DAY } from '../../support/harness';
import { isOpen, lastEntry, repliesBy, roleIn, whoIsAsked } from './facts';
import { all, any, either, not, perhaps } from './maybe';
import { WEEK } from './model';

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

/** Gives whether an event is history, and if so whether it is unread. */
export function historyRule(model, item) {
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
