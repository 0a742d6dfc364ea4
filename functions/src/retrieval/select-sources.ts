import type { AnalyzedQuery } from './analyze-query';
import { listTerms } from './glossary';
import {
  computeCoverage,
  listBestRows,
  matchTokens,
  type RankedSource,
  type TokenWeights,
} from './match-tokens';
import { listTopicTokens, type QueryToken } from './query-tokens';
import { rankVerses } from './rank-verses';
import { ENTRY_TOPICS, findTopics } from './topics';
import type { Corpus } from '../corpus/corpus';

/** A match is weak below this coverage, or below this share of its collection's best score. */
const MIN_COVERAGE = 0.65;
const MIN_SCORE_RATIO = 0.6;
/** A question may compare two terms, each of which is half of it. */
const MIN_TERM_COVERAGE = 0.35;
/** Kinds that reach this coverage keep the order of `KINDS`. */
const COMPLETE_COVERAGE = 0.9;
const MAX_ENTRY_COUNT = 200;

const KINDS = ['quran', 'fiqh', 'dua', 'hadith', 'term'] as const;

/** The glossary concept with which a question asks for a kind. */
const KIND_CONCEPTS: Record<string, string> = {
  quran: 'quran',
  hadith: 'hadith',
  dua: 'supplication',
};

interface KindMatches {
  kind: (typeof KINDS)[number];
  /** Best first. */
  sourceIds: string[];
  /** True if the question asks for this kind: "Is there a supplication for …?" */
  isRequested: boolean;
}

function rankEntries(corpus: Corpus, tokens: QueryToken[], weights: TokenWeights): RankedSource[] {
  const { sourceIds, priors } = corpus.entrySearchIndex;
  const matches = matchTokens(corpus.entrySearchIndex, tokens);
  const totals = new Float32Array(sourceIds.length);
  for (const { scores } of matches) {
    for (const [rowId, score] of scores)
      totals[rowId] = (totals[rowId] || (priors[rowId] ?? 0)) + score;
  }
  return listBestRows(totals, MIN_SCORE_RATIO / 2)
    .slice(0, MAX_ENTRY_COUNT)
    .map((rowId) => ({
      sourceId: sourceIds[rowId] ?? '',
      score: totals[rowId] ?? 0,
      coverage: computeCoverage(rowId, matches, weights),
    }));
}

function listStrongMatches(ranking: RankedSource[]): RankedSource[] {
  const minScore = MIN_SCORE_RATIO * (ranking[0]?.score ?? 0);
  return ranking.filter(({ sourceId, score, coverage, isKeyVerse }) =>
    sourceId.startsWith('term:')
      ? coverage >= MIN_TERM_COVERAGE
      : score >= minScore && (isKeyVerse || coverage >= MIN_COVERAGE),
  );
}

/** Reciprocal rank fusion: a source in both rankings comes before a source in one. */
function fuseRankings(rankings: string[][]): string[] {
  const scores = new Map<string, number>();
  for (const ranking of rankings) {
    for (const [rank, sourceId] of [...new Set(ranking)].entries())
      scores.set(sourceId, (scores.get(sourceId) ?? 0) + 1 / (60 + rank));
  }
  return [...scores].sort(([, first], [, second]) => second - first).map(([sourceId]) => sourceId);
}

/** Unlike a key verse, a key entry applies only when its topic is the whole question. */
function listKeyEntries(tokens: QueryToken[]): string[] {
  const requiredTokens = tokens.filter(({ isOptional }) => !isOptional);
  return findTopics(ENTRY_TOPICS, requiredTokens)
    .filter(({ phrases }) =>
      listTopicTokens(requiredTokens).every(({ key }) => phrases.flat().includes(key)),
    )
    .flatMap(({ sourceIds }) => sourceIds);
}

/** Returns the sources that match `query` well, by kind: the requested kind, then by coverage. */
export function selectSources(corpus: Corpus, query: AnalyzedQuery): KindMatches[] {
  const { verses, weights } = rankVerses(corpus, query.tokens);
  const entries = query.isGeneral ? [] : rankEntries(corpus, query.tokens, weights);
  const matches = [verses, entries].flatMap(listStrongMatches);
  const suggestedIds = [...query.candidateIds, ...listKeyEntries(query.tokens)];
  const conceptNames = query.tokens.flatMap(({ concept, isOptional }) =>
    concept && !isOptional ? listTerms(concept, 'en') : [],
  );
  return KINDS.map((kind) => {
    const ranking = matches.filter(({ sourceId }) => sourceId.startsWith(kind));
    const candidateIds = suggestedIds.filter((sourceId) => sourceId.startsWith(kind));
    const rankings = [candidateIds, ranking.map(({ sourceId }) => sourceId)];
    // The model's candidates may be wrong, so they are fused with the search.
    const sourceIds = kind === 'quran' ? fuseRankings(rankings) : [...new Set(rankings.flat())];
    const coverage = candidateIds.length > 0 ? 1 : (ranking[0]?.coverage ?? 0);
    const isRequested = conceptNames.includes(KIND_CONCEPTS[kind] ?? '');
    const priority = isRequested ? 2 : Math.min(coverage, COMPLETE_COVERAGE);
    return { kind, sourceIds, isRequested, priority };
  }).sort((first, second) => second.priority - first.priority);
}
