import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Item } from '../../../core/model/item';
import { useTranslation } from '../../../i18n';
import { ItemRow } from '../../../shared/item';
import { useOpenItem } from '../../../shared/navigation';
import { stylesHook } from '../../../shared/theme';
import { useRowCommands } from './RowMenus';
import { SwipeActions } from './SwipeActions';

interface Props {
  /** The entry's key: grouped by label, one item can have several rows. */
  id: string;
  item: Item;
  selected: boolean;
  unnamed: boolean;
  /** This is the list's one row that may stand open. */
  swiped: boolean;
  onSwiped: (update: (id: string | null) => string | null) => void;
}

export const SwipeRow = memo(function SwipeRowContent({
  id,
  item,
  selected,
  unnamed,
  swiped,
  onSwiped,
}: Props) {
  // The actions' names follow the language.
  useTranslation();
  const styles = useStyles();
  const openItem = useOpenItem();
  const { actionsFor, showMenu, filterByLabel } = useRowCommands();
  const actions = actionsFor(item);
  const swipeable = useRef<SwipeableMethods>(null);
  const [revealedId, setRevealedId] = useState<string>();
  const revealed = revealedId === id;

  // A browser ends a swipe with a click on whatever was dragged.
  const dragged = useRef(false);
  const unlessDragged =
    <Args extends unknown[]>(act: (...args: Args) => void) =>
    (...args: Args) => {
      if (!dragged.current) {
        act(...args);
      }
    };

  useEffect(() => {
    if (revealed && !swiped) {
      swipeable.current?.close();
    }
  }, [revealed, swiped]);

  useLayoutEffect(() => {
    const recycled = revealedId !== undefined && revealedId !== id;
    if (recycled) {
      swipeable.current?.reset();
      setRevealedId(undefined);
    }
  }, [id, revealedId]);

  const letGo = () => onSwiped(open => (open === id ? null : open));

  return (
    <View
      style={styles.row}
      onStartShouldSetResponderCapture={() => {
        dragged.current = false;
        return false;
      }}
    >
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        rightThreshold={40}
        childrenContainerStyle={styles.face}
        onSwipeableOpenStartDrag={() => {
          dragged.current = true;
          setRevealedId(id);
          onSwiped(() => id);
        }}
        onSwipeableClose={() => {
          dragged.current = false;
          setRevealedId(undefined);
          letGo();
        }}
        renderRightActions={() => (
          <SwipeActions actions={revealed ? actions : []} onChosen={letGo} />
        )}
      >
        <ItemRow
          item={item}
          selected={selected}
          unnamed={unnamed}
          onPress={unlessDragged(openItem)}
          onLongPress={unlessDragged(() => showMenu(item))}
          onLabel={unlessDragged(filterByLabel)}
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ name }) => name === nativeEvent.actionName)
              ?.onPress()
          }
        />
      </Swipeable>
    </View>
  );
});

const useStyles = stylesHook(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.line },
  face: { backgroundColor: colors.card },
}));
