import { useMemo, useRef } from 'react';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import type { ListView } from '../filter';
import { holdOrder } from '../holdOrder';
import { useCountsReady } from './useCountsReady';

interface Reader {
  scrolled: boolean;
  touching: boolean;
}

/** Keeps a sync from moving rows while the list is scrolled or touched. */
export function useSteadyEntries(
  { entries: latest, token }: ListView,
  { scrolled, touching }: Reader,
) {
  const tracker = useTracker();
  // A change of settings, such as a collapsed group, is the user's own and shows at once.
  const settings = useSnapshot(snapshot => snapshot.settings);
  const whole = useCountsReady();
  const start = useRef({ held: latest, token, settings, whole });
  const reading = scrolled || touching;

  return useMemo(() => {
    const { held, ...then } = start.current;
    const holds =
      reading &&
      then.whole &&
      then.token === token &&
      then.settings === settings;
    const entries = holds
      ? holdOrder({ held, latest, find: tracker.item, touching })
      : null;
    if (!entries) {
      start.current = { held: latest, token, settings, whole };
    }
    return entries ?? latest;
  }, [latest, reading, touching, token, settings, whole, tracker]);
}
