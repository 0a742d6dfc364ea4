import type { ParameterValues } from '@contracts/parameters';

// SEAM: plain data only, because every function loads this file. See ../models/model-config.ts.
export type IdentityConfig = object;

export const IDENTITY_PARAMETERS = {};
export const IDENTITY_SECRETS = {};

export function createIdentityConfig(
  _values: ParameterValues<typeof IDENTITY_PARAMETERS> | object,
): IdentityConfig {
  return {};
}
