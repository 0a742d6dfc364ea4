import type { IdentityService } from './identity-service';

// SEAM
export function createBrowserIdentity(): IdentityService {
  return { requestCredential: async () => null };
}
