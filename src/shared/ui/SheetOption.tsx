import type { ReactNode } from 'react';
import { radius, space, stylesHook } from '../theme';
import { Icon } from './Icon';
import { RowContent, type RowText } from './RowContent';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends RowText, Omit<TouchableProps, 'children'> {
  /** Makes it one of a set of choices: a `radio`, unless the role says `checkbox`. */
  selected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An inset bar in a sheet. */
export function SheetOption({
  label,
  help,
  icon,
  danger,
  selected,
  leading,
  trailing,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const oneOfMany = rest.role === 'checkbox';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      feedback="shrink"
      style={[styles.bar, selected && styles.selected, style]}
      {...rest}
    >
      {oneOfMany && (
        <Icon
          name={selected ? 'check-box-filled' : 'check-box-outline-blank'}
          tone={selected ? 'accent' : 'quiet'}
        />
      )}
      {leading}
      <RowContent label={label} help={help} icon={icon} danger={danger} />
      {trailing}
      {selected && !oneOfMany && <Icon name="check" tone="accent" />}
    </Touchable>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accentTint },
}));
