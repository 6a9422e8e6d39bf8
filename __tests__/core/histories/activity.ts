/** What happens without the app. Each step gets the scene, an item and a number to choose by. */
import { DAY, HOUR, MINUTE } from '../../support/harness';
import { isOpen, MENTION } from './facts';

/** `stride` lets one number make several choices that do not go together. */
export const pick = (list, n, stride = 1) =>
  list[Math.floor(n / stride) % list.length];

const TEXTS = ['Text', MENTION, 'Text', 'Ask @meg, not `@me`', 'Text'];
const PEOPLE = ['other', 'third', 'me'];
const WAITS = [1000, MINUTE, 3 * MINUTE, 10 * MINUTE, 2 * HOUR, 3 * DAY];

export function openItem(repo, n) {
  const options = { by: pick(PEOPLE, n), body: pick(TEXTS, n) };
  return n % 2 ? repo.openPull(options) : repo.openIssue(options);
}

/** Takes the nearest pull request where the step was given an issue. */
const onPull = act => (scene, item, n) => {
  const pulls = scene.h.github.items.filter(({ head }) => head);
  const pull = item.head ? item : pick(pulls, n);
  if (pull) act(pull, n, scene);
};

export const ACTIVITY = {
  comment: (_, item, n) => item.comment(pick(PEOPLE, n), pick(TEXTS, n)),
  mention: (_, item) => item.comment('other', MENTION),
  edit: (_, item, n) => {
    const reply = pick(item.replies, n);
    if (reply?.body === 'Text') reply.edit('Better text');
  },
  deleteComment: (_, item, n) => pick(item.replies, n)?.delete(),
  open: (_, item, n) => openItem(item.repo, n),
  deleteItem: ({ h }, item) => h.github.items.length > 1 && item.delete(),
  closeOrReopen: (_, item, n) =>
    item[isOpen(item) ? 'close' : 'reopen'](pick(PEOPLE, n)),
  assign: (_, item, n) =>
    item[item.assignees.length ? 'unassign' : 'assign']('me', pick(PEOPLE, n)),
  /** More than may sound at once, and now and then more than a page. */
  flood({ h }, item, n) {
    for (let count = h.github.items.length; count < (n % 8 ? 10 : 48); count++)
      openItem(item.repo, count);
    h.github.items.forEach(each => each.comment('third', 'Text'));
  },

  merge: onPull((pull, n) => pull.merge(pick(PEOPLE, n))),
  review: onPull((pull, n) =>
    pull.review(pick(PEOPLE, n), pick(['APPROVED', 'PENDING'], n, 4), {
      body: pick(['', 'Text'], n),
      inline: TEXTS.slice(0, n % 4),
    }),
  ),
  submitReview: onPull(({ reviews }) =>
    reviews.find(({ state }) => state === 'PENDING')?.submit(),
  ),
  requestReview: onPull((pull, n) =>
    pull[n % 4 ? 'requestReview' : 'removeReviewRequest']('me'),
  ),
  ci: onPull((pull, n, { h }) => {
    h.clock.advance(1000);
    if (n % 7 === 0) pull.push();
    const state = pick(['FAILURE', 'SUCCESS', 'PENDING'], n);
    pull[n % 4 ? 'check' : 'status'](n % 5 ? 'build' : 'lint', state);
  }),

  wait: ({ h }, _, n) => h.clock.advance(pick(WAITS, n)),
  skew({ h }, _, n) {
    h.clock.skew = ((n % 13) - 6) * HOUR;
    h.clock.advance(1000);
  },
  dismiss: ({ h }) => h.notifier.tray.clear(),
};
