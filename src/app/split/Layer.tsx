import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Coverable } from '../../platform/coverable';
import { space, stylesHook } from '../../shared/theme';

interface Props {
  width: number;
  covered: boolean;
  /** It slides in and out, and can be swiped away. */
  slides: boolean;
  onLeave: () => void;
  children: (leave: () => void) => ReactNode;
}

const SLIDE = { duration: 200 };
/** How far ahead a flick is taken to carry. */
const FLICK_SECONDS = 0.2;

/** Behaves like a pushed screen, but lives in a pane and so outlasts a change of layout. */
export function Layer({ width, covered, slides, onLeave, children }: Props) {
  const styles = useStyles();

  const shift = useSharedValue(slides ? width : 0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.value }],
  }));

  useEffect(() => {
    shift.set(withTiming(0, SLIDE));
  }, [shift]);

  const leave = useCallback(() => {
    if (!slides) {
      onLeave();
      return;
    }
    shift.set(
      withTiming(width, SLIDE, finished => {
        'worklet';
        if (finished) {
          scheduleOnRN(onLeave);
        }
      }),
    );
  }, [slides, shift, width, onLeave]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android' && !covered) {
        const button = BackHandler.addEventListener('hardwareBackPress', () => {
          leave();
          return true;
        });
        return () => button.remove();
      }
    }, [covered, leave]),
  );

  const edgeSwipe = usePanGesture({
    runOnJS: true,
    enabled: slides && !covered,
    hitSlop: { left: 0, width: space.lg },
    activeOffsetX: space.sm,
    failOffsetY: [-space.md, space.md],
    onUpdate: ({ translationX }) => shift.set(Math.max(translationX, 0)),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      if (!canceled && translationX + velocityX * FLICK_SECONDS > width / 2) {
        leave();
      } else {
        shift.set(withTiming(0, SLIDE));
      }
    },
  });

  return (
    <GestureDetector gesture={edgeSwipe} touchAction="auto" userSelect="auto">
      <Animated.View
        onAccessibilityEscape={leave}
        style={[StyleSheet.absoluteFill, position]}
      >
        <Coverable covered={covered} style={styles.page}>
          {children(leave)}
        </Coverable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
