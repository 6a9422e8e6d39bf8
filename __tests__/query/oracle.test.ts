import { GROUPINGS, SORT_FIELDS } from '../../src/core/model/settings/views';
import { arrange, facetOptions, Finder } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { labelled, LAYOUT, scopeOf } from './lists';
import { linesOf, matching, TERMS, unreadIn } from './oracle';

const LABELS = ['bug', 'Bug', 'constructor', '__proto__', 'v2', 'v10'];
// On both sides of the lengths at which sorting and patching change their ways.
const SIZES = [0, 5, 199, 230, 450, 900];
const LONGEST = 4500;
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

/** Items, a query and a layout that change at random, while work ahead of time is left half done. */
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
        mine: chance(0.5),
        ...row,
      },
      labels: labelled(...LABELS.filter(() => chance(0.25))),
      unreadCount: below(3),
      muted: chance(0.1),
      ci: pick([null, 'success', 'pending', 'failure']),
    });

  const finders = [new Finder(), new Finder()];
  const [scopes, jobs] = [[], []];
  let scope = scopeOf(Array.from({ length: size }, () => newItem()));
  let [terms, layout] = [[], LAYOUT];

  const type = () => (terms = several(2, () => pick(Object.keys(TERMS))));
  const sort = () =>
    (layout = { ...layout, field: pick(SORT_FIELDS), ascending: chance(0.5) });
  const group = () => (layout = { ...layout, grouping: pick(GROUPINGS) });
  const hide = () =>
    (scope = scopeOf(scope.items, pick([[], ['merged'], ['mine', 'closed']])));
  const sync = () => {
    const share = pick([0.004, 0.05, 0.6]);
    const changed = item => (below(3) ? [newItem({ id: item.row.id })] : []);
    const items = scope.items
      .flatMap(item => (chance(share) ? changed(item) : [item]))
      .concat(several(3, () => newItem()));
    scope = { ...scope, items: chance(0.2) ? items.reverse() : items };
  };
  const focus = finder => jobs.push(finder.prepareTyping(scope, layout));
  const openSorts = finder =>
    jobs.push(finder.prepareSorting(scope, terms.join(' '), layout));
  const pickFromOlder = finder =>
    facetOptions(finder, pick(scopes), terms.join(' '), 'label');
  const changes = [
    type,
    type,
    type,
    sort,
    sort,
    group,
    hide,
    sync,
    focus,
    openSorts,
    pickFromOlder,
  ];

  return function step() {
    const finder = finders[chance(0.2) ? 1 : 0];
    scopes.push(scope);
    pick(changes)(finder);
    jobs.forEach(job => several(4, () => job.next()));
    return { finder, scope, terms, layout };
  };
}

const lineOf = entry =>
  entry.type === 'header'
    ? `${entry.id} ${entry.count} ${entry.unread}`
    : entry.item.key;

test.each([...SIZES, ...SIZES, LONGEST].map((size, seed) => [size, seed]))(
  'a list of %i agrees with the oracle (seed %i)',
  (size, seed) => {
    const step = makeWorld(seed, size);
    for (let at = 0; at < STEPS; at++) {
      const { finder, scope, terms, layout } = step();
      const query = terms.join(' ');
      const shown = arrange(
        finder.find(scope, query, layout).groups,
        layout,
        [],
      );
      const wanted = matching(scope, terms);
      const live = new Set(scope.items);
      expect({
        at,
        lines: shown.entries.map(lineOf).join('\n'),
        count: shown.count,
        stale: shown.entries.filter(({ item }) => item && !live.has(item)),
        unread: finder.countUnread(scope, [{ query }]).counts,
      }).toEqual({
        at,
        lines: linesOf(wanted, layout).join('\n'),
        count: wanted.length,
        stale: [],
        unread: [unreadIn(wanted)],
      });
    }
  },
);
