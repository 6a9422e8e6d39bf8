import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Item } from '../../../core/model/item';
import type { SwipeAction } from '../../../core/model/settings/display';
import { draggableSideways } from '../../../platform/lists';
import { useTheme } from '../../../shared/theme';
import { ActionButton } from '../rows/ActionButton';
import { actionLooks, actionOn } from '../rows/rowActions';
import { useRowCommands } from '../rows/RowCommands';
import { BUTTON_WIDTH } from './swipeRange';
import type { Swipe } from './useSwipe';
import { useSwipeStage } from './useSwipeStage';

interface Props {
  id: string;
  item: Item;
  swipe: Swipe;
  /** A copy of the row, which is what slides. */
  children: ReactNode;
}

/** Covers a row while it is swiped. */
export function SwipeTray({ id, item, swipe, children }: Props) {
  const { colors } = useTheme();
  const { run } = useRowCommands();
  const { shift, range, swipeActions, longSwipe } = swipe;
  const stage = useSwipeStage(shift, range);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  const single: SwipeAction[] = longSwipe === 'nothing' ? [] : [longSwipe];
  const actions = (stage === 'buttons' ? swipeActions : single).map(action =>
    actionOn([item], action),
  );
  const grounds = actions.map(action => colors[actionLooks[action].tone]);
  const width =
    stage === 'buttons' ? -range.openLeft / actions.length : BUTTON_WIDTH;

  return (
    <View
      style={[
        styles.tray,
        stage !== 'right' && styles.atEnd,
        { backgroundColor: grounds[0] ?? colors.inset },
      ]}
      onStartShouldSetResponderCapture={() => swipe.touch({ id, item })}
    >
      {actions.map((action, place) => (
        <ActionButton
          key={place}
          action={action}
          ink="onStrong"
          style={{ width, backgroundColor: grounds[place] }}
          onPress={() => {
            swipe.close();
            run(action, [item]);
          }}
        />
      ))}
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, position]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    ...draggableSideways,
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  atEnd: { justifyContent: 'flex-end' },
});
