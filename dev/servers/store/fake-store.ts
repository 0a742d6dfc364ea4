import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { Router } from 'express';

import { createAppStoreApi } from './app-store-api';
import { createDeviceApi } from './device-api';
import { createPlayStoreApi } from './play-store-api';
import { createStoreSimulation, type StoreSimulation } from './store-simulation';
import type { FakeSubscription } from './subscription-lifecycle';

export interface FakeStore extends StoreSimulation {
  router: Router;
  /** Requests whose path matches `pathPattern` get status 503. Null ends the outage. */
  setOutage: (pathPattern: RegExp | null) => void;
}

/** With `dataPath`, the subscriptions are kept in that JSON file across restarts. */
export function createFakeStore(getCurrentTime: () => Date, dataPath?: string): FakeStore {
  const subscriptions: FakeSubscription[] =
    dataPath && existsSync(dataPath) ? JSON.parse(readFileSync(dataPath, 'utf8')) : [];
  const simulation = createStoreSimulation(getCurrentTime, subscriptions);
  let outagePattern: RegExp | null = null;

  const router = Router()
    .use((request, response, next) => {
      if (dataPath) {
        response.on('finish', () => writeFileSync(dataPath, JSON.stringify(subscriptions)));
      }
      if (outagePattern?.test(request.path)) response.sendStatus(503);
      else next();
    })
    .use('/device', createDeviceApi(simulation))
    .use('/app-store', createAppStoreApi(simulation))
    .use('/play-store', createPlayStoreApi(simulation));

  return {
    ...simulation,
    router,
    setOutage(pathPattern) {
      outagePattern = pathPattern;
    },
  };
}
