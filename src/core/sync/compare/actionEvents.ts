import type { ItemAction, Fetched } from '../../github/toItem';
import { present } from '../../model/collections';
import { eventId, type ActionType, type ItemEvent } from '../../model/event';
import type { Authored, Row } from '../../model/item';
import { isByMe, type Me } from '../../model/me';
import { askedNames, isAssigned } from '../../model/rules';
import { covers } from '../../model/scope';
import { OVERLAP_MS } from '../../model/time';
import { hasNewCommits } from '../../model/turn';

const by = (who: Authored | undefined) =>
  who && { actor: who.author, bot: who.bot };

/** The last request to a login or team. */
export const requestTo = (actions: ItemAction[], name: string) =>
  actions.findLast(
    ({ type, target }) =>
      type === 'reviewRequest' &&
      (target ? target === name : name.includes('/')),
  );

/** The same, dated from when the review was due: for a draft, when it was marked ready. */
export function lastRequest(actions: ItemAction[], name: string) {
  const request = requestTo(actions, name);
  const ready = actions.findLast(({ type }) => type === 'ready');
  return request && ready && actions.indexOf(ready) > actions.indexOf(request)
    ? { ...request, id: eventId(request.id, ready.id), at: ready.at }
    : request;
}

/**
 * One event for each state that the row is in. The timeline only says who brought it about and when,
 * and may be missing or cut short. An event that it does not date is put at `guessedAt`.
 */
export function actionEvents(
  { actions, mergedBy }: Fetched,
  row: Row,
  previous: Row | undefined,
  me: Me,
  guessedAt: number,
): ItemEvent[] {
  const last = (wanted: ActionType, name?: string) =>
    actions.findLast(({ type, target }) => type === wanted && target === name);
  const earlier = (wanted: ActionType, name?: string) =>
    previous?.events.find(({ type, team }) => type === wanted && team === name);
  // A state that the previous row was not in cannot come from an entry older than that row.
  const oldest =
    previous && covers(previous.scope, 'basics')
      ? previous.updatedAt - OVERLAP_MS
      : 0;

  /** `certain` says that the rows alone show it to have happened. `name` is who was assigned or asked. */
  function eventFor(
    type: ActionType,
    certain: boolean | undefined,
    name?: string,
  ): ItemEvent | undefined {
    const team = name === me.login ? undefined : name;
    const action =
      name && type === 'reviewRequest'
        ? lastRequest(actions, name)
        : last(type, name);
    const known = earlier(type, team);
    const told = action && {
      id: action.id,
      type,
      at: action.at,
      ...by(action),
      team,
    };
    if (!known) {
      const id = eventId(type, guessedAt, team);
      const guess = { id, type, at: guessedAt, team };
      return certain && !(told && told.at > oldest) ? guess : told;
    }
    const wasGuessed = known.id.startsWith(`${type} `);
    if (!told || told.at < known.at) return known;
    return wasGuessed && told.at <= (previous?.updatedAt ?? 0)
      ? { ...told, id: known.id }
      : told;
  }

  function assignment() {
    const event = eventFor('assignment', true, me.login);
    // People mostly assign their own items themselves.
    return event && isByMe(row, me) && !event.actor
      ? { ...event, ...by(row) }
      : event;
  }

  function ending(type: 'merge' | 'close'): ItemEvent {
    const at = row.closedAt ?? row.updatedAt;
    const id = eventId(type, at);
    const action = last(type);
    const known = earlier(type);
    const closer = action && action.at > at - OVERLAP_MS ? action : mergedBy;
    return { ...(known?.id === id && known), id, type, at, ...by(closer) };
  }

  function newCommits(): ItemEvent {
    const id = eventId('newCommits', row.pull?.myReview?.id);
    const known = earlier('newCommits');
    return known?.id === id
      ? known
      : { id, type: 'newCommits', at: guessedAt, ...by(row) };
  }

  const lasting = [
    eventFor('moved', false),
    isAssigned(row, me) ? assignment() : undefined,
  ];
  if (row.state !== 'open')
    return present([
      ...lasting,
      ending(row.state === 'merged' ? 'merge' : 'close'),
    ]);

  const { draft, inMergeQueue } = row.pull ?? {};
  const asked = draft ? [] : askedNames(row, me);
  return present([
    ...lasting,
    eventFor('reopen', previous && previous.state !== 'open'),
    draft ? undefined : eventFor('ready', previous?.pull?.draft),
    inMergeQueue
      ? undefined
      : eventFor('dequeued', previous?.pull?.inMergeQueue),
    hasNewCommits(row, me) ? newCommits() : undefined,
    ...asked.map(name => eventFor('reviewRequest', true, name)),
  ]);
}
