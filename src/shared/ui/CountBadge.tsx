import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { Text } from './Text';

interface Props extends ViewProps {
  count: number;
  /** `quiet` is a plain tally; the others call for attention. */
  tone?: Tone;
}

/** Draws nothing at 0. */
export function CountBadge({ count, tone = 'accent', style, ...rest }: Props) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  const quiet = tone === 'quiet';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: quiet ? colors.quietTint : colors[tone] },
        style,
      ]}
      {...rest}
    >
      <Text
        variant="chip"
        tone={quiet ? 'quiet' : 'onStrong'}
        style={styles.digits}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
  },
  digits: { fontVariant: ['tabular-nums'] },
});
