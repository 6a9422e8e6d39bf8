import type { FakeGitHub } from '../../fake-github/fakeGitHub';
import type { Writer } from '../../fake-github/workloads/writer';
import type { Item } from '../../fake-github/world/item';
import type { Pull } from '../../fake-github/world/pull';
import { runChecks } from './company';
import { mention, pullBody, remark } from './text';

/** Does nothing when no item is in the state that it needs. */
type Action = (github: FakeGitHub, writer: Writer) => void;

const isOpen = (item: Item) => item.state === 'OPEN';

/** Acts on one of the open pull requests that fit. */
const onPull =
  (
    fits: (pull: Pull, me: string) => boolean,
    act: (pull: Pull, writer: Writer) => unknown,
  ): Action =>
  (github, writer) => {
    const pulls = github.repos
      .flatMap(repo => repo.pulls)
      .filter(pull => isOpen(pull) && fits(pull, github.login));
    writer.sample(pulls, 1).forEach(pull => act(pull, writer));
  };

const isGreen = (pull: Pull) =>
  pull.head.rollup === 'SUCCESS' &&
  pull.mergeable === 'MERGEABLE' &&
  !pull.draft;

const isApproved = (pull: Pull) =>
  pull.reviews.some(review => review.state === 'APPROVED');

function finishRuns(pull: Pull, state: 'SUCCESS' | 'FAILURE'): void {
  pull.head.runs
    .filter(run => run.completedAt === null)
    .forEach(run => pull.check(run.name, state));
}

const markReady = onPull(
  (pull, me) => pull.draft && pull.reviewRequests.includes(me),
  pull => pull.setDraft(false),
);

const pushRequestedChanges = onPull(
  (pull, me) =>
    pull.reviews.some(
      ({ author, state, commit }) =>
        author === me && state === 'CHANGES_REQUESTED' && commit === pull.head,
    ),
  pull => runChecks(pull.push(), 'IN_PROGRESS'),
);

const giveLastApproval = onPull(
  (pull, me) =>
    pull.author === me && isApproved(pull) && pull.reviewRequests.length > 0,
  pull => {
    finishRuns(pull, 'SUCCESS');
    pull.reviewRequests.forEach(login => pull.review(login, 'APPROVED'));
  },
);

const dropFromQueue = onPull(
  pull => pull.enqueuedAt !== null,
  pull => pull.dequeue(),
);

const causeConflict = onPull(
  (pull, me) => pull.author === me && isGreen(pull) && !isApproved(pull),
  pull => pull.conflict(),
);

const autoMerge = onPull(
  pull => pull.autoMerge !== null,
  pull => {
    finishRuns(pull, 'SUCCESS');
    pull.merge(pull.author);
  },
);

const commentOnMine = onPull(
  (pull, me) => pull.author === me,
  (pull, writer) => pull.comment(writer.person(), remark(writer, pull)),
);

const finishChecks = onPull(
  pull => pull.head.rollup === 'PENDING',
  (pull, writer) =>
    finishRuns(pull, writer.below(3) === 0 ? 'FAILURE' : 'SUCCESS'),
);

const pushFix = onPull(
  (pull, me) => pull.author !== me && pull.head.rollup === 'FAILURE',
  pull =>
    runChecks(pull.push(pull.author, 'Fix the failing test'), 'IN_PROGRESS'),
);

/** Leaves alone what the viewer has yet to deal with. */
const merge = onPull(
  (pull, me) =>
    isGreen(pull) &&
    pull.reviewRequests.length === 0 &&
    [pull, ...pull.reviews].every(post => post.author !== me),
  (pull, writer) => pull.merge(writer.person()),
);

const commentAnywhere: Action = (github, writer) => {
  const item = writer.pick(github.items.filter(isOpen));
  const body =
    writer.below(4) === 0
      ? mention(writer, github.login)
      : remark(writer, item);
  item.comment(writer.person(), body);
};

const openPull: Action = (github, writer) => {
  const title = writer.title('pull');
  const pull = writer.pick(github.repos.filter(repo => repo.watched)).openPull({
    by: writer.person(),
    title,
    body: pullBody(title),
    labels: [writer.pick(['kind/bug', 'kind/feature', 'priority: low'])],
    reviewers: writer.below(4) === 0 ? [github.login] : [],
  });
  runChecks(pull, 'IN_PROGRESS');
};

const askMyTeam = onPull(
  (pull, me) =>
    pull.repo.fullName.startsWith('wayfare/') &&
    pull.author !== me &&
    !pull.author?.endsWith('[bot]') &&
    isGreen(pull) &&
    pull.reviewRequests.length + pull.reviews.length === 0,
  pull => pull.requestReview('wayfare/apps', pull.author),
);

/** These come first, once each: the items that were waiting move on. */
const OPENING = [
  markReady,
  pushRequestedChanges,
  giveLastApproval,
  causeConflict,
  dropFromQueue,
  autoMerge,
  askMyTeam,
];

const ROUND = [
  commentOnMine,
  finishChecks,
  commentAnywhere,
  merge,
  pushFix,
  finishChecks,
  openPull,
];

const PAUSE = 20_000;

/**
 * Makes something happen for every pause that has passed, one round at most.
 * It runs when the app asks, so a demo left alone does not pile up work.
 */
export function keepBusy(github: FakeGitHub, writer: Writer): void {
  let lastTime = github.now();
  const actions = [...OPENING];
  github.beforeRequest = () => {
    github.clearLog();
    const due = Math.floor((github.now() - lastTime) / PAUSE);
    lastTime += due * PAUSE;
    if (actions.length < ROUND.length) {
      actions.push(...ROUND);
    }
    actions
      .splice(0, Math.min(due, ROUND.length))
      .forEach(act => act(github, writer));
  };
}
