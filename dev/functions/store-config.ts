import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';

import type { StoreConfig } from '@functions/billing/store-config';

const APPLICATION_ID = 'app.tabayyun.development';

function exportPrivateKey({ privateKey }: KeyPairKeyObjectResult): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Points the production store clients at the fake store, with keys that exist only in this process. */
export function createFakeStoreConfig(baseUrl: string): StoreConfig {
  let playPrivateKey: string | undefined;
  return {
    appStore: {
      productionUrl: `${baseUrl}/app-store/production`,
      sandboxUrl: `${baseUrl}/app-store/sandbox`,
      bundleId: APPLICATION_ID,
      issuerId: 'development-issuer',
      keyId: 'development-key',
      privateKey: exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
    },
    playStore: {
      apiUrl: `${baseUrl}/play-store`,
      tokenUrl: `${baseUrl}/play-store/token`,
      packageName: APPLICATION_ID,
      serviceAccountEmail: 'billing@example.test',
      // RSA key generation is slow, and would otherwise delay the start of every function.
      get privateKey() {
        playPrivateKey ??= exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 }));
        return playPrivateKey;
      },
    },
  };
}
