import type { Source } from '@contracts/sources';

// SEAM
export interface Corpus {
  version: string;
  /** Returns the source with its translation in `language` (else English), or null for an unknown ID. */
  getSource: (sourceId: string, language: string) => Source | null;
}

/** Opens the file once per process and path. */
export function openCorpus(_corpusPath: string): Corpus {
  return { version: '', getSource: () => null };
}
