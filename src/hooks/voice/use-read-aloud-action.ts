import type { Message } from '@contracts/messages';

import type { AnswerAction } from '../chat/answer-action';

// SEAM
export function useReadAloudAction(_answer: Message): AnswerAction | null {
  return null;
}
