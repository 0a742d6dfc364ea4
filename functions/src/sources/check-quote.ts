import type { UiLanguage } from '@contracts/languages';
import type { QuoteResult } from '@contracts/library';
import { getDominantScript } from '@contracts/text-direction';

import { findQuoteMatches, type QuoteMatch } from './find-quote-matches';
import { splitQuotes } from './split-quotes';
import type { Corpus } from '../corpus/corpus';

const MAX_QUOTE_COUNT = 6;
const MAX_SIMILAR_SOURCE_COUNT = 3;

/** From this similarity, the text is a variant of the source and a word comparison is meaningful. */
const MIN_VARIANT_SIMILARITY = 0.55;
const MIN_RELATED_SIMILARITY = 0.3;

function getStatus(closestMatch: QuoteMatch | undefined): QuoteResult['status'] {
  if (!closestMatch) return 'not_found';
  if (closestMatch.isExact) return 'exact';
  return closestMatch.similarity >= MIN_VARIANT_SIMILARITY ? 'different' : 'similar';
}

function checkText(corpus: Corpus, text: string, uiLanguage: UiLanguage): QuoteResult {
  const matches = findQuoteMatches(corpus, text).filter(
    ({ similarity }) => similarity >= MIN_RELATED_SIMILARITY,
  );
  const [closestMatch] = matches;
  const status = getStatus(closestMatch);
  const language =
    closestMatch && closestMatch.language !== 'ar' ? closestMatch.language : uiLanguage;
  const sources = [...new Set(matches.map(({ sourceId }) => sourceId))]
    .slice(0, status === 'similar' ? MAX_SIMILAR_SOURCE_COUNT : 1)
    .flatMap((sourceId) => corpus.getSource(sourceId, language) ?? []);
  return {
    text,
    status,
    isTranslation: closestMatch
      ? closestMatch.language !== 'ar'
      : getDominantScript(text) !== 'arabic',
    difference:
      closestMatch && status === 'different'
        ? { quotedWords: closestMatch.quotedWords, storedWords: closestMatch.storedWords }
        : null,
    sources,
    language,
  };
}

/** Compares each quotation in `message` with the corpus. */
export function checkQuote(corpus: Corpus, message: string, uiLanguage: UiLanguage): QuoteResult[] {
  // A hadith that is pasted with its narrator has quotation marks of its own.
  const wholeResult = checkText(corpus, message, uiLanguage);
  const quotes = splitQuotes(message).filter((quote) => quote !== message);
  if (wholeResult.status === 'exact' || quotes.length === 0) return [wholeResult];

  // Quotations beyond the limit are checked as one, so that none is skipped silently.
  const lastQuote = quotes.splice(MAX_QUOTE_COUNT - 1).join('\n');
  return [...quotes, lastQuote]
    .filter(Boolean)
    .map((quote) => checkText(corpus, quote, uiLanguage));
}
