import { kindOf } from '../model/problem';
import { cachePrefix } from './slots';
import type { Store } from './store';
import { textPrefix } from './texts';

/**
 * Runs a change that must work even when storage is full, where only removing does. Each time that
 * it fails, more of the servers' caches goes first: their texts, and then the rest.
 */
export async function withRoom(
  store: Store,
  serverIds: readonly string[],
  change: () => Promise<void>,
) {
  const prefixes = [
    ...serverIds.map(textPrefix),
    ...serverIds.map(cachePrefix),
  ];
  for (const prefix of prefixes) {
    try {
      return await change();
    } catch (error) {
      if (kindOf(error) !== 'storage') throw error;
    }
    await store.purge(prefix);
  }
  return change();
}
