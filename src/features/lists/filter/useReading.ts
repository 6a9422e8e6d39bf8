import { useEffect, useMemo, useState } from 'react';
import type { Reading } from '../../../core/query';
import { t } from '../../../i18n';
import { useTracker } from '../../../shared/tracker';
import { useToast } from '../../../shared/ui';

/** Runs a query, and again each time that some more of the stored text has been read for it. `run` must be memoised. */
export function useReading<Result extends { reading: Reading | null }>(
  run: () => Result,
) {
  const tracker = useTracker();
  const toast = useToast();
  const [rounds, setRounds] = useState(0);
  const [failed, setFailed] = useState<Reading | null>(null);
  const { result } = useMemo(() => ({ result: run(), rounds }), [run, rounds]);
  const { reading } = result;

  useEffect(() => {
    if (!reading) {
      return;
    }
    const stop = new AbortController();
    reading(tracker.items.texts, stop.signal).then(
      () => {
        if (!stop.signal.aborted) {
          setRounds(count => count + 1);
        }
      },
      () => {
        setFailed(() => reading);
        toast({ message: t('filter.textUnreadable'), tone: 'danger' });
      },
    );
    return () => stop.abort();
  }, [reading, toast, tracker]);

  return [result, reading !== null && reading !== failed] as const;
}
