import path from 'node:path';

import type { ConsoleConfig } from '@functions/moderation/console-config';

import { getLoopbackUrl, PORTS } from '../addresses';

export function createDevelopmentConsoleConfig(): ConsoleConfig {
  // The Functions emulator runs in dev/functions; scripts and tests run in the repository root.
  const repositoryRoot = process.env.FUNCTIONS_EMULATOR ? '../..' : '.';
  return {
    assetDirectory: path.resolve(repositoryRoot, '.local/console'),
    apiKey: 'development',
    authOrigins: [getLoopbackUrl(PORTS.auth)],
  };
}
