import { UI_LANGUAGES } from '@contracts/languages';

import { isFollowUp } from './follow-up';
import { listTopicTokens, type QueryToken, tokenizeQuery } from './query-tokens';
import { findSurahReferences, findVerseReferences } from './verse-references';
import { formatVerseId, type VerseRange } from '../corpus/verse-range';

export interface SearchQuery {
  question: string;
  /** Gives a short follow-up its topic when the rewrite returned no terms. */
  previousQuestion: string | null;
  language: string;
  /** Untrusted model output; empty after a failed rewrite. */
  searchTerms: string[];
  /** Untrusted model output, such as "2:183". */
  verseReferences: string[];
}

interface AnalyzedText {
  tokens: QueryToken[];
  /** The verses that the user named, even if they do not exist. */
  explicitIds: string[];
}

export interface AnalyzedQuery extends AnalyzedText {
  /** The verses that the rewrite proposed. */
  candidateIds: string[];
  /** True for a question with no topic but its framing words, such as "What is the Qur'an?". */
  isGeneral: boolean;
}

/** A long message has its question at the start or at the end. */
const EXCERPT_LENGTH = 400;
const MAX_RANGE_COUNT = 4;
const MAX_RANGE_VERSE_COUNT = 10;

function getExcerpt(text: string): string {
  if (text.length <= 2 * EXCERPT_LENGTH) return text;
  return `${text.slice(-EXCERPT_LENGTH)}\n${text.slice(0, EXCERPT_LENGTH)}`;
}

function formatLimitedRanges(ranges: VerseRange[]): string[] {
  return ranges.slice(0, MAX_RANGE_COUNT).map(({ surahNumber, firstVerse, lastVerse }) =>
    formatVerseId({
      surahNumber,
      firstVerse,
      lastVerse: Math.min(lastVerse, firstVerse + MAX_RANGE_VERSE_COUNT - 1),
    }),
  );
}

function tokenizeQuestion(question: string, language: string): QueryToken[] {
  const tokens = tokenizeQuery(getExcerpt(question), language);
  // The language of a single word cannot be detected, so it may be a term of any of them.
  return tokens.length === 1 ? tokenizeQuery(getExcerpt(question), language, UI_LANGUAGES) : tokens;
}

function analyzeQuestion(question: string, language: string): AnalyzedText {
  const references = findVerseReferences(question);
  // The name in "al-Baqarah 255" is no search term, but "Ayat al-Kursi" finds the hadith about it.
  const otherText = references
    .map(({ start, end }) => question.slice(start, end))
    .filter((reference) => /\p{Nd}/u.test(reference))
    .reduce((text, reference) => text.replace(reference, ' '), question);
  const ranges = references.length > 0 ? references : findSurahReferences(getExcerpt(question));
  return {
    tokens: tokenizeQuestion(otherText, language),
    explicitIds: formatLimitedRanges(ranges),
  };
}

function markOptional(tokens: QueryToken[]): QueryToken[] {
  return tokens.map((token) => ({ ...token, isOptional: true }));
}

/** Adds the rewrite's terms to the question; without them, a follow-up adds to the previous question. */
function analyzeInContext(query: SearchQuery): AnalyzedText {
  const { question, previousQuestion, language, searchTerms } = query;
  const current = analyzeQuestion(question, language);
  const needsContext = searchTerms.length === 0 && current.explicitIds.length === 0;
  if (previousQuestion && needsContext && isFollowUp(current.tokens, language)) {
    const previous = analyzeQuestion(previousQuestion, language);
    return { ...previous, tokens: [...markOptional(current.tokens), ...previous.tokens] };
  }
  const termTokens = tokenizeQuery(getExcerpt(searchTerms.join('\n')), 'en');
  return { ...current, tokens: [...markOptional(termTokens), ...current.tokens] };
}

export function analyzeQuery(query: SearchQuery): AnalyzedQuery {
  const { tokens, explicitIds } = analyzeInContext(query);
  const isGeneral = listTopicTokens(tokens).length + explicitIds.length === 0;
  const candidates = findVerseReferences(getExcerpt(query.verseReferences.join('\n')));
  return {
    tokens: isGeneral ? tokens.map((token) => ({ ...token, isStopWord: !token.concept })) : tokens,
    explicitIds,
    candidateIds: formatLimitedRanges(candidates.filter(({ isValid }) => isValid)),
    isGeneral,
  };
}
