import type { Fetched } from '../github/toItem';
import type { AlertEvent, Change } from '../model/change';
import type { Authored, Row } from '../model/item';
import { excerptOf } from '../model/markdown';
import { covers } from '../model/scope';
import type { Ledger } from '../store/slots';
import type { Study } from './involvement';

interface Happening extends Authored {
  id: string;
  /** Sets it apart from another happening with the same id. */
  key?: string;
  at: number;
  events: AlertEvent[];
  text?: string;
  /** It is old if it is no later than this, though no sync has seen it. */
  quietThrough?: number;
}

interface Context {
  previous: Row | undefined;
  ledger: Ledger;
  watermark: number;
  login: string;
  scope: number;
}

const VERDICT_EVENTS: Record<string, AlertEvent | undefined> = {
  approved: 'approval',
  changes_requested: 'changesRequested',
};

const EXCERPTS = 3;

/** The events that a row's state bears out. */
const stateEvents = (row: Fetched['row'], login: string): AlertEvent[] => [
  ({ open: 'reopen', closed: 'close', merged: 'merge' } as const)[row.state],
  ...(row.assignees?.includes(login) ? (['assignment'] as const) : []),
  ...(row.pull?.reviewRequested ? (['reviewRequest'] as const) : []),
];

function happenings(
  item: Fetched,
  study: Study,
  context: Context,
): Happening[] {
  const { previous, ledger, watermark, login, scope } = context;
  const { row, opening } = item;
  // What an option that was just switched on brings in is not news.
  const filledIn = (part: 'comments' | 'reviews') =>
    previous && !covers(previous.scope, part) ? watermark : undefined;
  const before = previous && stateEvents(previous, login);
  const mention = (mentioned: boolean): AlertEvent[] =>
    mentioned ? ['mention'] : [];
  return [
    {
      ...row,
      at: row.createdAt,
      events: ['newItem', ...mention(study.inBody)],
      text: opening.body,
    },
    ...study.others.map((comment): Happening => ({
      ...comment,
      events: ['comment', ...mention(study.mentions.has(comment))],
      text: comment.body,
      quietThrough: filledIn('comments'),
    })),
    ...item.comments.flatMap(review => {
      const event =
        covers(scope, 'reviews') && VERDICT_EVENTS[review.verdict ?? ''];
      const key = `${review.id}/verdict`;
      return event
        ? [
            {
              ...review,
              key,
              events: [event],
              quietThrough: filledIn('reviews'),
            },
          ]
        : [];
    }),
    ...stateEvents(row, login).flatMap(event => {
      const latest = item.events.filter(other => other.event === event).at(-1);
      // Where the first sync asked for no events, only a change of state shows that an early one is new.
      const isNew = ledger.busy ?? (before && !before.includes(event));
      const quietThrough = isNew ? undefined : ledger.baselineAt;
      return latest ? [{ ...latest, events: [event], quietThrough }] : [];
    }),
  ];
}

/** A mention that was edited into text which an earlier sync had already read. */
function addedMention(
  item: Fetched,
  study: Study,
  { previous, scope }: Context,
): Happening[] {
  if (!previous || previous.mentioned || previous.scope !== scope) return [];
  const { row, opening } = item;
  const source =
    [...study.mentions].at(-1) ??
    (study.inBody ? { ...row, body: opening.body } : null);
  return source
    ? [{ ...source, at: row.updatedAt, events: ['mention'], text: source.body }]
    : [];
}

/** Finds what others did to an item that no sync has found before, and what to remember so that none finds it again. */
export function findChanges(
  item: Fetched,
  study: Study,
  heard: Record<string, number>,
  context: Context,
) {
  const unheard = happenings(item, study, context).filter(
    ({ id, key = id, at }) =>
      at > context.ledger.heardThrough && !(key in heard),
  );
  const news = unheard.filter(
    one => one.at > (one.quietThrough ?? 0) && !study.isMe(one),
  );
  if (!news.some(({ events }) => events.includes('mention'))) {
    news.push(...addedMention(item, study, context));
  }
  news.sort((a, b) => a.at - b.at);
  const changes = news.flatMap(
    ({ id, at, author, bot, events, text }, index) => {
      const quoted =
        index >= news.length - EXCERPTS || events.includes('mention');
      const excerpt = quoted && text ? excerptOf(text) || undefined : undefined;
      return events.map((event): Change => ({
        id,
        event,
        at,
        actor: author,
        bot,
        excerpt,
      }));
    },
  );
  return {
    changes,
    isNew: unheard.some(({ events }) => events.includes('newItem')),
    heard: {
      ...heard,
      ...Object.fromEntries(unheard.map(({ id, key = id, at }) => [key, at])),
    },
  };
}
