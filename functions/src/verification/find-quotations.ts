import { classifyQuotation } from './classify-quotation';
import type { QuotationKind } from './quotation-cues';
import { createQuotationScanner } from './quotation-scanner';
import type { Corpus } from '../corpus/corpus';
import { expandVerseId, getVerseId } from '../corpus/verse-range';

interface QuotationSpan {
  /** UTF-16 offsets of the wording, without its delimiters. */
  start: number;
  end: number;
  kind: QuotationKind;
  isExact: boolean;
  /** The matching or nearest verses, such as "2:153". */
  verses: string[];
}

function listVerses(sourceId: string | null): string[] {
  return expandVerseId(sourceId ?? '').map((index) => getVerseId(index).replace('quran:', ''));
}

/** Returns the quotations that the stream's verifier finds in a finished `text` in `language`. */
export function findQuotations(corpus: Corpus, text: string, language = 'ar'): QuotationSpan[] {
  return createQuotationScanner(language)(text, true).flatMap((segment): QuotationSpan[] => {
    if (typeof segment === 'string') return [];
    const classification = classifyQuotation(corpus, segment, language);
    if (!classification) return [];
    const { start, wording } = segment;
    const { kind, isExact, sourceId } = classification;
    return [{ start, end: start + wording.length, kind, isExact, verses: listVerses(sourceId) }];
  });
}
