import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { View } from 'react-native';
import { radius, stylesHook } from '../theme';
import type { RowProps } from './LinkRow';
import { RowContent } from './RowContent';
import { useRowStyles } from './rowStyles';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 18;

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  testID,
  ...text
}: Props) {
  const { row } = useRowStyles();
  const styles = useStyles();
  const slide = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) },
      ],
    }),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={text.label}
      accessibilityHint={text.help}
      disabled={disabled}
      testID={testID}
      style={row}
      onPress={() => onChange(!value)}
    >
      <RowContent {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  track: {
    width: 44,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.quiet,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet,
  },
  thumbOn: { backgroundColor: colors.onStrong },
}));
