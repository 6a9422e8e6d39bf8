import { radius, space, stylesHook } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Something that a banner, card or toast offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

const inks = {
  filled: 'onStrong',
  outlined: 'text',
  bare: 'accent',
  danger: 'onStrong',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof inks;
  icon?: IconName;
  /** Shows a spinner and ignores presses, keeping the focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const ink = inks[variant];
  return (
    <Touchable
      aria-busy={busy}
      feedback={variant === 'bare' ? 'highlight' : 'shrink'}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      {busy ? (
        <Spinner tone={ink} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={18} />
      )}
      <Text variant="label" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  bare: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
}));
