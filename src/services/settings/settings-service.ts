import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n';
import {
  createSettingsRepository,
  DEFAULT_SETTINGS,
  type Settings,
} from '@/storage/settings-repository';
import type { UiLanguage } from '@contracts/languages';

import type { CoreRuntime } from '../core-runtime';
import { getDeviceLanguage } from '../device/device-language';

export interface SettingsService {
  store: StoreApi<Settings>;
  loadSettings: () => Promise<void>;
  /** Applies `fields` at once, and rejects if they could not be stored. */
  updateSettings: (fields: Partial<Settings>) => Promise<void>;
  getUiLanguage: () => UiLanguage;
}

export function createSettingsService({
  services,
  storage,
}: Pick<CoreRuntime, 'services' | 'storage'>): SettingsService {
  const repository = createSettingsRepository(storage);
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  function getUiLanguage(): UiLanguage {
    return store.getState().uiLanguage ?? getDeviceLanguage();
  }

  async function applySettings(fields: Partial<Settings>): Promise<void> {
    store.setState(fields);
    if (fields.theme) services.applyTheme(fields.theme);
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
