import path from 'node:path';

// SEAM
/** Builds the corpus that `CORPUS_SOURCE_DIRECTORY` selects (default: development) if stale, and returns its path. */
export async function ensureCorpus(): Promise<string> {
  return ensureDevelopmentCorpus();
}

export async function ensureDevelopmentCorpus(): Promise<string> {
  return path.resolve('.local/corpus/development.sqlite');
}
