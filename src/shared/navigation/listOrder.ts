import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import type { Item } from '../../core/model/item';

export const ReportOrderContext = createContext<
  (items: readonly Item[]) => void
>(() => {});

/** Tells Previous and Next what the focused list shows, top to bottom. */
export function useReportOrder(items: readonly Item[]) {
  const report = useContext(ReportOrderContext);
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) {
      report(items);
    }
  }, [focused, items, report]);
}
