import { Image, StyleSheet, View } from 'react-native';
import { radius, stylesHook } from '../theme';
import { Text } from './Text';

interface Props {
  name: string;
  url?: string | null;
  size?: number;
  faded?: boolean;
}

/** The initial shows until the picture has loaded, and stays if it never does. */
export function Avatar({ name, url, size = 34, faded }: Props) {
  const styles = useStyles();
  const [initial = '?'] = name;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size },
        faded && styles.faded,
      ]}
    >
      <Text
        variant="label"
        tone="quiet"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
      {/* Keyed, so that a recycled row never shows the previous author's picture. */}
      {!!url && (
        <Image
          key={url}
          source={{ uri: url }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  faded: { opacity: 0.45 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.quietTint,
  },
}));
