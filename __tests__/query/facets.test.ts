import {
  facetOptions,
  optionRows,
  withLabel,
  readChoice,
  toggleValue,
  writeChoice,
} from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { labelled } from './lists';

test.each([
  ['label:a,b ', { mode: 'any', values: ['a', 'b'], excluded: [] }],
  ['label:a label:b ', { mode: 'all', values: ['a', 'b'], excluded: [] }],
  ['-label:a,"b c" ', { mode: 'none', values: ['a', 'b c'], excluded: [] }],
  ['label:a -label:b ', { mode: 'any', values: ['a'], excluded: ['b'] }],
])('%s and the picker say the same', (query, choice) => {
  expect(readChoice(`crash ${query}`, 'label')).toEqual(choice);
  expect(writeChoice('label:old crash repo:x', 'label', choice)).toBe(
    `crash repo:x ${query}`,
  );
});

test('a tap adds a value or takes it away, in any letter case', () => {
  const choice = { mode: 'any', values: ['Bug'], excluded: ['ui'] };
  expect(toggleValue(choice, 'bug').values).toEqual([]);
  expect(toggleValue(choice, 'UI')).toMatchObject({
    values: ['Bug', 'UI'],
    excluded: [],
  });
});

describe('options', () => {
  const items = [
    makeItem({ labels: labelled('bug', 'ui'), row: { author: 'me' } }),
    makeItem({ labels: labelled('Bug'), repo: { fullName: 'acme/web' } }),
    makeItem({ labels: labelled('docs'), row: { state: 'merged' } }),
  ];

  test.each([
    ['label', [], ['Bug 2', 'docs 1', 'ui 1']],
    ['label', ['ui', 'gone'], ['ui 1', 'gone 0', 'Bug 2', 'docs 1']],
    ['repo', [], ['acme/app 2', 'acme/web 1']],
    ['author', [], ['@me 1', 'other 2']],
    ['author', ['me'], ['me 1', 'other 2']],
    ['state', ['open'], ['open 2', 'closed 0', 'merged 1']],
  ])('of %s, with %j chosen', (facet, chosen, expected) => {
    expect(
      facetOptions(items, facet, chosen).map(
        ({ value, count }) => `${value} ${count}`,
      ),
    ).toEqual(expected);
  });
});

describe('families of labels', () => {
  const items = [
    ['kind/bug', 'Kind/test', ':bug: defect'],
    ['kind/bug', 'area: ui', 'area:api', 'ci/cd'],
  ].map(names => makeItem({ labels: labelled(...names) }));
  const rows = (search, unfolded = []) =>
    optionRows(facetOptions(items, 'label', []), search, unfolded).map(
      ({ value, count }) => `${value} ${count}`,
    );

  test('fold together from two labels up, and count each item once', () => {
    expect(rows('')).toEqual([
      'kind/* 2',
      'area:* 1',
      'ci/cd 1',
      ':bug: defect 1',
    ]);
  });

  test('unfold when asked, and for a search', () => {
    expect(rows('', ['kind/*']).slice(0, 3)).toEqual([
      'kind/* 2',
      'kind/bug 2',
      'Kind/test 1',
    ]);
    expect(rows('TEST')).toEqual(['kind/* 2', 'Kind/test 1']);
  });

  test('a search finds a shortcode by its emoji', () => {
    expect(rows('🐛')).toEqual([':bug: defect 1']);
  });
});

test.each([
  ['crash', 'include', 'crash label:"needs work" '],
  ['label:ui', 'include', 'label:ui label:"needs work" '],
  ['label:"Needs work",ui', 'include', 'label:"needs work" '],
  ['-label:"needs work",ui', 'include', '-label:ui label:"needs work" '],
  ['label:"needs work"', 'exclude', '-label:"needs work" '],
  ['-label:"needs work"', 'exclude', '-label:"needs work" '],
])('on %s, a label is told to %s', (query, how, expected) => {
  expect(withLabel(query, 'needs work', how === 'exclude')).toBe(expected);
});

test.each([
  ['label:bug,docs label:ui', 'label', 'x', 'label:ui label:bug,docs,x '],
  ['label:bug,docs label:ui', 'label', 'docs', 'label:ui label:bug '],
  [
    'label:a,b label:c,d -label:e',
    'label',
    'x',
    'label:a,b label:c,d,x -label:e ',
  ],
  ['label:"🐛 defect"', 'label', ':bug: defect', ''],
  ['(label:a OR label:b) c OR d', 'label', 'x', 'c OR d label:a,b,x '],
  ['is:pr is:open', 'state', 'closed', 'is:pr state:open,closed '],
  ['is:pr is:open', 'state', 'open', 'is:pr '],
  ['is:open,draft', 'state', 'closed', 'is:open,draft state:closed '],
])('on %s, the %s picker ticks %s', (query, facet, value, expected) => {
  const choice = toggleValue(readChoice(query, facet), value);
  expect(writeChoice(query, facet, choice)).toBe(expected);
});
