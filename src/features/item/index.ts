export type { ItemScrolling } from './conversation/VisitView';
export { ItemDetail } from './screens/ItemDetail';
