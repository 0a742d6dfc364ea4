import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Settings } from '@/storage/settings-repository';
import { type UiLanguage, uiLanguageSchema } from '@contracts/languages';

import { useRuntime } from './use-runtime';
import { showToast } from './use-toast';

export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settings.store, selectValue);
}

export function useUiLanguage(): UiLanguage {
  return uiLanguageSchema.parse(useTranslation().i18n.language);
}

/** Returns a function that applies settings and tells the user if they could not be stored. */
export function useUpdateSettings(): (fields: Partial<Settings>) => Promise<void> {
  const { settings } = useRuntime();
  const { t } = useTranslation();
  return (fields) =>
    settings.updateSettings(fields).catch(() => showToast(t('common.storageFull')));
}
