import type { Item } from '../../fake-github/world/item';
import { BUNDLE_REPORT, DEPENDENCY_UPDATE, RELEASE_PLAN } from './bodies';
import { runChecks, type Company } from './company';

function directReview({ me, repo, ago }: Company): Item {
  const pull = ago(180, () =>
    repo('wayfare/web')
      .openPull({
        by: 'hana-s',
        title: 'Sign in with a passkey',
        body: 'Adds passkeys beside passwords, behind the `passkeys` flag :key:',
        labels: ['kind/feature', 'security'],
        reviewers: [me],
        files: [
          {
            path: 'src/account/passkey.ts',
            additions: 312,
            deletions: 0,
            changeType: 'ADDED',
          },
          { path: 'src/account/SignIn.tsx', additions: 228, deletions: 122 },
        ],
      })
      .check('browser tests', 'FAILURE')
      .check('browser tests', 'SUCCESS', { title: 'Passed on the second run' }),
  );
  ago(170, () => pull.comment('github-actions[bot]', BUNDLE_REPORT));
  return pull;
}

const teamReview = ({ repo, ago }: Company): Item =>
  ago(1500, () =>
    runChecks(
      repo('wayfare/api').openPull({
        by: 'lucia-r',
        title: 'Refuse a booking that was already sent',
        body: 'A repeated `Idempotency-Key` now gets the first answer, and no second charge.',
        labels: ['kind/feature', 'area: api'],
        reviewers: ['wayfare/backend'],
        additions: 163,
        deletions: 12,
      }),
    ),
  );

const parentTeamReview = ({ repo, ago }: Company): Item =>
  ago(2950, () =>
    repo('wayfare/handbook').openPull({
      by: 'jo-marsh',
      number: 212,
      title: 'Shorten on-call shifts to three days',
      body: 'A week is too long. This would start next month, unless someone objects by Friday.',
      labels: ['kind/docs'],
      reviewers: ['wayfare/engineering'],
      files: [{ path: 'on-call.md', additions: 22, deletions: 15 }],
    }),
  );

const botReview = ({ me, repo, ago }: Company): Item =>
  ago(240, () =>
    runChecks(
      repo('wayfare/mobile').openPull({
        by: 'dependabot[bot]',
        title: 'Bump timetable from 3.1.0 to 3.1.2',
        body: DEPENDENCY_UPDATE,
        labels: ['dependencies'],
        reviewers: [me],
        files: [{ path: 'package-lock.json', additions: 3, deletions: 3 }],
      }),
    ),
  );

function directMention({ me, repo, ago }: Company): Item {
  const plan = ago(4300, () =>
    repo('wayfare/mobile').openIssue({
      by: 'elenamoss',
      title: 'Release checklist for 5.0',
      body: RELEASE_PLAN,
      milestone: '5.0',
    }),
  );
  ago(18, () =>
    plan.comment(
      'elenamoss',
      `@${me} will the sign-out fix make it by Thursday?`,
    ),
  );
  return plan;
}

function teamMention({ repo, ago }: Company): Item {
  const issue = ago(400, () =>
    repo('wayfare/support').openIssue({
      by: 'nora-lind',
      number: 733,
      title: 'Wallet passes show the old gate after a change',
      body: 'Five travellers since Monday. The app itself shows the right gate.',
      labels: ['kind/bug', 'priority: high'],
    }),
  );
  ago(85, () =>
    issue.comment('rosa-m', '@wayfare/apps should a pass update by itself?'),
  );
  return issue;
}

function assignment({ me, repo, ago }: Company): Item {
  const issue = ago(1000, () =>
    repo('wayfare/api').openIssue({
      by: 'farah-dev',
      title: 'Child fares are missing from return searches',
      body: 'Search Zurich to Milan and back for one adult and one child. Only the way out has a child fare.',
    }),
  );
  return ago(50, () =>
    issue.labelBy('elenamoss', 'kind/bug', 'area: api').assign(me, 'elenamoss'),
  );
}

/** Others' items that ask the viewer for a review, a reply or a fix. */
export const addRequests = (company: Company): Item[] =>
  [
    directReview,
    teamReview,
    parentTeamReview,
    botReview,
    directMention,
    teamMention,
    assignment,
  ].map(add => add(company));
