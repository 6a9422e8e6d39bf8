import { act, render, screen } from '@testing-library/react-native';
import { rowSettings } from '../../src/core/model/settings/display';
import { ItemRow } from '../../src/shared/item';
import { colorsFor } from '../../src/shared/theme';
import { TrackerContext } from '../../src/shared/tracker';
import { createHarness, DAY, HOUR } from '../support/harness';
import { makeItem } from '../support/makeItem';

async function showRow(overrides = {}) {
  const { tracker, clock } = createHarness();
  await tracker.open();
  const item = makeItem({
    row: {
      number: 12,
      title: 'Fix <b>login</b>',
      author: 'quinn',
      createdAt: clock.now() - 3 * DAY,
      updatedAt: clock.now() - 2 * HOUR,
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
        reviewRequested: true,
      },
    },
    labels: ['bug', 'ui'].map(name => ({
      name,
      color: 'd73a4a',
      description: '',
    })),
    ci: 'pending',
    turn: 'mention',
    unreadCount: 3,
    ...overrides,
  });
  await render(
    <TrackerContext value={tracker}>
      <ItemRow item={item} />
    </TrackerContext>,
  );
  return patch => act(() => tracker.updateSettings(patch));
}

const text = words => () =>
  screen.queryByText(words, { includeHiddenElements: true }) !== null;
const id = testID => () => screen.queryByTestId(testID) !== null;
const title = () => screen.getByText('Fix <b>login</b>');
const ground = () =>
  screen
    .getByTestId('label:bug')
    .props.style.find(part => part?.backgroundColor).backgroundColor;
const labelOrder = () =>
  screen
    .getAllByTestId(/^label:/)
    .map(chip => chip.props.testID)
    .join();

/** For each option: a new value, what to look at, and what that is before and after. */
const options = {
  compactRows: [true, text('Review requested'), true, false],
  titleLines: [3, () => title().props.numberOfLines, 2, 3],
  timeFormat: ['absolute', text(/\d:\d\d [AP]M/), false, true],
  timeField: ['created', text('3d'), false, true],
  showAvatars: [false, text('Q'), true, false],
  showRepository: [false, text('acme/app'), true, false],
  showNumber: [false, text('#12'), true, false],
  showAuthor: [false, text(/quinn/), true, false],
  showTime: [false, text('2h'), true, false],
  showServer: [true, text(/github\.com/), false, true],
  showStatus: [false, id('status-dot'), true, false],
  showLabels: [false, id('label:bug'), true, false],
  showTurn: [false, text('Awaits your reply'), true, false],
  showDraft: [false, text('Draft'), true, false],
  showReviewRequest: [false, text('Review requested'), true, false],
  showConflict: [false, text('Conflict'), true, false],
  showCommentCount: [true, text('77'), false, true],
  showBranches: [true, text('fix → main'), false, true],
  showLinesChanged: [true, text('+4 −9'), false, true],
  showMilestone: [true, text('v2'), false, true],
  showAssignees: [true, text('ada, lin'), false, true],
  labelStyle: ['filled', () => ground() === '#d73a4a', false, true],
  pinnedLabels: [
    ['ui'],
    labelOrder,
    'label:bug,label:ui',
    'label:ui,label:bug',
  ],
  hiddenLabels: [['bug'], labelOrder, 'label:bug,label:ui', 'label:ui'],
};

test.each(Object.keys(rowSettings))('%s changes the row', async key => {
  const [value, look, before, after] = options[key];
  const change = await showRow();
  expect(look()).toBe(before);
  await change({ [key]: value });
  expect(look()).toBe(after);
});

test('a compact row still speaks the marks that it draws as icons', async () => {
  const change = await showRow();
  await change({ compactRows: true });
  for (const name of ['Review requested', 'Conflict', 'Draft', 'CI pending']) {
    expect(screen.getByRole('img', { name })).toBeTruthy();
  }
});

test('a muted row is grey, and says so', async () => {
  await showRow({ muted: true });
  const { quiet, quietTint } = colorsFor('light', 'blue');
  expect(title()).toHaveStyle({ color: quiet });
  expect(ground()).toBe(quietTint);
  expect(screen.getByTestId('unread-count')).toHaveStyle({
    backgroundColor: quietTint,
  });
  expect(screen.getByText('Muted')).toBeTruthy();
});

test('a read row has no count', async () => {
  await showRow({ unreadCount: 0 });
  expect(screen.queryByTestId('unread-count')).toBeNull();
});
