import { generateText, Output } from 'ai';
import { z } from 'zod';

import { replaceTags } from '@contracts/answer-tags';
import type { EarlierMessage } from '@contracts/chat';

import type { FunctionDependencies } from '../dependencies';
import { logError } from '../log-error';
import { REWRITE_INSTRUCTIONS } from './system-prompt';
import { loadLanguageModel } from '../models/load-language-model';

const CONTEXT_MESSAGE_COUNT = 4;
const CONTEXT_MESSAGE_LENGTH = 400;
const MAX_OUTPUT_TOKENS = 300;

const rewrittenQuerySchema = z.object({
  language: z.string().nullable(),
  title: z.string().nullable(),
  searchTerms: z.array(z.string()),
  verseReferences: z.array(z.string()),
});
export type RewrittenQuery = z.infer<typeof rewrittenQuerySchema>;

const EMPTY_REWRITE: RewrittenQuery = {
  language: null,
  title: null,
  searchTerms: [],
  verseReferences: [],
};

/** Asks the small model for search terms. After a timeout or an error, retrieval uses the raw question. */
export async function rewriteQuery(
  { models, chatTimeouts }: FunctionDependencies,
  question: string,
  earlierMessages: EarlierMessage[],
  cancelSignal: AbortSignal,
): Promise<RewrittenQuery> {
  const context = earlierMessages.slice(-CONTEXT_MESSAGE_COUNT).map(({ role, text }) => ({
    role,
    text: replaceTags(text, (tagId) => tagId).slice(0, CONTEXT_MESSAGE_LENGTH),
  }));
  try {
    const { output } = await generateText({
      model: await loadLanguageModel(models.rewrite),
      system: REWRITE_INSTRUCTIONS,
      prompt: JSON.stringify({ context, question }),
      output: Output.object({ schema: rewrittenQuerySchema }),
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      maxRetries: 0,
      timeout: chatTimeouts.rewriteMs,
      abortSignal: cancelSignal,
    });
    return output;
  } catch (error) {
    if (!cancelSignal.aborted) logError('Query rewrite failed', error);
    return EMPTY_REWRITE;
  }
}
