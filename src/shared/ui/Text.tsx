import { mapValues } from 'es-toolkit/object';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { stylesHook, typeScale, type TextVariant, type Tone } from '../theme';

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
  const inks = useInks();
  return (
    <NativeText style={[variants[variant], inks[tone], style]} {...rest} />
  );
}

const variants = StyleSheet.create(typeScale);
const useInks = stylesHook(({ colors }) =>
  mapValues(colors, color => ({ color })),
);
