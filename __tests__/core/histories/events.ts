/**
 * What has happened to an item and still holds. An item has one event of each `name` at a time, and `key`
 * also tells it from earlier ones of that name. `option` is the sync option that it needs.
 */
import {
  ciOf,
  commentsOf,
  hasConflict,
  isOpen,
  isReadyToMerge,
  lastEntry,
  MENTIONS,
  mentions,
  outdatedReview,
  repliesBy,
  verdictsOf,
  whoIsAsked,
} from './facts';
import { either } from './maybe';

const VERDICTS = {
  APPROVED: 'approval',
  CHANGES_REQUESTED: 'changesRequested',
};
const WRITTEN = ['newItem', 'comment', 'mention', ...Object.values(VERDICTS)];
export const POLLED = ['status', 'conflict', 'readyToMerge'];

/** Takes the app's events too. */
export const nameOf = ({ type, id, team, ci }) =>
  [type, WRITTEN.includes(type) && id.split(' ')[0], team, ci]
    .filter(Boolean)
    .join(' ');

const teamOf = name => (name.includes('/') ? name : undefined);

/** Within one second, GitHub tells only the order within one list. */
function isAnswered(item, me, at, post) {
  const follows = mine =>
    post === item ||
    (mine.type === post.type &&
      mine.thread === post.thread &&
      mine.serial > post.serial);
  return repliesBy(item, me).some(
    mine =>
      mine.publishedAt > at ||
      (mine.publishedAt === at && post?.publishedAt === at && follows(mine)),
  );
}

function written(item, me) {
  const event = (type, post, at = post.publishedAt) => ({
    type,
    id: post.id,
    at,
    actor: post.author,
    answered: isAnswered(item, me, at, post),
    option: post === item ? undefined : 'syncComments',
  });
  // GitHub dates only the last edit, and does not say what it changed.
  const mention = post => ({
    ...event('mention', post, post.mentionedAt),
    team: teamOf(MENTIONS[post.body]),
    ...(post.lastEditedAt && {
      times: [post.publishedAt, post.lastEditedAt],
      editedIn: nameOf(event(post === item ? 'newItem' : 'comment', post)),
      answeredEither: either(
        isAnswered(item, me, post.publishedAt, post),
        isAnswered(item, me, post.lastEditedAt, post),
      ),
    }),
  });
  return [
    event('newItem', item),
    ...commentsOf(item).map(post => event('comment', post)),
    ...[item, ...commentsOf(item)]
      .filter(post => mentions(post, me))
      .map(mention),
    ...verdictsOf(item)
      .filter(({ state }) => state in VERDICTS)
      .map(one => ({
        ...event(VERDICTS[one.state], one),
        option: 'syncReviews',
      })),
  ];
}

function fromTimeline(item, me) {
  const last = (type, subject) => lastEntry(item, type, subject);
  const event = (type, entry, more) =>
    entry && {
      type,
      instance: entry.serial,
      at: entry.createdAt,
      actor: entry.actor,
      answered: isAnswered(item, me, entry.createdAt),
      inTimeline: true,
      ...more,
    };
  const ending = { instance: item.closedAt };
  const ready = last('ReadyForReview');
  const request = name => {
    const entry = last('ReviewRequested', name);
    const from = ready?.serial > entry.serial ? ready : entry;
    const more = { actor: entry.actor, team: teamOf(name) };
    return event('reviewRequest', from, more);
  };
  return [
    item.assignees.includes(me.login) &&
      event('assignment', last('Assigned', me.login)),
    event('moved', last('Transferred')),
    item.state === 'MERGED' && event('merge', last('Merged'), ending),
    item.state === 'CLOSED' && event('close', last('Closed'), ending),
    ...(isOpen(item)
      ? [
          event('reopen', last('Reopened')),
          !item.draft && event('ready', ready),
          !item.enqueuedAt && event('dequeued', last('RemovedFromMergeQueue')),
          ...(item.draft ? [] : whoIsAsked(item, me).map(request)),
        ]
      : []),
  ];
}

/** GitHub does not date these. */
function undated(item, me, { syncStatuses }) {
  if (!isOpen(item)) return [];
  const ci = ciOf(item);
  const wroteIt = item.author === me.login;
  const review = outdatedReview(item, me);
  return [
    review && {
      type: 'newCommits',
      instance: review.id,
      actor: item.author,
      option: 'syncReviews',
    },
    (ci === 'failure' || ci === 'success') && {
      untested: ci === 'success' && hasConflict(item),
      type: 'status',
      ci,
      instance: item.head.serial,
      option: 'syncStatuses',
    },
    wroteIt && hasConflict(item) && { type: 'conflict' },
    wroteIt &&
      isReadyToMerge(item, syncStatuses ? ci : null) && {
        type: 'readyToMerge',
        option: 'syncReviews',
      },
  ];
}

export const eventsOf = (item, me, settings) =>
  [written, fromTimeline, undated]
    .flatMap(list => list(item, me, settings))
    .filter(Boolean)
    .map(event => {
      const name = nameOf(event);
      return { ...event, name, key: [name, event.instance].join(' ').trim() };
    });
