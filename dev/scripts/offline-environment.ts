/** Without these settings, Expo and the Firebase tools contact outside hosts and a cloud metadata address. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';

export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise `expo start` downloads React Native DevTools and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  // Emulator workers set K_SERVICE, which overrides METADATA_SERVER_DETECTION.
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${PORTS.fakeServices}`,
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_EMULATOR_PARALLEL: '8',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

/** Points the Admin SDK of this process at the emulators. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  });
}

/** Writes a CLI configuration without analytics and message of the day, and returns the CLI's environment. */
export function prepareFirebaseCliEnvironment(): Record<string, string> {
  const configDirectory = path.resolve('.local/firebase-cli');
  mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return { ...OFFLINE_ENVIRONMENT, npm_config_offline: 'true', XDG_CONFIG_HOME: configDirectory };
}
