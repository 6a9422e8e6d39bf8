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

test('a mention made while a repository was hidden does not bring back its history', async () => {
  const issue = repo.openIssue().comment('other', 'Old').item;
  await h.connect();
  await show('issue', 'hidden');
  issue.comment('other', 'Hi @me');
  await h.sync();
  await show('issue', 'all');
  await h.sync();

  expect(h.item(issue).unreadCount).toBe(1);
});

test('a snooze until someone replies ends, though the reply comes with a reopening', async () => {
  const issue = repo.openIssue().close();
  await h.connect();
  await h.tracker.items.snooze([h.item(issue).key], 'reply');
  issue.reopen().comment();
  await h.sync();

  expect(h.item(issue).snoozedUntil).toBeNull();
});

test('a reply to my review without text alerts, though search was late with both', async () => {
  repo.watched = false;
  const pull = h.github.ago(HOUR, () => repo.openPull());
  h.github.searchLag = HOUR / 2;
  await h.connect();
  pull.review('me', 'COMMENTED');
  pull.comment();
  await h.sync();
  h.clock.advance(HOUR);
  await h.sync();

  expect(h.heard()).toEqual(['#1: comment other']);
});

test('a request to my team on my own pull request is no request to me', async () => {
  h.github.addTeam('acme/core', { members: ['me'] });
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  pull.requestReview('acme/core');
  await h.sync();

  expect(h.item(pull)).toMatchObject({
    turn: null,
    unseen: false,
    waiting: { on: 'reviewers', who: ['acme/core'] },
  });
  expect(h.heard()).toEqual([]);
});

test('a conflict alerts in the sync that finds a new team', async () => {
  const pull = repo.openPull({ by: 'me' });
  await h.connect();
  h.github.addTeam('acme/core', { members: ['me'] });
  pull.conflict();
  await h.sync({ watchList: true });

  expect(h.heard()).toEqual(['#1: conflict']);
});

test('my review does not answer a push in its own second', async () => {
  const pull = repo.openPull();
  await h.connect();
  pull.review('me', 'CHANGES_REQUESTED');
  pull.push();
  await h.sync();

  expect(h.heard()).toEqual(['#1: newCommits other']);
});

test('refused searches for many teams leave a background run time for the rest', async () => {
  for (let index = 0; index < 30; index++)
    h.github.addTeam(`acme/team${index}`, { members: ['me'] });
  const issue = repo.openIssue();
  await h.connect();
  await h.sync();
  Object.assign(h.github, { searchRefused: true, slow: h.clock.advance });
  issue.assign('me');
  await h.tracker.sync({
    trigger: 'background',
    deadline: h.clock.time + 25_000,
  });

  expect(h.heard()).toEqual(['#1: assignment other']);
});

test('an old reply of mine that is only now synced leaves an item marked unread', async () => {
  const issue = repo.openIssue();
  await h.tracker.updateSettings({ syncComments: false });
  issue.comment('me');
  await h.connect();
  await h.tracker.items.markUnread([h.item(issue).key]);
  await h.tracker.updateSettings({ syncComments: true });
  await h.sync();

  expect(h.item(issue).unreadCount).toBe(1);
});

test('a failure that was re-run stays green when its repository is hidden and shown', async () => {
  const pull = repo.openPull({ by: 'me' });
  pull.check('build', 'FAILURE').check('build', 'SUCCESS');
  await h.connect();
  for (const visibility of ['hidden', 'all']) {
    await show('pr', visibility);
    await h.sync();
  }

  expect(h.item(pull)).toMatchObject({ ci: 'success', turn: null });
});

test('a draft that only asks my team for a review has its recent comments unread at first', async () => {
  h.github.addTeam('acme/core', { members: ['me'] });
  const far = h.github.addRepo('acme/far', { watched: false });
  const pull = h.github.ago(HOUR, () => {
    const draft = far.openPull().setDraft(true);
    draft.requestReview('acme/core', draft.author);
    return draft.comment().item;
  });
  await h.connect();

  expect([h.item(pull).unreadCount, h.heard()]).toEqual([1, []]);
});

test('what the first search could not read is not news when a later one finds it', async () => {
  const far = h.github.addRepo('acme/far', { watched: false });
  const issue = h.github.ago(
    HOUR,
    () => far.openIssue({ by: 'me' }).comment().item,
  );
  h.github.failAlways({ node: issue.id, as: 'malform' });
  await h.connect();
  h.github.clearFaults();
  await h.sync();

  expect([h.item(issue).unreadCount, h.heard()]).toEqual([1, []]);
});

test('an old item that is deleted between its listing and its fetch is no problem', async () => {
  const issue = h.github.ago(3 * HOUR, () => repo.openIssue());
  h.github.beforeRequest = ({ operation }) => {
    if (operation === 'Items') issue.delete();
  };
  await h.connect();

  expect(h.tracker.snapshot().repoProblems).toEqual([]);
});

test('a snooze that a fast clock ended holds again once the clock is right', async () => {
  const issue = repo.openIssue();
  await h.connect();
  await h.tracker.items.snooze([h.item(issue).key], h.clock.time + HOUR);
  h.clock.skew = 2 * HOUR;
  await h.sync();
  expect(h.item(issue).section).toBe('others');

  h.clock.skew = 0;
  await h.sync();
  expect(h.item(issue).section).toBe('snoozed');
});

test('an item that is reopened in the second that un-hiding fetches it is open', async () => {
  const syncNow = () => h.tracker.sync({ trigger: 'pull' });
  const issue = repo.openIssue({ by: 'me' });
  await h.connect();
  issue.close();
  await syncNow();
  for (const visibility of ['hidden', 'all']) {
    await show('issue', visibility);
    await syncNow();
  }
  issue.reopen();
  await h.sync();

  expect(h.item(issue).row.state).toBe('open');
});

test('a mention that is edited in while its repository is hidden makes no old comment unread', async () => {
  const issue = repo.openIssue().comment().item;
  await h.connect();
  await show('issue', 'hidden');
  issue.edit('Hi @me');
  await h.sync();
  await show('issue', 'all');
  await h.sync();

  expect(h.item(issue).unreadCount).toBe(0);
});
