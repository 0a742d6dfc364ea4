import { computeShare, sumValues, type TokenWeights } from './match-tokens';
import type { QueryToken } from './query-tokens';
import { findTopics, VERSE_TOPICS } from './topics';
import { expandVerseId } from '../corpus/verse-range';

const TOPIC_WEIGHT_FACTOR = 0.7;
const COMPLETE_TOPIC_BONUS = 8;
/** Each further key verse of a topic gets this share of the previous one's bonus. */
const RANK_DECAY = 0.7;

interface KeyVerse {
  /** The range that contains the verse. */
  sourceId: string;
  /** Added to the verse's score. */
  bonus: number;
  coverage: number;
}

/** Returns the key verses of the topics that `tokens` name, by verse index. */
export function findKeyVerses(tokens: QueryToken[], weights: TokenWeights): Map<number, KeyVerse> {
  const ownKeys = new Set(tokens.filter(({ isOptional }) => !isOptional).map(({ key }) => key));
  const sumWeights = (keys: string[]): number =>
    sumValues(keys.map((key) => weights.byKey.get(key) ?? 0));

  const keyVerses = findTopics(VERSE_TOPICS, tokens).flatMap(({ phrases, sourceIds }) => {
    const topicWeight = sumWeights(phrases.flat());
    const ownWeight = sumWeights(phrases.flat().filter((key) => ownKeys.has(key)));
    const coverage = computeShare(topicWeight, weights.required);
    // The more of the question a topic is, the more likely its verses are the answer.
    const bonus =
      TOPIC_WEIGHT_FACTOR * topicWeight +
      COMPLETE_TOPIC_BONUS * computeShare(ownWeight, weights.total) ** 3;
    return sourceIds.map((sourceId, rank) => ({
      sourceId,
      coverage,
      bonus: bonus * RANK_DECAY ** rank,
    }));
  });
  // A verse of several topics keeps its largest bonus, which is set last.
  return new Map(
    keyVerses
      .filter(({ bonus }) => bonus > 0)
      .sort((first, second) => first.bonus - second.bonus)
      .flatMap((keyVerse) =>
        expandVerseId(keyVerse.sourceId).map((index) => [index, keyVerse] as const),
      ),
  );
}
