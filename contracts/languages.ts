import { z } from 'zod';

export const UI_LANGUAGES = ['en', 'de', 'tr', 'bs', 'ar', 'id', 'ur', 'bn', 'fa', 'fr'] as const;
export const uiLanguageSchema = z.enum(UI_LANGUAGES);
export type UiLanguage = z.infer<typeof uiLanguageSchema>;

/** A bare ISO 639 code. Questions and answers are not limited to `UI_LANGUAGES`. */
export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}$/);

export type Direction = 'ltr' | 'rtl';

const RTL_LANGUAGES: readonly string[] = ['ar', 'ur', 'fa'];

export function isUiLanguage(language: string): language is UiLanguage {
  return UI_LANGUAGES.some((uiLanguage) => uiLanguage === language);
}

export function getLanguageDirection(language: string): Direction {
  return RTL_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}
