import { getNormalizedWords, normalizeText } from '@contracts/text-normalization';

import type { Page } from './attachment-content';
import type { FileQuery } from '../chat/chat-attachments';
import { countTokens } from '../models/count-tokens';

const EXCERPT_TOKEN_BUDGET = 2_000;

/** A prefix stands in for a stemmer, since a file may be in any language. */
const STEM_LENGTH = 5;
const ARABIC_ARTICLE = /^[وفب]?ال(?=...)/;

function getQueryStems({ question, searchTerms }: FileQuery): Set<string> {
  const words = getNormalizedWords([question, ...searchTerms].join(' '));
  return new Set(words.map((word) => word.replace(ARABIC_ARTICLE, '').slice(0, STEM_LENGTH)));
}

/** Orders `chunks` by the rarity of the query words that they contain. Ties keep their order. */
function rankChunks<Chunk extends Page>(chunks: Chunk[], query: FileQuery): Chunk[] {
  const questionWords = new Set(getNormalizedWords(query.question));
  const candidates = chunks.map((chunk) => ({
    chunk,
    normalizedText: normalizeText(chunk.text),
    // A page that the question names by number weighs as much as two unique words.
    score: questionWords.has(String(chunk.pageNumber)) ? 2 * Math.log(chunks.length) : 0,
  }));
  for (const stem of getQueryStems(query)) {
    const matches = candidates.filter(({ normalizedText }) => normalizedText.includes(stem));
    for (const match of matches) match.score += Math.log(chunks.length / matches.length);
  }
  return candidates.sort((first, second) => second.score - first.score).map(({ chunk }) => chunk);
}

/** Returns the most relevant of `chunks` that fit the budget, in their original order. */
export function selectExcerpts<Chunk extends Page>(chunks: Chunk[], query: FileQuery): Chunk[] {
  const selectedChunks = new Set<Chunk>();
  let tokenCount = 0;
  for (const chunk of rankChunks(chunks, query)) {
    tokenCount += countTokens(chunk.text);
    if (tokenCount > EXCERPT_TOKEN_BUDGET) break;
    selectedChunks.add(chunk);
  }
  return chunks.filter((chunk) => selectedChunks.has(chunk));
}
