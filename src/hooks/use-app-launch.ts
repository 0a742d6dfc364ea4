import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import type { AppRuntime } from '@/services/app-runtime';
import { getLanguageDirection } from '@contracts/languages';

async function restoreState({ settings, session, services }: AppRuntime): Promise<void> {
  await Promise.all([settings.loadSettings(), session.loadSession()]);
  await services.applyDirection(getLanguageDirection(settings.getUiLanguage()));
}

/** Keeps the splash screen until the fonts, settings and session are loaded, and returns true then. */
export function useAppLaunch(runtime: AppRuntime): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(runtime)
      .catch(runtime.services.crashReporter.reportError)
      .then(() => setIsStateRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
