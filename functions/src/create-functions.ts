import type { Response } from 'express';
import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import {
  type HttpsFunction,
  type HttpsOptions,
  onRequest,
  type Request,
} from 'firebase-functions/v2/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';

import type { FunctionDependencies } from './dependencies';
import { sendError } from './http/send-error';
import { runBackgroundJob } from './run-background-job';

const USER_PATH = 'users/{uid}';
const EXPORT_PATH = 'users/{uid}/exports/{exportId}';
const REGION = 'europe-west1';
const BACKGROUND_TIMEOUT_SECONDS = 540;

export interface CloudFunctions {
  streamAnswer: HttpsFunction;
  handleApiRequest: HttpsFunction;
  uploadAttachment: HttpsFunction;
  serveWebPage: HttpsFunction;
  buildExport: ReturnType<typeof onDocumentCreated<typeof EXPORT_PATH>>;
  purgeDeletedAccount: ReturnType<typeof onDocumentUpdated<typeof USER_PATH>>;
  purgeAccounts: ScheduleFunction;
  syncSubscriptions: ScheduleFunction;
  deleteExpiredRecords: ScheduleFunction;
}

/** Each function imports its handler on first use, so that an instance loads only its own code. */
export function createFunctions(
  createDependencies: () => FunctionDependencies,
  secrets: HttpsOptions['secrets'] = [],
): CloudFunctions {
  let dependencies: FunctionDependencies;
  onInit(() => {
    dependencies = createDependencies();
  });

  const commonOptions = { region: REGION, memory: '512MiB', secrets } as const;
  const backgroundOptions = { ...commonOptions, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS };

  function defineHttpFunction(
    options: HttpsOptions,
    handleRequest: (request: Request, response: Response) => Promise<void>,
  ): HttpsFunction {
    return onRequest({ ...commonOptions, ...options }, (request, response) => {
      // iOS may otherwise write a response to disk, even that of a POST. Public pages override this.
      response.set('Cache-Control', 'no-store');
      return handleRequest(request, response).catch((error: unknown) => sendError(response, error));
    });
  }

  function defineSchedule(schedule: string, job: () => Promise<void>): ScheduleFunction {
    return onSchedule({ ...backgroundOptions, schedule }, () =>
      runBackgroundJob('Scheduled job', job),
    );
  }

  return {
    streamAnswer: defineHttpFunction(
      { memory: '1GiB', concurrency: 100, timeoutSeconds: 180 },
      async (request, response) => {
        const { streamAnswer } = await import('./chat/stream-answer');
        await streamAnswer(dependencies, request, response);
      },
    ),
    handleApiRequest: defineHttpFunction({ memory: '1GiB' }, async (request, response) => {
      const { handleApiRequest } = await import('./http/handle-api-request');
      await handleApiRequest(dependencies, request, response);
    }),
    uploadAttachment: defineHttpFunction(
      // A PDF's text is read on two worker threads.
      { memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 300 },
      async (request, response) => {
        const { uploadAttachment } = await import('./attachments/upload-attachment');
        await uploadAttachment(dependencies, request, response);
      },
    ),
    serveWebPage: defineHttpFunction({}, async (request, response) => {
      const { serveWebPage } = await import('./http/serve-web-page');
      await serveWebPage(dependencies, request, response);
    }),

    buildExport: onDocumentCreated<typeof EXPORT_PATH>(
      { ...backgroundOptions, document: EXPORT_PATH },
      ({ params }) =>
        runBackgroundJob('Export', async () => {
          const { buildExport } = await import('./privacy/build-export');
          await buildExport(dependencies, params.uid, params.exportId);
        }),
    ),
    purgeDeletedAccount: onDocumentUpdated<typeof USER_PATH>(
      { ...backgroundOptions, document: USER_PATH },
      ({ data, params }) =>
        runBackgroundJob('Account purge', async () => {
          if (data?.before.get('deletedAt') || !data?.after.get('deletedAt')) return;
          const { purgeAccount } = await import('./privacy/purge-accounts');
          await purgeAccount(dependencies, params.uid);
        }),
    ),

    purgeAccounts: defineSchedule('every 60 minutes', async () => {
      const { purgeAccounts } = await import('./privacy/purge-accounts');
      await purgeAccounts(dependencies);
    }),
    syncSubscriptions: defineSchedule('every 15 minutes', async () => {
      const { syncSubscriptions } = await import('./billing/sync-subscriptions');
      await syncSubscriptions(dependencies);
    }),
    deleteExpiredRecords: defineSchedule('every 10 minutes', async () => {
      const { deleteExpiredRecords } = await import('./firestore/delete-expired-records');
      await deleteExpiredRecords(dependencies);
    }),
  };
}
