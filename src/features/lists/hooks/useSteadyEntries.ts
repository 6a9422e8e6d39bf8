import { useMemo, useRef } from 'react';
import type { ItemKey } from '../../../core/model/item';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import type { ListView } from '../filter';
import { changedByUser, holdOrder } from '../holdOrder';
import { useCountsReady } from './useCountsReady';

interface ScrollState {
  scrolled: boolean;
  touching: boolean;
}

/** Keeps a sync from moving rows while the list is scrolled or touched. */
export function useSteadyEntries(
  { entries: latest, token }: ListView,
  { scrolled, touching }: ScrollState,
) {
  const tracker = useTracker();
  // A change of settings, such as a collapsed group, is the user's own and shows at once.
  const settings = useSnapshot(snapshot => snapshot.settings);
  const whole = useCountsReady();
  const start = useRef({ held: latest, token, settings, whole });
  const shown = useRef(latest);
  const actedOn = useRef(new Set<ItemKey>()).current;
  const reading = scrolled || touching;

  return useMemo(() => {
    const { held, ...then } = start.current;
    const holds =
      reading &&
      then.whole &&
      then.token === token &&
      then.settings === settings;
    if (holds && shown.current !== held)
      changedByUser(shown.current, tracker.item).forEach(key =>
        actedOn.add(key),
      );
    const entries = holds
      ? holdOrder({ held, latest, actedOn, find: tracker.item, touching })
      : null;
    if (!entries) {
      start.current = { held: latest, token, settings, whole };
      actedOn.clear();
    }
    shown.current = entries ?? latest;
    return shown.current;
  }, [latest, reading, touching, token, settings, whole, tracker, actedOn]);
}
