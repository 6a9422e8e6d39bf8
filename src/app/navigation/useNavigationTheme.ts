import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../../shared/theme';

/** Colours what the navigators draw themselves, so that nothing flashes white between screens. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}
