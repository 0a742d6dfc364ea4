import { createStore, type StoreApi } from 'zustand/vanilla';

import { deviceStore, type KeyValueStore } from '@/storage/key-value-store';

import { type ApiClient, createApiClient } from './api/api-client';
import type { AppServices } from './app-services';
import { createSessionService, type SessionService } from './auth/session-service';
import { createSettingsService, type SettingsService } from './settings/settings-service';

/** The long-lived objects on which every feature's service depends. */
export interface CoreRuntime {
  services: AppServices;
  storage: KeyValueStore;
  api: ApiClient;
  /** `isOnline` is null until the device has reported its state. */
  connectivity: StoreApi<{ isOnline: boolean | null }>;
  /** False while the device has not reported its state. */
  isOffline: () => boolean;
  settings: SettingsService;
  session: SessionService;
}

export function createCoreRuntime(
  services: AppServices,
  storage: KeyValueStore = deviceStore,
): CoreRuntime {
  const connectivity = createStore<{ isOnline: boolean | null }>(() => ({ isOnline: null }));
  services.connectivityMonitor.subscribe((isOnline) => connectivity.setState({ isOnline }));
  const isOffline = (): boolean => connectivity.getState().isOnline === false;
  const api = createApiClient(services, isOffline);
  const settings = createSettingsService({ services, storage });
  const session = createSessionService({ services, storage, api, settings });
  return { services, storage, api, connectivity, isOffline, settings, session };
}
