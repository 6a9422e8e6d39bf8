import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useRef } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { KINDS, type Kind } from '../../../core/model/item';
import type { Tracker } from '../../../core/tracker';
import { stylesHook } from '../../../shared/theme';
import { useTracker } from '../../../shared/tracker';
import { KindList, type Matches } from '../components/KindList';
import { KindTabBar } from '../components/KindTabBar';
import { ListsTopBar } from '../components/ListsTopBar';
import { MissingPrompt } from '../notices/MissingPrompt';
import { Notices } from '../notices/Notices';
import { OfflineBanner } from '../notices/OfflineBanner';
import { RowCommands } from '../rows/RowCommands';
import { Selection, useSelection } from '../selection/Selection';
import { SelectionBar } from '../selection/SelectionBar';

const Tabs = createBottomTabNavigator<Record<Kind, undefined>>();
/** A change of language mounts the tabs afresh. */
const lastTabs = new WeakMap<Tracker, Kind>();

// Notices come and go with a sync, so they sit below the list, where they push no row aside.
function Foot(props: BottomTabBarProps) {
  const selected = useSelection();
  return (
    <>
      <Notices />
      {selected ? <SelectionBar keys={selected} /> : <KindTabBar {...props} />}
    </>
  );
}

const renderFoot = (props: BottomTabBarProps) => <Foot {...props} />;

export function ListsTabs() {
  const styles = useStyles();
  const tracker = useTracker();
  const inFront = useRef<Matches>(null);
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <Selection>
        <RowCommands>
          <ListsTopBar listed={() => inFront.current?.items() ?? []} />
          <OfflineBanner />
          <Tabs.Navigator
            initialRouteName={lastTabs.get(tracker)}
            screenListeners={({ route }) => ({
              focus: () => lastTabs.set(tracker, route.name),
            })}
            tabBar={renderFoot}
            screenOptions={{ headerShown: false, sceneStyle: styles.page }}
          >
            {KINDS.map(kind => (
              <Tabs.Screen key={kind} name={kind}>
                {() => <KindList kind={kind} inFrontRef={inFront} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        </RowCommands>
      </Selection>
      <MissingPrompt />
    </SafeAreaView>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
