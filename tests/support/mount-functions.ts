import express from 'express';
import type { Request } from 'firebase-functions/v2/https';

import type { CloudFunctions } from '@functions/create-functions';

const HTTP_FUNCTION_NAMES = [
  'streamAnswer',
  'handleApiRequest',
  'uploadAttachment',
  'serveWebPage',
] as const;

/** Serves the HTTP functions in this process, with the body parsing of the Cloud Functions runtime. */
export function mountFunctions(functions: CloudFunctions) {
  const parserOptions = {
    limit: '32mb',
    verify: (request: object, _response: object, rawBody: Buffer) =>
      Object.assign(request, { rawBody }),
  };
  const app = express();
  app.use(express.json(parserOptions));
  app.use(express.text(parserOptions));
  app.use(express.urlencoded({ ...parserOptions, extended: true }));
  app.use(express.raw({ ...parserOptions, type: '*/*' }));
  for (const name of HTTP_FUNCTION_NAMES)
    app.use(`/${name}`, (request, response) => functions[name](request as Request, response));
  return app;
}
