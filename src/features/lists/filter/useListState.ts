import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Kind } from '../../../core/model/item';
import {
  LONGEST_QUERY,
  type ListState,
} from '../../../core/model/settings/views';
import { listKey } from '../../../core/query';
import { t } from '../../../i18n';
import { useSetting } from '../../../shared/tracker';
import { useToast } from '../../../shared/ui';

export type UpdateList = (
  change: (state: ListState) => ListState,
  saveAfterMs?: number,
) => void;

/** A tab's query and layout. A change shows at once and is saved behind it, so slow or full storage holds nothing up. */
export function useListState(kind: Kind) {
  const toast = useToast();
  const [stored, store] = useSetting(listKey(kind));
  const [state, setState] = useState(stored);
  const [superseded] = useState(() => new WeakSet<ListState>());
  const latest = useRef(state);
  const timer = useRef<ReturnType<typeof setTimeout> | null>(null);

  const save = useCallback(() => {
    clearTimeout(timer.current ?? undefined);
    timer.current = null;
    void store(latest.current);
  }, [store]);

  // Follows a change made elsewhere, such as a tap on a label, but not the echo of an earlier keystroke.
  useEffect(() => {
    if (!superseded.has(stored)) {
      latest.current = stored;
      setState(stored);
    }
  }, [stored, superseded]);

  useEffect(() => {
    const flush = () => {
      if (timer.current !== null) {
        save();
      }
    };
    const leaving = AppState.addEventListener('change', flush);
    return () => {
      leaving.remove();
      flush();
    };
  }, [save]);

  const update: UpdateList = useCallback(
    (change, saveAfterMs) => {
      const next = change(latest.current);
      if (next.query.length > LONGEST_QUERY) {
        toast({
          message: t('filter.tooLong', { limit: LONGEST_QUERY }),
          tone: 'danger',
        });
        return;
      }
      superseded.add(latest.current);
      latest.current = next;
      setState(next);
      if (saveAfterMs) {
        clearTimeout(timer.current ?? undefined);
        timer.current = setTimeout(save, saveAfterMs);
      } else {
        save();
      }
    },
    [save, superseded, toast],
  );

  return [state, update] as const;
}
