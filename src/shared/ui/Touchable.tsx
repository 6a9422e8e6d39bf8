import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size, stylesHook } from '../theme';
import { acceptTap, type Repeats } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'>, Repeats {
  style?: StyleProp<ViewStyle>;
  /** `shrink` suits a control with a shape of its own; `highlight`, a row or a bare icon. */
  feedback?: 'shrink' | 'highlight';
}

/** These stay where they are and show their state, so a quick second tap is meant. */
const isToggle = (props: TouchableProps) =>
  props.role === 'switch' ||
  props.role === 'checkbox' ||
  props.role === 'tab' ||
  props['aria-expanded'] !== undefined;

/** The base of every control: it is big enough for a thumb, shows the press, and takes a double tap as one. */
export function Touchable({
  feedback = 'highlight',
  style,
  disabled,
  repeatable,
  toggles,
  onPress,
  ...rest
}: TouchableProps) {
  const styles = useStyles();
  const repeats = { repeatable: repeatable ?? isToggle(rest), toggles };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={event => acceptTap(event, repeats) && onPress?.(event)}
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
