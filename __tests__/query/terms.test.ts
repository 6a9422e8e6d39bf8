import { makeItem } from '../support/makeItem';
import { labelled, list, titled } from './lists';

describe('words', () => {
  const items = titled(
    'Fix LOGIN-BUG again',
    'login bug',
    'Café résumé',
    'fix: crash on start',
    'feat:export',
    'Don’t use std::vector',
    'Straße',
    '修复登录',
    'ＡＢＣ',
  );

  test.each([
    ['login-bug', ['Fix LOGIN-BUG again']],
    ['bug login', ['Fix LOGIN-BUG again', 'login bug']],
    ['"login bug"', ['login bug']],
    ['“login bug”', ['login bug']],
    ['login -again', ['login bug']],
    ['login -"login bug"', ['Fix LOGIN-BUG again']],
    ['CAFE', ['Café résumé']],
    ['lógin again', ['Fix LOGIN-BUG again']],
    ['fix: crash', ['fix: crash on start']],
    ['feat:exp', ['feat:export']],
    ["don't std::vector", ['Don’t use std::vector']],
    ['strasse', ['Straße']],
    ['登录', ['修复登录']],
    ['abc', ['ＡＢＣ']],
    ['.*', []],
  ])('%s', (query, titles) => {
    expect(list(items, query)).toMatchObject({ titles, faults: [] });
  });
});

test('terms narrow each other', () => {
  const items = [labelled('bug'), labelled('bug', 'ui'), labelled('ui')].map(
    labels => makeItem({ labels }),
  );
  expect(list(items, 'label:bug label:ui').items()).toEqual([items[1]]);
});

test.each([
  ['lable:bug', { kind: 'unknownKey', key: 'lable' }],
  ['created:2027-13-45', { kind: 'date', key: 'created', value: '2027-13-45' }],
  ['updated:yesterday', { kind: 'date', key: 'updated', value: 'yesterday' }],
  ['comments:many', { kind: 'count', key: 'comments', value: 'many' }],
  ['is:constructor', { kind: 'choice', key: 'is', value: 'constructor' }],
  ['in:code', { kind: 'choice', key: 'in', value: 'code' }],
  ['sort:reactions', { kind: 'choice', key: 'sort', value: 'reactions' }],
  ['label:', { kind: 'noValue', key: 'label' }],
])('%s is named as a fault, and the rest still applies', (term, fault) => {
  expect(list(titled('one', 'two'), `${term} one`)).toMatchObject({
    titles: ['one'],
    faults: [fault],
  });
});

test('a hidden section shows only when the query names it', () => {
  const items = [makeItem(), makeItem({ row: { state: 'merged' } })];
  const hidden = ['merged'];
  expect(list(items, '', { hidden })).toMatchObject({
    count: 1,
    filtered: false,
  });
  expect(list(items, 'section:merged', { hidden }).items()).toEqual([items[1]]);
  expect(list(items, 'state:open,merged', { hidden }).count).toBe(2);
});

test.each(['is:my-turn', 'turn:ci'])(
  '%s reaches into hidden sections',
  query => {
    expect(
      list([makeItem({ turn: 'ci' })], query, { hidden: ['others'] }).count,
    ).toBe(1);
  },
);

test('says that mentions of others are not known', () => {
  expect(list(titled('one'), 'mentions:ana')).toMatchObject({
    count: 0,
    faults: [{ kind: 'notMe' }],
  });
});

test('a name full of stars is matched without backtracking', () => {
  const items = [makeItem({ labels: labelled('a'.repeat(50)) })];
  expect(list(items, `label:${'*a'.repeat(40)}*b`).count).toBe(0);
});
