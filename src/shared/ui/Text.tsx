import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type TextVariant, type Tone } from '../theme';

export type Ink = Tone | 'text' | 'onStrong';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
}

export function Text({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[typeScale[variant], { color: colors[tone] }, style]}
      {...rest}
    />
  );
}
