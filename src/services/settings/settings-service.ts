import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n';
import type { KeyValueStore } from '@/storage/key-value-store';
import {
  createSettingsRepository,
  DEFAULT_SETTINGS,
  type Settings,
} from '@/storage/settings-repository';
import { isUiLanguage, type UiLanguage } from '@contracts/languages';

export interface SettingsService {
  store: StoreApi<Settings>;
  loadSettings: () => Promise<void>;
  /** Applies `fields` at once, and rejects if they could not be stored. */
  updateSettings: (fields: Partial<Settings>) => Promise<void>;
  getUiLanguage: () => UiLanguage;
}

function getDeviceLanguage(): UiLanguage {
  // languageCode is the obsolete "in" for Indonesian on Android; languageTag is always current.
  return (
    getLocales()
      .map(({ languageTag }) => languageTag.replace(/-.*/, ''))
      .find(isUiLanguage) ?? 'en'
  );
}

export function createSettingsService(storage: KeyValueStore): SettingsService {
  const repository = createSettingsRepository(storage);
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  function getUiLanguage(): UiLanguage {
    return store.getState().uiLanguage ?? getDeviceLanguage();
  }

  async function applySettings(fields: Partial<Settings>): Promise<void> {
    store.setState(fields);
    if (i18n.language !== getUiLanguage()) await i18n.changeLanguage(getUiLanguage());
  }

  return {
    store,
    getUiLanguage,
    loadSettings: async () => applySettings((await repository.read()) ?? {}),
    async updateSettings(fields) {
      await applySettings(fields);
      await repository.write(store.getState());
    },
  };
}
