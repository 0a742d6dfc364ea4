import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import { createAppRuntime } from '@/services/app-runtime';
import type { AppServices } from '@/services/app-services';

/** Starts the app on `services`. `Wrapper` surrounds the screens, inside the app's providers. */
export function registerApp(
  services: AppServices,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  const runtime = createAppRuntime(services);
  const routes = require.context('./app');

  registerRootComponent(() => (
    <AppProviders runtime={runtime} Wrapper={Wrapper}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
}
