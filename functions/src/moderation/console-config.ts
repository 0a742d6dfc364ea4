import path from 'node:path';

import { z } from 'zod';

import type { ParameterValues } from '@contracts/parameters';

export interface ConsoleConfig {
  /** The absolute path of the files that `bundleConsole` wrote. */
  assetDirectory: string;
  /** The Firebase web API key. It identifies the project and is not a secret. */
  apiKey: string;
  /** The origins of Firebase Authentication. The page may connect to no other foreign origin. */
  authOrigins: string[];
}

export const CONSOLE_PARAMETERS = {
  // The pattern makes the value safe in an HTML attribute.
  CONSOLE_API_KEY: z.string().regex(/^[\w-]+$/),
};

export function createConsoleConfig(
  values: ParameterValues<typeof CONSOLE_PARAMETERS>,
): ConsoleConfig {
  return {
    assetDirectory: path.resolve('console'),
    apiKey: values.CONSOLE_API_KEY,
    authOrigins: ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'],
  };
}
