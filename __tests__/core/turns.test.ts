import { createHarness, DAY, HOUR, MINUTE } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

/** After each step and a sync: the item's turn, or what it waits for. */
async function story(item, steps) {
  await h.connect();
  const states = [];
  for (const step of steps) {
    await step(item);
    await h.sync();
    const { turn, waiting } = h.item(item);
    states.push(turn ?? (waiting && `on ${waiting.on} ${waiting.who}`.trim()));
  }
  return states;
}

const done = item => h.tracker.items.setDone([h.item(item).key], true);
const mine = () => repo.openPull({ by: 'me' });
const theirs = () => repo.openPull({ by: 'ana' });

test.each([
  [
    'a review of someone’s pull request',
    () => repo.openPull({ by: 'ana', draft: true }),
    [
      [pull => pull.requestReview('me', 'ana'), null],
      [pull => pull.setDraft(false), 'review'],
      [pull => pull.review('me', 'CHANGES_REQUESTED'), 'on author ana'],
      [pull => pull.push(), 'commits'],
      [pull => pull.review('me', 'APPROVED'), 'on author ana'],
      [pull => pull.push(), 'on author ana'],
      [pull => pull.merge(), null],
    ],
  ],
  [
    'my own pull request',
    mine,
    [
      [pull => pull.requestReview('bo', 'me'), 'on reviewers bo'],
      [pull => pull.review('bo', 'CHANGES_REQUESTED'), 'changes'],
      [pull => pull.push().requestReview('bo', 'me'), 'on reviewers bo'],
      [pull => pull.check('build', 'FAILURE'), 'ci'],
      [pull => pull.check('build', 'QUEUED').conflict(), 'conflict'],
      [pull => pull.conflict(false).review('bo', 'APPROVED'), 'on ci'],
      [pull => pull.check('build', 'SUCCESS'), 'merge'],
      [pull => pull.enqueue(), 'on queue'],
      [pull => pull.dequeue(), 'merge'],
      [pull => pull.enableAutoMerge(), 'on queue'],
    ],
  ],
  [
    'mentions',
    theirs,
    [
      [pull => pull.comment('helper[bot]', 'Hi @me'), null],
      [pull => pull.comment('ana', '> @me said'), null],
      [pull => pull.comment('ana', 'Hi @me'), 'mention'],
      [pull => pull.comment('me', 'Hi'), null],
      [pull => pull.comments[2].edit('Hello @me'), null],
      [pull => pull.comments[1].edit('And you, @me?'), 'mention'],
      [pull => pull.comment('me', 'Yes'), null],
      [pull => pull.edit('cc @me'), 'mention'],
    ],
  ],
  [
    'assignments',
    () => repo.openIssue({ by: 'ana' }),
    [
      [issue => issue.assign('me', 'ana'), 'assigned'],
      [issue => issue.comment('me', 'On it'), 'on author ana'],
      [issue => issue.unassign('me'), null],
      [issue => issue.assign('me', 'me'), 'on author ana'],
    ],
  ],
  [
    'Done',
    theirs,
    [
      [pull => pull.requestReview('me', 'ana'), 'review'],
      [done, null],
      [pull => pull.label('bug').comment('helper[bot]', 'Hi @me'), null],
      [pull => pull.comment('ana', 'More'), null],
      [() => h.tracker.clearCache(), null],
      [pull => pull.comment('ana', 'Please, @me'), 'review'],
      [done, null],
      [pull => pull.removeReviewRequest('me').requestReview('me'), 'review'],
    ],
  ],
  [
    'Done on failed CI',
    mine,
    [
      [pull => pull.check('build', 'FAILURE'), 'ci'],
      [done, 'on reviewers'],
      [pull => pull.check('lint', 'SUCCESS'), 'on reviewers'],
      [pull => pull.push().check('build', 'FAILURE'), 'ci'],
    ],
  ],
])('turns start and end through %s', async (_, open, steps) => {
  const states = await story(
    open(),
    steps.map(([step]) => step),
  );

  expect(states).toEqual(steps.map(([, state]) => state));
});

test('a rebase that moves my review to the new head still gives new commits', async () => {
  const states = await story(theirs(), [
    pull => pull.review('me', 'CHANGES_REQUESTED'),
    pull => (pull.reviews[0].commit = pull.forcePush().head),
  ]);

  expect(states).toEqual(['on author ana', 'commits']);
});

test('a turn dates from the event that gave it', async () => {
  const pull = h.github.ago(3 * DAY, theirs);
  h.github.ago(2 * DAY, () => pull.requestReview('me'));
  const requestedAt = pull.updatedAt;
  pull.label('bug');
  await h.connect();

  expect(h.item(pull).waitingSince).toBe(requestedAt);
});

test('an assignment makes an item unseen, and adds nothing to the badge', async () => {
  const issue = repo.openIssue();
  const history = repo.openIssue().assign('me');
  await h.connect();
  issue.assign('me');
  await h.sync();
  expect([issue, history].map(one => h.item(one).unseen)).toEqual([
    true,
    false,
  ]);
  expect(h.badge()).toBe(0);

  await h.tracker.items.markShown(h.item(issue).key, []);
  expect(h.item(issue).unseen).toBe(false);
});

test.each([
  [true, 0],
  [false, 2],
])(
  'with "my reply marks read" %s, answering on the website leaves %i unread',
  async (replyMarksRead, unread) => {
    await h.tracker.updateSettings({ replyMarksRead });
    const pull = mine();
    await h.connect();
    [1, 2].forEach(() => pull.comment('ana'));
    await h.sync();
    pull.comment('me');
    await h.sync();

    expect([h.item(pull).unreadCount, h.notifier.tray.size]).toEqual([
      unread,
      unread / 2,
    ]);
  },
);

test('a comment that is hidden neither counts nor mentions, before a sync or within a day after', async () => {
  const [early, late] = [repo.openIssue(), repo.openIssue()];
  await h.connect();
  early.comment('ana', 'Buy, @me').hide('spam');
  const spam = late.comment('ana', 'Buy, @me');
  await h.sync();
  await h.sync();
  expect(h.heard()).toEqual(['#2: comment ana, mention ana']);

  spam.hide('spam');
  h.clock.advance(DAY);
  await h.sync();
  expect([h.badge(), h.tracker.snapshot().totals.turns.issue]).toEqual([0, 0]);
});

test('an ignored author’s mention involves no one', async () => {
  await h.tracker.updateSettings({ ignoredAuthors: ['pest'] });
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('pest', 'Hi @me');
  await h.sync();

  expect(h.item(issue)).toMatchObject({ section: 'others', turn: null });
});

test.each([
  ['reply', [true, true, false, false]],
  ['ci', [true, true, true, false]],
])('a snooze until %s ends then', async (end, expected) => {
  const pull = mine().check('build', 'IN_PROGRESS');
  await h.connect();
  await h.tracker.items.snooze([h.item(pull).key], end);
  const snoozed = [];
  for (const act of [
    () => h.clock.advance(20 * HOUR),
    () => pull.comment('helper[bot]'),
    () => pull.comment('ana'),
    () => pull.check('build', 'SUCCESS'),
  ]) {
    act();
    await h.sync();
    snoozed.push(h.item(pull).section === 'snoozed');
  }

  expect(snoozed).toEqual(expected);
});

test('a merged pull request stays until it is seen, and a starred one after that', async () => {
  const pulls = [mine(), mine()];
  await h.connect();
  await h.tracker.items.setStarred([h.item(pulls[1]).key], true);
  pulls.forEach(pull => pull.merge('ana'));
  h.clock.advance(8 * DAY);
  await h.sync();
  expect([h.items().length, h.notifier.tray.size]).toEqual([2, 2]);

  await h.tracker.items.markRead(h.items().map(({ key }) => key));
  h.clock.advance(61 * MINUTE);
  await h.sync();
  expect(h.items()).toMatchObject([{ starred: true }]);
});

test('my turn names its reason, and passes when I act', async () => {
  const pulls = [
    repo.openPull({ reviewers: ['me'] }),
    repo.openPull(),
    ...[1, 2, 3].map(() => repo.openPull({ by: 'me' })),
  ];
  pulls[1].comment('other', 'What do you think, @me?');
  pulls[2].check('build', 'FAILURE');
  pulls[4].review('other', 'CHANGES_REQUESTED');
  await h.connect();
  await h.sync();
  pulls[3].conflict();
  await h.sync();
  const turns = () => pulls.map(pull => h.item(pull).turn);
  expect(turns()).toEqual(['review', 'mention', 'ci', 'conflict', 'changes']);

  pulls[0].review('me', 'APPROVED');
  pulls[1].comment('me', 'Fine by me');
  pulls[2].check('build', 'SUCCESS');
  pulls[3].close('me');
  pulls[4].review('other', 'APPROVED');
  await h.sync();
  expect(turns()).toEqual([null, null, null, null, 'merge']);
});
