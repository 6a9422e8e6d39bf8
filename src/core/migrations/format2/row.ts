import { sortBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { ItemAction, Fetched } from '../../github/toItem';
import { present } from '../../model/collections';
import type { Comment } from '../../model/conversation';
import { eventId, type ActionType, type ItemEvent } from '../../model/event';
import { flag, type Row } from '../../model/item';
import type { Me } from '../../model/me';
import { withoutPart, withPart } from '../../model/scope';
import { PRIORITY } from '../../store/queue';
import type { Texts } from '../../store/texts';
import { toRow } from '../../sync/compare/toRow';
import { changesIn, toEvent } from './changes';
import type { OldChange, OldItem, OldRow } from './format1';

/** Whatever text is stored is used, whichever options it was fetched with. */
const ALL_TEXT = withPart(
  withPart(withPart(0, 'basics'), 'comments'),
  'reviews',
);

const ADDRESSED: ActionType[] = ['assignment', 'reviewRequest'];
const ACTIONS: ActionType[] = [...ADDRESSED, 'merge', 'close', 'reopen'];

/** The alerts are all that is left of an item's timeline. */
const actionsIn = (changes: OldChange[], { login }: Me) =>
  sortBy(changes, ['at']).flatMap(
    ({ id, event, at, actor, bot }): ItemAction[] => {
      const type = ACTIONS.find(one => one === event);
      const target = type && ADDRESSED.includes(type) ? login : undefined;
      return type && actor
        ? [{ id, type, at, author: actor, bot, target }]
        : [];
    },
  );

/** What a fetch would have found when the row was stored. */
function asFetched(
  old: OldRow,
  texts: Texts | undefined,
  changes: OldChange[],
  me: Me,
): Fetched {
  const unread = (old.unread ?? []).map((stub): Comment => ({
    ...stub,
    type: 'comment',
    body: '',
    webUrl: '',
  }));
  const actions = actionsIn(changes, me);
  const ending = { open: null, closed: 'close', merged: 'merge' }[old.state];
  return {
    repo: { id: '', fullName: '' },
    row: {
      ...omit(old, ['mine', 'mentioned', 'awaitsReply', 'unread']),
      closedAt: actions.findLast(({ type }) => type === ending)?.at,
      pull: old.pull && {
        ...omit(old.pull, ['reviewRequested', 'changesRequested']),
        requested: old.pull.reviewRequested && [me.login],
      },
    },
    labels: {},
    description: texts?.description ?? { body: '', reactions: [], links: [] },
    comments: uniqBy([...(texts?.comments ?? []), ...unread], ({ id }) => id),
    participants: old.participated ? [me.login] : [],
    actions,
    teamIds: [],
  };
}

function statusEvent({ state, pull }: OldRow) {
  const { commit: id = '', turnedAt: at, state: ci } = pull?.ci ?? {};
  return state === 'open' && at && ci
    ? toEvent({ id, event: 'status', at, actor: null, ci })
    : undefined;
}

/** Keeps an item in its section until its next fetch, if the text that mentions the user is not stored. */
const unlocatedMention = (old: OldRow): ItemEvent => ({
  id: eventId(old.id, 'mention', 'unlocated'),
  type: 'mention',
  at: old.createdAt,
  answered: flag(!old.awaitsReply),
});

/** The sync's own rules find the events, so that the next fetch knows them by their ids. */
export function convertRow(
  old: OldRow,
  texts: Texts | undefined,
  changes: OldChange[],
  me: Me,
): Row {
  const { id, number, kind } = old;
  const entry = { id, number, kind, priority: PRIORITY.housekeeping };
  const fetched = asFetched(old, texts, changes, me);
  const row = toRow(fetched, undefined, entry, me, ALL_TEXT);
  const scope = withoutPart(old.scope, 'basics');
  const isLocated = row.events.some(({ type }) => type === 'mention');
  return {
    ...row,
    commentCount: old.commentCount,
    pull: row.pull && {
      ...row.pull,
      conflict: old.pull?.conflict,
      ci: old.pull?.ci && omit(old.pull.ci, ['turnedAt']),
    },
    events: present([
      old.mentioned && !isLocated ? unlocatedMention(old) : undefined,
      // Without the comments that are read, the opening would pass for the last event.
      ...row.events.filter(({ type }) => texts ?? type !== 'newItem'),
      statusEvent(old),
    ]),
    scope: texts ? scope : withoutPart(scope, 'comments'),
  };
}

/** Stands for a row that Clear cache dropped, as far as its notice tells of it. */
export function lastKnownOf(
  { id, number, kind, notice }: OldItem,
  updatedAt: number,
): Row {
  const ci = notice?.ci;
  const old: OldRow = {
    id,
    number,
    kind,
    title: '',
    author: '',
    state: 'open',
    createdAt: 0,
    updatedAt,
    commentCount: 0,
    pull: ci && { head: '', base: '', additions: 0, deletions: 0, ci },
    scope: withPart(0, 'statuses'),
  };
  const events = present([statusEvent(old), ...changesIn(notice).map(toEvent)]);
  return {
    ...old,
    events: sortBy(
      uniqBy(events, one => one.id),
      ['at'],
    ),
  };
}
