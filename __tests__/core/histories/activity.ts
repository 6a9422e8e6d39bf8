/** What happens without the app. Each step gets the scene, an item and a number to choose by. */
import { DAY, HOUR, MINUTE } from '../../support/harness';
import { hasConflict, isOpen, MENTIONS } from './facts';

/** `stride` lets one number make several choices that do not go together. */
export const pick = (list, n, stride = 1) =>
  list[Math.floor(n / stride) % list.length];

const CALLS = Object.keys(MENTIONS);
const TEXTS = ['Text', CALLS[0], 'Text', 'Ask @meg, not `@me`', 'Text'];
const PEOPLE = ['other', 'third', 'me'];
const REVIEWERS = ['me', 'acme/core', 'third', 'acme/eng', 'acme/web'];
const VERDICTS = ['APPROVED', 'CHANGES_REQUESTED', 'APPROVED', 'PENDING'];
const WAITS = [1000, MINUTE, 3 * MINUTE, 10 * MINUTE, 2 * HOUR, 3 * DAY];

export function openItem(repo, n) {
  const options = { by: pick(PEOPLE, n), body: pick(TEXTS, n) };
  return n % 2 ? repo.openPull(options) : repo.openIssue(options);
}

/** Takes the nearest open pull request where the step was given another item. */
const onPull = act => (scene, item, n) => {
  const pulls = item.world.items.filter(one => one.head && isOpen(one));
  const pull = pulls.includes(item) ? item : pick(pulls, n);
  if (pull) act(pull, n, scene);
};

/** The app may miss this change until its daily look, or until the item's update time passes `time`. */
const noteStale = ({ models }, item, time) =>
  models
    .filter(({ github }) => github === item.world)
    .map(model => model.copy(item))
    .forEach(copy => (copy.staleAt = Math.max(copy.staleAt ?? 0, time)));

const onComment = act => (scene, item, n) => {
  const comments = item.replies.filter(one => one.type !== 'PullRequestReview');
  if (comments.length === 0) return;
  act(pick(comments, n));
  noteStale(scene, item, item.updatedAt);
};

export const ACTIVITY = {
  comment: (_, item, n) => item.comment(pick(PEOPLE, n), pick(TEXTS, n)),
  mention: (_, item, n) => item.comment('other', pick([CALLS[0], ...CALLS], n)),
  botComment: (_, item, n) =>
    item.comment('ci[bot]', pick(['Text', ...CALLS], n)),
  /** A text gains a mention at most once. */
  edit(_, item, n) {
    const post = pick([item, ...item.replies], n);
    if (post.body === '') return;
    if (post.body === 'Text') post.mentionedAt = item.world.time();
    const body = post.body === 'Text' ? pick(CALLS, n, 7) : post.body;
    post.edit(pick([body, body, 'Better text'], n, 5));
  },
  deleteComment: onComment(comment => comment.delete()),
  hideComment: onComment(comment => comment.hide()),
  open: (_, item, n) => openItem(item.repo, n),
  deleteItem: (_, item) => item.world.items.length > 1 && item.delete(),
  transfer(_, item, n) {
    const target = pick(item.world.repos, n);
    // The fake leaves out when a text was edited.
    const isPlain = [item, ...item.replies].every(post => !post.lastEditedAt);
    if (target !== item.repo && isOpen(item) && isPlain)
      item.transfer?.(target, pick(PEOPLE, n));
  },
  label: (_, item) => item.label('bug'),
  closeOrReopen: (_, item, n) =>
    item[isOpen(item) ? 'close' : 'reopen'](pick(PEOPLE, n)),
  assign: (_, item, n) =>
    item[item.assignees.length ? 'unassign' : 'assign']('me', pick(PEOPLE, n)),
  /** More than may sound at once, and now and then more than a page. */
  flood({ h }, { world, repo }, n) {
    for (let count = world.items.length; count < (n % 8 ? 10 : 48); count++)
      openItem(repo, count);
    for (const item of world.items) {
      // No search can page through more hits in one second than its cap.
      if (world.searchCap < world.items.length) h.clock.advance(1000);
      item.comment('third', 'Text');
    }
  },

  merge: onPull((pull, n) => pull.merge(pick(PEOPLE, n))),
  review: onPull((pull, n) => {
    const by = pick(PEOPLE, n);
    pull.review(by, by === pull.author ? 'COMMENTED' : pick(VERDICTS, n, 4), {
      body: pick(['', 'Text'], n),
      inline: TEXTS.slice(0, n % 4),
    });
  }),
  submitReview: onPull(({ reviews }) =>
    reviews.find(({ state }) => state === 'PENDING')?.submit(),
  ),
  dismissReview: onPull(({ reviews }) =>
    reviews.findLast(({ state }) => /APPROVED|CHANGES/.test(state))?.dismiss(),
  ),
  requestReview: onPull((pull, n) => {
    const name = pick(REVIEWERS, n % 7);
    const asked = pull.reviewRequests.includes(name);
    if (name !== pull.author)
      pull[asked ? 'removeReviewRequest' : 'requestReview'](name, pull.author);
  }),
  draft: onPull(pull => pull.setDraft(!pull.draft)),
  push: onPull(pull => pull.push()),
  conflict: onPull(pull =>
    hasConflict(pull) ? pull.push().conflict(false) : pull.conflict(),
  ),
  queue: onPull(pull => pull[pull.enqueuedAt ? 'dequeue' : 'enqueue']()),
  autoMerge: onPull(pull =>
    pull[pull.autoMerge ? 'disableAutoMerge' : 'enableAutoMerge'](),
  ),
  ci: onPull((pull, n, { h }) => {
    h.clock.advance(1000);
    if (n % 7 === 0) pull.push();
    const state = pick(['FAILURE', 'SUCCESS', 'PENDING'], n);
    pull[n % 4 ? 'check' : 'status'](n % 5 ? 'build' : 'lint', state);
  }),

  joinOrLeaveTeam(_, { world }) {
    const team = world.teams.find(({ name }) => name === 'acme/web');
    team.members = team.members.includes('me') ? ['third'] : ['third', 'me'];
  },
  refuseSearch: (_, { world }) => (world.searchRefused = !world.searchRefused),
  singleSignOn(scene, { repo }) {
    if (repo.watched) return;
    repo.ssoHidden = !repo.ssoHidden;
    repo.items.forEach(item => noteStale(scene, item, Infinity));
  },

  wait: ({ h }, _, n) => h.clock.advance(pick(WAITS, n)),
  skew({ h }, _, n) {
    h.clock.skew = ((n % 13) - 6) * HOUR;
    h.clock.advance(1000);
  },
  dismiss: ({ h }) => h.notifier.tray.clear(),
};
