import { partition } from 'es-toolkit/array';
import type { Stage } from '../model/alertState';
import { largest } from '../model/collections';
import type { Draft } from '../store/slot';
import { alertStates } from '../store/tables';
import type { TrackerState } from '../store/trackerState';
import { deliveriesSlot, setDelivery, type DeliveryState } from './deliveries';
import { byImportance, leadOf } from './events';
import type { Alert, News } from './notifier';
import { ROLLUPS, type Rollup } from './rollups';
import { allAlertStates, ItemAlerts, OWN_STAGES } from './states';
import { needingTokens, tokenAlertId } from './tokens';

/** A notification that the saved state calls for. */
export interface Post {
  id: string;
  alert: Alert;
  state: DeliveryState;
  advance(draft: Draft, state: 'posting' | 'shown'): void;
}

type Saved = ReturnType<typeof allAlertStates>;

/** The listed items with events in these stages, the most important first. */
function newsIn(tracker: TrackerState, saved: Saved, ...stages: Stage[]) {
  const { privateServers } = tracker.snapshot().settings;
  return byImportance(
    saved.flatMap(({ key, state }) => {
      const item = tracker.item(key);
      const alerts = item && new ItemAlerts(item, state);
      if (!item || !alerts?.has(...stages)) return [];
      const concealed = privateServers.includes(item.server.id);
      return { alerts, item, events: alerts.get(...stages), concealed };
    }),
  );
}

/** The items of the summary or digest: those that it last sounded for, and those left from before. */
export function rollupNews(
  tracker: TrackerState,
  kind: Rollup,
  saved = allAlertStates(tracker.store),
) {
  const all = newsIn(tracker, saved, kind);
  const last = largest(all.map(({ alerts }) => alerts.round));
  const [news, earlier] = partition(all, ({ alerts }) => alerts.round === last);
  return { news, earlier };
}

function itemPost({ alerts, ...news }: News & { alerts: ItemAlerts }): Post {
  const { item } = news;
  const state = alerts.has('due')
    ? 'due'
    : alerts.has('posting')
      ? 'posting'
      : 'shown';
  return {
    id: item.key,
    alert: { kind: 'item', lead: leadOf(alerts.get(state)), ...news },
    state,
    advance(draft, next) {
      const saved = alertStates.get(draft, item.repo, item.row);
      if (!saved) return;
      const latest = new ItemAlerts(item, saved);
      latest.add(next, latest.take(next === 'posting' ? 'due' : 'posting'));
      latest.save(draft);
    },
  };
}

/** The ids of the notifications that tell of an item whose row is being fetched again after Clear cache. */
const awaitingRows = (tracker: TrackerState, saved: Saved) =>
  saved
    .filter(({ key }) => !tracker.item(key))
    .flatMap(({ key, state }) => [key, ...ROLLUPS.filter(id => state[id])]);

/** Every notification that should show, in the order to post them, and the ids of those to leave as they are. */
export function plannedPosts(tracker: TrackerState) {
  const deliveries = tracker.store.get(deliveriesSlot);
  const postOf = (id: string, alert: Alert): Post => ({
    id,
    alert,
    state: deliveries[id] ?? 'due',
    advance: (draft, state) => setDelivery(draft, id, state),
  });

  const saved = allAlertStates(tracker.store);
  const untouched = new Set(awaitingRows(tracker, saved));
  const tokens = needingTokens(tracker.snapshot())
    .filter(server => server.enabled)
    .map(server => postOf(tokenAlertId(server), { kind: 'token', server }));
  const items = newsIn(tracker, saved, ...OWN_STAGES).map(itemPost);
  const rollups = ROLLUPS.filter(kind => !untouched.has(kind))
    .map(kind => ({ kind, ...rollupNews(tracker, kind, saved) }))
    .filter(({ news }) => news.length > 0)
    .map(alert => postOf(alert.kind, alert));
  return { posts: [...tokens, ...items, ...rollups], untouched };
}
