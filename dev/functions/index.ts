import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { createFunctions } from '@functions/create-functions';

import { getFunctionsBaseUrl, getLoopbackUrl, PORTS } from '../addresses';
import { createDevelopmentDependencies } from './development-dependencies';
import { readProviderModels } from './provider-models';

export const {
  streamAnswer,
  handleApiRequest,
  uploadAttachment,
  serveWebPage,
  buildExport,
  purgeDeletedAccount,
} = createFunctions(() => {
  const dependencies = createDevelopmentDependencies({
    app: initializeApp(),
    fakeServicesUrl: getLoopbackUrl(PORTS.fakeServices),
    functionsBaseUrl: getFunctionsBaseUrl(),
    corpusPath: z.string().parse(process.env.CORPUS_PATH),
  });
  return { ...dependencies, models: readProviderModels(process.env) ?? dependencies.models };
});
