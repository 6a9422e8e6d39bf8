import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useTheme, type Theme } from './Themed';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Makes a hook whose styles are built once a theme, however many components use it. */
export function stylesHook<const Sheet extends Styles>(
  build: (theme: Theme) => Sheet,
) {
  const built = new WeakMap<Theme, Readonly<Sheet>>();
  return function useStyles(): Readonly<Sheet> {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
