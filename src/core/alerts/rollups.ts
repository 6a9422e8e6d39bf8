import type { AlertEvent } from '../model/alertState';
import { isNumber, objectWith } from '../store/shapes';
import { merge, slot, type Draft } from '../store/slot';
import { deliveriesSlot, setDelivery } from './deliveries';
import type { ItemAlerts } from './states';

/** One notification for many items: what quiet hours held, or the rest of a burst. */
export const ROLLUPS = ['digest', 'summary'] as const;
export type Rollup = (typeof ROLLUPS)[number];

export const isRollup = (id: string): id is Rollup =>
  ROLLUPS.some(kind => kind === id);

/** How many times each has sounded. The items of its last round are the new ones. */
export const roundsSlot = slot(
  'alert-rounds',
  { digest: 0, summary: 0 },
  objectWith({ digest: isNumber, summary: isNumber }),
);

/** Moves items in and out of the summary and the digest. An item is in one of them at most. */
export function rollupsOf(
  draft: Draft,
  all: readonly ItemAlerts[],
  isShowing: (id: string) => boolean,
) {
  const stateOf = (kind: Rollup) => draft.get(deliveriesSlot)[kind];
  const roundOf = (kind: Rollup) => draft.get(roundsSlot)[kind];

  /** One that was tapped or dismissed keeps its items until the next, for the list that a tap opens. */
  const isDismissed = (kind: Rollup) =>
    stateOf(kind) === 'shown' && !isShowing(kind);

  /** Gives those of the item's events that the user still had before them. */
  function remove(alerts: ItemAlerts) {
    alerts.take(...ROLLUPS.filter(isDismissed));
    return alerts.take(...ROLLUPS);
  }

  function add(
    kind: Rollup,
    alerts: ItemAlerts,
    events: readonly AlertEvent[],
    { audible }: { audible: boolean },
  ) {
    if (isDismissed(kind)) all.forEach(other => other.take(kind));
    if (stateOf(kind) !== 'due') {
      if (audible) merge(draft, roundsSlot, { [kind]: roundOf(kind) + 1 });
      setDelivery(draft, kind, audible ? 'due' : 'posting');
    }
    alerts.add(kind, [...remove(alerts), ...events]);
    alerts.round = roundOf(kind);
  }

  /** One whose new items have all left before it could sound must not sound for the older ones. */
  function silenceEmptied() {
    for (const kind of ROLLUPS.filter(one => stateOf(one) === 'due')) {
      if (!all.some(one => one.has(kind) && one.round === roundOf(kind)))
        setDelivery(draft, kind, 'shown');
    }
  }

  return { add, remove, silenceEmptied };
}

export type Rollups = ReturnType<typeof rollupsOf>;
