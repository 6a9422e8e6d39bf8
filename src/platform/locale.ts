/** The system's language, among those that the app speaks. */
export function systemLanguage(): 'en' | 'zh' {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('zh') ? 'zh' : 'en';
}
