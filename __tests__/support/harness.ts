import { followAlerts } from '../../src/core/alerts';
import { parseHost } from '../../src/core/github/hosts';
import { createTracker } from '../../src/core/tracker';
import { axiosAdapter, FakeGitHub, routeHosts } from '../../tools/fake-github';
import { memoryNotifier } from './memoryNotifier';
import { memorySecrets } from './memorySecrets';
import { memoryStorage } from './memoryStorage';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The real core between a fake GitHub and devices in memory, all on one clock that only tests move. */
export function createHarness({
  storage = memoryStorage(),
  secrets = memorySecrets(),
  ...options
} = {}) {
  const clock = {
    time: Date.UTC(2027, 0, 6, 12),
    /** How far the device's clock is ahead of the server's. */
    skew: 0,
    now: () => clock.time,
    advance: ms => (clock.time += ms),
  };
  const github = new FakeGitHub({ now: clock.now, ...options });
  const worlds = { 'api.github.com': github };
  const network = {
    send: config =>
      axiosAdapter(routeHosts(worlds), { dropTokenOnRedirect: true })(config),
  };

  const h = {
    clock,
    github,
    storage,
    secrets,
    notifier: memoryNotifier(),
    tracker: undefined,

    /** Replaces the tracker with one that knows only what is stored, and leaves it unopened. Each port goes through `wrap`. */
    start(wrap = port => port) {
      h.tracker = createTracker({
        storage: wrap(storage),
        secrets: wrap(secrets),
        now: () => clock.time + clock.skew,
        adapter: wrap(network).send,
      });
      followAlerts(h.tracker, wrap(h.notifier));
      return h.tracker;
    },
    restart: () => h.start().open(),

    /** Another server, reached at `host`. */
    addWorld(host, worldOptions) {
      worlds[host] = new FakeGitHub({ now: clock.now, ...worldOptions });
      return worlds[host];
    },

    /** Adds a server, runs its first sync and lets a minute pass. */
    async connect({ host = 'github.com', token = 'ghp_fake' } = {}) {
      const server = await h.tracker.servers.add({
        bases: parseHost(host),
        token,
        label: '',
        enabled: true,
      });
      await h.tracker.sync({ trigger: 'change' });
      clock.advance(MINUTE);
      return server;
    },

    /** Has new items and comments alert even where they do not involve the user. */
    hearEverything: () =>
      h.tracker.updateSettings({ alertNewItem: 'all', alertComment: 'all' }),

    /** Syncs between two waits, long enough that its alerts are a burst of their own. */
    async sync(request) {
      clock.advance(MINUTE);
      const run = await h.tracker.sync({ trigger: 'pull', ...request });
      clock.advance(5 * MINUTE);
      return run;
    },

    items() {
      const { pr, issue } = h.tracker.snapshot().items;
      return [...pr, ...issue];
    },
    /** The listed item for one of a fake world's. */
    item: ({ id }, server) =>
      h
        .items()
        .find(
          item =>
            item.row.id === id && (!server || item.server.id === server.id),
        ),
    repo: fullName =>
      h.tracker
        .snapshot()
        .repositories.find(repo => repo.fullName === fullName),
    badge: () => h.tracker.snapshot().totals.badge,
    status: server =>
      h.tracker.snapshot().statuses[
        (server ?? h.tracker.snapshot().servers[0]).id
      ],
    /** What has sounded since this was last called, as `number: event by actor`. */
    heard: () =>
      h.notifier
        .takeSounds()
        .map(({ kind, item, events }) =>
          item
            ? `#${item.row.number}: ${events.map(({ type, actor, ci }) => `${type} ${actor ?? ci ?? ''}`.trim()).join(', ')}`
            : kind,
        ),
  };
  h.start();
  return h;
}
