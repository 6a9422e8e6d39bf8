import type { FakeGitHub } from '../../fake-github/fakeGitHub';
import type { Repo } from '../../fake-github/world/repo';
import { VIEWER } from './catalog';
import {
  BUNDLE_REPORT,
  FARE_CACHE,
  FARE_CACHE_SUGGESTION,
  RELEASE_PLAN,
  SIGN_IN_BUG,
  signInFix,
} from './featuredText';

/** Runs `act` that many minutes ago. */
type Ago = <Result>(minutes: number, act: () => Result) => Result;

function signOutStory(mobile: Repo, ago: Ago): void {
  const bug = ago(2900, () =>
    mobile.openIssue({
      by: 'nora-lind',
      title: 'Travellers are signed out after an hour in the background',
      body: SIGN_IN_BUG,
      labels: ['bug', 'priority: high'],
      assignees: [VIEWER],
      milestone: '5.0',
    }),
  );
  bug.react('omar-h').react('priya-n').react('hana-s', 'EYES');
  ago(2700, () => bug.comment(VIEWER, 'Reproduced. It looks like a race.'));
  ago(95, () => bug.comment(null, 'This happened to me at the gate today.'));
  ago(40, () => bug.comment('nora-lind', 'Support has 14 reports now.'));

  const fix = ago(300, () =>
    mobile
      .openPull({
        by: VIEWER,
        title: 'Share one session refresh between requests',
        body: signInFix(bug.number),
        labels: ['bug', 'needs review'],
        branch: 'one-session-refresh',
        reviewers: ['priya-n', 'omar-h'],
        milestone: '5.0',
        additions: 86,
        deletions: 31,
      })
      .closes(bug)
      .check('lint', 'SUCCESS')
      .check('unit tests', 'SUCCESS')
      .check('build (ios)', 'IN_PROGRESS'),
  );
  ago(200, () => fix.comment(VIEWER, 'Ready for a look.'));
  ago(55, () =>
    fix.review('priya-n', 'APPROVED', {
      body: 'Good catch, and a tidy fix :tada:',
      inline: ['Could `refreshing` be private to this module?'],
    }),
  ).react('omar-h', 'HOORAY');
  ago(6, () => fix.comment('omar-h', 'Two hours idle and still signed in.'));
}

function fareCacheStory(api: Repo, ago: Ago): void {
  const pull = ago(620, () =>
    api
      .openPull({
        by: VIEWER,
        title: 'Cache fare look-ups for a minute',
        body: FARE_CACHE,
        labels: ['performance', 'area: api'],
        branch: 'fare-cache',
        additions: 214,
        deletions: 40,
      })
      .check('lint', 'SUCCESS')
      .check('integration tests', 'FAILURE', { title: '2 of 318 tests failed' })
      .status('coverage', 'SUCCESS', { description: '91.4% (+0.3%)' }),
  );
  ago(25, () =>
    pull.review('chen-wei', 'CHANGES_REQUESTED', {
      body: 'Great numbers. One thing has to change first.',
      inline: [FARE_CACHE_SUGGESTION],
    }),
  );
}

function passkeyStory(web: Repo, ago: Ago): void {
  const pull = ago(180, () =>
    web
      .openPull({
        by: 'hana-s',
        title: 'Sign in with a passkey',
        body: 'Adds passkeys beside passwords, behind the `passkeys` flag :key:',
        labels: ['enhancement', 'security'],
        reviewers: [VIEWER],
        additions: 540,
        deletions: 122,
      })
      .check('browser tests', 'FAILURE')
      .check('browser tests', 'SUCCESS', { title: 'Passed on the second run' }),
  );
  ago(170, () => pull.comment('github-actions[bot]', BUNDLE_REPORT));
}

function releaseStory(mobile: Repo, ago: Ago): void {
  const plan = ago(4300, () =>
    mobile.openIssue({
      by: 'elenamoss',
      title: 'Release checklist for 5.0',
      body: RELEASE_PLAN,
      milestone: '5.0',
    }),
  );
  const question = `@${VIEWER} will the sign-out fix make it by Thursday?`;
  ago(18, () => plan.comment('elenamoss', question));
}

const STORIES = [
  { repo: 'wayfare/mobile', tell: releaseStory },
  { repo: 'wayfare/mobile', tell: signOutStory },
  { repo: 'wayfare/api', tell: fareCacheStory },
  { repo: 'wayfare/web', tell: passkeyStory },
];

/** The few items with a story of their own, which sort to the top of the lists. */
export function addFeatured(github: FakeGitHub, repo: Repo): void {
  const ago: Ago = (minutes, act) => github.ago(minutes * 60_000, act);
  STORIES.filter(story => story.repo === repo.fullName).forEach(story =>
    story.tell(repo, ago),
  );
}
