import { applyContentEvent } from '@contracts/chat';
import { openCorpus } from '@functions/corpus/corpus';
import { createAnswerProcessor } from '@functions/verification/answer-processor';

import { buildAnswer } from './builders';

const SUPPLIED_IDS = ['quran:2:153', 'quran:1:1-7', 'hadith:4560'];

export const corpus = openCorpus(process.env.CORPUS_PATH);

export function createProcessor(language = 'en') {
  const sources = SUPPLIED_IDS.map((sourceId) => corpus.getSource(sourceId, language));
  return createAnswerProcessor({ corpus, sources, language });
}

export function processChunks(chunks: string[], language = 'en') {
  const processor = createProcessor(language);
  const events = [...chunks.flatMap(processor.pushText), ...processor.flush()];
  const { text, sources, followUps } = events.reduce(applyContentEvent, buildAnswer({ text: '' }));
  return { events, answer: { text, sources, followUps } };
}

/** Returns the answer that the model output `modelText` becomes. */
export function processAnswer(modelText: string, language = 'en') {
  return processChunks([modelText], language).answer;
}
