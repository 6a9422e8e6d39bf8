import { minBy, sortBy } from 'es-toolkit/array';
import type { AlertEvent } from '../model/alertState';
import type { EventType } from '../model/event';
import type { Item } from '../model/item';
import type { SettingKey } from '../model/settings';

/** Each event's setting, the most important event first. */
export const EVENT_SETTINGS = {
  mention: 'alertMention',
  reviewRequest: 'alertReviewRequest',
  assignment: 'alertAssignment',
  changesRequested: 'alertChangesRequested',
  newCommits: 'alertNewCommits',
  status: 'alertStatus',
  conflict: 'alertConflict',
  dequeued: 'alertDequeued',
  readyToMerge: 'alertReadyToMerge',
  merge: 'alertMerge',
  close: 'alertClose',
  reopen: 'alertReopen',
  approval: 'alertApproval',
  ready: 'alertReady',
  moved: 'alertNewItem',
  newItem: 'alertNewItem',
  comment: 'alertComment',
} as const satisfies Record<EventType, SettingKey>;

export type AlertType = AlertEvent['type'];

export const ALERT_TYPES = [
  ...Object.keys(EVENT_SETTINGS),
  'view',
] as AlertType[];

export const isUrgent = ({ type }: { type: AlertType }) =>
  type === 'mention' || type === 'reviewRequest';

export const isCiPassed = (event: AlertEvent) =>
  event.type === 'status' && event.ci === 'success';

/** Lower is more important. CI that passed asks nothing of anyone, so it comes last. */
export const rankOf = (event: AlertEvent) =>
  isCiPassed(event) ? ALERT_TYPES.length : ALERT_TYPES.indexOf(event.type);

export const leadOf = (events: readonly AlertEvent[]) =>
  minBy(events, rankOf)?.type ?? 'comment';

/** Mentions and review requests first, then the user's turn, then what involves them, then the newest. */
export const byImportance = <
  T extends { item: Item; events: readonly AlertEvent[] },
>(
  list: readonly T[],
) =>
  sortBy(list, [
    ({ events }) => !events.some(isUrgent),
    ({ item }) => item.turn === null,
    ({ item }) => !item.involved,
    ({ events }) => -(events.at(-1)?.at ?? 0),
  ]);

/** Joins lists of events, oldest first and each once. */
export const joinEvents = (...lists: (readonly AlertEvent[] | undefined)[]) =>
  [
    ...new Map(
      lists.flatMap(list => list ?? []).map(one => [one.id, one]),
    ).values(),
  ].sort((a, b) => a.at - b.at);
