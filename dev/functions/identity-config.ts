import { generateKeyPairSync } from 'node:crypto';

import type { IdentityConfig } from '@functions/identity/identity-config';
import type { OperatorConfig } from '@functions/privacy/operator-config';

import {
  APPLE_KEY,
  CLIENT_SECRET,
  getClientId,
  getLocalPath,
} from '../servers/identity/provider-behaviours';

export const DEVELOPMENT_OPERATOR: OperatorConfig = {
  operatorName: 'Development Operator',
  operatorAddress: '1 Example Street, Example City',
  operatorEmail: 'privacy@example.com',
  aiProviders: 'Development Model',
};

function generateApplePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** The production code keeps the providers' real URLs; `fetch` sends each request to `baseUrl`. */
export function createFakeIdentityConfig(baseUrl: string): IdentityConfig {
  return {
    clients: {
      apple: {
        clientId: getClientId('apple'),
        secret: { ...APPLE_KEY, privateKey: generateApplePrivateKey() },
      },
      google: { clientId: getClientId('google'), secret: CLIENT_SECRET },
      microsoft: { clientId: getClientId('microsoft'), secret: CLIENT_SECRET },
      linkedin: { clientId: getClientId('linkedin'), secret: CLIENT_SECRET },
    },
    fetch: (url, options) => fetch(`${baseUrl}${getLocalPath(url)}`, options),
  };
}
