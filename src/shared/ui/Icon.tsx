import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, useTheme, type Tone } from '../theme';
import { iconPaths } from './icons.generated';
import type { Ink } from './Text';

export type IconName = keyof typeof iconPaths;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  /** Overrides `tone`, for a colour that is not the theme's. */
  color?: string;
  /** Spoken name. Without one the icon is decoration. */
  label?: string;
  /** Only for an icon with a label. */
  testID?: string;
}

export function Icon({
  name,
  size = 20,
  tone = 'quiet',
  color,
  label,
  testID,
}: Props) {
  const { colors } = useTheme();
  const drawing = (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
    >
      <Path d={iconPaths[name]} fill={color ?? colors[tone]} />
    </Svg>
  );
  return label ? (
    <View accessible role="img" aria-label={label} testID={testID}>
      {drawing}
    </View>
  ) : (
    drawing
  );
}

/** An icon on a tinted square, heading a card. */
export function IconTile({
  name,
  tone = 'accent',
}: {
  name: IconName;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
  tile: {
    width: 32,
    height: 32,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
