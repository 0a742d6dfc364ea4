import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';

import type { Response } from 'express';
import { z } from 'zod';

import { getChatRejectionCode } from '@contracts/account';
import { type Attachment, FILE_NAME_HEADER } from '@contracts/attachments';
import { hasAllConsents } from '@contracts/consents';
import { getActivePlan } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import { type Plan, PLANS } from '@contracts/plans';

import { UPLOAD_RATE_LIMIT } from './attachment-limits';
import { saveAttachment } from './attachment-repository';
import { extractFile, type UploadedFile } from './extraction/extract-file';
import { createTranscriber, type TranscribeMedia } from './extraction/transcribe-media';
import { readConsents } from '../accounts/consents';
import { readAccount } from '../accounts/read-account';
import { authenticateUser, type UserContext } from '../http/authenticate';
import { parseInput } from '../http/parse-input';
import { enforceRateLimit } from '../http/rate-limit';
import type { HttpHandler } from '../http/route';

/** Shorter than the function's timeout, so that the app still receives an error code. */
const TRANSCRIPTION_DEADLINE_MS = 270_000;
const MAX_FILE_NAME_LENGTH = 255;

/** Control characters and direction overrides could disguise a name wherever it is shown. */
const fileNameSchema = z
  .string()
  .transform((header) => unescape(header).replace(/[\p{Cc}\p{Bidi_Control}]/gu, ''))
  .pipe(z.string().normalize('NFC').trim().min(1).max(MAX_FILE_NAME_LENGTH));

/** Runs the checks that need no look at the file, and returns the caller's plan. */
async function authorizeUpload(context: UserContext): Promise<Plan> {
  const now = context.getCurrentTime();
  const account = await readAccount(context);
  const rejectionCode = getChatRejectionCode(account, now);
  if (rejectionCode) throw new AppError(rejectionCode);
  const plan = getActivePlan(account.entitlement, now);
  if (PLANS[plan].attachmentKinds.length === 0) {
    throw new AppError('upgrade_required', `Plan ${plan} has no attachments`);
  }
  await enforceRateLimit(context, UPLOAD_RATE_LIMIT);
  return plan;
}

/** A scanned PDF takes minutes, so the consents are checked again before each page is sent. */
function createAuthorizedTranscriber({ models, refs }: UserContext): TranscribeMedia {
  const transcribeMedia = createTranscriber(
    models.media,
    AbortSignal.timeout(TRANSCRIPTION_DEADLINE_MS),
  );
  return async (bytes, mime) => {
    if (!hasAllConsents(await readConsents(refs))) throw new AppError('consent_required');
    return transcribeMedia(bytes, mime);
  };
}

async function createAttachment(
  context: UserContext,
  file: UploadedFile,
  plan: Plan,
): Promise<Attachment> {
  const transcribeMedia = createAuthorizedTranscriber(context);
  const { content, ...fields } = await extractFile(file, plan, transcribeMedia);
  const attachment = { id: randomUUID(), name: file.name, sizeBytes: file.bytes.length, ...fields };
  await saveAttachment(context, attachment, content);
  // No content of an unsent upload is returned.
  return { ...attachment, thumbnailUri: undefined };
}

/** A phone drops an upload after 60 s of silence, so whitespace precedes a slow result. */
async function sendWithHeartbeat(
  response: Response,
  intervalMs: number,
  result: Promise<Attachment>,
): Promise<void> {
  response.type('json');
  const heartbeatTimer = setInterval(() => response.write('\n'), intervalMs);
  try {
    response.end(JSON.stringify(await result));
  } catch (error) {
    if (!response.headersSent || !(error instanceof AppError)) throw error;
    response.end(JSON.stringify({ code: error.code }));
  } finally {
    clearInterval(heartbeatTimer);
  }
}

export const uploadAttachment: HttpHandler = async (dependencies, request, response) => {
  const context = await authenticateUser(dependencies, request);
  const file = {
    name: parseInput(fileNameSchema, request.get(FILE_NAME_HEADER)),
    // The runtime sets no rawBody for an empty body.
    bytes: request.rawBody ?? Buffer.alloc(0),
  };
  const plan = await authorizeUpload(context);
  await sendWithHeartbeat(
    response,
    context.chatTimeouts.heartbeatIntervalMs,
    createAttachment(context, file, plan),
  );
};
