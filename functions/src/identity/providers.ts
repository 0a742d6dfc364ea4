import type { IDToken } from 'openid-client';
import { z } from 'zod';

import type { IdentityProvider } from '@contracts/account';

interface ProviderProfile {
  /** The base of the OpenID discovery document. */
  discoveryUrl: string;
  authorizationParameters: Record<string, string>;
  supportsNonce: boolean;
  supportsPkce: boolean;
  /** Null when Firebase does not accept the provider's ID token, so a custom token is issued. */
  firebaseProviderId: 'apple.com' | 'google.com' | null;
  /** The provider requires its refresh token to be revoked when the account is deleted. */
  requiresRevocation: boolean;
  getAuthSubject: (claims: IDToken) => string;
}

/** Each scope is the smallest that the provider documents. */
export const PROVIDERS: Record<IdentityProvider, ProviderProfile> = {
  apple: {
    discoveryUrl: 'https://appleid.apple.com',
    authorizationParameters: { scope: 'openid', response_mode: 'form_post' },
    supportsNonce: true,
    supportsPkce: false,
    firebaseProviderId: 'apple.com',
    requiresRevocation: true,
    getAuthSubject: ({ sub }) => sub,
  },
  google: {
    discoveryUrl: 'https://accounts.google.com',
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
    supportsNonce: true,
    supportsPkce: true,
    firebaseProviderId: 'google.com',
    requiresRevocation: false,
    getAuthSubject: ({ sub }) => sub,
  },
  microsoft: {
    discoveryUrl: 'https://login.microsoftonline.com/common/v2.0',
    authorizationParameters: { scope: 'openid profile', prompt: 'select_account' },
    supportsNonce: true,
    supportsPkce: true,
    firebaseProviderId: null,
    requiresRevocation: false,
    // `sub` is unique only within its tenant.
    getAuthSubject: ({ tid, sub }) => `${z.guid().parse(tid)}:${sub}`,
  },
  linkedin: {
    discoveryUrl: 'https://www.linkedin.com/oauth',
    authorizationParameters: { scope: 'openid profile' },
    supportsNonce: false,
    supportsPkce: false,
    firebaseProviderId: null,
    requiresRevocation: false,
    getAuthSubject: ({ sub }) => sub,
  },
};
