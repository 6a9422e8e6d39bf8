import type { ViewEvent } from '../model/alertState';
import { eventId } from '../model/event';
import type { Item } from '../model/item';
import type { SavedView } from '../model/settings/views';
import { filterOf } from '../query/filter';
import { parse } from '../query/parse';
import { marks } from '../store/tables';
import type { TrackerState } from '../store/trackerState';

/** False while the query has a term without meaning, since leaving that out would widen the view. */
export function isInView(item: Item | null, view: SavedView, now: number) {
  const { test, faults } = filterOf(parse(view.query), { now });
  return item !== null && faults.length === 0 && test(item) === true;
}

export const viewEvent = ({ id, name }: SavedView, at: number): ViewEvent => ({
  id: eventId('view', id),
  type: 'view',
  at,
  view: { id, name },
});

/** The event as it now reads, until the item leaves the view or the user opens it or acts on it. */
export function unreadViewEvent(
  event: ViewEvent,
  item: Item,
  tracker: TrackerState,
) {
  const { savedViews } = tracker.snapshot().settings;
  const view = savedViews.find(({ id }) => id === event.view.id);
  const { touchedAt = 0 } = marks.get(tracker.store, item.repo, item.row) ?? {};
  return view?.alerts &&
    touchedAt < event.at &&
    isInView(item, view, tracker.now())
    ? viewEvent(view, event.at)
    : undefined;
}
