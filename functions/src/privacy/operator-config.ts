import type { ParameterValues } from '@contracts/parameters';

// SEAM: plain data only, because every function loads this file. See ../models/model-config.ts.
export type OperatorConfig = object;

export const OPERATOR_PARAMETERS = {};

export function createOperatorConfig(
  _values: ParameterValues<typeof OPERATOR_PARAMETERS> | object,
): OperatorConfig {
  return {};
}
