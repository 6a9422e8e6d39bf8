import { screen } from '@testing-library/react-native';
import { colorsFor } from '../../src/shared/theme';
import { DAY, HOUR } from '../support/harness';
import { labelsNamed, NOW, showRow } from './showRow';

const shows = text => expect(screen.getByText(text)).toBeTruthy();
const speaks = name => expect(screen.getByLabelText(name)).toBeTruthy();

test.each([
  ['review', 'me', 'Review requested'],
  ['review', 'acme/core', 'Review for core'],
  ['commits', null, 'New commits'],
  ['mention', 'acme/core', 'Awaits your reply'],
  ['assigned', null, 'Assigned to you'],
  ['changes', null, 'Changes requested'],
  ['ci', null, 'Fix CI'],
  ['conflict', null, 'Conflict'],
  ['merge', null, 'Ready to merge'],
])('the turn %s, asked of %s, reads "%s" once', async (turn, asked, text) => {
  await showRow({ turn, asked, row: { pull: { conflict: true } } });
  shows(text);
});

test.each([
  ['reviewers', ['ana', 'bo'], 'ana, bo · 2 d'],
  ['reviewers', ['acme/web', 'bo', 'cy', 'di'], 'web, bo +2 · 2 d'],
  ['reviewers', [], 'Review · 2 d'],
  ['queue', [], 'In merge queue · 2 d'],
])('a wait on %s %j reads "%s"', async (on, who, text) => {
  await showRow({
    waiting: { on, who, since: NOW - 2 * DAY },
    row: { pull: { inMergeQueue: on === 'queue' } },
  });
  shows(text);
  expect(screen.queryByText('In merge queue')).toBeNull();
});

test.each([
  [{ state: 'merged' }, 'Merged', false],
  [{ state: 'closed' }, 'Closed', false],
  [{ kind: 'issue', state: 'closed' }, 'Completed', true],
  [
    { kind: 'issue', state: 'closed', closeReason: 'not_planned' },
    'Not planned',
    true,
  ],
  [{ pull: { inMergeQueue: true } }, 'In merge queue', true],
])('%j reads "%s"; under its section too: %s', async (row, text, repeated) => {
  await showRow({ row });
  shows(text);
  await showRow({ row }, { underSection: true });
  expect(screen.queryByText(text) !== null).toBe(repeated);
});

test.each([
  [{ author: 'ana' }, 'app #12 · ana assigned you · 2 h'],
  [{ author: 'me' }, 'app #12 · ana assigned you · 2 h'],
  [{ author: 'bo' }, 'app #12 by bo · ana assigned you · 2 h'],
])('the second line of %j is "%s"', async (row, text) => {
  await showRow({
    row: { ...row, number: 12 },
    lastEvent: { type: 'assignment', actor: 'ana', at: NOW - 2 * HOUR },
  });
  expect(screen.getByText(/^app #12/).parent).toHaveTextContent(text);
});

test('review state counts each verdict and those awaited', async () => {
  const verdicts = [
    { login: 'ana', state: 'approved' },
    { login: 'bo', state: 'approved' },
    { login: 'cy', state: 'changes_requested' },
    { login: 'di', state: 'commented' },
  ];
  await showRow({
    row: { pull: { verdicts, requested: ['ed', 'acme/web'], unnamedTeams: 1 } },
  });
  ['2 approved', '1 asked for changes', '3 yet to review'].forEach(speaks);
});

test('a narrow or compact row still speaks what it draws as an icon', async () => {
  const change = await showRow(
    {
      turn: 'mention',
      labels: labelsNamed('bug'),
      row: { pull: { draft: true, conflict: true } },
    },
    { room: 320 },
  );
  shows('Awaits your reply');
  ['Draft', 'Conflict'].forEach(speaks);
  await change({ compactRows: true });
  ['Awaits your reply', 'Draft', 'Conflict'].forEach(speaks);
});

test('a muted row is grey, and says so', async () => {
  await showRow({
    muted: true,
    unreadCount: 3,
    labels: labelsNamed('bug'),
    row: { title: 'Fix login' },
  });
  const { quiet, quietTint } = colorsFor('light', 'blue');
  expect(screen.getByText('Fix login')).toHaveStyle({ color: quiet });
  for (const id of ['label:bug', 'unread-count'])
    expect(screen.getByTestId(id)).toHaveStyle({ backgroundColor: quietTint });
  shows('Muted');
});

test('a read row has neither count nor dot', async () => {
  await showRow({});
  expect(screen.queryByTestId(/unread-count|unseen-dot/)).toBeNull();
});

test.each([
  ['me', /CI passed/],
  ['ana', /ana assigned you/],
])(
  'on a pull request by %s, the last event told is %s',
  async (author, told) => {
    const events = [
      { id: 'a', type: 'assignment', actor: 'ana', at: NOW - DAY },
      { id: 'b', type: 'status', ci: 'success', at: NOW - HOUR },
    ];
    await showRow({ row: { author, assignees: ['me'], events } });
    shows(told);
  },
);
