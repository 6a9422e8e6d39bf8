import { largest } from '../model/collections';
import { feedsOf } from '../model/repository';
import { isWithin, OVERLAP_MS } from '../model/time';
import { positionOf, searchProgressSlot } from '../store/positions';
import { reposOf } from '../store/slots';
import type { Connection } from './connection';

/**
 * Update times are whole seconds, so a second change can hide behind one that was just read. Whatever
 * had just changed is therefore read once more, a second or more later. The function takes an update
 * time if that has moved, and the device time that the last reading left. It gives the one to leave now.
 */
export function rereadPlanner({ store, serverId, now, openedAt }: Connection) {
  const feeds = reposOf(store, serverId).flatMap(feedsOf);
  const { positions = {} } = store.get(searchProgressSlot(serverId));
  // The server's clock shows at least this.
  const latest = largest(
    [
      ...feeds.map(feed => positionOf(store, feed)),
      ...Object.values(positions),
    ].map(({ watermark = 0 }) => watermark),
  );
  return (movedTo: number | undefined, readAt: number | undefined) => {
    if (movedTo && movedTo >= latest - OVERLAP_MS) return now();
    return isWithin(1000, readAt, openedAt) ? readAt : undefined;
  };
}
