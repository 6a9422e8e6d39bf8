/** The shortest form of each wrong count, turn or alert that random histories have found. */
import { createHarness, HOUR } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  repo = h.github.addRepo('acme/app');
});

const show = (kind, visibility) =>
  h.tracker.repos.setVisibility([h.repo('acme/app')], kind, visibility);

test('my inline comment does not answer a review that follows it in the same second', async () => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  pull.review('me', 'COMMENTED', { inline: ['A note'] });
  pull.review('other', 'COMMENTED', { body: 'A question' });
  await h.sync();

  expect(h.item(pull).unreadCount).toBe(1);
});

test('while comments are not synced, being assigned does not pass for a reply', async () => {
  await h.tracker.updateSettings({ syncComments: false });
  await h.connect();
  const issue = repo.openIssue({ body: 'Hi @me' }).assign('me', 'me');
  await h.sync();

  expect(h.item(issue)).toMatchObject({ turn: 'mention', unseen: true });
});

test('an item that changes and is deleted before its fetch goes at once', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await h.sync();
  issue.comment();
  h.github.beforeRequest = ({ operation }) =>
    operation === 'Items' && issue.delete();
  await h.sync();

  expect([h.items(), h.tracker.snapshot().repoProblems]).toEqual([[], []]);
});

test('an old request is no news when a timeline that was cut short comes whole', async () => {
  const pull = h.github.ago(HOUR, () => repo.openPull()).requestReview('me');
  h.github.maxTimelines = 0;
  await h.connect();
  h.github.maxTimelines = Infinity;
  await h.sync();

  expect([h.item(pull).unseen, h.heard()]).toEqual([false, []]);
});

test('a closed item in an unwatched repository leaves once it no longer involves me', async () => {
  repo.watched = false;
  const issue = repo.openIssue({ assignees: ['me'] }).close();
  await h.connect();
  await h.sync();
  issue.unassign('me');
  await h.sync();

  expect(h.items()).toEqual([]);
});

test('what happened while a repository was hidden is silent, though search was refused', async () => {
  const issue = repo.openIssue({ by: 'me' });
  await h.connect();
  await show('issue', 'hidden');
  issue.comment();
  h.github.searchRefused = true;
  await h.sync();
  h.github.searchRefused = false;
  await show('issue', 'all');
  await h.sync();

  expect([h.item(issue).unreadCount, h.heard()]).toEqual([1, []]);
});
