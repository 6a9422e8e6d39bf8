/** What is true on the server, read from the fake's own fields. Nothing here comes from the app. */
import { nodeId } from '../../../tools/fake-github/world/ids';

export const MENTION = 'Over to you, @Me.';

const isMine = ({ author }) => author === 'me';

export const kindOf = item => (item.type === 'Issue' ? 'issue' : 'pr');

export const isOpen = item => item.state === 'OPEN';

export const commentsOf = item =>
  item.replies.filter(reply => !isMine(reply) && reply.body !== '');

export const isMention = post => !isMine(post) && post.body === MENTION;

/** The section that an open item's involvement gives. */
export function roleIn(item) {
  if (isMine(item) || item.assignees.includes('me')) return 'mine';
  if (item.replies.some(isMine)) return 'participated';
  const called =
    [item, ...item.replies].some(isMention) ||
    item.reviewRequests?.includes('me');
  return called ? 'mentioned' : 'others';
}

export const involvesMe = item => roleIn(item) !== 'others';

/** Whether a comment follows my last. Within one second, GitHub does not tell the order of comments and reviews. */
export function followsMine(item, comment) {
  const gaps = item.replies
    .filter(isMine)
    .map(mine => comment.publishedAt - mine.publishedAt);
  if (gaps.some(gap => gap < 0)) return false;
  return gaps.includes(0) ? undefined : true;
}

export function ciOf(item) {
  const { runs = [], statuses = [] } = item.head ?? {};
  const newest = new Map(runs.map(run => [run.name, run]));
  const states = [...newest.values(), ...statuses].map(({ state }) => state);
  if (states.length === 0) return null;
  if (states.includes('FAILURE')) return 'failure';
  return states.every(state => state === 'SUCCESS') ? 'success' : 'pending';
}

const STATE_EVENTS = {
  OPEN: ['reopen', 'ReopenedEvent'],
  CLOSED: ['close', 'ClosedEvent'],
  MERGED: ['merge', 'MergedEvent'],
};

/** All that others did to an item and that still holds, CI aside. */
export function newsOf(item) {
  const written = (event, post) =>
    [event, ...(isMention(post) ? ['mention'] : [])].map(name => ({
      event: name,
      id: post.id,
    }));
  const latest = (event, type) => {
    const last = item.events.findLast(other => other.type === type);
    return last && last.actor !== 'me'
      ? [{ event, id: nodeId('E', last.serial) }]
      : [];
  };
  return [
    ...(isMine(item) ? [] : written('newItem', item)),
    ...commentsOf(item).flatMap(comment => written('comment', comment)),
    ...latest(...STATE_EVENTS[item.state]).map(change => ({
      ...change,
      ifInvolved: true,
    })),
    ...(item.assignees.includes('me')
      ? latest('assignment', 'AssignedEvent')
      : []),
    ...(item.reviewRequests?.includes('me')
      ? latest('reviewRequest', 'ReviewRequestedEvent')
      : []),
  ].map(news => ({ ...news, key: `${news.event} ${news.id}` }));
}
