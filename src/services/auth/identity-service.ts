import type { IdentityProvider } from '@contracts/account';
import type { SignInCredential } from '@contracts/sign-in';

import type { ApiClient } from '../api/api-client';

export interface IdentityService {
  /** Runs the provider's sign-in. Resolves to null when the user cancels. */
  requestCredential: (
    provider: IdentityProvider,
    api: ApiClient,
  ) => Promise<SignInCredential | null>;
}
