// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { memoize } from 'es-toolkit/function';
import i18next, { type TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/zh-cn';
import { useSyncExternalStore } from 'react';
import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'zh';

const momentLocales: Record<Language, string> = { en: 'en', zh: 'zh-cn' };

i18next.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings end up in <Text> and notifications, never in HTML.
  interpolation: { escapeValue: false },
});
// Loading a moment locale also selects it.
moment.locale(momentLocales.en);

const translate = i18next.t as (key: string, values?: object) => string;
const plainText = memoize((key: string) => translate(key));

/** Strings with no values are kept, because looking them up took a tenth of each render. */
const translator = () =>
  ((key: string, values?: object) =>
    values ? translate(key, values) : plainText(key)) as TFunction;

/** For code with no screen. Components use `useTranslation`, which follows a switch. */
export const t = translator();

let current = { t, language: 'en' as Language };
const listeners = new Set<() => void>();

/** Switches strings and dates together, at once. */
export function setLanguage(language: Language): void {
  if (language === current.language) return;
  // On a phone, a language is loaded here, where it is first used.
  if (language === 'zh') i18next.addResourceBundle('zh', 'translation', zh);
  moment.locale(momentLocales[language]);
  i18next.changeLanguage(language);
  plainText.cache.clear();
  current = { t: translator(), language };
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTranslation = () =>
  useSyncExternalStore(subscribe, () => current);
