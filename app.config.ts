// Expo compiles this file only; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { ATTACHMENT_PLUGINS } from './plugins/attachment-plugins';
import { PERMISSION_LOCALES } from './plugins/permission-texts';
import { withDisabledUrlCache } from './plugins/with-disabled-url-cache';
import { withHistoryStorage } from './plugins/with-history-storage';
import { withVoiceFeatures } from './plugins/with-voice-features';
import { BRAND_COLORS, DARK_COLORS } from './src/constants/colors';

const APPLICATION_ID = 'app.tabayyun.chat';

/** The configuration without native plugins, which dev/ shares. */
export const BASE_CONFIG: ExpoConfig = {
  name: 'Tabayyun',
  slug: 'tabayyun',
  description: 'Islamic Q Chat',
  version,
  scheme: 'tabayyun',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

const config: ExpoConfig = {
  ...BASE_CONFIG,
  icon: './assets/icon.png',
  locales: PERMISSION_LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // Chats may reveal religious beliefs, so they stay out of device backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLORS.gradientStart,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: BRAND_COLORS.gradientStart,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    ...ATTACHMENT_PLUGINS,
  ],
};

export default function createConfig({ config: initialConfig }: ConfigContext): ExpoConfig {
  return withVoiceFeatures(
    withHistoryStorage(withDisabledUrlCache({ ...initialConfig, ...config })),
  );
}
