import type { Server } from '../model/server';
import type { Snapshot } from '../model/snapshot';
import type { Draft } from '../store/slot';
import { deliveriesSlot, setDelivery } from './deliveries';

const ID_PREFIX = 'token/';

export const tokenAlertId = ({ id }: Server) => ID_PREFIX + id;

/** A restore from a backup brings a server back without its token, which is as silent as one that expired. */
export const needingTokens = ({ servers, statuses }: Snapshot) =>
  servers.filter(
    ({ id, tokenRejected }) =>
      tokenRejected || statuses[id]?.lastError?.kind === 'tokenMissing',
  );

/** Once a server has a working token again, the next one that expires alerts again. */
export function forgetMendedTokens(draft: Draft, snapshot: Snapshot) {
  const needed = needingTokens(snapshot).map(tokenAlertId);
  for (const id of Object.keys(draft.get(deliveriesSlot))) {
    if (id.startsWith(ID_PREFIX) && !needed.includes(id))
      setDelivery(draft, id, undefined);
  }
}
