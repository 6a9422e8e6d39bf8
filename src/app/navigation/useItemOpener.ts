import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { ItemKey } from '../../core/model/item';
import { t } from '../../i18n';
import { visitTo, type Routes } from '../../shared/navigation';
import { useTracker } from '../../shared/tracker';
import { useToast } from '../../shared/ui';
import { useSetTrail } from './Trail';

/** Opens an item from wherever the user is. Any page but the lists stays beneath it, with what was typed there. */
export function useItemOpener(container: NavigationContainerRef<Routes>) {
  const tracker = useTracker();
  const toast = useToast();
  const setTrail = useSetTrail();
  return useCallback(
    (key: ItemKey) => {
      if (!tracker.item(key)) {
        toast({ message: t('item.gone.title') });
        return;
      }
      const visit = visitTo(key);
      const top = container.getRootState()?.routes.at(-1);
      if (top?.name === 'Home') {
        setTrail([visit]);
      } else if (top?.name === 'Item') {
        container.navigate('Item', { visit });
      } else {
        container.dispatch(StackActions.push('Item', { visit }));
      }
    },
    [container, tracker, toast, setTrail],
  );
}
