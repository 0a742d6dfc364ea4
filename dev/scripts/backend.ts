import { bundleFunctions } from '../../scripts/bundle-functions';
import { getFunctionsBaseUrl, PORTS, PROJECT_ID } from '../addresses';
import { buildDevelopmentConsole } from './development-console';
import { OFFLINE_ENVIRONMENT, prepareFirebaseCliEnvironment } from './offline-environment';
import { findPrerequisite } from './prerequisites';
import type { ServerProcess } from './processes';

type Emulator = 'auth' | 'firestore' | 'functions';

interface BackendOptions {
  /** Reaches the functions: `CORPUS_PATH` and, optionally, a real provider's settings. */
  functionsEnvironment: Record<string, string>;
  /** Loaded at start and saved at exit. Without it, the data is discarded. */
  dataDirectory?: string;
}

export function createEmulatorProcess(
  emulators: Emulator[],
  dataDirectory?: string,
): ServerProcess {
  findPrerequisite('java');
  findPrerequisite('firebase');
  const persistenceFlags = dataDirectory ? `--import ${dataDirectory} --export-on-exit` : '';
  return {
    name: 'firebase',
    command: `firebase emulators:start --config firebase.dev.json --project ${PROJECT_ID} --only ${emulators.join(',')} ${persistenceFlags}`,
    env: prepareFirebaseCliEnvironment(),
    ports: emulators.map((emulator) => PORTS[emulator]),
  };
}

/** Builds the development functions and returns the processes that serve them. */
export async function prepareBackend({
  functionsEnvironment,
  dataDirectory,
}: BackendOptions): Promise<ServerProcess[]> {
  const emulators = createEmulatorProcess(['auth', 'firestore', 'functions'], dataDirectory);
  await bundleFunctions('dev/functions/index.ts', 'dev/functions/lib');
  await buildDevelopmentConsole();
  return [
    {
      name: 'fakes',
      command: 'tsx dev/servers/index.ts',
      // The Firebase CLI replaces its data directory on export, so the store's file lies beside it.
      env: {
        ...OFFLINE_ENVIRONMENT,
        ...(dataDirectory && { FAKE_STORE_DATA_PATH: `${dataDirectory}-store.json` }),
      },
      ports: [PORTS.fakeServices],
    },
    {
      ...emulators,
      env: { ...emulators.env, ...functionsEnvironment },
      readinessUrl: `${getFunctionsBaseUrl()}/streamAnswer`,
    },
  ];
}
