import { difference, uniq, uniqBy } from 'es-toolkit/array';
import { present } from '../../model/collections';
import type { Server } from '../../model/server';
import { noteDamage } from '../damage';
import { isServer } from '../entryShapes';
import {
  leftoversSlot,
  repoIdsSlot,
  repoSlot,
  serverCopySlot,
  SERVERS_PREFIX,
  serversSlot,
} from '../slots';
import type { Store } from '../store';

/** Rebuilds the list of servers from its whole entries and from the copy that each server keeps. */
export async function repairServers(store: Store, stored: unknown) {
  const keys = await store.keysUnder(SERVERS_PREFIX);
  const ids = difference(
    uniq(keys.flatMap(key => key.split('/', 1))),
    store.get(leftoversSlot),
  );
  await store.load(ids.map(serverCopySlot));
  const whole: Server[] = Array.isArray(stored) ? stored.filter(isServer) : [];
  const copies = present(ids.map(id => store.get(serverCopySlot(id))));
  const servers = uniqBy([...whole, ...copies], ({ id }) => id);
  const lost = ids.filter(id => !servers.some(server => server.id === id));
  await store.repair(draft => {
    draft.set(serversSlot, servers);
    draft.set(leftoversSlot, [...draft.get(leftoversSlot), ...lost]);
    if (lost.length > 0 || servers.length === 0) noteDamage(draft, 'server');
  });
}

/** Rebuilds a server's list of repositories from those that are stored. */
export async function repairRepoIds(store: Store, serverId: string) {
  const slotOf = (id: string) => repoSlot({ serverId, id });
  const ids = await store.keysUnder(slotOf('').key);
  const damaged = await store.load(ids.map(slotOf));
  // One that was removed can have left null behind.
  const kept = ids.filter(id => damaged.get(slotOf(id).key) !== null);
  await store.repair(draft => draft.set(repoIdsSlot(serverId), kept));
}
