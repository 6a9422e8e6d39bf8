import { largest } from '../model/collections';
import { feedsOf } from '../model/repository';
import { HOUR_MS, isWithin, OVERLAP_MS } from '../model/time';
import { positionOf, searchProgressSlot } from '../store/positions';
import { reposOf } from '../store/slots';
import type { Connection } from './connection';

/** What the server's clock shows at least: its latest update, or an hour before the quota is renewed. */
export function leastServerTime({ store, serverId, client }: Connection) {
  const feeds = reposOf(store, serverId).flatMap(feedsOf);
  const { positions = {} } = store.get(searchProgressSlot(serverId));
  const watermarks = [
    ...feeds.map(feed => positionOf(store, feed)),
    ...Object.values(positions),
  ].map(({ watermark = 0 }) => watermark);
  const resetAt = client.rate.state.quota.graphql?.resetAt ?? 0;
  return largest([...watermarks, resetAt - HOUR_MS]);
}

/**
 * Update times are whole seconds, so a second change can hide behind one that was just read. Whatever
 * had just changed is therefore read once more, a second or more later.
 *
 * The function that this gives is called after each reading, with the update time if that has moved, and
 * with its own last result. That is the device time of a reading to repeat, or undefined if there is none.
 */
export function rereadPlanner(connection: Connection) {
  const { now, openedAt } = connection;
  const latest = leastServerTime(connection);
  return (movedTo: number | undefined, readAt: number | undefined) => {
    if (movedTo && movedTo >= latest - OVERLAP_MS) return now();
    return isWithin(1000, readAt, openedAt) ? readAt : undefined;
  };
}
