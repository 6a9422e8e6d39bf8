import { View } from 'react-native';
import { radius, stylesHook } from '../theme';

interface Props {
  /** Spoken name. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: Props) {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
