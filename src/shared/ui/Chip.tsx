import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** In place of an icon. */
  leading?: ReactNode;
  /** Overrides `tone`, for colours that are not the theme's. */
  paint?: { ground: string; ink: string; border?: string };
}

/** A small fact. For one that can be pressed, see `Pill`. */
export function Chip({
  label,
  tone = 'quiet',
  icon,
  leading,
  paint,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const ground = paint?.ground ?? colors[`${tone}Tint`];
  const ink = paint?.ink ?? colors[tone];
  return (
    <View
      style={[
        styles.chip,
        {
          backgroundColor: ground,
          borderColor: paint?.border ?? 'transparent',
        },
        style,
      ]}
      {...rest}
    >
      {leading}
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text
        variant="chip"
        numberOfLines={1}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
