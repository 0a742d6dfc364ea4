import type { Message } from '@contracts/messages';

// SEAM
export function createSpokenText(answer: Message): string {
  return answer.text;
}
