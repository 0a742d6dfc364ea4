import type { ExpoConfig } from 'expo/config';

import { LOCALES } from '../src/i18n/locales';

const { camera, photos, microphone } = LOCALES.en.permissions;

export const ATTACHMENT_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-image-picker',
    // `microphonePermission: false` would also remove the permission that dictation needs.
    { cameraPermission: camera, photosPermission: photos, microphonePermission: microphone },
  ],
];
