import { StyleSheet } from 'react-native';
import { radius } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import type { Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken name. */
  label: string;
  tone?: Ink;
  size?: number;
  /** Shows a spinner in place of the icon; it can still be pressed. */
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'text',
  size = 22,
  busy,
  style,
  ...rest
}: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      {busy ? <Spinner /> : <Icon name={icon} tone={tone} size={size} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.md },
});
