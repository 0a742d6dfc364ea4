import { setTimeout as sleep } from 'node:timers/promises';

import { json, Router } from 'express';
import { z } from 'zod';

const inlineDataSchema = z.object({ mimeType: z.string(), data: z.string() });

/** The fields of the Gemini API's `generateContent` request that the fake reads. */
const generateContentRequestSchema = z.object({
  contents: z.tuple([z.object({ parts: z.tuple([z.object({ inlineData: inlineDataSchema })]) })]),
});

interface MediaReply {
  text?: string;
  finishReason?: 'STOP' | 'MAX_TOKENS' | 'RECITATION';
  httpStatus?: number;
  latencyMs?: number;
}

export interface FakeMediaModel {
  router: Router;
  /** The file of the latest request. */
  getLastFile: () => { mimeType: string; bytes: Buffer } | undefined;
  /** Overrides every later reply; `{}` restores the default. */
  setReply: (reply: MediaReply) => void;
}

/** A Gemini-compatible server. It recognizes no speech or writing, and its transcript says so. */
export function createFakeMediaModel(): FakeMediaModel {
  let lastFile: ReturnType<FakeMediaModel['getLastFile']>;
  let reply: MediaReply = {};

  const router = Router().use(json({ limit: '100mb' }));
  router.post(/^\/models\/[^/]+:generateContent$/, async ({ body }, response) => {
    const { mimeType, data } =
      generateContentRequestSchema.parse(body).contents[0].parts[0].inlineData;
    lastFile = { mimeType, bytes: Buffer.from(data, 'base64') };
    const {
      text = `Development transcript of ${lastFile.bytes.length} bytes of ${mimeType}.`,
      finishReason = 'STOP',
      httpStatus,
      latencyMs = 0,
    } = reply;
    await sleep(latencyMs);
    if (httpStatus) {
      // retry-after-ms shortens the SDK's backoff.
      const error = { code: httpStatus, message: 'Scripted failure', status: 'UNKNOWN' };
      response.status(httpStatus).set('retry-after-ms', '10').json({ error });
    } else {
      response.json({
        candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason }],
      });
    }
  });

  return {
    router,
    getLastFile: () => lastFile,
    setReply(nextReply) {
      reply = nextReply;
    },
  };
}
