import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Item, ItemKey } from '../../core/model/item';
import { ListsTabs } from '../../features/lists/screens/ListsTabs';
import {
  OpenItemContext,
  OpenItemKeyContext,
  ReportOrderContext,
  visitTo,
  type ScreenProps,
  type Visit,
} from '../../shared/navigation';
import { CrashBoundary } from '../../shared/ui';
import { DetailPane } from './DetailPane';
import { SplitView } from './SplitView';

const NO_TRAIL: Visit[] = [];

// One element, so that opening an item or dragging the divider does not render the lists again.
const lists = (
  <CrashBoundary>
    <ListsTabs />
  </CrashBoundary>
);

/** The lists and the open item. */
export function Workspace({ navigation, route }: ScreenProps<'Home'>) {
  const trail = route.params?.trail ?? NO_TRAIL;
  // Measured, because the window's own size can lag behind an iPad's split.
  const { width } = useSafeAreaFrame();
  const [order, setOrder] = useState<readonly Item[]>([]);
  const setTrail = useCallback(
    (next: Visit[]) => navigation.replaceParams({ trail: next }),
    [navigation],
  );
  const open = useCallback(
    (key: ItemKey) => {
      Keyboard.dismiss();
      setTrail([visitTo(key)]);
    },
    [setTrail],
  );

  return (
    <OpenItemContext value={open}>
      <OpenItemKeyContext value={trail.at(-1)?.key ?? null}>
        <ReportOrderContext value={setOrder}>
          <SplitView
            width={width}
            list={lists}
            detail={
              <DetailPane
                windowWidth={width}
                trail={trail}
                order={order}
                onChange={setTrail}
              />
            }
            detailOpen={trail.length > 0}
          />
        </ReportOrderContext>
      </OpenItemKeyContext>
    </OpenItemContext>
  );
}
