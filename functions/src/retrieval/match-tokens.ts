import { listTopicTokens, type QueryToken } from './query-tokens';
import { scoreToken } from './score-tokens';
import type { SearchIndex } from '../corpus/search-index';

export interface TokenMatch {
  key: string;
  /** By row ID. */
  scores: Map<number, number>;
  maxScore: number;
  isOptional: boolean;
}

export interface RankedSource {
  sourceId: string;
  score: number;
  /** The share of the question that the source matches, from 0 to 1. */
  coverage: number;
  isKeyVerse?: boolean;
}

/** How much of the question each token is, by token key. */
export type TokenWeights = Map<string, number>;

const MAX_TOKEN_COUNT = 32;
/** About the score of a word that occurs once. */
const UNKNOWN_TOKEN_WEIGHT = 10;
/** A row matches a token fully from this share of the token's best score. */
const FULL_MATCH_RATIO = 0.6;
/** No source matches every word of a long question, so coverage counts against this many. */
const COVERAGE_TOKEN_COUNT = 3;

export function matchTokens(searchIndex: SearchIndex, tokens: QueryToken[]): TokenMatch[] {
  const topicTokens = listTopicTokens(tokens);
  return [...new Map(topicTokens.map((token) => [token.key, token])).values()]
    .sort((first, second) => Number(!first.concept) - Number(!second.concept))
    .slice(0, MAX_TOKEN_COUNT)
    .map((token) => {
      const scores = scoreToken(searchIndex, token);
      const { key, isOptional = false } = token;
      return { key, isOptional, scores, maxScore: Math.max(0, ...scores.values()) };
    });
}

export function getTokenWeights(verseMatches: TokenMatch[]): TokenWeights {
  return new Map(verseMatches.map(({ key, maxScore }) => [key, maxScore || UNKNOWN_TOKEN_WEIGHT]));
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeCoverage(
  rowId: number,
  matches: TokenMatch[],
  weights: TokenWeights,
): number {
  const matchedWeights = matches.map(({ key, scores, maxScore }) => {
    const score = scores.get(rowId);
    return score ? (weights.get(key) ?? 0) * Math.min(1, score / (FULL_MATCH_RATIO * maxScore)) : 0;
  });
  const largestWeights = matches
    .filter(({ isOptional }) => !isOptional)
    .map(({ key }) => weights.get(key) ?? 0)
    .sort((first, second) => second - first);
  const questionWeight = sumValues(largestWeights.slice(0, COVERAGE_TOKEN_COUNT));
  return Math.min(1, sumValues(matchedWeights) / questionWeight);
}

/** Returns the IDs of the best rows. Dropping the many low scores first keeps the sort short. */
export function listBestRows(scores: Float32Array, minScoreRatio: number): number[] {
  const minScore = minScoreRatio * scores.reduce((max, score) => Math.max(max, score), 0);
  const rowIds: number[] = [];
  scores.forEach((score, rowId) => {
    if (score > minScore) rowIds.push(rowId);
  });
  return rowIds.sort((first, second) => (scores[second] ?? 0) - (scores[first] ?? 0));
}
