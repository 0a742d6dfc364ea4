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

/** A token weighs as much as its best score among the verses, so a rare word weighs more. */
export interface TokenWeights {
  byKey: Map<string, number>;
  /** Of all tokens but the optional ones. */
  total: number;
  /** The weight that a source must match to cover the whole question. */
  required: number;
}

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

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getTokenWeights(verseMatches: TokenMatch[]): TokenWeights {
  const getWeight = ({ maxScore }: TokenMatch): number => maxScore || UNKNOWN_TOKEN_WEIGHT;
  const ownWeights = verseMatches
    .filter(({ isOptional }) => !isOptional)
    .map(getWeight)
    .sort((first, second) => second - first);
  return {
    byKey: new Map(verseMatches.map((match) => [match.key, getWeight(match)])),
    total: sumValues(ownWeights),
    required: sumValues(ownWeights.slice(0, COVERAGE_TOKEN_COUNT)),
  };
}

/** Returns `part / whole`, at most 1. A question of only optional tokens has a `whole` of 0. */
export function computeShare(part: number, whole: number): number {
  return part === 0 ? 0 : Math.min(1, part / whole);
}

export function computeCoverage(
  rowId: number,
  matches: TokenMatch[],
  weights: TokenWeights,
): number {
  const matchedWeights = matches.map(
    ({ key, scores, maxScore }) =>
      (weights.byKey.get(key) ?? 0) *
      computeShare(scores.get(rowId) ?? 0, FULL_MATCH_RATIO * maxScore),
  );
  return computeShare(sumValues(matchedWeights), weights.required);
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
