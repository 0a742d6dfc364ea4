import { getLocales } from 'expo-localization';

import { isUiLanguage, type UiLanguage } from '@contracts/languages';

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): UiLanguage {
  // languageCode is the obsolete "in" for Indonesian on Android; languageTag is always current.
  const languages = getLocales().map(({ languageTag }) => languageTag.replace(/-.*/, ''));
  return languages.find(isUiLanguage) ?? 'en';
}
