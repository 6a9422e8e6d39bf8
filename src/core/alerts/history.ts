import { groupBy, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import type { AlertEvent } from '../model/alertState';
import { isWritten, sourceOf } from '../model/event';
import { referenceOf, type Item, type ItemKey } from '../model/item';
import { meOn } from '../model/me';
import type { Settings } from '../model/settings';
import type { Draft, Reader } from '../store/slot';
import { serversSlot } from '../store/slots';
import type { Checked } from './check';
import { rankOf } from './events';
import {
  appendHistory,
  HISTORY_LENGTH,
  historyRings,
  type Destination,
  type HistoryEntry,
} from './historyPages';
import type { News } from './notifier';
import { alertsForAll } from './reach';
import { isAboutMe } from './relevance';
import { allAlertStates } from './states';

/** An item's new events, and where those went that passed the rules. */
interface Routed {
  item: Item;
  pending: Checked[];
  destination: Destination | null;
}

/** A text is one entry, even if it is also a mention or a verdict: the most important that alerts. */
const oneForEachText = (pending: Checked[]) =>
  uniqBy(
    sortBy(pending, [({ rule }) => rule !== null, one => rankOf(one.event)]),
    ({ event }) =>
      event.type !== 'view' && isWritten(event) ? sourceOf(event) : event.id,
  );

function entriesOf(routed: Routed, settings: Settings, now: number) {
  const { item, pending, destination } = routed;
  const { key, repo, row, server } = item;
  const me = meOn(server, settings);
  const { failing, cancelled } = row.pull?.ci ?? {};
  return oneForEachText(pending).map(({ event, rule }): HistoryEntry => {
    const reach =
      event.type !== 'view' &&
      !isAboutMe(event, item, me) &&
      alertsForAll(event.type, repo, settings, server.login);
    return {
      key,
      ref: referenceOf(item),
      title: row.title,
      event,
      ci: event.type === 'status' ? { failing, cancelled } : undefined,
      at: now,
      outcome: rule ?? destination ?? 'dropped',
      reach: reach || undefined,
    };
  });
}

export function recordEvents(
  draft: Draft,
  routed: Routed[],
  settings: Settings,
  now: number,
) {
  const byServer = groupBy(routed, ({ item }) => item.server.id);
  for (const [serverId, list] of Object.entries(byServer)) {
    const entries = list.flatMap(one => entriesOf(one, settings, now));
    appendHistory(draft, serverId, sortBy(entries, [({ event }) => event.at]));
  }
}

const idOf = (key: ItemKey, { id, at }: AlertEvent) => `${key} ${id} ${at}`;

/** Notes that these events, which quiet hours held, are told in the digest. */
export function recordDigest(
  draft: Draft,
  told: Pick<News, 'item' | 'events'>[],
) {
  const ids = new Set(
    told.flatMap(({ item, events }) => events.map(one => idOf(item.key, one))),
  );
  const isTold = ({ key, event }: HistoryEntry) => ids.has(idOf(key, event));
  const pages = uniq(told.map(({ item }) => item.server.id))
    .flatMap(serverId => historyRings(serverId).passed)
    .filter(page => draft.get(page).some(isTold));
  for (const page of pages) {
    draft.set(
      page,
      draft
        .get(page)
        .map(one =>
          isTold(one) ? { ...one, outcome: 'digest' as const } : one,
        ),
    );
  }
}

/** The last events that passed the rules and the last that did not, newest first. Their pages must be loaded. */
export function readHistory(reader: Reader): HistoryEntry[] {
  const waiting = new Set(
    allAlertStates(reader).flatMap(({ key, state: { held = [] } }) =>
      held.map(event => idOf(key, event)),
    ),
  );
  const rings = reader.get(serversSlot).map(({ id }) => historyRings(id));
  return (['passed', 'silenced'] as const)
    .flatMap(name =>
      rings
        .flatMap(ring => ring[name].flatMap(page => reader.get(page)))
        .sort((a, b) => b.at - a.at || b.serial - a.serial)
        .slice(0, HISTORY_LENGTH),
    )
    .sort((a, b) => b.at - a.at)
    .map(entry =>
      entry.outcome === 'quietHours' &&
      !waiting.has(idOf(entry.key, entry.event))
        ? { ...entry, outcome: 'dropped' }
        : entry,
    );
}
