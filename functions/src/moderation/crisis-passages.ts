import type { Corpus } from '../corpus/corpus';
import { createPassage } from '../retrieval/format-passage';
import type { Passage } from '../retrieval/retrieve-passages';

/** Verses on God's nearness and on relief. None mentions punishment or tells a victim to endure. */
export const CONSOLING_SOURCE_IDS = ['quran:2:186', 'quran:13:28', 'quran:93:3', 'quran:94:5-6'];

/**
 * Replaces retrieval for a crisis message. A search for its words finds the texts on the punishment
 * of suicide and on striking a wife, and the model can cite only the passages that it receives.
 */
export function getCrisisPassages(corpus: Corpus, language: string): Passage[] {
  return CONSOLING_SOURCE_IDS.flatMap((sourceId) => {
    const source = corpus.getSource(sourceId, language);
    return source ? [createPassage(corpus, source)] : [];
  });
}
