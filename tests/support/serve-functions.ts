import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { createFunctions } from '@functions/create-functions';
import type { FunctionDependencies } from '@functions/dependencies';

import { mountFunctions } from './mount-functions';
import { getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses';
import { createDevelopmentDependencies } from '../../dev/functions/development-dependencies';
import { applyEmulatorEnvironment } from '../../dev/scripts/offline-environment';

export async function listenOnFreePort(listener: RequestListener) {
  // With the default of 5 s, the server may close an idle connection just as a client reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves the production handlers in this process, on the emulators' Firestore project `projectId`. */
export async function serveFunctions({
  projectId,
  ...options
}: Record<'projectId' | 'fakeServicesUrl' | 'corpusPath', string>) {
  applyEmulatorEnvironment();
  const server = await listenOnFreePort(mountFunctions(createFunctions(() => dependencies)));
  const firestoreApp = initializeApp({ projectId }, projectId);
  // The Auth emulator issues ID tokens for its default project only.
  const authApp = initializeApp({ projectId: PROJECT_ID }, `${projectId}-auth`);
  const dependencies: FunctionDependencies = {
    ...createDevelopmentDependencies({
      ...options,
      app: firestoreApp,
      functionsBaseUrl: server.url,
    }),
    auth: getAuth(authApp),
  };
  return {
    dependencies,
    async close() {
      server.close();
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
    },
  };
}
