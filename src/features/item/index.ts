export { ItemDetail } from './screens/ItemDetail';
