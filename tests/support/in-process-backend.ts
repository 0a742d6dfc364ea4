import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { createFunctions } from '@functions/create-functions';

import { mountFunctions } from './mount-functions';
import { createTestUser, type TestUserOptions } from './test-user';
import { getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses';
import { createDevelopmentDependencies } from '../../dev/functions/development-dependencies';
import { applyEmulatorEnvironment } from '../../dev/scripts/offline-environment';
import { createFakeServices } from '../../dev/servers/fake-services';
import type { ModelTiming } from '../../dev/servers/model/fake-model';

export async function listenOnFreePort(listener: RequestListener) {
  const server = createServer(listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    close: () => server.close().closeAllConnections(),
  };
}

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
  applyEmulatorEnvironment();
  const clock = createClock();
  const { app: fakeApp, ...fakes } = createFakeServices(clock.getCurrentTime, modelTiming);
  const fakeServer = await listenOnFreePort(fakeApp);
  const functionsServer = await listenOnFreePort(
    mountFunctions(createFunctions(() => dependencies)),
  );

  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const firestoreApp = initializeApp({ projectId }, projectId);
  // The Auth emulator issues ID tokens for its default project only.
  const authApp = initializeApp({ projectId: PROJECT_ID }, `${projectId}-auth`);
  const dependencies = {
    ...createDevelopmentDependencies({
      app: firestoreApp,
      fakeServicesUrl: fakeServer.url,
      functionsBaseUrl: functionsServer.url,
      corpusPath,
    }),
    auth: getAuth(authApp),
    getCurrentTime: clock.getCurrentTime,
  };

  return {
    ...fakes,
    clock,
    dependencies,
    projectId,
    firestore: dependencies.firestore,
    functionsBaseUrl: functionsServer.url,
    fakeServicesUrl: fakeServer.url,
    createUser: (options?: TestUserOptions) => createTestUser(dependencies, options),
    async stop() {
      functionsServer.close();
      fakeServer.close();
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
    },
  };
}

export type InProcessBackend = Awaited<ReturnType<typeof startInProcessBackend>>;
