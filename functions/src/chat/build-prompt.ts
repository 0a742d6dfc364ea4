import type { ModelMessage } from 'ai';

import type { ChatRequest, EarlierMessage } from '@contracts/chat';
import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';
import { languageCodeSchema } from '@contracts/languages';
import type { Source } from '@contracts/sources';

import type { AdmittedRequest } from './admit-request';
import { TOKEN_BUDGETS } from './chat-limits';
import type { RewrittenQuery } from './rewrite-query';
import { selectHistory } from './select-history';
import { formatInstructions, formatPassages } from './system-prompt';
import type { Corpus } from '../corpus/corpus';
import { detectLanguage } from '../language/detect-language';
import { countTokens } from '../models/count-tokens';
import { getCrisisPassages } from '../moderation/crisis-passages';
import {
  type Passage,
  type RetrievalQuery,
  retrievePassages,
} from '../retrieval/retrieve-passages';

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

function selectLanguage(
  { text, uiLanguage }: ChatRequest,
  earlierMessages: EarlierMessage[],
  rewrite: RewrittenQuery,
): string {
  return (
    languageCodeSchema.safeParse(rewrite.language).data ??
    detectLanguage(text) ??
    earlierMessages.at(-1)?.language ??
    uiLanguage
  );
}

/** A search for a crisis message, or for its follow-up, would retrieve texts on punishment. */
function selectPassages(corpus: Corpus, query: RetrievalQuery): Passage[] {
  const isCrisis = isCrisisMessage(query.question) || isCrisisMessage(query.previousQuestion ?? '');
  return isCrisis ? getCrisisPassages(corpus, query.language) : retrievePassages(corpus, query);
}

export function buildPrompt(
  corpus: Corpus,
  { request, attachments }: Pick<AdmittedRequest, 'request' | 'attachments'>,
  earlierMessages: EarlierMessage[],
  rewrite: RewrittenQuery,
): AnswerPrompt {
  const { text: question, school, isSpoken } = request;
  const language = selectLanguage(request, earlierMessages, rewrite);
  const hasAttachments = attachments !== null;
  const instructions = formatInstructions({ question, language, school, isSpoken, hasAttachments });
  const passages = selectPassages(corpus, {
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
