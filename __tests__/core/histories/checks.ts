import assert from 'node:assert/strict';
import { eventsIn, keyOf } from './alertModel';
import { ciOf, commentsOf, isOpen } from './facts';

/** Compares as JSON, which reads well in a failure and works across Jest's realms. */
export const same = (actual, expected, what) =>
  assert.deepEqual(
    ...[actual, expected].map(value =>
      JSON.parse(JSON.stringify({ [what]: value })),
    ),
  );

/** After any clean sync: each comment that is unread is the model's. Where the model could not know, it learns. */
export async function checkUnread({ h, model }) {
  for (const item of h.github.items) {
    const listed = h.item(item);
    const thread = listed && (await h.tracker.items.conversation(listed.key));
    if (!thread) continue;
    const comments = commentsOf(item);
    for (const comment of comments)
      model.comment(comment).unread ??= thread.unreadIds.has(comment.id);
    const ids = list => list.map(({ id }) => id);
    same(
      ids(comments).filter(id => thread.unreadIds.has(id)),
      ids(model.unread(item)),
      `unread on ${item.ref}`,
    );
  }
}

/** After a clean sync and reconcile: the lists, the badge and every choice. */
export function checkLists({ h, model }) {
  const items = h.github.items.filter(item => model.isListed(item));
  const expected = items.map(item => [
    item.id,
    {
      ref: item.ref,
      section: model.section(item),
      unreadCount: model.unreadCount(item),
      muted: model.mark(item).muted,
      snoozedUntil: model.isSnoozed(item) ? model.mark(item).until : null,
      ci: isOpen(item) && ciOf(item),
    },
  ]);
  const actual = h.items().map(({ repo, row, ci, ...item }) => [
    row.id,
    {
      ref: `${repo.fullName}#${row.number}`,
      section: item.section,
      unreadCount: item.unreadCount,
      muted: item.muted,
      snoozedUntil: item.snoozedUntil,
      ci: row.state === 'open' && ci,
    },
  ]);
  same(Object.fromEntries(actual), Object.fromEntries(expected), 'items');

  const counted = items.filter(
    item => !model.mark(item).muted && !model.isSnoozed(item),
  );
  const badge = counted.reduce((sum, item) => sum + model.unreadCount(item), 0);
  same([h.badge(), h.notifier.badge], [badge, badge], 'badge');

  const stale = [...h.notifier.tray.values()]
    .flatMap(post => post.news ?? (post.item ? [post] : []))
    .filter(({ item }) => !counted.some(({ id }) => id === item.row.id));
  same(stale.flatMap(eventsIn), [], 'notifications that should be withdrawn');

  for (const repo of h.github.repos) {
    const [pr, issue] = ['pr', 'issue'].map(
      kind => model.feed(repo, kind).visibility,
    );
    same(h.repo(repo.fullName).visibility, { pr, issue }, repo.fullName);
  }
  same(h.tracker.snapshot().repoProblems, [], 'problems');
  same([...h.secrets.values.values()], [h.github.token], 'tokens');
}

/** At any time: nothing was told that should not be, and no sound came without something new. */
export function checkPosts({ h, alerts }) {
  const told = new Map();
  for (const post of h.notifier.posts) {
    const before = told.size;
    for (const event of eventsIn(post)) {
      const instance = event.event === 'status' ? event.at : '';
      told.set(`${keyOf(event)} ${instance}`, keyOf(event));
    }
    if (post.audible && post.kind !== 'token' && told.size === before)
      same(eventsIn(post).map(keyOf), [], `heard twice in ${post.kind}`);
  }
  const turns = alerts.turns
    .filter(({ silent }) => !silent)
    .map(({ result }) => `status ${result}`);
  const wrong = [...told.values()].filter(key =>
    turns.includes(key)
      ? !turns.splice(turns.indexOf(key), 1)
      : (alerts.fates.get(key) ?? 'barred') === 'barred',
  );
  same(wrong, [], 'alerts that should not have come');
}
