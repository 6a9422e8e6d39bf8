import * as fc from 'fast-check';
import { SORT_FIELDS } from '../../src/core/model/settings/views';
import { sortedBy } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { labelled, LAYOUT, list, titled } from './lists';

const rising = {
  updated: [1000, 2000, 4e12].map(updatedAt => ({ row: { updatedAt } })),
  created: [1000, 2000, 4e12].map(createdAt => ({ row: { createdAt } })),
  title: ['étape 2', 'Etape 10', 'zebra'].map(title => ({ row: { title } })),
  unread: [0, 2, 10].map(unreadCount => ({ unreadCount })),
  comments: [0, 2, 10].map(commentCount => ({ row: { commentCount } })),
  waiting: [3000, 2000, 1000].map(waitingSince => ({ waitingSince })),
  size: [
    [0, 1],
    [2, 0],
    [1, 9],
  ].map(([additions, deletions]) => ({
    row: { pull: { additions, deletions } },
  })),
  number: [2, 10, 2_000_000].map(number => ({ row: { number } })),
  repo: ['a/app2', 'A/app10', 'b/a'].map(fullName => ({ repo: { fullName } })),
  ci: [null, 'success', 'pending', 'failure'].map(ci => ({ ci })),
};

test.each(SORT_FIELDS)('sorts by %s both ways', field => {
  const items = rising[field].map(makeItem);
  const mixed = [items[1], ...items.slice(2), items[0]];
  expect(list(mixed, '', { field }).items()).toEqual(items);
  expect(list(mixed, '', { field, ascending: false }).items()).toEqual(
    [...items].reverse(),
  );
});

test.each(['waiting', 'size'])(
  'an item with no %s comes last both ways',
  field => {
    const items = [makeItem(), ...rising[field].map(makeItem)];
    for (const ascending of [true, false]) {
      expect(list(items, '', { field, ascending }).items().at(-1)).toBe(
        items[0],
      );
    }
  },
);

test('titles are in natural order', () => {
  const titles = [
    '9 lives',
    '10 items',
    'v1.2',
    'v1.10',
    'v02',
    'v3',
    'v12345678901234567890',
  ];
  expect(
    list(titled(...[...titles].reverse()), '', { field: 'title' }).titles,
  ).toEqual(titles);
});

test('ties keep one order, whatever the direction and the order of arrival', () => {
  const items = titled('c', 'b', 'a');
  for (const arrived of [items, [...items].reverse()]) {
    for (const ascending of [true, false]) {
      expect(list(arrived, '', { field: 'ci', ascending }).titles).toEqual([
        'a',
        'b',
        'c',
      ]);
    }
  }
});

test('a new sort keeps the direction, but names start from A and numbers from the most', () => {
  const by = (field, ascending) => ({ ...LAYOUT, field, ascending });
  expect(sortedBy(by('updated', true), 'created')).toEqual(by('created', true));
  expect(sortedBy(by('updated', false), 'title')).toEqual(by('title', true));
  expect(sortedBy(by('title', true), 'unread')).toEqual(by('unread', false));
});

describe('grouping', () => {
  const items = [
    makeItem({
      row: { title: 'a', milestone: 'v2' },
      turn: 'ci',
      repo: { fullName: 'z/z' },
      labels: labelled('ui', 'Bug'),
      unreadCount: 2,
    }),
    makeItem({
      row: { title: 'b', author: 'me' },
      labels: labelled('bug'),
      unreadCount: 1,
    }),
    makeItem({ row: { title: 'c' }, unreadCount: 4, muted: true }),
  ];

  test.each([
    ['none', ['a', 'b', 'c'], []],
    ['section', ['section:mine', 'b', 'section:others', 'a', 'c'], [0, 2]],
    [
      'reason',
      ['reason:ci', 'a', 'reason:waiting-replies', 'b', 'reason:', 'c'],
      [0, 2, 4],
    ],
    ['author', ['author:me', 'b', 'author:other', 'a', 'c'], [0, 2]],
    ['milestone', ['milestone:v2', 'a', 'milestone:', 'b', 'c'], [0, 2]],
    ['repo', ['repo:acme/app', 'b', 'c', 'repo:z/z', 'a'], [0, 3]],
    [
      'label',
      ['label:bug', 'a', 'b', 'label:ui', 'a', 'label:', 'c'],
      [0, 3, 5],
    ],
  ])('by %s', (grouping, lines, headerIndices) => {
    const shown = list(items, '', { grouping });
    expect(shown).toMatchObject({ lines, headerIndices, count: 3 });
    expect(shown.items()).toHaveLength(3);
    expect(new Set(shown.entries.map(({ key }) => key)).size).toBe(
      lines.length,
    );
  });

  test('sections follow the order that the user chose', () => {
    const { lines } = list(items, '', {
      grouping: 'section',
      sectionOrder: ['others'],
    });
    expect(lines).toEqual(['section:others', 'a', 'c', 'section:mine', 'b']);
  });

  test('by one family of labels', () => {
    const some = [['kind/bug', 'ui'], ['ui']].map((names, at) =>
      makeItem({ row: { title: `${at}` }, labels: labelled(...names) }),
    );
    const { lines } = list(some, '', { grouping: 'label', family: 'kind/' });
    expect(lines).toEqual(['label:kind/bug', '0', 'label:', '1']);
  });

  test('labels that are drawn alike share a group', () => {
    const alike = ['🐛 bug', ':bug: bug'].map((name, at) =>
      makeItem({ row: { title: `${at}` }, labels: labelled(name) }),
    );
    const { lines } = list(alike, '', { grouping: 'label' });
    expect(lines).toEqual(['label::bug: bug', '0', '1']);
  });

  test('repositories follow the direction when they are also the sort', () => {
    const { lines } = list(items, '', {
      grouping: 'repo',
      field: 'repo',
      ascending: false,
    });
    expect(lines[0]).toBe('repo:z/z');
  });

  test('a collapsed group keeps its header, counts and items', () => {
    const shown = list(items, '', {
      grouping: 'section',
      collapsed: ['section:others'],
    });
    expect(shown).toMatchObject({
      lines: ['section:mine', 'b', 'section:others'],
      titles: ['b', 'a', 'c'],
    });
    expect(shown.entries[2]).toMatchObject({
      count: 2,
      unread: 2,
      collapsed: true,
    });
    expect(shown.entries[2].items()).toEqual([items[0], items[2]]);
  });
});

test('any number of ties is settled as a plain comparison would', () => {
  const second = fc.nat(3).map(n => Date.UTC(2027, 0, 1, 0, 0, n));
  const row = fc.record({
    createdAt: second,
    updatedAt: second,
    commentCount: fc.nat(2),
  });
  const keys = {
    created: 'createdAt',
    updated: 'updatedAt',
    comments: 'commentCount',
  };
  fc.assert(
    fc.property(
      fc.array(row, { maxLength: 120, size: 'max' }),
      fc.constantFrom(...Object.keys(keys)),
      fc.boolean(),
      (rows, field, ascending) => {
        const items = rows.map(facts => makeItem({ row: facts }));
        const plain = items.toSorted(
          ({ row: a }, { row: b }) =>
            (a[keys[field]] - b[keys[field]]) * (ascending ? 1 : -1) ||
            b.createdAt - a.createdAt ||
            b.number - a.number,
        );
        expect(list(items, '', { field, ascending }).titles).toEqual(
          plain.map(item => item.row.title),
        );
      },
    ),
    { seed: 20270106 },
  );
});
