import {
  hasConflict,
  isOpen,
  isReadyToMerge,
  outdatedReview,
  verdictsOf,
  whoIsAsked,
} from './facts';
import { all, any, not } from './maybe';

export const isBot = login => login?.endsWith('[bot]') === true;

/** The manual's table of turns: each reason, whether it holds, and the events that give it. */
export function reasonsOf(model, item) {
  if (!isOpen(item)) return [];
  const me = model.me();
  const wroteIt = item.author === me.login;
  const ci = model.ci(item);
  const { syncReviews, syncComments } = model.settings;
  const of = wanted => model.events(item).filter(({ type }) => type === wanted);
  const awaits = event => all(model.concerns(event), not(event.answered));
  const calls = of('mention').filter(
    event => !isBot(event.actor) && awaits(event) !== false,
  );
  const objects = ({ state, author }) =>
    state === 'CHANGES_REQUESTED' && !item.reviewRequests.includes(author);
  return [
    [
      'review',
      !item.draft && whoIsAsked(item, me).length > 0,
      of('reviewRequest'),
    ],
    ['commits', syncReviews && !!outdatedReview(item, me), of('newCommits')],
    ['mention', syncComments ? any(...calls.map(awaits)) : undefined, calls],
    ['assigned', any(...of('assignment').map(awaits)), of('assignment')],
    [
      'changes',
      syncReviews && wroteIt && verdictsOf(item).some(objects),
      of('changesRequested'),
    ],
    ['ci', wroteIt && ci === 'failure', of('status')],
    ['conflict', wroteIt && hasConflict(item), of('conflict')],
    [
      'merge',
      syncReviews && wroteIt && isReadyToMerge(item, ci),
      of('readyToMerge'),
    ],
  ].map(([turn, holds, events]) => ({ turn, holds, events }));
}

function waitOf(model, item) {
  const { login, settings } = model;
  const wroteIt = item.author === login;
  const reviewed =
    settings.syncReviews &&
    item.reviews?.some(one => one.author === login && one.submittedAt);
  if (!wroteIt && !reviewed && !item.assignees.includes(login)) return null;
  if (item.enqueuedAt) return 'queue';
  if (!wroteIt) return 'author';
  if (!item.head) return 'replies';
  if (item.reviewRequests.length > 0) return 'reviewers';
  if (model.ci(item) === 'pending') return 'ci';
  return item.autoMerge ? 'queue' : 'reviewers';
}

export function turnOf(model, item) {
  if (!isOpen(item) || !model.isActive(item))
    return { turn: null, waiting: null };
  const reason = reasonsOf(model, item).find(({ holds }) => holds !== false);
  if (!reason) return { turn: null, waiting: waitOf(model, item) };
  if (!reason.holds) return {};
  if (!model.mark(item).done) return { turn: reason.turn, waiting: null };
  const wroteIt = item.author === model.login;
  return { turn: null, waiting: wroteIt ? waitOf(model, item) : null };
}
