import type { ConsoleConfig } from '@functions/moderation/console-config';

// SEAM
export function createDevelopmentConsoleConfig(): ConsoleConfig {
  return {};
}
