/** Plays the start of a history on release 1.0.1's own core, which comes from the repository's history. */
import { join } from 'node:path';
import { baseline } from '../../../bench/releases';
import { axiosAdapter, routeHosts } from '../../../tools/fake-github';
import { DAY } from '../../support/harness';
import { newsIn } from './checks';
import { aim, connect, setScene } from './scene';
import { fingerprintOf, livePast } from './upgrade';

const STEPS = {
  sync: tracker => tracker.sync({ trigger: 'pull' }),
  clearCache: tracker => tracker.clearCache(),
  read: ({ items }, keys) => items.markRead(keys),
  markUnread: ({ items }, keys) => items.markUnread(keys),
  mute: ({ items }, keys) => items.setMuted(keys, true),
  snooze: ({ items, now }, keys) => items.snooze(keys, now() + 400 * DAY),
};

function install({ h, models }) {
  baseline.build('web');
  const checkout = baseline.folder;
  const { createTracker } = require(join(checkout, 'src/core/tracker'));
  const { followAlerts } = require(join(checkout, 'src/core/alerts'));
  const hosts = Object.fromEntries(
    models.map(({ host, github }) => [
      host.replace('github', 'api.$&'),
      github,
    ]),
  );
  h.start = wrap => {
    h.tracker = createTracker({
      storage: wrap(h.storage),
      secrets: wrap(h.secrets),
      now: h.clock.now,
      adapter: wrap({ send: axiosAdapter(routeHosts(hosts)) }).send,
    });
    followAlerts(h.tracker, wrap(h.notifier));
    return h.tracker;
  };
}

async function listsIn({ h }) {
  const lists = {};
  for (const { key, muted, snoozedUntil, unreadCount } of h.items()) {
    const unread = [...(await h.tracker.items.thread(key)).unreadIds];
    // Unread comments hide whether it is marked unread as well.
    const flagged = unread.length > 0 ? undefined : unreadCount > 0;
    lists[key] = { unread, muted, flagged, until: snoozedUntil };
  }
  return lists;
}

/** Adds to a past what release 1 stored in it, and what it showed and told the user. */
export async function recordPast(past) {
  const scene = setScene(past);
  const { h, device, models } = scene;
  install(scene);
  await connect(scene, { settings: {} });
  const shown = [];
  await livePast(scene, past, async step => {
    const [model, item] = aim(scene, step);
    const keys = [h.item(item, model)?.key].filter(Boolean);
    device.fuse = step.killedAt ?? Infinity;
    const ending = await device.attempt(STEPS[step.name](h.tracker, keys));
    device.fuse = Infinity;
    if (step.name === 'sync')
      shown.push(ending === 'done' ? await listsIn(scene) : null);
  });
  const told = h.notifier.posts
    .flatMap(newsIn)
    .flatMap(({ item, events }) =>
      events.map(({ event, id }) => `${item.key} ${event} ${id}`),
    );
  return {
    ...past,
    fingerprint: fingerprintOf(scene),
    ids: models.map(({ id }) => id),
    shown,
    told: [...new Set(told)],
    tray: [...h.notifier.tray].map(([id, { version }]) => [id, { version }]),
    secrets: [...h.secrets.values],
    storage: [...h.storage.values],
  };
}
