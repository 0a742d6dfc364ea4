import { z } from 'zod';

import { identityProviderSchema } from './account';
import { defineEndpoint } from './endpoint';

/** The only address to which the callback redirects, with `state` and either `ticket` or `error`. */
export const APP_REDIRECT_URI = 'tabayyun://sign-in';

/** The `error` parameter of a sign-in that the user cancelled on the provider's page. */
export const SIGN_IN_CANCELLED = 'cancelled';

const signInCredentialSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('idToken'),
    providerId: z.enum(['apple.com', 'google.com']),
    idToken: z.string(),
    rawNonce: z.string(),
  }),
  z.object({ type: z.literal('customToken'), customToken: z.string() }),
]);
export type SignInCredential = z.infer<typeof signInCredentialSchema>;

export const signInRequestSchema = z.object({
  provider: identityProviderSchema,
  /** The base64url SHA-256 hash of the verifier that the app keeps. */
  codeChallenge: z.base64url().length(43),
  appState: z.string().min(1).max(128),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const START_SIGN_IN = defineEndpoint(
  '/sign-in/start',
  signInRequestSchema,
  z.object({ authorizationUrl: z.url() }),
);

export const REDEEM_TICKET = defineEndpoint(
  '/sign-in/redeem',
  z.object({ ticket: z.string().min(1).max(128), codeVerifier: z.string().min(43).max(128) }),
  signInCredentialSchema,
);
