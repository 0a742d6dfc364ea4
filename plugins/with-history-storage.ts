import type { ConfigPlugin } from 'expo/config-plugins';

// SEAM
export const withHistoryStorage: ConfigPlugin = (config) => config;
