import { createSorter } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { labelled, LAYOUT, list } from './lists';
import { GROUPS_OF, linesOf, matching, SORT_KEYS, TERMS } from './oracle';

const SORT_FIELDS = Object.keys(SORT_KEYS);
const GROUPINGS = [...Object.keys(GROUPS_OF), 'none'];

const LABELS = ['bug', 'Bug', 'constructor', '__proto__', 'v2', 'v10'];
const SIZES = [0, 5, 40, 230, 450];
const STEPS = 70;

function randomOf(seed) {
  let state = (seed + 1) * 7919;
  const next = () =>
    (state = (state * 1664525 + 1013904223) % 2 ** 32) / 2 ** 32;
  const below = limit => Math.floor(next() * limit);
  return {
    below,
    pick: values => values[below(values.length)],
    chance: share => next() < share,
  };
}

/** Items, a query and a layout that change at random. */
function makeWorld(seed, size) {
  const { below, pick, chance } = randomOf(seed);
  const several = (most, make) => Array.from({ length: below(most + 1) }, make);
  // A narrow spread of times makes ties.
  const spread = pick([2, 30, 1e8]);
  const newItem = (row = {}) =>
    makeItem({
      repo: { fullName: pick(['a/a', 'a/b', 'a/r2', 'a/r10']) },
      row: {
        title: several(6, () => pick([...'aabÁxX 1290'])).join(''),
        number: 1 + below(300),
        state: pick(['open', 'open', 'closed', 'merged']),
        createdAt: (1.79e9 - below(spread)) * 1000,
        updatedAt: (1.8e9 - below(spread)) * 1000,
        commentCount: below(3),
        author: pick(['me', 'other']),
        ...row,
      },
      labels: labelled(...LABELS.filter(() => chance(0.25))),
      unreadCount: below(3),
      muted: chance(0.1),
      ci: pick([null, 'success', 'pending', 'failure']),
    });

  let scope = {
    items: Array.from({ length: size }, () => newItem()),
    hiddenSections: [],
  };
  let [terms, layout] = [[], LAYOUT];

  const type = () => (terms = several(2, () => pick(Object.keys(TERMS))));
  const reorder = () =>
    (layout = { ...layout, field: pick(SORT_FIELDS), ascending: chance(0.5) });
  const group = () => (layout = { ...layout, grouping: pick(GROUPINGS) });
  const hide = () =>
    (scope = {
      ...scope,
      hiddenSections: pick([[], ['merged'], ['mine', 'closed']]),
    });
  const sync = () => {
    const share = pick([0.004, 0.05, 0.6]);
    const changed = item => (below(3) ? [newItem({ id: item.row.id })] : []);
    const items = scope.items
      .flatMap(item => (chance(share) ? changed(item) : [item]))
      .concat(several(3, () => newItem()));
    scope = { ...scope, items: chance(0.2) ? items.reverse() : items };
  };
  const changes = [type, type, reorder, group, hide, sync, sync];

  return function step() {
    pick(changes)();
    return { scope, terms, layout };
  };
}

const lineOf = entry =>
  entry.type === 'header'
    ? `${entry.id} ${entry.count} ${entry.unread}`
    : entry.item.key;

test.each([...SIZES, ...SIZES].map((size, seed) => [size, seed]))(
  'a list of %i agrees with the oracle (seed %i)',
  (size, seed) => {
    const step = makeWorld(seed, size);
    const sort = createSorter();
    for (let at = 0; at < STEPS; at++) {
      const { scope, terms, layout } = step();
      const shown = list(scope.items, terms.join(' '), {
        ...layout,
        sort,
        hidden: scope.hiddenSections,
      });
      const wanted = matching(scope, terms);
      const live = new Set(scope.items);
      expect({
        at,
        lines: shown.entries.map(lineOf).join('\n'),
        count: shown.count,
        stale: shown.entries.filter(({ item }) => item && !live.has(item)),
      }).toEqual({
        at,
        lines: linesOf(wanted, layout).join('\n'),
        count: wanted.length,
        stale: [],
      });
    }
  },
);
