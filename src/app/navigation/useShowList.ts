import type { Kind } from '../../core/model/item';
import { useRootNavigation, type Visit } from '../../shared/navigation';
import { useSetTrail } from './Trail';

/** Brings the list of one kind to the front, with this trail open beside it. */
export function useShowList() {
  const navigation = useRootNavigation();
  const setTrail = useSetTrail();
  return (kind: Kind, trail: Visit[]) => {
    navigation.popTo('Home', { screen: kind });
    setTrail(trail);
  };
}
