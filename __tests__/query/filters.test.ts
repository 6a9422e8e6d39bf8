import { KEYS } from '../../src/core/query/parse/syntax';
import { makeItem } from '../support/makeItem';
import { labelled, list, NOW } from './lists';

const DAY = 86_400_000;
const day = (date, hour = 12) => new Date(2027, 0, date, hour).getTime();
const pull = facts => ({
  row: { pull: { head: 'fix', base: 'main', ...facts } },
});

const reviewed = (...states) =>
  pull({
    verdicts: states.map((state, at) => ({ login: ['ana', 'bo'][at], state })),
  });
const asked = name => ({
  ...pull({ requested: [name] }),
  server: { teams: ['acme/core'] },
});
const mention = team => ({
  row: { events: [{ id: 'C', type: 'mention', at: 1, actor: 'ana', team }] },
});
const closedIssue = closeReason => ({
  row: { kind: 'issue', state: 'closed', closeReason },
});
const ended = (state, date) => ({ row: { state, closedAt: day(date) } });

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
  ['section:mine', { row: { author: 'me' } }],
  ['status:success', { ci: 'success' }],
  ['status:pending', { ci: 'pending' }, { ci: 'failure' }],
  ['status:failure', { ci: 'failure' }, { ci: 'success' }],
  ['is:unread', { unreadCount: 1 }],
  ['is:draft', pull({ draft: true }), pull({})],
  ['is:muted', { muted: true }],
  ['is:snoozed', { snoozedUntil: NOW + DAY }],
  ['is:bot', { row: { bot: true } }],
  ['is:conflict', pull({ conflict: true }), pull({})],
  ['is:review-requested', pull({ requested: ['me'] }), pull({})],
  ['is:my-turn', { turn: 'ci' }],
  ['is:merged', { row: { state: 'merged' } }],
  ['is:issue', { row: { kind: 'issue' } }],
  ['is:unread', { unseen: true }],
  ['is:unseen', { unseen: true }, { unreadCount: 1 }],
  ['is:waiting', { row: { author: 'me' } }, asked('me')],
  ['is:done', { done: true }],
  ['is:starred', { starred: true }],
  ['is:queued', pull({ inMergeQueue: true }), pull({})],
  ['is:unmerged', ended('closed', 1), ended('merged', 1)],
  ['type:issue', { row: { kind: 'issue' } }],
  ['user:globex', { repo: { fullName: 'globex/api' } }],
  ['archived:false', {}, { repo: { isArchived: true } }],
  ['turn:review', asked('me'), { turn: 'ci' }],
  ['turn:ci,conflict', { turn: 'ci' }],
  ['draft:true', pull({ draft: true }), pull({})],
  ['draft:false', pull({}), pull({ draft: true })],
  ['head:feat', pull({ head: 'feature/x' }), pull({ head: 'my-feat' })],
  [
    'size:>10',
    pull({ additions: 6, deletions: 5 }),
    pull({ additions: 5, deletions: 5 }),
  ],
  ['size:<10', pull({ additions: 0, deletions: 0 })],
  ['review:none', reviewed('commented'), reviewed('approved')],
  ['review:none', pull({}), { row: { kind: 'issue' } }],
  ['review:required', asked('ana'), pull({})],
  [
    'review:approved',
    reviewed('approved'),
    reviewed('approved', 'changes_requested'),
  ],
  [
    'review:changes_requested',
    reviewed('approved', 'changes_requested'),
    reviewed('approved'),
  ],
  ['review:changes-requested', reviewed('changes_requested')],
  ['reviewed-by:bo', reviewed('approved', 'commented'), reviewed('approved')],
  ['review-requested:@me', asked('acme/core'), asked('acme/web')],
  ['review-requested:me', asked('acme/core'), asked('ana')],
  ['review-requested:ana', asked('ana'), asked('acme/core')],
  ['user-review-requested:@me', asked('me'), asked('acme/core')],
  ['team-review-requested:acme/web', asked('acme/web'), asked('acme/core')],
  ['mentions:@me', mention(), mention('acme/core')],
  ['mentions:me', mention()],
  ['team:acme/core', mention('acme/core'), mention()],
  [
    'commenter:ana',
    { row: { commenters: ['bo', 'ana'] } },
    { row: { author: 'ana' } },
  ],
  ['involves:ana', { row: { commenters: ['ana'] } }, asked('ana')],
  ['involves:ana', { row: { assignees: ['ana'] } }],
  ['involves:ana', { row: { author: 'ana' } }],
  ['involves:@me', mention(), asked('me')],
  ['reason:completed', closedIssue(), closedIssue('duplicate')],
  ['reason:"not planned"', closedIssue('not_planned'), closedIssue()],
  ['closed:>7d', ended('merged', 19), ended('closed', 2)],
  ['closed:<7d', ended('closed', 2)],
  ['merged:>7d', ended('merged', 19), ended('closed', 19)],
  [
    'label:kind/*',
    { labels: labelled('Kind/bug') },
    { labels: labelled('unkind/bug') },
  ],
  [
    'label:a*b*a',
    { labels: labelled('abba') },
    { labels: labelled('ab', 'aa') },
  ],
  ['label:\\*dup', { labels: labelled('*dup') }, { labels: labelled('dup') }],
  [
    'repo:acme/api-*',
    { repo: { fullName: 'acme/api-v2' } },
    { repo: { fullName: 'acme/api' } },
  ],
  ['author:a*', { row: { author: 'ana' } }],
  ['has:label', { labels: labelled('bug') }],
  ['no:label', {}, { labels: labelled('bug') }],
  ['no:assignee', {}, { row: { assignees: ['ana'] } }],
  ['no:milestone', {}, { row: { milestone: '1.0' } }],
  [
    '#9012',
    { row: { number: 9012 } },
    { row: { number: 90120, title: 'See #9012' } },
  ],
  ['#9011,#9012', { row: { number: 9012 } }],
  ['@me', mention()],
  ...[
    ['2027-01-06', day(6, 23), day(7, 0)],
    ['2027-1-6', day(6, 0), day(5, 23)],
    ['>2027-01-06', day(7, 0), day(6, 23)],
    ['>=2027-01-06', day(6, 0), day(5, 23)],
    ['<2027-01-06', day(5, 23), day(6, 0)],
    ['<=2027-01-06', day(6, 23), day(7, 0)],
    ['2027-01-04..2027-01-06', day(6, 23), day(3, 23)],
    ['2027-01-06..*', day(9), day(5)],
    ['>=@today-1w', day(13, 0), day(12, 23)],
    ['>={{ nowModify "-2w" }}', day(6, 0), day(5, 23)],
    ['{{nowModify "-1mo"}}..@today', day(1), day(21)],
    ['>2027-01-06T12:30:00', day(6, 13), day(6, 12)],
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

test('every key has a case above, but for those that say nothing about an item', () => {
  const tested = new Set(cases.map(([query]) => query.split(':')[0]));
  expect(KEYS.filter(key => !tested.has(key))).toEqual(['in', 'sort']);
});
