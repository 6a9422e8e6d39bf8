export {
  ReportOrderContext,
  useReportOrder,
  type ListOrder,
} from './listOrder';
export {
  OpenItemContext,
  OpenItemKeyContext,
  useOpenItem,
  useOpenItemKey,
} from './openItem';
export { useRootNavigation, type Routes, type ScreenProps } from './routes';
export { visitTo, type Visit } from './visit';
export { useOpenOnWeb } from './useOpenOnWeb';
