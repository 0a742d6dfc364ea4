import { Platform } from 'react-native';

import type { UiLanguage } from '@contracts/languages';

import type { SettingsService } from '../settings/settings-service';

export const DICTATION_LOCALES: Record<UiLanguage, string> = {
  en: 'en-US',
  de: 'de-DE',
  tr: 'tr-TR',
  // iOS has no Bosnian recognizer; Croatian is the closest.
  bs: Platform.OS === 'ios' ? 'hr-HR' : 'bs-BA',
  ar: 'ar-SA',
  id: 'id-ID',
  ur: 'ur-PK',
  bn: 'bn-BD',
  fa: 'fa-IR',
  fr: 'fr-FR',
};

export function getDictationLanguage(settings: SettingsService): UiLanguage {
  return settings.store.getState().dictationLanguage ?? settings.getUiLanguage();
}
