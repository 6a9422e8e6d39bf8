import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect } from 'react';
import type { Item } from '../../core/model/item';

/** What a list shows, top to bottom. A function, because most orders are never asked for. */
export type ListOrder = () => readonly Item[];

export const ReportOrderContext = createContext<(order: ListOrder) => void>(
  () => {},
);

/** Gives Previous and Next the order of the list in front. */
export function useReportOrder(order: ListOrder) {
  const report = useContext(ReportOrderContext);
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) report(order);
  }, [focused, order, report]);
}
