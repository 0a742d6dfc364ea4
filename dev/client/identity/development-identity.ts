import type { IdentityService } from '@/services/auth/identity-service';

// SEAM
export const developmentIdentity: IdentityService = { requestCredential: async () => null };
