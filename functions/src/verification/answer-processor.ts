import type { ContentEvent } from '@contracts/chat';
import type { Source } from '@contracts/sources';

import type { Corpus } from '../corpus/corpus';

export const FOLLOW_UPS_MARKER = '[[followups]]';

export interface AnswerProcessor {
  pushText: (text: string) => ContentEvent[];
  /** Ends the input, also after a Stop or a failure. */
  flush: () => ContentEvent[];
}

interface AnswerProcessorOptions {
  corpus: Corpus;
  /** The sources in the prompt. */
  sources: Source[];
  language: string;
}

// SEAM: resolveCitations, verifyQuotations and the follow-up list.
export function createAnswerProcessor(_options: AnswerProcessorOptions): AnswerProcessor {
  return { pushText: (text) => [{ type: 'delta', text }], flush: () => [] };
}
