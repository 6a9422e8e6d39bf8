import { hunkLines } from '../../src/core/text';
import { createHarness, MINUTE } from '../support/harness';

let h;
let repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

const stored = item => h.tracker.items.conversation(h.item(item).key);
async function open(item) {
  await h.tracker.items.refresh(h.item(item).key);
  return stored(item);
}
const told = ({ extras }) =>
  extras.timeline.map(({ author, type, subject = '' }) =>
    `${author} ${type} ${subject}`.trim(),
  );
const inTurn = (...steps) =>
  steps.forEach(step => {
    h.clock.advance(MINUTE);
    step();
  });

test('opening a pull request reads all that was done to it, and its files', async () => {
  h.github.addTeam('acme/core', { members: ['me'] });
  const files = [{ path: 'src/login.ts', additions: 4, deletions: 1 }];
  const pull = repo.openPull({ by: 'ana', title: 'Fix', draft: true, files });
  await h.connect();
  inTurn(
    () => pull.labelBy('bo', 'bug').unlabelBy('bo', 'bug'),
    () => pull.assign('cy', 'bo').unassign('cy', 'bo'),
    () => pull.setDraft(false).requestReview('acme/core', 'ana'),
    () => pull.requestReview('cy', 'ana').removeReviewRequest('cy', 'ana'),
    () => pull.review('bo', 'CHANGES_REQUESTED').dismiss('ana', 'Done'),
    () => pull.push().forcePush('ana', 'Add a test\n\nAt last'),
    () => pull.retitle('Fix login', 'ana').enableAutoMerge('ana', 'SQUASH'),
    () => pull.enqueue().merge('bo'),
  );
  const conversation = await open(pull);
  expect(told(conversation)).toEqual([
    'ana commit Fix',
    'bo label bug',
    'bo unlabel bug',
    'bo assignment cy',
    'bo unassignment cy',
    'ana ready',
    'ana reviewRequest acme/core',
    'ana reviewRequest cy',
    'ana requestRemoved cy',
    'ana dismissal bo',
    'ana commit Add a test',
    'ana forcePush',
    'ana rename Fix login',
    'ana autoMergeOn',
    'ana queued',
    'bo merge',
  ]);
  expect(conversation.extras).toMatchObject({ files, fileCount: 1 });
});

test('a sync neither asks for them nor drops them, and Clear cache does drop them', async () => {
  const issue = repo.openIssue({ by: 'me' }).close('ana', 'NOT_PLANNED');
  await h.connect();
  expect((await stored(issue)).extras).toBeNull();
  await open(issue);
  issue.comment('ana', 'Sorry');
  await h.sync();
  await h.restart();
  const conversation = await stored(issue);
  expect(conversation.comments).toHaveLength(1);
  expect(told(conversation)).toEqual(['ana close not_planned']);

  await h.tracker.clearCache();
  await h.sync();
  expect((await stored(issue)).extras).toBeNull();
});

test('50 comments and 50 threads cost two requests', async () => {
  const pull = repo.openPull({ by: 'me' });
  const review = pull.review('ana', 'PENDING');
  for (let count = 0; count < 50; count++) {
    pull.comment('bo');
    review.inline('Why?').thread.reply('me');
  }
  review.submit();
  await h.tracker.updateSettings({ syncLinks: true });
  await h.connect();
  h.github.clearLog();
  await open(pull);
  expect(h.github.requests.map(({ operation }) => operation)).toEqual([
    'Items',
    'Threads',
  ]);
});

test('a thread is stored by the sync, and its last lines of code keep their numbers', async () => {
  const code = ['-gone', ...'abcdefg'].map((line, index) =>
    index ? `+${line}` : line,
  );
  const diffHunk = ['@@ -40,2 +50,8 @@ login()', ' kept', ...code].join('\n');
  const pull = repo.openPull({ by: 'me' });
  pull
    .review('ana', 'COMMENTED')
    .inline('Why?', { line: 57, startLine: 56, diffHunk });
  await h.connect();
  const { thread } = (await stored(pull)).comments.find(one => one.thread);
  expect(thread).toMatchObject({ line: 57, lineCount: 2 });
  expect(
    hunkLines(thread.diffHunk).map(({ number, text }) => number + text),
  ).toEqual(['52b', '53c', '54d', '55e', '56f', '57g']);
});

test('a linked item has its latest known state, synced or not', async () => {
  const issue = repo.openIssue({ by: 'me' });
  const synced = repo.openPull().closes(issue);
  h.github
    .addRepo('acme/ops', { watched: false })
    .openPull()
    .closes(issue)
    .close();
  await h.tracker.updateSettings({ syncLinks: true });
  await h.connect();
  await h.sync();
  const states = ({ links }) => links.map(({ target }) => target.state);
  expect(states(await stored(issue))).toEqual(['open', 'closed']);
  synced.close();
  await h.sync();
  expect(states(await stored(issue))).toEqual(['closed', 'closed']);
  synced.reopen();
  expect(states(await open(issue))).toEqual(['open', 'closed']);
});
