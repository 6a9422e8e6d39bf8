import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { h, inTurn, open, press, repo, textsOf, until } from './detailSetup';

beforeEach(() => h.tracker.updateSettings({ showAvatars: false }));

test('a thread shows its file, line, code and replies together, offline and never opened before', async () => {
  const pull = repo.openPull({ by: 'me' });
  const { thread } = pull
    .review('ana', 'COMMENTED')
    .inline('```suggestion\nconst limit = 30;\n```', { path: 'a.ts', line: 2 });
  inTurn(
    () => pull.comment('bo', 'Meanwhile'),
    () => thread.outdate().reply('me', 'Too many'),
  );
  await h.connect();
  h.github.failAlways('offline');
  await open(pull);
  expect(textsOf(/^(thread|comment)$/)).toEqual([
    expect.stringMatching(/^a\.ts:2\|Outdated\|.*2 \+ const limit = 20;$/s),
    'ana|Suggested change|- const limit = 20;|+ const limit = 30;',
    'me|Too many',
    'bo|Meanwhile',
  ]);
});

test('a resolved thread is folded unless it holds something unread', async () => {
  const pull = repo.openPull({ by: 'me' });
  const resolved = (text, path) =>
    pull.review('ana', 'COMMENTED').inline(text, path).thread.resolve();
  inTurn(
    () => resolved('Old point', 'old.ts'),
    () => pull.comment('me'),
    () => resolved('New point', 'new.ts'),
  );
  await h.connect();
  await open(pull);
  expect(textsOf('thread')[0]).toBe('old.ts:2|Resolved · 1 comment');
  expect(screen.getByText('New point')).toBeTruthy();
  expect(screen.queryByText('Old point')).toBeNull();
  await press(/old\.ts/);
  expect(screen.getByText('Old point')).toBeTruthy();
});

test('a hidden comment is folded with its reason', async () => {
  const issue = repo.openIssue({ by: 'me' });
  issue.comment('ana', 'Buy now').hide('off-topic');
  await h.connect();
  await open(issue);
  expect(textsOf('comment')).toEqual(['ana’s comment was hidden as off-topic']);
  await press(/was hidden/);
  expect(screen.getByText('Buy now')).toBeTruthy();
});

test('events take a line each, a run of them is folded, and they are there offline', async () => {
  const pull = repo.openPull({ by: 'ana', title: 'Fix', draft: true });
  inTurn(
    () => pull.push().forcePush('ana', 'Test'),
    () => pull.setDraft(false).labelBy('bo', 'bug', 'ui'),
    () => pull.review('bo', 'APPROVED'),
    () => pull.merge('bo'),
  );
  await h.connect();
  await open(pull);
  await screen.unmount();
  h.github.failAlways('offline');
  await open(pull);
  expect(textsOf('timeline-entry')).toEqual(['bo approved', 'bo merged this']);
  await press('2 commits, a force push, 3 other events by ana, bo');
  expect(textsOf('timeline-entry').sort()).toEqual([
    'ana committed “Fix”',
    'ana committed “Test”',
    'ana force-pushed',
    'ana marked this ready for review',
    'bo added the labels bug, ui',
    'bo approved',
    'bo merged this',
  ]);
});

test.each([true, false])(
  'what a sync has learnt is told once (online: %s)',
  async online => {
    const issue = repo.openIssue({ by: 'ana' });
    await h.connect();
    inTurn(
      () => issue.assign('me', 'bo'),
      () => issue.close('ana', 'NOT_PLANNED'),
    );
    await h.sync();
    if (!online) h.github.failAlways('offline');
    await open(issue);
    expect(textsOf('timeline-entry').sort()).toEqual([
      'ana closed this as not planned',
      'bo assigned me',
    ]);
    expect(
      screen.getByText('Since you last looked: assigned to you, closed'),
    ).toBeTruthy();
  },
);

test('a private upload loads from its signed address, which is asked for only on the tap', async () => {
  const getSize = jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, done) => done(400, 300));
  repo.private = true;
  const issue = repo.openIssue({ by: 'me' });
  issue.comment(
    'ana',
    '![Shot](https://github.com/user-attachments/assets/0a1b2c3d-1111-2222-3333-444455556666)',
  );
  await h.connect();
  h.github.clearLog();
  await open(issue);
  const asked = () => h.github.requests.map(({ operation }) => operation);
  expect(asked()).toEqual(['Items']);
  await fireEvent.press(screen.getByText(/^Tap to load/));
  await until(() => screen.getByRole('link', { name: 'Shot' }));
  expect(asked()).toEqual(['Items', 'BodyHtml']);
  expect(getSize.mock.calls[0][0]).toMatch(
    /^https:\/\/private-user-images\..*jwt=/,
  );
});
