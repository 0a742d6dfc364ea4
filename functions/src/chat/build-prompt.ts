import type { ModelMessage } from 'ai';

import { replaceTags } from '@contracts/answer-tags';
import type { EarlierMessage } from '@contracts/chat';
import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';
import { languageCodeSchema } from '@contracts/languages';
import type { Source } from '@contracts/sources';

import type { AdmittedRequest } from './admit-request';
import { TOKEN_BUDGETS } from './chat-limits';
import type { RewrittenQuery } from './rewrite-query';
import { formatInstructions, formatPassages } from './system-prompt';
import type { Corpus } from '../corpus/corpus';
import { detectLanguage } from '../language/detect-language';
import { countTokens } from '../models/count-tokens';
import { getCrisisPassages } from '../moderation/crisis-passages';
import { retrievePassages } from '../retrieval/retrieve-passages';

export interface AnswerPrompt {
  system: string;
  messages: ModelMessage[];
  maxOutputTokens: number;
  language: string;
  /** The only sources that a citation tag can resolve to. */
  sources: Source[];
  /** The prompt's text without the files that are charged separately. */
  chargedInputText: string;
  chargedImageTokens: number;
  hasSeparatelyChargedInput: boolean;
}

/** Returns the newest turns that fit the history budget, starting with a question. */
function selectHistory(earlierMessages: EarlierMessage[]): EarlierMessage[] {
  // Earlier tags are rewritten, because the model must cite only the current passages.
  const history = earlierMessages
    .filter(({ text }) => text !== '')
    .map((message) => ({ ...message, text: replaceTags(message.text, (tagId) => `(${tagId})`) }));
  let tokenCount = 0;
  let startIndex = history.length;
  for (const [index, { role, text }] of [...history.entries()].reverse()) {
    tokenCount += countTokens(text);
    if (tokenCount > TOKEN_BUDGETS.history) break;
    if (role === 'user') startIndex = index;
  }
  return history.slice(startIndex);
}

export function buildPrompt(
  corpus: Corpus,
  { request, attachments }: Pick<AdmittedRequest, 'request' | 'attachments'>,
  earlierMessages: EarlierMessage[],
  rewrite: RewrittenQuery,
): AnswerPrompt {
  const { text: question, school, isSpoken } = request;
  const language =
    languageCodeSchema.safeParse(rewrite.language).data ??
    detectLanguage(question) ??
    earlierMessages.at(-1)?.language ??
    request.uiLanguage;
  const instructions = formatInstructions({
    question,
    language,
    school,
    isSpoken,
    hasAttachments: attachments !== null,
  });
  // A search for the words of a crisis message would retrieve texts on punishment.
  const passages = isCrisisMessage(question)
    ? getCrisisPassages(corpus, language)
    : retrievePassages(corpus, {
        question,
        previousQuestion: earlierMessages.findLast(({ role }) => role === 'user')?.text ?? null,
        language,
        searchTerms: rewrite.searchTerms,
        verseReferences: rewrite.verseReferences,
        tokenBudget: TOKEN_BUDGETS.base - TOKEN_BUDGETS.output - countTokens(instructions),
      });

  const system = `${instructions}\n${formatPassages(passages)}`;
  const history = selectHistory(earlierMessages);
  const {
    fullContentParts = [],
    excerptParts = [],
    excerptImageTokens = 0,
    sources: fileSources = [],
  } = attachments?.createPromptContent({ question, searchTerms: rewrite.searchTerms }) ?? {};
  const excerptTexts = excerptParts.flatMap((part) => (part.type === 'text' ? [part.text] : []));
  return {
    system,
    messages: [
      ...history.map(({ role, text }): ModelMessage => ({ role, content: text })),
      {
        role: 'user',
        content: [...fullContentParts, ...excerptParts, { type: 'text', text: question }],
      },
    ],
    maxOutputTokens: attachments ? TOKEN_BUDGETS.outputWithAttachments : TOKEN_BUDGETS.output,
    language,
    sources: [...passages.map(({ source }) => source), ...fileSources],
    chargedInputText: [system, ...history.map(({ text }) => text), ...excerptTexts, question].join(
      '\n',
    ),
    chargedImageTokens: excerptImageTokens,
    hasSeparatelyChargedInput: fullContentParts.length > 0,
  };
}
