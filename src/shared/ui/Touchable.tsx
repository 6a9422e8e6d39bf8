import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size, stylesHook } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `shrink` suits a control with a shape of its own; `highlight`, a row or a bare icon. */
  feedback?: 'shrink' | 'highlight';
}

/** The base of every control: big enough for a thumb, and it shows the press. */
export function Touchable({
  feedback = 'highlight',
  style,
  disabled,
  ...rest
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        !!disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = stylesHook(({ colors }) => ({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
  },
  shrink: { opacity: 0.9, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.quietTint },
  disabled: { opacity: 0.45 },
}));
