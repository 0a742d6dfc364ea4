import { type CompletionRequest, getMessageTexts } from './completion-request';

export interface PromptPassage {
  tag: string;
  kind: string;
  text: string;
}

/** What functions/src/chat/system-prompt.ts asks of the model. */
export interface AnswerTask {
  question: string;
  language: string;
  isRomanized: boolean;
  isSpoken: boolean;
  passages: PromptPassage[];
  fileTag: string | null;
}

const LANGUAGE_RULE = /^Answer in .*\(([a-z]+)\)(, in Latin script)?\.$/m;
const PASSAGE_LINE = /^(\[\[([a-z]+):[^\]]+\]\]) (.*)$/gm;
const FILE_TAG = /\[\[file:[\d:]+\]\]/;

export function readAnswerPrompt(request: CompletionRequest): AnswerTask {
  const [system = ''] = getMessageTexts(request);
  const content = request.messages.at(-1)?.content ?? '';
  // The last message holds the files, then the question.
  const parts = typeof content === 'string' ? [content] : content.map(({ text }) => text ?? '');
  const [, language = 'en', scriptRule] = LANGUAGE_RULE.exec(system) ?? [];
  return {
    question: parts.at(-1) ?? '',
    language,
    isRomanized: scriptRule !== undefined,
    isSpoken: system.includes('The answer is read aloud'),
    passages: [...system.matchAll(PASSAGE_LINE)].map(([, tag = '', kind = '', text = '']) => ({
      tag,
      kind,
      text,
    })),
    fileTag: FILE_TAG.exec(parts.slice(0, -1).join('\n'))?.[0] ?? null,
  };
}
