import type { Pull } from '../../fake-github/world/pull';
import {
  COVERAGE_REPORT,
  FARE_CACHE,
  FARE_CACHE_HUNK,
  FARE_CACHE_SUGGESTION,
} from './bodies';
import { runChecks, type Company } from './company';

function changesRequested({ me, repo, ago }: Company): Pull {
  const pull = ago(620, () =>
    repo('wayfare/api').openPull({
      by: me,
      title: 'Cache fare look-ups for a minute',
      body: FARE_CACHE,
      labels: ['kind/perf', 'area: api'],
      branch: 'fare-cache',
      reviewers: ['chen-wei'],
      files: [
        {
          path: 'src/fares/cache.ts',
          additions: 88,
          deletions: 0,
          changeType: 'ADDED',
        },
        { path: 'src/fares/search.ts', additions: 31, deletions: 40 },
        { path: 'test/fares.test.ts', additions: 95, deletions: 0 },
      ],
    }),
  );
  ago(610, () => {
    runChecks(pull, 'FAILURE', '2 of 318 tests failed');
    pull.status('coverage', 'SUCCESS', { description: '91.4% (+0.3%)' });
    pull.comment('codecov[bot]', COVERAGE_REPORT);
  });
  ago(25, () =>
    pull
      .review('chen-wei', 'CHANGES_REQUESTED', {
        body: 'Great numbers. One thing has to change first.',
      })
      .inline(FARE_CACHE_SUGGESTION, {
        path: 'src/fares/cache.ts',
        line: 4,
        diffHunk: FARE_CACHE_HUNK,
      }),
  );
  return pull;
}

function failingCi({ me, repo, ago }: Company): Pull {
  const pull = ago(900, () =>
    repo('opentransit/feed-check').openPull({
      by: me,
      number: 58,
      title: 'Accept stop times past 24:00',
      body: 'Night trains use times such as `25:10:00`, which the format allows and we rejected.',
      labels: ['kind/bug'],
      additions: 27,
      deletions: 6,
    }),
  );
  ago(130, () =>
    pull.comment('sven-a', 'Thanks! I have let the workflow run.'),
  );
  return ago(120, () => runChecks(pull, 'FAILURE', '1 of 74 tests failed'));
}

function conflicting({ me, repo, ago }: Company): Pull {
  const pull = ago(3100, () =>
    runChecks(
      repo('wayfare/design-system').openPull({
        by: me,
        title: 'Let Sheet grow with large text',
        body: 'At 200% text the buttons fell off the bottom. The sheet now scrolls.',
        labels: ['kind/bug', 'area: ui'],
        reviewers: ['tomoko-i'],
        additions: 48,
        deletions: 19,
      }),
    ),
  );
  ago(1300, () => pull.review('tomoko-i', 'APPROVED'));
  return pull.conflict();
}

function readyToMerge({ me, repo, ago }: Company): Pull {
  const pull = ago(1100, () =>
    runChecks(
      repo('wayfare/infra').openPull({
        by: me,
        title: 'Give the fare cache its own memory limit',
        body: 'Caps it at 512 MB, so that it cannot push sessions out.',
        labels: ['kind/perf'],
        reviewers: ['bjornk'],
        additions: 9,
        deletions: 2,
      }),
    ),
  );
  ago(70, () =>
    pull.review('bjornk', 'APPROVED', {
      body: 'The plan is clean. Merge when you like.',
    }),
  );
  return pull;
}

/** The viewer's pull requests that are their turn, one for each reason. */
export const addMyPulls = (company: Company): Pull[] =>
  [changesRequested, failingCi, conflicting, readyToMerge].map(add =>
    add(company),
  );
