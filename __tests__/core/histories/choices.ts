/**
 * What the user does. Each gives `perform` for the app and `record` for the model. `took` asks the app
 * whether a choice that was cut short is saved, as it may be either. Nothing is given if it cannot be done.
 */
import { DAY, MINUTE } from '../../support/harness';
import { pick } from './activity';
import { nameOf } from './events';
import { kindOf } from './facts';
import { all, perhaps, when } from './maybe';

const SNOOZES = [97 * MINUTE, 'reply', 1.4 * DAY, 'ci', 400 * DAY];
const OPTIONS = [
  ...['syncComments', 'syncStatuses', 'syncReviews', 'syncInvolved'],
  ...['syncLabels', 'syncLinks'],
];

/** Reads the events that the app has. Its row tells which comments it has, if it is `listed`. */
function read(model, item, listed, saved) {
  const shown = listed?.unread.map(nameOf);
  for (const event of model.events(item)) {
    const isPlain = event.type === 'comment' && model.settings.syncComments;
    const had =
      event.arrived ?? (isPlain ? shown?.includes(event.name) : undefined);
    // What the app could not see, but is older than what it showed, may be read with that.
    const isUnclear = event.cut || (!event.arrived && event.silent !== false);
    event.unread = when(
      all(saved, isUnclear ? undefined : had),
      false,
      event.unread,
    );
  }
}

/** A mark is set for every account on the item's host that has it. */
const marking = choose => (scene, model, item, n) => {
  const { h, models } = scene;
  const listed = h.item(item, model);
  const choice =
    listed && choose(h.tracker.items, [listed.key], listed, model, n);
  if (!choice) return undefined;
  const { perform, reads, ...fields } = choice;
  const copies = models
    .filter(({ github }) => github === item.world)
    .map(each => [each, h.item(item, each)]);
  return {
    perform,
    took: () => undefined,
    record(done) {
      for (const [each, copy] of copies) {
        const saved = copy ? done : undefined;
        const mark = each.mark(item);
        for (const [field, value] of Object.entries(fields))
          mark[field] = when(saved, value, mark[field]);
        if (reads) read(each, item, copy, saved);
        each.events(item).forEach(one => (one.news = perhaps(one.news)));
      }
    },
  };
};

export const CHOICES = {
  read: marking((items, keys) => ({
    perform: () => items.markRead(keys),
    reads: true,
    flagged: false,
  })),
  markUnread: marking(
    (items, keys, { unreadCount }) =>
      unreadCount === 0 && {
        perform: () => items.markUnread(keys),
        flagged: true,
      },
  ),
  done: marking((items, keys, { done }) => ({
    perform: () => items.setDone(keys, !done),
    done: !done,
    ...(!done && { reads: true, flagged: false }),
  })),
  mute: marking((items, keys, { muted }) => ({
    perform: () => items.setMuted(keys, !muted),
    muted: !muted,
  })),
  star: marking((items, keys, { starred }) => ({
    perform: () => items.setStarred(keys, !starred),
    starred: !starred,
  })),
  snooze: marking((items, keys, _, model, n) => {
    const end = pick(SNOOZES, n);
    const until = typeof end === 'string' ? end : model.now() + end;
    return { perform: () => items.snooze(keys, until), until };
  }),

  setVisibility({ h }, model, item, n) {
    const kind = kindOf(item);
    const repo = () =>
      h.tracker
        .snapshot()
        .repositories.find(
          one => one.serverId === model.id && one.id === item.repo.id,
        );
    const feed = model.feedOf(item);
    const visibility =
      feed.visibility === 'hidden'
        ? pick(['all', 'all', 'mine'], n)
        : pick(['hidden', 'hidden', 'mine', 'all'], n);
    // Search's default is no choice: the watch list still sets the repository to All when it is read.
    const isDefault = visibility === 'mine' && repo()?.origin === 'found';
    const lasting = isDefault && feed.watched ? 'all' : visibility;
    return (
      repo() && {
        perform: () =>
          h.tracker.repos.setVisibility([repo()], kind, visibility),
        took: () => repo()?.visibility[kind] === visibility,
        record: () => (feed.visibility = lasting),
      }
    );
  },
  /** Mostly one that is off, so that options come back on. */
  setOption({ h }, { settings }, _, n) {
    const off = OPTIONS.slice(0, 4).find(option => !settings[option]);
    const option = (n % 5 && off) || pick(OPTIONS, n % 10);
    const value = !settings[option];
    return {
      perform: () => h.tracker.updateSettings({ [option]: value }),
      took: () => h.tracker.snapshot().settings[option] === value,
      record: () => (settings[option] = value),
    };
  },
  setTeam({ h }, { id, teamsOff }, _, n) {
    const team = pick(['acme/core', 'acme/eng'], n);
    const on = teamsOff.has(team);
    const server = () =>
      h.tracker.snapshot().servers.find(one => one.id === id);
    return {
      perform: () => h.tracker.servers.setTeamOn(id, team, on),
      took: () => server().teamsOff.includes(team) !== on,
      record: () => teamsOff[on ? 'delete' : 'add'](team),
    };
  },
  clearCache: ({ h }) => ({
    perform: () => h.tracker.clearCache(),
    took: () => true,
    record() {},
  }),
};
