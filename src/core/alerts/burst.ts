import { largest } from '../model/collections';
import { isPolled } from '../model/event';
import { isNumber, isString, listOf, objectWith } from '../store/shapes';
import { slot, type Draft } from '../store/slot';
import { cachePrefix, serversSlot } from '../store/slots';
import type { TrackerState } from '../store/trackerState';
import { isUrgent } from './events';
import type { News } from './notifier';

/** How many items of a burst sound by themselves. One summary tells the rest. */
const BURST_LIMIT = 8;

/** Bounds the list of a server that never finishes a sync. */
const KEPT_SOUNDS = 3 * BURST_LIMIT;

interface Sound {
  /** The notification's id. */
  id: string;
  /** When its sync began, or when its news happened if that is later. */
  at: number;
}

const NO_SOUNDS: Sound[] = [];
const areSounds = listOf(objectWith<Sound>({ id: isString, at: isNumber }));

/** The last sounds that a server's items have made since it finished a sync. */
export const soundsSlot = (serverId: string) =>
  slot(`${cachePrefix(serverId)}alert-sounds`, NO_SOUNDS, areSounds);

/** The server has caught up, so whatever it finds next starts a new burst. */
export function endBurst(draft: Draft, serverId: string) {
  const sounds = soundsSlot(serverId);
  if (draft.get(sounds).length > 0) draft.set(sounds, []);
}

type Events = Pick<News, 'item' | 'events'>;

/** All that one sync finds is one burst, except a mention or request that is made while it runs. */
function burstStart({ events }: Events, syncStartedAt: number) {
  const times = events.flatMap(event => {
    if (event.type === 'view' || isPolled(event)) return [];
    return isUrgent(event) ? event.at : Math.min(event.at, syncStartedAt);
  });
  return times.length > 0 ? largest(times) : syncStartedAt;
}

/**
 * An item's news shares a burst with every sound made since it happened, on any server.
 * So a catch-up is one burst however many runs it takes, and what happens during it is still heard.
 */
export function burstOf(draft: Draft, tracker: TrackerState, news: Events) {
  const syncStartedAt = tracker.syncStartedAt() ?? tracker.now();
  const start = burstStart(news, syncStartedAt);
  const sounded = draft
    .get(serversSlot)
    .flatMap(({ id }) => draft.get(soundsSlot(id)))
    .filter(({ at }) => at >= start)
    .map(({ id }) => id);
  return {
    isFull: sounded.length >= BURST_LIMIT,
    has: (id: string) => sounded.includes(id),
    add(id: string) {
      const sounds = soundsSlot(news.item.server.id);
      const sound = { id, at: Math.max(syncStartedAt, start) };
      draft.set(sounds, [...draft.get(sounds), sound].slice(-KEPT_SOUNDS));
    },
  };
}
