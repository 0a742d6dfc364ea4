import { findKeyVerses } from './key-verses';
import {
  computeCoverage,
  getTokenWeights,
  listBestRows,
  matchTokens,
  type RankedSource,
  type TokenMatch,
  type TokenWeights,
} from './match-tokens';
import type { QueryToken } from './query-tokens';
import { addPostings } from './score-tokens';
import { stemWord } from './stemming';
import type { Corpus } from '../corpus/corpus';
import { getVerseId, VERSE_KEYS } from '../corpus/verse-range';

/** The share of a word's score that a verse gets from 0, 1, 2, … verses away. */
const CONTEXT_WEIGHTS = [1, 0.5, 0.3, 0.18, 0.1];
const PHRASE_WEIGHT = 0.35;
const MAX_PHRASE_TOKEN_COUNT = 50;
const MIN_SCORE_RATIO = 0.35;
const MAX_RESULT_COUNT = 50;

/** A story or a ruling spans verses, so each word counts from its best occurrence nearby. */
function scoreInContext(matches: TokenMatch[]): Float32Array {
  const totals = new Float32Array(VERSE_KEYS.length);
  const radius = CONTEXT_WEIGHTS.length - 1;
  for (const { scores } of matches) {
    const bestScores = new Float32Array(VERSE_KEYS.length);
    scores.forEach((score, matchIndex) => {
      const surahNumber = VERSE_KEYS[matchIndex]?.surahNumber;
      for (let index = Math.max(0, matchIndex - radius); index <= matchIndex + radius; index += 1) {
        const contextScore = score * (CONTEXT_WEIGHTS[Math.abs(index - matchIndex)] ?? 0);
        const gain = contextScore - (bestScores[index] ?? 0);
        if (gain <= 0 || VERSE_KEYS[index]?.surahNumber !== surahNumber) continue;
        bestScores[index] = contextScore;
        totals[index] = (totals[index] ?? 0) + gain;
      }
    });
  }
  return totals;
}

/** Rewards two adjacent words of the question that are adjacent in the verse too. */
function addPhraseScores(scores: Float32Array, corpus: Corpus, tokens: QueryToken[]): void {
  const ownTokens = tokens.filter(({ isOptional }) => !isOptional).slice(0, MAX_PHRASE_TOKEN_COUNT);
  for (const [index, { word, language, isStopWord }] of ownTokens.entries()) {
    const nextToken = ownTokens[index + 1];
    if (nextToken?.language !== language || (isStopWord && nextToken.isStopWord)) continue;
    const term = `${stemWord(word, language)} ${stemWord(nextToken.word, language)}`;
    addPostings(scores, corpus.verseSearchIndex.readPostings({ language, term }), PHRASE_WEIGHT);
  }
}

/** Ranks verses, best first. A key verse stands for its range, so a source ID may repeat. */
export function rankVerses(
  corpus: Corpus,
  tokens: QueryToken[],
): { verses: RankedSource[]; weights: TokenWeights } {
  const matches = matchTokens(corpus.verseSearchIndex, tokens);
  const weights = getTokenWeights(matches);
  const keyVerses = findKeyVerses(tokens, weights);
  const textScores = scoreInContext(matches);
  addPhraseScores(textScores, corpus, tokens);

  // Context alone does not make a result: a verse needs a match of its own.
  const scores = new Float32Array(VERSE_KEYS.length);
  for (const matchedVerses of [keyVerses, ...matches.map((match) => match.scores)]) {
    for (const index of matchedVerses.keys()) {
      const prior = corpus.verseSearchIndex.priors[index] ?? 0;
      scores[index] = (textScores[index] ?? 0) + (keyVerses.get(index)?.bonus ?? 0) + prior;
    }
  }
  const verses = listBestRows(scores, MIN_SCORE_RATIO)
    .slice(0, MAX_RESULT_COUNT)
    .map((verseIndex) => ({
      sourceId: keyVerses.get(verseIndex)?.sourceId ?? getVerseId(verseIndex),
      score: scores[verseIndex] ?? 0,
      coverage:
        keyVerses.get(verseIndex)?.coverage ?? computeCoverage(verseIndex, matches, weights),
      isKeyVerse: keyVerses.has(verseIndex),
    }));
  return { verses, weights };
}
