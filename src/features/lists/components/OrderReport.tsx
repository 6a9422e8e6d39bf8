import { once } from 'es-toolkit/function';
import { useMemo } from 'react';
import type { ListEntry } from '../../../core/query';
import { useReportOrder } from '../../../shared/navigation';
import { itemsOf } from '../hooks/useShownItems';

function orderOf(entries: readonly ListEntry[]) {
  const [first] = entries;
  // Only under labels is an item listed more than once.
  return first?.type === 'header' && first.by === 'label'
    ? [...new Set(itemsOf(entries))]
    : itemsOf(entries);
}

/** A component of its own, so that a change of tab does not draw the list again. */
export function OrderReport({ entries }: { entries: readonly ListEntry[] }) {
  useReportOrder(useMemo(() => once(() => orderOf(entries)), [entries]));
  return null;
}
