import * as fc from 'fast-check';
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
  target: fc.oneof(fc.nat(2), fc.nat(11)),
  n: fc.nat(59),
});

const activity = stepOf(
  weighted(ACTIVITY, { comment: 5, mention: 2, ci: 4, review: 2, wait: 4 }),
);
const choice = stepOf(weighted(CHOICES, { read: 3, setVisibility: 2 }));

const troubledSync = {
  n: fc.nat(59),
  trouble: sometimes(2, trouble),
  meanwhile: sometimes(3, fc.oneof(fc.record(activity), fc.record(choice))),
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

const withHabits = ([plan, names]) => ({
  ...plan,
  steps: plan.steps.map((one, index) =>
    names && !(one.name in APP_STEPS)
      ? { ...one, name: pick(names, one.n + index) }
      : one,
  ),
});

const history = fc.record({
  items: fc.array(fc.tuple(fc.nat(2), fc.nat(59)), {
    minLength: 1,
    maxLength: 6,
  }),
  quietRepos: fc.constantFrom(0, 0, 9, 11),
  firstSync: fc.oneof(fc.constant({}), fc.record(troubledSync)),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});

/** Rejects with the seed and the shortest failing history that it can find. */
export const playHistories = options =>
  fc.assert(fc.asyncProperty(fc.tuple(history, habits).map(withHabits), play), {
    unbiased: true,
    ...options,
  });
