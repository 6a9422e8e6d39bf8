import type { AlertEvent, Change } from '../model/change';
import type { SettingKey } from '../model/settings';

/** Each event's setting, weightiest event first. */
export const EVENT_SETTINGS = {
  mention: 'alertMention',
  reviewRequest: 'alertReviewRequest',
  assignment: 'alertAssignment',
  changesRequested: 'alertChangesRequested',
  approval: 'alertApproval',
  newItem: 'alertNewItem',
  comment: 'alertComment',
  status: 'alertStatus',
  merge: 'alertMerge',
  close: 'alertClose',
  reopen: 'alertReopen',
} as const satisfies Record<AlertEvent, SettingKey>;

export const EVENTS = Object.keys(EVENT_SETTINGS) as AlertEvent[];

export const isUrgent = (event: AlertEvent) =>
  event === 'mention' || event === 'reviewRequest';

export const leadOf = (changes: readonly Change[]) =>
  EVENTS.find(event => changes.some(change => change.event === event)) ??
  'comment';

interface Ranked {
  item: { involved: boolean };
  events: readonly Change[];
}

/** Mentions and review requests first, then what involves the user, then the newest. */
export function byWeight<T extends Ranked>(list: readonly T[]): T[] {
  return list
    .map(entry => ({
      entry,
      urgent: Number(entry.events.some(({ event }) => isUrgent(event))),
      involved: Number(entry.item.involved),
      at: entry.events.reduce((latest, { at }) => Math.max(latest, at), 0),
    }))
    .sort(
      (a, b) => b.urgent - a.urgent || b.involved - a.involved || b.at - a.at,
    )
    .map(({ entry }) => entry);
}

/** Of these, a later one makes the earlier one untrue. */
const TOPICS: Partial<Record<AlertEvent, string>> = {
  status: 'ci',
  merge: 'state',
  close: 'state',
  reopen: 'state',
};

/** Joins lists of changes, oldest first, keeping only what a notification can say. */
export function joinChanges<T extends Change>(
  ...lists: (readonly T[] | undefined)[]
): T[] {
  const all = lists.flatMap(list => list ?? []);
  // The order of finding decides, because a CI result has the device's time, which can be set back.
  const latest = new Map(
    all.map(change => [
      TOPICS[change.event] ?? `${change.event} ${change.id}`,
      change,
    ]),
  );
  const kept = [...latest.values()].sort((a, b) => a.at - b.at);
  const quoted = quotedOf(kept);
  return kept.map(change =>
    change === quoted ? change : { ...change, excerpt: undefined },
  );
}

/** The change whose text the notification shows: the latest mention, or else the latest with any. */
export function quotedOf<T extends Change>(changes: readonly T[]) {
  const texts = changes.filter(({ excerpt }) => excerpt).reverse();
  return texts.find(({ event }) => event === 'mention') ?? texts[0];
}
