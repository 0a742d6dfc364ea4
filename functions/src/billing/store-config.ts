import { z } from 'zod';

import { type ParameterValues, privateKeySchema } from '@contracts/parameters';

export interface AppStoreConfig {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PKCS #8 PEM. */
  privateKey: string;
}

export interface PlayStoreConfig {
  apiUrl: string;
  tokenUrl: string;
  packageName: string;
  serviceAccountEmail: string;
  /** The service account's key, as PKCS #8 PEM. */
  privateKey: string;
}

export interface StoreConfig {
  appStore: AppStoreConfig;
  playStore: PlayStoreConfig;
}

export const STORE_PARAMETERS = {
  STORE_APPLICATION_ID: z.string().min(1),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.email(),
};

export const STORE_SECRETS = {
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  PLAY_PRIVATE_KEY: privateKeySchema,
};

export function createStoreConfig(
  values: ParameterValues<typeof STORE_PARAMETERS & typeof STORE_SECRETS>,
): StoreConfig {
  return {
    appStore: {
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: values.STORE_APPLICATION_ID,
      issuerId: values.APP_STORE_ISSUER_ID,
      keyId: values.APP_STORE_KEY_ID,
      privateKey: values.APP_STORE_PRIVATE_KEY,
    },
    playStore: {
      apiUrl: 'https://androidpublisher.googleapis.com',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      packageName: values.STORE_APPLICATION_ID,
      serviceAccountEmail: values.PLAY_SERVICE_ACCOUNT_EMAIL,
      privateKey: values.PLAY_PRIVATE_KEY,
    },
  };
}
