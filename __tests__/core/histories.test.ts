import * as fc from 'fast-check';
import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

const RUNS = Number(process.env.HISTORIES ?? 100);

const FAULTS = [
  'timeout',
  'offline',
  'cutOff',
  'rateLimited',
  401,
  404,
  502,
  { status: 429, retryAfter: 60 },
];

/** What should be true, kept without any of the app's code. */
class Model {
  items = [];

  add(item, author) {
    this.items.push({
      item,
      state: 'open',
      mine: author === 'me',
      comments: [],
      read: new Set(),
    });
  }

  unread = ({ comments, read }) =>
    comments.filter(({ by, id }) => by !== 'me' && !read.has(id));

  section({ state, snoozed, mine, comments }) {
    if (state !== 'open') return state;
    if (snoozed) return 'snoozed';
    if (mine) return 'mine';
    return comments.some(({ by }) => by === 'me') ? 'participated' : 'others';
  }
}

/** Changes a choice in the app and, if the item is listed there, in the model. */
const choice = act => async (world, entry) => {
  const listed = world.h.item(entry.item);
  if (listed) await act(world.h, listed.key, entry);
};

const faultySync = arrange => async (world, entry, n) => {
  const { h } = world;
  arrange(world, entry, n);
  await h.tracker.sync({ trigger: 'pull' });
  h.github.clearFaults();
  h.storage.beforeWrite = undefined;
  if (world.dead) {
    world.dead = false;
    await h.restart();
  }
};

const say = by => (_, entry) => {
  const comment = entry.item.comment(by, 'Text');
  entry.comments.push({ id: comment.id, by, comment });
};

const STEPS = {
  comment: say('other'),
  commentAgain: say('third'),
  reply: say('me'),
  deleteComment(_, { comments }) {
    if (comments.at(-1)?.by !== 'me') comments.pop()?.comment.delete();
  },
  open({ repo, model }, _, n) {
    const by = n % 3 ? 'other' : 'me';
    model.add(n % 2 ? repo.openPull({ by }) : repo.openIssue({ by }), by);
  },
  closeOrReopen(_, entry) {
    entry.item[entry.state === 'open' ? 'close' : 'reopen']('other');
    entry.state = entry.state === 'open' ? 'closed' : 'open';
  },
  assign(_, entry) {
    entry.item.assign('me', 'other');
    entry.mine = true;
  },
  wait: ({ h }, _, n) =>
    h.clock.advance([1000, MINUTE, 10 * MINUTE, 2 * HOUR][n % 4]),
  skew({ h }, _, n) {
    h.clock.skew = (n - 6) * HOUR;
    h.clock.advance(1000);
  },
  read: choice(async (h, key, { read }) => {
    (await h.tracker.items.thread(key)).comments.forEach(({ id }) =>
      read.add(id),
    );
    await h.tracker.items.markRead([key]);
  }),
  mute: choice((h, key, entry) => {
    Object.assign(entry, { muted: !entry.muted, silenced: true });
    return h.tracker.items.setMuted([key], entry.muted);
  }),
  snooze: choice((h, key, entry) => {
    Object.assign(entry, { snoozed: true, silenced: true });
    return h.tracker.items.snooze([key], h.clock.now() + 30 * DAY);
  }),
  clearCache: ({ h }) => h.tracker.clearCache(),
  sync: faultySync(() => {}),
  fault: faultySync(({ h }, { item }, n) => {
    const fault = FAULTS[n] ?? {
      node: item.id,
      as: n % 2 ? 'forbid' : 'malform',
    };
    h.github.fail(fault, { nth: 1 + (item.number % 4) });
  }),
  fullStorage: faultySync(({ h }, _, n) => {
    let left = n;
    h.storage.beforeWrite = () => {
      if (left-- <= 0) throw new Error('full');
    };
  }),
  kill: faultySync((world, _, n) => {
    let left = n;
    world.h.storage.beforeWrite = () => {
      world.dead ||= left-- === 0;
      if (world.dead) throw new Error('killed');
    };
  }),
};

async function play(history) {
  const h = createHarness();
  const world = {
    h,
    repo: h.github.addRepo('acme/app'),
    model: new Model(),
    dead: false,
  };
  const { model } = world;
  h.notifier.beforePost = () => {
    if (world.dead) throw new Error('killed');
  };
  [0, 1, 2].forEach(n => STEPS.open(world, null, n));
  await h.connect();
  for (const [name, index, n] of history) {
    await STEPS[name](world, model.items[index % model.items.length], n);
  }
  h.clock.advance(2 * DAY);
  await h.restart();
  expect(await h.sync()).toMatchObject({ outcome: 'done' });

  expect(h.items()).toHaveLength(model.items.length);
  expect(model.items.map(({ item }) => h.item(item))).toMatchObject(
    model.items.map(entry => ({
      section: model.section(entry),
      unreadCount: model.unread(entry).length,
      muted: Boolean(entry.muted),
      snoozedUntil: entry.snoozed ? expect.any(Number) : null,
    })),
  );
  const counted = model.items.filter(
    ({ muted, snoozed }) => !muted && !snoozed,
  );
  expect(h.notifier.badge).toBe(counted.flatMap(model.unread).length);

  const told = new Set();
  const repeats = h.notifier.posts.filter(post => {
    const before = told.size;
    (post.news ?? [post])
      .flatMap(({ events }) => events)
      .forEach(({ id }) => told.add(id));
    return post.audible && told.size === before;
  });
  const due = model.items
    .filter(({ silenced }) => !silenced)
    .flatMap(model.unread);
  expect(repeats).toEqual([]);
  expect(due.map(({ id }) => id).filter(id => !told.has(id))).toEqual([]);
}

test(
  'after any history and one clean sync, counts, choices and alerts are the model’s',
  () => {
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(STEPS)),
      fc.nat(7),
      fc.nat(11),
    );
    const histories = fc.array(step, { maxLength: 40, size: 'max' });
    return fc.assert(fc.asyncProperty(histories, play), {
      seed: 1,
      numRuns: RUNS,
    });
  },
  60_000 + RUNS * 500,
);
