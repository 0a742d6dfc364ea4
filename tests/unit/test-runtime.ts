import { createAppRuntime } from '@/services/app-runtime';
import type { AppServices } from '@/services/app-services';
import { deviceStore } from '@/storage/key-value-store';
import { createSessionRepository } from '@/storage/session-repository';
import {
  createSettingsRepository,
  DEFAULT_SETTINGS,
  type Settings,
} from '@/storage/settings-repository';
import type { Account } from '@contracts/account';

import { createFakeBackend } from './fake-backend';
import { buildAccount } from '../support/builders';
import { createMockBilling } from './mocks/billing';
import { createMockFilePicker } from './mocks/file-picker';
import { createMockFileSharing } from './mocks/file-sharing';
import { createMockRemoteHistory } from './mocks/remote-history';
import { createMockVoiceServices } from './mocks/voice';

export interface TestRuntimeOptions {
  account?: Account;
  isSignedIn?: boolean;
  isOnline?: boolean;
  settings?: Partial<Settings>;
  services?: Partial<AppServices>;
  /** Handlers by endpoint path, in place from launch. */
  handlers?: Record<string, (body) => unknown>;
}

/** Creates the app's runtime on mocks, with a stored session. It has not yet loaded that session. */
export async function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { account = buildAccount(), isSignedIn = true, isOnline = true } = options;
  const backend = createFakeBackend(account);
  Object.entries(options.handlers ?? {}).forEach(([path, handler]) =>
    backend.setHandler(path, handler),
  );
  await createSettingsRepository(deviceStore).write({
    ...DEFAULT_SETTINGS,
    uiLanguage: 'en',
    ...options.settings,
  });
  if (isSignedIn)
    await createSessionRepository(deviceStore).write({
      uid: 'uid',
      account,
      hasDeclinedConsent: false,
    });

  let setIsOnline: (isOnline: boolean) => void;
  const services = {
    functionsBaseUrl: '',
    fetch: backend.fetch,
    auth: {
      signIn: jest.fn().mockResolvedValue('uid'),
      signOut: jest.fn().mockResolvedValue(undefined),
      getIdToken: jest.fn().mockResolvedValue('id-token'),
      subscribeToSignOut: jest.fn(),
    },
    remoteHistory: createMockRemoteHistory(),
    identity: {
      requestCredential: jest.fn().mockResolvedValue({ type: 'customToken', customToken: 'token' }),
    },
    billing: createMockBilling(),
    crashReporter: { reportError: jest.fn() },
    connectivityMonitor: {
      subscribe(listener) {
        setIsOnline = listener;
        listener(isOnline);
      },
    },
    filePicker: createMockFilePicker(),
    fileSharing: createMockFileSharing(),
    voice: createMockVoiceServices(),
    saveUiLanguage: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    applyDirection: jest.fn().mockResolvedValue(undefined),
    applyTheme: jest.fn(),
    moveScreenReaderFocus: jest.fn(),
    ...options.services,
  };
  const runtime = createAppRuntime(services);
  // A garbage collection timer would keep the Jest worker alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  return { runtime, services, backend, account, setIsOnline };
}

/** Returns a launched runtime, for tests of services without React. */
export async function launchTestRuntime(options?: TestRuntimeOptions) {
  const context = await createTestRuntime(options);
  await Promise.all([
    context.runtime.settings.loadSettings(),
    context.runtime.session.loadSession(),
  ]);
  return context;
}
