import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { BASE_CONFIG } from '../app.config';

const config: ExpoConfig = {
  ...BASE_CONFIG,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
