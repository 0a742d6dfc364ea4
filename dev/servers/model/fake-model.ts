import { setTimeout as sleep } from 'node:timers/promises';

import { json, type Response, Router } from 'express';
import { decodeGenerator, encode } from 'gpt-tokenizer/encoding/o200k_base';
import { z } from 'zod';

import { countTokens } from '@functions/models/count-tokens';

import {
  type CompletionRequest,
  completionRequestSchema,
  getMessageTexts,
} from './completion-request';
import { composeAnswer } from './compose-answer';

export interface ModelTiming {
  latencyMs: number;
  tokenDelayMs: number;
}

/** Overrides the reply to calls whose last message contains `question`. The newest match applies. */
const modelScriptSchema = z.object({
  question: z.string(),
  call: z.enum(['answer', 'rewrite']).default('answer'),
  text: z.string().optional(),
  latencyMs: z.number().optional(),
  tokenDelayMs: z.number().optional(),
  httpStatus: z.int().optional(),
  /** After `tokenCount` tokens, `stall` keeps the connection open and `truncate` closes it. */
  fault: z.object({ type: z.enum(['stall', 'truncate']), tokenCount: z.int() }).optional(),
});
export type ModelScript = z.input<typeof modelScriptSchema>;
type Reply = ModelTiming & Partial<ModelScript> & { text: string };

export interface FakeModel {
  router: Router;
  requests: CompletionRequest[];
  addScript: (script: ModelScript) => void;
}

/** The fake knows no language or topic, so the server's own detection and search decide. */
const EMPTY_REWRITE = JSON.stringify({
  language: null,
  title: null,
  searchTerms: [],
  verseReferences: [],
});

function createUsage(request: CompletionRequest, outputTokenCount: number): object {
  return {
    prompt_tokens: countTokens(getMessageTexts(request).join('\n')),
    completion_tokens: outputTokenCount,
  };
}

async function streamReply(
  request: CompletionRequest,
  { text, tokenDelayMs, fault }: Reply,
  response: Response,
): Promise<void> {
  const sendChunk = (chunk: object): boolean =>
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  const allTokens = encode(text, { disallowedSpecial: new Set() });
  const tokens = allTokens.slice(0, fault?.tokenCount ?? request.max_tokens);

  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  // The tokenizer's decoder is shared, so it must finish before another stream can use it.
  for (const content of [...decodeGenerator(allTokens)].slice(0, tokens.length)) {
    if (response.destroyed) return;
    sendChunk({ choices: [{ delta: { content } }] });
    if (tokenDelayMs > 0) await sleep(tokenDelayMs);
  }
  if (fault?.type === 'stall') return;
  if (!fault) {
    const finishReason = tokens.length < allTokens.length ? 'length' : 'stop';
    sendChunk({
      choices: [{ delta: {}, finish_reason: finishReason }],
      usage: createUsage(request, tokens.length),
    });
    response.write('data: [DONE]\n\n');
  }
  response.end();
}

async function sendReply(
  request: CompletionRequest,
  reply: Reply,
  response: Response,
): Promise<void> {
  if (reply.httpStatus) {
    // Real providers echo the input in errors, and retry-after-ms shortens the SDK's backoff.
    const message = `Scripted failure for: ${getMessageTexts(request).at(-1)}`;
    response.status(reply.httpStatus).set('retry-after-ms', '10').json({ error: { message } });
  } else if (request.stream) {
    await streamReply(request, reply, response);
  } else {
    response.json({
      choices: [{ message: { role: 'assistant', content: reply.text }, finish_reason: 'stop' }],
      usage: createUsage(request, countTokens(reply.text)),
    });
  }
}

/** An OpenAI-compatible server. A streamed call is an answer; any other is a query rewrite. */
export function createFakeModel(timing: ModelTiming): FakeModel {
  const requests: CompletionRequest[] = [];
  const scripts: z.output<typeof modelScriptSchema>[] = [];

  function addScript(script: ModelScript): void {
    scripts.push(modelScriptSchema.parse(script));
  }

  const router = Router().use(json({ limit: '32mb' }));
  router.post('/scripts', ({ body }, response) => {
    addScript(body);
    response.end();
  });
  router.post('/chat/completions', async ({ body }, response) => {
    const request = completionRequestSchema.parse(body);
    requests.push(request);
    const call = request.stream ? 'answer' : 'rewrite';
    const lastMessage = getMessageTexts(request).at(-1) ?? '';
    const script = scripts.findLast(
      (candidate) => candidate.call === call && lastMessage.includes(candidate.question),
    );
    const latency = sleep(script?.latencyMs ?? timing.latencyMs);
    const text = script?.text ?? (request.stream ? composeAnswer(request) : EMPTY_REWRITE);
    await latency;
    await sendReply(request, { ...timing, ...script, text }, response);
  });
  return { router, requests, addScript };
}
