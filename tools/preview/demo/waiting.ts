import { SIGN_IN_BUG, SIGN_IN_HUNK, signInFix } from './bodies';
import { runChecks, type Company } from './company';

function onReviewer({ me, repo, ago }: Company): void {
  const mobile = repo('wayfare/mobile');
  const bug = ago(2900, () =>
    mobile.openIssue({
      by: 'nora-lind',
      title: 'Travellers are signed out after an hour in the background',
      body: SIGN_IN_BUG,
      labels: ['kind/bug', 'priority: high'],
      assignees: [me],
      milestone: '5.0',
    }),
  );
  bug.react('omar-h').react('priya-n').react('hana-s', 'EYES');
  ago(2700, () => bug.comment(me, 'Reproduced. It looks like a race.'));
  ago(95, () => bug.comment(null, 'This happened to me at the gate today.'));
  ago(40, () => bug.comment('nora-lind', 'Support has 14 reports now.'));

  const duplicate = ago(500, () =>
    mobile.openIssue({
      by: 'quinn-t',
      title: 'Asked for my password again after a flight',
      body: 'I had not signed out.',
      labels: ['kind/bug'],
    }),
  );
  ago(150, () => {
    duplicate.comment('omar-h', `Duplicate of #${bug.number}`);
    duplicate.close('omar-h', 'DUPLICATE');
  });

  const fix = ago(300, () =>
    runChecks(
      mobile.openPull({
        by: me,
        title: 'Share one session refresh between requests',
        body: signInFix(bug.number),
        labels: ['kind/bug', 'needs review'],
        branch: 'one-session-refresh',
        reviewers: ['priya-n', 'omar-h'],
        milestone: '5.0',
        files: [
          { path: 'src/session/refresh.ts', additions: 24, deletions: 31 },
          { path: 'src/session/refresh.test.ts', additions: 62, deletions: 0 },
        ],
      }),
      'IN_PROGRESS',
    ).closes(bug),
  );
  ago(200, () => fix.comment(me, 'Ready for a look.'));
  ago(55, () =>
    fix
      .review('priya-n', 'APPROVED', {
        body: 'Good catch, and a tidy fix :tada:',
      })
      .react('omar-h', 'HOORAY')
      .inline('Could `refreshing` be private to this module?', {
        path: 'src/session/refresh.ts',
        line: 3,
        diffHunk: SIGN_IN_HUNK,
      }),
  );
  ago(6, () => fix.comment('omar-h', 'Two hours idle and still signed in.'));
}

function onCi({ me, repo, ago }: Company): void {
  const pull = ago(140, () =>
    repo('wayfare/web').openPull({
      by: me,
      title: 'Show platform numbers on the trip page',
      body: 'The API has sent them since last week.',
      labels: ['kind/feature', 'area: ui'],
      additions: 35,
      deletions: 4,
    }),
  );
  ago(35, () => pull.review('hana-s', 'APPROVED'));
  ago(12, () =>
    runChecks(
      pull.push(me, 'Hide the platform when it is unknown'),
      'IN_PROGRESS',
    ).enableAutoMerge(),
  );
}

function onMergeQueue({ me, repo, ago }: Company): void {
  const pull = ago(1250, () =>
    runChecks(
      repo('wayfare/api').openPull({
        by: me,
        title: 'Log which supplier timed out',
        body: 'Today the log says only that one of them did.',
        labels: ['area: api'],
        additions: 14,
        deletions: 5,
      }),
    ),
  );
  ago(45, () => pull.review('lucia-r', 'APPROVED'));
  ago(15, () => pull.enqueue());
}

function onAuthor({ me, repo, ago }: Company): void {
  const pull = ago(3400, () =>
    runChecks(
      repo('wayfare/web').openPull({
        by: 'mateo-g',
        title: 'Remember recent searches',
        body: 'Keeps the last five in the browser, and offers them under the search field.',
        labels: ['kind/feature'],
        reviewers: [me],
        additions: 120,
        deletions: 8,
      }),
    ),
  );
  const body =
    'They should be cleared on signing out, since people share computers.';
  ago(2800, () => pull.review(me, 'CHANGES_REQUESTED', { body }));
}

function draft({ me, repo, ago }: Company): void {
  ago(210, () =>
    runChecks(
      repo('wayfare/mobile').openPull({
        by: 'priya-n',
        title: 'Show the next departure on the lock screen',
        body: 'Counts down to departure, and turns amber on a delay.',
        labels: ['kind/feature', 'area: ui'],
        draft: true,
        reviewers: [me],
        additions: 260,
        deletions: 14,
      }),
    ),
  );
}

/** Items that involve the viewer, and that wait on someone or something else. */
export function addWaiting(company: Company): void {
  [onReviewer, onCi, onMergeQueue, onAuthor, draft].forEach(add =>
    add(company),
  );
}
