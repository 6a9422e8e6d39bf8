/** Which alerts must come, and which must not. An event is `due` if it must be told, and undefined if it may be. */
import { newsIn, same } from './checks';
import { nameOf, POLLED } from './events';
import { commentsOf, mentions, roleIn, verdictsOf, whoIsAsked } from './facts';
import { all, any, perhaps } from './maybe';
import { isBot } from './turns';

const isBotTalk = ({ type, actor, team }) =>
  isBot(actor) && (type === 'comment' || (type === 'mention' && !!team));

/** What "Involving me" lets through. */
function isAboutMe(model, item, { type, actor }) {
  const { login } = model;
  const role = roleIn(item, { login, teams: [] });
  if (type === 'mention') return true;
  if (/status|approval|changesRequested|dequeued/.test(type))
    return role === 'mine';
  const approved = verdictsOf(item).some(
    ({ author, state }) => author === login && state === 'APPROVED',
  );
  const isAside =
    type === 'comment' &&
    actor !== item.author &&
    whoIsAsked(item, model.me()).length === 0 &&
    !commentsOf(item).some(({ author }) => author === login);
  if (
    role !== 'mine' &&
    approved &&
    model.settings.syncReviews &&
    (type === 'merge' || isAside)
  )
    return false;
  const alone = { login, teams: [] };
  const talksToMe =
    role === 'participated' ||
    commentsOf(item).some(post => mentions(post, alone));
  return any(
    role === 'mine' || mentions(item, alone),
    !item.draft && whoIsAsked(item, model.me()).length > 0,
    model.settings.syncComments ? talksToMe : undefined,
  );
}

/** Whether the user's rules let an event sound. */
function isLoud(model, item, event) {
  const { type } = event;
  const { alertNewItem, alertComment } = model.settings;
  const reach = {
    newItem: alertNewItem,
    moved: alertNewItem,
    comment: alertComment,
  }[type];

  return all(
    model.isActive(item),
    // The other account's copy may come a moment later.
    model.isListed(item) || perhaps(model.isVisible(item)),
    model.isKept(item) || undefined,
    model.isUnread(event),
    any(reach === 'all', isAboutMe(model, item, event)),
    !isBotTalk(event),
  );
}

/** The app may have come upon these events at any time until a whole sync, and judged them by the rules as they are now. */
export function applyRules(model) {
  for (const item of model.github.items) {
    for (const event of model.events(item)) {
      if (event.due && !isLoud(model, item, event)) event.due = undefined;
    }
  }
}

/** Notes that an event was told. False if it had been before. */
function tell(model, item, event) {
  const copy = model.copy(item);
  const name = nameOf(event);
  const toldAs = POLLED.includes(event.type) ? event.at : event.id;
  const events = [...copy.lapsed, ...model.events(item)].filter(
    one => one.name === name,
  );
  const told = events.findLast(one => one.toldAs === toldAs);
  if (told) return told !== events.at(-1) && !POLLED.includes(event.type);
  const match = events.findLast(
    one => !one.toldAs && (one.due !== false || one.toldEarlier),
  );
  if (!match)
    same(`${item.ref} ${name}`, null, `a wrong alert for ${model.login}`);
  match.toldAs = toldAs;
  return !(match.toldEarlier && match.id);
}

/** Nothing was told since the last call that should not be, and no sound came without something new. */
export function checkPosts(scene) {
  for (const post of scene.h.notifier.posts.splice(0)) {
    const told = newsIn(post).flatMap(({ item: { server, row }, events }) => {
      const model = scene.models.find(({ id }) => id === server.id);
      const item = [...model.copies.keys()].find(({ id }) => id === row.id);
      return events.map(event => tell(model, item, event));
    });
    if (post.audible && post.kind !== 'token' && !told.includes(true))
      same(
        newsIn(post).flatMap(({ events }) => events),
        [],
        'heard twice',
      );
  }
}

/** Before the posts of a whole sync are checked: what it alone brought and the rules hold back must be silent. */
export function holdBack(model, earlier) {
  for (const item of model.github.items) {
    for (const event of model.events(item)) {
      const loud = isLoud(model, item, event);
      if (!earlier.has(event) && model.copy(item).current)
        event.due = all(event.due, loud);
      else if (!loud) event.due = perhaps(event.due);
    }
  }
}

/** After a whole sync, all that was due has been told, and the rest never will be. */
export function checkNoneMissing(model) {
  for (const item of model.github.items) {
    const arrived = model.events(item).filter(event => event.arrived);
    const missing = arrived.filter(
      one => one.due && !one.toldAs && !one.toldEarlier,
    );
    same(
      missing.map(({ key }) => key),
      [],
      `alerts missing on ${item.ref} for ${model.login}`,
    );
    arrived.forEach(event => (event.due = event.cut ? event.due : false));
  }
}
