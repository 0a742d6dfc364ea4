import type { Source } from '@contracts/sources';

import type { Corpus } from '../corpus/corpus';

export interface RetrievalQuery {
  question: string;
  /** Gives a short follow-up its topic when the rewrite returned no terms. */
  previousQuestion: string | null;
  language: string;
  /** Untrusted model output; empty after a failed rewrite. */
  searchTerms: string[];
  /** Untrusted model output, such as "2:183". */
  verseReferences: string[];
  /** Covers each passage's line in the prompt: its tag, a space and `promptText`. */
  tokenBudget: number;
}

export interface Passage {
  source: Source;
  /** One line, in one language, without vowelled Arabic. */
  promptText: string;
}

// SEAM
export function retrievePassages(_corpus: Corpus, _query: RetrievalQuery): Passage[] {
  return [];
}
