import { Router } from 'express';

export interface FakeIdentityProviders {
  router: Router;
}

// SEAM
export function createFakeIdentityProviders(_getCurrentTime: () => Date): FakeIdentityProviders {
  return { router: Router() };
}
