import type { Message } from '@contracts/messages';
import { createSpeechSegments } from '@contracts/speech-text';

/** A client reads the result with one voice, so a source text in another language is left out. */
export function createSpokenText(answer: Message): string {
  return createSpeechSegments(answer)
    .filter(({ language }) => language === answer.language)
    .map(({ text }) => text)
    .join('\n');
}
