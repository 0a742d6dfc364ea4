import type { ExpoConfig } from 'expo/config';

import { LOCALES } from '../src/i18n/locales';

/** The iOS permission prompts in every UI language. */
export const PERMISSION_LOCALES: ExpoConfig['locales'] = Object.fromEntries(
  Object.entries(LOCALES).map(([language, { permissions }]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSMicrophoneUsageDescription: permissions.microphone,
        NSPhotoLibraryUsageDescription: permissions.photos,
        NSSpeechRecognitionUsageDescription: permissions.speechRecognition,
      },
    },
  ]),
);
