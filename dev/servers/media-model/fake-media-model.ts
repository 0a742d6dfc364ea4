import { Router } from 'express';

export interface FakeMediaModel {
  router: Router;
}

// SEAM
export function createFakeMediaModel(): FakeMediaModel {
  return { router: Router() };
}
