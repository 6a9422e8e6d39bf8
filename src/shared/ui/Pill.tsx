import { View } from 'react-native';
import { radius, space, stylesHook } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Tints the pill. With the role `checkbox` or `radio` it is spoken too. */
  selected?: boolean;
}

/** A compact button: drawn 32 high inside a full-size touch target. */
export function Pill({
  label,
  icon,
  trailingIcon,
  selected = false,
  role = 'button',
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'text';
  const checkable = role === 'checkbox' || role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={checkable ? selected : undefined}
      feedback="shrink"
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={ink} />}
        <Text variant="tab" tone={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingHorizontal: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
