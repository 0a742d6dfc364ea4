import type { IdentityConfig } from '@functions/identity/identity-config';
import type { OperatorConfig } from '@functions/privacy/operator-config';

// SEAM
export const DEVELOPMENT_OPERATOR: OperatorConfig = {};

export function createFakeIdentityConfig(_baseUrl: string): IdentityConfig {
  return {};
}
