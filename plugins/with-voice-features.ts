import { type ConfigPlugin, withInfoPlist, withPlugins } from 'expo/config-plugins';

import { withCompanionFiles } from './with-companion-files';
import { withScenes } from './with-scenes';
import { LOCALES } from '../src/i18n/locales';

const { microphone, speechRecognition } = LOCALES.en.permissions;

/** The dictation library's own plugin depends on @expo/config-plugins 2, so it is not used. */
const withSpeechRecognitionPermission: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSSpeechRecognitionUsageDescription = speechRecognition;
    return modConfig;
  });

export const withVoiceFeatures: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['expo-audio', { microphonePermission: microphone, enableBackgroundPlayback: false }],
    withSpeechRecognitionPermission,
    // Signing fails with the CarPlay entitlement until Apple has granted it.
    [withScenes, { isCarPlayEnabled: process.env.CARPLAY_ENABLED === 'true' }],
    withCompanionFiles,
    '@bacons/apple-targets',
  ]);
