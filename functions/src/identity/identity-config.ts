import { z } from 'zod';

import type { IdentityProvider } from '@contracts/account';
import { type ParameterValues, privateKeySchema } from '@contracts/parameters';

/** Apple issues no client secret; the client signs one with this key. */
export interface AppleSigningKey {
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface IdentityConfig {
  clients: Record<IdentityProvider, { clientId: string; secret: string | AppleSigningKey }>;
  /** Sends every request to an identity provider. */
  fetch: (url: string, options: object) => Promise<Response>;
}

export const IDENTITY_PARAMETERS = {
  APPLE_SERVICES_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APPLE_SIGN_IN_KEY_ID: z.string().min(1),
  GOOGLE_CLIENT_ID: z.string().min(1),
  MICROSOFT_CLIENT_ID: z.string().min(1),
  LINKEDIN_CLIENT_ID: z.string().min(1),
};

export const IDENTITY_SECRETS = {
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
  GOOGLE_CLIENT_SECRET: z.string().trim().min(1),
  MICROSOFT_CLIENT_SECRET: z.string().trim().min(1),
  LINKEDIN_CLIENT_SECRET: z.string().trim().min(1),
};

export function createIdentityConfig(
  values: ParameterValues<typeof IDENTITY_PARAMETERS & typeof IDENTITY_SECRETS>,
): IdentityConfig {
  return {
    clients: {
      apple: {
        clientId: values.APPLE_SERVICES_ID,
        secret: {
          teamId: values.APPLE_TEAM_ID,
          keyId: values.APPLE_SIGN_IN_KEY_ID,
          privateKey: values.APPLE_SIGN_IN_PRIVATE_KEY,
        },
      },
      google: { clientId: values.GOOGLE_CLIENT_ID, secret: values.GOOGLE_CLIENT_SECRET },
      microsoft: { clientId: values.MICROSOFT_CLIENT_ID, secret: values.MICROSOFT_CLIENT_SECRET },
      linkedin: { clientId: values.LINKEDIN_CLIENT_ID, secret: values.LINKEDIN_CLIENT_SECRET },
    },
    fetch,
  };
}
