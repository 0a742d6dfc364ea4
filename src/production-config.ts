import { z } from 'zod';

import { baseUrlSchema, type ParameterValues, parseParameters } from '@contracts/parameters';

const APP_PARAMETERS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_BASE_URL: baseUrlSchema,
  EXPO_PUBLIC_BUGSNAG_API_KEY: z.string().min(1),
};

export function readProductionConfig(): ParameterValues<typeof APP_PARAMETERS> {
  // Expo inlines only variables that are read by their full name.
  return parseParameters(APP_PARAMETERS, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_BASE_URL: process.env.EXPO_PUBLIC_FUNCTIONS_BASE_URL,
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  });
}
