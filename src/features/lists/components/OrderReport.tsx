import { useDeferredValue, useMemo } from 'react';
import type { ListEntry } from '../../../core/query';
import { useReportOrder } from '../../../shared/navigation';
import { itemsOf } from '../hooks/useShownItems';

/** Gives Previous and Next their order. That walks the whole list, so it waits until a keystroke has been drawn. */
export function OrderReport({ entries }: { entries: readonly ListEntry[] }) {
  const drawn = useDeferredValue(entries);
  const order = useMemo(() => {
    const [first] = drawn;
    // Only under labels is an item listed more than once.
    return first?.type === 'header' && first.by === 'label'
      ? [...new Set(itemsOf(drawn))]
      : itemsOf(drawn);
  }, [drawn]);
  useReportOrder(order);
  return null;
}
