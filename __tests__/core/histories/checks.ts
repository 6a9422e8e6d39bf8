import assert from 'node:assert/strict';
import { nameOf } from './events';
import { isOpen } from './facts';
import { all } from './maybe';
import { turnOf } from './turns';

/** Compares as JSON, which reads well in a failure and works across Jest's realms. */
export function same(actual, expected, what) {
  const texts = [actual, expected].map(value =>
    JSON.stringify({ [what]: value }),
  );
  if (texts[0] !== texts[1])
    assert.deepEqual(...texts.map(text => JSON.parse(text)));
}

export const newsIn = post =>
  post.item ? [post] : [...(post.news ?? []), ...(post.earlier ?? [])];

/** Where a choice may have gone either way, the model takes the app's answer, which must hold from then on. */
export function learnMarks(h, model) {
  for (const [item, mark] of model.marks) {
    const listed = h.item(item, model);
    if (!listed) continue;
    for (const field of ['muted', 'starred', 'done'])
      mark[field] ??= listed[field];
    if (mark.until === undefined && listed.snoozedUntil)
      mark.until = listed.snoozedUntil;
  }
}

function checkItem(model, item, listed, { background }) {
  const unread = listed.unread.map(nameOf);
  const events = model.events(item);
  for (const event of events) {
    if (model.isUnread({ ...event, unread: true }))
      event.unread ??= unread.includes(event.name);
  }
  // On others' items no dot shows, so the timeline that names me as the actor may go unread.
  const mayLackActor = ({ inTimeline, actor }) =>
    inTimeline && actor === model.login && !model.involves(item);
  const free = events.filter(
    event => model.isUnread(event) === undefined || mayLackActor(event),
  );
  const comments = events.filter(
    event => event.type === 'comment' && model.isUnread(event),
  );
  const { muted, starred, done, flagged } = model.mark(item);
  const polled = isOpen(item) && (!background || model.involves(item));
  const matters = name =>
    !free.some(event => event.name === name) &&
    (model.settings.syncComments || !name.startsWith('mention')) &&
    (model.involves(item) || !name.startsWith('status')) &&
    name !== 'status success';
  const expected = {
    unread: events
      .filter(model.isUnread)
      .map(({ name }) => name)
      .filter(matters)
      .sort(),
    unreadCount:
      comments.length || (flagged === undefined ? undefined : Number(flagged)),
    section:
      model.snoozedUntil(item) === undefined ? undefined : model.section(item),
    unseen: model.isUnseen(item),
    snoozedUntil: model.snoozedUntil(item),
    ci: polled ? model.ci(item) : undefined,
    ...{ muted, starred, done },
    ...(model.isActive(item) !== undefined && turnOf(model, item)),
  };
  const actual = {
    ...listed,
    unread: unread.filter(matters).sort(),
    waiting: listed.waiting?.on ?? null,
  };
  for (const [field, value] of Object.entries(expected)) {
    if (value !== undefined)
      same(actual[field], value, `${field} of ${item.ref} for ${model.login}`);
  }
}

/** After a whole sync. Only a daily one is sure to have dropped what is deleted or has expired. */
export function checkLists(h, model, sync) {
  const { items } = model.github;
  for (const item of items) {
    const listed = h.item(item, model);
    const { current } = model.copy(item);
    const kept =
      model.isKept(item) || (sync.daily ? model.isKept(item) : undefined);
    const expected = all(model.isListed(item), kept);
    const certain =
      current || (sync.daily && !expected && !item.repo.ssoHidden);
    if (certain && expected !== undefined)
      same(Boolean(listed), expected, `${item.ref} listed for ${model.login}`);
    if (current && listed) checkItem(model, item, listed, sync);
  }
  if (!sync.daily || model.github.repos.some(repo => repo.ssoHidden)) return;
  const deleted = [...model.copies.keys()].filter(
    item => !items.includes(item) && h.item(item, model),
  );
  same(
    deleted.map(({ ref }) => ref),
    [],
    'deleted items',
  );
  const { repositories, repoProblems } = h.tracker.snapshot();
  for (const { serverId, fullName, visibility } of repositories) {
    if (serverId !== model.id) continue;
    const [pr, issue] = ['pr', 'issue'].map(
      kind => model.feed(model.github.findRepo(fullName), kind).visibility,
    );
    same(visibility, { pr, issue }, fullName);
  }
  same(
    repoProblems.filter(({ repo }) => repo.serverId === model.id),
    [],
    'problems',
  );
}

/** The badge and the tray follow from the rows, which the model vouches for. */
export function checkTotals({ h, models }) {
  const active = h.items().filter(one => !one.muted && !one.snoozedUntil);
  const counted = new Set(
    active.flatMap(({ server, row, unread, unreadCount }) => {
      const comments = unread.filter(({ type }) => type === 'comment');
      return [...comments, row]
        .slice(0, unreadCount)
        .map(({ id }) => `${server.apiBase} ${id}`);
    }),
  );
  same([h.badge(), h.notifier.badge], [counted.size, counted.size], 'badge');

  const stale = [...h.notifier.tray.values()]
    .flatMap(newsIn)
    .flatMap(({ item, events }) => {
      const model = models.find(({ id }) => id === item.server.id);
      if (model.github.repos.some(repo => repo.ssoHidden)) return [];
      const { unread = [] } = active.find(({ key }) => key === item.key) ?? {};
      return events.filter(({ id }) => !unread.some(one => one.id === id));
    });
  same(stale, [], 'alerts that should be withdrawn');
  same(
    [...h.secrets.values.values()].sort(),
    models.map(({ token }) => token).sort(),
    'tokens',
  );
}
