import { presetOf, PRESETS } from '../../src/core/alerts';
import { scene } from './scene';

/** The scene after some first steps, with their alerts heard and read. */
async function after(steps, settings = {}) {
  const s = await scene({ settings });
  steps(s);
  await s.h.sync();
  await s.h.tracker.items.markRead(s.h.items().map(({ key }) => key));
  s.h.heard();
  return s;
}

async function hear({ h }) {
  await h.sync();
  return h.heard();
}

test('a request to my team alerts and names it, and one to another team is silent', async () => {
  const s = await scene();
  s.theirs.requestReview('acme/core', 'ana');
  s.repo.openPull({ reviewers: ['acme/web'] });
  expect(await hear(s)).toEqual(['#2: reviewRequest ana']);
  expect(s.words(s.theirs).body).toBe('ana asked @acme/core to review');
});

test('once a teammate has taken a team’s request, its notification goes and the rest is silent', async () => {
  const s = await scene();
  const pull = s.repo.openPull({ reviewers: ['acme/core'] });
  expect(await hear(s)).toHaveLength(1);
  pull.review('mate', 'APPROVED', { body: 'Fine by me' });
  expect([await hear(s), s.tray()]).toEqual([[], []]);
  pull.merge('other');
  expect(await hear(s)).toEqual([]);
});

test('a team’s mention alerts, but not the talk after it, nor once the team is off', async () => {
  const s = await scene();
  s.theirs.comment('ana', 'cc @acme/core');
  await hear(s);
  expect(s.words(s.theirs).body).toBe(
    'ana mentioned @acme/core\ncc @acme/core',
  );
  s.theirs.comment('bo', 'Agreed');
  expect(await hear(s)).toEqual([]);
  await s.h.tracker.servers.setTeamOn(s.server.id, 'acme/core', false);
  s.theirs.comment('ana', 'Again, @acme/core');
  expect(await hear(s)).toEqual([]);
  expect((await s.history()).slice(0, 2)).toEqual([
    'mention teamOff',
    'comment notAboutMe',
  ]);
});

test.each(['acme/other', 'me/own'])(
  'a draft in %s that asks for my review sounds once, when it is ready',
  async name => {
    const s = await scene();
    const repo = s.h.github.addRepo(name);
    await s.h.sync({ watchList: true });
    const draft = repo.openPull({ draft: true, reviewers: ['me'] });
    draft.comment('other', 'Not yet');
    draft.check('build', 'FAILURE');
    expect(await hear(s)).toEqual([]);
    draft.setDraft(false);
    expect(await hear(s)).toHaveLength(1);
    expect(s.words(draft).body).toBe('other asked you to review');
  },
);

test('on a pull request that I only commented on, replies and the merge alert, and CI, verdicts and the queue do not', async () => {
  const s = await after(({ theirs }) => theirs.comment('me', 'Why?'));
  s.theirs.check('build', 'FAILURE');
  s.theirs.review('ana', 'APPROVED');
  expect(await hear(s)).toEqual([]);
  s.theirs.enqueue();
  await s.h.sync();
  s.theirs.dequeue();
  expect(await hear(s)).toEqual([]);
  s.theirs.comment('other', 'Because');
  s.theirs.merge('other');
  expect(await hear(s)).toEqual(['#2: comment other, merge other']);
});

test('CI alerts on a pull request that is assigned to me', async () => {
  const s = await after(({ theirs }) => theirs.assign('me', 'other'));
  s.theirs.check('build', 'FAILURE');
  expect(await hear(s)).toEqual(['#2: status failure']);
});

test.each([
  ['', 'other', 1],
  ['', 'ana', 0],
  ['One doubt', 'ana', 1],
])(
  'after I approve with “%s”, a comment by %s gives %d sounds',
  async (body, by, sounds) => {
    const s = await after(({ theirs }) =>
      theirs.review('me', 'APPROVED', { body }),
    );
    s.theirs.comment(by, 'One more thing');
    expect([(await hear(s)).length, s.h.badge()]).toEqual([sounds, 1]);
  },
);

test.each([
  ['merge', []],
  ['close', ['#2: close other']],
])('after my approval, a %s gives %j', async (end, sounds) => {
  const s = await after(({ theirs }) => theirs.review('me', 'APPROVED'));
  s.theirs[end]('other');
  expect(await hear(s)).toEqual(sounds);
});

test.each([
  ['It has a conflict', () => {}, ({ mine }) => mine.conflict(true), 'mine'],
  [
    'Dropped from the merge queue',
    ({ mine }) => mine.enqueue(),
    ({ mine }) => mine.dequeue(),
    'mine',
  ],
  [
    'Ready to merge; ana approved',
    () => {},
    ({ mine }) => mine.review('ana', 'APPROVED'),
    'mine',
  ],
  [
    'other pushed new commits',
    ({ theirs }) => theirs.review('me', 'CHANGES_REQUESTED'),
    ({ theirs }) => theirs.push(),
    'theirs',
  ],
  [
    'other marked it ready',
    ({ theirs }) => theirs.setDraft(true).comment('me', 'Soon?'),
    ({ theirs }) => theirs.setDraft(false),
    'theirs',
  ],
])('“%s” sounds once', async (words, before, happen, whose) => {
  const s = await after(before);
  happen(s);
  await s.h.sync();
  expect(await hear(s)).toHaveLength(1);
  expect(s.words(s[whose]).body).toBe(words);
});

describe('a bot', () => {
  test('counts but is silent, unless it mentions me by name', async () => {
    const s = await scene();
    s.mine.comment('cover[bot]', 'Coverage fell, @acme/core');
    expect([await hear(s), s.h.badge()]).toEqual([[], 1]);
    s.mine.comment('cover[bot]', 'Please sign, @me');
    expect(await hear(s)).toEqual(['#1: mention cover']);
  });

  test('can be let through', async () => {
    const s = await scene({ settings: { alertBots: true } });
    s.mine.comment('cover[bot]', 'Coverage fell');
    expect(await hear(s)).toEqual(['#1: comment cover']);
  });

  test('is heard when it asks me to review a person’s pull request', async () => {
    const s = await scene({ settings: { ignoreBots: true } });
    s.theirs.requestReview('me', 'owners[bot]');
    expect(await hear(s)).toEqual(['#2: reviewRequest owners']);
  });

  test.each([false, true])(
    'that asks me to review its own is my turn, and silent to the end (ignored: %s)',
    async ignoreBots => {
      const s = await scene({ settings: { ignoreBots } });
      const pull = s.repo.openPull({
        by: 'deps[bot]',
        reviewers: ['me'],
        assignees: ['me'],
      });
      expect([await hear(s), s.h.item(pull).turn]).toEqual([[], 'review']);
      pull.check('build', 'FAILURE');
      expect(await hear(s)).toEqual([]);
      pull.close('deps[bot]');
      expect(await hear(s)).toEqual([]);
    },
  );
});

test('an ignored author’s mention is no mention', async () => {
  const s = await scene({ settings: { ignoredAuthors: ['ana'] } });
  s.theirs.comment('ana', 'Look, @me');
  expect(await hear(s)).toEqual([]);
  expect(s.h.item(s.theirs)).toMatchObject({ section: 'others', turn: null });
});

test('in a repository that I own, new items alert until that is switched off', async () => {
  const s = await scene();
  const own = s.h.github.addRepo('me/own');
  await s.h.sync({ watchList: true });
  own.openIssue({}).comment('ana', 'Me too');
  expect(await hear(s)).toEqual(['#1: newItem other']);
  await s.h.tracker.updateSettings({ alertOwnRepos: false });
  own.openIssue({});
  expect(await hear(s)).toEqual([]);
});

test('a repository set to Everything alerts on strangers’ items', async () => {
  const s = await scene();
  await s.h.tracker.repos.setAlerts([s.h.repo('acme/app')], 'everything');
  s.theirs.comment('ana', 'Hello');
  s.theirs.check('build', 'FAILURE');
  await s.h.sync({ trigger: 'background' });
  expect(s.words(s.theirs).body).toMatch(/^CI failed.*1 comment from ana/);
});

test.each([
  ['needsMe', [3]],
  ['involvesMe', [1, 3]],
  ['everything', [1, 2, 3]],
])('the preset %s sounds for items %j', async (name, numbers) => {
  const s = await scene();
  expect(presetOf(s.h.tracker.snapshot().settings)).toBe('involvesMe');
  await s.h.tracker.updateSettings(PRESETS[name]);
  expect(presetOf(s.h.tracker.snapshot().settings)).toBe(name);
  s.mine.check('build', 'SUCCESS').comment('ana', 'Nice');
  s.theirs.comment('ana', 'Nice');
  s.repo.openIssue({ assignees: ['me'] });
  await s.h.sync();
  expect(s.tray().sort()).toEqual(numbers);
});
