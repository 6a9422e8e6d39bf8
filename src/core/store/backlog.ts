import type { Kind } from '../model/item';
import { isFollowed } from '../model/repository';
import { positionOf } from './positions';
import { queue } from './queue';
import type { Reader } from './slot';
import { reposOf, serversSlot } from './slots';

/** Whether items are missing until a sync fetches them, as in a first sync or after Clear cache. */
export const hasBacklog = (reader: Reader, kind: Kind) =>
  reader
    .get(serversSlot)
    .flatMap(({ id, enabled }) => (enabled ? reposOf(reader, id) : []))
    .filter(repo => repo.visibility[kind] !== 'hidden' && !repo.missing)
    .some(repo => {
      const feed = { repo, kind };
      const { watermark, backlog } = positionOf(reader, feed);
      return (
        (isFollowed(feed) && (watermark === undefined || !!backlog)) ||
        queue.inFeed(reader, feed).some(entry => entry.lastKnown)
      );
    });
