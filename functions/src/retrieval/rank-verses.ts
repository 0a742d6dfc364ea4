import {
  computeCoverage,
  getTokenWeights,
  listBestRows,
  matchTokens,
  type RankedSource,
  sumValues,
  type TokenMatch,
  type TokenWeights,
} from './match-tokens';
import type { QueryToken } from './query-tokens';
import { addPostings } from './score-tokens';
import { stemWord } from './stemming';
import { findTopics, VERSE_TOPICS } from './topics';
import type { Corpus } from '../corpus/corpus';
import { expandVerseId, getVerseId, VERSE_KEYS } from '../corpus/verse-range';

/** The share of a word's score that a verse gets from 0, 1, 2, … verses away. */
const CONTEXT_WEIGHTS = [1, 0.5, 0.3, 0.18, 0.1];
const PHRASE_WEIGHT = 0.35;
const KEY_VERSE_WEIGHT = 0.7;
const COMPLETE_TOPIC_BONUS = 8;
/** Each further key verse of a topic gets this share of the previous one's bonus. */
const KEY_VERSE_DECAY = 0.7;
const MIN_SCORE_RATIO = 0.35;
const MAX_RESULT_COUNT = 50;

interface KeyVerse {
  /** The range that contains the verse. */
  sourceId: string;
  bonus: number;
  /** The topic's share of the question. */
  coverage: number;
}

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

function addPhraseScores(
  scores: Float32Array,
  corpus: Corpus,
  tokens: QueryToken[],
  weights: TokenWeights,
): void {
  for (const [index, { word, language, key }] of tokens.entries()) {
    const nextToken = tokens[index + 1];
    if (nextToken?.language !== language || !(weights.has(key) || weights.has(nextToken.key)))
      continue;
    const term = `${stemWord(word, language)} ${stemWord(nextToken.word, language)}`;
    addPostings(scores, corpus.verseSearchIndex.readPostings({ language, term }), PHRASE_WEIGHT);
  }
}

function findKeyVerses(tokens: QueryToken[], weights: TokenWeights): Map<number, KeyVerse> {
  const keyVerses = new Map<number, KeyVerse>();
  const totalWeight = sumValues([...weights.values()]);
  for (const { phrases, sourceIds } of findTopics(VERSE_TOPICS, tokens)) {
    const topicWeight = sumValues(phrases.flat().map((key) => weights.get(key) ?? 0));
    const coverage = topicWeight / totalWeight;
    // The more of the question a topic is, the surer it is that its verses are the answer.
    const bonus = KEY_VERSE_WEIGHT * topicWeight + COMPLETE_TOPIC_BONUS * coverage ** 3;
    for (const [rank, sourceId] of sourceIds.entries()) {
      const keyVerse = { sourceId, coverage, bonus: bonus * KEY_VERSE_DECAY ** rank };
      for (const verseIndex of expandVerseId(sourceId)) {
        if (keyVerse.bonus > (keyVerses.get(verseIndex)?.bonus ?? 0))
          keyVerses.set(verseIndex, keyVerse);
      }
    }
  }
  return keyVerses;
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
  addPhraseScores(textScores, corpus, tokens, weights);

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
