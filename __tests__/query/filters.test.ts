import { KEYS } from '../../src/core/query/syntax';
import { makeItem } from '../support/makeItem';
import { labelled, list, NOW, titled } from './lists';

const DAY = 86_400_000;
const day = (date, hour = 12) => new Date(2027, 0, date, hour).getTime();
const pull = facts => ({
  row: { pull: { head: 'fix', base: 'main', ...facts } },
});

/** A query, an item that it shows, and one that it hides (a plain one unless given). */
const cases = [
  [
    'repo:globex/API',
    { repo: { fullName: 'globex/api' } },
    { repo: { fullName: 'globex/api-docs' } },
  ],
  ['repo:api', { repo: { fullName: 'globex/api' } }],
  [
    'org:globex',
    { repo: { fullName: 'Globex/api' } },
    { repo: { fullName: 'acme/globex' } },
  ],
  ['server:work', { server: { label: 'Work' } }],
  ['server:git.acme.test', { server: { webBase: 'https://git.acme.test' } }],
  [
    'label:BUG',
    { labels: labelled('docs', 'Bug') },
    { labels: labelled('bugfix') },
  ],
  ['label:bug,docs', { labels: labelled('docs') }],
  ['author:ana', { row: { author: 'Ana' } }, { row: { author: 'anais' } }],
  ['author:@ana', { row: { author: 'ana' } }],
  ['author:renovate[bot]', { row: { author: 'renovate' } }],
  ['author:app/renovate', { row: { author: 'renovate' } }],
  [
    'author:@me',
    { server: { login: 'ana' }, row: { author: 'ana' } },
    { server: { login: 'ana' }, row: { author: 'me' } },
  ],
  ['author:@me,ana', { row: { author: 'ana' } }],
  [
    'assignee:@me',
    { row: { assignees: ['ana', 'me'] } },
    { row: { assignees: ['ana'] } },
  ],
  ['milestone:"Q1 2027"', { row: { milestone: 'Q1 2027' } }],
  ['base:release/2', pull({ base: 'release/2' }), pull({})],
  ['state:open', {}, { row: { state: 'closed' } }],
  ['state:closed', { row: { state: 'closed' } }, { row: { state: 'merged' } }],
  ['state:closed,merged', { row: { state: 'merged' } }],
  ['section:mine', { row: { mine: true } }],
  ['status:success', { ci: 'success' }],
  ['status:pending', { ci: 'pending' }, { ci: 'failure' }],
  ['status:failure', { ci: 'failure' }, { ci: 'success' }],
  ['is:unread', { unreadCount: 1 }],
  ['is:draft', pull({ draft: true }), pull({})],
  ['is:muted', { muted: true }],
  ['is:snoozed', { snoozedUntil: NOW + DAY }],
  ['is:bot', { row: { bot: true } }],
  ['is:conflict', pull({ conflict: true }), pull({})],
  ['is:review-requested', pull({ reviewRequested: true }), pull({})],
  ['is:my-turn', { turn: 'ci' }],
  ['is:merged', { row: { state: 'merged' } }],
  ['is:issue', { row: { kind: 'issue' } }],
  ['no:label', {}, { labels: labelled('bug') }],
  ['no:assignee', {}, { row: { assignees: ['ana'] } }],
  ['no:milestone', {}, { row: { milestone: '1.0' } }],
  [
    '#9012',
    { row: { number: 9012 } },
    { row: { number: 90120, title: 'See #9012' } },
  ],
  ['#9011,#9012', { row: { number: 9012 } }],
  ['@me', { row: { mentioned: true } }],
  ...[
    ['2027-01-06', day(6, 23), day(7, 0)],
    ['2027-1-6', day(6, 0), day(5, 23)],
    ['>2027-01-06', day(7, 0), day(6, 23)],
    ['>=2027-01-06', day(6, 0), day(5, 23)],
    ['<2027-01-06', day(5, 23), day(6, 0)],
    ['<=2027-01-06', day(6, 23), day(7, 0)],
    ['2027-01-04..2027-01-06', day(6, 23), day(3, 23)],
    ['2027-01-06..*', day(9), day(5)],
    ['7d', day(14), day(12)],
    ['>7d', day(14), day(12)],
    ['<1w', day(12), day(14)],
    ['>3h', day(20, 10), day(20, 8)],
    ['14d..7d', day(10), day(14)],
    ['7d..14d', day(10), day(5)],
  ].flatMap(([value, hit, miss]) =>
    ['created', 'updated'].map(key => [
      `${key}:${value}`,
      { row: { [`${key}At`]: hit } },
      { row: { [`${key}At`]: miss } },
    ]),
  ),
  ...[
    ['3', 3, 4],
    ['>3', 4, 3],
    ['<3', 2, 3],
    ['>=3', 3, 2],
    ['2..5', 5, 6],
    ['..5', 0, 6],
    ['0,>9', 10, 9],
  ].map(([value, hit, miss]) => [
    `comments:${value}`,
    { row: { commentCount: hit } },
    { row: { commentCount: miss } },
  ]),
];

test.each(cases.map(([query, hit, miss = {}]) => [query, hit, miss]))(
  '%s shows one item, and negated, the other',
  (query, hit, miss) => {
    const items = [makeItem(hit), makeItem(miss)];
    expect(list(items, query).items()).toEqual([items[0]]);
    expect(list(items, `-${query}`).items()).toEqual([items[1]]);
  },
);

test('every key has a case above, but for `in`, which reads stored text', () => {
  const tested = new Set(cases.map(([query]) => query.split(':')[0]));
  expect(KEYS.filter(key => !tested.has(key))).toEqual(['in']);
});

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
