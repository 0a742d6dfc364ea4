import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { baseUrlSchema, parseParameters } from '@contracts/parameters';

import { createStoreConfig, STORE_PARAMETERS, STORE_SECRETS } from './billing/store-config';
import { CHAT_TIMEOUTS } from './chat/chat-limits';
import type { FunctionDependencies } from './dependencies';
import {
  createIdentityConfig,
  IDENTITY_PARAMETERS,
  IDENTITY_SECRETS,
} from './identity/identity-config';
import { createModelConfigs, MODEL_PARAMETERS, MODEL_SECRETS } from './models/model-config';
import { CONSOLE_PARAMETERS, createConsoleConfig } from './moderation/console-config';
import { createOperatorConfig, OPERATOR_PARAMETERS } from './privacy/operator-config';

const PARAMETER_SCHEMAS = {
  FUNCTIONS_BASE_URL: baseUrlSchema,
  ...MODEL_PARAMETERS,
  ...IDENTITY_PARAMETERS,
  ...STORE_PARAMETERS,
  ...OPERATOR_PARAMETERS,
  ...CONSOLE_PARAMETERS,
};
const SECRET_SCHEMAS = {
  HMAC_KEY: z.string().min(32),
  ...MODEL_SECRETS,
  ...IDENTITY_SECRETS,
  ...STORE_SECRETS,
};

const PARAMETERS = Object.keys(PARAMETER_SCHEMAS).map((name) => defineString(name));
export const SECRETS = Object.keys(SECRET_SCHEMAS).map((name) => defineSecret(name));

export function createProductionDependencies(): FunctionDependencies {
  const values = parseParameters(
    { ...PARAMETER_SCHEMAS, ...SECRET_SCHEMAS },
    Object.fromEntries(
      [...PARAMETERS, ...SECRETS].map((parameter) => [parameter.name, parameter.value()]),
    ),
  );
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getCurrentTime: () => new Date(),
    functionsBaseUrl: values.FUNCTIONS_BASE_URL,
    corpusPath: path.resolve('corpus.sqlite'),
    hmacKey: values.HMAC_KEY,
    chatTimeouts: CHAT_TIMEOUTS,
    models: createModelConfigs(values),
    identity: createIdentityConfig(values),
    stores: createStoreConfig(values),
    operator: createOperatorConfig(values),
    console: createConsoleConfig(values),
  };
}
