import { useMemo, useRef } from 'react';
import type { ListEntry } from '../../../core/query';
import { useSnapshot, useTracker } from '../../../shared/tracker';
import { holdOrder } from '../holdOrder';
import { useCountsReady } from './useCountsReady';

interface Reader {
  scrolled: boolean;
  touching: boolean;
}

/** Keeps a sync from moving rows while the list is scrolled or touched. */
export function useSteadyEntries(
  latest: readonly ListEntry[],
  { scrolled, touching }: Reader,
) {
  const tracker = useTracker();
  // The filter, the sort and the collapsed groups are all settings: a change of any is the user's own.
  const settings = useSnapshot(snapshot => snapshot.settings);
  const whole = useCountsReady();
  const start = useRef({ held: latest, settings, whole });
  const reading = scrolled || touching;

  return useMemo(() => {
    const { held, ...then } = start.current;
    const holds = reading && then.settings === settings && then.whole;
    const entries = holds
      ? holdOrder({ held, latest, find: tracker.item, touching })
      : null;
    if (!entries) {
      start.current = { held: latest, settings, whole };
    }
    return entries ?? latest;
  }, [latest, reading, touching, settings, whole, tracker]);
}
