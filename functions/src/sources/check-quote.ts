import { type UiLanguage, uiLanguageSchema } from '@contracts/languages';
import type { QuoteResult } from '@contracts/library';

import { findClosestMatch } from './find-closest-match';
import { findRelatedSources } from './find-related-sources';
import { splitQuotes } from './split-quotes';
import type { Corpus } from '../corpus/corpus';
import { formatVerseId } from '../corpus/verse-range';
import { detectLanguage } from '../language/detect-language';
import { findVerseReferences } from '../retrieval/verse-references';

const MAX_QUOTE_COUNT = 6;

/** From this similarity, a text is a variant of the source. Distinct hadith often share a phrase. */
function getMinSimilarity(sourceId: string): number {
  return sourceId.startsWith('quran:') ? 0.6 : 0.72;
}

function readSources(
  corpus: Corpus,
  sourceIds: string[],
  textLanguage: UiLanguage,
  uiLanguage: UiLanguage,
): Pick<QuoteResult, 'isTranslation' | 'language' | 'sources'> {
  const isTranslation = textLanguage !== 'ar';
  const language = isTranslation ? textLanguage : uiLanguage;
  const sources = sourceIds.flatMap((sourceId) => corpus.getSource(sourceId, language) ?? []);
  return { isTranslation, language, sources };
}

function checkText(
  corpus: Corpus,
  text: string,
  uiLanguage: UiLanguage,
  citedIds: string[],
): QuoteResult {
  const match = findClosestMatch(corpus, text);
  if (match && match.similarity >= getMinSimilarity(match.sourceId)) {
    const { isExact, quotedWords, storedWords, sourceId, language } = match;
    return {
      text,
      status: isExact ? 'exact' : 'different',
      difference: isExact ? null : { quotedWords, storedWords },
      ...readSources(corpus, [sourceId], language, uiLanguage),
    };
  }

  const language =
    uiLanguageSchema.safeParse(detectLanguage(text)).data ?? match?.language ?? uiLanguage;
  const sourceIds = [...new Set([...citedIds, ...findRelatedSources(corpus, text, language)])];
  return {
    text,
    status: sourceIds.length > 0 ? 'similar' : 'not_found',
    difference: null,
    ...readSources(corpus, sourceIds, language, uiLanguage),
  };
}

/** Returns the first verse that the line of `quote` cites: another translation may share no word with it. */
function findCitedVerseIds(message: string, quote: string): string[] {
  const line = message.split('\n').find((text) => text.includes(quote)) ?? '';
  return findVerseReferences(line)
    .filter(({ isValid }) => isValid)
    .slice(0, 1)
    .map((range) => formatVerseId({ ...range, lastVerse: range.firstVerse }));
}

/** Compares each quotation in `message` with the corpus. */
export function checkQuote(corpus: Corpus, message: string, uiLanguage: UiLanguage): QuoteResult[] {
  const parts = splitQuotes(message);
  // A hadith that is pasted with its narrator has an introduction and quotation marks of its own.
  const isSingleQuote =
    parts.every((part) => part === message) || findClosestMatch(corpus, message)?.isExact;
  // Quotations beyond the limit are checked as one, so that none is skipped silently.
  const quotes = isSingleQuote
    ? [message]
    : [...parts.slice(0, MAX_QUOTE_COUNT - 1), parts.slice(MAX_QUOTE_COUNT - 1).join('\n')];
  return quotes
    .filter((quote) => quote !== '')
    .map((quote) => checkText(corpus, quote, uiLanguage, findCitedVerseIds(message, quote)));
}
