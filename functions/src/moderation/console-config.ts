import type { ParameterValues } from '@contracts/parameters';

// SEAM: plain data only, because every function loads this file. See ../models/model-config.ts.
export type ConsoleConfig = object;

export const CONSOLE_PARAMETERS = {};

export function createConsoleConfig(
  _values: ParameterValues<typeof CONSOLE_PARAMETERS> | object,
): ConsoleConfig {
  return {};
}
