import express, { type Express } from 'express';

import {
  createFakeIdentityProviders,
  type FakeIdentityProviders,
} from './identity/fake-identity-providers';
import { createFakeMediaModel, type FakeMediaModel } from './media-model/fake-media-model';
import { createFakeModel, type FakeModel, type ModelTiming } from './model/fake-model';
import { createFakeStore, type FakeStore } from './store/fake-store';

export interface FakeServices {
  app: Express;
  model: FakeModel;
  mediaModel: FakeMediaModel;
  identity: FakeIdentityProviders;
  store: FakeStore;
}

/** One HTTP app that stands in for every external service, each speaking its real protocol. */
export function createFakeServices(
  getCurrentTime: () => Date,
  modelTiming: ModelTiming,
  storeDataPath?: string,
): FakeServices {
  const model = createFakeModel(modelTiming);
  const mediaModel = createFakeMediaModel();
  const identity = createFakeIdentityProviders(getCurrentTime);
  const store = createFakeStore(getCurrentTime, storeDataPath);

  const app = express();
  app.get('/health', (_request, response) => response.end());
  app.use('/model', model.router);
  app.use('/media-model', mediaModel.router);
  app.use('/identity', identity.router);
  app.use('/store', store.router);
  return { app, model, mediaModel, identity, store };
}
