import { Router } from 'express';

export interface FakeStore {
  router: Router;
}

// SEAM
export function createFakeStore(_getCurrentTime: () => Date): FakeStore {
  return { router: Router() };
}
