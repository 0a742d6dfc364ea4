import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { CHAT_TIMEOUTS } from '@functions/chat/chat-limits';
import type { FunctionDependencies } from '@functions/dependencies';

import { createDevelopmentConsoleConfig } from './console-config';
import { createFakeIdentityConfig, DEVELOPMENT_OPERATOR } from './identity-config';
import { createFakeStoreConfig } from './store-config';

interface DevelopmentOptions {
  app: App;
  fakeServicesUrl: string;
  functionsBaseUrl: string;
  corpusPath: string;
}

export function createDevelopmentDependencies({
  app,
  fakeServicesUrl,
  functionsBaseUrl,
  corpusPath,
}: DevelopmentOptions): FunctionDependencies {
  const provider = {
    provider: 'openai-compatible',
    apiKey: 'development',
    baseUrl: `${fakeServicesUrl}/model`,
  } as const;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getCurrentTime: () => new Date(),
    functionsBaseUrl,
    corpusPath,
    hmacKey: 'development-hmac-key',
    chatTimeouts: CHAT_TIMEOUTS,
    models: {
      answer: { ...provider, modelId: 'development-answer' },
      rewrite: { ...provider, modelId: 'development-rewrite' },
      // Only Google's provider package serializes video and m4a.
      media: {
        ...provider,
        provider: 'google',
        baseUrl: `${fakeServicesUrl}/media-model`,
        modelId: 'development-media',
      },
    },
    identity: createFakeIdentityConfig(`${fakeServicesUrl}/identity`),
    stores: createFakeStoreConfig(`${fakeServicesUrl}/store`),
    operator: DEVELOPMENT_OPERATOR,
    console: createDevelopmentConsoleConfig(),
  };
}
