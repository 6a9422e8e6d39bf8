import * as fc from 'fast-check';
import { GROUPINGS, SORT_FIELDS } from '../../src/core/model/settings/views';
import { Finder } from '../../src/core/query';
import { finish } from '../../src/core/query/slices';
import { makeItem } from '../support/makeItem';
import { labelled, LAYOUT, list, scopeOf, titled } from './lists';

const small = fc.nat(3);
const facts = fc.record({
  repo: fc.record({ fullName: fc.constantFrom('a/a', 'a/b', 'b/a') }),
  row: fc.record({
    title: fc.string({ unit: fc.constantFrom(...'abÁx 1'), maxLength: 5 }),
    createdAt: small.map(n => n * 1000),
    updatedAt: small.map(n => n * 1000),
    commentCount: small,
    mine: fc.constantFrom(true, undefined),
  }),
  labels: fc.subarray(['bug', 'ui']).map(names => labelled(...names)),
  unreadCount: small,
});
const step = fc.oneof(
  fc.record({
    query: fc
      .array(
        fc.constantFrom(
          'a',
          'ab',
          'aba',
          'b',
          'x',
          '-a',
          '-ab',
          '"a b"',
          'label:bug',
          'is:unread',
        ),
        { maxLength: 2 },
      )
      .map(terms => terms.join(' ')),
  }),
  fc.record({
    field: fc.constantFrom(...SORT_FIELDS),
    ascending: fc.boolean(),
  }),
  fc.record({ grouping: fc.constantFrom(...GROUPINGS) }),
  fc.record({ hidden: fc.subarray(['mine']) }),
  fc.record({ prepare: fc.constantFrom('typing', 'sorting') }),
  fc.record({ change: fc.nat(), to: fc.option(facts) }),
  fc.record({ add: facts, copies: fc.constantFrom(1, 1, 1, 1, 2, 201) }),
);

test('a finder with any history shows what a fresh one does', () => {
  fc.assert(
    fc.property(
      fc.array(facts, { maxLength: 15, size: 'max' }),
      fc.array(step, { maxLength: 25, size: 'max' }),
      (start, steps) => {
        const finder = new Finder();
        let items = start.map(makeItem);
        let view = { query: '', hidden: [], ...LAYOUT };
        for (const { prepare, change, to, add, copies, ...choice } of steps) {
          view = { ...view, ...choice };
          const { query, hidden, ...layout } = view;
          if (add) {
            items = [...Array(copies).fill(add).map(makeItem), ...items];
          } else if (change !== undefined) {
            items = items.flatMap((item, at) => {
              if (at !== change % items.length) {
                return [item];
              }
              const { id, number } = item.row;
              return to
                ? [makeItem({ ...to, row: { ...to.row, id, number } })]
                : [];
            });
          } else if (prepare) {
            const scope = scopeOf(items, hidden);
            finish(
              prepare === 'typing'
                ? finder.prepareTyping(scope, layout)
                : finder.prepareSorting(scope, query, layout),
            );
          }
          const outline = options =>
            list(items, query, { hidden, ...layout, ...options }).entries.map(
              ({ key, unread }) => `${key} ${unread}`,
            );
          expect(outline({ finder })).toEqual(outline({}));
        }
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
});

test.each(['section', 'label'])(
  'grouped by %s, one changed item gives one new row',
  grouping => {
    const finder = new Finder();
    const items = titled('a', 'b', 'c');
    const before = list(items, '', { finder, grouping }).entries;
    const changed = { ...items[1], unreadCount: 1 };
    const after = list([items[0], changed, items[2]], '', {
      finder,
      grouping,
    }).entries;
    expect(
      after.filter(entry => entry.item && !before.includes(entry)),
    ).toMatchObject([{ item: changed }]);
  },
);

test('one changed item is placed without reading the titles of the rest', () => {
  let reads = 0;
  const items = Array.from({ length: 1000 }, (_, at) => {
    const item = makeItem();
    Object.defineProperty(item.row, 'title', {
      get() {
        reads++;
        return `Item ${at}`;
      },
    });
    return item;
  });
  const finder = new Finder();
  const layout = { ...LAYOUT, field: 'title' };
  finder.find(scopeOf(items), 'item', layout);
  reads = 0;
  finder.find(
    scopeOf(items.with(500, makeItem({ row: { title: 'Item 77b' } }))),
    'item',
    layout,
  );
  expect(reads).toBeLessThan(20);
});

test('a word is found in titles however far apart they stand', () => {
  const places = [0, 1, 7, 8, 9, 17, 33, 34, 280, 299];
  const items = titled(
    ...Array.from({ length: 300 }, (_, at) =>
      places.includes(at) ? `Needle ${at}` : `Hay ${at}`,
    ),
  );
  const finder = new Finder();
  finish(finder.prepareTyping(scopeOf(items), LAYOUT));
  expect(list(items, 'needle', { finder }).titles).toEqual(
    places.map(at => `Needle ${at}`),
  );
  expect(list(items, '-hay', { finder }).count).toBe(places.length);
});
