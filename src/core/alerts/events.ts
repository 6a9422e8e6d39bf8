import type { EventType, ItemEvent } from '../model/event';
import type { SettingKey } from '../model/settings';

/** Each event's setting, weightiest event first. */
export const EVENT_SETTINGS = {
  mention: 'alertMention',
  reviewRequest: 'alertReviewRequest',
  assignment: 'alertAssignment',
  changesRequested: 'alertChangesRequested',
  newCommits: 'alertNewCommits',
  conflict: 'alertConflict',
  dequeued: 'alertDequeued',
  readyToMerge: 'alertReadyToMerge',
  approval: 'alertApproval',
  ready: 'alertReady',
  newItem: 'alertNewItem',
  moved: 'alertNewItem',
  comment: 'alertComment',
  status: 'alertStatus',
  merge: 'alertMerge',
  close: 'alertClose',
  reopen: 'alertReopen',
} as const satisfies Record<EventType, SettingKey>;

export const EVENTS = Object.keys(EVENT_SETTINGS) as EventType[];

export const isUrgent = (event: EventType) =>
  event === 'mention' || event === 'reviewRequest';

export const leadOf = (changes: readonly ItemEvent[]) =>
  EVENTS.find(event => changes.some(change => change.type === event)) ??
  'comment';

interface Ranked {
  item: { involved: boolean };
  events: readonly ItemEvent[];
}

/** Mentions and review requests first, then what involves the user, then the newest. */
export function byWeight<T extends Ranked>(list: readonly T[]): T[] {
  return list
    .map(entry => ({
      entry,
      urgent: Number(entry.events.some(({ type }) => isUrgent(type))),
      involved: Number(entry.item.involved),
      at: entry.events.reduce((latest, { at }) => Math.max(latest, at), 0),
    }))
    .sort(
      (a, b) => b.urgent - a.urgent || b.involved - a.involved || b.at - a.at,
    )
    .map(({ entry }) => entry);
}

/** Joins lists of events, oldest first and each once. */
export const joinEvents = (...lists: (readonly ItemEvent[] | undefined)[]) =>
  [
    ...new Map(
      lists.flatMap(list => list ?? []).map(one => [one.id, one]),
    ).values(),
  ].sort((a, b) => a.at - b.at);
