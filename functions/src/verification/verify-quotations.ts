import { formatNoticeTag, formatSourceTag } from '@contracts/answer-tags';

import { createAnswerWriter } from './answer-writer';
import { type Classification, classifyQuotation } from './classify-quotation';
import { hasInvalidReference } from './invalid-references';
import { createQuotationScanner, type QuotationCandidate } from './quotation-scanner';
import { readTypedReference } from './read-attribution';
import type { Corpus } from '../corpus/corpus';

/** Takes the next chunk of text with resolved citations, and returns the answer text that is now final. */
type VerifyQuotations = (chunk: string, isFinal: boolean) => string;

function getReferenceNotices(text: string): string[] {
  return hasInvalidReference(text) ? [formatNoticeTag('reference_invalid')] : [];
}

function getReplacementTags({ isExact, sourceId }: Classification): string[] {
  if (sourceId === null) return [formatNoticeTag('verse_removed')];
  const sourceTag = formatSourceTag(sourceId);
  return isExact ? [sourceTag] : [sourceTag, formatNoticeTag('verse_corrected')];
}

/** Returns the tags that follow a quotation that stays in the text. */
function getAnnotationTags({ kind, isExact, sourceId }: Classification): string[] {
  const notice = kind === 'hadith' ? 'hadith_not_found' : 'verse_not_verbatim';
  return [
    ...(isExact ? [] : [formatNoticeTag(notice)]),
    ...(sourceId === null ? [] : [formatSourceTag(sourceId)]),
  ];
}

export function createQuotationVerifier(corpus: Corpus, language: string): VerifyQuotations {
  const scanChunk = createQuotationScanner(language);
  const writer = createAnswerWriter(getReferenceNotices);
  /** The length of the model's own reference that is still to be skipped after a replaced quotation. */
  let skipLength = 0;

  function writeProse(text: string): void {
    const skippedText = text.slice(0, skipLength);
    skipLength -= skippedText.length;
    // The writer needs every bold marker and line break to keep the markup balanced.
    writer.writeText(skippedText.replace(/[^*\n]/g, '') + text.slice(skippedText.length));
  }

  function writeCandidate(candidate: QuotationCandidate): void {
    const classification = skipLength > 0 ? null : classifyQuotation(corpus, candidate, language);
    if (!classification) return writeProse(candidate.rawText);

    const { kind, isExact, sourceId } = classification;
    if (candidate.isAlreadySent || (kind === 'hadith' && !isExact)) {
      getAnnotationTags(classification).forEach(writer.writeBlockAfterLine);
      return writeProse(candidate.rawText);
    }
    // An answer that explains a source phrase by phrase shows its block once.
    if (isExact && sourceId !== null && writer.hasBlock(formatSourceTag(sourceId)))
      return writeProse(candidate.rawText);

    const typedReference = readTypedReference(candidate.suffix);
    getReplacementTags(classification).forEach(writer.writeBlock);
    getReferenceNotices(typedReference).forEach(writer.writeBlockAfterLine);
    skipLength = typedReference.length;
  }

  return (chunk, isFinal) => {
    for (const segment of scanChunk(chunk, isFinal)) {
      if (typeof segment === 'string') writeProse(segment);
      else writeCandidate(segment);
    }
    if (isFinal) writer.writeText('\n');
    return writer.takeOutput();
  };
}
