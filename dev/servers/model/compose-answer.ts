import { LOCALES } from '@/i18n/locales/index';
import { isCrisisMessage } from '@contracts/crisis/is-crisis-message';
import { isUiLanguage } from '@contracts/languages';
import { FOLLOW_UPS_MARKER } from '@functions/verification/follow-ups';

import answerPhrases from './answer-phrases.json';
import type { CompletionRequest } from './completion-request';
import { type AnswerPhrases, composeFollowUps } from './compose-follow-ups';
import { type AnswerTask, type PromptPassage, readAnswerPrompt } from './read-answer-prompt';

const MAX_BLOCK_COUNT = 3;
const MAX_LINK_COUNT = 2;
const MAX_SPOKEN_WORD_COUNT = 45;

function getIntroduction({ kind }: PromptPassage, phrases: Record<string, string>): string {
  return phrases[kind] ?? '';
}

/** Shows the first passages in full, unless one returns to an earlier kind, and links the next. */
function composeWrittenParagraphs({ passages }: AnswerTask, phrases: AnswerPhrases): string[] {
  const kinds = passages.map(({ kind }) => kind);
  const blocks = passages
    .slice(0, MAX_BLOCK_COUNT)
    .filter(({ kind }, index) => kinds.indexOf(kind) === index || kinds[index - 1] === kind);
  const links = passages
    .filter((passage) => !blocks.includes(passage) && passage.kind !== 'fiqh')
    .slice(0, MAX_LINK_COUNT)
    .map(({ tag }) => tag);
  return [
    ...blocks.flatMap((passage, index) =>
      kinds[index - 1] === passage.kind
        ? passage.tag
        : [getIntroduction(passage, phrases), passage.tag],
    ),
    ...(links.length > 0 ? [`${phrases.more} ${links.join(' ')}`] : []),
  ];
}

/** Reads out the best passage that is a running text. */
function composeSpokenParagraphs(
  { passages, language }: AnswerTask,
  phrases: AnswerPhrases,
): string[] {
  // A device voice does not recite the Arabic of a verse or a supplication.
  const passage = passages.find(({ kind }) =>
    language === 'ar' ? kind === 'hadith' : kind !== 'fiqh',
  );
  if (!passage) return passages.slice(0, 1).map(({ tag }) => `${phrases.more} ${tag}`);
  const words = passage.text.replace(/^\(.*?\) |[[\]"“”«»]/g, '').split(' ');
  const excerpt = words.slice(0, MAX_SPOKEN_WORD_COUNT).join(' ');
  const ellipsis = words.length > MAX_SPOKEN_WORD_COUNT ? '…' : '';
  return [`${getIntroduction(passage, phrases)} ${excerpt}${ellipsis} ${passage.tag}`];
}

/** Arranges the prompt's passages into an answer. It has English phrases for an eleventh language. */
export function composeAnswer(request: CompletionRequest): string {
  const task = readAnswerPrompt(request);
  const { question, isSpoken, passages, fileTag } = task;
  const language = isUiLanguage(task.language) ? task.language : 'en';
  const phrases = answerPhrases[task.isRomanized ? 'romanizedUrdu' : language];
  const composeParagraphs = isSpoken ? composeSpokenParagraphs : composeWrittenParagraphs;
  return [
    isCrisisMessage(question) && LOCALES[language].help.spoken,
    fileTag && phrases.file.replace('{tag}', fileTag),
    !fileTag && passages.length === 0 && phrases.noSource,
    ...composeParagraphs(task, phrases),
    isSpoken ? phrases.notice : `*${phrases.notice}*`,
    !isSpoken && [FOLLOW_UPS_MARKER, ...composeFollowUps(task, language, phrases)].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
