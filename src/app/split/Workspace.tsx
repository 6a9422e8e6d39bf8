import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ListsTabs } from '../../features/lists/screens/ListsTabs';
import { SetAsideContext } from '../../shared/item';
import { useShortcuts } from '../../shared/keys';
import {
  OpenItemContext,
  OpenItemKeyContext,
  ReportOrderContext,
} from '../../shared/navigation';
import { CrashBoundary } from '../../shared/ui';
import { KeyListener } from '../keys/KeyListener';
import { ShortcutsSheet } from '../keys/ShortcutsSheet';
import { useSetTrail, useTrail } from '../navigation/Trail';
import { DetailPane } from './DetailPane';
import { ItemShortcuts } from './ItemShortcuts';
import { PaneBar } from './PaneBar';
import { fitsTwoPanes } from './paneWidths';
import { SplitView } from './SplitView';
import { Stepper } from './Stepper';
import { useChosenItem } from './useChosenItem';

// One element, so that opening an item or dragging the divider does not render the lists again.
const lists = (
  <CrashBoundary>
    <ListsTabs />
  </CrashBoundary>
);

/** The lists and the open item. */
export function Workspace() {
  const trail = useTrail();
  const setTrail = useSetTrail();
  const isOpen = trail.length > 0;
  // Measured, because the window's own size can lag behind an iPad's split.
  const { width } = useSafeAreaFrame();
  const twoPanes = fitsTwoPanes(width);
  const { cursor, key, item, open, goOn } = useChosenItem(
    trail,
    setTrail,
    twoPanes,
  );
  const [folded, setFolded] = useState(false);
  const [helping, setHelping] = useState(false);
  const listHidden = twoPanes ? folded : isOpen;

  const fold = () => setFolded(!folded);
  const help = () => setHelping(true);
  const showList = twoPanes ? fold : () => open(null);
  useShortcuts({
    help,
    fold: twoPanes ? fold : undefined,
    showList: listHidden ? showList : undefined,
  });

  const bar = (
    <PaneBar twoPanes={twoPanes} folded={folded} onFold={fold} onHelp={help}>
      {isOpen && <Stepper cursor={cursor} />}
    </PaneBar>
  );
  return (
    <OpenItemContext value={open}>
      <OpenItemKeyContext value={key}>
        <ReportOrderContext value={cursor.setOrder}>
          <SetAsideContext value={goOn}>
            <SplitView
              width={width}
              list={lists}
              listHidden={listHidden}
              detail={
                <DetailPane
                  windowWidth={width}
                  trail={trail}
                  bar={bar}
                  onChange={setTrail}
                />
              }
            />
          </SetAsideContext>
        </ReportOrderContext>
      </OpenItemKeyContext>
      <SetAsideContext value={keys => goOn(keys, true)}>
        <ItemShortcuts chosen={item} />
      </SetAsideContext>
      <KeyListener />
      <ShortcutsSheet visible={helping} onClose={() => setHelping(false)} />
    </OpenItemContext>
  );
}
