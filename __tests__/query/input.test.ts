import { makeItem } from '../support/makeItem';
import { labelled, list, titled } from './lists';

const items = [
  makeItem({
    row: {
      number: 12,
      title: "Crash (beta) 'til dawn",
      author: 'ana',
      assignees: ['ana'],
      milestone: 'v1',
      createdAt: new Date(2027, 0, 6, 12).getTime(),
    },
    labels: labelled('bug', 'good first issue', "won't fix", 'size(L)'),
    unreadCount: 1,
  }),
  makeItem({
    repo: { fullName: 'acme/docs' },
    row: { number: 15, title: ':bug: Don’t mend', author: 'bob' },
    labels: labelled('docs', ':bug: defect', '⚠️ urgent'),
  }),
  makeItem({
    repo: { fullName: 'globex/api' },
    row: { number: 20, title: 'Export or import', state: 'closed' },
  }),
];

function outcome(query) {
  const shown = list(items, query);
  return [
    shown.items().map(({ row }) => row.number),
    shown.faults.map(({ kind }) => kind),
  ];
}

test.each([
  ['repo:acme/app repo:acme/docs', [12, 15]],
  ['org:acme org:globex', [12, 15, 20]],
  ['author:ana author:bob', [12, 15]],
  ['-author:ana -author:bob', [20]],
  ['is:open state:closed', [12, 15, 20]],
  ['is:open is:unread', [12]],
  ['is:open AND label:bug', [12]],
  ['label:bug OR label:docs', [12, 15]],
  ['is:unread (label:bug OR label:docs)', [12]],
  ['((label:size(L)) OR (label:"docs"))', [12, 15]],
  ['NOT crash', [15, 20]],
  ['NOT(label:bug OR label:docs)', [20]],
  ['-(author:ana)', [15, 20]],
  ['#12 OR #15', [12, 15]],
  ['crash OR export', [12, 20]],
  ['label:bug OR author:bob', [12, 15]],
  ['is:unread label:bug OR author:bob', [12]],
  ['(label:bug label:x) OR label:docs', [15]],
  ['(is:open AND author:bob) OR (is:closed AND org:globex)', [15, 20]],
  ['-label:bug OR label:docs', [15, 20]],
  ['NOT (label:bug author:ana)', [15, 20]],
  ['-(crash OR export)', [15]],
  ['is:open is:pr author:ana archived:false sort:updated-desc', [12]],
  ['involves:ana involves:bob', [12, 15]],
  ['user:acme org:globex', [12, 15, 20]],
  ['sort:number-desc', [20, 15, 12]],
  ['sort:number', [20, 15, 12]],
  ['assignee:*', [12]],
  ['-milestone:*', [15, 20]],
  ['acme/app#12', [12]],
  ['acme/docs#12', []],
  ['Acme/App#12 acme/docs#15', [12, 15]],
  ['https://github.com/acme/app/pull/12/files#diff-1', [12]],
  ['github.com/acme/docs/issues/15', [15]],
  ['https://git.acme.test/acme/app/pull/12', []],
])('%s, as pasted from GitHub', (query, numbers) => {
  expect(outcome(query)).toEqual([numbers, []]);
});

test.each([
  ['－label:bug', [15, 20]],
  ['–label:bug', [15, 20]],
  ['ｌａｂｅｌ：bug', [12]],
  ['label:＂good first issue＂', [12]],
  ['label:「good first issue」', [12]],
  ['label:‘good first issue’', [12]],
  ["label:'won't fix',docs", [12, 15]],
  ["'don't mend'", [15]],
  ["'til crash", [12]],
  ['(beta)', [12]],
  ['(crash)', []],
  ['export or import "OR"', [20]],
  ['label:bug、docs', [12, 15]],
  ['label:bug, docs', [12, 15]],
  ['label:bug,docs, is:unread', [12]],
  ['#12, #15', [12, 15]],
  ['-#12, 15', [20]],
  ['-＃１２， ＃１５', [20]],
  ['label:bug， ＃15', []],
  ['cra\u200bsh\u200f', [12]],
  ['\u200elabel:\u200b"good first issue"', [12]],
  ['label:"⚠ urgent"', [15]],
  ['label:"🐛 defect"', [15]],
  ['label:":BUG: defect"', [15]],
  ['🐛', [15]],
  ['-🐛', [12, 20]],
  [':bug', [15]],
  ['created:2027/01/06', [12]],
  ['created:2027-01-6', [12]],
  ['created:2027年1月6日', [12]],
])('%s, as people type it', (query, numbers) => {
  expect(outcome(query)).toEqual([numbers, []]);
});

test.each([
  'Docs crash (closes #7)',
  'Mend it (see acme/app#7, #8)',
  '修复崩溃 （关闭 #7）',
])('the pasted title %s finds itself', title => {
  const pasted = makeItem({ row: { number: 30, title } });
  expect(list([...items, pasted], title).items()).toEqual([pasted]);
});

test.each([
  ['(#12 #15)', [12, 15]],
  ['(crash #12 OR #15)', [12]],
  ['(label:bug #12)', [12]],
])('%s still holds numbers', (query, numbers) => {
  expect(outcome(query)).toEqual([numbers, []]);
});

test.each([
  ['project:"Road map"', 'unknownKey'],
  ['labels:bug', 'unknownKey'],
  ['state:zzz', 'choice'],
])('%s is left out whole, and named', (part, kind) => {
  expect(outcome(`${part} is:open`)).toEqual([[12, 15], [kind]]);
});

test.each([
  ['hotfix:', 'noTitle'],
  ['feat:export', 'noTitle'],
  ['Draft:', 'noValue'],
])('%s does not widen when its last title has gone', (query, fault) => {
  const [holder] = titled(`${query} now`);
  expect(list([...items, holder], query)).toMatchObject({
    count: 1,
    faults: [],
  });
  expect(outcome(query)).toEqual([[], [fault]]);
});

test.each([
  ['is:closed', 1],
  ['is:pr state:closed', 1],
  ['is:pr is:closed', 2],
  ['is:pr is:closed is:unmerged', 1],
])('%s holds %i of a closed and a merged pull request', (query, count) => {
  const ended = ['closed', 'merged'].map(state => makeItem({ row: { state } }));
  expect(list(ended, query).count).toBe(count);
});
