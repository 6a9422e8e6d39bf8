import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { colorsFor, type AccentName, type Colors, type Scheme } from './colors';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

function themeFor(scheme: Scheme, accent: AccentName): Theme {
  return { scheme, colors: colorsFor(scheme, accent) };
}

const ThemeContext = createContext(themeFor('light', 'blue'));

interface Props {
  mode: 'system' | Scheme;
  accent: AccentName;
  children: ReactNode;
}

export function Themed({ mode, accent, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => themeFor(scheme, accent), [scheme, accent]);
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
