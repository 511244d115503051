export const LOCALES = ['en', 'ms', 'zh'] as const;

export type Locale = (typeof LOCALES)[number];

/** Each language is named in itself, so that anyone can find their own. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  zh: '中文',
};

export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-MY', ms: 'ms-MY', zh: 'zh-Hans-MY' };

const isLocale = (code: string): code is Locale => LOCALES.some((locale) => locale === code);

/** Returns the first supported language among the phone's `languageCodes`, otherwise English. */
export function getPhoneLocale(languageCodes: string[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}
