import { isOpen, repliesBy } from './facts';
import { all, any, not, when } from './maybe';
import { isBot, reasonsOf } from './turns';

/** Ends the snooze and the Done that a sync should end. `arrivals` are the events that it may have brought. */
export function followMark(model, item, seen, arrivals) {
  const [mark, copy] = [model.mark(item), model.copy(item)];
  const brings = test =>
    any(
      ...arrivals
        .filter(test)
        .map(event => all(event.news, model.concerns(event))),
    );
  const isPending = model.ci(item) === 'pending';
  const closes = all(!isOpen(item), copy.state && copy.state !== item.state);
  const ends = {
    reply: any(
      closes,
      brings(
        ({ type, actor }) =>
          /comment|approval|changesRequested/.test(type) && !isBot(actor),
      ),
    ),
    ci: any(
      closes,
      all(copy.wasPending, !isPending),
      brings(({ type }) => type === 'status'),
    ),
  };
  const wakes = any(
    all(
      not(mark.muted),
      brings(({ type }) => type === 'mention'),
    ),
    mark.until in ends && ends[mark.until],
  );
  const hasNewReason = any(
    ...reasonsOf(model, item).map(({ holds, events }) =>
      all(holds, any(...events.map(model.isUnread))),
    ),
  );
  const replies = repliesBy(item, model).map(({ id }) => id);
  const replied = any(...replies.map(id => not(copy.replies?.includes(id))));
  if (model.settings.replyMarksRead)
    mark.flagged = when(
      all(
        seen,
        replied,
        (model.settings.syncComments && copy.options.syncComments) || undefined,
      ),
      false,
      mark.flagged,
    );
  copy.replies = when(
    all(seen, model.settings.syncComments || undefined),
    replies.join(),
    copy.replies,
  );
  mark.until = when(all(seen, wakes), null, mark.until);
  mark.done = when(all(seen, hasNewReason), false, mark.done);
  copy.state = when(seen, item.state, copy.state);
  copy.wasPending = when(seen, isPending, copy.wasPending);
}
