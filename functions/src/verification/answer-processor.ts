import { findTagIds } from '@contracts/answer-tags';
import type { ContentEvent } from '@contracts/chat';
import type { Source } from '@contracts/sources';

import { findQuotations } from './find-quotations';
import { FOLLOW_UPS_MARKER, parseFollowUps } from './follow-ups';
import { resolveCitations } from './resolve-citations';
import { createQuotationVerifier } from './verify-quotations';
import type { Corpus } from '../corpus/corpus';

interface AnswerProcessor {
  pushText: (text: string) => ContentEvent[];
  /** Ends the input, also after a Stop or a failure. */
  flush: () => ContentEvent[];
}

interface AnswerProcessorOptions {
  corpus: Corpus;
  /** The sources in the prompt. */
  sources: Source[];
  language: string;
}

/** Turns the model's raw output into the events of a verified answer. */
export function createAnswerProcessor({
  corpus,
  sources,
  language,
}: AnswerProcessorOptions): AnswerProcessor {
  const suppliedIds = sources.map(({ id }) => id);
  const verifyQuotations = createQuotationVerifier(corpus, language);
  const sentTagIds = new Set<string>();
  let unresolvedText = '';
  /** The output after the follow-up marker; null until the marker arrives. */
  let followUpText: string | null = null;

  /** Collects the follow-up part of `text`, and returns the part that belongs to the answer. */
  function separateFollowUps(text: string): string {
    if (followUpText === null && !text.includes(FOLLOW_UPS_MARKER)) return text;
    const parts = text.split(FOLLOW_UPS_MARKER);
    const answerText = followUpText === null ? (parts.shift() ?? '') : '';
    if (parts.length > 0) followUpText = (followUpText ?? '') + parts.join('\n');
    return answerText;
  }

  function createSourceEvents(tagId: string): ContentEvent[] {
    if (sentTagIds.has(tagId)) return [];
    sentTagIds.add(tagId);
    const source = sources.find(({ id }) => id === tagId) ?? corpus.getSource(tagId, language);
    return source ? [{ type: 'source', source }] : [];
  }

  function processChunk(chunk: string, isFinal: boolean): ContentEvent[] {
    const resolved = resolveCitations(unresolvedText + chunk, suppliedIds, isFinal);
    unresolvedText = resolved.remainder;
    const text = verifyQuotations(separateFollowUps(resolved.text), isFinal);
    if (text === '') return [];
    return [...findTagIds(text).flatMap(createSourceEvents), { type: 'delta', text }];
  }

  function createFollowUpEvents(): ContentEvent[] {
    // A chip cannot show a correction, so a question that misquotes is dropped.
    const followUps = parseFollowUps(followUpText ?? '').filter((question) =>
      findQuotations(corpus, question, language).every(({ isExact }) => isExact),
    );
    return followUps.length > 0 ? [{ type: 'followUps', followUps }] : [];
  }

  return {
    pushText: (text) => processChunk(text, false),
    flush: () => [...processChunk('', true), ...createFollowUpEvents()],
  };
}
