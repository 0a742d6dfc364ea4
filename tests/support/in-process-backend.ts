import { randomUUID } from 'node:crypto';

import { listenOnFreePort, serveFunctions } from './serve-functions';
import { createTestUser, type TestUserOptions } from './test-user';
import { createFakeServices } from '../../dev/servers/fake-services';
import type { ModelTiming } from '../../dev/servers/model/fake-model';

/** A clock that runs in real time and can be moved forward. */
function createClock() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advance: (durationMs: number) => void (offsetMs += durationMs),
    reset: () => void (offsetMs = 0),
  };
}

/**
 * Runs the production handlers and the fake services in this process, against the running Auth and
 * Firestore emulators. Each backend has a Firestore project of its own.
 */
export async function startInProcessBackend(
  corpusPath: string,
  modelTiming: ModelTiming = { latencyMs: 0, tokenDelayMs: 0 },
) {
  const clock = createClock();
  const { app: fakeApp, ...fakes } = createFakeServices(clock.getCurrentTime, modelTiming);
  const fakeServer = await listenOnFreePort(fakeApp);
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const { dependencies, close } = await serveFunctions({
    projectId,
    corpusPath,
    fakeServicesUrl: fakeServer.url,
  });
  dependencies.getCurrentTime = clock.getCurrentTime;

  return {
    ...fakes,
    clock,
    dependencies,
    projectId,
    firestore: dependencies.firestore,
    functionsBaseUrl: dependencies.functionsBaseUrl,
    fakeServicesUrl: fakeServer.url,
    createUser: (options?: TestUserOptions) => createTestUser(dependencies, options),
    async stop() {
      fakeServer.close();
      await close();
    },
  };
}

export type InProcessBackend = Awaited<ReturnType<typeof startInProcessBackend>>;
