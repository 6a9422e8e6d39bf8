import type { Kind } from '../../core/model/item';
import { useRootNavigation, type Visit } from '../../shared/navigation';

/** Brings the list of one kind to the front, with this trail open beside it. */
export function useShowList() {
  const navigation = useRootNavigation();
  return (kind: Kind, trail: Visit[]) =>
    navigation.popTo('Home', { screen: kind, trail });
}
