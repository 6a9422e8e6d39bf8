import type { AlertEvent } from '../model/alertState';
import type { Item } from '../model/item';
import type { Draft } from '../store/slot';
import type { TrackerState } from '../store/trackerState';
import { burstOf } from './burst';
import { checkAlerts } from './check';
import { byImportance, isUrgent, type AlertType } from './events';
import { recordDigest, recordEvents } from './history';
import type { Destination } from './historyPages';
import { rollupsOf, type Rollups } from './rollups';
import { OWN_STAGES, type ItemAlerts } from './states';

/** Android drops whatever an app posts beyond 50 notifications, group headers included. */
const MOST_SHOWN = 24;

interface Device {
  quiet: boolean;
  permitted: boolean;
  blocked: readonly AlertType[];
  /** Whether a notification that was posted has not been dismissed since. */
  isShowing(id: string): boolean;
}

/** Moves every event to its next stage, and records what became of the new ones. It posts nothing. */
export function routeAlerts(
  draft: Draft,
  tracker: TrackerState,
  { quiet, permitted, blocked, isShowing }: Device,
) {
  const { settings } = tracker.snapshot();
  const checked = checkAlerts(draft, tracker);
  const all = checked.map(({ alerts }) => alerts);
  const rollups = rollupsOf(draft, all, isShowing);

  function deviceRule({ type }: AlertEvent, { key }: Item) {
    if (tracker.isOnScreen(key)) return 'onScreen';
    if (!permitted) return 'noPermission';
    return blocked.includes(type) ? 'blockedBySystem' : null;
  }

  const mustWait = (events: AlertEvent[]) =>
    quiet && !(settings.quietAllowsUrgent && events.some(isUrgent));

  function place(alerts: ItemAlerts, events: AlertEvent[]): Destination {
    if (mustWait(events)) {
      alerts.add('held', events);
      return 'quietHours';
    }
    const { item } = alerts;
    const burst = burstOf(draft, tracker, { item, events });
    const sounds = !burst.isFull && !burst.has(item.key);
    if (sounds || alerts.has(...OWN_STAGES)) {
      if (sounds) burst.add(item.key);
      // The item's own notification tells all that waits for it, so that none of it is told again.
      alerts.add('shown', rollups.remove(alerts));
      alerts.add(sounds ? 'due' : 'posting', [
        ...alerts.take('held'),
        ...events,
      ]);
      return 'alerted';
    }
    const audible = !burst.has('summary');
    if (audible) burst.add('summary');
    rollups.add('summary', alerts, events, { audible });
    return 'summary';
  }

  for (const alerts of all) {
    const dismissed = !alerts.has('posting') && !isShowing(alerts.item.key);
    if (dismissed) alerts.take('shown');
    // A kill can leave events due until quiet hours have begun.
    if (mustWait(alerts.get('due'))) alerts.add('held', alerts.take('due'));
  }

  const found = checked
    .filter(({ pending }) => pending.length > 0)
    .map(({ alerts, pending }) => {
      const { item } = alerts;
      pending.forEach(one => (one.rule ??= deviceRule(one.event, item)));
      const events = pending.filter(one => !one.rule).map(one => one.event);
      return { alerts, item, pending, events };
    });
  const placed = byImportance(found).map(({ alerts, events, ...rest }) => ({
    ...rest,
    destination: events.length > 0 ? place(alerts, events) : null,
  }));
  recordEvents(draft, placed, settings, tracker.now());

  if (!quiet) releaseHeld(draft, all, rollups);
  makeRoom(all, rollups);
  rollups.silenceEmptied();
  all.forEach(alerts => alerts.save(draft));
}

function releaseHeld(draft: Draft, all: ItemAlerts[], rollups: Rollups) {
  const held = all
    .filter(alerts => alerts.has('held'))
    .map(alerts => ({
      alerts,
      item: alerts.item,
      events: alerts.take('held'),
    }));
  for (const { alerts, events } of held)
    rollups.add('digest', alerts, events, { audible: true });
  recordDigest(draft, held);
}

/** When notifications pile up unread, the least important move into the summary, without sound. */
function makeRoom(all: ItemAlerts[], rollups: Rollups) {
  const own = all.filter(alerts => alerts.has(...OWN_STAGES));
  if (own.length <= MOST_SHOWN) return;
  const settled = own
    .filter(alerts => !alerts.has('due', 'posting'))
    .map(alerts => ({
      alerts,
      item: alerts.item,
      events: alerts.get('shown'),
    }));
  for (const { alerts } of byImportance(settled).slice(MOST_SHOWN - own.length))
    rollups.add('summary', alerts, alerts.take('shown'), { audible: false });
}
