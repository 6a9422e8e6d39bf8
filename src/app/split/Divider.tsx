import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useTranslation } from '../../i18n';
import { radius, size, stylesHook } from '../../shared/theme';
import { usableRatio } from './paneWidths';

interface Props {
  ratio: number;
  windowWidth: number;
  onMove: (ratio: number) => void;
  onSettle: (ratio: number) => void;
}

const STEP = 0.04;
const HANDLE_HEIGHT = 72;
/** By key, or by a screen reader's action. */
const MOVES: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  decrement: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  increment: STEP,
  Home: -1,
  End: 1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const percent = (ratio: number) => Math.round(ratio * 100);

/** The handle on the line between the panes. */
export function Divider({ ratio, windowWidth, onMove, onSettle }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const grabOffset = useRef(0);
  const ratioAt = (x: number) => (x - grabOffset.current) / windowWidth;

  const drag = usePanGesture({
    // The callbacks write to a ref, which a worklet would freeze.
    disableReanimated: true,
    minDistance: 1,
    activeCursor: 'col-resize',
    onBegin: ({ absoluteX }) => {
      grabOffset.current = absoluteX - ratio * windowWidth;
      setHeld(true);
    },
    onUpdate: ({ absoluteX }) => onMove(ratioAt(absoluteX)),
    onDeactivate: ({ absoluteX }) => onSettle(ratioAt(absoluteX)),
    onFinalize: () => setHeld(false),
  });

  const nudge = (name: string) => {
    const move = MOVES[name];
    if (move) {
      onSettle(ratio + move);
    }
  };

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        tabIndex={0}
        // Unlike the role `slider`, this makes a phone's screen reader offer the two actions.
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        aria-label={t('shell.divider')}
        aria-valuemin={percent(usableRatio(0, windowWidth))}
        aria-valuemax={percent(usableRatio(1, windowWidth))}
        aria-valuenow={percent(ratio)}
        aria-valuetext={`${percent(ratio)}%`}
        onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
        onKeyDown={event => nudge(event.nativeEvent.key)}
        style={[styles.handle, { left: ratio * windowWidth - size.touch / 2 }]}
      >
        <View style={[styles.grip, held && styles.held]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '50%',
    marginTop: -HANDLE_HEIGHT / 2,
    width: size.touch,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  grip: {
    width: 5,
    height: 40,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet,
  },
  held: { height: 56, backgroundColor: colors.accent },
}));
