import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { rowSettings } from '../../src/core/model/settings/display';
import { DAY, HOUR } from '../support/harness';
import { labelsNamed, NOW, showRow } from './showRow';

const EVERYTHING = {
  row: {
    number: 12,
    title: 'Fix <b>login</b>',
    author: 'quinn',
    createdAt: NOW - 3 * DAY,
    commentCount: 77,
    milestone: 'v2',
    assignees: ['ada', 'lin'],
    pull: {
      head: 'fix',
      base: 'main',
      additions: 4,
      deletions: 9,
      draft: true,
      conflict: true,
      requested: ['me'],
    },
  },
  labels: labelsNamed('bug', 'ui'),
  lastEvent: { type: 'comment', actor: 'ana', at: NOW - 2 * HOUR },
  ci: 'pending',
  turn: 'mention',
  unseen: true,
  unreadCount: 3,
};

const text = words => () =>
  screen.queryByText(words, { includeHiddenElements: true }) !== null;
const id = testID => () => screen.queryByTestId(testID) !== null;
const spoken = name => () => screen.queryByLabelText(name) !== null;
const titleLines = () =>
  screen.getByText('Fix <b>login</b>').props.numberOfLines;
const isFilled = () =>
  StyleSheet.flatten(screen.getByTestId('label:bug').props.style)
    .backgroundColor === '#d73a4a';
const labelOrder = () =>
  screen
    .getAllByTestId(/^label:/)
    .map(chip => chip.props.testID.slice(6))
    .join();

/** For each option: a new value, what to look at, what that is before and after, and the item if it needs its own. */
const options = {
  compactRows: [true, text('Review requested'), true, false],
  titleLines: [3, titleLines, 2, 3],
  timeFormat: ['absolute', text(/\d:\d\d [AP]M/), false, true],
  timeField: ['created', text(/opened 3 d/), false, true],
  showAvatars: [false, text('Q'), true, false],
  showRepository: [false, text(/^app /), true, false],
  showOwner: [true, text(/^acme\/app /), false, true],
  showNumber: [false, text(/#12/), true, false],
  showAuthor: [false, text(/quinn/), true, false],
  showLastEvent: [false, text(/ana commented/), true, false],
  showTime: [false, text(/2 h/), true, false],
  showServer: [true, text(/github\.com/), false, true],
  showStatus: [false, id('status-dot'), true, false],
  showLabels: [false, id('label:bug'), true, false],
  showTurn: [false, text('Awaits your reply'), true, false],
  showWaiting: [
    false,
    text('CI · 1 h'),
    true,
    false,
    { waiting: { on: 'ci', who: [], since: NOW - HOUR } },
  ],
  showUnseen: [false, id('unseen-dot'), true, false],
  showReviews: [false, spoken('1 yet to review'), true, false],
  showMergeQueue: [
    false,
    text('Auto-merge'),
    true,
    false,
    { row: { pull: { autoMerge: true } } },
  ],
  showCloseReason: [
    false,
    text('Duplicate'),
    true,
    false,
    { row: { kind: 'issue', state: 'closed', closeReason: 'duplicate' } },
  ],
  showDraft: [false, text('Draft'), true, false],
  showReviewRequest: [false, text('Review requested'), true, false],
  showConflict: [false, text('Conflict'), true, false],
  showCommentCount: [true, text('77'), false, true],
  showBranches: [true, text('fix → main'), false, true],
  showLinesChanged: [true, text('+4 −9'), false, true],
  showMilestone: [true, text('v2'), false, true],
  showAssignees: [true, text('ada, lin'), false, true],
  labelStyle: ['filled', isFilled, false, true],
  pinnedLabels: [['ui'], labelOrder, 'bug,ui', 'ui,bug'],
  hiddenLabels: [['bug'], labelOrder, 'bug,ui', 'ui'],
};

test.each(Object.keys(rowSettings))('%s changes the row', async key => {
  const [value, look, before, after, item = EVERYTHING] = options[key];
  const change = await showRow(item);
  expect(look()).toBe(before);
  await change({ [key]: value });
  expect(look()).toBe(after);
});
