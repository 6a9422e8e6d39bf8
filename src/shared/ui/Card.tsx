import { View, type ViewProps } from 'react-native';
import { radius, space, stylesHook } from '../theme';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = stylesHook(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.gutter,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
}));
