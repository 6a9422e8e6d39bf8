import { useEffect } from 'react';
import type { Slices } from '../../../core/query';

/** Runs work a slice at a time, leaving room for frames and taps between them. A new `start` begins again. */
export function useSlices(start: (() => Slices) | null, afterMs: number) {
  useEffect(() => {
    if (!start) {
      return;
    }
    const slices = start();
    let timer = setTimeout(function step() {
      if (!slices.next().done) {
        timer = setTimeout(step, 0);
      }
    }, afterMs);
    return () => clearTimeout(timer);
  }, [start, afterMs]);
}
