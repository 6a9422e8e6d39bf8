/** What is true on the server, read from the fake's own fields. `me` is a login and its teams. */

export const MENTIONS = {
  'Over to you, @Me.': 'me',
  'Ask @acme/Eng': 'acme/eng',
  '@third, see this': 'third',
  'One for @acme/web': 'acme/web',
};

export const kindOf = item => (item.type === 'Issue' ? 'issue' : 'pr');

export const isOpen = item => item.state === 'OPEN';

export const namesOf = ({ login, teams }) => [login, ...teams];

export const commentsOf = item =>
  item.replies.filter(({ body, hiddenAs }) => body !== '' && !hiddenAs);

export const repliesBy = (item, { login }) =>
  item.replies.filter(({ author }) => author === login);

export const lastEntry = (item, type, subject) =>
  item.events.findLast(
    one => one.type === `${type}Event` && one.subject === subject,
  );

export const mentions = (post, me) =>
  post.author !== me.login && namesOf(me).includes(MENTIONS[post.body]);

export const whoIsAsked = (item, me) =>
  namesOf(me).filter(
    name => item.author !== me.login && item.reviewRequests?.includes(name),
  );

const isMine = (item, { login }) =>
  item.author === login || item.assignees.includes(login);

/** The part of involvement that shows without reading any comment. */
export const namesMe = (item, me) =>
  isMine(item, me) || mentions(item, me) || whoIsAsked(item, me).length > 0;

/** The section that an open item's involvement gives. */
export function roleIn(item, me) {
  if (isMine(item, me)) return 'mine';
  if (repliesBy(item, me).length > 0) return 'participated';
  const called =
    namesMe(item, me) || commentsOf(item).some(post => mentions(post, me));
  return called ? 'mentioned' : 'others';
}

/** Each reviewer's last review that gave a verdict, even one that was dismissed. */
export const verdictsOf = ({ reviews = [] }) => [
  ...new Map(
    reviews
      .filter(({ state }) => state !== 'PENDING' && state !== 'COMMENTED')
      .map(review => [review.author, review]),
  ).values(),
];

/** My request for changes, if the head has moved since. */
export const outdatedReview = (item, { login }) =>
  verdictsOf(item).find(
    ({ author, state, commit }) =>
      author === login && state === 'CHANGES_REQUESTED' && commit !== item.head,
  );

export function ciOf(item) {
  const { runs = [], statuses = [] } = item.head ?? {};
  const newest = new Map(runs.map(run => [run.name, run]));
  const states = [...newest.values(), ...statuses].map(({ state }) => state);
  if (states.length === 0) return null;
  if (states.includes('FAILURE')) return 'failure';
  return states.every(state => state === 'SUCCESS') ? 'success' : 'pending';
}

export const hasConflict = item => item.mergeable === 'CONFLICTING';

export function isReadyToMerge(item, ci) {
  const states = verdictsOf(item).map(({ state }) => state);
  return (
    states.includes('APPROVED') &&
    !states.includes('CHANGES_REQUESTED') &&
    item.reviewRequests.length === 0 &&
    (ci ?? 'success') === 'success' &&
    !(hasConflict(item) || item.draft || item.enqueuedAt || item.autoMerge)
  );
}
