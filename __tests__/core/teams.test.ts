import { createHarness, DAY } from '../support/harness';

let h, repo;
beforeEach(() => {
  h = createHarness();
  h.github.addTeam('acme/eng');
  h.github.addTeam('acme/core', { members: ['me', 'bo'], parent: 'acme/eng' });
  h.github.addTeam('acme/web', { members: ['ana'] });
  repo = h.github.addRepo('acme/app');
});

describe.each([
  ['by id', {}],
  ['with no id', { nullTeamReviewers: true }],
  ['by another form of id', { legacyRestIds: true }],
])('where GitHub gives a team %s', (_, behaviour) => {
  test.each([true, false])(
    'only my team’s request is my turn, until a teammate reviews; watched: %s',
    async watched => {
      Object.assign(h.github, behaviour);
      repo.watched = watched;
      const [ours, theirs] = [repo.openPull(), repo.openPull()];
      await h.connect();
      ours.requestReview('acme/core', 'ana');
      theirs.requestReview('acme/web', 'ana');
      await h.sync();
      expect(h.item(ours)).toMatchObject({
        section: 'mentioned',
        turn: 'review',
        asked: 'acme/core',
        lastEvent: { type: 'reviewRequest', actor: 'ana', team: 'acme/core' },
      });
      expect(h.item(theirs)?.section).toBe(watched ? 'others' : undefined);
      expect(h.heard()).toEqual(['#1: reviewRequest ana']);

      ours.review('bo', 'APPROVED');
      await h.sync();
      expect(h.item(ours)?.section).toBe(watched ? 'others' : undefined);
      expect(h.notifier.tray.size).toBe(0);
    },
  );
});

test('a mention of a parent team is found in a repository that I do not watch', async () => {
  repo.watched = false;
  const issue = repo.openIssue();
  await h.connect();
  issue.comment('ana', 'cc @Acme/Eng');
  await h.sync();

  expect(h.item(issue)).toMatchObject({
    turn: 'mention',
    lastEvent: { team: 'acme/eng' },
  });
});

test('a team that is switched off neither lists nor alerts, and the others still do', async () => {
  const [loud, wanted] = [repo.openPull(), repo.openPull()];
  const { id } = await h.connect();
  await h.tracker.servers.setTeamOn(id, 'acme/eng', false);
  loud.requestReview('acme/eng').comment('ana', '@acme/eng');
  wanted.requestReview('acme/core');
  await h.sync();
  expect(h.items().map(({ turn }) => turn)).toEqual([null, 'review']);
  expect(h.heard()).toEqual(['#2: reviewRequest other']);

  await h.tracker.servers.setTeamOn(id, 'acme/eng', true);
  await h.sync();
  expect([h.item(loud).turn, h.heard()]).toEqual(['review', []]);
});

test('joining a team brings what waits for it, in silence', async () => {
  const pull = repo.openPull({ reviewers: ['acme/web'] });
  await h.connect();
  await h.sync();
  h.github.teams.find(({ name }) => name === 'acme/web').members.push('me');
  h.clock.advance(3 * DAY);
  await h.sync();

  expect([h.item(pull).turn, h.heard()]).toEqual(['review', []]);
});

test('when teams cannot be read, that is noted and the rest works', async () => {
  h.github.addToken('github_pat_1', { scopes: null, teams: false });
  const pull = repo.openPull();
  await h.connect({ token: 'github_pat_1' });
  pull.requestReview('me');
  h.github.clearLog();
  await h.sync();

  expect(h.status()).toMatchObject({
    lastError: null,
    teamsProblem: { kind: 'refused' },
  });
  expect(h.heard()).toEqual(['#1: reviewRequest other']);
  expect(JSON.stringify(h.github.requests)).not.toContain('/user/teams');
});
