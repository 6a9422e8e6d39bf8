import { ItemDetail } from '../../features/item';
import { useShortcuts } from '../../shared/keys';
import {
  OpenItemContext,
  visitTo,
  type ScreenProps,
} from '../../shared/navigation';
import { useShowList } from './useShowList';

/** An item on top of a page other than the lists. */
export function ItemScreen({ navigation, route }: ScreenProps<'Item'>) {
  const { visit } = route.params;
  const showList = useShowList();
  useShortcuts({ close: navigation.goBack });
  return (
    <OpenItemContext
      value={key => navigation.push('Item', { visit: visitTo(key) })}
    >
      <ItemDetail
        key={visit.id}
        visit={visit}
        exit="back"
        onExit={navigation.goBack}
        onFilter={kind => showList(kind, [])}
      />
    </OpenItemContext>
  );
}
