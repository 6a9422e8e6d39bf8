import { rotationSlot } from '../../store/positions';
import { merge } from '../../store/slot';
import type { Connection } from '../connection';

/** This sync's share of a list that may be too long for one. The next sync's starts where it ends. */
export async function nextShare<T>(
  { store, serverId, save }: Connection,
  name: 'polled' | 'searched',
  list: T[],
  size: number,
) {
  if (list.length <= size) return list;
  const slot = rotationSlot(serverId);
  const start = store.get(slot)[name] % list.length;
  await save(draft => merge(draft, slot, { [name]: start + size }));
  return [...list, ...list].slice(start, start + size);
}
