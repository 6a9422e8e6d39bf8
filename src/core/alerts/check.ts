import type { AlertEvent } from '../model/alertState';
import type { Item } from '../model/item';
import { meOn } from '../model/me';
import { queue } from '../store/queue';
import type { Draft } from '../store/slot';
import { alertStates } from '../store/tables';
import type { TrackerState } from '../store/trackerState';
import { eventRule, itemRule, type Rule } from './rules';
import { allAlertStates, ItemAlerts } from './states';
import { unreadViewEvent } from './views';

/** An event as it now reads, with the rule that silences it. */
export interface Checked {
  event: AlertEvent;
  rule: Rule | null;
}

function checkerFor(item: Item, tracker: TrackerState) {
  const { settings } = tracker.snapshot();
  const me = meOn(item.server, settings);
  // A conflict or a CI result can come back under the same id, at another time.
  const keyOf = ({ id, at }: AlertEvent) => `${id} ${at}`;
  const unread = new Map(item.unread.map(event => [keyOf(event), event]));

  return (saved: AlertEvent): Checked => {
    const current =
      saved.type === 'view'
        ? unreadViewEvent(saved, item, tracker)
        : unread.get(keyOf(saved));
    const event = current ?? saved;
    const rule =
      itemRule(item) ??
      (event.type === 'view' ? null : eventRule(event, item, me, settings)) ??
      (current ? null : 'read');
    return { event, rule };
  };
}

/** Applies the user's rules to each item's pending events, and drops the earlier ones that are now read, untrue or silenced. */
export const checkAlerts = (draft: Draft, tracker: TrackerState) =>
  allAlertStates(draft).flatMap(({ repo, state, key }) => {
    const item = tracker.item(key);
    if (!item) {
      // Only an item that is being fetched again after Clear cache keeps its alerts while it is not listed.
      if (!queue.get(draft, repo, state)?.lastKnown?.scope)
        alertStates.remove(draft, repo, state);
      return [];
    }
    const alerts = new ItemAlerts(item, state);
    const check = checkerFor(item, tracker);
    alerts.revise(saved => {
      const { event, rule } = check(saved);
      return rule ? undefined : event;
    });
    return { alerts, pending: alerts.take('pending').map(check) };
  });
