// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/zh-cn';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'zh';

const momentLocales: Record<Language, string> = { en: 'en', zh: 'zh-cn' };

i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings end up in <Text> and notifications, never in HTML.
  interpolation: { escapeValue: false },
});
// Loading a moment locale also selects it.
moment.locale(momentLocales.en);

/** Switches strings and dates together, at once. */
export function setLanguage(language: Language): void {
  // On a phone, a language is loaded here, where it is first used.
  if (language === 'zh') i18next.addResourceBundle('zh', 'translation', zh);
  moment.locale(momentLocales[language]);
  i18next.changeLanguage(language);
}

/** For code with no screen. Components use `useTranslation`, which follows a switch. */
export const t = i18next.t;

export { useTranslation } from 'react-i18next';
