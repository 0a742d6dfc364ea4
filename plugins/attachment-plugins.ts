import type { ExpoConfig } from 'expo/config';

// SEAM
export const ATTACHMENT_PLUGINS: NonNullable<ExpoConfig['plugins']> = [];
