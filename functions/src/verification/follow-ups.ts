import { replaceTags } from '@contracts/answer-tags';
import { stripMarkdown } from '@contracts/strip-markdown';

export const FOLLOW_UPS_MARKER = '[[followups]]';

const MAX_FOLLOW_UP_COUNT = 3;
const MAX_FOLLOW_UP_LENGTH = 160;

const SEPARATOR_PATTERN = /[\n|]|(?<=[?؟？]) /;
const LIST_MARKER_PATTERN = /^[\s•:–—-]*(?:\p{Nd}+[.)।] ?)?/u;
const ENCLOSING_QUOTES_PATTERN = /^["“„«] ?([^"“”«»]*?) ?["”“»]$/;
/** A heading and a question that was cut off both lack a final punctuation mark. */
const SENTENCE_PATTERN = /\p{L}.*[?؟？;.。۔।]$/u;

function cleanQuestion(line: string): string {
  return stripMarkdown(replaceTags(line, () => ''))
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(ENCLOSING_QUOTES_PATTERN, '$1');
}

/** Returns the plain questions in `text`, which is the model's output after the marker. */
export function parseFollowUps(text: string): string[] {
  const questions = text
    .split(SEPARATOR_PATTERN)
    .map(cleanQuestion)
    .filter((question) => question.length <= MAX_FOLLOW_UP_LENGTH)
    .filter((question) => SENTENCE_PATTERN.test(question));
  return [...new Set(questions)].slice(0, MAX_FOLLOW_UP_COUNT);
}
