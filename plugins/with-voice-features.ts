import type { ConfigPlugin } from 'expo/config-plugins';

// SEAM
export const withVoiceFeatures: ConfigPlugin = (config) => config;
