import type { UiLanguage } from '@contracts/languages';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  de: 'Deutsch',
  tr: 'Türkçe',
  bs: 'Bosanski',
  ar: 'العربية',
  id: 'Bahasa Indonesia',
  ur: 'اردو',
  bn: 'বাংলা',
  fa: 'فارسی',
  fr: 'Français',
};
