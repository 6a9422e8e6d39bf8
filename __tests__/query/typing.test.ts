import { caretAfterEdit } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { labelled, list, NOW } from './lists';

const items = [
  makeItem({
    row: { title: 'Crash', author: 'me', updatedAt: NOW, commentCount: 12 },
    labels: labelled('good first issue', 'bug'),
    unreadCount: 1,
  }),
  makeItem({ row: { title: 'Docs' }, labels: labelled('Bug', 'debug') }),
];
const typing = (query, caret = query.length) => list(items, query, { caret });
const labels = query => typing(query).suggestions.map(({ label }) => label);

test.each([
  'label:"good first issue" is:unread',
  'crash repo:acme/app author:@me',
  '-label:debug updated:>7d',
  'label:debug,bug -status:success,pending',
  'created:2027-01-01..2027-02-01',
  '"crash" in:title',
  "label:'good first issue' author:@me",
  'is:unread (label:bug OR label:debug) NOT author:other',
])('no keystroke of %s empties the list', query => {
  for (let caret = 0; caret <= query.length; caret++) {
    const typed = query.slice(0, caret);
    expect([typed, list(items, typed, { caret }).count]).not.toEqual([
      typed,
      0,
    ]);
  }
});

test.each(['-', '#', '"', 'label:"', 'is:', 'is:unr'])(
  '%s is neither a filter nor a fault while it is typed',
  query => {
    expect(typing(query)).toMatchObject({
      count: 2,
      filtered: false,
      faults: [],
    });
  },
);

test('what cannot be completed, or is no longer typed, gives its true result', () => {
  expect(typing('label:zzz').count).toBe(0);
  expect(typing('label:bu ').count).toBe(0);
  expect(list(items, 'auth').count).toBe(0);
  expect(typing('is:zzz').faults).toHaveLength(1);
  expect(typing('created:2027-13-45').faults).toHaveLength(1);
});

test('a whole value that leaves nothing is not taken for half of a longer one', () => {
  expect(typing('docs is:unread label:bug').count).toBe(0);
});

test('suggests keys for a word, and values for a key', () => {
  expect(labels('s')).toEqual([
    'state:',
    'status:',
    'section:',
    'server:',
    'size:',
    'sort:',
  ]);
  expect(labels('-la')).toEqual(['-label:']);
  expect(labels('crash')).toEqual([]);
  expect(labels('author:')).toEqual(['@me', 'other']);
  expect(labels('label:bug,')).toEqual(['debug', 'good first issue']);
  expect(labels('in:')).toEqual(['title', 'body', 'comments']);
});

test.each([
  ['oth', ['author:other']],
  ['@other', ['author:other']],
  ['app', ['repo:acme/app']],
  ['-bug', ['-label:Bug']],
  ['first', ['label:"good first issue"']],
])('the word %s matches only titles, and offers %j', (word, offered) => {
  expect(labels(word)).toEqual(offered);
  expect(typing(word).count).toBe(word.startsWith('-') ? 2 : 0);
});

test('values that start with the text come first, with counts over equal names', () => {
  expect(typing('label:bu').suggestions).toMatchObject([
    { label: 'Bug', count: 2 },
    { label: 'debug', count: 1 },
  ]);
});

test('a suggestion is quoted as needed, and replaces only the term at the caret', () => {
  expect(typing('a -label:bug,go b', 15).suggestions).toMatchObject([
    { query: 'a -label:bug,"good first issue" b', caret: 32 },
  ]);
});

test.each([
  ['a', 'aa', 2],
  ['ab cd', 'abx cd', 3],
  ['abx cd', 'ab cd', 2],
])('the caret after %s becomes %s', (before, after, caret) => {
  expect(caretAfterEdit(before, after)).toBe(caret);
});

test.each([
  ['label:area:', 'label:area:ui '],
  ['label:"type:', 'label:"type: bug" '],
  ['label::bu', 'label:":bug: defect" '],
  ['label::bug:', 'label:":bug: defect" '],
  ['label:🐛', 'label:":bug: defect" '],
  ['label:area:ui, typ', 'label:area:ui,"type: bug" '],
  ['author:@an', 'author:ana '],
  ['(author:an', '(author:ana '],
  ['\u200eauthor:an\u200b', '\u200eauthor:ana '],
])('%s keeps the list and is finished as %s', (query, finished) => {
  const names = labelled('area:ui', 'type: bug', ':bug: defect');
  const some = [makeItem({ row: { author: 'ana' }, labels: names })];
  expect(list(some, query, { caret: query.length })).toMatchObject({
    count: 1,
    suggestions: [{ query: finished }],
  });
});

test('a fault in another term does not drop the word being typed', () => {
  expect(typing('project:roadmap cr')).toMatchObject({
    titles: ['Crash'],
    faults: [{ key: 'project' }],
  });
});

test.each([
  ['NOT label:', ' crash', ['Crash']],
  ['NOT is:unr', ' crash', ['Crash']],
  ['NOT (is:unr', ') crash', ['Crash']],
  ['label:debug OR l', ' label:bug', ['Docs']],
  ['is:open OR is:dr', ' is:unread', ['Crash']],
  ['crash state:cl', ' OR state:open', ['Crash']],
])(
  'the operator of the half-typed %s does not pass to a neighbour in%s',
  (before, after, titles) => {
    expect(typing(before + after, before.length)).toMatchObject({
      titles,
      faults: [],
    });
  },
);
