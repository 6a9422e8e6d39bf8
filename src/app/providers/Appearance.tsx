import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance as SystemAppearance } from 'react-native';
import { setLanguage } from '../../i18n';
import { systemLanguage } from '../../platform/locale';
import { Themed } from '../../shared/theme';
import { useSnapshot } from '../../shared/tracker';

/** Applies the theme and the language that the settings name. */
export function Appearance({ children }: { children: ReactNode }) {
  const theme = useSnapshot(({ settings }) => settings.theme);
  const accent = useSnapshot(({ settings }) => settings.accent);
  const language = useSnapshot(({ settings }) => settings.language);
  useLayoutEffect(() => {
    setLanguage(language === 'system' ? systemLanguage() : language);
  }, [language]);
  // Pickers, keyboards and dialogs are drawn by the system.
  useLayoutEffect(() => {
    SystemAppearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  }, [theme]);
  return (
    <Themed mode={theme} accent={accent}>
      {children}
    </Themed>
  );
}
