import type { ParameterValues } from '@contracts/parameters';

// SEAM: plain data only, because every function loads this file. See ../models/model-config.ts.
export type StoreConfig = object;

export const STORE_PARAMETERS = {};
export const STORE_SECRETS = {};

export function createStoreConfig(
  _values: ParameterValues<typeof STORE_PARAMETERS> | object,
): StoreConfig {
  return {};
}
