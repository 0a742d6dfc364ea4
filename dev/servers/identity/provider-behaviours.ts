import type { IdentityProvider } from '@contracts/account';

export interface ProviderBehaviour {
  discoveryUrl: string;
  /** The discovery document. */
  metadata: {
    issuer: string;
    authorization_endpoint: string;
    token_endpoint: string;
    jwks_uri: string;
    revocation_endpoint?: string;
  };
  returnsNonce: boolean;
  codeVerifier: 'verified' | 'ignored' | 'rejected';
  cancellationError: string;
}

/** What each provider documents, written independently of the production table that it tests. */
export const PROVIDER_BEHAVIOURS: Record<IdentityProvider, ProviderBehaviour> = {
  apple: {
    discoveryUrl: 'https://appleid.apple.com/.well-known/openid-configuration',
    metadata: {
      issuer: 'https://appleid.apple.com',
      authorization_endpoint: 'https://appleid.apple.com/auth/authorize',
      token_endpoint: 'https://appleid.apple.com/auth/token',
      jwks_uri: 'https://appleid.apple.com/auth/keys',
      revocation_endpoint: 'https://appleid.apple.com/auth/revoke',
    },
    returnsNonce: true,
    codeVerifier: 'ignored',
    cancellationError: 'user_cancelled_authorize',
  },
  google: {
    discoveryUrl: 'https://accounts.google.com/.well-known/openid-configuration',
    metadata: {
      issuer: 'https://accounts.google.com',
      authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      token_endpoint: 'https://oauth2.googleapis.com/token',
      jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
    },
    returnsNonce: true,
    codeVerifier: 'verified',
    cancellationError: 'access_denied',
  },
  microsoft: {
    discoveryUrl: 'https://login.microsoftonline.com/common/v2.0/.well-known/openid-configuration',
    metadata: {
      issuer: 'https://login.microsoftonline.com/{tenantid}/v2.0',
      authorization_endpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
      token_endpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
      jwks_uri: 'https://login.microsoftonline.com/common/discovery/v2.0/keys',
    },
    returnsNonce: true,
    codeVerifier: 'verified',
    cancellationError: 'access_denied',
  },
  linkedin: {
    discoveryUrl: 'https://www.linkedin.com/oauth/.well-known/openid-configuration',
    metadata: {
      issuer: 'https://www.linkedin.com/oauth',
      authorization_endpoint: 'https://www.linkedin.com/oauth/v2/authorization',
      token_endpoint: 'https://www.linkedin.com/oauth/v2/accessToken',
      jwks_uri: 'https://www.linkedin.com/oauth/openid/jwks',
    },
    returnsNonce: false,
    codeVerifier: 'rejected',
    cancellationError: 'user_cancelled_login',
  },
};

export const CLIENT_SECRET = 'development-client-secret';
export const APPLE_KEY = { teamId: 'DEVTEAM001', keyId: 'DEVKEY0001' };

export function getClientId(provider: IdentityProvider): string {
  return `development-${provider}-client`;
}

/** Returns the path under which the fake serves a provider's `url`. */
export function getLocalPath(url: string): string {
  return url.replace('https://', '/');
}
