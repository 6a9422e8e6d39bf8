/**
 * What the user does. Each gives `perform` for the app and `record` for the model. `took` asks the app
 * whether a choice that was cut short is saved, as it may be either. Nothing is given if it cannot be done.
 */
import { DAY, HOUR } from '../../support/harness';
import { pick } from './activity';
import { kindOf } from './facts';

const onListed = choose => async (scene, item, n) => {
  const { h, model } = scene;
  const listed = h.item(item);
  if (!listed) return undefined;
  const { key } = listed;
  const now = () => h.item(item) ?? listed;
  const { items } = h.tracker;
  return choose({ ...scene, item, key, items, now, mark: model.mark(item), n });
};

export const CHOICES = {
  read: onListed(async ({ model, alerts, item, key, items, now, mark }) => {
    const { comments } = await items.conversation(key);
    return {
      perform: () => items.markRead([key]),
      took: () => now().unreadCount === 0,
      record(sure) {
        for (const comment of comments) {
          const known = model.comment(comment);
          known.unread = false;
          known.history = true;
          known.read ||= sure;
        }
        mark.flagged = false;
        alerts.read(item, comments);
      },
    };
  }),
  markUnread: onListed(({ key, items, now, mark }) =>
    now().unreadCount > 0
      ? undefined
      : {
          perform: () => items.markUnread([key]),
          took: () => now().unreadCount > 0,
          record: () => (mark.flagged = true),
        },
  ),
  mute: onListed(({ key, items, now, mark }) => {
    const muted = !mark.muted;
    return {
      perform: () => items.setMuted([key], muted),
      took: () => now().muted === muted,
      record: () => (mark.muted = muted),
    };
  }),
  snooze: onListed(({ model, key, items, now, mark, n }) => {
    const until = model.now() + pick([HOUR, DAY, 400 * DAY], n) + n;
    return {
      perform: () => items.snooze([key], until),
      took: () => now().snoozedUntil === until,
      record: () => (mark.until = until),
    };
  }),

  async setVisibility({ h, model }, item, n) {
    const kind = kindOf(item);
    const repo = () => h.repo(item.repo.fullName);
    const feed = model.feedOf(item);
    const visibility =
      feed.visibility === 'hidden'
        ? pick(['all', 'all', 'mine'], n)
        : pick(['hidden', 'hidden', 'mine', 'all'], n);
    return (
      repo() && {
        perform: () =>
          h.tracker.repos.setVisibility([repo()], kind, visibility),
        took: () => repo().visibility[kind] === visibility,
        record: () => (feed.visibility = visibility),
      }
    );
  },
  clearCache: async ({ h }) => ({
    perform: () => h.tracker.clearCache(),
    took: () => true,
    record() {},
  }),
};
