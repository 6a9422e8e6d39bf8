import * as fc from 'fast-check';
import { HOUR, MINUTE } from '../../support/harness';
import { ACTIVITY, pick } from './activity';
import { CHOICES } from './choices';
import { APP_STEPS, play } from './play';
import { FAULTS } from './troubles';

/** One of some names, each as likely as its weight, which is 1 unless given. */
const weighted = (table, weights) =>
  fc.constantFrom(
    ...Object.keys(table).flatMap(name => Array(weights[name] ?? 1).fill(name)),
  );

/** `arbitrary` in one case out of `outOf`, and otherwise nothing. */
const sometimes = (outOf, arbitrary) =>
  fc.oneof(
    { weight: outOf - 1, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary },
  );

const trouble = fc.oneof(
  fc.record({ name: weighted(FAULTS, {}), n: fc.nat(20) }),
  fc.record({
    name: fc.constantFrom(
      ...['partialData', 'partialData', 'partialData'],
      ...['fullStorage', 'fullStorage', 'fullStorage', 'lockedKeychain'],
    ),
    n: fc.nat(59),
  }),
  // A choice makes about 10 calls on ports, and a sync up to a hundred.
  fc.record({
    name: fc.constant('kill'),
    n: fc.oneof(fc.nat(20), fc.nat(70), fc.nat(200)),
  }),
);

const stepOf = name => ({
  name,
  account: fc.nat(1),
  target: fc.oneof(fc.nat(2), fc.nat(11)),
  n: fc.nat(59),
});

const WEIGHTS = {
  comment: 6,
  mention: 3,
  edit: 2,
  closeOrReopen: 2,
  assign: 2,
  ci: 4,
  review: 4,
  requestReview: 3,
  wait: 5,
};
const activity = stepOf(weighted(ACTIVITY, WEIGHTS));
const choice = stepOf(
  weighted(CHOICES, {
    read: 3,
    done: 2,
    snooze: 2,
    setVisibility: 2,
    setOption: 2,
  }),
);

const troubledSync = {
  n: fc.nat(59),
  trouble: sometimes(3, trouble),
  cut: sometimes(10, fc.constant(true)),
  background: sometimes(5, fc.constant(true)),
  meanwhile: sometimes(4, fc.oneof(fc.record(activity), fc.record(choice))),
};

const step = fc.oneof(
  { weight: 10, arbitrary: fc.record(activity) },
  {
    weight: 4,
    arbitrary: fc.record({ ...choice, trouble: sometimes(5, trouble) }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      ...stepOf(weighted(APP_STEPS, { sync: 14, openItem: 2 })),
      ...troubledSync,
    }),
  },
);

/** Half of all histories do only a few things between syncs, over and over, which reaches corners that a broad mix seldom does. */
const habits = sometimes(
  2,
  fc.array(
    weighted({ ...ACTIVITY, ...CHOICES }, { comment: 3, ci: 3, flood: 0 }),
    { minLength: 3, maxLength: 7 },
  ),
);

const withHabits = ({ steps, ...rest }, names) => ({
  ...rest,
  steps: steps.map((one, index) =>
    names && !(one.name in APP_STEPS)
      ? { ...one, name: pick(names, one.n + index) }
      : one,
  ),
});

const world = {
  items: fc.array(fc.tuple(fc.nat(2), fc.nat(59)), {
    minLength: 1,
    maxLength: 6,
  }),
  quietRepos: fc.constantFrom(0, 0, 0, 9),
  second: fc.constantFrom(null, null, 'server', 'account'),
};

const plan = fc.record({
  ...world,
  server: fc.record({
    searchLag: fc.constantFrom(0, 0, 5 * MINUTE, 3 * HOUR),
    searchCap: fc.constantFrom(1000, 1000, 12),
    ssoSearchHits: fc.constantFrom('forbidden', 'dropped'),
  }),
  /** 1 is the slow server, and 3 adds a bad network, on which 25 seconds seldom do. */
  slowness: fc.constantFrom(0, 0, 1, 3),
  /** The time between steps. */
  pace: fc.constantFrom(5 * MINUTE, 1000, 0),
  settings: fc.constantFrom(
    {},
    { alertNewItem: 'all', alertComment: 'all' },
    { replyMarksRead: false },
  ),
  firstSync: fc.oneof(fc.constant({}), fc.record(troubledSync)),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});

const pastSteps = (names, maxLength) =>
  fc.array(fc.record(stepOf(names)), { maxLength, size: 'max' });
const pastActivity = weighted(ACTIVITY, {
  ...WEIGHTS,
  flood: 0,
  skew: 0,
  hideComment: 0,
  singleSignOn: 0,
  refuseSearch: 0,
});
const lastSync = fc.record({ name: fc.constant('sync'), killedAt: fc.nat(60) });
const only = name => fc.constant({ name });

/** What release 1 lives through before an upgrade. It ends in its first sync, or some time after a whole one. */
const past = fc.record({
  ...world,
  quietRepos: fc.constant(0),
  steps: fc
    .oneof(
      { weight: 1, arbitrary: fc.tuple(lastSync) },
      {
        weight: 5,
        arbitrary: fc.tuple(
          only('sync'),
          pastSteps(
            fc.oneof(
              pastActivity,
              pastActivity,
              fc.constantFrom('sync', 'read', 'markUnread', 'mute', 'snooze'),
            ),
            20,
          ),
          only('sync'),
          pastSteps(pastActivity, 4),
          fc.oneof(fc.constant([]), lastSync, only('clearCache')),
        ),
      },
    )
    .map(parts => parts.flat()),
});

export const samplePasts = (seed, numRuns) =>
  fc.sample(past, { seed, numRuns, unbiased: true });

const history = pasts =>
  fc
    .tuple(plan, habits, sometimes(5, fc.nat(pasts.length - 1)))
    .map(([each, names, index]) => ({
      ...withHabits(each, names),
      past: index,
    }));

/** Rejects with the seed and the shortest failing history that it can find. */
export const playHistories = (pasts, options) =>
  fc.assert(
    fc.asyncProperty(history(pasts), each =>
      play({ ...each, past: pasts[each.past] }),
    ),
    {
      unbiased: true,
      ...options,
    },
  );
