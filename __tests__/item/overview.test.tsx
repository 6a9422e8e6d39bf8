import { act, screen } from '@testing-library/react-native';
import { h, open, press, repo, textsOf, until } from './detailSetup';

const shown = () => textsOf('conversation').join();

test('a pull request says what it waits for', async () => {
  h.github.addTeam('acme/web', { members: ['zed'] });
  const files = ['a', 'b', 'c', 'd'].map(name => ({
    path: `src/${name}.ts`,
    additions: 2,
    deletions: 1,
  }));
  const pull = repo.openPull({
    by: 'me',
    reviewers: ['cy', 'acme/web'],
    files,
  });
  pull.review('ana', 'APPROVED');
  pull.review('bo', 'CHANGES_REQUESTED');
  pull.requestReview('bo', 'me').enableAutoMerge().enqueue().conflict();
  await h.connect();
  await open(pull);
  expect(shown()).toContain(
    'ana approved|bo requested changes|Asked to review again|Waiting for cy|Waiting for @acme/web|' +
      'Conflicts with main|In the merge queue|Auto-merge is on|4 files changed · +8 −4|No description.',
  );
  await press(/4 files changed/);
  expect(shown()).toContain('src/d.ts|+2 −1');
});

test('a request to the user says so, and a team is named as in alerts', async () => {
  h.github.addTeam('acme/web', { members: ['me'] });
  const pull = repo.openPull({ by: 'ana', reviewers: ['me', 'acme/web'] });
  await h.connect();
  await open(pull);
  expect(shown()).toContain('Waiting for you|Waiting for @acme/web');
  expect(shown()).toContain('ana requested a review from me, @acme/web');
});

test('failed checks come first, and skipped and cancelled ones say so', async () => {
  const pull = repo.openPull({ by: 'me' });
  pull
    .check('docs', 'SKIPPED')
    .check('lint', 'SUCCESS')
    .check('web', 'IN_PROGRESS')
    .check('ios', 'CANCELLED')
    .check('unit', 'FAILURE');
  await h.connect();
  await open(pull);
  expect(shown()).toContain(
    '1 failed, 1 cancelled, 1 pending, 1 passed, 1 skipped|CI / unit|CI / ios|Cancelled|CI / web|1 file',
  );
  await press(/Checks/);
  expect(shown()).toContain('CI / web|CI / lint|CI / docs|Skipped');
  expect(screen.getAllByTestId('check-dot')).toHaveLength(3);
});

test('only a merged pull request has closed an issue', async () => {
  const issue = repo.openIssue({ by: 'me' });
  const pull = repo.openPull({ title: 'Fix' }).closes(issue);
  repo.openPull({ title: 'Try' }).closes(issue).close();
  await h.tracker.updateSettings({ syncLinks: true });
  await h.connect();
  await open(issue);
  expect(shown()).toContain(
    'Will be closed by #2|Open · Fix|Linked to #3|Closed · Try',
  );
  pull.merge();
  await act(() => h.sync());
  await until(() =>
    expect(shown()).toContain(
      'Closed by #2|Merged · Fix|Linked to #3|Closed · Try',
    ),
  );
});

test('the strip has the state and the reason, which Done takes away', async () => {
  const pull = repo.openPull({ by: 'ana', reviewers: ['me'] });
  await h.connect();
  await open(pull);
  expect(textsOf('item-strip')).toEqual(['Open|Review requested|Done']);
  await press('Done');
  await until(() => expect(textsOf('item-strip')).toEqual(['Open|Not done']));
  expect(h.item(pull)).toMatchObject({ done: true, turn: null });
  await press('Not done');
  await until(() => expect(h.item(pull).turn).toBe('review'));
});

test('Star stars the item', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await open(issue);
  await press('Star');
  await until(() => screen.getByRole('button', { name: 'Unstar' }));
  expect(h.item(issue).starred).toBe(true);
});
